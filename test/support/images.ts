import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { createImage } from './listings';

/** The `ftyp` box that starts a HEIC file. sharp has no HEVC encoder to make a whole one. */
export const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/** For each EXIF orientation, the transform that turns an upright image into the stored pixels. */
const STORED_TRANSFORMS = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

/** Shown upright, the JPEG is 300 x 200 and blue, with a red top left corner. */
export async function createOrientedJpeg(orientation: number) {
  const { isMirrored, angle } = STORED_TRANSFORMS[orientation];
  const upright = await createImage(100, 100, 'red')
    .extend({ right: 200, bottom: 100, background: 'blue' })
    .png()
    .toBuffer();
  const mirrored = await sharp(upright).flop(isMirrored).toBuffer();
  return sharp(mirrored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
}

/** Deterministic noise, which is the hardest content to compress. */
export function createNoiseImage(width: number, height: number) {
  const pixels = createHash('shake256', { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function createTransparentImage() {
  return sharp({ create: { width: 64, height: 64, channels: 4, background: '#00000000' } });
}

/** Returns the size, and the top left pixel with each channel rounded to 0 or 255. */
export async function inspectImage(content: Buffer) {
  const { data, info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  const cornerColor = [...data.subarray(0, 3)].map((value) => (value < 128 ? 0 : 255));
  return { width: info.width, height: info.height, cornerColor };
}

export async function downloadImage({ api }, path: string): Promise<Buffer> {
  return (await api.get(path, { responseType: 'arraybuffer' })).data;
}
