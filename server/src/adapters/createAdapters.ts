import type { Adapters } from '../context';
import type { AppSettings } from '../settings';
import { systemClock } from './clock';
import { createSmtpMailer } from './mail/smtpMailer';
import { createDiskMediaStore } from './media/diskMediaStore';
import { createS3MediaStore } from './media/s3MediaStore';
import { createMtnGateway } from './payments/mtnGateway';
import { createOrangeGateway } from './payments/orangeGateway';
import { createGorushGateway } from './push/gorushGateway';
import { createKannelGateway } from './sms/kannelGateway';

export function createAdapters(settings: AppSettings): Adapters {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: settings.s3
      ? createS3MediaStore(settings.s3)
      : createDiskMediaStore(settings.MEDIA_DIR),
    smsGateway: settings.sms && createKannelGateway(settings.sms),
    pushGateway: settings.push && createGorushGateway(settings.push.PUSH_URL),
    paymentGateways: {
      mtn: settings.mtn && createMtnGateway(settings.mtn, settings.PAYMENT_TIMEOUT_MS),
      orange: settings.orange && createOrangeGateway(settings.orange, settings.PAYMENT_TIMEOUT_MS),
    },
  };
}
