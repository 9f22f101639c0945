import type { Round } from "@/shared/contracts/predictions";
import { unique } from "@/shared/lists";
import { lockTime } from "@/shared/rules/lock";
import type { Picks } from "@/shared/rules/points";
import { hasOpened, isLocked, seasonOf } from "@/shared/rules/weekends";
import type { Account } from "@/server/members/accounts/service";
import { remembered, type Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { standingsOf } from "../leaderboards/service";
import { refsOf, titlesById, toRef } from "@/server/catalog/titles/service";
import * as queries from "./queries";
import { liveSlate, voidsOf } from "./slate";
import { correctionsOf, crowdView, predictionView, titlesNamed } from "./views";

/** The part of a round that is the same for everyone. */
type RoundFacts = Pick<Round, "weekendStart" | "openers" | "holdovers" | "voids" | "crowd"> & {
  closed: queries.ClosedRound | undefined;
};

export function roundFacts(ctx: Context, weekend: string): Promise<RoundFacts> {
  return remembered(ctx, `round ${weekend}`, async () => {
    const [closed] = await queries.findClosedRounds(ctx.db, [weekend]);
    const { openers, holdovers } = closed?.slate ?? (await liveSlate(ctx, weekend));
    const titles = await titlesById(
      ctx,
      [...openers, ...holdovers].map(({ id }) => id),
    );
    const named = <T extends { id: number }>(facts: T[]): (T & ReturnType<typeof toRef>)[] =>
      facts.flatMap((fact) => {
        const title = titles.get(fact.id);
        return title ? [{ ...toRef(title), ...fact }] : [];
      });
    return {
      weekendStart: weekend,
      openers: named(openers),
      holdovers: named(holdovers),
      voids: await voidsOf(ctx, weekend, closed?.outcome?.grosses),
      crowd: crowdView(closed?.crowd),
      closed,
    };
  });
}

function isOnSlate({ openers, holdovers }: RoundFacts, titleId: number): boolean {
  return openers.some(({ id }) => id === titleId) || holdovers.some(({ id }) => id === titleId);
}

async function resultOf(
  ctx: Context,
  { closed, weekendStart }: RoundFacts,
  stored?: queries.StoredPrediction,
): Promise<Round["result"]> {
  if (!closed?.outcome) return null;
  const season = seasonOf(weekendStart);
  const standings = stored && (await standingsOf(ctx, stored.userId, [weekendStart, season]));
  return {
    final: closed.final,
    winners: closed.outcome.winners,
    corrections: correctionsOf(closed, unique([...(stored ? titlesNamed(stored) : []), ...closed.outcome.winners])),
    week: standings?.get(weekendStart) ?? null,
    season: standings?.get(season) ?? null,
  };
}

async function roundView(
  ctx: Context,
  facts: RoundFacts,
  timeZone: string,
  stored?: queries.StoredPrediction,
): Promise<Round> {
  const { closed, ...shared } = facts;
  const now = ctx.now();
  const lockAt = stored?.lockAt ?? lockTime(facts.weekendStart, timeZone);
  const named = [
    ...(stored ? titlesNamed(stored) : []),
    ...(closed?.outcome?.winners ?? []),
    ...(facts.crowd?.picks.map((pick) => pick.titleId) ?? []),
  ];
  return {
    ...shared,
    lockAt: lockAt.toISOString(),
    serverTime: now.toISOString(),
    timeZone: stored?.timeZone ?? timeZone,
    open: !closed && !isLocked(lockAt, now) && (Boolean(stored) || hasOpened(facts.weekendStart, now, timeZone)),
    otherTitles: await refsOf(
      ctx,
      named.filter((id) => !isOnSlate(facts, id)),
    ),
    prediction: stored ? predictionView(stored, closed, now) : null,
    result: await resultOf(ctx, facts, stored),
  };
}

export async function roundFor(
  ctx: Context,
  weekend: string,
  player: Account | null,
  guestZone: string,
): Promise<Round> {
  const stored = player ? await queries.findPrediction(ctx.db, weekend, player.id) : undefined;
  return roundView(ctx, await roundFacts(ctx, weekend), player?.timeZone ?? guestZone, stored);
}

function refuseOffSlate(facts: RoundFacts, picks: Picks, savedPick: number | undefined): void {
  const keepsPick = picks.pickNo1 === savedPick && !facts.voids.some(({ titleId }) => titleId === savedPick);
  if (!keepsPick && !isOnSlate(facts, picks.pickNo1)) {
    throw new Refusal(
      "invalid",
      `pickNo1: title ${picks.pickNo1} is neither an opener nor a holdover of this weekend.`,
    );
  }
  const stranger = picks.openings.find((guess) => !facts.openers.some(({ id }) => id === guess.titleId));
  if (stranger) throw new Refusal("invalid", `openings: title ${stranger.titleId} does not open this weekend.`);
}

export async function submitPrediction(ctx: Context, player: Account, weekend: string, picks: Picks): Promise<Round> {
  const { id: userId, timeZone } = player;
  const facts = await roundFacts(ctx, weekend);
  const now = ctx.now();
  const ownLock = lockTime(weekend, timeZone);
  const opened = hasOpened(weekend, now, timeZone);
  // Only an earlier save can excuse these, so the usual submission skips the read.
  const needsExcuse = !opened || isLocked(ownLock, now) || !isOnSlate(facts, picks.pickNo1);
  const earlier = needsExcuse ? await queries.findPrediction(ctx.db, weekend, userId) : undefined;
  const lockAt = earlier?.lockAt ?? ownLock;
  const locked = (): Refusal => new Refusal("locked", `The weekend of ${weekend} is locked.`);

  if (isLocked(lockAt, now)) throw locked();
  if (!opened && !earlier) throw new Refusal("invalid", "Only this week's round and the next are open.");
  refuseOffSlate(facts, picks, earlier?.pickNo1);
  const stored = await queries.savePrediction(ctx.db, {
    weekendStart: weekend,
    userId,
    ...picks,
    lockAt,
    timeZone,
    submittedAt: now,
  });
  if (!stored) throw locked();
  return roundView(ctx, facts, timeZone, stored);
}
