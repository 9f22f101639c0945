import type { VoidReason } from "@/shared/contracts/predictions";
import { chartRowsOf } from "@/server/catalog/charts/service";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { notify } from "@/server/members/notifications/service";
import type { TitleRow } from "@/server/catalog/titles/service";
import * as queries from "./queries";
import { liveSlate } from "./slate";

export type ReleaseMove = { film: TitleRow; from: string | null; to: string | null };

async function isCharted(ctx: Context, weekend: string, film: TitleRow): Promise<boolean> {
  return (await chartRowsOf(ctx, "US", weekend)).some((row) => row.titleId === film.id);
}

async function withdraw(ctx: Context, weekend: string, film: TitleRow, reason: VoidReason): Promise<void> {
  await queries.saveWithdrawal(ctx.db, { weekendStart: weekend, titleId: film.id, reason });
  if (await isCharted(ctx, weekend, film)) return;
  const notice = { kind: "void", details: { weekend, film: film.name, titleId: film.id, reason } } as const;
  await notify(ctx, `void ${weekend} ${film.id}`, notice, queries.playersNaming(weekend, film.id));
}

/** Voids films on the weekends that they left, unless those are settled, and restores any that came back. */
export async function noteReleaseMoves(ctx: Context, moves: ReleaseMove[]): Promise<void> {
  const rounds = await queries.findClosedRounds(
    ctx.db,
    moves.flatMap(({ from, to }) => [from, to]).filter((day) => day !== null),
  );
  const settled = new Set(rounds.filter((round) => round.final).map((round) => round.weekendStart));
  for (const { film, from, to } of moves) {
    if (from && !settled.has(from)) await withdraw(ctx, from, film, "moved");
    if (to && !settled.has(to)) await queries.deleteMove(ctx.db, to, film.id);
  }
}

export async function voidOpener(ctx: Context, weekend: string, film: TitleRow): Promise<void> {
  const [closed] = await queries.findClosedRounds(ctx.db, [weekend]);
  const { openers } = closed?.slate ?? (await liveSlate(ctx, weekend));
  const already = (await queries.findWithdrawals(ctx.db, weekend)).some(({ titleId }) => titleId === film.id);
  if (!already && !openers.some(({ id }) => id === film.id)) {
    throw new Refusal("invalid", `${film.name} is not an opener of the weekend of ${weekend}.`);
  }
  if (await isCharted(ctx, weekend, film)) {
    throw new Refusal("invalid", `${film.name} is on the chart of ${weekend}, so it cannot be void.`);
  }
  await withdraw(ctx, weekend, film, "withdrawn");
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
