import { z } from 'zod';

import { listingCardSchema, listingSchema } from './listings';

/** A favourite stays in the list once it is sold or expired, with that status. */
export const favouriteListingSchema = listingCardSchema.extend({
  status: listingSchema.shape.status,
});
export type FavouriteListing = z.infer<typeof favouriteListingSchema>;

export const favouriteStateSchema = z.object({ isFavourite: z.boolean() });
export type FavouriteState = z.infer<typeof favouriteStateSchema>;
