import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { restoreBackup } from './backup';
import { checkDelivery, checkPhotos, checkSessions, checkWrites } from './checks';
import { getInstance, withDeployment, type Deployment } from './deployment';
import { FAULTS } from './faults';
import { checkLedger, waitForSettlement } from './ledgerChecks';
import { startLoad, startPayers } from './load';
import { createTraders } from './traders';

// Enough accounts to keep the load within the rate limits.
const TRADER_COUNT = 24;
const PAUSE_BETWEEN_FAULTS_MS = 1500;

export async function runFaultDrill(deployment: Deployment): Promise<void> {
  const { standIns } = deployment;
  await Promise.all([deployment.startInstance(0), deployment.startInstance(1)]);
  console.log('Two instances started at once on an empty database');

  const target = { url: getInstance(deployment, 0).url, standIns };
  const traders = await createTraders(target, TRADER_COUNT);
  // The last two traders take no part in the load, so only the delivery check pushes to them.
  const [, idleTrader] = traders.splice(-2);
  assert.ok(idleTrader);

  const startedAt = new Date().toISOString();
  startPayers(deployment);
  const load = startLoad(deployment, traders);
  const { journal } = load;
  for (const [name, causeFault] of Object.entries(FAULTS)) {
    await setTimeout(PAUSE_BETWEEN_FAULTS_MS);
    journal.retryCount = 0;
    await causeFault(deployment);
    await checkDelivery(deployment, journal, idleTrader);
    assert.ok(journal.retryCount > 0, `No request failed during: ${name}`);
    console.log(`${name}: recovered, ${journal.retryCount} requests retried`);
  }
  assert.deepEqual(await load.stop(), []);
  await waitForSettlement(deployment);

  async function checkData(checkedDeployment: Deployment): Promise<void> {
    await checkWrites(checkedDeployment, journal, startedAt);
    await checkSessions(checkedDeployment, journal);
    await checkPhotos(checkedDeployment);
    await checkLedger(checkedDeployment, journal, traders);
  }

  await checkData(deployment);
  const counts = Object.entries(journal.acknowledgedIds).map(
    ([table, ids]) => `${ids.length} ${table}`,
  );
  console.log(`Every acknowledged write is stored once: ${counts.join(', ')}`);
  console.log(`The ledger agrees with the operators on ${standIns.payments.length} payments`);

  const exitCodes = await Promise.all(deployment.instances.map((instance) => instance.stop()));
  assert.deepEqual({ exitCodes }, { exitCodes: [0, 0] });
  await withDeployment(standIns, async (restored) => {
    const tableCount = await restoreBackup(deployment, restored);
    await restored.startInstance(0);
    await checkData(restored);
    console.log(
      `The restored backup has ${tableCount} identical tables and passes the same checks`,
    );
  });
}
