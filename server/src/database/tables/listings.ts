import type { Category } from '@luumo/contract/categories';
import type { Timestamp } from '@luumo/contract/common';
import type { HiddenReason, ListingStatus } from '@luumo/contract/listings';
import type { Region } from '@luumo/contract/regions';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ListingTables {
  categories: Category;
  listings: {
    id: string;
    profileId: string;
    userId: string;
    categoryId: string;
    title: Generated<string>;
    description: Generated<string>;
    priceXaf: Generated<number>;
    unit: Generated<string>;
    negotiable: Generated<boolean>;
    quantity: number | null;
    unitWeightKg: number | null;
    region: Region;
    town: Generated<string>;
    lat: number | null;
    lng: number | null;
    status: ListingStatus;
    hiddenReason: HiddenReason | null;
    createdAt: Timestamp;
    expiresAt: Timestamp;
    warnedExpiresAt: Timestamp | null;
    freeRenewalUsed: Generated<boolean>;
    priorityUntil: Timestamp | null;
    photoLimit: number;
    viewCount: Generated<number>;
    coverKey: Generated<string>;
    isRecommended: Generated<boolean>;
    ownerSuspended: Generated<boolean>;
    searchTerms: Generated<string>;
    productIds: Generated<string[]>;
    priceGroup: string | null;
    mapX: Generated<number>;
    mapY: Generated<number>;
    indexVersion: Generated<number>;
    rankedAt: GeneratedAlways<Timestamp>;
  };
  listingPhotos: { id: Generated<string>; listingId: string; storageKey: string; position: number };
  listingContacts: { listingId: string; userId: string; createdAt: Timestamp };
  favourites: { listingId: string; userId: string; createdAt: Timestamp };
}
