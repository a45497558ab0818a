import { listingFieldsSchema, type Listing } from '@luumo/contract/listings';
import { regionSchema, type Region } from '@luumo/contract/regions';
import { z } from 'zod';

/** `id` is a photo id of `photoStorage` on the device, and a storage key on the server. */
const formPhotoSchema = z.object({ id: z.string(), location: z.enum(['device', 'server']) });
export type FormPhoto = z.infer<typeof formPhotoSchema>;

export const listingFormSchema = listingFieldsSchema.extend({
  photos: z.array(formPhotoSchema).min(1, 'photo_required'),
  region: z.string().pipe(regionSchema),
  /** A suggestion from the title never replaces a value that the user chose. */
  isChosen: z.object({ categoryId: z.boolean(), unit: z.boolean() }),
});
export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ValidListingForm = z.output<typeof listingFormSchema>;

export function buildBlankValues(region: Region | undefined): ListingFormValues {
  return {
    photos: [],
    title: '',
    categoryId: '',
    priceXaf: '',
    unit: '',
    negotiable: false,
    quantity: '',
    unitWeightKg: '',
    description: '',
    region: region ?? '',
    town: '',
    lat: null,
    lng: null,
    isChosen: { categoryId: false, unit: false },
  };
}

export function buildListingValues(listing: Listing): ListingFormValues {
  return {
    photos: listing.photos.map(({ storageKey }) => ({ id: storageKey, location: 'server' })),
    title: listing.title,
    categoryId: listing.categoryId,
    priceXaf: String(listing.priceXaf),
    unit: listing.unit,
    negotiable: listing.negotiable,
    quantity: String(listing.quantity ?? ''),
    unitWeightKg: String(listing.unitWeightKg ?? ''),
    description: listing.description,
    region: listing.region,
    town: listing.town,
    lat: listing.lat,
    lng: listing.lng,
    isChosen: { categoryId: true, unit: true },
  };
}
