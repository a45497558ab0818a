import type { Boost } from '@luumo/contract/boosts';
import type { Timestamp } from '@luumo/contract/common';
import type { CreditEntry } from '@luumo/contract/credits';
import type { Order } from '@luumo/contract/orders';
import type { PremiumOption } from '@luumo/contract/pricing';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MoneyTables {
  orders: Order & { requestedAt: Timestamp | null; nextCheckAt: Timestamp | null };
  creditEntries: {
    id: Generated<string>;
    userId: string;
    sequenceNumber: GeneratedAlways<number>;
    balanceAfter: GeneratedAlways<number>;
    delta: number;
    reason: CreditEntry['reason'];
    item: CreditEntry['item'];
    refId: string;
    providerRef: string | null;
    createdAt: Timestamp;
  };
  boosts: Boost;
  premiumPurchases: {
    id: string;
    listingId: string;
    option: PremiumOption;
    credits: number;
    startsAt: Timestamp;
    endsAt: Timestamp | null;
  };
}
