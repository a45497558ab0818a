import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { waitUntil } from '../waitUntil';
import { getInstance, type Deployment } from './deployment';

const OUTAGE_MS = 3000;
const PAYMENT_REQUEST_PATTERN = /\/(requesttopay|mp\/pay)$/;
// Longer than the pause of every action, so that each has a request in progress.
const STALL_MS = 1500;

async function restartInstance(deployment: Deployment, index: number): Promise<void> {
  await deployment.startInstance(index, { PORT: new URL(getInstance(deployment, index).url).port });
}

/** The operators withhold their responses and a lock stalls the writes until the instance is dead. */
async function killInstance(deployment: Deployment): Promise<void> {
  const { payments, servers } = deployment.standIns;
  const paymentCount = payments.length;
  servers.mtn.stalledPaths = servers.orange.stalledPaths = PAYMENT_REQUEST_PATTERN;
  await waitUntil(
    'each instance has a payment request in progress',
    () => payments.length >= paymentCount + deployment.instances.length,
  );
  await deployment.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE uploads, messages IN SHARE MODE`.execute(transaction);
    await setTimeout(STALL_MS);
    await getInstance(deployment, 0).stop('SIGKILL');
  });
  servers.mtn.stalledPaths = servers.orange.stalledPaths = undefined;
  await restartInstance(deployment, 0);
}

async function stopInstance(deployment: Deployment): Promise<void> {
  assert.equal(await getInstance(deployment, 1).stop('SIGTERM'), 0, 'Exit code after SIGTERM');
  await restartInstance(deployment, 1);
}

/** Several short cuts catch queries in progress, and a long one follows. */
async function cutDatabase({ temporaryDatabase }: Deployment): Promise<void> {
  for (const outageMs of [0, 0, 0, 0, 0, OUTAGE_MS]) {
    await setTimeout(700);
    await temporaryDatabase.cutConnections();
    await setTimeout(outageMs);
    await temporaryDatabase.allowConnections();
  }
}

async function removeGateways({ standIns }: Deployment): Promise<void> {
  for (const server of Object.values(standIns.servers)) server.isAvailable = false;
  await setTimeout(OUTAGE_MS);
  for (const server of Object.values(standIns.servers)) server.isAvailable = true;
}

/** MEDIA_DIR is a link to this directory, and a dangling link fails every write, for root too. */
async function blockMediaStore({ mediaDirectory }: Deployment): Promise<void> {
  const movedDirectory = `${mediaDirectory}-moved`;
  await rename(mediaDirectory, movedDirectory);
  await setTimeout(OUTAGE_MS);
  await rename(movedDirectory, mediaDirectory);
}

/** Each function causes its fault, then repairs it. */
export const FAULTS: Record<string, (deployment: Deployment) => Promise<void>> = {
  'SIGKILL during payments, uploads and chat': killInstance,
  'Database connections cut': cutDatabase,
  'Operators, mail, SMS and push unavailable': removeGateways,
  'Media store refusing writes': blockMediaStore,
  'SIGTERM and restart': stopInstance,
};
