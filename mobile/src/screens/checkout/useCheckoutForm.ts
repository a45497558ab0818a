import { zodResolver } from '@hookform/resolvers/zod';
import {
  orderFieldsSchema,
  suggestOperator,
  type Operator,
  type Order,
  type OrderFields,
} from '@luumo/contract/orders';
import { formatPhone } from '@luumo/contract/phone';
import type { PackId } from '@luumo/contract/pricing';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useUser } from '../../hooks/session';

export interface CheckoutFormOptions {
  operators: Operator[];
  initialPackId: PackId;
  latestOrder: Order | undefined;
}

interface CheckoutFormState {
  form: UseFormReturn<OrderFields>;
  selectOperator: (operator: Operator) => void;
}

/** Starts from the latest order. The operator follows the typed number until the user picks one. */
export function useCheckoutForm({
  operators,
  initialPackId,
  latestOrder,
}: CheckoutFormOptions): CheckoutFormState {
  const user = useUser();
  const initialPhone = formatPhone(latestOrder?.payerPhone ?? user?.phone ?? '');
  const form = useForm({
    resolver: zodResolver(orderFieldsSchema),
    defaultValues: { packId: initialPackId, payerPhone: initialPhone },
  });
  const payerPhone = useWatch({ control: form.control, name: 'payerPhone' });
  const [selectedOperator, selectOperator] = useState<Operator>();

  const previousOperator = payerPhone === initialPhone ? latestOrder?.operator : undefined;
  const operator =
    operators.length === 1
      ? operators[0]
      : (selectedOperator ?? previousOperator ?? suggestOperator(payerPhone));
  const { setValue } = form;
  useEffect(() => {
    if (operator) setValue('operator', operator, { shouldValidate: true });
  }, [operator, setValue]);

  return { form, selectOperator };
}
