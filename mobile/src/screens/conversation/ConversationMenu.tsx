import type { Conversation } from '@luumo/contract/chat';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberRequestFailure } from '../../components/chat/NumberRequestFailure';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Card } from '../../components/kit/Card';
import { IconButton } from '../../components/kit/IconButton';
import { MenuRow } from '../../components/kit/MenuRow';
import { Sheet } from '../../components/kit/Sheet';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { useBlockCounterpart } from '../../hooks/blocks';
import { useIsOnline } from '../../hooks/connectivity';
import { useSellerNumber } from '../../hooks/sellerContact';
import { openDialer } from '../../services/sellerContact';

function CallRow({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const call = useSellerNumber(listingId, 'phone', openDialer);
  return (
    <>
      <MenuRow
        icon={Phone}
        label={t('chat.callSeller')}
        disabled={!isOnline || call.isPending}
        onPress={() => call.mutate()}
      />
      <NumberRequestFailure request={call} />
    </>
  );
}

interface ConversationMenuProps {
  conversation: Conversation;
  onReportMessage: () => void;
}

export function ConversationMenu({
  conversation: { id, listing, counterpart },
  onReportMessage,
}: ConversationMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const block = useBlockCounterpart();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  if (counterpart.name === null) return null;

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('chat.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={counterpart.name} onClose={closeSheet}>
          <Card $padding="none" $gap="none">
            {listing && counterpart.canCall && <CallRow listingId={listing.id} />}
            <MenuRow
              icon={MessageSquareWarning}
              label={t('chat.reportMessage')}
              onPress={() => {
                closeSheet();
                onReportMessage();
              }}
            />
            <MenuRow
              icon={Flag}
              label={t('chat.reportUser')}
              onPress={() => setOpenSheet('report')}
            />
            {!counterpart.isBlocked && (
              <MenuRow
                icon={Ban}
                label={t('chat.blockUser')}
                isDestructive
                disabled={!isOnline}
                onPress={() => setOpenSheet('block')}
              />
            )}
          </Card>
        </Sheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="user" targetId={counterpart.userId} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <ConfirmSheet
          title={t('chat.blockTitle', { name: counterpart.name })}
          body={t('chat.blockBody')}
          confirmLabel={t('chat.block')}
          isDestructive
          mutation={block}
          onConfirm={() => block.mutate(id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
