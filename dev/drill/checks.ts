import assert from 'node:assert/strict';

import type { User } from '@luumo/contract/accounts';
import type { Timestamp } from '@luumo/contract/common';
import { getMediaPath, IMAGE_VARIANTS } from '@luumo/contract/media';
import sharp from 'sharp';

import { createApiClient } from '../apiClient';
import { waitUntil } from '../waitUntil';
import { chatByHttp } from './actions';
import { sendWithRetry, withSocket, type Journal } from './client';
import { getInstance, type Deployment } from './deployment';
import type { Trader } from './traders';

/** A message sent through each instance must reach a socket on the other, and the push gateway. */
export async function checkDelivery(
  deployment: Deployment,
  journal: Journal,
  trader: Trader,
): Promise<void> {
  const { user, token } = trader.seller;
  const countPushes = (): number =>
    deployment.standIns.pushes.filter(({ tokens }) => tokens.includes(user.id)).length;

  for (const [index, { url }] of deployment.instances.entries()) {
    const sender = { instanceIndex: index + 1, deployment, journal };
    const pushCount = countPushes();
    // An instance that missed broadcasts closes its sockets, and the check then starts again.
    await sendWithRetry(sender, () =>
      withSocket(url, token, async (socket) => {
        let isDelivered = false;
        socket.on('message:new', () => (isDelivered = true));
        await chatByHttp(sender, trader);
        await waitUntil('the message arrives', () => isDelivered || socket.disconnected);
        assert.ok(isDelivered, `The socket on instance ${index} closed`);
      }),
    );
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
