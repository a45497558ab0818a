import type { Conversation, ConversationsQuery, Message } from '@luumo/contract/chat';
import type { Page, Timestamp } from '@luumo/contract/common';
import { getMediaPath } from '@luumo/contract/media';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { prepareQuery } from '../../database/preparedQuery';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { getEffectiveStatus, isPubliclyViewable } from '../listings/visibility';
import { selectBlockReason } from './blocks';
import { listLastMessages } from './messages';
import {
  getReadOnlyReason,
  selectCounterpartId,
  type ConversationRestrictions,
} from './participation';

const LISTING_COLUMNS = [
  'id',
  'title',
  'status',
  'priceXaf',
  'unit',
  'coverKey',
  'expiresAt',
  'ownerSuspended',
] as const;

interface ConversationRow
  extends Row<'conversations'>, Omit<ConversationRestrictions, 'listingStatus'> {
  readSequence: number;
  unreadCount: number;
  counterpartId: string;
  counterpartName: string;
  counterpartHasPhone: boolean;
  counterpartReadSequence: number | null;
  sellerProfile: Pick<Row<'profiles'>, 'name' | 'logoKey'> | null;
  listing: Pick<Row<'listings'>, (typeof LISTING_COLUMNS)[number]> | null;
}

interface ConversationLookup {
  userId: string;
  conversationIds: string[];
}

const listConversationRows = prepareQuery<ConversationLookup, ConversationRow>((database, bind) => {
  const userId = bind('userId', 'uuid');
  return database
    .selectFrom('conversations')
    .innerJoinLateral(
      // The limit forces a lookup by primary key, instead of a scan of the user's whole inbox.
      (eb) =>
        eb
          .selectFrom('conversationParticipants')
          .select(['readSequence', 'unreadCount', 'lastActivityAt'])
          .whereRef('conversationId', '=', 'conversations.id')
          .where('userId', '=', userId)
          .limit(sql.lit(1))
          .as('viewer'),
      (join) => join.onTrue(),
    )
    .innerJoin('users', (join) => join.on('users.id', '=', selectCounterpartId(userId)))
    .selectAll('conversations')
    .select((eb) => [
      'viewer.readSequence',
      'viewer.unreadCount',
      'users.id as counterpartId',
      'users.displayName as counterpartName',
      'users.status as counterpartStatus',
      eb('users.phone', 'is not', null).$castTo<boolean>().as('counterpartHasPhone'),
      selectBlockReason(userId, eb.ref('users.id')).as('blockReason'),
      eb
        .selectFrom('conversationParticipants as counterpart')
        .select('counterpart.readSequence')
        .whereRef('counterpart.conversationId', '=', 'conversations.id')
        .whereRef('counterpart.userId', '=', 'users.id')
        .as('counterpartReadSequence'),
      jsonObjectFrom(
        eb
          .selectFrom('profiles')
          .select(['name', 'logoKey'])
          .whereRef('profiles.id', '=', 'conversations.sellerProfileId'),
      ).as('sellerProfile'),
      jsonObjectFrom(
        eb
          .selectFrom('listings')
          .select(LISTING_COLUMNS.map((column) => `listings.${column}` as const))
          .whereRef('listings.id', '=', 'conversations.listingId'),
      ).as('listing'),
    ])
    .where(sql<boolean>`conversations.id = ANY (${bind('conversationIds', 'uuid[]')}::uuid[])`)
    .orderBy('viewer.lastActivityAt', 'desc')
    .orderBy('conversations.id', 'desc');
});

/** A seller appears under the profile that owns the listing, and a buyer under their own name. */
function buildConversation(
  row: ConversationRow,
  lastMessages: Message[],
  now: Timestamp,
): Conversation {
  const listing = row.listing && isPubliclyViewable(row.listing) ? row.listing : null;
  const isSeller = row.counterpartId === row.sellerUserId;
  const profile = isSeller ? row.sellerProfile : null;
  return extendObject(row, {
    listingTitle: listing?.title ?? row.listingTitle,
    listing:
      listing &&
      extendObject(listing, {
        // Inside JSON, PostgreSQL writes an instant in its session's time zone.
        status: getEffectiveStatus(
          { status: listing.status, expiresAt: new Date(listing.expiresAt).toISOString() },
          now,
        ),
        thumbnailUrl: getMediaPath(listing.coverKey, 'thumbnail.webp'),
      }),
    counterpart: {
      userId: row.counterpartId,
      name: row.counterpartStatus === 'deleted' ? null : (profile?.name ?? row.counterpartName),
      logoUrl: profile?.logoKey ? getMediaPath(profile.logoKey, 'thumbnail.webp') : null,
      isSeller,
      isBlocked: row.blockReason === 'blocked_by_you',
      canCall: isSeller && row.counterpartHasPhone && listing !== null && !row.blockReason,
      readSequence: row.counterpartReadSequence ?? 0,
    },
    readOnlyReason: getReadOnlyReason({
      counterpartStatus: row.counterpartStatus,
      blockReason: row.blockReason,
      listingStatus: row.listing?.status ?? null,
    }),
    lastMessage: lastMessages.find(({ conversationId }) => conversationId === row.id) ?? null,
  });
}

/** Returns the given conversations in inbox order, without those of other users. */
async function loadConversations(
  context: AppContext,
  userId: string,
  conversationIds: string[],
): Promise<Conversation[]> {
  const rows = await listConversationRows(context, { userId, conversationIds });
  const lastMessages = await listLastMessages(context, rows);
  const now = context.clock.now();
  return rows.map((row) => buildConversation(row, lastMessages, now));
}

export async function getConversation(
  context: AppContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const [conversation] = await loadConversations(context, userId, [conversationId]);
  if (!conversation) throw new AppError('not_found');
  return conversation;
}

export async function listConversations(
  context: AppContext,
  userId: string,
  { cursor, listingId }: ConversationsQuery,
): Promise<Page<Conversation>> {
  let query = context.database
    .selectFrom('conversationParticipants')
    .select(['conversationId', 'lastActivityAt'])
    .where('userId', '=', userId)
    .where('lastActivityAt', 'is not', null)
    .$call(pageNewestFirst('lastActivityAt', 'conversationId', cursor));
  if (listingId) {
    query = query.where('conversationId', 'in', (eb) =>
      eb.selectFrom('conversations').select('id').where('listingId', '=', listingId),
    );
  }
  const page = buildPage(await query.execute(), (row) => [row.lastActivityAt, row.conversationId]);
  const conversationIds = page.items.map(({ conversationId }) => conversationId);
  return { ...page, items: await loadConversations(context, userId, conversationIds) };
}
