import { randomUUID } from 'node:crypto';

import type { Upload } from '@luumo/contract/media';

import { createApiClient, signInByEmail } from '../apiClient';
import { verifyPhoneBySms } from '../phones';
import { sendSocketMessage, sendWithRetry, type Client, type Journal } from './client';
import { formatPhone, LISTING_FIELDS, PHOTO, type Trader } from './traders';

export type Action = (client: Client, trader: Trader) => Promise<void>;

/** Sends one write under a client-made id until it is acknowledged, and records the id. */
async function sendWrite<Result>(
  client: Client,
  table: keyof Journal['acknowledgedIds'],
  sendRequest: (url: string, id: string) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const result = await sendWithRetry(client, (url) => sendRequest(url, id));
  client.journal.acknowledgedIds[table].push(id);
  return result;
}

let signUpCount = 0;

const signUp: Action = async (client) => {
  signUpCount += 1;
  const { standIns } = client.deployment;
  const email = `newcomer-${signUpCount}@luumo.example`;
  const phone = formatPhone(signUpCount);
  const account = await sendWithRetry(client, (url) => signInByEmail({ url, standIns }, email));
  const { token } = account;
  await sendWithRetry(client, (url) =>
    verifyPhoneBySms({ url, standIns }, { ...account, api: createApiClient(url, token) }, phone),
  );
  client.journal.verifiedSessions.push({ token, phone });
};

const publishListing: Action = async (client, { account: { token } }) => {
  const file = new File([PHOTO], 'photo.jpg');
  const { data: upload } = await sendWrite(client, 'uploads', (url, id) =>
    createApiClient(url, token).postForm<Upload>('/media', { id, file }, { env: { FormData } }),
  );
  const fields = { ...LISTING_FIELDS, photos: [upload.storageKey] };
  await sendWrite(client, 'listings', (url, id) =>
    createApiClient(url, token).post('/listings', { ...fields, id }),
  );
};

let orderCount = 0;

const orderCredits: Action = async (client, { account: { token }, payerPhone }) => {
  orderCount += 1;
  const operator = orderCount % 2 === 0 ? 'mtn' : 'orange';
  await sendWrite(client, 'orders', (url, id) =>
    createApiClient(url, token).post('/orders', { id, packId: 'pack_50', operator, payerPhone }),
  );
};

const buyBoost: Action = async (client, { account: { token }, listingId }) => {
  await sendWrite(client, 'boosts', (url, id) =>
    createApiClient(url, token).post(`/listings/${listingId}/boosts`, {
      id,
      options: ['priority'],
    }),
  );
};

export const chatByHttp: Action = async (client, { account: { token }, conversationId }) => {
  await sendWrite(client, 'messages', (url, id) =>
    createApiClient(url, token).post('/messages', { id, conversationId, kind: 'text', body: id }),
  );
};

const chatBySocket: Action = (client, { seller, conversationId }) =>
  sendWrite(client, 'messages', (url, id) =>
    sendSocketMessage(url, seller.token, { id, conversationId, kind: 'offer', offerXaf: 3500 }),
  );

const searchListings: Action = async (client) => {
  await sendWithRetry(client, (url) => createApiClient(url).get('/listings?q=plantain'));
};

/** Each action runs in one loop per instance, with `pauseMs` between repeats. */
export const WORKLOAD: { action: Action; pauseMs: number }[] = [
  { action: signUp, pauseMs: 1000 },
  { action: publishListing, pauseMs: 600 },
  { action: orderCredits, pauseMs: 800 },
  { action: buyBoost, pauseMs: 800 },
  { action: chatByHttp, pauseMs: 300 },
  { action: chatBySocket, pauseMs: 300 },
  { action: searchListings, pauseMs: 100 },
];
