import type { ReadOnlyReason } from '@luumo/contract/chat';
import type { ListingStatus } from '@luumo/contract/listings';
import { expressionBuilder, type Expression, type ExpressionWrapper, type SqlBool } from 'kysely';

import type { Database, Row } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';

type Participants = Pick<Row<'conversations'>, 'buyerUserId' | 'sellerUserId'>;
type ConversationExpression<Value> = ExpressionWrapper<Tables, 'conversations', Value>;

const eb = expressionBuilder<Tables, 'conversations'>();

export function hasParticipant(
  userId: string | Expression<string>,
): ConversationExpression<SqlBool> {
  return eb.or({ 'conversations.buyerUserId': userId, 'conversations.sellerUserId': userId });
}

export function selectCounterpartId(
  userId: string | Expression<string>,
): ConversationExpression<string> {
  return eb
    .case()
    .when('conversations.buyerUserId', '=', userId)
    .then(eb.ref('conversations.sellerUserId'))
    .else(eb.ref('conversations.buyerUserId'))
    .end();
}

/** A stranger cannot tell another user's conversation from one that does not exist. */
export function getParticipants(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Participants & Pick<Row<'conversations'>, 'sellerProfileId'>> {
  return database
    .selectFrom('conversations')
    .select(['buyerUserId', 'sellerUserId', 'sellerProfileId'])
    .where('id', '=', conversationId)
    .where(hasParticipant(userId))
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
}

export interface ConversationRestrictions {
  counterpartStatus: Row<'users'>['status'];
  listingStatus: ListingStatus | null;
  blockReason: Extract<ReadOnlyReason, `blocked_${string}`> | null;
}

export function getReadOnlyReason({
  counterpartStatus,
  listingStatus,
  blockReason,
}: ConversationRestrictions): ReadOnlyReason | null {
  if (counterpartStatus === 'deleted') return 'chat_user_deleted';
  if (listingStatus === null) return 'chat_listing_deleted';
  if (listingStatus === 'hidden') return 'chat_listing_hidden';
  return blockReason;
}
