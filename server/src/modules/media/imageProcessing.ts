import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_PIXELS } from '@luumo/contract/limits';
import { isHeic, type ImageVariant } from '@luumo/contract/media';
import PQueue from 'p-queue';
import sharp, { type Sharp } from 'sharp';

import { AppError } from '../../errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const JPEG_QUALITIES = [80, 65, 50, 35, 20, 10, 5];
const PREVIEW_SIDE_PIXELS = 800;
const HEADER_BYTES = 64;
// The AVIF decoder holds about 18 bytes a pixel, which is over 1 GB at MAX_UPLOAD_PIXELS.
const MAX_AVIF_PIXELS = 4_000_000;

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

// Memory grows with the pixels being decoded. Images above the size that the app sends wait in a
// queue of their own, so that they delay no ordinary photo.
const photoQueue = new PQueue({ concurrency: 2 });
const largeImageQueue = new PQueue({ concurrency: 1 });

function throwNotImage(cause: unknown): never {
  throw cause instanceof AppError ? cause : new AppError('upload_not_image', { cause });
}

/** Reads the header only, and rejects a file that must not be decoded. */
async function readPixelCount(filePath: string): Promise<number> {
  const header = await buffer(createReadStream(filePath, { end: HEADER_BYTES }));
  if (isHeic(header)) throw new AppError('upload_heic');
  const { format, width, height } = await sharp(filePath, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new AppError('upload_not_image');
  const maxPixels = format === 'heif' ? MAX_AVIF_PIXELS : MAX_UPLOAD_PIXELS;
  if (width * height > maxPixels) throw new AppError('upload_too_many_pixels');
  return width * height;
}

/** Returns a function that opens the decoded pixels, which `Sharp.clone` would copy each time. */
async function decodeImage(filePath: string): Promise<() => Sharp> {
  // Phone cameras write JPEGs that raise harmless decoder warnings.
  const { data, info } = await sharp(filePath, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return () => sharp(data, { raw: { width, height, channels } });
}

async function encodeFullImage(openImage: () => Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const content = await openImage().jpeg({ quality, progressive: true }).toBuffer();
    if (content.length <= MAX_PHOTO_BYTES) return content;
  }
  throw new AppError('upload_not_image');
}

/** Every variant is encoded from raw pixels, so no metadata of the upload survives. */
async function encodeVariants(filePath: string): Promise<Record<ImageVariant, Buffer>> {
  const openImage = await decodeImage(filePath).catch(throwNotImage);
  const [full, preview, thumbnail] = await Promise.all([
    encodeFullImage(openImage),
    openImage()
      .resize(PREVIEW_SIDE_PIXELS, PREVIEW_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 60, effort: 2 })
      .toBuffer(),
    openImage().resize(320, 240).webp({ quality: 50 }).toBuffer(),
  ]);
  return { 'full.jpg': full, 'preview.webp': preview, 'thumbnail.webp': thumbnail };
}

export async function createImageVariants(filePath: string): Promise<Record<ImageVariant, Buffer>> {
  const pixelCount = await readPixelCount(filePath).catch(throwNotImage);
  const queue = pixelCount > MAX_PHOTO_SIDE_PIXELS ** 2 ? largeImageQueue : photoQueue;
  return queue.add(() => encodeVariants(filePath));
}
