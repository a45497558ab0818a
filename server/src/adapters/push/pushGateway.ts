export interface PushMessage {
  token: string;
  platform: 'android' | 'ios';
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushGateway {
  /** Rejects on a failure that a retry may fix. */
  sendPush(message: PushMessage): Promise<'accepted' | 'token_invalid'>;
}
