import type { Listing } from '@luumo/contract/listings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getFormLevelError, setServerErrors } from '../../components/form/fieldErrors';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Column } from '../../components/kit/Layout';
import { SuspensionCallout } from '../../components/moderation/SuspensionCallout';
import { Screen } from '../../components/Screen';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsOnline } from '../../hooks/connectivity';
import { useSubmitListingForm } from '../../hooks/listingForm';
import { getFieldErrors } from '../../services/apiErrors';
import { deleteFormDraft } from '../../services/listingForm/formDrafts';
import type { ValidListingForm } from '../../services/listingForm/formValues';
import { getPhotoFailureCode } from '../../services/photos/photoErrors';
import { DetailsSection } from './DetailsSection';
import { DiscardDraftButton } from './DiscardDraftButton';
import { LocationSection } from './LocationSection';
import { PhotosSection } from './PhotosSection';
import { PriceSection } from './PriceSection';
import { ProductSection } from './ProductSection';
import { useDraftForm } from './useDraftForm';
import { useErrorScroll } from './useErrorScroll';

interface ListingFormProps {
  formId: string;
  /** The listing to edit. Without it the form publishes a new one. */
  listing?: Listing;
  onSaved: (listing: Listing) => void;
}

export function ListingForm({ formId, listing, onSaved }: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requireSignIn } = useSignInFlow();
  const form = useDraftForm(formId, listing);
  const submission = useSubmitListingForm();
  const { scrollRef, contentRef, registerSection, scrollToFirstError } = useErrorScroll();

  function saveListing(values: ValidListingForm): void {
    const submittedJson = JSON.stringify(form.getValues());
    submission.mutate(
      { formId, editedListingId: listing?.id ?? null, values },
      {
        onSuccess(savedListing) {
          // The form stays editable during a slow upload, and those changes are saved too.
          if (JSON.stringify(form.getValues()) !== submittedJson) return submitForm();
          deleteFormDraft(formId);
          onSaved(savedListing);
        },
        onError(error) {
          setServerErrors(form, error);
          scrollToFirstError(getFieldErrors(error));
        },
      },
    );
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(
      (values) => requireSignIn(() => saveListing(values)),
      scrollToFirstError,
    )();
  }

  return (
    <Screen
      title={t(listing ? 'publish.editTitle' : 'publish.title')}
      isTab={!listing}
      actions={
        <DiscardDraftButton
          formId={formId}
          isEdit={Boolean(listing)}
          disabled={submission.isPending}
        />
      }
      scrollRef={scrollRef}
      footer={
        <>
          {Boolean(getFormLevelError(submission.error)) && (
            <Callout
              tone="danger"
              icon={CircleAlert}
              text={`${t(`errors.${getPhotoFailureCode(submission.error)}`)} ${t('publish.draftKept')}`}
            />
          )}
          <Button
            label={t(listing ? 'common.save' : 'publish.submit')}
            disabled={!isOnline}
            isLoading={submission.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false}>
        <Column $gap="lg">
          <SuspensionCallout />
          {!isOnline && <Callout text={t('publish.offlineHint')} />}
          <View ref={registerSection('photos')} collapsable={false}>
            <PhotosSection form={form} formId={formId} listing={listing} />
          </View>
          <View ref={registerSection('product')} collapsable={false}>
            <ProductSection form={form} />
          </View>
          <View ref={registerSection('price')} collapsable={false}>
            <PriceSection form={form} />
          </View>
          <View ref={registerSection('details')} collapsable={false}>
            <DetailsSection form={form} />
          </View>
          <View ref={registerSection('location')} collapsable={false}>
            <LocationSection form={form} />
          </View>
        </Column>
      </View>
    </Screen>
  );
}
