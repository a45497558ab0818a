import { readFile } from 'node:fs/promises';

import { readSettings } from '@luumo/server/settings';
import { expect, test } from 'vitest';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/luumo',
  PUBLIC_URL: 'https://luumo.example',
  SECRET_KEY: 'k'.repeat(32),
  SUPPORT_EMAIL: 'support@luumo.example',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@luumo.example',
};

test('every missing setting is named', () => {
  const lines = Object.keys(ENVIRONMENT).map((name) => `  ${name}: Required but not set`);
  expect(() => readSettings({})).toThrow(lines.join('\n'));
});

test.for([
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'short'],
  ['PUBLIC_URL', 'luumo.example'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy'],
])('an invalid %s is named', ([name, value]) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

test('one setting of a group requires the others', () => {
  expect(() => readSettings({ ...ENVIRONMENT, MTN_API_KEY: 'key' })).toThrow(
    'MTN_API_USER: Required',
  );
});

test('docs/settings.md describes every setting', async () => {
  const source = await readFile('server/src/settings.ts', 'utf8');
  const manual = await readFile('docs/settings.md', 'utf8');
  const names = source.match(/(?<=^ +)[A-Z][A-Z0-9_]+(?=:)/gm);
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
