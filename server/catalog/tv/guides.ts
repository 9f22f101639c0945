import type { PackedGuide } from "@/shared/contracts/guide";
import type { GuideUpdate } from "@/shared/contracts/tv";
import { groupBy } from "@/shared/lists";
import { isOver, outlookOf, showStatus } from "@/shared/rules/episodes";
import { specialsLast, nearbyDates, packEpisode } from "@/shared/rules/guide";
import { fromRuns, toRuns } from "@/shared/rules/id-runs";
import { median } from "@/shared/rules/statistics";
import type { Context } from "@/server/base/context";
import { letOthersRun } from "@/server/base/db/sql";
import { digest } from "@/server/base/secrets";
import { titlesById, toRef, type TitleRow } from "../titles/service";
import * as queries from "./queries";
import { AHEAD_ON_PAGE, toEpisode, toSeason } from "./service";

/** An answer takes no further show once it holds this many episodes, which is about 5 MB. */
const EPISODES_PER_ANSWER = 60_000;
/** Other requests get a turn after this many episodes have been read. */
const EPISODES_PER_READ = 3000;
const REVISION_LENGTH = 12;

type Whole = { guide: PackedGuide; revision: string };
type Pending = { id: number; airDate: string | null };

function packGuide(
  show: TitleRow,
  seasons: queries.SeasonRow[],
  rows: queries.GuideRow[],
  unlisted: Pending[] = [],
): PackedGuide {
  const timeZone = show.timeZone ?? rows[0]?.timeZone ?? null;
  const usualRuntime = show.runtime ?? median(rows.flatMap(({ runtime }) => runtime ?? []));
  return {
    over: isOver(showStatus(show.status)),
    timeZone,
    runtime: usualRuntime && Math.round(usualRuntime),
    seasons: seasons.map(toSeason),
    episodes: rows.map((row) => packEpisode(row, timeZone)),
    comingIds: toRuns(unlisted.filter(({ airDate }) => airDate).map(({ id }) => id)),
    undatedIds: toRuns(unlisted.filter(({ airDate }) => !airDate).map(({ id }) => id)),
  };
}

/** What a show's page opens with: the episodes around today, and the season that they are in. */
export async function openingGuide(ctx: Context, show: TitleRow): Promise<PackedGuide> {
  const now = ctx.now();
  const dates = nearbyDates(now);
  const [seasons, nearbyRows, pending] = await Promise.all([
    queries.seasonsOf(ctx.db, [show.id]),
    queries.nearbyEpisodes(ctx.db, [show.id], dates, AHEAD_ON_PAGE),
    queries.pendingEpisodes(ctx.db, show.id, dates.from),
  ]);
  const nearby = nearbyRows.map((row) => toEpisode(row, show));
  const { next, last } = outlookOf(nearby, { now, timeZone: show.timeZone ?? "UTC" });
  const opening = seasons.find(({ number }) => number === (next ?? last)?.season) ?? specialsLast(seasons)[0];
  const ids = new Set([...fromRuns(opening?.episodeIds ?? []), ...nearby.map(({ id }) => id)]);
  const unlisted = pending.filter(({ id }) => !ids.has(id));
  return packGuide(show, seasons, await queries.guideRows(ctx.db, "id", [...ids]), unlisted);
}

function cacheKey(show: TitleRow): string {
  return `guide ${show.id}`;
}

function* inReads(shows: TitleRow[], sizeOf: (show: TitleRow) => number): Generator<TitleRow[]> {
  let batch: TitleRow[] = [];
  let size = 0;
  for (const show of shows) {
    batch.push(show);
    size += sizeOf(show);
    if (size < EPISODES_PER_READ) continue;
    yield batch;
    batch = [];
    size = 0;
  }
  if (batch.length) yield batch;
}

/** Each show's whole guide. All its followers share one copy, until content changes after `cacheVersion`. */
async function* wholeGuides(ctx: Context, shows: TitleRow[], cacheVersion: number): AsyncGenerator<[TitleRow, Whole]> {
  const unread: TitleRow[] = [];
  for (const show of shows) {
    const kept = ctx.cache?.get<Whole>(cacheKey(show));
    if (kept) yield [show, kept];
    else unread.push(show);
  }
  if (unread.length === 0) return;
  const idsOf = (some: TitleRow[]): number[] => some.map(({ id }) => id);
  const seasons = groupBy(await queries.seasonsOf(ctx.db, idsOf(unread)), ({ showId }) => showId);
  const sizeOf = ({ id }: TitleRow): number => seasons.get(id)?.reduce((sum, one) => sum + one.episodeCount, 0) ?? 0;
  for (const batch of inReads(unread, sizeOf)) {
    const rows = groupBy(await queries.guideRows(ctx.db, "showId", idsOf(batch)), ({ showId }) => showId);
    for (const show of batch) {
      const guide = packGuide(show, seasons.get(show.id) ?? [], rows.get(show.id) ?? []);
      const text = JSON.stringify(guide);
      const whole = { guide, revision: digest(text).slice(0, REVISION_LENGTH) };
      // In memory it takes about three times the room of its text.
      ctx.cache?.put(cacheKey(show), whole, 3 * text.length, cacheVersion);
      yield [show, whole];
    }
    await letOthersRun();
  }
}

/** The shows asked for, each with its guide unless the caller holds that revision. Other ids are left out. */
export async function guideUpdates(
  ctx: Context,
  asked: { id: number; revision?: string }[],
): Promise<{ shows: GuideUpdate[]; more: boolean }> {
  const cacheVersion = ctx.cache?.version ?? 0;
  const held = new Map(asked.map(({ id, revision }) => [id, revision]));
  const titles = await titlesById(ctx, [...held.keys()]);
  const wanted = [...titles.values()].filter(({ kind }) => kind === "tv");
  const shows: GuideUpdate[] = [];
  let episodeCount = 0;
  for await (const [show, { guide, revision }] of wholeGuides(ctx, wanted, cacheVersion)) {
    if (episodeCount >= EPISODES_PER_ANSWER) return { shows, more: true };
    const isHeld = held.get(show.id) === revision;
    shows.push({ show: toRef(show), status: showStatus(show.status), revision, guide: isHeld ? null : guide });
    if (!isHeld) episodeCount += guide.episodes.length;
  }
  return { shows, more: false };
}
