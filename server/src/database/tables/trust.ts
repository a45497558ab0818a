import type { Timestamp } from '@luumo/contract/common';

export interface TrustTables {
  partnerLinks: {
    id: string;
    listingId: string | null;
    partnerProfileId: string | null;
    status: 'pending' | 'accepted' | 'declined' | 'revoked';
    createdAt: Timestamp;
  };
}
