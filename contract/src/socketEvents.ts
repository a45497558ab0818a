import type { Message, MessageCreate, ReadReceipt } from './chat';
import type { ErrorResponse } from './errors';
import type { NoticeEvent } from './notices';

type Acknowledge<Result> = (response: Result | ErrorResponse) => void;

export interface ClientToServerEvents {
  /** Subscribes to the conversation's `message:read` events. */
  'conversation:join': (
    payload: { conversationId: string },
    acknowledge: Acknowledge<{ ok: boolean }>,
  ) => void;
  'message:send': (payload: MessageCreate, acknowledge: Acknowledge<Message>) => void;
}

export interface ServerToClientEvents {
  /** Sent once to every socket of both participants, whether or not it joined the conversation. */
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  /** A notice was added to the user's list. */
  'notice:new': (event: NoticeEvent) => void;
}
