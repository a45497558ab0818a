import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { useSignOut } from '../../hooks/auth';
import { useIsOnline } from '../../hooks/connectivity';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          body={t('settings.signOutBody')}
          confirmLabel={t('settings.signOutConfirm')}
          mutation={signOut}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          {!isOnline && <Callout tone="warning" text={t('settings.signOutOffline')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
