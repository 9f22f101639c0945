import type { Market } from "@/shared/contracts/catalog";
import { addDays, localDate, utcDate } from "@/shared/rules/calendar";
import { morningOf } from "@/shared/rules/zones";
import { finalTotalBefore } from "../charts/service";
import type { Context } from "@/server/base/context";
import { cinemaReleases, listsOf } from "../details/service";
import { notify, notifyOnce } from "@/server/members/notifications/service";
import { listers, placesOfListers } from "@/server/members/sync/service";
import { filmsReleased, titleOf, titlesById } from "../titles/service";

const MILESTONES: Record<Market, number[]> = { US: [100e6, 250e6, 500e6], WW: [500e6, 1e9, 2e9] };
/** A chart older than this is history, and importing it tells no one. */
const NEWS_DAYS = 14;

/** On the morning that a listed film opens in the user's region, or in the US where it has no local date. */
export async function sendReleaseAlerts(ctx: Context): Promise<void> {
  const now = ctx.now();
  const [from, to] = [addDays(utcDate(now), -1), addDays(utcDate(now), 1)];
  const ids = [...(await filmsReleased(ctx, from, to)).map(({ id }) => id), ...(await cinemaReleases(ctx, from, to))];
  for (const { id, name, releaseDate } of (await titlesById(ctx, ids)).values()) {
    const places = await placesOfListers(ctx, id);
    const releases = places.length ? await listsOf(ctx, "releases", [id]) : [];
    for (const { zone, region } of places) {
      const date = releases.find(({ country, type }) => country === region && type === "cinema")?.date ?? releaseDate;
      if (date !== localDate(now, zone) || +now < morningOf(date, zone)) continue;
      await notifyOnce(
        ctx,
        `release ${id} ${date}`,
        `${zone} ${region}`,
        { kind: "release", details: { titleId: id, name } },
        listers(id, { zone, region }),
      );
    }
  }
}

type Total = { titleId: number; totalGross: number | null };

/** The highest milestone that each film passed with this final chart. */
export async function announceMilestones(ctx: Context, market: Market, weekend: string, rows: Total[]): Promise<void> {
  if (weekend < addDays(utcDate(ctx.now()), -NEWS_DAYS)) return;
  for (const { titleId, totalGross } of rows) {
    const usd = MILESTONES[market].findLast((milestone) => milestone <= (totalGross ?? 0));
    if (!usd || usd <= (await finalTotalBefore(ctx, titleId, market, weekend))) continue;
    const details = { titleId, name: (await titleOf(ctx, titleId)).name, market, usd };
    await notify(ctx, `milestone ${titleId} ${market} ${usd}`, { kind: "milestone", details }, listers(titleId));
  }
}
