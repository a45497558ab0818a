import { listingFieldsSchema, type Listing, type ListingFields } from '@luumo/contract/listings';
import isEqual from 'fast-deep-equal';

import { getFailureCode } from '../apiErrors';
import { generateId } from '../ids';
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
  const attempt = getFormDraft(formId)?.publishAttempt;
  // The server's draft holds the options that were bought before publishing.
  const id = attempt?.listingId ?? (await fetchListingDraft())?.id ?? generateId();
  const storageKeys = [...new Set([...(attempt?.storageKeys ?? []), ...fields.photos])];
  updateFormDraft(formId, { publishAttempt: { listingId: id, storageKeys } });
  const listing = await createListing({ ...fields, id });

  // A user's forms share the server's draft, so another one may have published under its id.
  if (!listing.photos.some(({ storageKey }) => storageKeys.includes(storageKey))) {
    updateFormDraft(formId, { publishAttempt: undefined });
    return publishListing(formId, fields);
  }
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
