import type { Language } from '@luumo/contract/common';
import type { PushDevice } from '@luumo/contract/notices';

import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/connection';
import { lockSession } from '../auth/sessions';

/** Binds the device to this session, replacing the device's previous session, of any user. */
export async function savePushToken(
  database: Database,
  sessionId: string,
  device: PushDevice,
  deviceLanguage: Language,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, `push_token:${device.token}`);
    await lockSession(transaction, sessionId);
    await transaction
      .deleteFrom('pushTokens')
      .where((eb) => eb.or({ sessionId, token: device.token }))
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ ...device, sessionId, deviceLanguage })
      .execute();
  });
}
