import { randomBytes } from 'node:crypto';

import { createS3MediaStore } from '@luumo/server/adapters/media/s3MediaStore';
import { afterAll, expect, test } from 'vitest';

import { createAccount } from '../support/accounts';
import { getFailure } from '../support/failures';
import { downloadImage } from '../support/images';
import { publishListing, uploadPhotos } from '../support/listings';
import { startTestStack } from '../support/testStack';
import { startSeaweedFs } from './seaweedFs';

const { settings, stop } = await startSeaweedFs();
afterAll(stop);
const store = createS3MediaStore(settings);

test('a file is read back unchanged', async () => {
  const content = randomBytes(500_000);
  await store.writeFile('unchanged.jpg', content);
  expect((await store.readFile('unchanged.jpg')).equals(content)).toBe(true);
});

test('a deleted file cannot be read', async () => {
  await store.writeFile('deleted.jpg', randomBytes(10));
  await store.deleteFile('deleted.jpg');
  await expect(store.readFile('deleted.jpg')).rejects.toThrow('HTTP 404');
});

test('deleting a missing file succeeds', async () => {
  await expect(store.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('a file cannot be read without credentials', async () => {
  await store.writeFile('private.jpg', randomBytes(10));
  expect((await fetch(`${settings.S3_BUCKET_URL}/private.jpg`)).status).toBe(403);
});

test('the photo of a listing is served from the bucket', async ({ onTestFinished }) => {
  const stack = await startTestStack(settings);
  onTestFinished(() => stack.close());
  const seller = await createAccount(stack);
  const [{ storageKey, url }] = (await publishListing(seller)).photos;
  expect(await downloadImage(seller, url)).toEqual(await store.readFile(`${storageKey}-full.jpg`));
});

test('an upload that the bucket refuses gives 503', async ({ onTestFinished }) => {
  const stack = await startTestStack({
    ...settings,
    S3_SECRET_ACCESS_KEY: 'wrong',
    LOG_LEVEL: 'silent',
  });
  onTestFinished(() => stack.close());
  expect((await getFailure(uploadPhotos(await createAccount(stack)))).status).toBe(503);
});
