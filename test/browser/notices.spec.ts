import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { createChat, sendOffer } from '../support/chat';
import { getMessageList } from '../support/chatScreen';
import { addNotices, listNotices } from '../support/notices';
import { verifyPhone } from '../support/phones';
import { getPushes, waitForPushToken } from '../support/pushes';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { signOutThroughScreens, submitSignInCode } from '../support/signInScreen';

test('a notice raises the bell, and tapping it opens its subject and marks it as read', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const phone = await verifyPhone(stack, account);
  await addNotices(stack, account);
  await account.api.post('/notices/read', {});
  const page = await openApp('/', { account });
  await waitForPushToken(stack, account);

  await verifyPhone(stack, await createAccount(stack), phone);
  await pressButton(page, 'Notifications, 1 unread');
  const notice = page.getByRole('link', { name: 'Your phone number was removed' });
  await notice.waitFor();
  await checkScreen(page, 'notices');
  await notice.click();

  await expect(page.getByRole('heading', { name: 'Verify your number' })).toBeVisible();
  await expect.poll(async () => (await listNotices(account))[0].readAt).not.toBeNull();
});

test('a push that arrives while the app is open shows a toast, which opens its subject', async ({
  stack,
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp('/', { account: seller });
  await expect.poll(() => stack.app.context.io.sockets.sockets.size).toBe(1);

  await sendOffer(buyer, conversationId);
  await pressButton(page, 'Test Restaurant Made you an offer');

  await expect(getMessageList(page).getByText('12,000 FCFA')).toBeVisible();
});

test('a toast closes by itself', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const viewport = { width: 320, height: 568 };
  const page = await openApp('/', { account, locale: 'fr-FR', viewport });
  await expect.poll(() => stack.app.context.io.sockets.sockets.size).toBe(1);

  await addNotices(stack, account);
  await getVisibleText(page, 'Paiement reçu').waitFor();
  await checkScreen(page, 'notice-toast-fr');

  await expect(getVisibleText(page, 'Paiement reçu')).toBeHidden();
});

test('notices show on returning to the app when no push or socket event arrives', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const page = await openApp('/health', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  stack.standIns.servers.push.isAvailable = false;
  await page.route('**/socket.io/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/my/notices');
  await expect(getVisibleText(page, 'Rien de nouveau')).toBeVisible();

  await addNotices(stack, account, {}, 2);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getVisibleText(page, '2 non lues')).toBeVisible();
  await expect(getVisibleText(page, 'Paiement reçu')).toHaveCount(2);
  await checkScreen(page, 'notices-fr');
});

test('an offline sign-out ends the pushes once the network returns', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/settings', { account });
  const token = await waitForPushToken(stack, account);
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, 'With no network')).toBeVisible();
  await checkScreen(page, 'sign-out-offline');
  await pressButton(page, 'Yes, sign out');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await account.api.get('/me', { validateStatus: null })).status)
    .toBe(401);
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toEqual([]);
});

test('the next user of a phone gets no push or cache of the previous one', async ({
  stack,
  openApp,
}) => {
  const [previousUser, nextUser] = await Promise.all([createAccount(stack), createAccount(stack)]);
  await addNotices(stack, previousUser);
  await stack.waitForJobs();
  const page = await openApp('/my/notices', { account: previousUser });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Payment received');
  await waitForPushToken(stack, previousUser);

  await page.goto('/settings');
  await signOutThroughScreens(page);
  await pressButton(page, 'Sign in');
  await submitSignInCode(page, stack, nextUser.user.email);
  await waitForPushToken(stack, nextUser);
  await addNotices(stack, previousUser, { topic: 'payments' });
  await addNotices(stack, nextUser, { topic: 'alerts' });
  await stack.waitForJobs();

  expect(stack.standIns.pushes).toMatchObject([{ data: { noticeTopic: 'alerts' } }]);
  for (const text of ['Payment received', previousUser.user.email, previousUser.token])
    await expect.poll(readStorage).not.toContain(text);
});

test('a switch in Settings stops the pushes of its topic', async ({ stack, openApp }) => {
  const account = await createAccount(stack, { displayName: 'Ferme du Noun' });
  const page = await openApp('/settings', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  const token = await waitForPushToken(stack, account);
  await checkScreen(page, 'settings-fr');
  await page.getByRole('link', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Paiements' }).click();
  await page.getByRole('switch', { name: 'Mes annonces' }).click();
  await expect
    .poll(async () => (await account.api.get('/me')).data.mutedTopics)
    .toEqual(['payments', 'listings']);
  await checkScreen(page, 'push-settings-fr');

  await addNotices(stack, account, { topic: 'payments' });
  expect(await getPushes(stack, token)).toEqual([]);
});
