import type { Timestamp } from '@luumo/contract/common';
import { sql, type Expression } from 'kysely';

import type { AppContext } from '../../../context';
import { prepareQuery, type BindParameter } from '../../../database/preparedQuery';
import { isPubliclyListed } from '../../listings/visibility';
import { formatTsquery, type Term } from '../../indexing/terms';

const MAX_EXAMPLE_COUNT = 20_000;

/**
 * A listing that last had each term. Checking that one row, which every lookup does, spares the
 * GIN index from collecting all the listings of a common word.
 */
const exampleIdsByTerm = new Map<Term, string>();

/**
 * MATERIALIZED keeps the GIN plan: for a bare LIMIT the planner expects an early match and scans
 * the table, which reads every row when no listing matches.
 */
export function selectPublicMatchId(
  tsquery: Expression<unknown>,
  now: Expression<Timestamp>,
): Expression<string | null> {
  return sql`(
    WITH term_matches AS MATERIALIZED (
      SELECT id FROM listings WHERE search_terms @@ ${tsquery} AND ${isPubliclyListed(now)}
    )
    SELECT id FROM term_matches LIMIT 1
  )`;
}

interface TermLookup {
  terms: Term[];
  queries: string[];
  exampleIds: (string | null)[];
  now: Timestamp;
}

const selectExamples = prepareQuery((database, bind: BindParameter<TermLookup>) => {
  const now = bind('now', 'timestamptz');
  const rows = sql<{ term: Term }>`unnest(
    ${bind('terms', 'text[]')}, ${bind('queries', 'tsquery[]')}, ${bind('exampleIds', 'uuid[]')}
  )`;
  // Outside WHERE, the conditions cannot draw the planner to another index.
  const validExampleId = sql`(
    SELECT CASE WHEN search_terms @@ query AND ${isPubliclyListed(now)} THEN id END
    FROM listings WHERE id = example_id
  )`;
  const listingId = sql<string | null>`
    coalesce(${validExampleId}, ${selectPublicMatchId(sql`query`, now)})`;
  return database
    .selectFrom(rows.as<'candidates'>(sql`candidates (term, query, example_id)`))
    .select(['term', listingId.as('listingId')]);
});

/** Returns those of `terms` that a public listing has. */
export async function findListedTerms(context: AppContext, terms: Term[]): Promise<Set<Term>> {
  if (terms.length === 0) return new Set();
  const rows = await selectExamples(context, {
    terms,
    queries: terms.map((term) => formatTsquery([[term]])),
    exampleIds: terms.map((term) => exampleIdsByTerm.get(term) ?? null),
    now: context.clock.now(),
  });
  if (exampleIdsByTerm.size >= MAX_EXAMPLE_COUNT) exampleIdsByTerm.clear();
  for (const { term, listingId } of rows) {
    if (listingId) exampleIdsByTerm.set(term, listingId);
    else exampleIdsByTerm.delete(term);
  }
  return new Set(rows.filter(({ listingId }) => listingId).map(({ term }) => term));
}

/** Only a hint for choosing a query: the listing may have changed since. */
export function wasTermListed(term: Term): boolean {
  return exampleIdsByTerm.has(term);
}
