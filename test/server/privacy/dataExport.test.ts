import { expect } from 'vitest';

import { test as serverTest } from '../../support/serverTest';
import { createFullAccount, OTHER_MARKER, OWNER_MARKER } from './fullAccount';

const test = serverTest.extend({
  exported: [
    async ({ stack }, provide) => {
      const account = await createFullAccount(stack);
      await provide({
        ...account,
        json: JSON.stringify((await account.owner.api.get('/me/export')).data),
      });
    },
    { scope: 'file' },
  ],
});

test.for(['name', 'business', 'title', 'description', 'message', 'rating', 'note', 'search'])(
  'the export holds the user’s %s',
  (textKind, { exported }) => {
    expect(exported.json).toContain(`${OWNER_MARKER} ${textKind}`);
  },
);

test.for(['passkeys', 'sessions', 'orders', 'creditEntries', 'banners', 'blocks', 'starsReceived'])(
  'the export lists the user’s %s',
  (section, { exported }) => {
    expect(JSON.parse(exported.json)[section]).not.toHaveLength(0);
  },
);

test('the export holds nothing of the other user', ({ exported }) => {
  const { email, phone } = exported.other.user;
  expect([OTHER_MARKER, email, phone].filter((text) => exported.json.includes(text))).toEqual([]);
});

test('the export holds no session token and no hash', ({ exported }) => {
  expect(exported.json).not.toMatch(new RegExp(`${exported.owner.token}|Hash":`));
});
