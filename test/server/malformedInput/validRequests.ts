import { randomUUID } from 'node:crypto';

import { createAccount } from '../../support/accounts';
import type { TestStack } from '../../support/testStack';
import { createResources } from './resources';

// These run last, in this order, because they end what the other operations need.
const FINAL_OPERATION_PATTERNS = [/\/block$/, /^DELETE /];
const SESSION_ENDING_OPERATIONS = ['DELETE /auth/session', 'DELETE /me'];

function getRunOrder({ name }) {
  return FINAL_OPERATION_PATTERNS.findLastIndex((pattern) => pattern.test(name));
}

/** One list of fields for each alternative of the operation's body. */
function listFieldSets({ parameters = [], requestBody }) {
  const body = requestBody?.content['application/json'].schema ?? {};
  return (body.oneOf ?? body.anyOf ?? [body]).map(({ properties = {}, required = [] }) => [
    ...parameters,
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'body',
      required: required.includes(name),
      schema,
    })),
  ]);
}

function buildValues(name: string, fields, { pathIds, fieldValues, operationFields }) {
  const values = { path: {}, query: {}, body: {} };
  const pathId = Object.entries(pathIds).find(([segment]) => name.includes(segment))?.[1];
  for (const field of fields) {
    const id = field.in === 'path' ? pathId : randomUUID();
    const requiredValue =
      { ...fieldValues, id }[field.name] ?? field.schema.enum?.[0] ?? field.schema.const;
    const value =
      operationFields[name]?.[field.name] ?? (field.required ? requiredValue : undefined);
    if (value !== undefined) values[field.in][field.name] = value;
  }
  return values;
}

/** Builds a valid request for each operation in /openapi.json, with the fields that it accepts. */
export async function buildValidRequests(stack: TestStack) {
  const resources = await createResources(stack);
  const { paths } = (await stack.app.server.inject('/openapi.json')).json();
  const requests = [];
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      const name = `${method.toUpperCase()} ${path}`;
      let account = operation['x-access'] === 'moderator' ? resources.moderator : resources.user;
      if (SESSION_ENDING_OPERATIONS.includes(name)) account = await createAccount(stack);
      for (const fields of listFieldSets(operation)) {
        requests.push({
          name,
          fields,
          token: account.token,
          ...buildValues(name, fields, resources),
        });
      }
    }
  }
  return requests.sort((first, second) => getRunOrder(first) - getRunOrder(second));
}

/** Unlike encodeURIComponent, this accepts a lone surrogate, and gives it invalid UTF-8. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed()).replace('%EF%BF%BD', '%ED%A0%80');
}

export async function sendRequest(stack: TestStack, request) {
  const [method, pathTemplate] = request.name.split(' ');
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, key) =>
    encodeUrlValue(request.path[key]),
  );
  const query = Object.entries(request.query).map(
    ([key, value]) => `${key}=${encodeUrlValue(value)}`,
  );
  const hasBody = !['GET', 'DELETE'].includes(method);
  const [contentType, payload] =
    request.rawBody ?? (hasBody ? ['application/json', JSON.stringify(request.body)] : []);
  const url = `${path}?${query.join('&')}`;
  const { statusCode, body } = await stack.app.server.inject({
    method,
    url,
    payload,
    headers: {
      authorization: `Bearer ${request.token}`,
      ...(contentType && { 'content-type': contentType }),
      ...request.headers,
    },
  });
  return { statusCode, body, request: `${method} ${url} ${payload ?? ''}`.slice(0, 400) };
}
