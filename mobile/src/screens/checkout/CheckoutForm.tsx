import { isAwaitingResult, OPERATOR_NAMES } from '@luumo/contract/orders';
import { getPackPriceXaf } from '@luumo/contract/pricing';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '../../components/credits/OrderRow';
import { ErrorCallout } from '../../components/ErrorCallout';
import {
  getFormLevelError,
  setServerErrors,
  useFieldErrorText,
} from '../../components/form/fieldErrors';
import { FormTextField } from '../../components/form/FormTextField';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Field } from '../../components/kit/Field';
import { OptionList } from '../../components/kit/OptionList';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { useCreateOrder } from '../../hooks/orders';
import { PackPicker } from './PackPicker';
import { useCheckoutForm, type CheckoutFormOptions } from './useCheckoutForm';

export function CheckoutForm(options: CheckoutFormOptions): ReactElement {
  const { operators, latestOrder } = options;
  const { t } = useTranslation();
  const { formatXaf } = useFormat();
  const isOnline = useIsOnline();
  const orderCreation = useCreateOrder();
  const { form, selectOperator } = useCheckoutForm(options);
  const pack = useController({ control: form.control, name: 'packId' });
  const operator = useController({ control: form.control, name: 'operator' });
  const operatorError = useFieldErrorText(operator.fieldState.error);
  const submitForm = form.handleSubmit((fields) =>
    orderCreation.mutate(fields, {
      onSuccess: ({ id }) => router.replace(`/my/order/${id}`),
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <Screen
      title={t('credits.checkoutTitle')}
      footer={
        <>
          <ErrorCallout error={getFormLevelError(orderCreation.error)} />
          <Button
            label={t('credits.pay', { price: formatXaf(getPackPriceXaf(pack.field.value)) })}
            disabled={!isOnline}
            isLoading={orderCreation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {latestOrder && isAwaitingResult(latestOrder) && (
        <Field label={t('credits.alreadyWaiting')}>
          <OrderRow
            order={latestOrder}
            onPress={() => router.replace(`/my/order/${latestOrder.id}`)}
          />
        </Field>
      )}
      <PackPicker value={pack.field.value} onChange={pack.field.onChange} />
      <FormTextField
        control={form.control}
        name="payerPhone"
        label={t('credits.payerPhone')}
        hint={t('credits.payerPhoneHint')}
        placeholder="6 XX XX XX XX"
        icon={Smartphone}
        inputMode="tel"
        autoComplete="tel"
      />
      <Field label={t('credits.operator')} error={operatorError}>
        <OptionList
          options={operators.map((value) => ({ value, label: OPERATOR_NAMES[value] }))}
          value={operator.field.value}
          onChange={selectOperator}
        />
      </Field>
      <Callout text={t('credits.creditsScope')} />
      <Button
        label={t('credits.creditTerms')}
        variant="plain"
        size="compact"
        onPress={() => router.push('/legal/terms')}
      />
    </Screen>
  );
}
