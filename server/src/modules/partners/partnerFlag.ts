import type { Timestamp } from '@luumo/contract/common';
import type { PartnerApplication } from '@luumo/contract/partners';

import type { Row, Transaction } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';
import { AppError } from '../../errors';
import { createNotice } from '../notices/createNotice';
import { saveDirectoryEntry } from './directory';
import { declineLink, lockLiveLinks, revokeLink } from './linkTransitions';

type Decision = Exclude<PartnerApplication['status'], 'pending'>;

const DECISION_TEXTS: Record<Decision, NoticeText> = {
  granted: {
    fr: {
      title: 'Vous êtes partenaire de confiance',
      body: 'Les vendeurs peuvent maintenant vous demander de recommander leurs annonces.',
    },
    en: {
      title: 'You are a trusted partner',
      body: 'Sellers can now ask you to recommend their listings.',
    },
  },
  rejected: {
    fr: {
      title: 'Candidature non retenue',
      body: 'Vous pouvez postuler à nouveau comme partenaire depuis votre profil professionnel.',
    },
    en: {
      title: 'Partner application not accepted',
      body: 'You can apply again from your business profile.',
    },
  },
  withdrawn: {
    fr: {
      title: 'Statut de partenaire retiré',
      body: 'Vos recommandations n’apparaissent plus sur les annonces.',
    },
    en: {
      title: 'Partner status withdrawn',
      body: 'Your recommendations no longer show on listings.',
    },
  },
};

function lockProfile(transaction: Transaction, profileId: string): Promise<Row<'profiles'>> {
  return transaction
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', profileId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
}

async function lockApplicant(
  transaction: Transaction,
  profileId: string,
): Promise<Row<'profiles'>> {
  const profile = await lockProfile(transaction, profileId);
  await transaction
    .selectFrom('partnerApplications')
    .select('profileId')
    .where('profileId', '=', profileId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow(() => new AppError('partner_application_closed'));
  return profile;
}

async function recordDecision(
  transaction: Transaction,
  profile: Row<'profiles'>,
  decision: Decision,
  now: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('profiles')
    .set({ isPartner: decision === 'granted' })
    .where('id', '=', profile.id)
    .execute();
  await transaction
    .updateTable('partnerApplications')
    .set({ status: decision })
    .where('profileId', '=', profile.id)
    .execute();
  await createNotice(transaction, {
    userId: profile.userId,
    topic: 'partners',
    kind: `partner_flag_${decision}`,
    subject: { type: decision === 'granted' ? 'partners' : 'account', id: null },
    createdAt: now,
    text: DECISION_TEXTS[decision],
  });
}

/** Needs no application. Returns false if the profile is already a partner. */
export async function grantPartnerFlag(
  transaction: Transaction,
  profileId: string,
  now: Timestamp,
): Promise<boolean> {
  const profile = await lockProfile(transaction, profileId);
  if (profile.kind !== 'business') throw new AppError('business_profile_required');
  if (profile.isPartner) return false;
  await saveDirectoryEntry(transaction, profile);
  await recordDecision(transaction, profile, 'granted', now);
  return true;
}

/** Removes the partner's badges and refunds its pending requests. False if it was no partner. */
export async function withdrawPartnerFlag(
  transaction: Transaction,
  profileId: string,
  now: Timestamp,
): Promise<boolean> {
  const profile = await lockProfile(transaction, profileId);
  if (!profile.isPartner) return false;
  await transaction.deleteFrom('partnerDirectory').where('profileId', '=', profileId).execute();
  await recordDecision(transaction, profile, 'withdrawn', now);

  for (const link of await lockLiveLinks(transaction, profile.userId)) {
    if (link.status === 'pending') await declineLink(transaction, link, 'partner_withdrawn', now);
    else await revokeLink(transaction, link, 'system', now);
  }
  return true;
}

export async function approvePartnerApplication(
  transaction: Transaction,
  profileId: string,
  now: Timestamp,
): Promise<void> {
  await lockApplicant(transaction, profileId);
  await grantPartnerFlag(transaction, profileId, now);
}

export async function rejectPartnerApplication(
  transaction: Transaction,
  profileId: string,
  now: Timestamp,
): Promise<void> {
  await recordDecision(transaction, await lockApplicant(transaction, profileId), 'rejected', now);
}
