import type { BusinessType, LanguageSetting, Profile, User } from '@luumo/contract/accounts';
import type { Language, Timestamp } from '@luumo/contract/common';
import type { NoticeTopic } from '@luumo/contract/notices';
import type { Passkey } from '@luumo/contract/passkeys';
import type { Region } from '@luumo/contract/regions';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authSubject: string | null;
    phone: string | null;
    displayName: string;
    role: Generated<User['role']>;
    language: Generated<LanguageSetting>;
    deviceLanguage: Language;
    mutedTopics: Generated<NoticeTopic[]>;
    status: User['status'];
    termsAcceptedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  profiles: {
    id: Generated<string>;
    userId: string;
    kind: Profile['kind'];
    name: string;
    businessType: BusinessType | null;
    isPartner: Generated<boolean>;
    region: Region;
    logoKey: string | null;
    whatsappOptIn: Generated<boolean>;
    activeProfile: boolean;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  deletedAccountTokens: { tokenHash: string; expiresAt: Timestamp };
  verificationCodes: {
    id: Generated<string>;
    subjectHash: string;
    codeHash: string;
    failedAttempts: Generated<number>;
    expiresAt: Timestamp;
  };
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    signatureCount: number;
    platform: Passkey['platform'];
    createdAt: Timestamp;
    lastUsedAt: Timestamp | null;
  };
  passkeyChallenges: { challengeHash: string; sessionId: string | null; expiresAt: Timestamp };
  suspendedAddresses: { emailHash: string; expiresAt: Timestamp };
  rateLimitWindows: { keyHash: string; hitCount: number; expiresAt: Timestamp };
}
