import { remembered, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { chartRowsOf } from "@/server/catalog/charts/service";
import { refsOf, titlesById, toRef } from "@/server/catalog/titles/service";
import { checkPremium } from "@/server/members/accounts/premium";
import type { Account } from "@/server/members/accounts/service";
import type { PracticeResult, PracticeRound } from "@/shared/contracts/practice";
import { outcomeOf, type Picks } from "@/shared/rules/points";
import { guessableIds, isMidweek } from "@/shared/rules/slate";
import { weekendOf } from "@/shared/rules/weekends";
import { openingsOn } from "../forecast/history";
import { entryFrom, forecastSlate } from "../forecast/house";
import { outlookFrom } from "../forecast/service";
import { offSlate } from "../predictions/off-slate";
import { liveSlate } from "../predictions/slate";
import { scoreOf, titlesNamed } from "../predictions/views";
import { practiceWeekends, todaysWeekend, yesterdaysWeekend } from "./dealing";

type Slate = Pick<PracticeRound, "openers" | "holdovers">;
type Deal = { round: Omit<PracticeRound, "daily">; house: Picks };

/** Openers come from the chart, so that history with no release dates can be played. Their order gives nothing away. */
async function slateOf(ctx: Context, weekend: string): Promise<Slate> {
  const openings = (await openingsOn(ctx, weekend)).sort((a, b) => (b.theaters ?? 0) - (a.theaters ?? 0));
  const openerIds = openings.map(({ titleId }) => titleId);
  const holdovers = (await liveSlate(ctx, weekend)).holdovers.filter(({ id }) => !openerIds.includes(id));
  const titles = await titlesById(ctx, [...openerIds, ...holdovers.map(({ id }) => id)]);
  return {
    openers: openings.map(({ titleId, theaters }) => {
      const film = found(titles.get(titleId), "title");
      const releaseDate = film.releaseDate && weekendOf(film.releaseDate) === weekend ? film.releaseDate : weekend;
      return { ...toRef(film), releaseDate, theaters, midweek: isMidweek(releaseDate) };
    }),
    holdovers: holdovers.map((facts) => ({ ...toRef(found(titles.get(facts.id), "title")), ...facts })),
  };
}

async function dealOf(ctx: Context, weekend: string | undefined): Promise<Deal> {
  if (!weekend || !(await practiceWeekends(ctx)).includes(weekend))
    throw new Refusal("not_found", "Practice needs a weekend's final US chart, and the chart before it.");
  return remembered(ctx, `practice ${weekend}`, async () => {
    const slate = await slateOf(ctx, weekend);
    const round = await forecastSlate(ctx, weekend, slate);
    const outlook = await outlookFrom(ctx, { weekend, openers: slate.openers, round, revealed: false });
    return {
      round: { weekendStart: weekend, ...slate, outlook },
      house: found(entryFrom(round) ?? undefined, "slate"),
    };
  });
}

export async function practiceRound(ctx: Context, player: Account | null, chosen?: string): Promise<PracticeRound> {
  const todays = await todaysWeekend(ctx);
  const daily = !chosen || chosen === todays;
  if (!daily) await checkPremium(ctx, player);
  return { ...(await dealOf(ctx, chosen ?? todays)).round, daily };
}

export async function scorePractice(
  ctx: Context,
  player: Account | null,
  weekend: string,
  picks: Picks,
): Promise<PracticeResult> {
  // A round begun before midnight can still be finished.
  const isFree = weekend === (await todaysWeekend(ctx)) || weekend === (await yesterdaysWeekend(ctx));
  if (!isFree) await checkPremium(ctx, player);
  const { round, house } = await dealOf(ctx, weekend);
  const fault = offSlate({ ...round, guessable: guessableIds(round, false), voids: [] }, picks, null);
  if (fault) throw new Refusal("invalid", fault);
  const outcome = outcomeOf(await chartRowsOf(ctx, "US", weekend));
  const scored = (entry: Picks): PracticeResult["player"] => ({ pickNo1: entry.pickNo1, ...scoreOf(entry, outcome) });
  return {
    weekendStart: weekend,
    winners: outcome.winners,
    titles: await refsOf(ctx, [...outcome.winners, ...titlesNamed(picks), ...titlesNamed(house)]),
    player: scored(picks),
    house: scored(house),
  };
}
