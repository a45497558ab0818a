/** Every authenticated socket is in the room of its user and in the room of its session. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getConversationRoom(conversationId: string): string {
  return `conversation:${conversationId}`;
}
