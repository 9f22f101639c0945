import type { Answer, Received } from "@/shared/contracts";
import { unique } from "@/shared/lists";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { MOOD_GENRES, TONIGHT_PICKS } from "@/shared/rules/moods";
import { addWeeks } from "@/shared/rules/weekends";
import { checkPremium } from "@/server/members/accounts/premium";
import type { Account } from "@/server/members/accounts/service";
import { latestChart, rowsOfChart } from "../charts/service";
import type { Context } from "@/server/base/context";
import { isShowing, listsOf } from "../details/service";
import { filmsReleased, refsOf, toRef } from "../titles/service";
import * as queries from "./queries";

const RAIL_LENGTH = 20;
const POPULAR_WEEKS = 26;
/** Films this new may not have reached a chart yet. */
const JUST_OPENED_DAYS = 10;

export async function filmLists(ctx: Context): Promise<Answer<"GET /lists">> {
  const today = utcDate(ctx.now());
  const chart = await latestChart(ctx, "US");
  const charted = chart && isShowing(ctx.now(), null, chart.weekendStart) ? await rowsOfChart(ctx, chart) : [];
  const opened = await filmsReleased(ctx, addDays(today, -JUST_OPENED_DAYS), today);
  return {
    nowPlaying: await refsOf(
      ctx,
      unique([...opened.map(({ id }) => id), ...charted.map(({ titleId }) => titleId)]).slice(0, RAIL_LENGTH),
    ),
    popular: chart
      ? (await queries.topGrossing(ctx.db, addWeeks(chart.weekendStart, -POPULAR_WEEKS), RAIL_LENGTH)).map(toRef)
      : [],
    topRated: (await queries.topRated(ctx.db, RAIL_LENGTH)).map(toRef),
    upcoming: (await queries.upcoming(ctx.db, today, RAIL_LENGTH)).map(toRef),
  };
}

/** A guest has no account to hold a home region, so the one that they ask for is taken as it. */
export async function trendingFor(
  ctx: Context,
  account: Account | null,
  asked: string | undefined,
): Promise<Answer<"GET /trending">> {
  const region = asked ?? account?.region ?? "US";
  if (account && region !== account.region) await checkPremium(ctx, account);
  const rows = await listsOf(ctx, "trending", [region]);
  return {
    region,
    titles: await refsOf(
      ctx,
      rows.slice(0, RAIL_LENGTH).map(({ titleId }) => titleId),
    ),
  };
}

export function servicesIn(ctx: Context, region: string): Promise<string[]> {
  return queries.servicesIn(ctx.db, region);
}

export async function picksForTonight(
  ctx: Context,
  { mood, minutes, region, services }: Received<"GET /tonight">["query"],
): Promise<Answer<"GET /tonight">> {
  const rows = await queries.bestFitting(
    ctx.db,
    { genres: MOOD_GENRES[mood], minutes, streaming: { region, services }, today: utcDate(ctx.now()) },
    TONIGHT_PICKS,
  );
  const offers = await queries.streamingOffers(
    ctx.db,
    { region, services },
    rows.map(({ id }) => id),
  );
  const servicesOf = (id: number): string[] =>
    offers.filter(({ titleId }) => titleId === id).map(({ service }) => service);
  return { picks: rows.map((row) => ({ ...toRef(row), runtime: row.runtime, services: servicesOf(row.id) })) };
}
