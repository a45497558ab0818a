import type { Account } from '../../../dev/apiClient';
import { listNotices } from '../../support/notices';
import type { TestStack } from '../../support/testStack';

/** The account's notices of one kind, in English, once the due jobs have run. */
export async function getNotices(stack: TestStack, account: Account, kind: string) {
  await stack.waitForJobs();
  return (await listNotices(account, 'en')).filter((notice) => notice.kind === kind);
}
