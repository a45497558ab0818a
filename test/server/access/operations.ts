import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import { createApiClient } from '../../../dev/apiClient';
import type { TestStack } from '../../support/testStack';

/** Path parameters by name, and an optional JSON body. */
export type RequestFixture = { body?: object } & Record<string, unknown>;

/** Lists the generated routes. A name looks like `GET /orders/{id}`. */
export async function getOperations(stack: TestStack) {
  const { data } = await createApiClient(stack.url).get('/openapi.json');
  return Object.entries(data.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      access: operation['x-access'],
    })),
  );
}

export async function getOperationNames(stack: TestStack, accessLevels: string[]) {
  const names = (await getOperations(stack))
    .filter(({ access }) => accessLevels.includes(access))
    .map(({ name }) => name);
  if (names.length === 0) throw new Error(`No operation has x-access in [${accessLevels}]`);
  return names;
}

/** A path parameter that the fixture omits is a random id. */
export async function callOperation(
  api: AxiosInstance,
  name: string,
  { body, ...parameters }: RequestFixture = {},
) {
  const [method, path] = name.split(' ');
  const url = path.replace(/\{(\w+)\}/g, (_, key) => String(parameters[key] ?? randomUUID()));
  const data = ['GET', 'DELETE'].includes(method) ? undefined : (body ?? {});
  const response = await api.request({ method, url, data, validateStatus: null });
  return { name, status: response.status, code: response.data?.error?.code };
}
