import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { PartnerSearch } from '../../components/partners/PartnerSearch';

export function FindPartnerTab({ isPartner }: { isPartner: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PartnerSearch onSelect={({ id }) => router.push(`/my/partners/${id}`)} />
      <Callout icon={BadgeCheck} text={t('partners.benefit')} />
      {!isPartner && (
        <Button
          role="link"
          label={t('partners.becomePartner')}
          variant="plain"
          onPress={() => router.push('/my/business')}
        />
      )}
    </>
  );
}
