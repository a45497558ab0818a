import { isInCameroon, type Coordinates } from '@luumo/contract/towns';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { IconButton } from '../../components/kit/IconButton';
import { IconDisc } from '../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { getCurrentCoordinates } from '../../services/location';

interface MapPointControlProps {
  hasPoint: boolean;
  onChange: (point: Coordinates | null) => void;
}

export function MapPointControl({ hasPoint, onChange }: MapPointControlProps): ReactElement {
  const { t } = useTranslation();
  const position = useMutation({
    mutationFn: getCurrentCoordinates,
    onSuccess(point) {
      if (point && isInCameroon(point)) onChange(point);
    },
  });

  if (hasPoint) {
    return (
      <Row $gap="sm">
        <IconDisc icon={MapPinned} />
        <FlexColumn>
          <Text variant="label">{t('publish.pointAdded')}</Text>
          <Text variant="small" color="textSecondary">
            {t('publish.pointPrecision')}
          </Text>
        </FlexColumn>
        <IconButton
          icon={X}
          variant="plain"
          label={t('publish.removePoint')}
          onPress={() => onChange(null)}
        />
      </Row>
    );
  }
  return (
    <>
      <Button
        label={t('publish.usePosition')}
        icon={LocateFixed}
        variant="secondary"
        isLoading={position.isPending}
        onPress={() => position.mutate()}
      />
      {position.data === null && (
        <Callout tone="warning" icon={LocateOff} text={t('publish.positionUnavailable')} />
      )}
      {position.data && !isInCameroon(position.data) && (
        <Callout tone="warning" icon={LocateOff} text={t('publish.positionAbroad')} />
      )}
    </>
  );
}
