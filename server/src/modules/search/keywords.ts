import type { Product } from '@luumo/contract/products/catalogue';

import type { Completion } from '../catalogue/completion';
import { isContentWord, parseShortText, type Phrase } from '../catalogue/phrases';
import { hasKinds, isKindOf } from '../catalogue/products';
import { getProductRoles, getProducts, type ProductRoles } from '../catalogue/subjects';
import { formatTokens, tokenize, type Token } from '../catalogue/tokens';
import type { ResolvedWords } from './queryWords';
import { createFacetTerm, type Clause } from '../indexing/terms';

/** A listing matches if it offers one of `productIds`, when there are any, and meets every clause. */
export interface Keywords {
  productIds: string[];
  clauses: Clause[];
  /** The words that are searched for. */
  text: string;
}

function isNumber({ type, tokens }: Phrase): boolean {
  return type === 'word' && tokens.every(({ folded }) => /^\d+$/.test(folded));
}

/** Whether the phrase is the number of "50 kg" or "100 poulets", which selects no listing. */
function isAmount(phrase: Phrase, index: number, phrases: Phrase[]): boolean {
  if (!isNumber(phrase)) return false;
  const nextType = phrases.slice(index).find((other) => !isNumber(other))?.type;
  return nextType === 'unit' || nextType === 'product';
}

function getClauses(phrase: Phrase, { complements }: ProductRoles): Clause[] {
  const stems = phrase.tokens.map(({ stem }) => stem);
  switch (phrase.type) {
    case 'product':
      return complements.includes(phrase.product)
        ? [[createFacetTerm('mention', phrase.product.id)]]
        : [];
    case 'qualifier':
    case 'town':
    case 'region':
      return [[createFacetTerm(phrase.type, phrase.id)]];
    case 'word':
      return [stems];
    default:
      return [];
  }
}

/** For a search that has only units and filler words. */
function getLiteralClauses(phrase: Phrase): Clause[] {
  const unitTerms = phrase.type === 'unit' ? [createFacetTerm('unit', phrase.id)] : [];
  return phrase.tokens.filter(isContentWord).map(({ stem }) => [stem, ...unitTerms]);
}

/** "pom" may be "pomme" or "pomme de terre", but "cassa" is no "cassava flour". */
function selectLikelyCompletions(completions: Completion[]): Completion[] {
  const getCategoryId = ({ meaning }: Completion): string | undefined =>
    meaning.type === 'product' ? meaning.product.categoryId : undefined;
  const shortest = completions.filter(({ addedWordCount }) => addedWordCount === 0);
  const categoryIds = shortest.map(getCategoryId);
  return shortest.length > 0
    ? completions.filter((completion) => categoryIds.includes(getCategoryId(completion)))
    : completions;
}

/** Returns the subjects of the searches that the product completions would give. */
function getCompletedSubjects({ tokens, completions }: ResolvedWords): Product[] {
  const productNames = completions.filter(({ meaning }) => meaning.type === 'product');
  const subjects = selectLikelyCompletions(productNames).flatMap(({ name, meaning }) =>
    tokens.length === 0 && meaning.type === 'product'
      ? [meaning.product]
      : getProductRoles(parseShortText([...tokens, ...tokenize(name)])).subjects,
  );
  const unique = [...new Set(subjects)];
  return unique.filter((subject) => !unique.some((other) => isKindOf(subject, other)));
}

function getCompletedClause(completions: Completion[]): Clause {
  return completions.flatMap(({ meaning }) =>
    meaning.type === 'qualifier' || meaning.type === 'town' || meaning.type === 'region'
      ? [createFacetTerm(meaning.type, meaning.id)]
      : [],
  );
}

export function buildKeywords(words: ResolvedWords): Keywords {
  const allPhrases = parseShortText(words.tokens);
  const phrases = allPhrases.filter((phrase, index) => !isAmount(phrase, index, allPhrases));
  const roles = getProductRoles(phrases);
  const clauses = phrases.flatMap((phrase) => getClauses(phrase, roles));
  if (words.prefix) clauses.push([words.prefix]);

  // An unfinished word is a product in "tom", but a town or a qualifier in "tomate ba".
  let { subjects } = roles;
  const completedClause = getCompletedClause(words.completions);
  const prefersClause = completedClause.length > 0 && getProducts(phrases).length > 0;
  const completedSubjects = prefersClause ? [] : getCompletedSubjects(words);
  if (completedSubjects.length > 0) subjects = completedSubjects;
  else if (completedClause.length > 0) clauses.push(completedClause);

  const isEmpty = subjects.length === 0 && clauses.length === 0;
  return {
    productIds: subjects.map(({ id }) => id),
    clauses: isEmpty ? allPhrases.flatMap(getLiteralClauses) : clauses,
    text: formatTokens([...words.tokens, ...words.unfinishedTokens]),
  };
}

/**
 * Returns the same search without the details that sellers often leave unsaid, or undefined if it
 * has none. The product, the places and the words outside the lexicon always remain.
 */
export function buildRelaxedKeywords(words: ResolvedWords): Keywords | undefined {
  const phrases = parseShortText(words.tokens);
  const { subjects, complements } = getProductRoles(phrases);
  const isDetail = (phrase: Phrase): boolean =>
    phrase.type === 'qualifier' ||
    (phrase.type === 'product' && complements.includes(phrase.product) && !subjects.some(hasKinds));
  if (subjects.length === 0 || !phrases.some(isDetail)) return undefined;

  const tokens: Token[] = phrases
    .filter(({ type }) => ['product', 'town', 'region', 'word'].includes(type))
    .filter((phrase) => !isDetail(phrase) && !isNumber(phrase))
    .flatMap((phrase) => phrase.tokens);
  return buildKeywords({ ...words, tokens });
}

export function getAllClauses({ productIds, clauses }: Keywords): Clause[] {
  const productClause = productIds.map((id) => createFacetTerm('product', id));
  return productClause.length > 0 ? [productClause, ...clauses] : clauses;
}
