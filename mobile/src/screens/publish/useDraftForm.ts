import { zodResolver } from '@hookform/resolvers/zod';
import type { Listing } from '@luumo/contract/listings';
import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useActiveProfile, useUser } from '../../hooks/session';
import { getFormDraft, saveFormDraft } from '../../services/listingForm/formDrafts';
import {
  buildBlankValues,
  buildListingValues,
  listingFormSchema,
  type ListingFormValues,
  type ValidListingForm,
} from '../../services/listingForm/formValues';

export type DraftForm = UseFormReturn<ListingFormValues, unknown, ValidListingForm>;

/** A form that starts from its stored draft and stores every change. */
export function useDraftForm(formId: string, listing: Listing | undefined): DraftForm {
  const authorId = useUser()?.id ?? null;
  const region = useActiveProfile()?.region;
  const editedListingId = listing?.id ?? null;
  const [defaultValues] = useState(
    () =>
      getFormDraft(formId)?.values ??
      (listing ? buildListingValues(listing) : buildBlankValues(region)),
  );
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const { subscribe } = form;

  // A layout effect runs before the effects of the fields, which may change values on mount.
  useLayoutEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (getFormDraft(formId) || !isEqual(values, defaultValues))
            saveFormDraft({ id: formId, authorId, editedListingId, values });
        },
      }),
    [subscribe, formId, authorId, editedListingId, defaultValues],
  );
  return form;
}
