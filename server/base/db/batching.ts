import { setImmediate } from "node:timers/promises";
import { sql, type Placeholder } from "drizzle-orm";
import { onConnection } from "./pool";
import { writtenOnce, type Preparable } from "./sql";
import type { Database } from "./store";

const MOST_AT_ONCE = 32;

type Waiting<In, Out> = { input: In; resolve(output: Out): void; reject(error: unknown): void };

/**
 * Lets calls that arrive together share one statement, and so one commit. They are gathered for as long as each turn
 * of the event loop brings another, and then until a connection is free. So a call that comes alone does not wait, and
 * the busier the store is, the fewer statements it gets. `run` answers in the inputs' order.
 */
export function batched<In, Out>(
  run: (db: Database, inputs: In[]) => Promise<Out[]>,
): (db: Database, input: In) => Promise<Out> {
  const gathering = new WeakMap<Database, Waiting<In, Out>[]>();

  function close(db: Database, batch: Waiting<In, Out>[]): void {
    if (gathering.get(db) === batch) gathering.delete(db);
  }

  async function answer(db: Database, batch: Waiting<In, Out>[]): Promise<void> {
    try {
      const outputs = await onConnection(db, (connection) => {
        close(db, batch);
        const inputs = batch.map(({ input }) => input);
        return run(connection, inputs);
      });
      for (const [at, { resolve }] of batch.entries()) resolve(outputs[at] as Out);
    } catch (error) {
      close(db, batch);
      // One caller's fault must not fail the others.
      if (batch.length > 1) for (const one of batch) await answer(db, [one]);
      else batch[0]?.reject(error);
    }
  }

  async function gather(db: Database, batch: Waiting<In, Out>[]): Promise<void> {
    gathering.set(db, batch);
    for (let seen = 0; seen < batch.length; await setImmediate()) seen = batch.length;
    await answer(db, batch);
  }

  return (db, input) =>
    new Promise((resolve, reject) => {
      const batch = gathering.get(db);
      if (batch && batch.length < MOST_AT_ONCE) batch.push({ input, resolve, reject });
      else void gather(db, [{ input, resolve, reject }]);
    });
}

/** Reads one account's rows, in a statement that it shares with the other accounts that ask meanwhile. */
export function batchedByUser<Row extends { userId: number }>(
  write: (db: Database, userIds: Placeholder) => Preparable<Row[]>,
): (db: Database, userId: number) => Promise<Row[]> {
  const statement = writtenOnce((db) => write(db, sql.placeholder("userIds")));
  return batched(async (db, userIds: number[]) => {
    const rows = await statement(db).execute({ userIds });
    return userIds.map((userId) => rows.filter((row) => row.userId === userId));
  });
}
