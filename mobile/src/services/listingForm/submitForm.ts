import {
  listingFieldsSchema,
  type Listing,
  type ListingDraft,
  type ListingFields,
} from '@luumo/contract/listings';
import isEqual from 'fast-deep-equal';

import { getFailureCode } from '../apiErrors';
import { generateId } from '../ids';
import {
  createListing,
  fetchListing,
  fetchListingDraft,
  reserveListingDraft,
  updateListing,
} from '../listings';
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

/** A user's forms share the server's draft, so another one may have published under its id. */
function isFromAnotherForm(listing: Listing, submittedKeys: string[]): boolean {
  return !listing.photos.some(({ storageKey }) => submittedKeys.includes(storageKey));
}

/** Returns the record under which this form will publish, so that options can be bought for it. */
export async function reserveFormListing(formId: string): Promise<ListingDraft> {
  const attempt = getFormDraft(formId)?.publishAttempt;
  if (!attempt) return reserveListingDraft(generateId());

  const listing = await fetchListing(attempt.listingId).catch((error: unknown) => {
    if (getFailureCode(error) !== 'not_found') throw error;
  });
  if (listing && !isFromAnotherForm(listing, attempt.storageKeys)) return listing;
  const draft = await reserveListingDraft(listing ? generateId() : attempt.listingId);
  updateFormDraft(formId, { publishAttempt: { ...attempt, listingId: draft.id } });
  return draft;
}

async function publishListing(formId: string, fields: ListingFields): Promise<Listing> {
  const attempt = getFormDraft(formId)?.publishAttempt;
  // The server's draft holds the options that were bought before publishing.
  const id = attempt?.listingId ?? (await fetchListingDraft())?.id ?? generateId();
  const storageKeys = [...new Set([...(attempt?.storageKeys ?? []), ...fields.photos])];
  updateFormDraft(formId, { publishAttempt: { listingId: id, storageKeys } });
  const listing = await createListing({ ...fields, id });

  if (isFromAnotherForm(listing, storageKeys)) {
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
