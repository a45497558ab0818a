import { isErrorCode } from '@luumo/contract/errors';
import type { FieldError, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrors } from '../../services/apiErrors';

/** Translates a field's error, whose message is an error code of the contract. */
export function useFieldErrorText(
  error: Pick<FieldError, 'message'> | undefined,
): string | undefined {
  const { t } = useTranslation();
  if (!error) return undefined;
  return t(`errors.${isErrorCode(error.message) ? error.message : 'invalid_value'}`);
}

/** Shows the field errors of a failed request beside their fields. */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
): void {
  for (const [field, code] of Object.entries(getFieldErrors(error))) {
    form.setError(field as Path<Values>, { message: code }, { shouldFocus: true });
  }
}

/** The failure for a form's `ErrorCallout`: null when its fields already show it. */
export function getFormLevelError(error: unknown): unknown {
  return Object.keys(getFieldErrors(error)).length > 0 ? null : error;
}
