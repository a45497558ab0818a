import type { BlockedUser } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { getParticipants, type ConversationRestrictions } from './participation';

/** The error code of a block between two users, or null. The user's own block takes precedence. */
export function selectBlockReason(
  userId: string | Expression<string>,
  otherUserId: Expression<string>,
): RawBuilder<ConversationRestrictions['blockReason']> {
  return sql`CASE
    WHEN EXISTS (
      SELECT FROM blocks WHERE blocker_user_id = ${userId} AND blocked_user_id = ${otherUserId}
    ) THEN 'blocked_by_you'
    WHEN EXISTS (
      SELECT FROM blocks WHERE blocker_user_id = ${otherUserId} AND blocked_user_id = ${userId}
    ) THEN 'blocked_by_user'
  END`;
}

/** The block covers every conversation and listing between the two users. */
export async function blockCounterpart(
  { database, clock }: AppContext,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { buyerUserId, sellerUserId, sellerProfileId } = await getParticipants(
    database,
    userId,
    conversationId,
  );
  const target =
    userId === buyerUserId
      ? { blockedUserId: sellerUserId, blockedProfileId: sellerProfileId }
      : { blockedUserId: buyerUserId };
  await database
    .insertInto('blocks')
    .values({ ...target, blockerUserId: userId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockUser(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerUserId', '=', userId)
    .where('blockedUserId', '=', blockedUserId)
    .execute();
}

export async function listBlockedUsers(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<BlockedUser>> {
  const rows = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedUserId')
    .leftJoin('profiles', 'profiles.id', 'blocks.blockedProfileId')
    .select((eb) => [
      'users.id',
      eb.fn.coalesce('profiles.name', 'users.displayName').as('name'),
      'blocks.createdAt as blockedAt',
    ])
    .where('blockerUserId', '=', userId)
    .where('users.status', '<>', 'deleted')
    .$call(pageNewestFirst('blocks.createdAt', 'blocks.blockedUserId', cursor))
    .execute();
  return buildPage(rows, ({ blockedAt, id }) => [blockedAt, id]);
}
