import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type pg from 'pg';

import { convertKeys, convertToCamelCase } from './camelCase';
import type { Database } from './connection';
import { runPreparedStatement } from './preparedStatements';

/** Stands for the value `name` in a query. `sqlType` is its PostgreSQL type, such as `uuid`. */
export type BindParameter<Values> = <Name extends keyof Values>(
  name: Name,
  sqlType: string,
) => RawBuilder<Values[Name]>;

export type PreparedQuery<Values, ResultRow> = (
  context: { database: Database; pool: pg.Pool },
  values: Values,
) => Promise<ResultRow[]>;

interface PrepareOptions {
  /** Set to false when the best plan depends on the values. The SQL is still compiled once. */
  reusePlan?: boolean;
}

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

function buildRows({ fields, rows }: pg.QueryArrayResult<unknown[]>): object[] {
  const names = fields.map(({ name }) => convertToCamelCase(name));
  return rows.map((columns) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => {
      row[name] = convertKeys(columns[index]);
    });
    return row;
  });
}

/**
 * Defines a frequent read, which Kysely compiles once per process and PostgreSQL plans once per
 * connection. It runs on the pool, so it must not be called inside a transaction.
 */
export function prepareQuery<Values, ResultRow>(
  buildQuery: (database: Database, bind: BindParameter<Values>) => Compilable<ResultRow>,
  { reusePlan = true }: PrepareOptions = {},
): PreparedQuery<Values, ResultRow> {
  // The subquery hides the value from the planner. Otherwise PostgreSQL keeps planning each call
  // whenever the actual values give a lower estimate than its generic plan.
  const bind: BindParameter<Values> = (name, sqlType) => {
    const parameter = sql<never>`${new Placeholder(name)}::${sql.raw(sqlType)}`;
    return reusePlan ? sql`(SELECT ${parameter})` : parameter;
  };
  let query: CompiledQuery | undefined;

  return async ({ database, pool }, values) => {
    query ??= buildQuery(database, bind).compile();
    const statement = {
      text: query.sql,
      values: query.parameters.map((parameter) =>
        parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
      ),
      rowMode: 'array' as const,
    };
    const result = await (reusePlan
      ? runPreparedStatement(pool, statement)
      : pool.query(statement));
    return buildRows(result) as ResultRow[];
  };
}
