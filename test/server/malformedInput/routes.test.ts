import { expect } from 'vitest';

import { test } from '../../support/serverTest';
import {
  buildHostileCursors,
  HOSTILE_VALUES,
  MALFORMED_BODIES,
  MALFORMED_HEADERS,
} from './hostileValues';
import { buildValidRequests, sendRequest } from './validRequests';

/** Sends the variants of every valid request, and returns the responses with a 5xx status. */
async function findServerErrors(stack, buildVariants) {
  const serverErrors = [];
  for (const request of (await buildValidRequests(stack)).flatMap(buildVariants)) {
    let response = await sendRequest(stack, request);
    if (response.statusCode === 429) {
      await stack.app.context.database.deleteFrom('rateLimitWindows').execute();
      response = await sendRequest(stack, request);
    }
    if (response.statusCode >= 500) serverErrors.push(response.request);
  }
  return serverErrors;
}

function setField(request, field, value) {
  return { ...request, [field.in]: { ...request[field.in], [field.name]: value } };
}

test('the valid request of every route reaches its handler', async ({ stack }) => {
  const responses = [];
  for (const request of await buildValidRequests(stack)) {
    responses.push(await sendRequest(stack, request));
  }
  const refusals = responses.filter(
    ({ statusCode, body }) =>
      [401, 403, 404].includes(statusCode) ||
      (statusCode === 400 && /validation_failed/.test(body)),
  );
  expect(refusals).toEqual([]);
});

test('no value of a parameter or body field gives a server error', async ({ stack }) => {
  const serverErrors = await findServerErrors(stack, (request) =>
    request.fields.flatMap((field) =>
      HOSTILE_VALUES.map((value) => setField(request, field, value)),
    ),
  );
  expect(serverErrors).toEqual([]);
}, 180_000);

test('no content of a cursor gives a server error', async ({ stack }) => {
  const serverErrors = await findServerErrors(stack, (request) => {
    const field = request.fields.find(({ name }) => name === 'cursor');
    const cursors = field ? buildHostileCursors(request.name) : [];
    return cursors.map((cursor) => setField(request, field, cursor));
  });
  expect(serverErrors).toEqual([]);
});

test('no malformed or oversized body gives a server error', async ({ stack }) => {
  const serverErrors = await findServerErrors(stack, (request) =>
    request.name.startsWith('GET ')
      ? []
      : MALFORMED_BODIES.map((rawBody) => ({ ...request, rawBody })),
  );
  expect(serverErrors).toEqual([]);
});

test('no malformed header gives a server error', async ({ stack }) => {
  const serverErrors = await findServerErrors(stack, (request) =>
    MALFORMED_HEADERS.map((headers) => ({ ...request, headers })),
  );
  expect(serverErrors).toEqual([]);
});
