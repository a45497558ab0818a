import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { useIsOnline } from '../../hooks/connectivity';
import { useDownloadData } from '../../hooks/privacy';

export function DownloadCard(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useDownloadData();
  return (
    <Card $gap="md">
      <Section title={t('privacy.downloadTitle')}>
        <Text color="textSecondary">{t('privacy.downloadBody')}</Text>
      </Section>
      <ErrorCallout error={download.error} />
      <Button
        label={t('privacy.download')}
        icon={Download}
        variant="secondary"
        disabled={!isOnline}
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
