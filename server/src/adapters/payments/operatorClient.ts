import { z } from 'zod';

import { HttpStatusError } from '../httpStatusError';
import { MerchantRefusedError } from './paymentGateway';

// MTN asks for renewal 10 minutes before the end of a 60-minute token.
const TOKEN_LIFETIME_FRACTION = 5 / 6;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

/** Operators send a value as a string, a JSON number or null, or omit it. */
export const optionalTextSchema = z.union([z.string(), z.number().transform(String)]).catch('');

interface OperatorRequest {
  url: string;
  method?: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string | URLSearchParams;
}

interface OperatorResponse {
  status: number;
  /** Undefined for an empty, HTML or XML body. */
  json: unknown;
}

interface OperatorClientOptions {
  systemName: string;
  tokenRequest: OperatorRequest;
  tokenHeaderName: string;
  timeoutMs: number;
}

export function encodeBasicCredentials(username: string, password: string): string {
  return Buffer.from(`${username}:${password}`).toString('base64');
}

/** A 4xx is a definite refusal, except for a timeout, a duplicate or a rate limit. */
export function isRefusalStatus(status: number): boolean {
  return status >= 400 && status < 500 && ![408, 409, 429].includes(status);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns a function that sends requests with a bearer token, which it reuses and renews. */
export function createOperatorClient({
  systemName,
  tokenRequest,
  tokenHeaderName,
  timeoutMs,
}: OperatorClientOptions): (request: OperatorRequest) => Promise<OperatorResponse> {
  let cachedToken: { value: string; renewAtMs: number } | undefined;
  let pendingToken: Promise<string> | undefined;

  async function sendRequest({ url, ...options }: OperatorRequest): Promise<OperatorResponse> {
    // Following a redirect would send the credentials in custom headers to another host.
    const response = await fetch(url, {
      ...options,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, json: parseJson(await response.text()) };
  }

  async function fetchToken(): Promise<string> {
    const { status, json } = await sendRequest(tokenRequest);
    if (isRefusalStatus(status)) throw new MerchantRefusedError(`${systemName} token`, status);
    if (status !== 200) throw new HttpStatusError(`${systemName} token`, status);
    const { access_token: value, expires_in: lifetimeSeconds } = tokenSchema.parse(json);
    cachedToken = {
      value,
      renewAtMs: Date.now() + lifetimeSeconds * 1000 * TOKEN_LIFETIME_FRACTION,
    };
    return value;
  }

  async function getToken(): Promise<string> {
    if (cachedToken && Date.now() < cachedToken.renewAtMs) return cachedToken.value;
    pendingToken ??= fetchToken().finally(() => (pendingToken = undefined));
    return pendingToken;
  }

  async function sendWithToken(request: OperatorRequest): Promise<OperatorResponse> {
    const token = await getToken();
    const headers = { ...request.headers, [tokenHeaderName]: `Bearer ${token}` };
    const response = await sendRequest({ ...request, headers });
    if (response.status === 401 && cachedToken?.value === token) cachedToken = undefined;
    return response;
  }

  return async (request) => {
    const response = await sendWithToken(request);
    return response.status === 401 ? sendWithToken(request) : response;
  };
}
