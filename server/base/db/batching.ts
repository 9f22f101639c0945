import { setImmediate } from "node:timers/promises";
import { preparedOnce } from "./sql";
import type { Database } from "./store";

const MOST_AT_ONCE = 32;

type Waiting<In, Out> = { input: In; resolve(output: Out): void; reject(error: unknown): void };

/**
 * Lets calls that arrive together share one statement, and so one commit. They are gathered only for as long as each
 * turn of the event loop brings another, so a call that comes alone does not wait. `run` answers in the inputs' order.
 */
export function batched<In, Out>(
  run: (db: Database, inputs: In[]) => Promise<Out[]>,
): (db: Database, input: In) => Promise<Out> {
  const queueOf = preparedOnce((): Waiting<In, Out>[] => []);

  async function answer(db: Database, batch: Waiting<In, Out>[]): Promise<void> {
    try {
      const outputs = await run(
        db,
        batch.map(({ input }) => input),
      );
      for (const [at, { resolve }] of batch.entries()) resolve(outputs[at] as Out);
    } catch (error) {
      // One caller's fault must not fail the others.
      if (batch.length > 1) for (const one of batch) await answer(db, [one]);
      else batch[0]?.reject(error);
    }
  }

  async function gather(db: Database, queue: Waiting<In, Out>[]): Promise<void> {
    for (let seen = 0; seen < queue.length && queue.length < MOST_AT_ONCE; await setImmediate()) seen = queue.length;
    await answer(db, queue.splice(0));
  }

  return (db, input) =>
    new Promise((resolve, reject) => {
      const queue = queueOf(db);
      if (queue.push({ input, resolve, reject }) === 1) void gather(db, queue);
    });
}
