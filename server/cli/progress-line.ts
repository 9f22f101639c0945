import { setTimeout } from "node:timers/promises";
import type { Progress } from "@/shared/contracts/imports";

/** A terminal's line is rewritten. A log keeps every line, so it gets fewer. */
const EVERY_MS = process.stderr.isTTY ? 500 : 2000;
const CLEAR_LINE = process.stderr.isTTY ? "\r\x1b[K" : "";
const STAGES: Record<Progress["stage"], string> = { reading: "Reading", checking: "Checking", storing: "Storing" };

/** Shows an import's progress on standard error for as long as the work lasts. */
export async function withProgress<T>(work: Promise<T>, ask: () => Promise<Progress | null>): Promise<T> {
  const over = new AbortController();
  async function follow(): Promise<void> {
    for (;;) {
      await setTimeout(EVERY_MS, null, { signal: over.signal });
      const progress = await ask();
      if (!progress || over.signal.aborted) continue;
      const [done, total] = [progress.done, progress.total].map((count) => count.toLocaleString("en"));
      process.stderr.write(`${CLEAR_LINE}${STAGES[progress.stage]}: ${done} of ${total}${CLEAR_LINE ? "" : "\n"}`);
    }
  }
  // The work's own outcome is the one to report.
  follow().catch(() => undefined);
  return work.finally(() => {
    over.abort();
    process.stderr.write(CLEAR_LINE);
  });
}
