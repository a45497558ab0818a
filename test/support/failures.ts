import { isAxiosError } from 'axios';

/** Returns the status, headers and `error` body of a request that is expected to fail. */
export async function getFailure(request: Promise<unknown>) {
  try {
    await request;
  } catch (error) {
    if (!isAxiosError(error) || !error.response) throw error;
    const { status, headers, data } = error.response;
    return { status, headers, ...data.error };
  }
  throw new Error('Expected the request to fail, but it succeeded');
}
