import { formatPhone } from '@luumo/contract/phone';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Badge } from '../../../components/kit/Badge';
import { Card } from '../../../components/kit/Card';
import { IconDisc } from '../../../components/kit/IconDisc';
import { Column } from '../../../components/kit/Layout';
import { MenuRow } from '../../../components/kit/MenuRow';
import { Text } from '../../../components/kit/Text';
import { useIsOnline } from '../../../hooks/connectivity';
import { useCanVerifyPhone, useRemovePhone } from '../../../hooks/phone';
import { MenuCard } from '../MenuCard';
import { WhatsappSwitch } from '../WhatsappSwitch';

interface VerifiedPhoneProps {
  phone: string;
  onChange: () => void;
}

export function VerifiedPhone({ phone, onChange }: VerifiedPhoneProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canVerifyPhone = useCanVerifyPhone();
  const removal = useRemovePhone();
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <>
      <Card>
        <Column $align="center" $gap="sm">
          <IconDisc icon={Phone} size={56} />
          <Text variant="heading">{formatPhone(phone)}</Text>
          <Badge icon={BadgeCheck} label={t('settings.phoneVerified')} />
          <Text variant="small" color="textSecondary" align="center">
            {t('settings.phoneVisibility')}
          </Text>
        </Column>
      </Card>
      <WhatsappSwitch />
      <MenuCard>
        {canVerifyPhone && (
          <MenuRow icon={Pencil} label={t('settings.changePhone')} onPress={onChange} />
        )}
        <MenuRow
          icon={PhoneOff}
          label={t('settings.removePhone')}
          isDestructive
          disabled={!isOnline}
          onPress={() => setIsRemoving(true)}
        />
      </MenuCard>
      {isRemoving && (
        <ConfirmSheet
          title={t('settings.removePhoneTitle')}
          body={t('settings.removePhoneBody')}
          confirmLabel={t('settings.remove')}
          isDestructive
          mutation={removal}
          onConfirm={() => removal.mutate()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
