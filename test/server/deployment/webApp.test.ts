import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { startTestStack } from '../../support/testStack';

const INDEX_HTML = '<!doctype html><title>Luumo</title>';
const WEB_FILES = {
  'index.html': INDEX_HTML,
  '_expo/entry.js': 'start()',
  '_expo/entry.js.br': brotliCompressSync('start()'),
  '_expo/entry.js.map': '{"sources":[]}',
};

const webDirectory = await mkdtemp(path.join(tmpdir(), 'luumo-web-'));
await mkdir(path.join(webDirectory, '_expo'));
for (const [name, content] of Object.entries(WEB_FILES)) {
  await writeFile(path.join(webDirectory, name), content);
}
const stack = await startTestStack({
  WEB_DIR: webDirectory,
  SENTRY_DSN: 'https://key@sentry.luumo.example/1',
});
afterAll(async () => {
  await stack.close();
  await rm(webDirectory, { recursive: true });
});

// On the web, /l/:id is the server's share page. Only a phone opens it as a screen.
const screenPaths = (await readdir('mobile/app', { recursive: true }))
  .map((name) => `/${name.replaceAll(path.sep, '/')}`)
  .filter((name) => name.endsWith('.tsx') && !/\/[_+]|^\/l\//.test(name))
  .map((name) => name.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '1') || '/');

function sendGet(url: string, headers = {}) {
  return stack.app.server.inject({ url, headers });
}

function getFirstSegment(urlPath: string) {
  return urlPath.split('/')[1];
}

test.for(screenPaths)('reloading %s serves the app', async (screenPath) => {
  expect((await sendGet(screenPath)).body).toBe(INDEX_HTML);
});

test('no API path starts like a screen path', async () => {
  const screenSegments = screenPaths.map(getFirstSegment);
  const apiPaths = Object.keys((await sendGet('/openapi.json')).json().paths);
  expect(apiPaths.filter((apiPath) => screenSegments.includes(getFirstSegment(apiPath)))).toEqual(
    [],
  );
});

test.for([
  ['/listings', 'no-store'],
  ['/me', 'no-store'],
  ['/_expo/missing.js', 'no-store'],
  ['/search', 'public, max-age=0'],
  ['/_expo/entry.js', 'public, max-age=31536000, immutable'],
])('%s has Cache-Control: %s', async ([url, expected]) => {
  expect((await sendGet(url)).headers['cache-control']).toBe(expected);
});

test.for([
  '/_expo/entry.js.map',
  '/_expo/entry.js%2Emap',
  '/_expo/entry.js.map%3F.js',
  '/_expo/entry.js.map%00.js',
  '/assets/..%2F_expo/entry.js.map',
])('the source map is not served as %s', async (url) => {
  expect((await sendGet(url)).statusCode).toBeOneOf([400, 404]);
});

test.for([
  ['/_expo/entry.js', 'br'],
  ['/openapi.json', 'gzip'],
])('%s is compressed with %s', async ([url, expected]) => {
  const { headers } = await sendGet(url, { 'accept-encoding': 'gzip, br' });
  expect(headers['content-encoding']).toBe(expected);
});

test('the only other origin that the page may reach is that of SENTRY_DSN', async () => {
  const policy = (await sendGet('/')).headers['content-security-policy'];
  expect(policy.match(/https?:[^\s;]*|\*/g)).toEqual(['https://sentry.luumo.example']);
});

test.for(['/', '/me'])('%s has the security headers', async (url) => {
  expect((await sendGet(url)).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});
