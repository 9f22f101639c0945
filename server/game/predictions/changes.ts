import { randomUUID } from "node:crypto";
import type { VoidReason } from "@/shared/contracts/predictions";
import { groupBy } from "@/shared/lists";
import { voidReasonOf } from "@/shared/rules/slate";
import { addWeeks } from "@/shared/rules/weekends";
import { chartRowsOf } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { notify } from "@/server/members/notifications/service";
import type { TitleRow } from "@/server/catalog/titles/service";
import { playedRounds } from "./closing";
import * as queries from "./queries";
import { liveSlate } from "./slate";

export type ReleaseMove = { film: TitleRow; from: string | null; to: string | null };

async function isCharted(ctx: Context, weekend: string, film: TitleRow): Promise<boolean> {
  return (await chartRowsOf(ctx, "US", weekend)).some((row) => row.titleId === film.id);
}

async function isHoldover(ctx: Context, weekend: string, film: TitleRow): Promise<boolean> {
  return (await liveSlate(ctx, weekend)).holdovers.some(({ id }) => id === film.id);
}

/** Each change is an event of its own, since a film can leave a weekend, return and leave again. */
async function tellPlayers(
  ctx: Context,
  weekend: string,
  film: TitleRow,
  reason: VoidReason | "returned",
): Promise<void> {
  if (!(await queries.isPlayed(ctx.db, weekend)) || (await isCharted(ctx, weekend, film))) return;
  // An opener that comes out a week early is a holdover, and still a good pick.
  const guessesOnly = reason !== "returned" && (await isHoldover(ctx, weekend, film));
  const notice = { kind: "void", details: { weekend, film: film.name, titleId: film.id, reason } } as const;
  await notify(ctx, `void ${randomUUID()}`, notice, queries.playersNaming(weekend, film.id, { guessesOnly }));
}

/** Stores why a film is void in a weekend, and tells its players if that is news. */
async function withdraw(ctx: Context, film: TitleRow, part: Omit<queries.Withdrawal, "titleId">): Promise<void> {
  const earlier = (await queries.findWithdrawals(ctx.db, part.weekendStart)).find(({ titleId }) => titleId === film.id);
  if (earlier && (earlier.reason === part.reason || isOrganisers(earlier))) return;
  await queries.saveWithdrawal(ctx.db, { ...part, titleId: film.id });
  await tellPlayers(ctx, part.weekendStart, film, part.reason);
}

/** An opener that the organiser withdrew stays withdrawn, whatever its date does. */
function isOrganisers({ reason, asHoldover }: queries.Withdrawal): boolean {
  return reason === "withdrawn" && !asHoldover;
}

/** A film that does not open cannot be the next weekend's holdover either, unless a chart shows it playing. */
async function withdrawAsHoldover(ctx: Context, film: TitleRow, opening: string, reason: VoidReason): Promise<void> {
  const weekendStart = addWeeks(opening, 1);
  if ((await isHoldover(ctx, weekendStart, film)) || (await isCharted(ctx, opening, film))) return;
  await withdraw(ctx, film, { weekendStart, reason, asHoldover: true });
}

async function reconsider(ctx: Context, film: TitleRow, withdrawal: queries.Withdrawal): Promise<void> {
  if (isOrganisers(withdrawal)) return;
  const { weekendStart, asHoldover } = withdrawal;
  const reason = voidReasonOf(film, weekendStart, asHoldover);
  if (reason) return withdraw(ctx, film, { weekendStart, reason, asHoldover });
  await queries.deleteWithdrawal(ctx.db, weekendStart, film.id);
  await tellPlayers(ctx, weekendStart, film, "returned");
}

/** Whether each weekend that anyone played is settled. */
async function settledByWeekend(ctx: Context): Promise<Map<string, boolean>> {
  return new Map((await playedRounds(ctx)).map(({ weekend, closed }) => [weekend, closed?.final ?? false]));
}

/** Voids films on the weekends that they left, unless those are settled, and restores any that came back. */
export async function noteReleaseMoves(ctx: Context, moves: ReleaseMove[]): Promise<void> {
  if (moves.length === 0) return;
  const settled = await settledByWeekend(ctx);
  const filmIds = moves.map(({ film }) => film.id);
  const withdrawals = groupBy(await queries.withdrawalsOfFilms(ctx.db, filmIds), ({ titleId }) => titleId);
  for (const { film, from } of moves) {
    for (const withdrawal of withdrawals.get(film.id) ?? [])
      if (!settled.get(withdrawal.weekendStart)) await reconsider(ctx, film, withdrawal);
    if (!from) continue;
    const reason = voidReasonOf(film, from, false);
    if (reason && !settled.get(from)) await withdraw(ctx, film, { weekendStart: from, reason, asHoldover: false });
    const nextReason = voidReasonOf(film, addWeeks(from, 1), true);
    if (nextReason && settled.get(addWeeks(from, 1)) === false) await withdrawAsHoldover(ctx, film, from, nextReason);
  }
}

/** A holdover whose gross someone guessed can be voided too, since its absence holds the weekend. */
export async function voidOpener(ctx: Context, weekend: string, film: TitleRow): Promise<void> {
  const [closed] = await queries.findClosedRounds(ctx.db, [weekend]);
  const { openers } = closed?.slate ?? (await liveSlate(ctx, weekend));
  const already = (await queries.findWithdrawals(ctx.db, weekend)).some(({ titleId }) => titleId === film.id);
  if (!already && !closed?.crowd?.guesses[film.id] && !openers.some(({ id }) => id === film.id)) {
    throw new Refusal("invalid", `${film.name} is not an opener of the weekend of ${weekend}.`);
  }
  if (await isCharted(ctx, weekend, film)) {
    throw new Refusal("invalid", `${film.name} is on the chart of ${weekend}, so it cannot be void.`);
  }
  await withdraw(ctx, film, { weekendStart: weekend, reason: "withdrawn", asHoldover: false });
  const isNextInPlay = (await settledByWeekend(ctx)).get(addWeeks(weekend, 1)) === false;
  if (isNextInPlay && !already) await withdrawAsHoldover(ctx, film, weekend, "withdrawn");
}

/** After `link`: predictions and frozen slates name the right film, and the rounds concerned are settled afresh. */
export async function replaceTitleInRounds(ctx: Context, strayId: number, intoId: number): Promise<void> {
  for (const weekend of await queries.replaceTitle(ctx.db, strayId, intoId)) {
    await queries.updateClosedRound(ctx.db, weekend, { crowd: null, chartDigest: null });
  }
  const relinked = <T extends { id: number }>(facts: T[]): T[] =>
    facts.map((fact) => (fact.id === strayId ? { ...fact, id: intoId } : fact));
  for (const { weekendStart, slate } of await queries.findClosedRounds(ctx.db, await queries.playedWeekends(ctx.db))) {
    if (!slate || ![...slate.openers, ...slate.holdovers].some(({ id }) => id === strayId)) continue;
    await queries.updateClosedRound(ctx.db, weekendStart, {
      slate: { openers: relinked(slate.openers), holdovers: relinked(slate.holdovers) },
    });
  }
}
