import type { Product } from '@luumo/contract/products/catalogue';
import { getUnitKey } from '@luumo/contract/units';

import { hasKinds } from '../catalogue/products';
import { getProductRoles, parseTitle } from '../catalogue/subjects';

/** Listings with the same `key` offer one product in one unit, so their prices are comparable. */
export function findPriceGroup(
  title: string,
  unit: string,
): { key: string; product: Product } | undefined {
  const { subjects, complements } = getProductRoles(parseTitle(title));
  const [product] = subjects;
  if (!product || subjects.length > 1) return undefined;

  // "Semences de gombo" is a kind of seed that the catalogue lacks, unlike all other seeds.
  const isDefinedByComplement =
    hasKinds(product) && (product.isDerived || product.categoryId === 'inputs');
  const productIds = [product, ...(isDefinedByComplement ? complements : [])].map(({ id }) => id);
  return { key: `${productIds.join('+')}/${getUnitKey(unit)}`, product };
}
