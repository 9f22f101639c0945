import type { HistoryImport, HistoryQuestion, HistorySummary } from "@/shared/contracts/histories";
import { groupBy } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import { found } from "@/server/base/errors";
import { toRef } from "@/server/catalog/titles/service";
import { currentTitles } from "./matching";
import * as queries from "./queries";

const QUESTIONS_SHOWN = 10;
const WAITING_SHOWN = 50;

function summaryOf(
  { id, state, sources, createdAt, counts }: queries.StoredImport,
  tallies: queries.Tally[],
): HistorySummary {
  const own = tallies.filter(({ importId }) => importId === id);
  const titlesIn = (wanted: queries.Tally["state"]): number => own.find((tally) => tally.state === wanted)?.titles ?? 0;
  return {
    id,
    state,
    sources,
    createdAt: createdAt.toISOString(),
    counts,
    unsureCount: titlesIn("unsure"),
    waitingCount: own.reduce((sum, tally) => sum + tally.waiting, 0),
    progress: titlesIn("ready") ? titlesIn("done") / (titlesIn("done") + titlesIn("ready")) : 1,
  };
}

export async function listImports(ctx: Context, userId: number): Promise<HistorySummary[]> {
  const imports = (await queries.importsOf(ctx.db, userId)).filter(({ state }) => state !== "reading");
  const tallies = await queries.tallies(
    ctx.db,
    imports.map(({ id }) => id),
  );
  return imports.map((stored) => summaryOf(stored, tallies));
}

async function questionsOf(ctx: Context, id: number): Promise<HistoryQuestion[]> {
  const rows = await queries.unsureTitles(ctx.db, id, QUESTIONS_SHOWN);
  const titleOf = await currentTitles(
    ctx,
    rows.flatMap(({ candidates }) => candidates),
  );
  return [...groupBy(rows, ({ key }) => key).values()].map(([{ key, sought, candidates }]) => ({
    key,
    name: sought.name,
    year: sought.year,
    candidates: candidates
      .map(titleOf)
      .map((title) => ({ ...toRef(title), about: title.network ?? title.cast?.slice(0, 2).join(", ") ?? "" })),
  }));
}

export async function importView(ctx: Context, userId: number, id: number): Promise<HistoryImport> {
  const stored = found(await queries.findImport(ctx.db, userId, id), "import");
  const waiting = groupBy(await queries.waitingTitles(ctx.db, id, WAITING_SHOWN), ({ key }) => key);
  return {
    ...summaryOf(stored, await queries.tallies(ctx.db, [id])),
    questions: await questionsOf(ctx, id),
    waiting: [...waiting.values()].map((rows) => ({
      name: rows[0].sought.name,
      year: rows[0].sought.year,
      episodes: rows.reduce((sum, { lacking }) => sum + lacking, 0),
    })),
    remarks: stored.remarks,
  };
}
