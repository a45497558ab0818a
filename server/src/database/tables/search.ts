/** A trigger on `listings` writes these tables. Only the columns that Kysely reads are declared. */
export interface SearchTables {
  productListings: { id: string; productId: string };
  mapPositions: { mapX: number; mapY: number };
}
