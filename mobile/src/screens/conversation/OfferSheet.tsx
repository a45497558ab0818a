import { zodResolver } from '@hookform/resolvers/zod';
import { getOfferTotal, offerTermsSchema } from '@luumo/contract/chat';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/FormTextField';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { enqueueMessage } from '../../services/chat/outboxDelivery';
import { getOutboxScope } from '../../services/chat/outboxStore';
import type { Thread } from '../../services/chat/threadCache';

interface OfferSheetProps {
  thread: Thread;
  onClose: () => void;
}

export function OfferSheet({
  thread: { conversation, messages },
  onClose,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  const isOnline = useIsOnline();
  const { listing } = conversation;
  const lastOffer = messages.findLast(({ kind }) => kind === 'offer');
  const form = useForm({
    resolver: zodResolver(offerTermsSchema),
    defaultValues: { offerXaf: '', offerQuantity: lastOffer?.offerQuantity ?? '' },
  });
  const terms = offerTermsSchema.safeParse(useWatch({ control: form.control })).data;
  const submitForm = form.handleSubmit((values) => {
    enqueueMessage(getOutboxScope(conversation), { kind: 'offer', ...values });
    onClose();
  });

  return (
    <Sheet
      title={t('chat.offerPrice')}
      onClose={onClose}
      footer={
        <>
          <Row $gap="sm" $justify="space-between" $wrap aria-live="polite">
            <Text color="textSecondary">{t('chat.total')}</Text>
            <Text variant="heading" color="accent">
              {terms ? formatXaf(getOfferTotal(terms)) : '—'}
            </Text>
          </Row>
          <Button
            label={t('chat.sendOffer')}
            disabled={!isOnline || form.formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="offerXaf"
        label={
          listing ? t('chat.pricePer', { unit: formatUnit(listing.unit) }) : t('chat.unitPrice')
        }
        hint={listing ? t('chat.askingPrice', { price: formatXaf(listing.priceXaf) }) : undefined}
        suffix={<Text color="textSecondary">FCFA</Text>}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="offerQuantity"
        label={t('chat.quantity')}
        suffix={listing && <Text color="textSecondary">{formatUnit(listing.unit, 2)}</Text>}
        inputMode="numeric"
      />
      {lastOffer?.offerStatus === 'open' && (
        <Text variant="small" color="textSecondary">
          {t('chat.replacesOffer')}
        </Text>
      )}
    </Sheet>
  );
}
