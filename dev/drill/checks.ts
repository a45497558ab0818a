import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { User } from '@luumo/contract/accounts';
import type { Message } from '@luumo/contract/chat';
import type { Timestamp } from '@luumo/contract/common';
import { getMediaPath, IMAGE_VARIANTS } from '@luumo/contract/media';
import sharp from 'sharp';

import { createApiClient } from '../apiClient';
import { waitUntil } from '../waitUntil';
import { sendSocketMessage, withSocket, type Journal } from './client';
import { getInstance, type Deployment } from './deployment';
import type { Trader } from './traders';

/** A message sent through each instance must reach a socket on the other, and the push gateway. */
export async function checkDelivery(
  deployment: Deployment,
  journal: Journal,
  { account, seller, conversationId }: Trader,
): Promise<void> {
  const countPushes = (): number =>
    deployment.standIns.pushes.filter(({ tokens }) => tokens.includes(seller.user.id)).length;

  for (const [index, { url }] of deployment.instances.entries()) {
    const pushCount = countPushes();
    let isDelivered = false;
    // An instance that missed broadcasts closes its sockets, and the check then starts again.
    await waitUntil(`a socket on instance ${index} stays connected`, async () => {
      await withSocket(url, seller.token, async (socket) => {
        const message = { id: randomUUID(), conversationId, kind: 'text', body: 'Bonjour' };
        socket.on('message:new', ({ id }: Message) => (isDelivered ||= id === message.id));
        await sendSocketMessage(getInstance(deployment, index + 1).url, account.token, message);
        journal.acknowledgedIds.messages.push(message.id);
        await waitUntil(
          `the message reaches instance ${index}`,
          () => isDelivered || socket.disconnected,
        );
      });
      return isDelivered;
    });
    await waitUntil('the message is pushed', () => countPushes() > pushCount);
  }
}

/** The rows created since `startedAt` must be exactly the acknowledged writes. */
export async function checkWrites(
  { database }: Deployment,
  { acknowledgedIds }: Journal,
  startedAt: Timestamp,
): Promise<void> {
  for (const [table, expectedIds] of Object.entries(acknowledgedIds)) {
    const rows = await database
      .selectFrom(table as keyof typeof acknowledgedIds)
      .select('id')
      .where('createdAt', '>', startedAt)
      .execute();
    assert.ok(expectedIds.length > 0, `The load wrote no ${table}`);
    assert.deepEqual(
      { [table]: rows.map(({ id }) => id).sort() },
      { [table]: expectedIds.toSorted() },
    );
  }
}

export async function checkSessions(deployment: Deployment, journal: Journal): Promise<void> {
  assert.ok(journal.verifiedSessions.length > 0, 'The load signed no one in');
  for (const { token, phone } of journal.verifiedSessions) {
    const { data } = await createApiClient(getInstance(deployment, 0).url, token).get<User>('/me');
    assert.equal(data.phone, phone);
  }
}

/** Every variant of every upload must be served, and must decode completely. */
export async function checkPhotos(deployment: Deployment): Promise<void> {
  const api = createApiClient(getInstance(deployment, 0).url);
  const uploads = await deployment.database.selectFrom('uploads').select('storageKey').execute();
  for (const { storageKey } of uploads) {
    for (const variant of IMAGE_VARIANTS) {
      const { data } = await api.get<Buffer>(getMediaPath(storageKey, variant), {
        responseType: 'arraybuffer',
      });
      await sharp(data).raw().toBuffer();
    }
  }
}
