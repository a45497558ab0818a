import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsOnline } from '../../hooks/connectivity';
import { useSetFavourite } from '../../hooks/favourites';
import { FailureSheet } from '../FailureSheet';
import { IconButton } from '../kit/IconButton';

interface HeartButtonProps {
  listingId: string;
  /** The stored state. The heart shows a change at once, while it is being saved. */
  isFavourite: boolean;
}

export function HeartButton({ listingId, isFavourite }: HeartButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requireSignIn } = useSignInFlow();
  const update = useSetFavourite(listingId);
  const isFilled = update.isPending ? update.variables : isFavourite;
  return (
    <>
      <IconButton
        icon={Heart}
        label={t(isFilled ? 'alerts.removeFavourite' : 'alerts.addFavourite')}
        color={isFilled ? 'danger' : 'text'}
        isFilled={isFilled}
        disabled={!isOnline}
        onPress={() => requireSignIn(() => update.mutate(!isFilled))}
      />
      <FailureSheet title={t('account.favourites')} mutation={update} />
    </>
  );
}
