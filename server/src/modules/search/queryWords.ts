import { findCompletions, type Completion } from '../catalogue/completion';
import { isContentWord, parseShortText } from '../catalogue/phrases';
import { findCorrections } from '../catalogue/spelling';
import type { Token } from '../catalogue/tokens';
import { createPrefixTerm, type Term } from '../indexing/terms';

const MIN_PREFIX_LENGTH = 3;

export interface ResolvedWords {
  /** The finished words, with their typos corrected. */
  tokens: Token[];
  /** The unfinished ending of the search, which `completions` or `prefix` stands for. */
  unfinishedTokens: Token[];
  completions: Completion[];
  prefix?: Term;
}

/** Returns the words that the lexicon lacks. A word with a digit is always taken as typed. */
function getUnknownTokens(tokens: Token[]): Token[] {
  return parseShortText(tokens)
    .flatMap((phrase) => (phrase.type === 'word' ? phrase.tokens : []))
    .filter(({ folded }) => !/\d/.test(folded));
}

/** Returns the terms that resolveWords may look up in its `listedTerms`. */
export function getUncertainTerms(tokens: Token[]): Term[] {
  const isCompleted = splitUnfinishedEnding(tokens, new Set()).completions.length > 0;
  return getUnknownTokens(tokens).flatMap((token) =>
    token === tokens.at(-1) && !isCompleted && findCorrections(token).length > 0
      ? [token.stem, createPrefixTerm(token.folded)]
      : [token.stem],
  );
}

/** Prefers the correction that forms a name with its neighbours, as in "poulet de chiar". */
function correctToken(token: Token, index: number, tokens: Token[]): Token {
  const countPhrases = (word: Token): number => parseShortText(tokens.with(index, word)).length;
  const corrections = findCorrections(token);
  return (
    corrections.sort((first, second) => countPhrases(first) - countPhrases(second))[0] ?? token
  );
}

function splitUnfinishedEnding(tokens: Token[], listedTerms: ReadonlySet<Term>): ResolvedWords {
  const finished = { tokens, unfinishedTokens: [], completions: [] };
  const lastToken = tokens.at(-1);
  if (!lastToken) return finished;
  const isInitial = /^[a-z]$/.test(lastToken.folded) && isContentWord(lastToken);
  if (!isInitial && !getUnknownTokens(tokens).includes(lastToken)) return finished;

  const { startIndex, completions } = findCompletions(tokens);
  const continuesName = startIndex < tokens.length - 1;
  if (!continuesName && listedTerms.has(lastToken.stem)) return finished;
  if (completions.length > 0 && (continuesName || !isInitial)) {
    const unfinishedTokens = tokens.slice(startIndex);
    return { tokens: tokens.slice(0, startIndex), unfinishedTokens, completions };
  }

  const prefix = createPrefixTerm(lastToken.folded);
  const isPrefix =
    lastToken.folded.length >= MIN_PREFIX_LENGTH &&
    (listedTerms.has(prefix) || findCorrections(lastToken).length === 0);
  return isPrefix
    ? { tokens: tokens.slice(0, -1), unfinishedTokens: [lastToken], completions: [], prefix }
    : finished;
}

/**
 * Decides what each word outside the lexicon is, in this order: a word that public listings have
 * (`listedTerms`), the beginning of a name or of such a word, or a typo.
 */
export function resolveWords(tokens: Token[], listedTerms: ReadonlySet<Term>): ResolvedWords {
  const words = splitUnfinishedEnding(tokens, listedTerms);
  const typos = getUnknownTokens(words.tokens).filter(({ stem }) => !listedTerms.has(stem));
  return {
    ...words,
    tokens: words.tokens.map((token, index) =>
      typos.includes(token) ? correctToken(token, index, words.tokens) : token,
    ),
  };
}
