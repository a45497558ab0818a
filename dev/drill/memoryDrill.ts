import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_BYTES } from '@luumo/contract/limits';
import sharp, { type Sharp } from 'sharp';

import { signInByEmail, uploadImage } from '../apiClient';
import { isHealthy } from '../serverProcess';
import { getErrorCode, sendSocketMessage } from './client';
import type { Deployment } from './deployment';

const MEMORY_CAP_MEGABYTES = 300;

interface Burst {
  name: string;
  requestCount: number;
  sendRequest: () => Promise<unknown>;
  /** `closed` is a connection that the server ended while the client was still sending. */
  expectedOutcomes: string[];
}

function createPlainImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'olive' } });
}

/** Noise does not compress, so its PNG has three bytes a pixel. */
function createNoiseSquare(sidePixels: number): Sharp {
  const pixels = createHash('shake128', { outputLength: sidePixels ** 2 * 3 }).digest();
  return sharp(pixels, { raw: { width: sidePixels, height: sidePixels, channels: 3 } });
}

export async function runMemoryDrill(deployment: Deployment): Promise<void> {
  const instance = await deployment.startInstance(0);
  const { url } = instance;
  const { api, token } = await signInByEmail({ ...deployment, url }, 'uploader@luumo.example');

  function buildUploadBurst(
    name: string,
    requestCount: number,
    content: Buffer,
    expectedOutcomes = ['accepted'],
  ): Burst {
    return { name, requestCount, sendRequest: () => uploadImage(api, content), expectedOutcomes };
  }

  const bursts: Burst[] = [
    {
      name: 'JSON bodies of 10 MB',
      requestCount: 20,
      sendRequest: () => api.post('/listings', { title: 'a'.repeat(10_000_000) }),
      expectedOutcomes: ['body_too_large', 'closed'],
    },
    {
      name: 'socket messages of 900 KB',
      requestCount: 20,
      sendRequest: () => sendSocketMessage(url, token, { body: 'a'.repeat(900_000) }),
      expectedOutcomes: ['body_too_large'],
    },
    {
      name: 'socket messages of 10 MB',
      requestCount: 20,
      sendRequest: () => sendSocketMessage(url, token, { body: 'a'.repeat(10_000_000) }),
      expectedOutcomes: ['closed'],
    },
    buildUploadBurst('uploads of 30 MB', 12, Buffer.alloc(2 * MAX_UPLOAD_BYTES), [
      'upload_too_large',
    ]),
    buildUploadBurst(
      'images of 64 megapixels',
      12,
      await createPlainImage(8000, 8000).png().toBuffer(),
      ['upload_too_many_pixels'],
    ),
    buildUploadBurst(
      'AVIFs of 5 megapixels',
      12,
      await createPlainImage(2500, 2000).avif({ effort: 0 }).toBuffer(),
      ['upload_too_many_pixels'],
    ),
    buildUploadBurst(
      'photos of 1600 pixels',
      12,
      await createNoiseSquare(200).resize(MAX_PHOTO_SIDE_PIXELS).jpeg().toBuffer(),
    ),
    buildUploadBurst('images of 15 MB', 8, await createNoiseSquare(2250).png().toBuffer()),
    buildUploadBurst(
      'JPEGs of 60 megapixels',
      8,
      await createPlainImage(9000, 6666).jpeg().toBuffer(),
    ),
    buildUploadBurst(
      'PNGs of 60 megapixels',
      4,
      await createPlainImage(9000, 6666).png().toBuffer(),
    ),
  ];

  for (const { name, requestCount, sendRequest, expectedOutcomes } of bursts) {
    const outcomes = await Promise.all(
      Array.from({ length: requestCount }, () =>
        sendRequest().then(
          () => 'accepted',
          (error: unknown) => getErrorCode(error) ?? 'closed',
        ),
      ),
    );
    const peakMegabytes = instance.getPeakMemoryMegabytes();
    console.log(
      `${requestCount} ${name}: ${[...new Set(outcomes)].join(', ')}; peak so far ${peakMegabytes} MB`,
    );
    assert.ok(
      outcomes.every((outcome) => expectedOutcomes.includes(outcome)),
      `Expected ${expectedOutcomes.join(' or ')}`,
    );
    assert.ok(await isHealthy(url), `The server is unhealthy after ${name}`);
  }
  assert.ok(
    instance.getPeakMemoryMegabytes() < MEMORY_CAP_MEGABYTES,
    `Peak memory exceeds ${MEMORY_CAP_MEGABYTES} MB`,
  );
}
