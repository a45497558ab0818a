import type { Timestamp } from '@luumo/contract/common';
import type { ListingStatus } from '@luumo/contract/listings';
import type { ReportedContent, StaffActionKind } from '@luumo/contract/moderation';
import type { Report, ReportReason, ReportTargetType } from '@luumo/contract/reports';
import type { Generated } from 'kysely';

export interface ReportSnapshot extends Omit<ReportedContent, 'photos'> {
  photoKeys: string[];
}

export interface ModerationTables {
  reportCases: {
    id: Generated<string>;
    targetType: ReportTargetType;
    targetId: string;
    authorId: string;
    status: Report['status'];
    createdAt: Timestamp;
  };
  reports: {
    id: string;
    caseId: string;
    reporterId: string;
    reason: ReportReason;
    note: string | null;
    snapshot: ReportSnapshot | null;
    createdAt: Timestamp;
  };
  listingPauses: { listingId: string; pausedAt: Timestamp; previousStatus: ListingStatus };
  staffActions: {
    id: Generated<string>;
    moderatorId: string | null;
    kind: StaffActionKind;
    affectedUserId: string | null;
    targetId: string | null;
    caseId: string | null;
    reason: ReportReason | null;
    createdAt: Timestamp;
    undoneAt: Timestamp | null;
  };
}
