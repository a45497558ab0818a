import type { Operator } from '@luumo/contract/orders';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mail/mailer';
import type { MediaStore } from './adapters/media/mediaStore';
import type { PaymentGateway } from './adapters/payments/paymentGateway';
import type { PushGateway } from './adapters/push/pushGateway';
import type { SmsGateway } from './adapters/sms/smsGateway';
import type { Database } from './database/connection';
import type { SocketServer } from './realtime/socketServer';
import type { AppSettings } from './settings';

/** The external systems that an entry point passes in. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  smsGateway: SmsGateway | undefined;
  pushGateway: PushGateway | undefined;
  paymentGateways: Record<Operator, PaymentGateway | undefined>;
}

export interface AppContext extends Adapters {
  settings: AppSettings;
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  io: SocketServer;
}
