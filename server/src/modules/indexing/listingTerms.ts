import type { ListingFields } from '@luumo/contract/listings';
import type { Product } from '@luumo/contract/products/catalogue';
import { findTradeUnit } from '@luumo/contract/units';

import { isContentWord, parseProse, type Phrase } from '../catalogue/phrases';
import { getLineageIds, isKindOf } from '../catalogue/products';
import { normalizeSpelling } from '../catalogue/spelling';
import { getProductRoles, getProducts, parseTitle } from '../catalogue/subjects';
import { tokenize, type Token } from '../catalogue/tokens';
import { createFacetTerm, type Term } from './terms';

const PERISHABLE_CATEGORY_IDS = ['fruits_vegetables', 'livestock'];
const PRESERVED_QUALIFIER_IDS = ['dry', 'smoked', 'frozen', 'powder'];

export type ListingText = Pick<
  ListingFields,
  'title' | 'description' | 'categoryId' | 'unit' | 'town' | 'region'
>;

/**
 * The title says what is on offer. The description only adds kinds of it ("Poisson frais":
 * "silures et carpes"), unless the title names no product at all.
 */
function getOfferedProducts(title: Phrase[], description: Phrase[]): Product[] {
  const describedSubjects = getProductRoles(description).subjects;
  if (getProducts(title).length === 0) return describedSubjects;
  const { subjects } = getProductRoles(title);
  const kinds = describedSubjects.filter((kind) => subjects.some((item) => isKindOf(kind, item)));
  return [...subjects, ...kinds];
}

function getFacetTerms(phrase: Phrase): Term[] {
  if (phrase.type === 'product') {
    return getLineageIds(phrase.product).map((id) => createFacetTerm('mention', id));
  }
  return phrase.type === 'qualifier' || phrase.type === 'town'
    ? [createFacetTerm(phrase.type, phrase.id)]
    : [];
}

/** Parses a word alone, which finds the "greffés" inside the name "plants greffés de cacao". */
function parseSingleWord(token: Token): Phrase[] {
  return parseProse([token]).filter(({ type }) => type === 'qualifier');
}

/** Buyers ask for fresh produce, but sellers only say so when it is not. */
function isFreshByDefault(categoryId: string, title: Phrase[]): boolean {
  return (
    PERISHABLE_CATEGORY_IDS.includes(categoryId) &&
    !title.some(
      (phrase) => phrase.type === 'qualifier' && PRESERVED_QUALIFIER_IDS.includes(phrase.id),
    )
  );
}

export function analyzeListing(listing: ListingText): { productIds: string[]; terms: Term[] } {
  const title = parseTitle(listing.title);
  const description = parseProse(tokenize(listing.description).map(normalizeSpelling));
  const phrases = [...title, ...description];
  const words = phrases.flatMap(({ tokens }) => tokens).filter(isContentWord);
  const productIds = [...new Set(getOfferedProducts(title, description).flatMap(getLineageIds))];
  const unit = findTradeUnit(listing.unit);

  const terms = new Set([
    ...words.map(({ stem }) => stem),
    ...productIds.map((id) => createFacetTerm('product', id)),
    ...[...phrases, ...words.flatMap(parseSingleWord)].flatMap(getFacetTerms),
    ...(unit ? [createFacetTerm('unit', unit.id)] : []),
    ...(isFreshByDefault(listing.categoryId, title) ? [createFacetTerm('qualifier', 'fresh')] : []),
    createFacetTerm('town', listing.town),
    createFacetTerm('region', listing.region),
    createFacetTerm('category', listing.categoryId),
  ]);
  return { productIds, terms: [...terms] };
}
