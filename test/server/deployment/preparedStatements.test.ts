import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { test } from '../../support/serverTest';

test('a column added under a running instance costs at most one retry', async ({ stack }) => {
  const api = createApiClient(stack.url);
  const getStatus = async () => (await api.get('/categories', { validateStatus: null })).status;
  await Promise.all(Array.from({ length: 30 }, getStatus));

  await stack.app.context.pool.query('ALTER TABLE categories ADD COLUMN icon text');

  expect([200, 503]).toContain(await getStatus());
  expect([await getStatus(), await getStatus()]).toEqual([200, 200]);
});
