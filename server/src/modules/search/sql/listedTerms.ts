import type { Timestamp } from '@luumo/contract/common';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { AppContext } from '../../../context';
import { prepareQuery, type BindParameter } from '../../../database/preparedQuery';
import { isPubliclyListed } from '../../listings/visibility';
import { formatTsquery, type Term } from '../../indexing/terms';

/**
 * MATERIALIZED keeps the GIN plan: for a bare EXISTS the planner expects an early match and scans
 * the table, which reads every row when no listing matches.
 */
export function hasPublicMatch(
  tsquery: Expression<unknown>,
  now: Expression<Timestamp>,
): Expression<SqlBool> {
  return sql`EXISTS (
    WITH term_matches AS MATERIALIZED (
      SELECT FROM listings WHERE search_terms @@ ${tsquery} AND ${isPubliclyListed(now)}
    )
    SELECT FROM term_matches
  )`;
}

const selectListedTerms = prepareQuery(
  (database, bind: BindParameter<{ terms: Term[]; queries: string[]; now: Timestamp }>) => {
    const rows = sql<{ term: Term }>`
      unnest(${bind('terms', 'text[]')}, ${bind('queries', 'tsquery[]')})`;
    return database
      .selectFrom(rows.as<'candidates'>(sql`candidates (term, query)`))
      .select('term')
      .where(hasPublicMatch(sql`query`, bind('now', 'timestamptz')));
  },
);

/** Returns those of `terms` that a public listing has. */
export async function findListedTerms(context: AppContext, terms: Term[]): Promise<Set<Term>> {
  if (terms.length === 0) return new Set();
  const queries = terms.map((term) => formatTsquery([[term]]));
  const rows = await selectListedTerms(context, { terms, queries, now: context.clock.now() });
  return new Set(rows.map(({ term }) => term));
}
