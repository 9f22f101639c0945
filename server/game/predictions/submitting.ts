import type { Round } from "@/shared/contracts/predictions";
import { lockTime } from "@/shared/rules/lock";
import type { Picks } from "@/shared/rules/points";
import { hasOpened, isLocked, lastLock } from "@/shared/rules/weekends";
import { changeContentAlone, remembered, signal, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import type { Account } from "@/server/members/accounts/service";
import { offSlate } from "./off-slate";
import * as queries from "./queries";
import { roundFacts, roundView } from "./rounds";

type Stored = queries.StoredPrediction;

/** For a prediction that arrived on time and found its round closed. The next settlement counts the round afresh. */
function storeInClosedRound(ctx: Context, row: Stored): Promise<Stored | undefined> {
  return changeContentAlone(ctx, async (inner) => {
    await queries.updateClosedRound(inner.db, row.weekendStart, { crowd: null, chartDigest: null });
    return queries.savePrediction(inner.db, { row, now: ctx.now(), evenIfClosed: true });
  });
}

/** Returns the prediction that stands afterwards, or nothing if this one came too late. */
async function store(ctx: Context, row: Stored): Promise<Stored | undefined> {
  const saved = await queries.savePrediction(ctx.db, { row, now: ctx.now(), evenIfClosed: false });
  if (saved?.newTo) signal(ctx, saved.newTo, "leagues");
  if (saved) return saved;
  const standing = await queries.findPrediction(ctx.db, row.weekendStart, row.userId);
  if (standing && isLocked(standing.lockAt, row.submittedAt)) return undefined;
  if (standing && standing.submittedAt > row.submittedAt && standing.submittedAt <= ctx.now()) return standing;
  // The round is closed. If by our clock it cannot be, that clock is behind, and is no witness that this came on time.
  return isLocked(lastLock(row.weekendStart), ctx.now()) ? storeInClosedRound(ctx, row) : undefined;
}

/** The lock is judged at `arrivedAt`, however long the store then takes. */
export async function submitPrediction(
  ctx: Context,
  { id: userId, timeZone }: Account,
  weekend: string,
  picks: Picks,
  arrivedAt = ctx.now(),
): Promise<Round> {
  const facts = await roundFacts(ctx, weekend);
  const ownLock = lockTime(weekend, timeZone);
  const opened = hasOpened(weekend, arrivedAt, timeZone);
  // Only an earlier save can excuse these, so the usual submission skips the read.
  const needsExcuse = !opened || isLocked(ownLock, arrivedAt) || offSlate(facts, picks, null);
  const earlier = needsExcuse ? await queries.findPrediction(ctx.db, weekend, userId) : undefined;
  const lockAt = earlier?.lockAt ?? ownLock;
  const locked = (): Refusal => new Refusal("locked", `The weekend of ${weekend} is locked.`);

  if (isLocked(lockAt, arrivedAt)) throw locked();
  if (!opened && !earlier) throw new Refusal("invalid", "Only this week's round and the next are open.");
  const fault = needsExcuse && offSlate(facts, picks, earlier ?? null);
  if (fault) throw new Refusal("invalid", fault);
  if (facts.holdoverGuesses)
    await remembered(ctx, `holdover guesses fixed ${weekend}`, () => queries.fixHoldoverGuesses(ctx.db, weekend));
  const stored = await store(ctx, {
    weekendStart: weekend,
    userId,
    ...picks,
    lockAt,
    timeZone,
    submittedAt: arrivedAt,
  });
  if (!stored) throw locked();
  return roundView(ctx, facts, timeZone, stored);
}
