import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { createBusinessProfile } from '../../support/partners';
import { test } from '../../support/serverTest';

test('a new business profile becomes the only active one', async ({ stack }) => {
  const account = await createAccount(stack);
  await createBusinessProfile(account, { name: '  GIC   Espoir ' });
  expect((await account.api.get('/me')).data.profiles).toMatchObject([
    { kind: 'personal', activeProfile: false },
    { kind: 'business', activeProfile: true, name: 'GIC Espoir' },
  ]);
});

test('a listing belongs to the profile that was active when it was published', async ({
  stack,
}) => {
  const account = await createAccount(stack);
  const personalListing = await publishListing(account);
  await createBusinessProfile(account);
  const businessListing = await publishListing(account);
  expect((await account.api.get('/me/listings')).data.items).toMatchObject([
    { id: businessListing.id },
  ]);

  await account.api.patch('/me', { activeProfileId: personalListing.profileId });
  expect((await account.api.get('/me/listings')).data.items).toMatchObject([
    { id: personalListing.id },
  ]);
});

test('simultaneous repeats of one id return one profile', async ({ stack }) => {
  const account = await createAccount(stack);
  const id = randomUUID();
  const profiles = await Promise.all([1, 2].map(() => createBusinessProfile(account, { id })));
  expect(profiles).toMatchObject([{ id }, { id }]);
});

test('a second business profile is refused', async ({ stack }) => {
  const account = await createAccount(stack);
  await createBusinessProfile(account);
  expect(await getFailure(createBusinessProfile(account))).toMatchObject({
    code: 'business_profile_exists',
  });
});

test('the id of another user’s profile is a conflict', async ({ stack }) => {
  const { id } = await createBusinessProfile(await createAccount(stack));
  const failure = await getFailure(createBusinessProfile(await createAccount(stack), { id }));
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('the partner flag cannot be set through the profile', async ({ stack }) => {
  const account = await createAccount(stack);
  const { id } = await createBusinessProfile(account, { isPartner: true });
  const { data } = await account.api.patch(`/profiles/${id}`, { isPartner: true });
  expect(data.isPartner).toBe(false);
});

test('a business profile inherits the WhatsApp choice', async ({ stack }) => {
  const account = await createAccount(stack, { whatsappOptIn: true });
  expect(await createBusinessProfile(account)).toMatchObject({ whatsappOptIn: true });
});

test('a logo stays public through an edit of the name', async ({ stack }) => {
  const account = await createAccount(stack);
  const [logoKey] = await uploadPhotos(account);
  const { id } = await createBusinessProfile(account, { logoKey });
  const { data } = await account.api.patch(`/profiles/${id}`, { name: 'GIC Espoir' });
  expect((await fetch(stack.url + data.logoUrl)).status).toBe(200);
});

test('a removed logo is no longer served', async ({ stack }) => {
  const account = await createAccount(stack);
  const [logoKey] = await uploadPhotos(account);
  const { id, logoUrl } = await createBusinessProfile(account, { logoKey });
  await account.api.patch(`/profiles/${id}`, { logoKey: null });
  expect((await fetch(stack.url + logoUrl)).status).toBe(404);
});

test('another user’s upload is refused as a logo', async ({ stack }) => {
  const [logoKey] = await uploadPhotos(await createAccount(stack));
  const failure = await getFailure(createBusinessProfile(await createAccount(stack), { logoKey }));
  expect(failure.fields).toEqual({ logoKey: 'upload_not_found' });
});

test('another user cannot edit a profile', async ({ stack }) => {
  const { id } = await createBusinessProfile(await createAccount(stack));
  const stranger = await createAccount(stack);
  const failure = await getFailure(stranger.api.patch(`/profiles/${id}`, { name: 'Taken over' }));
  expect(failure.status).toBe(404);
});
