import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory of each PostgreSQL connection. Further statements are planned on every call. */
const MAX_STATEMENT_COUNT = 2000;
/** A statement with more parameters is a bulk write, whose text varies with its row count. */
const MAX_PARAMETER_COUNT = 40;

const namesByText = new Map<string, string>();
let nameCount = 0;

function getStatementName(text: string): string | undefined {
  if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
    namesByText.set(text, `statement_${nameCount++}`);
  }
  return namesByText.get(text);
}

/** Whether a migration by a newer instance changed the columns of a prepared statement. */
export function isStaleStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Runs `query` under a name, so that each connection parses it once and may reuse its plan. */
export async function runPreparedStatement(
  client: pg.Pool | pg.PoolClient,
  query: pg.QueryConfig<unknown[]> | pg.QueryArrayConfig<unknown[]>,
): Promise<pg.QueryResult> {
  try {
    return await client.query({ name: getStatementName(query.text), ...query });
  } catch (error) {
    if (isStaleStatementError(error)) namesByText.clear();
    throw error;
  }
}

/** Gives Kysely connections that prepare its statements. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // A text without parameters may be a migration of several statements.
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        values.length > 0 && values.length <= MAX_PARAMETER_COUNT
          ? runPreparedStatement(client, { text, values })
          : client.query(text, values);
      return {
        // The other overload takes a cursor, which this dialect is not given.
        query: query as unknown as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
  };
}
