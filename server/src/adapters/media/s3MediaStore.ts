import { AwsClient } from 'aws4fetch';

import type { AppSettings } from '../../settings';
import { HttpStatusError } from '../httpStatusError';
import type { MediaStore } from './mediaStore';

const REQUEST_TIMEOUT_MS = 15_000;

export function createS3MediaStore(settings: NonNullable<AppSettings['s3']>): MediaStore {
  const client = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
    service: 's3',
    retries: 2,
  });

  async function sendRequest(method: string, name: string, body?: Buffer): Promise<Buffer> {
    const response = await client.fetch(`${settings.S3_BUCKET_URL}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new HttpStatusError('S3', response.status);
    return content;
  }

  return {
    async writeFile(name, content) {
      await sendRequest('PUT', name, content);
    },
    readFile: (name) => sendRequest('GET', name),
    async deleteFile(name) {
      await sendRequest('DELETE', name);
    },
  };
}
