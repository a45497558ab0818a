import type { Timestamp } from '@luumo/contract/common';
import type { NoticeSubject, NoticeTopic } from '@luumo/contract/notices';

import type { Transaction } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';
import { enqueueJobs } from '../../jobs/queue';

// PostgreSQL allows 65,535 parameters in a statement.
const INSERT_BATCH_SIZE = 1000;

export interface NewNotice {
  userId: string;
  topic: NoticeTopic;
  /** A stable snake_case name of the event, such as `listing_expiring`. */
  kind: string;
  text: NoticeText;
  subject: NoticeSubject;
  /** Required when `text` holds another user's name or words, so their deletion removes it. */
  quotedUserId?: string;
  createdAt: Timestamp;
}

/** Adds notices to their users' lists. They are delivered once the transaction commits. */
export async function createNotices(transaction: Transaction, notices: NewNotice[]): Promise<void> {
  const rows = notices.map(({ subject, ...columns }) => ({
    ...columns,
    subjectType: subject.type,
    subjectId: subject.id,
  }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const payloads = await transaction
      .insertInto('notices')
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .returning('id as noticeId')
      .execute();
    await enqueueJobs(transaction, 'deliver_notice', payloads);
  }
}

export function createNotice(transaction: Transaction, notice: NewNotice): Promise<void> {
  return createNotices(transaction, [notice]);
}
