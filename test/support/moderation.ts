import type { CaseDecision, ReportCase, StaffAction } from '@luumo/contract/moderation';
import type { Report, ReportTargetType } from '@luumo/contract/reports';
import { setUserRole } from '@luumo/server/admin/moderators';

import type { Account } from '../../dev/apiClient';
import type { Stack } from '../../dev/stack';
import { createAccount } from './accounts';
import { publishListing } from './listings';

/** Signs a new user in and grants the role as the admin command does. */
export async function createModerator(stack: Stack): Promise<Account> {
  const account = await createAccount(stack, { displayName: 'Test Moderator' });
  await setUserRole(stack.app.context, account.user.email, 'moderator');
  return { ...account, user: (await account.api.get('/me')).data };
}

export async function sendReport(
  { api }: Account,
  targetType: ReportTargetType,
  targetId: string,
  fields: Record<string, unknown> = {},
) {
  const report = { targetType, targetId, reason: 'fraud', ...fields };
  return (await api.post<Report>('/reports', report)).data;
}

/** New users report the listing simultaneously. Returns their accounts. */
export async function reportListing(stack: Stack, listingId: string, reporterCount: number) {
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => createAccount(stack)),
  );
  await Promise.all(reporters.map((reporter) => sendReport(reporter, 'listing', listingId)));
  return reporters;
}

export async function createReportedListing(stack: Stack, reporterCount = 1) {
  const [seller, moderator] = await Promise.all([createAccount(stack), createModerator(stack)]);
  const listing = await publishListing(seller);
  const reporters = await reportListing(stack, listing.id, reporterCount);
  return { seller, moderator, listing, reporters };
}

export async function getAllItems<Item>({ api }: Account, path: string) {
  const items: Item[] = [];
  let cursor;
  do {
    const { data } = await api.get(path, { params: { cursor } });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return items;
}

export async function findCase(moderator: Account, targetId: string) {
  const cases = await getAllItems<ReportCase>(moderator, '/moderation/reports');
  return cases.find((reportCase) => reportCase.targetId === targetId);
}

export function postDecision(
  { api }: Account,
  caseId: string,
  action: CaseDecision['action'],
  id?: string,
) {
  return api.post(`/moderation/cases/${caseId}/decision`, { id, action, reason: 'fraud' });
}

export async function decideTarget(
  moderator: Account,
  targetId: string,
  action: CaseDecision['action'],
) {
  await postDecision(moderator, (await findCase(moderator, targetId)).id, action);
}

/** A new user reports the account, and a new moderator, who is returned, suspends it. */
export async function suspendAccount(stack: Stack, { user }: Account) {
  const [reporter, moderator] = await Promise.all([createAccount(stack), createModerator(stack)]);
  await sendReport(reporter, 'user', user.id);
  await decideTarget(moderator, user.id, 'suspend_user');
  return moderator;
}

/** Newest first. */
export async function getHistory(moderator: Account, targetId: string) {
  const actions = await getAllItems<StaffAction>(moderator, '/moderation/actions');
  return actions.filter((action) => action.targetId === targetId);
}

export function postUndo({ api }: Account, actionId: string) {
  return api.post(`/moderation/actions/${actionId}/undo`, {});
}

export async function undoLatestAction(moderator: Account, targetId: string) {
  const [action] = await getHistory(moderator, targetId);
  await postUndo(moderator, action.id);
}
