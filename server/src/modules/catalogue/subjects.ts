import type { Product } from '@luumo/contract/products/catalogue';

import { findCompound } from './compounds';
import { parseShortText, type Phrase } from './phrases';
import { getLineageIds, isKindOf } from './products';
import { normalizeSpelling } from './spelling';
import { tokenize } from './tokens';

export interface ProductRoles {
  /** What is offered or wanted: the sheller of "égreneuse à maïs". */
  subjects: Product[];
  /** The products that only describe a subject: the maize of "égreneuse à maïs". */
  complements: Product[];
}

const CATEGORY_PRECEDENCE: Record<string, number> = { equipment: 3, inputs: 2, bioenergy: 2 };

/** Among adjacent names the highest is the subject, in either word order: "cassava grater". */
function getPrecedence({ categoryId, isDerived }: Product): number {
  return CATEGORY_PRECEDENCE[categoryId] ?? Number(isDerived);
}

export function getProducts(phrases: Phrase[]): Product[] {
  return phrases.flatMap((phrase) => (phrase.type === 'product' ? [phrase.product] : []));
}

/** Splits an enumeration into its items, dropping the rest of a sentence after a purpose word. */
function splitItems(phrases: Phrase[]): Phrase[][] {
  let item: Phrase[] = [];
  const items = [item];
  let isInPurpose = false;
  for (const [index, phrase] of phrases.entries()) {
    if (phrase.type === 'sentence_end' || phrase.type === 'conjunction') {
      isInPurpose &&= phrase.type === 'conjunction';
      item = [];
      items.push(item);
    } else if (phrase.type === 'purpose') {
      // "Looking for maize" and "for sale" state no purpose.
      const followsNoun = item.some(({ type }) => type === 'product' || type === 'word');
      isInPurpose ||= followsNoun && phrases[index + 1]?.tokens[0]?.text !== 'sale';
    } else if (!isInPurpose) {
      item.push(phrase);
    }
  }
  return items;
}

function getItemSubjects(item: Phrase[]): Product[] {
  const firstIndex = item.findIndex(({ type }) => type === 'product');
  const linkIndex = item.findIndex(({ type }, index) => type === 'link' && index > firstIndex);
  const candidates = getProducts(linkIndex === -1 ? item : item.slice(0, linkIndex));
  const topPrecedence = Math.max(...candidates.map(getPrecedence));
  const subjects = candidates.filter((product) => getPrecedence(product) === topPrecedence);
  // A kind of a subject is a subject too: "tubercules de manioc".
  return getProducts(item).filter((product) =>
    subjects.some((subject) => product === subject || isKindOf(product, subject)),
  );
}

function resolveCompound(subject: Product, complements: Product[]): Product {
  const compounds = complements.flatMap(getLineageIds).map((id) => findCompound(subject.id, id));
  return compounds.find(Boolean) ?? subject;
}

export function getProductRoles(phrases: Phrase[]): ProductRoles {
  const named = [...new Set(splitItems(phrases).flatMap(getItemSubjects))];
  const specific = named.filter((product) => !named.some((other) => isKindOf(other, product)));
  const complements = getProducts(phrases).filter((product) => !named.includes(product));
  return {
    subjects: specific.map((subject) => resolveCompound(subject, complements)),
    complements: complements.filter(
      ({ id }) => !specific.some((subject) => findCompound(subject.id, id)),
    ),
  };
}

export function parseTitle(title: string): Phrase[] {
  return parseShortText(tokenize(title).map(normalizeSpelling));
}
