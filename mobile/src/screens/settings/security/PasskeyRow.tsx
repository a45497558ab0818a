import type { Passkey } from '@luumo/contract/passkeys';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/kit/IconButton';
import { IconDisc } from '../../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../../components/kit/Layout';
import { Text } from '../../../components/kit/Text';
import { useIsOnline } from '../../../hooks/connectivity';
import { useFormat } from '../../../hooks/format';
import { useDeletePasskey } from '../../../hooks/passkeys';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const deletion = useDeletePasskey();
  const [isRemoving, setIsRemoving] = useState(false);
  const name = t(`settings.${passkey.platform}Passkey`);
  return (
    <Row $gap="sm">
      <IconDisc icon={passkey.platform === 'web' ? Globe : Smartphone} />
      <FlexColumn $padding="xs">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textSecondary">
          {t('settings.passkeyCreated', { date: formatDate(passkey.createdAt) })}
        </Text>
        {passkey.lastUsedAt !== null && (
          <Text variant="small" color="textSecondary">
            {t('settings.passkeyUsed', { date: formatDate(passkey.lastUsedAt) })}
          </Text>
        )}
      </FlexColumn>
      <IconButton
        icon={Trash}
        label={t('settings.removePasskey', { name })}
        variant="plain"
        color="danger"
        disabled={!isOnline}
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <ConfirmSheet
          title={t('settings.removePasskeyTitle')}
          body={t('settings.removePasskeyBody')}
          confirmLabel={t('settings.remove')}
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(passkey.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Row>
  );
}
