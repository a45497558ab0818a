import { PRODUCTS } from '@luumo/contract/products/catalogue';
import type { Suggestion, SuggestionsQuery } from '@luumo/contract/search';

import { findCompletions } from './completion';
import { buildProductSummary } from './products';
import { findCorrections, normalizeSpelling } from './spelling';
import { formatTokens, tokenize, type Token } from './tokens';

const MAX_SUGGESTIONS = 8;

function correctLastToken(tokens: Token[]): Token[] {
  if (findCompletions(tokens).completions.length > 0) return tokens;
  const [correction] = tokens.slice(-1).flatMap(findCorrections);
  return correction ? tokens.with(-1, correction) : tokens;
}

/** Completes the end of `q` with product names, one for each product. */
export function listSuggestions({ q, language }: SuggestionsQuery): Suggestion[] {
  const tokens = correctLastToken(tokenize(q).map(normalizeSpelling));
  const { startIndex, completions } = findCompletions(tokens);
  const leadingText = formatTokens(tokens.slice(0, startIndex));

  return completions
    .flatMap(({ name, meaning, addedWordCount }) => {
      if (meaning.type !== 'product') return [];
      const { product } = meaning;
      const languagePenalty = product.names[language].includes(name) ? 0 : 1;
      return [{ name, product, penalty: 2 * addedWordCount + languagePenalty }];
    })
    .sort(
      (first, second) =>
        first.penalty - second.penalty ||
        PRODUCTS.indexOf(first.product) - PRODUCTS.indexOf(second.product),
    )
    .filter(
      ({ product }, index, all) => all.findIndex((item) => item.product === product) === index,
    )
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name, product }) => ({
      text: `${leadingText} ${name}`.trim(),
      product: buildProductSummary(product),
    }));
}
