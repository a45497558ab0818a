import type { Account } from '../../dev/apiClient';
import { listNotices } from './notices';

export async function getNoticesOfKind(account: Account, kind: string) {
  return (await listNotices(account)).filter((notice) => notice.kind === kind);
}
