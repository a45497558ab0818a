import { randomUUID } from 'node:crypto';

import { createGorushGateway } from '@luumo/server/adapters/push/gorushGateway';
import { expect, onTestFinished, test } from 'vitest';

import { startHttpStandIn } from '../../../dev/standIns/standIn';

async function sendPushFailingWith(error: string) {
  const standIn = await startHttpStandIn((server) => {
    server.post('/api/push', () => ({
      success: 'ok',
      counts: 1,
      logs: [{ type: 'failed-push', error }],
    }));
  });
  onTestFinished(() => standIn.close());
  return createGorushGateway(standIn.url).sendPush({
    token: 'device-token',
    platform: 'android',
    title: 'Title',
    body: 'Body',
    data: { noticeId: randomUUID(), noticeTopic: 'account', subjectType: 'account' },
  });
}

test.for([
  'Unregistered',
  'BadDeviceToken',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('the logged error "%s" marks the token as invalid', async (error) => {
  expect(await sendPushFailingWith(error)).toBe('token_invalid');
});

test.for(['max capacity reached', 'ServiceUnavailable', 'ExpiredProviderToken'])(
  'the logged error "%s" rejects despite status 200',
  async (error) => {
    await expect(sendPushFailingWith(error)).rejects.toThrow(error);
  },
);
