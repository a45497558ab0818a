import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Row } from '../../components/kit/Layout';
import { useIsOnline } from '../../hooks/connectivity';
import { DECISION_VARIANTS, type DecisionAction } from './decisions';

interface DecisionButtonsProps<Action> {
  actions: Action[];
  isOwnCase?: boolean;
  onSelect: (action: Action) => void;
}

export function DecisionButtons<Action extends DecisionAction>({
  actions,
  isOwnCase,
  onSelect,
}: DecisionButtonsProps<Action>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getLabel = (action: DecisionAction): string => t(`moderation.action_${action}`);
  if (isOwnCase) return <Callout tone="warning" text={t('errors.own_case')} />;
  return (
    <Row $gap="sm" $wrap>
      {actions.map((action) => (
        <Button
          key={action}
          label={getLabel(action)}
          variant={DECISION_VARIANTS[action]}
          size="compact"
          isFlexible
          disabled={!isOnline}
          onPress={() => onSelect(action)}
        />
      ))}
    </Row>
  );
}
