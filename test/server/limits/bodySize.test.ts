import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';

test.for([
  [64 * 1024, 400],
  [64 * 1024 + 1, 413],
])(
  'an overlong name in a JSON body of %i bytes gives %i',
  async ([byteCount, status], { stack }) => {
    const { api } = await createAccount(stack);
    const displayName = 'a'.repeat(byteCount - JSON.stringify({ displayName: '' }).length);
    expect(await getFailure(api.patch('/me', { displayName }))).toMatchObject({ status });
  },
);
