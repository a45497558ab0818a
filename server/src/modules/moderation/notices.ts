import type { Timestamp } from '@luumo/contract/common';
import type { HiddenReason } from '@luumo/contract/listings';
import { REPORT_REASON_NAMES, type ReportReason } from '@luumo/contract/reports';

import type { Row, Transaction } from '../../database/connection';
import { createNotice, type NewNotice } from '../notices/createNotice';

type NoticeContent = Pick<NewNotice, 'kind' | 'subject' | 'text'>;
type NoticeListing = Pick<Row<'listings'>, 'id' | 'title'>;

const ACCOUNT_SUBJECT = { type: 'account', id: null } as const;

export function notifyUser(
  transaction: Transaction,
  userId: string,
  content: NoticeContent,
  now: Timestamp,
): Promise<void> {
  return createNotice(transaction, { ...content, userId, topic: 'account', createdAt: now });
}

function buildReviewNotice({ id, title }: NoticeListing): NoticeContent {
  return {
    kind: 'listing_under_review',
    subject: { type: 'listing', id },
    text: {
      fr: {
        title: 'Votre annonce est en cours d’examen',
        body: `«\u00a0${title}\u00a0» est masquée après plusieurs signalements. Si elle respecte les règles, elle reviendra avec les jours perdus.`,
      },
      en: {
        title: 'Your listing is under review',
        body: `“${title}” is hidden after several reports. If it follows the rules, it will return with the days it lost.`,
      },
    },
  };
}

export function buildHidingNotice(listing: NoticeListing, reason: HiddenReason): NoticeContent {
  if (reason === 'pending_review') return buildReviewNotice(listing);
  const reasonName = REPORT_REASON_NAMES[reason];
  return {
    kind: 'listing_hidden',
    subject: { type: 'listing', id: listing.id },
    text: {
      fr: {
        title: 'Votre annonce a été masquée',
        body: `Un modérateur a masqué «\u00a0${listing.title}\u00a0». Motif\u00a0: ${reasonName.fr}.`,
      },
      en: {
        title: 'Your listing was hidden',
        body: `A moderator hid “${listing.title}”. Reason: ${reasonName.en}.`,
      },
    },
  };
}

export function buildRestorationNotice({ id, title }: NoticeListing): NoticeContent {
  return {
    kind: 'listing_restored',
    subject: { type: 'listing', id },
    text: {
      fr: {
        title: 'Votre annonce est rétablie',
        body: `«\u00a0${title}\u00a0» n’est plus masquée. Les jours perdus vous sont rendus.`,
      },
      en: {
        title: 'Your listing is restored',
        body: `“${title}” is no longer hidden. You get back the days it lost.`,
      },
    },
  };
}

export function buildSuspensionNotice(reason: ReportReason): NoticeContent {
  const reasonName = REPORT_REASON_NAMES[reason];
  return {
    kind: 'account_suspended',
    subject: ACCOUNT_SUBJECT,
    text: {
      fr: {
        title: 'Votre compte est suspendu',
        body: `Vous ne pouvez plus publier ni envoyer de messages. Motif\u00a0: ${reasonName.fr}.`,
      },
      en: {
        title: 'Your account is suspended',
        body: `You can no longer publish or send messages. Reason: ${reasonName.en}.`,
      },
    },
  };
}

export const SUSPENSION_LIFTED_NOTICE: NoticeContent = {
  kind: 'suspension_lifted',
  subject: ACCOUNT_SUBJECT,
  text: {
    fr: {
      title: 'Votre suspension est levée',
      body: 'Vous pouvez de nouveau publier et écrire. Vos annonces récupèrent les jours perdus.',
    },
    en: {
      title: 'Your suspension is lifted',
      body: 'You can publish and send messages again. Your listings get back the days they lost.',
    },
  },
};

export const REPORTER_NOTICES: Record<'actioned' | 'dismissed', NoticeContent> = {
  actioned: {
    kind: 'report_actioned',
    subject: ACCOUNT_SUBJECT,
    text: {
      fr: { title: 'Merci pour votre signalement', body: 'Un modérateur a pris des mesures.' },
      en: { title: 'Thank you for your report', body: 'A moderator has acted on it.' },
    },
  },
  dismissed: {
    kind: 'report_dismissed',
    subject: ACCOUNT_SUBJECT,
    text: {
      fr: {
        title: 'Votre signalement a été examiné',
        body: 'Un modérateur l’a classé sans suite. Merci de votre vigilance.',
      },
      en: {
        title: 'Your report was reviewed',
        body: 'A moderator closed it with no further action. Thank you for telling us.',
      },
    },
  },
};

export const ROLE_NOTICES: Record<Row<'users'>['role'], NoticeContent> = {
  moderator: {
    kind: 'moderator_granted',
    subject: ACCOUNT_SUBJECT,
    text: {
      fr: { title: 'Vous avez accès à la modération', body: 'Ouvrez-la depuis votre compte.' },
      en: { title: 'You are now a moderator', body: 'Open Moderation from your account.' },
    },
  },
  user: {
    kind: 'moderator_revoked',
    subject: ACCOUNT_SUBJECT,
    text: {
      fr: { title: 'Votre accès à la modération a pris fin', body: 'Votre compte reste ouvert.' },
      en: { title: 'You are no longer a moderator', body: 'Your account stays open.' },
    },
  },
};
