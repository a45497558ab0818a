import type { Timestamp } from '@luumo/contract/common';
import type { Generated } from 'kysely';

export type AttachmentTargetType = 'listing' | 'banner' | 'logo' | 'message' | 'report';

export interface MediaTables {
  uploads: {
    id: string;
    storageKey: string;
    userId: string;
    isStored: Generated<boolean>;
    isAttached: Generated<boolean>;
    createdAt: Timestamp;
  };
  uploadAttachments: { targetType: AttachmentTargetType; targetId: string; storageKey: string };
}
