import type { PartnerLink } from '@luumo/contract/partners';
import { PREMIUM_OPTION_CREDITS } from '@luumo/contract/pricing';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { Divider, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { AnswerButtons } from './AnswerButtons';
import { LinkedListingRow } from './LinkedListingRow';
import { RevokeButton } from './RevokeButton';

interface PartnerLinkCardProps {
  link: PartnerLink;
  /** Whether the user is the seller rather than the partner. */
  isSent: boolean;
}

const STATUS_BADGES = {
  pending: { icon: Clock, tone: 'warning' },
  accepted: { icon: BadgeCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'danger' },
  revoked: { icon: Undo2, tone: 'neutral' },
} as const;

export function PartnerLinkCard({ link, isSent }: PartnerLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatCredits } = useFormat();
  const { id, status, declineReason, answerDeadline } = link;
  const deadline = { date: formatDate(answerDeadline), time: formatTime(answerDeadline) };
  const credits = formatCredits(PREMIUM_OPTION_CREDITS.partner_reco);
  const otherParty = isSent
    ? t('partners.sentTo', { name: link.partnerName ?? t('partners.formerPartner') })
    : t('partners.sentBy', { name: link.sellerName });

  return (
    <Card>
      <LinkedListingRow listing={link.listing} caption={otherParty} />
      <Divider />
      <Row $gap="sm" $justify="space-between" $wrap>
        <Badge label={t(`partners.${status}`)} {...STATUS_BADGES[status]} />
        {status === 'accepted' ? (
          <RevokeButton linkId={id} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatDate(link.createdAt)}
          </Text>
        )}
      </Row>
      {status === 'pending' && (
        <Text variant="small" color="textSecondary">
          {t(isSent ? 'partners.refundDeadline' : 'partners.answerDeadline', deadline)}
        </Text>
      )}
      {link.isBadgeHidden && (
        <Text variant="small" color="textSecondary">
          {t('partners.badgeHidden')}
        </Text>
      )}
      {declineReason && (
        <Text variant="small" color="textSecondary">
          {t(`partners.${declineReason}`)} {t('partners.refunded', { credits })}
        </Text>
      )}
      {status === 'pending' && !isSent && <AnswerButtons linkId={id} />}
    </Card>
  );
}
