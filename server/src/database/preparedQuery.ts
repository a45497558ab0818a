import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type pg from 'pg';

import { convertKeys, convertToCamelCase } from './camelCase';
import type { Database, Transaction } from './connection';
import { runPreparedStatement } from './preparedStatements';

/**
 * Stands for the value `name` in a query, or for NULL if it is undefined. `sqlType` is its
 * PostgreSQL type, such as `uuid`.
 */
export type BindParameter<Values> = <Name extends keyof Values>(
  name: Name,
  sqlType: string,
) => RawBuilder<Exclude<Values[Name], undefined>>;

type QueryBuilder<Values, ResultRow> = (
  database: Database,
  bind: BindParameter<Values>,
) => Compilable<ResultRow>;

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

function bindDirectly(name: PropertyKey, sqlType: string): RawBuilder<never> {
  return sql`${new Placeholder(name)}::${sql.raw(sqlType)}`;
}

/**
 * The subquery hides the value from the planner. Otherwise PostgreSQL keeps planning each call
 * whenever the actual values give a lower estimate than its generic plan.
 */
function bindInSubquery(name: PropertyKey, sqlType: string): RawBuilder<never> {
  return sql`(SELECT ${bindDirectly(name, sqlType)})`;
}

function fillPlaceholders<Values>({ parameters }: CompiledQuery, values: Values): unknown[] {
  return parameters.map((parameter) =>
    parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
  );
}

/**
 * Defines a frequent read, which Kysely compiles once per process and PostgreSQL plans once per
 * connection. It runs on the pool, so it must not be called inside a transaction.
 */
export function prepareQuery<Values, ResultRow>(
  buildQuery: QueryBuilder<Values, ResultRow>,
  { reusePlan = true }: PrepareOptions = {},
): PreparedQuery<Values, ResultRow> {
  let query: CompiledQuery | undefined;
  return async ({ database, pool }, values) => {
    query ??= buildQuery(database, reusePlan ? bindInSubquery : bindDirectly).compile();
    const statement = {
      text: query.sql,
      values: fillPlaceholders(query, values),
      rowMode: 'array' as const,
    };
    const result = await (reusePlan
      ? runPreparedStatement(pool, statement)
      : pool.query(statement));
    return buildRows(result) as ResultRow[];
  };
}

/** Defines a frequent statement of a transaction, which Kysely compiles once per process. */
export function prepareTransactionQuery<Values, ResultRow>(
  buildQuery: QueryBuilder<Values, ResultRow>,
): (transaction: Transaction, values: Values) => Promise<ResultRow[]> {
  let query: CompiledQuery<ResultRow> | undefined;
  return async (transaction, values) => {
    query ??= buildQuery(transaction, bindDirectly).compile();
    const parameters = fillPlaceholders(query, values);
    return (await transaction.executeQuery<ResultRow>({ ...query, parameters })).rows;
  };
}
