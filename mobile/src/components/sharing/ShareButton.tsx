import type { Listing } from '@luumo/contract/listings';
import { formatListingSummary, getShareUrl } from '@luumo/contract/sharing';
import { openURL } from 'expo-linking';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/language';
import { useAppConfig } from '../../hooks/referenceData';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { Sheet } from '../kit/Sheet';
import { TextField } from '../kit/TextField';

export function ShareButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { apiUrl } = useServices();
  const shareUrl = getShareUrl(useAppConfig().data?.publicUrl ?? apiUrl, listing.id);
  const message = [listing.title, formatListingSummary(listing, language), shareUrl].join('\n');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareListing(): Promise<void> {
    try {
      await Share.share({ title: listing.title, message });
    } catch (error) {
      // A browser rejects when it has no share dialog, and with AbortError when the user closes it.
      const isDismissed = error instanceof Error && error.name === 'AbortError';
      setIsSheetOpen(!isDismissed);
    }
  }

  return (
    <>
      <IconButton icon={Share2} label={t('seller.share')} onPress={() => void shareListing()} />
      {isSheetOpen && (
        <Sheet title={t('seller.share')} onClose={() => setIsSheetOpen(false)}>
          <TextField
            label={t('seller.shareLink')}
            hint={t('seller.shareHint')}
            value={shareUrl}
            readOnly
            selectTextOnFocus
          />
          <Button
            role="link"
            label={t('seller.shareOnWhatsapp')}
            icon={MessageCircle}
            onPress={() => void openURL(`https://wa.me/?text=${encodeURIComponent(message)}`)}
          />
        </Sheet>
      )}
    </>
  );
}
