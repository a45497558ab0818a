import type { Conversation, Message } from '@luumo/contract/chat';
import type { Listing } from '@luumo/contract/listings';
import type { AxiosInstance } from 'axios';

import { uploadImage } from '../apiClient';
import { SAMPLE_CHATS, type SampleChat, type SampleContent } from './chatScripts';
import { getSampleListing, type SampleData } from './sampleData';

async function copyPhoto(
  api: AxiosInstance,
  listing: Listing,
  photoIndex: number,
): Promise<string> {
  const photo = listing.photos[photoIndex];
  if (!photo) throw new Error(`Listing "${listing.title}" has no photo at index ${photoIndex}`);
  return uploadImage(api, (await api.get<Buffer>(photo.url, { responseType: 'arraybuffer' })).data);
}

async function createSampleChat(sampleData: SampleData, chat: SampleChat): Promise<void> {
  const { accounts } = sampleData;
  const apis = { buyer: accounts[chat.buyer].api, seller: accounts[chat.seller].api };
  const listing = getSampleListing(sampleData, chat.title);
  const { data: conversation } = await apis.buyer.post<Conversation>('/conversations', {
    listingId: listing.id,
  });

  async function sendContent(
    api: AxiosInstance,
    content: SampleContent,
    previousId: string | undefined,
  ): Promise<{ data: Message }> {
    const postMessage = (fields: object): Promise<{ data: Message }> =>
      api.post('/messages', { conversationId: conversation.id, ...fields });
    if (typeof content === 'string') return postMessage({ kind: 'text', body: content });
    if ('offerXaf' in content) return postMessage({ kind: 'offer', ...content });
    if ('status' in content) return api.post(`/messages/${previousId}/answer`, content);
    const storageKey = await copyPhoto(api, listing, content.photoIndex);
    return postMessage({ kind: 'photo', storageKey });
  }

  let previousId: string | undefined;
  for (const [sender, content] of chat.messages) {
    previousId = (await sendContent(apis[sender], content, previousId)).data.id;
  }
  const sequence = chat.messages.length - (chat.isUnread ? 1 : 0);
  for (const api of Object.values(apis)) {
    await api.post(`/conversations/${conversation.id}/read`, { sequence });
  }
}

export async function createSampleChats(sampleData: SampleData): Promise<void> {
  for (const chat of SAMPLE_CHATS) await createSampleChat(sampleData, chat);
}
