import { DAY_MS } from "@/shared/rules/calendar";
import { inTransaction, signal, type Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import { found, loggable, Refusal } from "@/server/base/errors";
import { addStep, askForLacking, undoStep, withdrawAnswered } from "./adding";
import { currentTitles, matchTitles } from "./matching";
import { DEEDS_PER_STEP, NO_COUNTS, Planner } from "./planning";
import * as queries from "./queries";

/** How long a request works before it answers. The job does the rest. */
const REQUEST_MS = 1000;
const JOB_MS = 40_000;
const MOST_ASKED_FOR = 5000;

type Owned = { id: number; userId: number };

/** A transaction in which none of the account's imports changes. Gives undefined if this one is gone. */
function inTurn<T>(
  ctx: Context,
  { id, userId }: Owned,
  work: (ctx: Context, stored: queries.StoredImport) => Promise<T>,
): Promise<T | undefined> {
  return inTransaction(ctx, async (inner) => {
    await queries.lockImportsOf(inner.db, userId);
    const stored = await queries.findImport(inner.db, userId, id);
    return stored && work(inner, stored);
  });
}

async function step(ctx: Context, stored: queries.StoredImport): Promise<boolean> {
  if (stored.state === "undoing") return undoStep(ctx, stored);
  if (stored.state !== "adding") return false;
  try {
    return await inTransaction(ctx, (inner) => addStep(inner, stored));
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== "too_large") throw error;
    await queries.updateImport(ctx.db, stored.id, { state: "full" });
    return false;
  }
}

/** Each step is stored whole, so any request or server can take over. Returns whether the work is finished. */
async function workUntil(ctx: Context, owned: Owned, deadline = performance.now() + REQUEST_MS): Promise<boolean> {
  while (await inTurn(ctx, owned, step)) {
    if (performance.now() > deadline) return false;
    await letOthersRun();
  }
  return true;
}

/** Looks again for a page of the rows that wait. Returns the last one's position, if there may be more. */
async function lookAgain(
  ctx: Context,
  { id, userId, state }: queries.StoredImport,
  after: number,
): Promise<number | undefined> {
  if (state !== "adding" && state !== "done") return undefined;
  const page = await queries.openTitles(ctx.db, id, after, DEEDS_PER_STEP);
  const changed = page.flatMap(({ nowSeen, ...row }) =>
    nowSeen === row.lastSeen ? [] : { ...row, lastSeen: nowSeen },
  );
  const rows = changed.length ? await matchTitles(ctx, changed) : [];
  await queries.saveTitles(ctx.db, rows);
  await withdrawAnswered(ctx, userId, rows);
  if (rows.some((row) => row.state === "ready")) await queries.updateImport(ctx.db, id, { state: "adding" });
  return page[DEEDS_PER_STEP - 1]?.position;
}

async function lookAgainForAll(ctx: Context, owned: Owned): Promise<void> {
  // Cleared first, so that a change which comes meanwhile sets it again.
  await queries.updateImport(ctx.db, owned.id, { isStale: false });
  let next: number | undefined = -1;
  while (next !== undefined) {
    const after: number = next;
    next = await inTurn(ctx, owned, (inner, stored) => lookAgain(inner, stored, after));
  }
}

export async function addHistory(ctx: Context, owned: Owned): Promise<void> {
  await inTurn(ctx, owned, async (inner, { id, userId, state }) => {
    if (state === "full") await queries.updateImport(inner.db, id, { state: "adding" });
    if (state !== "preview") return;
    await queries.updateImport(inner.db, id, { state: "adding", counts: NO_COUNTS, isStale: true });
    await askForLacking(inner, userId, await queries.waitingTitles(inner.db, id, MOST_ASKED_FOR));
  });
  await workUntil(ctx, owned);
}

export async function answerQuestion(ctx: Context, owned: Owned, key: string, titleId: number | null): Promise<void> {
  await inTurn(ctx, owned, async (inner, { id, userId, state, counts }) => {
    const asked = await queries.unsureWithKey(inner.db, id, key);
    if (!asked[0]) return;
    const { candidates } = asked[0];
    const titleOf = await currentTitles(inner, candidates);
    if (titleId)
      found(
        candidates.find((candidate) => titleOf(candidate).id === titleId),
        "namesake",
      );
    const rows = asked.map((row): queries.StoredTitle => ({ ...row, titleId, state: titleId ? "ready" : "waiting" }));
    if (state === "preview") await new Planner(userId, counts).preview(inner, rows);
    else await askForLacking(inner, userId, rows);
    await queries.saveTitles(inner.db, rows);
    await queries.updateImport(inner.db, id, { counts, state: state === "done" ? "adding" : state });
  });
  await workUntil(ctx, owned);
}

/** Returns whether it is finished. */
export async function undoHistory(ctx: Context, owned: Owned): Promise<boolean> {
  await inTurn(ctx, owned, ({ db }, { id, state }) =>
    state === "preview" ? queries.deleteImports(db, [id]) : queries.updateImport(db, id, { state: "undoing" }),
  );
  return workUntil(ctx, owned);
}

/** Finishes the imports that their users left, and adds the rows whose titles have arrived. */
export async function continueHistories(ctx: Context, forMs = JOB_MS): Promise<void> {
  const deadline = performance.now() + forMs;
  await queries.deletePreviewsBefore(ctx.db, new Date(+ctx.now() - DAY_MS));
  for (const owned of await queries.unfinishedImports(ctx.db)) {
    try {
      if (owned.isStale) await lookAgainForAll(ctx, owned);
      await workUntil(ctx, owned, deadline);
    } catch (error) {
      ctx.log.error(loggable(error), "a history could not be continued");
    }
    signal(ctx, [owned.userId], "imports");
    if (performance.now() > deadline) return;
  }
}

export async function applyWaitingHistories(ctx: Context): Promise<void> {
  await queries.markStale(ctx.db);
  await continueHistories(ctx, REQUEST_MS);
}
