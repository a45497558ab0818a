import { zodResolver } from '@hookform/resolvers/zod';
import { ratingFieldsSchema, type RatingFields } from '@luumo/contract/sellers';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { useRateSeller } from '../../hooks/sellers';
import { ErrorCallout } from '../ErrorCallout';
import { useFieldErrorText } from '../form/fieldErrors';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Sheet } from '../kit/Sheet';
import { StarInput } from './Stars';

interface RatingSheetProps {
  conversationId: string;
  savedRating: RatingFields | null;
  /** The form stays mounted while closed, so that a comment survives an accidental close. */
  isOpen: boolean;
  onClose: () => void;
}

const EMPTY_RATING: RatingFields = { stars: 0, comment: '' };

export function RatingSheet({
  conversationId,
  savedRating,
  isOpen,
  onClose,
}: RatingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const submission = useRateSeller(conversationId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingFieldsSchema),
    values: savedRating ?? EMPTY_RATING,
  });
  const { field: starsField, fieldState } = useController({ control, name: 'stars' });
  const starsError = useFieldErrorText(fieldState.error);
  const submitForm = handleSubmit((rating) => submission.mutate(rating, { onSuccess: onClose }));

  if (!isOpen) return null;
  return (
    <Sheet
      title={t('seller.rate')}
      onClose={onClose}
      footer={
        <Button
          label={t('seller.submitRating')}
          disabled={!isOnline}
          isLoading={submission.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Field label={t('seller.starsLabel')} error={starsError}>
        <StarInput value={starsField.value} onChange={starsField.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="comment"
        label={t('seller.comment')}
        hint={t('seller.commentHint')}
        multiline
        minLines={3}
      />
      <ErrorCallout error={submission.error} />
    </Sheet>
  );
}
