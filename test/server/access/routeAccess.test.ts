import { createHttpServer } from '@luumo/server/http/httpServer';
import { findViewer } from '@luumo/server/modules/auth/sessions';
import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { agreeOffer, createChat } from '../../support/chat';
import { topUpCredits } from '../../support/credits';
import { createModerator, suspendAccount } from '../../support/moderation';
import { addPasskey } from '../../support/passkeys';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import { callOperation, getOperationNames, getOperations } from './operations';
import { createPrivateResources } from './privateResources';
import {
  CALLER_SCOPED_ROUTES,
  PUBLIC_RESOURCE_ROUTES,
  SUSPENDED_USER_WRITES,
  VISITOR_ROUTES,
} from './routeLists';

function callOperations(api, names: string[]) {
  return Promise.all(names.map((name) => callOperation(api, name)));
}

async function callInOrder(api, requests) {
  const results = [];
  for (const [name, fixture] of Object.entries(requests)) {
    results.push(await callOperation(api, name, fixture));
  }
  return results;
}

function isRefusal({ status }) {
  return status === 403 || status === 404;
}

test('every route declares its access', async ({ stack }) => {
  expect((await getOperations(stack)).filter(({ access }) => !access)).toEqual([]);
});

test('a route that declares no access is forbidden, even to a moderator', async ({ stack }) => {
  const { context } = stack.app;
  const server = await createHttpServer(context, (token) => findViewer(context, token));
  server.get('/undeclared', () => 'content');
  const headers = { authorization: `Bearer ${(await createModerator(stack)).token}` };
  expect((await server.inject({ url: '/undeclared', headers })).statusCode).toBe(403);
});

test('only the listed routes are open to a visitor', async ({ stack }) => {
  const names = await getOperationNames(stack, ['public', 'optionalUser']);
  expect(new Set(names)).toEqual(new Set(VISITOR_ROUTES));
});

test('a visitor is refused on every other route', async ({ stack }) => {
  const names = await getOperationNames(stack, ['user', 'activeUser', 'moderator']);
  const results = await callOperations(createApiClient(stack.url), names);
  expect(results.filter(({ code }) => code !== 'unauthenticated')).toEqual([]);
});

test('every route under /moderation requires a moderator', async ({ stack }) => {
  const operations = await getOperations(stack);
  const names = operations.map(({ name }) => name).filter((name) => name.includes(' /moderation'));
  expect(await getOperationNames(stack, ['moderator'])).toEqual(names);
});

test('a non-moderator is refused on every moderator route', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const results = await callOperations(api, await getOperationNames(stack, ['moderator']));
  expect(results.filter(({ code }) => code !== 'forbidden')).toEqual([]);
});

test('only the listed writes are open to a suspended user', async ({ stack }) => {
  const names = await getOperationNames(stack, ['user']);
  const writes = names.filter((name) => !name.startsWith('GET'));
  expect(new Set(writes)).toEqual(new Set(SUSPENDED_USER_WRITES));
});

test('a suspended moderator is refused on every route for active users', async ({ stack }) => {
  const account = await createModerator(stack);
  await suspendAccount(stack, account);
  const names = await getOperationNames(stack, ['activeUser', 'moderator']);
  const results = await callOperations(account.api, names);
  expect(results.filter(({ code }) => code !== 'account_suspended')).toEqual([]);
});

test('a suspended user can still read', async ({ stack }) => {
  const account = await createAccount(stack);
  await suspendAccount(stack, account);
  const names = await getOperationNames(stack, ['user', 'optionalUser']);
  const reads = names.filter((name) => name.startsWith('GET'));
  const results = await callOperations(account.api, reads);
  expect(results.filter(({ status }) => status === 401 || status === 403)).toEqual([]);
});

test('every route with a path parameter has a fixture or is listed', async ({ stack }) => {
  const { allRequests } = await createPrivateResources(stack);
  const covered = [...Object.keys(allRequests), ...PUBLIC_RESOURCE_ROUTES, ...CALLER_SCOPED_ROUTES];
  const names = await getOperationNames(stack, ['public', 'optionalUser', 'user', 'activeUser']);
  expect(new Set(names.filter((name) => name.includes('{')))).toEqual(new Set(covered));
});

test('a stranger is refused on every private resource', async ({ stack }) => {
  const { allRequests } = await createPrivateResources(stack);
  const stranger = await createAccount(stack);
  await topUpCredits(stack, stranger);
  await verifyPhone(stack, stranger);
  const results = await callInOrder(stranger.api, allRequests);
  expect(results.filter((result) => !isRefusal(result))).toEqual([]);
});

test('the owner is not refused the requests that a stranger is', async ({ stack }) => {
  const { owner, ownerRequests } = await createPrivateResources(stack);
  expect((await callInOrder(owner.api, ownerRequests)).filter(isRefusal)).toEqual([]);
});

test.for([
  ['/me/passkeys', ({ buyer }, stack) => addPasskey(stack, buyer)],
  ['/saved-searches', ({ buyer }) => buyer.api.post('/saved-searches', { q: 'maïs' })],
  ['/me/favourites', ({ buyer, listing }) => buyer.api.put(`/me/favourites/${listing.id}`, {})],
  [
    '/me/blocks',
    ({ buyer, conversationId }) => buyer.api.put(`/conversations/${conversationId}/block`, {}),
  ],
])('a stranger cannot delete an entry of %s', async ([path, addEntry], { stack }) => {
  const chat = await createChat(stack);
  await addEntry(chat, stack);
  const { items } = (await chat.buyer.api.get(path)).data;
  await (await createAccount(stack)).api.delete(`${path}/${items[0].id}`);
  expect((await chat.buyer.api.get(path)).data.items).toEqual(items);
});

test('a stranger learns nothing from the rating of a conversation', async ({ stack }) => {
  const { buyer, seller, listing } = await createChat(stack);
  const path = `/conversations/${(await agreeOffer(buyer, seller, listing.id)).id}/rating`;
  await verifyPhone(stack, buyer);
  await buyer.api.put(path, { stars: 5, comment: '' });
  const stranger = await createAccount(stack);
  expect((await stranger.api.get(path)).data).toEqual({ isEligible: false, rating: null });
});
