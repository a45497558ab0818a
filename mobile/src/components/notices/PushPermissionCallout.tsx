import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission, useRequestPushPermission } from '../../hooks/push';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';

export function PushPermissionCallout(): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const permissionRequest = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isAskable = permission === 'askable';
  return (
    <Callout tone="warning" icon={BellOff} text={t('notices.permissionMissing')}>
      <Button
        label={t(isAskable ? 'notices.allow' : 'notices.openPhoneSettings')}
        variant="secondary"
        size="compact"
        onPress={() => (isAskable ? permissionRequest.mutate() : void openSettings())}
      />
    </Callout>
  );
}
