import { IMAGE_VARIANTS, type ImageVariant } from '@luumo/contract/media';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';

export interface ImageFile {
  content: Buffer;
  contentType: string;
}

function getFileName(storageKey: string, variant: ImageVariant): string {
  return `${storageKey}-${variant}`;
}

function throwStoreUnavailable(cause: unknown): never {
  throw new AppError('service_unavailable', { cause });
}

export async function writeImageFiles(
  { mediaStore }: AppContext,
  storageKey: string,
  variants: Record<ImageVariant, Buffer>,
): Promise<void> {
  await Promise.all(
    IMAGE_VARIANTS.map((variant) =>
      mediaStore.writeFile(getFileName(storageKey, variant), variants[variant]),
    ),
  ).catch(throwStoreUnavailable);
}

/** Does no access check: the caller decides who may see the image. */
export async function readImageFile(
  { mediaStore }: AppContext,
  storageKey: string,
  variant: ImageVariant,
): Promise<ImageFile> {
  return {
    content: await mediaStore
      .readFile(getFileName(storageKey, variant))
      .catch(throwStoreUnavailable),
    contentType: variant === 'full.jpg' ? 'image/jpeg' : 'image/webp',
  };
}

export async function deleteImageFiles(
  { mediaStore }: AppContext,
  { storageKey }: { storageKey: string },
): Promise<void> {
  await Promise.all(
    IMAGE_VARIANTS.map((variant) => mediaStore.deleteFile(getFileName(storageKey, variant))),
  );
}
