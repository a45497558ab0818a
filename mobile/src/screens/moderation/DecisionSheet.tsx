import type { ReportReason } from '@luumo/contract/reports';
import { isAxiosError } from 'axios';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { ReasonField } from '../../components/moderation/ReasonField';
import { useIsOnline } from '../../hooks/connectivity';
import { useDecision } from '../../hooks/moderation';
import { generateId } from '../../services/ids';
import { DECISION_VARIANTS, type DecisionAction } from './decisions';

const ACTIONS_WITH_REASON: DecisionAction[] = ['hide_listing', 'suspend_user', 'reject_banner'];

interface DecisionSheetProps {
  action: DecisionAction;
  affectedName: string;
  initialReason?: ReportReason;
  sendDecision: (fields: { id: string; reason: ReportReason }) => Promise<void>;
  onClose: () => void;
}

export function DecisionSheet({
  action,
  affectedName,
  initialReason = 'other',
  sendDecision,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [id] = useState(generateId);
  const [reason, setReason] = useState(initialReason);
  const decision = useDecision(sendDecision);
  const isConflict = isAxiosError(decision.error) && decision.error.status === 409;
  const label = t(`moderation.action_${action}`);

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <>
          <ErrorCallout error={decision.error} />
          {isConflict ? (
            <Button label={t('reports.done')} onPress={onClose} />
          ) : (
            <Button
              label={label}
              variant={DECISION_VARIANTS[action] === 'danger' ? 'danger' : 'primary'}
              disabled={!isOnline}
              isLoading={decision.isPending}
              onPress={() => decision.mutate({ id, reason }, { onSuccess: onClose })}
            />
          )}
        </>
      }
    >
      <Text>{t(`moderation.effect_${action}`, { name: affectedName })}</Text>
      {ACTIONS_WITH_REASON.includes(action) && (
        <ReasonField label={t('moderation.decisionReason')} value={reason} onChange={setReason} />
      )}
    </Sheet>
  );
}
