import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../../components/ErrorCallout';
import { Button } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { IconDisc } from '../../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../../components/kit/Layout';
import { Text } from '../../../components/kit/Text';
import { QueryFallback } from '../../../components/QueryFallback';
import { useOtherSessions, useRevokeOtherSessions } from '../../../hooks/auth';
import { useIsOnline } from '../../../hooks/connectivity';

export function OtherDevices(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useOtherSessions();
  const revocation = useRevokeOtherSessions();
  if (!query.data) return <QueryFallback query={query} />;

  const count = query.data.sessionCount;
  return (
    <Card $gap="md">
      <Row $gap="sm">
        <IconDisc icon={MonitorSmartphone} />
        <FlexColumn $padding="xs">
          <Text>
            {count === 0 ? t('settings.noOtherDevices') : t('settings.otherDevices', { count })}
          </Text>
        </FlexColumn>
      </Row>
      {count > 0 && (
        <>
          <Text variant="small" color="textSecondary">
            {t('settings.lostPhoneAdvice')}
          </Text>
          <ErrorCallout error={revocation.error} />
          <Button
            label={t('settings.signOutOthers')}
            variant="danger"
            disabled={!isOnline}
            isLoading={revocation.isPending}
            onPress={() => revocation.mutate()}
          />
        </>
      )}
    </Card>
  );
}
