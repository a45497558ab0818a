import { zodResolver } from '@hookform/resolvers/zod';
import { reportCreateSchema, type ReportTarget } from '@luumo/contract/reports';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { useCreateReport } from '../../hooks/reports';
import { getFailureCode } from '../../services/apiErrors';
import { generateId } from '../../services/ids';
import { ErrorCallout } from '../ErrorCallout';
import { useFieldErrorText } from '../form/fieldErrors';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { ReasonField } from './ReasonField';

interface ReportSheetProps extends ReportTarget {
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [id] = useState(generateId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reportCreation = useCreateReport();
  const form = useForm({
    resolver: zodResolver(reportCreateSchema),
    defaultValues: { id, targetType, targetId, note: '' },
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const reasonError = useFieldErrorText(reason.fieldState.error);
  const submitForm = form.handleSubmit((report) => reportCreation.mutate(report));
  const title = t(`reports.title_${targetType}`);
  const isRepeat = getFailureCode(reportCreation.error) === 'already_reported';

  if (reportCreation.isSuccess || isRepeat) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('reports.done')} onPress={onClose} />}
      >
        <EmptyState
          icon={ShieldCheck}
          title={t(isRepeat ? 'reports.repeatTitle' : 'reports.sentTitle')}
          body={t(isRepeat ? 'errors.already_reported' : 'reports.sentBody')}
        />
      </Sheet>
    );
  }

  if (isDiscarding) {
    const resumeForm = (): void => setIsDiscarding(false);
    return (
      <Sheet title={t('reports.discardTitle')} onClose={resumeForm}>
        <Text>{t('reports.discardBody')}</Text>
        <Button label={t('reports.resume')} onPress={resumeForm} />
        <Button label={t('reports.discard')} variant="danger" onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={() => (form.getValues('note') ? setIsDiscarding(true) : onClose())}
      footer={
        <>
          <ErrorCallout error={reportCreation.error} />
          <Button
            label={t('reports.send')}
            disabled={!isOnline}
            isLoading={reportCreation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ReasonField
        label={t('reports.reason')}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reasonError}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('reports.note')}
        hint={t('reports.privacyHint')}
        multiline
        minLines={2}
      />
    </Sheet>
  );
}
