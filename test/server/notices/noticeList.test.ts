import { randomUUID } from 'node:crypto';

import {
  markMessageNoticeRead,
  upsertMessageNotice,
} from '@luumo/server/modules/notices/messageNotices';
import { expect } from 'vitest';

import type { Account } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { addNotices, listNotices } from '../../support/notices';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function getUnreadCount({ api }: Account) {
  return (await api.get('/notices/unread-count')).data.unreadCount;
}

function addMessageNotice(
  stack: TestStack,
  { user }: Account,
  conversationId: string,
  title = 'New message',
) {
  const content = { title, body: 'Maize' };
  return stack.app.context.database.transaction().execute((transaction) =>
    upsertMessageNotice(transaction, {
      userId: user.id,
      senderId: user.id,
      conversationId,
      text: { fr: content, en: content },
      createdAt: stack.clock.now(),
    }),
  );
}

test('a notice is in the language of the request under the system setting', async ({ stack }) => {
  const account = await createAccount(stack);
  await addNotices(stack, account);
  expect(await listNotices(account, 'en-GB')).toEqual([
    {
      id: expect.any(String),
      topic: 'payments',
      kind: 'order_succeeded',
      title: 'Payment received',
      body: '50 credits were added to your balance.',
      subject: { type: 'account', id: null },
      createdAt: expect.any(String),
      readAt: null,
    },
  ]);
});

test('the language setting overrides the language of the request', async ({ stack }) => {
  const account = await createAccount(stack, { language: 'fr' });
  await addNotices(stack, account);
  expect(await listNotices(account, 'en')).toMatchObject([{ title: 'Paiement reçu' }]);
});

test('paging returns each of 45 simultaneous notices once', async ({ stack }) => {
  const account = await createAccount(stack);
  await addNotices(stack, account, {}, 45);
  const ids = [];
  let cursor;
  do {
    const { data } = await account.api.get('/notices', { params: { cursor } });
    ids.push(...data.items.map(({ id }) => id));
    cursor = data.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
});

test('marking one notice as read leaves the others unread', async ({ stack }) => {
  const account = await createAccount(stack);
  await addNotices(stack, account, {}, 3);
  const [notice] = await listNotices(account);
  await account.api.post('/notices/read', { noticeId: notice.id });
  expect(await getUnreadCount(account)).toBe(2);
});

test('marking all as read clears the count', async ({ stack }) => {
  const account = await createAccount(stack);
  await addNotices(stack, account, {}, 3);
  await account.api.post('/notices/read', {});
  expect(await getUnreadCount(account)).toBe(0);
});

test('a user can neither list nor mark the notices of another', async ({ stack }) => {
  const [owner, stranger] = await Promise.all([createAccount(stack), createAccount(stack)]);
  await addNotices(stack, owner);
  const [notice] = await listNotices(owner);
  await stranger.api.post('/notices/read', { noticeId: notice.id });
  await stranger.api.post('/notices/read', {});
  expect(await listNotices(stranger)).toEqual([]);
  expect(await getUnreadCount(owner)).toBe(1);
});

test('the messages of a conversation share one notice and get a push each', async ({ stack }) => {
  const account = await createAccount(stack);
  const token = await registerPushToken(account);
  const conversationId = randomUUID();
  await addMessageNotice(stack, account, conversationId);
  await addMessageNotice(stack, account, conversationId, 'New offer');
  expect(await listNotices(account)).toMatchObject([{ title: 'New offer' }]);
  expect(await getPushes(stack, token)).toHaveLength(2);
});

test('a new message makes the read notice of its conversation unread', async ({ stack }) => {
  const account = await createAccount(stack);
  const conversationId = randomUUID();
  await addMessageNotice(stack, account, conversationId);
  await markMessageNoticeRead(
    stack.app.context.database,
    account.user.id,
    conversationId,
    stack.clock.now(),
  );
  expect(await getUnreadCount(account)).toBe(0);
  await addMessageNotice(stack, account, conversationId);
  expect(await getUnreadCount(account)).toBe(1);
});
