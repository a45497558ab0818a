import type { Conversation } from '@luumo/contract/chat';
import { formatPhone } from '@luumo/contract/phone';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberRequestFailure } from '../../components/chat/NumberRequestFailure';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { Column, Divider, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useIsOnline } from '../../hooks/connectivity';
import { useSellerNumber } from '../../hooks/sellerContact';
import { useOfferTexts, type Offer } from './OfferSummary';

function SellerNumber({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useSellerNumber(listingId, 'phone');
  if (request.data) {
    return (
      <Callout
        icon={Smartphone}
        title={formatPhone(request.data)}
        text={t('chat.checkPayeeName')}
      />
    );
  }
  return (
    <>
      <NumberRequestFailure request={request} />
      <Button
        label={t('chat.showNumber')}
        icon={Smartphone}
        variant="secondary"
        size="compact"
        disabled={!isOnline}
        isLoading={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );
}

interface DealCardProps {
  offer: Offer;
  conversation: Conversation;
}

export function DealCard({
  offer,
  conversation: { listing, counterpart, readOnlyReason },
}: DealCardProps): ReactElement {
  const { t } = useTranslation();
  const { price, quantity, total } = useOfferTexts(offer);
  const isBuyer = counterpart.isSeller;
  return (
    <Card>
      <Row $gap="sm">
        <IconDisc icon={Handshake} tone="solid" size={32} />
        <Text variant="bodyStrong">{t('chat.dealAgreed')}</Text>
      </Row>
      <Column>
        <Text variant="heading" color="accent">
          {total}
        </Text>
        <Text variant="small" color="textSecondary">{`${quantity} × ${price}`}</Text>
      </Column>
      {/* No one is guided to pay a seller who has since been hidden, suspended or blocked. */}
      {listing && !readOnlyReason && (
        <Column $gap="sm">
          <Divider />
          <Text variant="small">{t(isBuyer ? 'chat.howToPay' : 'chat.howToBePaid')}</Text>
          {counterpart.canCall && <SellerNumber listingId={listing.id} />}
          {isBuyer && !counterpart.canCall && <Text variant="small">{t('chat.askForNumber')}</Text>}
          <Callout
            icon={ShieldAlert}
            tone="warning"
            text={t(isBuyer ? 'chat.payOnDelivery' : 'chat.checkBalance')}
          />
        </Column>
      )}
    </Card>
  );
}
