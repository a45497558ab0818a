import type { Conversation, Message, OfferAnswer } from '@luumo/contract/chat';
import { io, type Socket } from 'socket.io-client';

import type { Account, ApiTarget } from '../../dev/apiClient';
import { createAccount } from './accounts';
import { publishListing, uploadPhotos } from './listings';

export async function startConversation(buyer: Account, listingId: string) {
  return (await buyer.api.post<Conversation>('/conversations', { listingId })).data;
}

/** A new seller, listing and buyer, with a conversation that has no message. */
export async function createChat(target: ApiTarget) {
  const seller = await createAccount(target, { displayName: 'Test Farm' });
  const buyer = await createAccount(target, { displayName: 'Test Restaurant' });
  const listing = await publishListing(seller);
  const { id: conversationId } = await startConversation(buyer, listing.id);
  return { seller, buyer, listing, conversationId };
}

async function postMessage(sender: Account, message: Record<string, unknown>) {
  return (await sender.api.post<Message>('/messages', message)).data;
}

export function sendMessage(sender: Account, conversationId: string, body = 'Bonjour') {
  return postMessage(sender, { conversationId, kind: 'text', body });
}

export async function sendPhoto(sender: Account, conversationId: string, storageKey?: string) {
  storageKey ??= (await uploadPhotos(sender))[0];
  return postMessage(sender, { conversationId, kind: 'photo', storageKey });
}

export function sendOffer(
  sender: Account,
  conversationId: string,
  offerXaf: number | string = 12000,
  offerQuantity?: number,
) {
  return postMessage(sender, { conversationId, kind: 'offer', offerXaf, offerQuantity });
}

export async function answerOffer(recipient: Account, offerId: string, status: OfferAnswer) {
  return (await recipient.api.post<Message>(`/messages/${offerId}/answer`, { status })).data;
}

/** The buyer makes an offer on the listing, and the seller accepts it. */
export async function agreeOffer(buyer: Account, seller: Account, listingId: string) {
  const conversation = await startConversation(buyer, listingId);
  const offer = await sendOffer(buyer, conversation.id);
  await answerOffer(seller, offer.id, 'accepted');
  return conversation;
}

export async function getConversation({ api }: Account, conversationId: string) {
  return (await api.get<Conversation>(`/conversations/${conversationId}`)).data;
}

/** The first page, newest first. */
export async function getMessages({ api }: Account, conversationId: string): Promise<Message[]> {
  return (await api.get(`/conversations/${conversationId}/messages`)).data.items;
}

/** Rejects if the handshake is refused. The socket ends when its server closes. */
export function connectSocket({ url }: { url: string }, { token }: { token: unknown }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Returns an array that fills with the event's payloads. */
export function recordEvents(socket: Socket, eventName: string) {
  const payloads: Record<string, unknown>[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
