import type { Environment } from '@luumo/server/settings';

import { startGorushStandIn, type ReceivedPush } from './gorush';
import { KANNEL_CREDENTIALS, startKannelStandIn } from './kannel';
import { startSmtpStandIn } from './smtp';
import type { InboxMessage, StandIn } from './standIn';

export interface StandIns {
  /** Email and SMS, newest first. */
  inbox: InboxMessage[];
  /** Newest first. */
  pushes: ReceivedPush[];
  invalidPushTokens: Set<string>;
  servers: Record<'smtp' | 'sms' | 'push', StandIn>;
  /** The settings that point the real adapters at the stand-ins. */
  environment: Environment;
  close(): Promise<void>;
}

export async function startStandIns(): Promise<StandIns> {
  const inbox: InboxMessage[] = [];
  const pushes: ReceivedPush[] = [];
  const invalidPushTokens = new Set<string>();
  const servers = {
    smtp: await startSmtpStandIn(inbox),
    sms: await startKannelStandIn(inbox),
    push: await startGorushStandIn(pushes, invalidPushTokens),
  };
  return {
    inbox,
    pushes,
    invalidPushTokens,
    servers,
    environment: {
      SECRET_KEY: 'development-only-secret-key-0123456789',
      SUPPORT_EMAIL: 'support@luumo.example',
      MAIL_FROM: 'Luumo <no-reply@luumo.example>',
      SMTP_URL: servers.smtp.url,
      SMS_URL: servers.sms.url,
      ...KANNEL_CREDENTIALS,
      PUSH_URL: servers.push.url,
    },
    async close() {
      await Promise.all(Object.values(servers).map((server) => server.close()));
    },
  };
}
