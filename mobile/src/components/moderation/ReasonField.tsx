import { REPORT_REASONS, type ReportReason } from '@luumo/contract/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '../kit/Field';
import { OptionList } from '../kit/OptionList';

interface ReasonFieldProps extends FieldProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({ value, onChange, ...fieldProps }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = REPORT_REASONS.map((reason) => ({
    value: reason,
    label: t(`reports.${reason}`),
  }));
  return (
    <Field {...fieldProps}>
      <OptionList options={options} value={value} onChange={onChange} />
    </Field>
  );
}
