import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

import { APPLICATION_ID } from '@luumo/contract/appConfig';
import { ANDROID_CHANNEL_ID } from '@luumo/contract/notices';
import { z } from 'zod';

import { HttpStatusError } from '../httpStatusError';
import type { PushGateway, PushMessage } from './pushGateway';

const REQUEST_TIMEOUT_MS = 5000;
const INVALID_TOKEN_PATTERN =
  /unregistered|notregistered|baddevicetoken|expiredtoken|not a valid fcm|entity was not found/i;

// Gorush responds with 200 even when the push failed; `logs` then holds the failure.
const responseSchema = z.object({ logs: z.array(z.object({ error: z.string() })).nullish() });

class PushDeliveryError extends Error {}

/** `collapse_id` and `tag` make a push replace the previous one of the same notice on the phone. */
function buildPlatformFields({ platform, data }: PushMessage): Record<string, unknown> {
  if (platform === 'android') {
    const notification = { channel_id: ANDROID_CHANNEL_ID, tag: data.noticeId };
    return { platform: 2, android: { priority: 'high', notification }, data };
  }
  return {
    platform: 1,
    topic: APPLICATION_ID,
    priority: 'high',
    sound: 'default',
    collapse_id: data.noticeId,
    // On iOS, expo-notifications reads custom data only from a top-level `body` object.
    data: { body: data },
  };
}

/** Every chat message sends a push, and `fetch` takes several times the CPU of this. */
function postJson(url: string, body: object): Promise<http.IncomingMessage> {
  const options = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  };
  const client = new URL(url).protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    client.request(url, options, resolve).on('error', reject).end(JSON.stringify(body));
  });
}

export function createGorushGateway(baseUrl: string): PushGateway {
  return {
    async sendPush(message) {
      // One token a request, because the response masks the tokens that failed.
      const notification = {
        tokens: [message.token],
        title: message.title,
        message: message.body,
        ...buildPlatformFields(message),
      };
      const response = await postJson(`${baseUrl}/api/push`, { notifications: [notification] });
      if (response.statusCode !== 200) {
        response.destroy();
        throw new HttpStatusError('Gorush', response.statusCode ?? 0);
      }
      const failure = responseSchema.parse(await json(response)).logs?.[0];
      if (!failure) return 'accepted';
      if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'token_invalid';
      throw new PushDeliveryError(`Gorush failed to send the push: ${failure.error}`);
    },
  };
}
