import type { Partner } from '@luumo/contract/partners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../kit/Sheet';
import { PartnerSearch } from './PartnerSearch';

interface PartnerPickerSheetProps {
  listingId: string;
  onSelect: (partner: Partner) => void;
  onClose: () => void;
}

export function PartnerPickerSheet({ onClose, ...props }: PartnerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('partners.choosePartner')} isTall onClose={onClose}>
      <PartnerSearch {...props} />
    </Sheet>
  );
}
