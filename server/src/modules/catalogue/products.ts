import { PRODUCTS, type Product } from '@luumo/contract/products/catalogue';
import type { ProductSummary } from '@luumo/contract/search';

const productsById = new Map(PRODUCTS.map((product) => [product.id, product]));
const parentIds = new Set(PRODUCTS.map(({ parentId }) => parentId));

/** Returns the id of `product`, then those of the ever more general products above it. */
export function getLineageIds(product: Product): string[] {
  const parent = product.parentId && productsById.get(product.parentId);
  return parent ? [product.id, ...getLineageIds(parent)] : [product.id];
}

export function isKindOf(product: Product, general: Product): boolean {
  return product !== general && getLineageIds(product).includes(general.id);
}

export function hasKinds(product: Product): boolean {
  return parentIds.has(product.id);
}

export function buildProductSummary({ id, names, categoryId, unit }: Product): ProductSummary {
  return { id, nameFr: names.fr[0] ?? id, nameEn: names.en[0] ?? id, categoryId, unit };
}
