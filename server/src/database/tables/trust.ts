import type { Banner } from '@luumo/contract/banners';
import type { Timestamp } from '@luumo/contract/common';
import type {
  DeclineReason,
  PartnerApplication,
  PartnerLinkStatus,
} from '@luumo/contract/partners';

export interface TrustTables {
  partnerApplications: PartnerApplication & { profileId: string };
  partnerDirectory: { profileId: string; foldedName: string };
  partnerLinks: {
    id: string;
    listingId: string | null;
    partnerProfileId: string | null;
    sellerProfileId: string;
    sellerUserId: string;
    status: PartnerLinkStatus;
    declineReason: DeclineReason | null;
    createdAt: Timestamp;
    answerDeadline: Timestamp;
  };
  banners: Omit<Banner, 'imageUrl'> & { userId: string };
}
