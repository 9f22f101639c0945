import type { Round } from "@/shared/contracts/predictions";
import { unique } from "@/shared/lists";
import { lockTime } from "@/shared/rules/lock";
import { guessableIds } from "@/shared/rules/slate";
import { hasOpened, isLocked } from "@/shared/rules/weekends";
import type { Account } from "@/server/members/accounts/service";
import { remembered, type Context } from "@/server/base/context";
import { isArchived } from "@/server/catalog/charts/archive";
import { latestChart } from "@/server/catalog/charts/service";
import { hasPremium } from "@/server/members/accounts/premium";
import { totalsAfter } from "../leaderboards/periods";
import { standingsOf } from "../leaderboards/standings";
import { refsOf, titlesById, toRef } from "@/server/catalog/titles/service";
import { houseIn } from "./house";
import * as queries from "./queries";
import { isSlateIn, liveSlate, takesHoldoverGuesses, voidsOf } from "./slate";
import { correctionsOf, crowdView, predictionView, titlesNamed } from "./views";

/** The part of a round that is the same for everyone. */
type RoundFacts = Pick<
  Round,
  "weekendStart" | "openers" | "holdovers" | "slateIn" | "guessable" | "voids" | "crowd" | "held"
> & {
  closed: queries.ClosedRound | undefined;
  holdoverGuesses: boolean;
  /** Whether the chart behind the holdovers, and the weekend's own, are in Premium's archive. */
  archived: { holdovers: boolean; result: boolean };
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
    const holdoverGuesses = await takesHoldoverGuesses(ctx, weekend);
    const chartBefore = await latestChart(ctx, "US", weekend);
    return {
      weekendStart: weekend,
      openers: named(openers),
      holdovers: named(holdovers),
      slateIn: openers.length > 0 || (await isSlateIn(ctx, weekend)),
      guessable: guessableIds({ openers, holdovers }, holdoverGuesses),
      voids: await voidsOf(ctx, weekend, closed?.outcome?.grosses),
      crowd: crowdView(closed?.crowd),
      held: closed?.held ?? null,
      closed,
      holdoverGuesses,
      archived: {
        holdovers: await isArchived(ctx, "US", chartBefore?.weekendStart),
        result: await isArchived(ctx, "US", weekend),
      },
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
  const season = totalsAfter(weekendStart);
  const standings = stored && (await standingsOf(ctx, stored.userId, [weekendStart, season]));
  return {
    final: closed.final,
    winners: closed.outcome.winners,
    corrections: correctionsOf(closed, unique([...(stored ? titlesNamed(stored) : []), ...closed.outcome.winners])),
    week: standings?.get(weekendStart) ?? null,
    season: standings?.get(season) ?? null,
  };
}

export async function roundView(
  ctx: Context,
  facts: RoundFacts,
  timeZone: string,
  stored?: queries.StoredPrediction,
): Promise<Round> {
  const { closed, holdoverGuesses: _rule, archived: _gate, ...shared } = facts;
  const house = closed || stored ? await houseIn(ctx, facts.weekendStart) : null;
  const now = ctx.now();
  const lockAt = stored?.lockAt ?? lockTime(facts.weekendStart, timeZone);
  const named = [
    ...(stored ? titlesNamed(stored) : []),
    ...(house ? titlesNamed(house) : []),
    ...(closed?.outcome?.winners ?? []),
    ...(facts.held ? [...facts.held.missing, ...facts.held.doubtful] : []),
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
    house,
    result: await resultOf(ctx, facts, stored),
  };
}

/** A round without the figures that only Premium's archive gives. A player's own result stays whole. */
function withoutArchive(round: Round, { archived }: RoundFacts): Round {
  const holdovers = round.holdovers.map((holdover) => ({ ...holdover, lastGrossUsd: null, changePct: null }));
  const result = round.result && { ...round.result, corrections: [] };
  return {
    ...round,
    ...(archived.holdovers && { holdovers }),
    ...(archived.result && !round.prediction && { house: null, result }),
  };
}

export async function roundFor(
  ctx: Context,
  weekend: string,
  player: Account | null,
  guestZone: string,
): Promise<Round> {
  const stored = player ? await queries.findPrediction(ctx.db, weekend, player.id) : undefined;
  const facts = await roundFacts(ctx, weekend);
  const round = await roundView(ctx, facts, player?.timeZone ?? guestZone, stored);
  return (await hasPremium(ctx, player)) ? round : withoutArchive(round, facts);
}
