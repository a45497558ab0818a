import type { Operator } from '@luumo/contract/orders';
import type { Environment } from '@luumo/server/settings';

import { startGorushStandIn, type ReceivedPush } from './gorush';
import { KANNEL_CREDENTIALS, startKannelStandIn } from './kannel';
import { MTN_CREDENTIALS, startMtnStandIn } from './mtn';
import { createOperatorState, type OperatorState } from './operator';
import {
  ORANGE_API_PATH,
  ORANGE_CREDENTIALS,
  ORANGE_TOKEN_PATH,
  startOrangeStandIn,
} from './orange';
import { startSmtpStandIn } from './smtp';
import type { HttpStandIn, InboxMessage, StandIn } from './standIn';

export interface StandIns extends OperatorState {
  /** Email and SMS, newest first. */
  inbox: InboxMessage[];
  /** Newest first. */
  pushes: ReceivedPush[];
  invalidPushTokens: Set<string>;
  servers: Record<'smtp' | 'sms' | 'push', StandIn> & Record<Operator, HttpStandIn>;
  /** The settings that point the real adapters at the stand-ins. */
  environment: Environment;
  close(): Promise<void>;
}

export async function startStandIns(): Promise<StandIns> {
  const inbox: InboxMessage[] = [];
  const pushes: ReceivedPush[] = [];
  const invalidPushTokens = new Set<string>();
  const operatorState = createOperatorState();
  const servers = {
    smtp: await startSmtpStandIn(inbox),
    sms: await startKannelStandIn(inbox),
    push: await startGorushStandIn(pushes, invalidPushTokens),
    mtn: await startMtnStandIn(operatorState),
    orange: await startOrangeStandIn(operatorState),
  };
  return {
    ...operatorState,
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
      MTN_URL: servers.mtn.url,
      ...MTN_CREDENTIALS,
      ORANGE_TOKEN_URL: servers.orange.url + ORANGE_TOKEN_PATH,
      ORANGE_API_URL: servers.orange.url + ORANGE_API_PATH,
      ...ORANGE_CREDENTIALS,
    },
    async close() {
      await Promise.all(Object.values(servers).map((server) => server.close()));
    },
  };
}
