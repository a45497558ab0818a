import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormId } from '../../hooks/listingForm';
import { ListingForm } from './ListingForm';

export function PublishScreen(): ReactElement | null {
  const formId = useFormId(null);
  if (formId === undefined) return null;
  return (
    <ListingForm
      key={formId}
      formId={formId}
      onSaved={({ id }) => router.push(`/ad/${id}/boost?published=1`)}
    />
  );
}
