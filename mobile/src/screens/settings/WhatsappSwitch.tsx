import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Card } from '../../components/kit/Card';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { useUpdateUser } from '../../hooks/account';
import { useIsOnline } from '../../hooks/connectivity';
import { useActiveProfile } from '../../hooks/session';

export function WhatsappSwitch(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useActiveProfile();
  const userUpdate = useUpdateUser();
  const shownSettings = userUpdate.isPending ? userUpdate.variables : profile;
  return (
    <>
      <Card $padding="none">
        <SwitchRow
          icon={MessageCircle}
          label="WhatsApp"
          detail={t('settings.whatsappDetail')}
          disabled={!isOnline}
          value={shownSettings?.whatsappOptIn ?? false}
          onChange={(whatsappOptIn) => userUpdate.mutate({ whatsappOptIn })}
        />
      </Card>
      <ErrorCallout error={userUpdate.error} />
    </>
  );
}
