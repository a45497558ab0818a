import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';

test('a saved search keeps the filters, with prices as typed', async ({ stack }) => {
  const { api } = await createAccount(stack);
  await api.post('/saved-searches', { q: ' maïs ', region: 'west', priceMax: '25 000 FCFA' });
  expect((await api.get('/saved-searches')).data.items).toMatchObject([
    { q: 'maïs', category: null, region: 'west', priceMax: 25000, recommended: false },
  ]);
});

test('the same words in another spelling are saved once', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const { data: first } = await api.post('/saved-searches', { q: 'Maïs' });
  const { data: second } = await api.post('/saved-searches', { q: 'MAIS', recommended: false });
  expect(second).toEqual(first);
});

test('another user’s id is a conflict', async ({ stack }) => {
  const search = { id: randomUUID(), q: 'riz' };
  await (await createAccount(stack)).api.post('/saved-searches', search);
  const failure = await getFailure(
    (await createAccount(stack)).api.post('/saved-searches', search),
  );
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('of 21 simultaneous searches, one is refused with the limit', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const responses = await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      api.post('/saved-searches', { priceMax: index }, { validateStatus: null }),
    ),
  );
  expect(responses.flatMap(({ data }) => data.error?.code ?? [])).toEqual(['saved_search_limit']);
});

test('an inverted price range is refused', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const failure = await getFailure(api.post('/saved-searches', { priceMin: 9, priceMax: 8 }));
  expect(failure.fields).toEqual({ priceMax: 'price_range_inverted' });
});

test('another user cannot delete a saved search', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const { data: search } = await api.post('/saved-searches', { q: 'riz' });
  await (await createAccount(stack)).api.delete(`/saved-searches/${search.id}`);
  expect((await api.get('/saved-searches')).data.items).toEqual([search]);
});
