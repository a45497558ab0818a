import type { Conversation, Message } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';
import type { Listing } from '@luumo/contract/listings';
import type { ReportCase } from '@luumo/contract/moderation';
import type { ReportReason, ReportTarget } from '@luumo/contract/reports';
import { setUserRole } from '@luumo/server/admin/moderators';

import { uploadImage, type Account } from '../apiClient';
import { drawPicture } from './pictures';
import { getSampleListing, type SampleData } from './sampleData';

interface SuspectListing {
  categoryId: string;
  title: string;
  description: string;
  priceXaf: number;
  unit: string;
  icon: string;
}

const ADVANCE_FEE_LISTING: SuspectListing = {
  categoryId: 'equipment',
  title: 'Tracteur neuf, départ urgent',
  description: 'Envoyez 50 000 F d’avance pour le réserver. Pas de visite possible.',
  priceXaf: 350_000,
  unit: 'piece',
  icon: 'tractor',
};

const PROTECTED_SPECIES_LISTING: SuspectListing = {
  categoryId: 'livestock',
  title: 'Perroquets capturés en forêt',
  description: 'Livraison discrète.',
  priceXaf: 40_000,
  unit: 'head',
  icon: 'parrot',
};

async function publishSuspectListing(
  { api }: Account,
  { icon, description, ...fields }: SuspectListing,
): Promise<ReportTarget> {
  const { data: listing } = await api.post<Listing>('/listings', {
    ...fields,
    description: `${description}\nAnnonce d’exemple · Sample listing`,
    region: 'east',
    town: 'Batouri',
    photos: [await uploadImage(api, await drawPicture(icon, 'single', 0))],
  });
  return { targetType: 'listing', targetId: listing.id };
}

async function sendSuspectMessage({ api }: Account, listingId: string): Promise<ReportTarget> {
  const { data: conversation } = await api.post<Conversation>('/conversations', { listingId });
  const { data: message } = await api.post<Message>('/messages', {
    conversationId: conversation.id,
    kind: 'text',
    body: 'Je prends tout. Donnez-moi votre code secret MoMo pour que je valide le dépôt.',
  });
  return { targetType: 'message', targetId: message.id };
}

async function sendReport(
  { api }: Account,
  target: ReportTarget,
  reason: ReportReason,
  note?: string,
): Promise<void> {
  await api.post('/reports', { ...target, reason, note });
}

async function hideReportedListings({ api }: Account, reason: ReportReason): Promise<void> {
  const { data: queue } = await api.get<Page<ReportCase>>('/moderation/reports');
  for (const { id } of queue.items) {
    await api.post(`/moderation/cases/${id}/decision`, { action: 'hide_listing', reason });
  }
}

/** Leaves one hiding in the history, and an open case of each target type. */
export async function createSampleReports(sampleData: SampleData): Promise<void> {
  const { moderator, kadey: suspect, buyer, fako, noun } = sampleData.accounts;
  await setUserRole(sampleData.stack.app.context, moderator.user.email, 'moderator');

  const parrots = await publishSuspectListing(suspect, PROTECTED_SPECIES_LISTING);
  await sendReport(fako, parrots, 'prohibited_item', 'These are a protected species.');
  await hideReportedListings(moderator, 'prohibited_item');

  const tractor = await publishSuspectListing(suspect, ADVANCE_FEE_LISTING);
  await sendReport(buyer, tractor, 'fraud', 'Il exige une avance et refuse toute visite.');
  await sendReport(fako, tractor, 'fraud', 'No new tractor sells at this price.');
  await sendReport(noun, tractor, 'spam');

  const maize = getSampleListing(sampleData, 'Maïs sec en grains');
  const message = await sendSuspectMessage(suspect, maize.id);
  await sendReport(noun, message, 'fraud', 'Il demande mon code secret.');

  const user: ReportTarget = { targetType: 'user', targetId: suspect.user.id };
  await sendReport(buyer, user, 'other', 'Deux rendez-vous manqués.');
}
