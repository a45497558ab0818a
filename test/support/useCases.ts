import type { Stack } from '../../dev/stack';

/** Runs a use case of the form `(transaction, ...args, now)` in a transaction of its own. */
export function runUseCase({ app, clock }: Stack, execute, ...args: unknown[]) {
  return app.context.database
    .transaction()
    .execute((transaction) => execute(transaction, ...args, clock.now()));
}
