import type { ReportTarget } from '@luumo/contract/reports';

import type { Database } from '../../database/connection';

/** Returns undefined if the target does not exist or is not one that the reporter can see. */
export function findTargetAuthor(
  database: Database,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<{ id: string } | undefined> {
  switch (targetType) {
    case 'listing':
      // Hidden listings are included: one may be hidden while the reporter fills in the form.
      return database
        .selectFrom('listings')
        .select('userId as id')
        .where('id', '=', targetId)
        .where('status', '<>', 'draft')
        .executeTakeFirst();
    case 'message':
      return database
        .selectFrom('messages')
        .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
        .select('senderId as id')
        .where('messages.id', '=', targetId)
        .where((eb) => eb.or({ buyerUserId: reporterId, sellerUserId: reporterId }))
        .executeTakeFirst();
    case 'user':
      return database
        .selectFrom('users')
        .select('id')
        .where('id', '=', targetId)
        .executeTakeFirst();
  }
}
