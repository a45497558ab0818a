import type { User } from '@luumo/contract/accounts';

/** The signed-in user behind a request or socket. */
export interface Viewer {
  userId: string;
  sessionId: string;
  role: User['role'];
  status: User['status'];
}
