import type { Listing } from '@luumo/contract/listings';
import { EXTRA_PHOTO_LIMIT, FREE_PHOTO_LIMIT } from '@luumo/contract/pricing';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ExtraImagesSheet } from '../../components/credits/ExtraImagesSheet';
import { ErrorCallout } from '../../components/ErrorCallout';
import { useFieldErrorText } from '../../components/form/fieldErrors';
import { Field } from '../../components/kit/Field';
import { Section } from '../../components/kit/Section';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsOnline } from '../../hooks/connectivity';
import { useReserveServerDraft, useServerDraft } from '../../hooks/listingForm';
import { useRecoveredPhotos } from '../../hooks/photos';
import { useUser } from '../../hooks/session';
import type { FormPhoto } from '../../services/listingForm/formValues';
import { PhotoGrid } from './PhotoGrid';
import type { DraftForm } from './useDraftForm';

interface PhotosSectionProps {
  form: DraftForm;
  formId: string;
  listing: Listing | undefined;
}

export function PhotosSection({ form, formId, listing }: PhotosSectionProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const { requireSignIn } = useSignInFlow();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const error = useFieldErrorText(fieldState.error);
  const serverDraft = useServerDraft().data;
  const reservation = useReserveServerDraft(formId);
  const [openSheet, setOpenSheet] = useState<'source' | 'signIn' | 'extraImages' | null>(null);
  const [hasPurchased, setHasPurchased] = useState(false);

  const photoCount = field.value.length;
  const photoLimit = hasPurchased
    ? EXTRA_PHOTO_LIMIT
    : ((listing ?? serverDraft)?.photoLimit ?? FREE_PHOTO_LIMIT);
  const isAtFreeLimit = photoCount >= photoLimit && photoLimit === FREE_PHOTO_LIMIT;
  const listingId = (listing ?? reservation.data)?.id;
  const closeSheet = (): void => setOpenSheet(null);

  function addPhotos(photoIds: string[]): void {
    const addedPhotos = photoIds.map((id): FormPhoto => ({ id, location: 'device' }));
    field.onChange([...form.getValues('photos'), ...addedPhotos]);
  }
  useRecoveredPhotos(listing ? `/ad/${listing.id}/edit` : '/publish', addPhotos);

  /** An option is bought for a listing, so an unpublished form first gets a draft on the server. */
  function reserveDraft(): void {
    reservation.mutate(undefined, {
      onSuccess: (draft) =>
        setOpenSheet(draft.photoLimit > FREE_PHOTO_LIMIT ? 'source' : 'extraImages'),
    });
  }

  function offerExtraImages(): void {
    if (!isOnline || photoLimit === EXTRA_PHOTO_LIMIT)
      form.setError('photos', { message: 'photo_limit_exceeded' });
    else if (!user) setOpenSheet('signIn');
    else if (listing) setOpenSheet('extraImages');
    else reserveDraft();
  }

  return (
    <Section title={t('publish.photosSection', { photoCount, photoLimit })}>
      <Field
        label={t('listing.photos')}
        isLabelHidden
        error={error}
        hint={t(photoCount > 1 ? 'publish.reorderHint' : 'publish.photosHint')}
      >
        <PhotoGrid
          photos={field.value}
          isAdding={reservation.isPending}
          onChange={field.onChange}
          onAdd={isAtFreeLimit ? offerExtraImages : () => setOpenSheet('source')}
        />
      </Field>
      <ErrorCallout error={reservation.error} />
      {openSheet === 'source' && (
        <PhotoSourceSheet
          selectionLimit={photoLimit - photoCount}
          onPicked={addPhotos}
          onLimitExceeded={offerExtraImages}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signIn' && (
        <ConfirmSheet
          title={t('publish.extraImages')}
          body={t('publish.extraImagesSignIn')}
          confirmLabel={t('auth.signIn')}
          onConfirm={() => {
            closeSheet();
            requireSignIn(reserveDraft);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'extraImages' && listingId && (
        <ExtraImagesSheet
          listingId={listingId}
          onPurchased={() => {
            setHasPurchased(true);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
