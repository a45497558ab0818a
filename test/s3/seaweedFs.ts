import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { findFreePort } from '../../dev/ports';
import { waitUntil } from '../../dev/waitUntil';

/** Runs `weed` from PATH on loopback, with one bucket and random credentials. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'luumo-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'luumo', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const options = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    options[`${service}.port`] = await findFreePort();
    options[`${service}.port.grpc`] = await findFreePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = spawn('weed', ['server', ...flags], {
    cwd: directory,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, TMPDIR: directory },
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://127.0.0.1:${options['s3.port']}/luumo`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
  });
  // A new master holds its second write for up to 15 seconds, which is the adapter's timeout.
  async function createBucket() {
    await client.fetch(bucketUrl, { method: 'PUT' });
    await client.fetch(`${bucketUrl}/first-write`, { method: 'PUT', body: 'a' });
    return (await client.fetch(`${bucketUrl}/second-write`, { method: 'PUT', body: 'a' })).ok;
  }
  await waitUntil('SeaweedFS accepts writes', () => createBucket().catch(() => false)).catch(
    async (error) => {
      await stop();
      throw error;
    },
  );

  const settings = {
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  return { settings, stop };
}
