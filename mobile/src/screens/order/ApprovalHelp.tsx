import { APPROVAL_CODES, type Operator } from '@luumo/contract/orders';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/kit/Callout';
import { Card } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';

export function ApprovalHelp({ operator }: { operator: Operator }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card $gap="xs">
        <Text variant="label" color="textSecondary" align="center">
          {t('credits.dialPrompt')}
        </Text>
        <Text variant="display" color="accent" align="center" selectable>
          {APPROVAL_CODES[operator]}
        </Text>
      </Card>
      <Callout icon={ShieldCheck} text={t('credits.waitingAdvice')} />
    </>
  );
}
