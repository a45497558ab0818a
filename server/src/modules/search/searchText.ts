import type { Timestamp } from '@luumo/contract/common';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { normalizeSpelling } from '../catalogue/spelling';
import { tokenize } from '../catalogue/tokens';
import { isPubliclyListed } from '../listings/visibility';
import { getUncertainTerms, resolveWords, type ResolvedWords } from './queryWords';
import { formatTsquery, type Term } from './terms';

export interface ResolvedText extends ResolvedWords {
  isCorrected: boolean;
}

// MATERIALIZED keeps the GIN plan: for a bare EXISTS the planner expects an early match and scans
// the table, which reads every row when no listing has the term.
const selectListedTerms = prepareQuery(
  (database, bind: BindParameter<{ terms: Term[]; queries: string[]; now: Timestamp }>) =>
    database
      .selectFrom(
        sql<{
          term: Term;
        }>`unnest(${bind('terms', 'text[]')}, ${bind('queries', 'tsquery[]')})`.as<'candidates'>(
          sql`candidates (term, query)`,
        ),
      )
      .select('term')
      .where(
        sql<boolean>`EXISTS (
          WITH matches AS MATERIALIZED (
            SELECT FROM listings
            WHERE search_terms @@ query AND ${isPubliclyListed(bind('now', 'timestamptz'))}
          )
          SELECT FROM matches
        )`,
      ),
);

async function findListedTerms(context: AppContext, terms: Term[]): Promise<Set<Term>> {
  if (terms.length === 0) return new Set();
  const queries = terms.map((term) => formatTsquery([[term]]));
  const rows = await selectListedTerms(context, { terms, queries, now: context.clock.now() });
  return new Set(rows.map(({ term }) => term));
}

/** Corrects and completes each text. It makes one query at most, and none for lexicon words. */
export async function resolveSearchTexts(
  context: AppContext,
  texts: string[],
): Promise<Map<string, ResolvedText>> {
  const searches = texts.map((text) => {
    const typedTokens = tokenize(text);
    return { text, typedTokens, tokens: typedTokens.map(normalizeSpelling) };
  });
  const uncertainTerms = new Set(searches.flatMap(({ tokens }) => getUncertainTerms(tokens)));
  const listedTerms = await findListedTerms(context, [...uncertainTerms]);

  return new Map(
    searches.map(({ text, typedTokens, tokens }) => {
      const words = resolveWords(tokens, listedTerms);
      const isCorrected = words.tokens.some((token, index) => token !== typedTokens[index]);
      return [text, { ...words, isCorrected }];
    }),
  );
}
