import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useIsOnline } from '../hooks/connectivity';
import { ALERT_PROPS } from './kit/alertProps';
import { Icon } from './kit/Icon';
import { Row } from './kit/Layout';
import { Text } from './kit/Text';

const Strip = styled(Row)`
  background-color: ${({ theme }) => theme.colors.warningTint};
`;

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Strip {...ALERT_PROPS} $gap="sm" $padding="sm" $justify="center">
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offlineBanner')}
      </Text>
    </Strip>
  );
}
