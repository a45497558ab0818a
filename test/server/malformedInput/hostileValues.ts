import { encodeCursor } from '@luumo/server/database/pagination';
import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 237);
const RANDOM_VALUE_COUNT = Number(process.env.FUZZ_VALUES ?? 3);

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const UNKNOWN_ID = '3f0c1c1e-8a54-4c0b-9d57-0d6f3a1b2c4d';

const BOUNDARY_VALUES = [
  '',
  'maïs\0jaune',
  'maïs \ud800 jaune',
  `100%_ \\ ' " & | ! :* ( <b> $1`,
  // NFKD expands this ligature to 18 characters.
  '\ufdfa'.repeat(30),
  'a'.repeat(3000),
  'constructor',
  '0000-01-01T00:00:00.000Z',
  -1,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
  true,
  null,
  [],
  ['\0', {}],
  { toString: 1, valueOf: 1 },
];

export const HOSTILE_VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double()), {
    seed: SEED,
    numRuns: RANDOM_VALUE_COUNT,
  }),
];

const CURSOR_KEYS = {
  'GET /listings': ['newest', 0, TIMESTAMP, UNKNOWN_ID, false],
  'GET /partners': ['name', UNKNOWN_ID],
  'GET /credits': [1],
};

/** Well-formed cursors of the operation, each with one hostile element. */
export function buildHostileCursors(operationName: string) {
  const key = CURSOR_KEYS[operationName] ?? [TIMESTAMP, UNKNOWN_ID];
  return key.flatMap((_element, index) =>
    HOSTILE_VALUES.map((value) => encodeCursor(key.with(index, value))),
  );
}

const DEEP_JSON = '['.repeat(30_000) + ']'.repeat(30_000);
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab';
const ID_PART = '--b\r\nContent-Disposition: form-data; name="id"\r\n';

/** Pairs of a content type and a raw body. */
export const MALFORMED_BODIES = [
  [undefined, undefined],
  ['application/json', '{"id":'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"role":"moderator"}}'],
  ['application/json', DEEP_JSON],
  ['application/json', `{"id":${DEEP_JSON}}`],
  ['application/json', JSON.stringify({ note: 'a'.repeat(70_000) })],
  ['application/json', Buffer.of(0x22, 0xff, 0xfe, 0x22)],
  ['text/plain', 'Bonjour'],
  [';;', '{}'],
  ['multipart/form-data', FILE_PART],
  [MULTIPART_TYPE, FILE_PART],
  [MULTIPART_TYPE, '--b\r\nContent-Disposition'],
  [MULTIPART_TYPE, `${FILE_PART}\r\n--b--`],
  [MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}\r\n--b--`],
  [MULTIPART_TYPE, `${ID_PART}Content-Type: application/json\r\n\r\n{\r\n${FILE_PART}\r\n--b--`],
];

export const MALFORMED_HEADERS = [
  { authorization: `Bearer ${'é'.repeat(3000)}` },
  { 'accept-language': '*;q=é', 'accept-encoding': ';;q=', range: 'bytes=9-1' },
];
