import type { Timestamp } from '@luumo/contract/common';
import type { NoticeSubject, NoticeTopic } from '@luumo/contract/notices';

import type { Transaction } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';
import { enqueueJob } from '../../jobs/queue';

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

/** Adds a notice to the user's list. It is delivered once the transaction commits. */
export async function createNotice(
  transaction: Transaction,
  { subject, ...columns }: NewNotice,
): Promise<void> {
  const { id } = await transaction
    .insertInto('notices')
    .values({ ...columns, subjectType: subject.type, subjectId: subject.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, 'deliver_notice', { noticeId: id });
}
