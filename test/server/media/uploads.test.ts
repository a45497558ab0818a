import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { expect } from 'vitest';

import type { Account } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { createImage, publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

function postUpload({ api }: Account, fields: Record<string, unknown>) {
  return api.postForm('/media', fields, { env: { FormData } });
}

async function uploadWithId(account: Account, id: string) {
  const file = new File([await createImage().jpeg().toBuffer()], 'photo.jpg');
  return (await postUpload(account, { id, file })).data.storageKey;
}

async function countStoredFiles(stack: TestStack, storageKey: string) {
  await stack.waitForJobs();
  const fileNames = await readdir(stack.mediaDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.includes(storageKey)).length;
}

test('a repeated upload id gives the first storage key', async ({ stack }) => {
  const account = await createAccount(stack);
  const id = randomUUID();
  const [first, second] = await Promise.all([uploadWithId(account, id), uploadWithId(account, id)]);
  expect(second).toBe(first);
});

test('another user’s upload id is a conflict', async ({ stack }) => {
  const id = randomUUID();
  await uploadWithId(await createAccount(stack), id);
  expect((await getFailure(uploadWithId(await createAccount(stack), id))).code).toBe('id_conflict');
});

test('a form without a file is refused', async ({ stack }) => {
  const failure = await getFailure(postUpload(await createAccount(stack), { id: randomUUID() }));
  expect(failure.code).toBe('upload_missing_file');
});

test('an unattached upload is not served', async ({ stack }) => {
  const account = await createAccount(stack);
  const [storageKey] = await uploadPhotos(account);
  expect((await getFailure(account.api.get(`/media/${storageKey}/full.jpg`))).status).toBe(404);
});

test('the files of an unattached upload are deleted after a week', async ({ stack }) => {
  const [storageKey] = await uploadPhotos(await createAccount(stack));
  await stack.advanceTime({ days: 6 });
  expect(await countStoredFiles(stack, storageKey)).toBe(3);
  await stack.advanceTime({ days: 1 });
  expect(await countStoredFiles(stack, storageKey)).toBe(0);
});

test('a swept upload can be sent again under its id', async ({ stack }) => {
  const seller = await createAccount(stack);
  const id = randomUUID();
  const sweptKey = await uploadWithId(seller, id);
  await stack.advanceTime({ days: 8 });
  const failure = await getFailure(publishListing(seller, { photos: [sweptKey] }));
  expect(failure.fields).toEqual({ photos: 'upload_not_found' });
  const listing = await publishListing(seller, { photos: [await uploadWithId(seller, id)] });
  expect(listing.status).toBe('active');
});

test('the sweep keeps a photo that another listing still uses', async ({ stack }) => {
  const seller = await createAccount(stack);
  const photos = await uploadPhotos(seller);
  await publishListing(seller, { photos });
  const { id } = await publishListing(seller, { photos });
  await seller.api.delete(`/listings/${id}`);
  await stack.advanceTime({ days: 8 });
  expect(await countStoredFiles(stack, photos[0])).toBe(3);
});

test('the 501st upload of a day is refused', { timeout: 120_000 }, async ({ stack }) => {
  const account = await createAccount(stack);
  // Unreadable files count too, and are much quicker to process.
  const file = new File(['not an image'], 'photo.jpg');
  for (let batchIndex = 0; batchIndex < 50; batchIndex++)
    await Promise.all(Array.from({ length: 10 }, () => getFailure(postUpload(account, { file }))));
  const failure = await getFailure(uploadPhotos(account));
  expect(failure).toMatchObject({ status: 429, code: 'limit_uploads' });
});
