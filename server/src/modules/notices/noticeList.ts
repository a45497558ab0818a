import type { Language, Page } from '@luumo/contract/common';
import type { Notice, UnreadNoticeCount } from '@luumo/contract/notices';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { extendObject } from '../../extendObject';
import { resolveLanguage } from '../accounts/language';

export async function listNotices(
  database: Database,
  userId: string,
  requestLanguage: Language,
  cursor: string | undefined,
): Promise<Page<Notice>> {
  const rows = await database
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .selectAll('notices')
    .select('users.language')
    .where('notices.userId', '=', userId)
    .$call(pageNewestFirst('notices.createdAt', 'notices.id', cursor))
    .execute();
  const notices = rows.map(({ text, language, subjectType, subjectId, ...columns }) =>
    extendObject(columns, {
      ...text[resolveLanguage(language, requestLanguage)],
      subject: { type: subjectType, id: subjectId },
    }),
  );
  return buildPage(notices, ({ createdAt, id }) => [createdAt, id]);
}

export function countUnreadNotices(database: Database, userId: string): Promise<UnreadNoticeCount> {
  return database
    .selectFrom('notices')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Without `noticeId`, marks all of the user's notices. */
export async function markNoticesRead(
  { database, clock }: AppContext,
  userId: string,
  noticeId?: string,
): Promise<void> {
  await database
    .updateTable('notices')
    .set({ readAt: clock.now() })
    .where((eb) => eb.and({ userId, id: noticeId }))
    .where('readAt', 'is', null)
    .execute();
}
