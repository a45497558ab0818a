import type { DeletionSummary } from '@luumo/contract/privacy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { Skeleton } from '../../components/kit/Skeleton';
import { Text } from '../../components/kit/Text';
import { QueryFallback } from '../../components/QueryFallback';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { useDeleteAccount, useDeletionSummary } from '../../hooks/privacy';
import { useSession } from '../../hooks/session';

function LossWarnings({ balance, pendingPaymentXaf }: DeletionSummary): ReactElement {
  const { t } = useTranslation();
  const { formatCreditPrice, formatXaf } = useFormat();
  return (
    <>
      {balance > 0 && (
        <Callout
          tone="warning"
          icon={TriangleAlert}
          text={t('privacy.creditsLost', { credits: formatCreditPrice(balance) })}
        />
      )}
      {pendingPaymentXaf > 0 && (
        <Callout
          tone="warning"
          icon={TriangleAlert}
          text={t('privacy.paymentPending', { amount: formatXaf(pendingPaymentXaf) })}
        />
      )}
    </>
  );
}

export function DeletionCard(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const summary = useDeletionSummary();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!session || !summary.data)
    return <QueryFallback query={summary} skeleton={<Skeleton rowHeights={[220]} />} />;

  return (
    <Card $gap="md">
      <Section title={t('privacy.deleteTitle')}>
        <Text color="textSecondary">{t('privacy.deleteBody')}</Text>
      </Section>
      <Button
        label={t('privacy.delete')}
        variant="danger"
        disabled={!isOnline}
        isLoading={summary.isFetching}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('privacy.confirmTitle')}
          body={t('privacy.confirmBody')}
          confirmLabel={t('privacy.confirm')}
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(session)}
          onClose={() => setIsConfirming(false)}
        >
          <LossWarnings {...summary.data} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
