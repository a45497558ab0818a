import type { Message } from '@luumo/contract/chat';

/** An open offer ends with the next offer message, which either answers or replaces it. */
function closeSupersededOffer(message: Message, index: number, messages: Message[]): Message {
  if (message.offerStatus !== 'open') return message;
  const nextOffer = messages.slice(index + 1).find(({ kind }) => kind === 'offer');
  if (!nextOffer) return message;
  const isAnswered = nextOffer.answeredOfferId === message.id;
  return { ...message, offerStatus: isAnswered ? nextOffer.offerStatus : 'replaced' };
}

/**
 * Returns the messages in the server's order, oldest first, each once. Those before a gap are
 * dropped, so that paging back from the first message fetches everything that is missing.
 */
export function mergeMessages(cached: Message[], received: Message[]): Message[] {
  const bySequence = new Map(
    [...cached, ...received].map((message) => [message.sequence, message]),
  );
  const sorted = [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
  const startIndex = sorted.findLastIndex(({ sequence }) => !bySequence.has(sequence - 1));
  return sorted.slice(startIndex).map(closeSupersededOffer);
}

export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}
