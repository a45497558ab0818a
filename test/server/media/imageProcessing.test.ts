import sharp from 'sharp';
import { expect } from 'vitest';

import { uploadImage } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import {
  createNoiseImage,
  createOrientedJpeg,
  createTransparentImage,
  downloadImage,
  HEIC_HEADER,
  inspectImage,
} from '../../support/images';
import { createImage, publishListing } from '../../support/listings';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

const RED = [255, 0, 0];

/** Returns the served full image, preview and thumbnail. */
async function publishImage(stack: TestStack, content: Buffer) {
  const seller = await createAccount(stack);
  const { photos, thumbnailUrl } = await publishListing(seller, {
    photos: [await uploadImage(seller.api, content)],
  });
  const paths = [photos[0].url, photos[0].previewUrl, thumbnailUrl];
  return Promise.all(paths.map((path) => downloadImage(seller, path)));
}

async function getUploadFailure(stack: TestStack, content: Buffer) {
  return getFailure(uploadImage((await createAccount(stack)).api, content));
}

test.for([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i is upright in every variant',
  async (orientation, { stack }) => {
    const variants = await publishImage(stack, await createOrientedJpeg(orientation));
    expect(await Promise.all(variants.map(inspectImage))).toEqual([
      { width: 300, height: 200, cornerColor: RED },
      { width: 300, height: 200, cornerColor: RED },
      { width: 320, height: 240, cornerColor: RED },
    ]);
  },
);

test('a photo too small to resize is served without its GPS tags', async ({ stack }) => {
  const content = await createImage(640, 480)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '4/1 3/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(content).metadata()).exif).toBeDefined();
  for (const variant of await publishImage(stack, content))
    expect((await sharp(variant).metadata()).exif).toBeUndefined();
});

test('a large photo is reduced to 1600 px and 500 KB', async ({ stack }) => {
  const [full] = await publishImage(stack, await createNoiseImage(2000, 1500).jpeg().toBuffer());
  expect(await inspectImage(full)).toMatchObject({ width: 1600, height: 1200 });
  expect(full.length).toBeLessThanOrEqual(500_000);
});

test.for(['png', 'webp'])('transparency in a %s becomes white', async (format, { stack }) => {
  const content = await createTransparentImage().toFormat(format).toBuffer();
  const [full] = await publishImage(stack, content);
  expect((await inspectImage(full)).cornerColor).toEqual([255, 255, 255]);
});

test('a CMYK photo keeps its colours', async ({ stack }) => {
  const content = await createImage(64, 48, 'red').toColourspace('cmyk').jpeg().toBuffer();
  const [full] = await publishImage(stack, content);
  expect((await inspectImage(full)).cornerColor).toEqual(RED);
});

test.for(['png', 'webp', 'avif', 'gif'])(
  'a %s named .jpg is accepted',
  async (format, { stack }) => {
    const content = await createImage(64, 48, 'red').toFormat(format).toBuffer();
    const [full] = await publishImage(stack, content);
    expect(await inspectImage(full)).toEqual({ width: 64, height: 48, cornerColor: RED });
  },
);

test('HEIC bytes named .jpg are refused as HEIC', async ({ stack }) => {
  expect((await getUploadFailure(stack, HEIC_HEADER)).code).toBe('upload_heic');
});

test.for(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'the content %j is not an image',
  async (text, { stack }) => {
    expect((await getUploadFailure(stack, Buffer.from(text))).code).toBe('upload_not_image');
  },
);

test('a truncated JPEG is refused', async ({ stack }) => {
  const content = await createNoiseImage(400, 300).jpeg().toBuffer();
  const failure = await getUploadFailure(stack, content.subarray(0, content.length / 2));
  expect(failure.code).toBe('upload_not_image');
});

test('a file over 15 MB is refused', async ({ stack }) => {
  const failure = await getUploadFailure(stack, Buffer.alloc(15 * 1024 * 1024 + 1));
  expect(failure).toMatchObject({ status: 413, code: 'upload_too_large' });
});

test('an image over 60 megapixels is refused', async ({ stack }) => {
  const failure = await getUploadFailure(stack, await createImage(8000, 7600).jpeg().toBuffer());
  expect(failure).toMatchObject({ status: 413, code: 'upload_too_many_pixels' });
});
