import { zodResolver } from '@hookform/resolvers/zod';
import { partnerApplicationCreateSchema } from '@luumo/contract/partners';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { FormTextField } from '../../components/form/FormTextField';
import { Button } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { useIsOnline } from '../../hooks/connectivity';
import { useSubmitPartnerApplication } from '../../hooks/partners';

/** Opens the partner application. It owns the form, so closing the sheet keeps the typed note. */
export function ApplyButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const submission = useSubmitPartnerApplication();
  const form = useForm({ resolver: zodResolver(partnerApplicationCreateSchema) });
  const submitForm = form.handleSubmit((application) => submission.mutate(application));

  return (
    <>
      <Button label={t('profiles.apply')} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('profiles.applicationTitle')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('profiles.sendApplication')}
              disabled={!isOnline}
              isLoading={submission.isPending}
              onPress={() => void submitForm()}
            />
          }
        >
          <FormTextField
            control={form.control}
            name="note"
            label={t('profiles.applicationNote')}
            hint={t('profiles.applicationHint')}
            multiline
            minLines={4}
          />
          <ErrorCallout error={submission.error} />
        </Sheet>
      )}
    </>
  );
}
