import { z } from 'zod';

export const storageKeySchema = z.string().regex(/^[0-9a-f]{32}$/, 'upload_not_found');

export const uploadSchema = z.object({ storageKey: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

export const IMAGE_VARIANTS = ['full.jpg', 'preview.webp', 'thumbnail.webp'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

/** Path of a public image, relative to the server's address. */
export function getMediaPath(storageKey: string, variant: ImageVariant): string {
  return `/media/${storageKey}/${variant}`;
}

/** Reads the brands in the leading `ftyp` box, so that the file's name plays no part. */
export function isHeic(content: Uint8Array): boolean {
  const header = String.fromCharCode(...content.subarray(4, 40));
  return header.startsWith('ftyp') && /he[iv][cxms]/.test(header);
}
