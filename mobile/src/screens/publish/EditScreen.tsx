import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components/NotFoundState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormId } from '../../hooks/listingForm';
import { useListing } from '../../hooks/listings';
import { goBack } from '../../hooks/navigation';
import { useUser } from '../../hooks/session';
import { ListingForm } from './ListingForm';

function EditFormLoader(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const isOnline = useIsOnline();
  const query = useListing(id);
  const formId = useFormId(id);

  // A cached copy could undo a newer edit, so the form starts from one only when offline.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (query.isFetchedAfterMount || !isOnline)) setIsReady(true);

  const listing = isReady ? query.data : undefined;
  if (formId === undefined || !listing || listing.seller.userId !== user?.id) {
    return (
      <Screen title={t('publish.editTitle')}>
        {formId && listing ? <NotFoundState /> : <QueryFallback query={query} />}
      </Screen>
    );
  }
  return (
    <ListingForm
      key={formId}
      formId={formId}
      listing={listing}
      onSaved={() => goBack(`/ad/${id}`)}
    />
  );
}

export function EditScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly title={t('publish.editTitle')}>
      <EditFormLoader />
    </SignedInOnly>
  );
}
