import type { Localized } from '@luumo/contract/common';

import type { Row } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';

function describeMessage({ kind, offerStatus }: Row<'messages'>): Localized<string> {
  if (kind === 'text') return { fr: 'Vous a envoyé un message', en: 'Sent you a message' };
  if (kind === 'photo') return { fr: 'Vous a envoyé une photo', en: 'Sent you a photo' };
  if (offerStatus === 'accepted') return { fr: 'A accepté votre offre', en: 'Accepted your offer' };
  if (offerStatus === 'declined') return { fr: 'A refusé votre offre', en: 'Declined your offer' };
  return { fr: 'Vous a fait une offre', en: 'Made you an offer' };
}

/** A push shows on a locked screen, so it holds neither the message's text nor its price. */
export function buildNoticeText(message: Row<'messages'>, senderName: string): NoticeText {
  const { fr, en } = describeMessage(message);
  return { fr: { title: senderName, body: fr }, en: { title: senderName, body: en } };
}
