import type { Timestamp } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import { getMediaPath } from '@luumo/contract/media';

import type { Row } from '../../database/connection';

const CARD_COLUMN_NAMES = [
  'id',
  'categoryId',
  'title',
  'priceXaf',
  'unit',
  'negotiable',
  'region',
  'town',
  'coverKey',
  'priorityUntil',
  'isRecommended',
  'createdAt',
] as const;

export const CARD_COLUMNS = CARD_COLUMN_NAMES.map((name) => `listings.${name}` as const);

export type CardRow = Pick<Row<'listings'>, (typeof CARD_COLUMN_NAMES)[number]>;

export function buildListingCard(row: CardRow, now: Timestamp): ListingCard {
  return {
    id: row.id,
    categoryId: row.categoryId,
    title: row.title,
    priceXaf: row.priceXaf,
    unit: row.unit,
    negotiable: row.negotiable,
    region: row.region,
    town: row.town,
    isRecommended: row.isRecommended,
    createdAt: row.createdAt,
    thumbnailUrl: getMediaPath(row.coverKey, 'thumbnail.webp'),
    isPriority: row.priorityUntil !== null && row.priorityUntil > now,
  };
}
