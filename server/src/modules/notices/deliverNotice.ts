import type { Timestamp } from '@luumo/contract/common';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { PushMessage } from '../../adapters/push/pushGateway';
import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { enqueueJob, type JobPayloads } from '../../jobs/queue';
import { getUserRoom } from '../../realtime/rooms';
import { resolveLanguage } from '../accounts/language';

/** A push that still fails after the last delay is dropped; the notice stays in the list. */
const RETRY_DELAYS_SECONDS = [5, 30, 300, 1800];

type Device = Row<'pushTokens'>;
type RecipientSettings = Pick<Row<'users'>, 'language' | 'deviceLanguage' | 'mutedTopics'>;

interface Delivery extends Row<'notices'>, RecipientSettings {
  devices: Device[];
}

const selectDelivery = prepareQuery(
  (database, bind: BindParameter<{ noticeId: string; now: Timestamp }>) =>
    database
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'notices.userId')
      .selectAll('notices')
      .select(['users.language', 'users.deviceLanguage', 'users.mutedTopics'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('sessions')
            .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
            .selectAll('pushTokens')
            .whereRef('sessions.userId', '=', 'notices.userId')
            .where('sessions.expiresAt', '>', bind('now', 'timestamptz')),
        ).as('devices'),
      )
      .where('notices.id', '=', bind('noticeId', 'uuid')),
);

function buildPushMessage(delivery: Delivery, device: Device): PushMessage {
  return {
    token: device.token,
    platform: device.platform,
    ...delivery.text[resolveLanguage(delivery.language, delivery.deviceLanguage)],
    data: {
      noticeId: delivery.id,
      noticeTopic: delivery.topic,
      subjectType: delivery.subjectType,
      subjectId: delivery.subjectId ?? undefined,
    },
  };
}

/** A failure schedules a retry for this device alone, so that no other device gets a duplicate. */
async function pushToDevice(
  { pushGateway, database, logger }: AppContext,
  delivery: Delivery,
  device: Device,
  failureCount: number,
): Promise<void> {
  if (!pushGateway || delivery.readAt || delivery.mutedTopics.includes(delivery.topic)) return;
  try {
    const result = await pushGateway.sendPush(buildPushMessage(delivery, device));
    if (result === 'token_invalid') {
      await database.deleteFrom('pushTokens').where('token', '=', device.token).execute();
    }
  } catch (error) {
    const retry = {
      noticeId: delivery.id,
      sessionId: device.sessionId,
      failureCount: failureCount + 1,
    };
    logger.warn({ err: error, ...retry }, 'Push failed');
    const delaySeconds = RETRY_DELAYS_SECONDS[failureCount];
    if (delaySeconds) await enqueueJob(database, 'retry_push', retry, { delaySeconds });
  }
}

/** Pushes even to a user with an open socket, which may belong to a backgrounded app. */
export async function deliverNotice(
  context: AppContext,
  { noticeId }: JobPayloads['deliver_notice'],
): Promise<void> {
  const [delivery] = await selectDelivery(context, { noticeId, now: context.clock.now() });
  if (!delivery) return;
  context.io.to(getUserRoom(delivery.userId)).emit('notice:new', {
    id: delivery.id,
    topic: delivery.topic,
    subject: { type: delivery.subjectType, id: delivery.subjectId },
  });
  await Promise.all(delivery.devices.map((device) => pushToDevice(context, delivery, device, 0)));
}

export async function retryPush(
  context: AppContext,
  { noticeId, sessionId, failureCount }: JobPayloads['retry_push'],
): Promise<void> {
  const [delivery] = await selectDelivery(context, { noticeId, now: context.clock.now() });
  const device = delivery?.devices.find((candidate) => candidate.sessionId === sessionId);
  if (delivery && device) await pushToDevice(context, delivery, device, failureCount);
}
