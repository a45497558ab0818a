import { CREDIT_PRICE_XAF } from '@luumo/contract/pricing';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { IS_TOP_UP_ENABLED } from '../../settings';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';

const SolidCard = styled(Card)`
  background-color: ${({ theme }) => theme.colors.primary};
  box-shadow: ${({ theme }) => theme.shadows.glow};
`;

export function BalanceCard({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation();
  const { formatCredits, formatXaf } = useFormat();
  const isOnline = useIsOnline();
  return (
    <SolidCard $gap="xs">
      <Row $gap="sm">
        <Icon icon={Wallet} color="onPrimary" />
        <Text variant="label" color="onPrimary">
          {t('credits.balance')}
        </Text>
      </Row>
      <Text variant="display" color="onPrimary">
        {formatCredits(balance)}
      </Text>
      <Row $justify="space-between" $gap="sm" $wrap>
        <Text variant="small" color="onPrimary">
          {t('credits.balanceValue', { amount: formatXaf(balance * CREDIT_PRICE_XAF) })}
        </Text>
        {IS_TOP_UP_ENABLED && (
          <Button
            label={t('credits.topUp')}
            icon={Plus}
            variant="secondary"
            size="compact"
            disabled={!isOnline}
            onPress={() => router.push('/my/top-up')}
          />
        )}
      </Row>
    </SolidCard>
  );
}
