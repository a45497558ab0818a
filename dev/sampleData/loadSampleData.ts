import type { Stack } from '../stack';
import { createSampleAccounts } from './accounts';
import { createSampleChats } from './chats';
import { buySampleCredits } from './credits';
import { createSampleRatingsAndAlerts } from './discovery';
import { publishSampleListings } from './listings';
import { createSampleReports } from './moderation';
import { verifySamplePhones } from './phones';
import { createSampleBusinesses } from './trust';

/** Fills an empty database through the API, as users would. */
export async function loadSampleData(stack: Stack): Promise<void> {
  const existingUser = await stack.app.context.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) return;

  const accounts = await createSampleAccounts(stack);
  const sampleData = { stack, accounts, listings: await publishSampleListings(stack, accounts) };
  await verifySamplePhones(sampleData);
  await buySampleCredits(sampleData);
  await createSampleBusinesses(sampleData);
  await createSampleChats(sampleData);
  await createSampleRatingsAndAlerts(sampleData);
  await createSampleReports(sampleData);
  stack.standIns.inbox.length = 0;
}
