import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Transaction } from '../../database/connection';

/**
 * A transaction that may lock several users, or their rows, takes this lock before any other.
 * Such transactions are rare, and cannot deadlock when they run one at a time.
 */
export function acquireMultiUserLock(transaction: Transaction): Promise<void> {
  return acquireAdvisoryLock(transaction, 'multi_user');
}
