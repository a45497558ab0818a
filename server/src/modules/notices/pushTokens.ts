import type { Language } from '@luumo/contract/common';
import type { PushDevice } from '@luumo/contract/notices';

import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/connection';
import type { Viewer } from '../../viewer';
import { lockSession } from '../auth/sessions';

/** Binds the device to this session, replacing the device's previous session, of any user. */
export async function savePushToken(
  database: Database,
  viewer: Viewer,
  device: PushDevice,
  deviceLanguage: Language,
): Promise<void> {
  const { userId, sessionId } = viewer;
  await database.transaction().execute(async (transaction) => {
    await lockSession(transaction, viewer);
    await acquireAdvisoryLock(transaction, `push_token:${device.token}`);
    await transaction
      .deleteFrom('pushTokens')
      .where((eb) => eb.or({ sessionId, token: device.token }))
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ ...device, sessionId })
      .execute();
    await transaction
      .updateTable('users')
      .set({ deviceLanguage })
      .where('id', '=', userId)
      .execute();
  });
}
