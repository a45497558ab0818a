import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { PushDevice } from '@luumo/contract/notices';

import type { Account } from '../../dev/apiClient';
import type { TestStack } from './testStack';

export async function registerPushToken({ api }: Account, device: Partial<PushDevice> = {}) {
  const { token = randomUUID(), platform = 'android' } = device;
  await api.put('/me/push-token', { token, platform });
  return token;
}

/** The pushes that the gateway received for `token`, newest first, once the due jobs have run. */
export async function getPushes(stack: TestStack, token: string) {
  await stack.waitForJobs();
  return stack.standIns.pushes.filter(({ tokens }) => tokens.includes(token));
}

/** Returns the token that an open app registers for the account. */
export async function waitForPushToken(stack: TestStack, { user }: Account) {
  const query = stack.app.context.database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .where('userId', '=', user.id);
  while (!(await query.executeTakeFirst())) await setTimeout(50);
  return (await query.executeTakeFirstOrThrow()).token;
}
