import type { AppContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';

export async function deliverNotice(
  { database, io }: AppContext,
  { noticeId }: { noticeId: string },
): Promise<void> {
  const notice = await database
    .selectFrom('notices')
    .select('userId')
    .where('id', '=', noticeId)
    .executeTakeFirst();
  if (notice) io.to(getUserRoom(notice.userId)).emit('notice:new');
}
