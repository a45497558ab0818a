import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS } from '@luumo/contract/limits';
import { isHeic } from '@luumo/contract/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { FailureCode } from '../apiErrors';
import { generateId } from '../ids';
import { getPhotoFailureCode, PhotoError } from './photoErrors';
import { photoStorage } from './photoStorage';

const QUALITIES = [0.75, 0.6, 0.45, 0.3, 0.15, 0.05];

// JPEG turns transparent pixels black. A phone keeps them in WebP for the server to flatten;
// Safari cannot encode WebP, so a browser paints a white background under a JPEG.
const IS_BROWSER = Platform.OS === 'web';
const FORMAT = IS_BROWSER ? SaveFormat.JPEG : SaveFormat.WEBP;

/** The size is read after decoding, which applies the EXIF orientation. */
async function renderScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const source = await context.renderAsync();
    const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(source.width, source.height));
    const size = {
      width: Math.max(1, Math.round(source.width * scale)),
      height: Math.max(1, Math.round(source.height * scale)),
    };
    source.release();
    if (scale < 1) context.resize(size);
    if (IS_BROWSER) context.extent({ ...size, backgroundColor: 'white' });
    return await context.renderAsync();
  } catch (cause) {
    const content = await photoStorage.readBytes(uri);
    throw new PhotoError(isHeic(content) ? 'upload_heic' : 'upload_not_image', { cause });
  } finally {
    context.release();
  }
}

async function encodeWithinLimit(image: ImageRef): Promise<string> {
  for (const compress of QUALITIES) {
    const { uri } = await image.saveAsync({ format: FORMAT, compress });
    if ((await photoStorage.readBytes(uri)).length <= MAX_PHOTO_BYTES) return uri;
  }
  throw new PhotoError('upload_not_image');
}

async function importPhoto(uri: string): Promise<string> {
  const image = await renderScaledImage(uri);
  try {
    const photoId = generateId();
    await photoStorage.savePhoto(photoId, await encodeWithinLimit(image));
    return photoId;
  } finally {
    image.release();
  }
}

interface ImportResult {
  photoIds: string[];
  failureCode?: FailureCode;
}

/** Compresses picked files into `photoStorage`, one at a time to bound the memory in use. */
export async function importPhotos(uris: string[]): Promise<ImportResult> {
  const result: ImportResult = { photoIds: [] };
  for (const uri of uris) {
    try {
      result.photoIds.push(await importPhoto(uri));
    } catch (error) {
      result.failureCode = getPhotoFailureCode(error);
    }
  }
  return result;
}
