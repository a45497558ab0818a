import type { Localized, Timestamp } from '@luumo/contract/common';
import type { NoticeSubject, NoticeTopic, PushDevice } from '@luumo/contract/notices';
import type { Generated } from 'kysely';

export type NoticeText = Localized<{ title: string; body: string }>;

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    userId: string;
    topic: NoticeTopic;
    kind: string;
    text: NoticeText;
    subjectType: NoticeSubject['type'];
    subjectId: string | null;
    quotedUserId: string | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
  pushTokens: PushDevice & { sessionId: string };
}
