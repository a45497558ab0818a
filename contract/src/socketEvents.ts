export interface ClientToServerEvents {
  'conversation:join': (payload: { conversationId: string }) => void;
}

export interface ServerToClientEvents {
  /** A notice was added to the user's list. */
  'notice:new': () => void;
}
