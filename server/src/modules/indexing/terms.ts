import { foldText } from '@luumo/contract/text';

const FACET_CODES = {
  product: 'p',
  mention: 'm',
  qualifier: 'q',
  town: 't',
  region: 'r',
  unit: 'u',
  category: 'c',
};

const PREFIX_MARK = '*';

/**
 * A lexeme of `listings.search_terms`: a word's stem, or a facet. It holds no quote or backslash.
 * In a search it may end with PREFIX_MARK.
 */
export type Term = string;

/** Matches a listing that has any one of the terms. */
export type Clause = Term[];

export function createFacetTerm(facet: keyof typeof FACET_CODES, id: string): Term {
  return `#${FACET_CODES[facet]} ${foldText(id)}`;
}

export function createPrefixTerm(prefix: string): Term {
  return prefix + PREFIX_MARK;
}

function formatLexeme(term: Term): string {
  return term.endsWith(PREFIX_MARK) ? `'${term.slice(0, -1)}':*` : `'${term}'`;
}

export function formatTsvector(terms: Term[]): string {
  return terms.map(formatLexeme).join(' ');
}

export function formatTsquery(clauses: Clause[]): string {
  return clauses.map((clause) => `(${clause.map(formatLexeme).join(' | ')})`).join(' & ');
}

/** The in-memory equivalent of `formatTsvector(listingTerms) @@ formatTsquery(clauses)`. */
export function matchesClauses(listingTerms: Term[], clauses: Clause[]): boolean {
  const hasTerm = (term: Term): boolean =>
    term.endsWith(PREFIX_MARK)
      ? listingTerms.some((listingTerm) => listingTerm.startsWith(term.slice(0, -1)))
      : listingTerms.includes(term);
  return clauses.length > 0 && clauses.every((clause) => clause.some(hasTerm));
}
