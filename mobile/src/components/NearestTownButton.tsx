import { findNearestTown, type Town } from '@luumo/contract/towns';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentCoordinates } from '../services/location';
import { Button } from './kit/Button';
import { Callout } from './kit/Callout';

/** "Use my position", above a list from which the user picks when the position is unavailable. */
export function NearestTownButton({ onLocate }: { onLocate: (town: Town) => void }): ReactElement {
  const { t } = useTranslation();
  const positionRequest = useMutation({ mutationFn: getCurrentCoordinates });
  return (
    <>
      <Button
        label={t('search.usePosition')}
        icon={LocateFixed}
        variant="secondary"
        isLoading={positionRequest.isPending}
        onPress={() =>
          positionRequest.mutate(undefined, {
            onSuccess: (position) => position && onLocate(findNearestTown(position)),
          })
        }
      />
      {positionRequest.data === null && (
        <Callout tone="warning" text={t('search.positionUnavailable')} />
      )}
    </>
  );
}
