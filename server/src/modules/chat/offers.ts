import { randomUUID } from 'node:crypto';

import type { Message, OfferAnswer } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { appendMessage } from './appendMessage';
import { hasParticipant } from './participation';

// An offer moves from `open` to `accepted`, `declined` or `replaced`, each of which is final.

export async function replaceOpenOffer(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  await transaction
    .updateTable('messages')
    .set({ offerStatus: 'replaced' })
    .where('conversationId', '=', conversationId)
    .where('offerStatus', '=', 'open')
    .execute();
}

/** The answer is a message of its own, so it is ordered, pushed and caught up like any other. */
export async function answerOffer(
  context: AppContext,
  userId: string,
  offerId: string,
  offerStatus: OfferAnswer,
): Promise<Message> {
  const offer = await context.database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['conversationId', 'senderId'])
    .where('messages.id', '=', offerId)
    .where('kind', '=', 'offer')
    .where(hasParticipant(userId))
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  if (offer.senderId === userId) throw new AppError('own_offer');

  return appendMessage(context, {
    senderId: userId,
    conversationId: offer.conversationId,
    findStored: (transaction) =>
      transaction
        .selectFrom('messages')
        .selectAll()
        .where('answeredOfferId', '=', offerId)
        .where('offerStatus', '=', offerStatus)
        .executeTakeFirst(),
    async prepareContent(transaction) {
      const terms = await transaction
        .updateTable('messages')
        .set({ offerStatus })
        .where('id', '=', offerId)
        .where('offerStatus', '=', 'open')
        .returning(['offerXaf', 'offerQuantity', 'offerUnit'])
        .executeTakeFirstOrThrow(() => new AppError('offer_not_open'));
      return { ...terms, id: randomUUID(), kind: 'offer', offerStatus, answeredOfferId: offerId };
    },
  });
}
