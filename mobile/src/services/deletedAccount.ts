import { deleteUserOutbox } from './chat/outboxStore';
import { deleteFormDrafts } from './listingForm/formDrafts';
import { clearSession, expireSession, sessionStore } from './sessionStore';

/** The phone that requested the deletion confirms it; any other returns to Sign in. */
function endDeletedSession(): Promise<void> {
  if (sessionStore.getState().deletionStatus !== 'requested') return expireSession();
  sessionStore.setState({ deletionStatus: 'completed' });
  return clearSession();
}

/** Ends the session of a deleted account, and erases the drafts that a sign-out would keep. */
export async function eraseDeletedAccount(userId: string): Promise<void> {
  if (sessionStore.getState().session?.user.id === userId) await endDeletedSession();
  await deleteFormDrafts(userId);
  deleteUserOutbox(userId);
}
