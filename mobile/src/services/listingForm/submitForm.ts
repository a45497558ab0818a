import { listingFieldsSchema, type Listing, type ListingFields } from '@luumo/contract/listings';
import isEqual from 'fast-deep-equal';

import { getFailureCode } from '../apiErrors';
import { createListing, fetchListingDraft, updateListing } from '../listings';
import { getFormDraft, updateFormDraft } from './formDrafts';
import type { ValidListingForm } from './formValues';
import { getStorageKeys, resetUploads } from './photoUploads';

export interface FormSubmission {
  formId: string;
  editedListingId: string | null;
  values: ValidListingForm;
}

function getListingFields(listing: Listing): ListingFields {
  return listingFieldsSchema.parse({
    ...listing,
    photos: listing.photos.map(({ storageKey }) => storageKey),
  });
}

async function publishListing(formId: string, fields: ListingFields): Promise<Listing> {
  // The server's draft holds the options that were bought before publishing.
  const id = getFormDraft(formId)?.submittedListingId ?? (await fetchListingDraft())?.id ?? formId;
  updateFormDraft(formId, { submittedListingId: id });
  const listing = await createListing({ ...fields, id });
  // After a lost response the server returns the first attempt, without the later changes.
  return isEqual(getListingFields(listing), fields) ? listing : updateListing(id, fields);
}

async function saveListing({ formId, editedListingId, values }: FormSubmission): Promise<Listing> {
  const photos = await getStorageKeys(values.photos);
  const fields = listingFieldsSchema.parse({ ...values, photos });
  return editedListingId === null
    ? publishListing(formId, fields)
    : updateListing(editedListingId, fields);
}

export async function submitListingForm(submission: FormSubmission): Promise<Listing> {
  try {
    return await saveListing(submission);
  } catch (error) {
    if (getFailureCode(error) !== 'upload_not_found') throw error;
    // The server deletes an upload that stays unattached for a week.
    await resetUploads();
    return saveListing(submission);
  }
}
