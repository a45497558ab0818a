import type { StaffAction, StaffActionKind } from '@luumo/contract/moderation';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Handshake from 'lucide-react-native/icons/handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import type { Tone } from '../../components/kit/tones';
import { useFormat } from '../../hooks/format';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';

export type UndoAction = 'restore_listing' | 'lift_suspension';

const KIND_STYLES: Record<StaffActionKind, { icon: LucideIcon; tone: Tone }> = {
  hide_listing: { icon: EyeOff, tone: 'danger' },
  suspend_user: { icon: Ban, tone: 'danger' },
  dismiss: { icon: FlagOff, tone: 'neutral' },
  restore_listing: { icon: Eye, tone: 'success' },
  lift_suspension: { icon: UserCheck, tone: 'success' },
  approve_banner: { icon: Megaphone, tone: 'success' },
  reject_banner: { icon: Megaphone, tone: 'warning' },
  grant_partner: { icon: Handshake, tone: 'success' },
  reject_partner: { icon: Handshake, tone: 'warning' },
  revoke_partner: { icon: Handshake, tone: 'danger' },
  grant_moderator: { icon: ShieldCheck, tone: 'neutral' },
  revoke_moderator: { icon: ShieldOff, tone: 'neutral' },
  check_order: { icon: Wallet, tone: 'neutral' },
};

interface StaffActionCardProps {
  entry: StaffAction;
  onUndo: (action: UndoAction) => void;
}

export function StaffActionCard({ entry, onUndo }: StaffActionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { kind, targetName, reason, undoneAt, createdAt } = entry;
  const actorName = entry.isAdminCommand
    ? t('moderation.adminCommand')
    : (entry.moderatorName ?? t('moderation.deletedAccount'));

  return (
    <Card>
      <CardHeader
        leading={<IconDisc {...KIND_STYLES[kind]} />}
        title={t(`moderation.logged_${kind}`)}
        detail={entry.affectedUserName ?? t('moderation.deletedAccount')}
      />
      {Boolean(targetName) && <Text variant="label">{targetName}</Text>}
      {reason && (
        <Row $gap="xs" $wrap>
          <Badge tone="neutral" label={t(`reports.${reason}`)} />
          {undoneAt !== null && (
            <Badge label={t('moderation.undoneOn', { date: formatDate(undoneAt) })} />
          )}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {actorName} · {formatDate(createdAt)} · {formatTime(createdAt)}
      </Text>
      {entry.canUndo && (
        <DecisionButtons
          actions={[kind === 'hide_listing' ? 'restore_listing' : 'lift_suspension']}
          onSelect={onUndo}
        />
      )}
    </Card>
  );
}
