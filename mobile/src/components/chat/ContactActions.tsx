import type { Listing } from '@luumo/contract/listings';
import { getShareUrl } from '@luumo/contract/sharing';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsOnline } from '../../hooks/connectivity';
import { useHasConversation, useStartConversation } from '../../hooks/conversations';
import { useAppConfig } from '../../hooks/referenceData';
import { useSellerNumber } from '../../hooks/sellerContact';
import { openDialer, openWhatsapp } from '../../services/sellerContact';
import { ErrorCallout } from '../ErrorCallout';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';
import { Row } from '../kit/Layout';
import { NumberRequestFailure } from './NumberRequestFailure';

const MIN_WIDTH_FOR_THREE_ICONS = 360;

export function ContactActions({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { requireSignIn } = useSignInFlow();
  const isOnline = useIsOnline();
  const { apiUrl } = useServices();
  const publicUrl = useAppConfig().data?.publicUrl ?? apiUrl;
  const isClosed = listing.status !== 'active';
  const hasConversation = useHasConversation(listing.id, isClosed);
  const chat = useStartConversation();
  const call = useSellerNumber(listing.id, 'phone', openDialer);
  const whatsapp = useSellerNumber(listing.id, 'whatsapp', (phone) => {
    const url = getShareUrl(publicUrl, listing.id);
    return openWhatsapp(phone, t('chat.whatsappText', { title: listing.title, url }));
  });
  if (isClosed && !hasConversation) {
    return <Callout tone="neutral" text={t('errors.listing_closed')} />;
  }

  function runAction(action: () => void): void {
    for (const mutation of [chat, call, whatsapp]) mutation.reset();
    requireSignIn(action);
  }

  function openChat(): void {
    chat.mutate(listing.id, { onSuccess: ({ id }) => router.push(`/chat/${id}`) });
  }

  const { canCall, canWhatsapp } = listing.seller;
  const hasIcons = !canWhatsapp || width / fontScale >= MIN_WIDTH_FOR_THREE_ICONS;
  const buttonProps = { size: 'compact', isFlexible: true, disabled: !isOnline } as const;
  return (
    <>
      <ErrorCallout error={chat.error} />
      <NumberRequestFailure request={call} />
      <NumberRequestFailure request={whatsapp} />
      <Row $gap="sm" $wrap>
        <Button
          {...buttonProps}
          label={t('chat.chat')}
          icon={hasIcons ? MessageCircle : undefined}
          isLoading={chat.isPending}
          onPress={() => runAction(openChat)}
        />
        {canCall && (
          <Button
            {...buttonProps}
            label={t('chat.call')}
            icon={hasIcons ? Phone : undefined}
            variant="secondary"
            isLoading={call.isPending}
            onPress={() => runAction(call.mutate)}
          />
        )}
        {canWhatsapp && (
          <Button
            {...buttonProps}
            label="WhatsApp"
            icon={hasIcons ? MessageSquareShare : undefined}
            variant="secondary"
            isLoading={whatsapp.isPending}
            onPress={() => runAction(whatsapp.mutate)}
          />
        )}
      </Row>
    </>
  );
}
