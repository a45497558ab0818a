import { z } from 'zod';

import { HttpStatusError } from '../httpStatusError';
import type { PushGateway } from './pushGateway';

const REQUEST_TIMEOUT_MS = 10_000;
const INVALID_TOKEN_PATTERN =
  /unregistered|notregistered|baddevicetoken|not a valid fcm|entity was not found/i;

const responseSchema = z.object({ logs: z.array(z.object({ error: z.string() })).nullish() });

export function createGorushGateway(baseUrl: string): PushGateway {
  return {
    async sendPush({ token, platform, title, body, data }) {
      // On iOS, expo-notifications reads custom data only from a top-level `body` object.
      const platformFields =
        platform === 'ios'
          ? { platform: 1, topic: 'cm.luumo.app', data: { body: data } }
          : { platform: 2, data };
      const notification = {
        tokens: [token],
        title,
        message: body,
        priority: 'high',
        ...platformFields,
      };
      const response = await fetch(`${baseUrl}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new HttpStatusError('Gorush', response.status);
      const { logs } = responseSchema.parse(await response.json());
      return logs?.some(({ error }) => INVALID_TOKEN_PATTERN.test(error))
        ? 'token_invalid'
        : 'accepted';
    },
  };
}
