import type { PushData, PushDevice } from '@luumo/contract/notices';

export interface PushMessage extends PushDevice {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  /** Rejects on a failure that a retry may fix. */
  sendPush(message: PushMessage): Promise<'accepted' | 'token_invalid'>;
}
