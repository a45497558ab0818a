import { normalizeSpelling } from '../catalogue/spelling';
import { tokenize } from '../catalogue/tokens';
import { buildKeywords, buildRelaxedKeywords, type Keywords } from './keywords';
import { getUncertainTerms, resolveWords } from './queryWords';
import type { Term } from '../indexing/terms';

export interface ParsedText {
  keywords: Keywords;
  relaxedKeywords: Keywords | undefined;
  isCorrected: boolean;
  isCompleted: boolean;
  /** The text may mean something else if a public listing has one of these. */
  uncertainTerms: Term[];
}

const MAX_CACHED_TEXTS = 20_000;

/** Depends on the lexicon alone, so it cannot go stale. */
const defaultParsesByText = new Map<string, ParsedText>();

function parseText(text: string, listedTerms: ReadonlySet<Term>): ParsedText {
  const typedTokens = tokenize(text);
  const tokens = typedTokens.map(normalizeSpelling);
  const words = resolveWords(tokens, listedTerms);
  return {
    keywords: buildKeywords(words),
    relaxedKeywords: buildRelaxedKeywords(words),
    isCorrected: words.tokens.some((token, index) => token !== typedTokens[index]),
    isCompleted: words.completions.length > 0,
    uncertainTerms: getUncertainTerms(tokens),
  };
}

/** Parses `text` as if no listing had any of its uncertain terms. */
export function getDefaultParse(text: string): ParsedText {
  const cached = defaultParsesByText.get(text);
  if (cached) return cached;
  if (defaultParsesByText.size >= MAX_CACHED_TEXTS) defaultParsesByText.clear();
  const parsed = parseText(text, new Set());
  defaultParsesByText.set(text, parsed);
  return parsed;
}

export function parseSearchText(text: string, listedTerms: ReadonlySet<Term>): ParsedText {
  const parsed = getDefaultParse(text);
  return parsed.uncertainTerms.some((term) => listedTerms.has(term))
    ? parseText(text, listedTerms)
    : parsed;
}
