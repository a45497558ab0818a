import { openURL } from 'expo-linking';
import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppConfig } from '../../hooks/referenceData';
import { useSuspension } from '../../hooks/reports';
import { useUser } from '../../hooks/session';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';
import { Text } from '../kit/Text';

export function SuspensionCallout(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useSuspension().data?.reason;
  const supportEmail = useAppConfig().data?.supportEmail;
  if (useUser()?.status !== 'suspended') return null;

  return (
    <Callout
      tone="danger"
      icon={Ban}
      title={t('reports.suspendedTitle')}
      text={t('reports.suspendedBody')}
    >
      {reason !== undefined && (
        <Text variant="label" color="danger">
          {reason
            ? t('reports.reasonLine', { reason: t(`reports.${reason}`) })
            : t('reports.inheritedSuspension')}
        </Text>
      )}
      {supportEmail !== undefined && (
        <>
          <Text variant="small" color="danger" selectable>
            {t('reports.appeal', { supportEmail })}
          </Text>
          <Button
            role="link"
            icon={Mail}
            label={t('reports.contactSupport')}
            variant="danger"
            size="compact"
            onPress={() => void openURL(`mailto:${supportEmail}`)}
          />
        </>
      )}
    </Callout>
  );
}
