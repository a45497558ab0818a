import type { PartnerApplication } from '@luumo/contract/partners';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { Row } from '../../components/kit/Layout';
import { Skeleton } from '../../components/kit/Skeleton';
import { Text } from '../../components/kit/Text';
import { QueryFallback } from '../../components/QueryFallback';
import { usePartnerApplication } from '../../hooks/partners';
import { ApplyButton } from './ApplyButton';

const STATES = {
  eligible: { icon: Handshake, tone: 'success', canApply: true },
  pending: { icon: Clock, tone: 'warning', canApply: false },
  granted: { icon: BadgeCheck, tone: 'solid', canApply: false },
  rejected: { icon: BadgeX, tone: 'neutral', canApply: true },
  withdrawn: { icon: BadgeX, tone: 'neutral', canApply: true },
} as const;

/** The flag outranks the application, since an operator can grant it without one. */
function getState(isPartner: boolean, application: PartnerApplication | null): keyof typeof STATES {
  return isPartner ? 'granted' : (application?.status ?? 'eligible');
}

export function PartnerStatusCard({ isPartner }: { isPartner: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = usePartnerApplication();
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={<Skeleton rowHeights={[140]} />} />;
  }

  const state = getState(isPartner, query.data);
  const { icon, tone, canApply } = STATES[state];
  return (
    <Card>
      <Row $gap="sm">
        <IconDisc icon={icon} tone={tone} />
        <Text variant="bodyStrong" role="heading">
          {t(`profiles.${state}Title`)}
        </Text>
      </Row>
      <Text variant="small" color="textSecondary">
        {t(`profiles.${state}Body`)}
      </Text>
      {canApply && <ApplyButton />}
      {isPartner && (
        <Button
          role="link"
          label={t('profiles.openRequests')}
          variant="secondary"
          onPress={() => router.push('/my/partners')}
        />
      )}
    </Card>
  );
}
