import type { Localized, Timestamp } from '@luumo/contract/common';
import { PARTNER_ANSWER_DAYS, type DeclineReason } from '@luumo/contract/partners';
import { PREMIUM_OPTION_CREDITS } from '@luumo/contract/pricing';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { createNotice } from '../notices/createNotice';
import { selectLinkDetails } from './linkQueries';
import type { LinkDetails } from './linkState';

/** `system` revokes the links of a profile that loses the partner flag. */
export type Revoker = 'seller' | 'partner' | 'system';

const PARTNERS_SUBJECT = { type: 'partners', id: null } as const;
const REFUNDED_CREDITS = PREMIUM_OPTION_CREDITS.partner_reco;

// These name no partner, so that the notice of a refund outlasts the partner's account.
const DECLINE_CAUSES: Record<DeclineReason, Localized<string>> = {
  partner_declined: { fr: 'Le partenaire a refusé.', en: 'The partner declined.' },
  unanswered: {
    fr: `Le partenaire n’a pas répondu en ${PARTNER_ANSWER_DAYS} jours.`,
    en: `The partner did not answer within ${PARTNER_ANSWER_DAYS} days.`,
  },
  partner_withdrawn: {
    fr: 'Le partenaire n’est plus disponible.',
    en: 'The partner is no longer available.',
  },
  listing_deleted: { fr: 'Votre annonce a été supprimée.', en: 'Your listing was deleted.' },
};

export async function notifyOfRequest(
  transaction: Transaction,
  { partner, listing, sellerName, sellerUserId }: LinkDetails,
  now: Timestamp,
): Promise<void> {
  if (!partner || !listing) return;
  await createNotice(transaction, {
    userId: partner.userId,
    quotedUserId: sellerUserId,
    topic: 'partners',
    kind: 'partner_link_requested',
    subject: PARTNERS_SUBJECT,
    createdAt: now,
    text: {
      fr: {
        title: 'Demande de recommandation',
        body: `${sellerName} vous demande de recommander « ${listing.title} ». Vous avez ${PARTNER_ANSWER_DAYS} jours pour répondre.`,
      },
      en: {
        title: 'Recommendation request',
        body: `${sellerName} asks you to recommend “${listing.title}”. You have ${PARTNER_ANSWER_DAYS} days to answer.`,
      },
    },
  });
}

export async function notifyOfAcceptance(
  transaction: Transaction,
  { partner, listing, sellerUserId }: LinkDetails,
  now: Timestamp,
): Promise<void> {
  if (!partner || !listing) return;
  await createNotice(transaction, {
    userId: sellerUserId,
    quotedUserId: partner.userId,
    topic: 'partners',
    kind: 'partner_link_accepted',
    subject: { type: 'listing', id: listing.id },
    createdAt: now,
    text: {
      fr: {
        title: 'Votre annonce est recommandée',
        body: `${partner.name} recommande « ${listing.title} ».`,
      },
      en: {
        title: 'Your listing is recommended',
        body: `${partner.name} recommends “${listing.title}”.`,
      },
    },
  });
}

export async function notifyOfDecline(
  transaction: Transaction,
  { listing, sellerUserId }: LinkDetails,
  reason: DeclineReason,
  now: Timestamp,
): Promise<void> {
  const cause = DECLINE_CAUSES[reason];
  await createNotice(transaction, {
    userId: sellerUserId,
    topic: 'partners',
    kind: 'partner_link_declined',
    subject: PARTNERS_SUBJECT,
    createdAt: now,
    text: {
      fr: {
        title: listing
          ? `Pas de recommandation pour « ${listing.title} »`
          : 'Demande de recommandation annulée',
        body: `${cause.fr} Vos ${REFUNDED_CREDITS} crédits vous sont remboursés.`,
      },
      en: {
        title: listing
          ? `No recommendation for “${listing.title}”`
          : 'Recommendation request cancelled',
        body: `${cause.en} Your ${REFUNDED_CREDITS} credits are refunded.`,
      },
    },
  });
}

export async function notifyOfRevocation(
  transaction: Transaction,
  { partner, listing, sellerName, sellerUserId }: LinkDetails,
  revoker: Revoker,
  now: Timestamp,
): Promise<void> {
  if (!partner || !listing) return;
  const seller = { userId: sellerUserId, name: sellerName };
  const author = { seller, partner, system: undefined }[revoker];
  await createNotice(transaction, {
    userId: revoker === 'seller' ? partner.userId : sellerUserId,
    quotedUserId: author?.userId,
    topic: 'partners',
    kind: 'partner_link_revoked',
    subject: { type: 'listing', id: listing.id },
    createdAt: now,
    text: {
      fr: {
        title: 'Recommandation retirée',
        body: author
          ? `${author.name} a retiré la recommandation de « ${listing.title} ».`
          : `Une entreprise qui recommandait « ${listing.title} » n’est plus partenaire.`,
      },
      en: {
        title: 'Recommendation revoked',
        body: author
          ? `${author.name} revoked the recommendation of “${listing.title}”.`
          : `A business that recommended “${listing.title}” is no longer a partner.`,
      },
    },
  });
}

export async function notifyOfBadgeVisibility(
  transaction: Transaction,
  { partner, listing, sellerUserId }: LinkDetails,
  now: Timestamp,
): Promise<void> {
  if (!partner || !listing) return;
  const hiddenText = {
    fr: {
      title: 'Recommandation masquée',
      body: `Un partenaire qui recommande «\u00a0${listing.title}\u00a0» est indisponible. Son badge ne s’affiche plus pour le moment.`,
    },
    en: {
      title: 'Recommendation hidden',
      body: `A partner that recommends “${listing.title}” is unavailable. Its badge does not show for now.`,
    },
  };
  const restoredText = {
    fr: {
      title: 'Recommandation rétablie',
      body: `Le badge du partenaire s’affiche de nouveau sur «\u00a0${listing.title}\u00a0».`,
    },
    en: {
      title: 'Recommendation restored',
      body: `The partner’s badge shows on “${listing.title}” again.`,
    },
  };
  const isHidden = partner.status === 'suspended';
  await createNotice(transaction, {
    userId: sellerUserId,
    topic: 'partners',
    kind: isHidden ? 'partner_badge_hidden' : 'partner_badge_restored',
    subject: { type: 'listing', id: listing.id },
    createdAt: now,
    text: isHidden ? hiddenText : restoredText,
  });
}

export async function notifyPartnersOfChange(
  { database, clock }: AppContext,
  { listingId }: { listingId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const links = await selectLinkDetails(transaction)
      .where('listingId', '=', listingId)
      .where('status', '=', 'accepted')
      .execute();
    for (const { partner, listing, sellerUserId } of links) {
      if (!partner || !listing) continue;
      await createNotice(transaction, {
        userId: partner.userId,
        quotedUserId: sellerUserId,
        topic: 'partners',
        kind: 'recommended_listing_changed',
        subject: { type: 'listing', id: listingId },
        createdAt: clock.now(),
        text: {
          fr: {
            title: 'Une annonce que vous recommandez a changé',
            body: `Le titre, la catégorie ou les photos de « ${listing.title} » ont changé. Vérifiez-la.`,
          },
          en: {
            title: 'A listing you recommend has changed',
            body: `The title, category or photos of “${listing.title}” have changed. Take a look.`,
          },
        },
      });
    }
  });
}
