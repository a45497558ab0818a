import { CODE_LIFETIME_MINUTES } from '@luumo/contract/auth';

import type { AppSettings } from '../../settings';
import { HttpStatusError } from '../httpStatusError';
import type { SmsGateway } from './smsGateway';

const REQUEST_TIMEOUT_MS = 8000;

export function createKannelGateway(settings: NonNullable<AppSettings['sms']>): SmsGateway {
  return {
    async sendSms(to, text) {
      const query = new URLSearchParams({
        username: settings.SMS_USERNAME,
        password: settings.SMS_PASSWORD,
        from: settings.SMS_SENDER,
        to,
        text,
        charset: 'UTF-8',
        validity: String(CODE_LIFETIME_MINUTES),
      });
      const response = await fetch(`${settings.SMS_URL}/cgi-bin/sendsms?${query.toString()}`, {
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status !== 202) throw new HttpStatusError('Kannel', response.status);
    },
  };
}
