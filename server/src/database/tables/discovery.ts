import type { Timestamp } from '@luumo/contract/common';
import type { SavedSearch } from '@luumo/contract/savedSearches';
import type { Generated } from 'kysely';

export interface DiscoveryTables {
  savedSearches: SavedSearch & { userId: string; notifiedAt: Timestamp | null };
  priceDrops: { listingId: string; priceXaf: number; announcedAt: Timestamp };
  ratings: {
    id: Generated<string>;
    sellerUserId: string;
    authorUserId: string;
    authorPhoneHash: string;
    stars: number;
    comment: string;
    createdAt: Timestamp;
  };
}
