import type { NoticeEvent, PushDevice } from '@luumo/contract/notices';

/** `blocked` can be changed only in the phone's own settings. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

export interface PushMessage {
  notice: NoticeEvent;
  title: string | null;
  body: string | null;
  /** True when the user tapped the push; false when it arrived while the app was open. */
  isTapped: boolean;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Rejects on a phone or in a build that cannot receive pushes. */
  register(): Promise<PushDevice>;
  /** Dismisses the delivered pushes and gives up the device token. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
