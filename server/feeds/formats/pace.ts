import { setImmediate } from "node:timers/promises";

const BUSY_MS = 10;

/** Visits every item, and lets waiting requests in whenever it has been busy for a while. */
export async function visitEach<T>(items: Iterable<T>, visit: (item: T, index: number) => unknown): Promise<void> {
  let restAt = performance.now() + BUSY_MS;
  let index = 0;
  for (const item of items) {
    visit(item, index);
    index += 1;
    if (performance.now() < restAt) continue;
    await setImmediate();
    restAt = performance.now() + BUSY_MS;
  }
}

const SLICE_BYTES = 64 * 1024;

export function* slicesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) yield bytes.subarray(start, start + SLICE_BYTES);
}
