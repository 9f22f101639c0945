import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";

import { SPECIALS } from "@/shared/rules/episodes";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import { ImageSources } from "@/server/catalog/images/service";
import type { TitleRow } from "@/server/catalog/titles/service";
import { announceMoves, type Move } from "@/server/catalog/tv/alerts";
import {
  emptySeasons,
  saveEpisodes,
  storedEpisodes,
  type EpisodeChanges,
  type EpisodeRow,
  type NewEpisode,
} from "@/server/catalog/tv/storing";
import { airingOf, isBare, listShows, type EpisodeRecord, type ListedShow } from "./episode-file";
import { matchEpisodes } from "../matching/episode-matching";
import { Problems } from "../formats/problems";
import { advance, ROWS_PER_STEP } from "../progress";
import { overlay, recordOf } from "../records";
import { withoutRepeats } from "./repeats";
import type { FeedFile } from "../formats/rows";
import { TitleIndex } from "../matching/title-index";

const SHOWS_PER_BATCH = 200;

type MatchedShow = { title: TitleRow; listings: ListedShow[]; rowCount: number };
type GivenShow = { title: TitleRow; episodes: EpisodeRecord[]; seasons: number[] };
type GivenEpisode = Partial<EpisodeRow> & { season: number };

function episodeKey(record: EpisodeRecord): string | null {
  const show = `${record.show}${record.showId ? ` (${record.showId})` : ""}`;
  if (record.id) return `${show} episode id "${record.id}"`;
  return typeof record.number === "number" ? `${show} season ${record.season} episode ${record.number}` : null;
}

async function matchShows(ctx: Context, listed: ListedShow[], report: ImportReport): Promise<MatchedShow[]> {
  const index = await TitleIndex.load(
    ctx,
    listed.map(({ showId, show }) => ({ id: showId, name: show })),
  );
  const problems = new Problems();
  const shows = new Map<number, MatchedShow>();
  for (const listing of listed) {
    const wanted = { id: listing.showId, name: listing.show };
    const keyed = index.withKey("tv", wanted.id);
    const [match, rival] = keyed ? [keyed] : index.namesakes("tv", wanted);
    if (rival) problems.add(listing.place, "show", `several shows are named "${listing.show}". Give its showId.`);
    const title = match ? index.adopt(match, wanted.id) : index.create("tv", wanted);
    if (!match) report.newTitles.push(`#${title.id} ${title.name}`);
    const { listings = [], rowCount = 0 } = shows.get(title.id) ?? {};
    shows.set(title.id, {
      title,
      listings: [...listings, listing],
      rowCount: [...listing.rows.values()].reduce((count, rows) => count + rows.length, rowCount),
    });
  }
  problems.refuseIfAny();
  await index.save(ctx);
  return [...shows.values()];
}

function* inBatches(shows: MatchedShow[]): Generator<MatchedShow[]> {
  let [start, rows] = [0, 0];
  for (const [at, show] of shows.entries()) {
    rows += show.rowCount;
    if (rows < ROWS_PER_STEP && at + 1 - start < SHOWS_PER_BATCH && at + 1 < shows.length) continue;
    yield shows.slice(start, at + 1);
    [start, rows] = [at + 1, 0];
  }
}

function readShows(shows: MatchedShow[], report: ImportReport): GivenShow[] {
  const problems = new Problems();
  const read = shows.map(({ title, listings }) => ({
    title,
    listings,
    byFile: listings.flatMap(({ rows }) =>
      [...rows].map(([feed, all]) => all.map((at) => recordOf(feed.at(at), problems))),
    ),
  }));
  problems.refuseIfAny();
  return read.map(({ title, listings, byFile }) => ({
    title,
    episodes: byFile.flatMap((records) =>
      withoutRepeats(
        records.filter((record) => !isBare(record)),
        episodeKey,
        report,
      ),
    ),
    seasons: [
      ...listings.flatMap(({ seasons }) => seasons),
      ...byFile
        .flat()
        .filter(isBare)
        .map(({ season }) => season),
    ],
  }));
}

function givenEpisodes({ title, episodes }: GivenShow, images: ImageSources, report: ImportReport): GivenEpisode[] {
  const problems = new Problems();
  // Across files, the later one has the last word.
  const latest = new Map(
    episodes.map((record) => [
      record.id ?? episodeKey(record) ?? `${foldName(record.name ?? "")} ${record.airDate} ${record.place.line}`,
      record,
    ]),
  );
  const given = [...latest.values()].map((record) => {
    const { id, number, name, timeZone, runtime, overview } = record;
    const airing = airingOf(record, timeZone ?? title.timeZone);
    if (airing === "needs a zone")
      problems.add(
        record.place,
        "timeZone",
        "it has a time but no zone. Add --set timeZone=America/New_York, or import the show with its zone first.",
      );
    const season = typeof number === "number" ? record.season : SPECIALS;
    return {
      feedKey: id ?? undefined,
      season,
      number,
      name,
      timeZone,
      runtime,
      overview,
      still: images.keyFor(record.still),
      ...(airing === "needs a zone" ? {} : airing),
    };
  });
  problems.refuseIfAny();
  if (episodes.length > 1 && episodes.every((record) => record.number === undefined)) {
    report.warnings.push(
      `${title.name}: no column gives episode numbers, so all are specials. Name it with --map number=COLUMN`,
    );
  }
  return given.sort((a, b) => a.season - b.season || (a.number ?? 0) - (b.number ?? 0));
}

function newEpisode(showId: number, row: GivenEpisode, now: Date): NewEpisode {
  const {
    season,
    feedKey = null,
    number = null,
    name = null,
    airDate = null,
    airsAt = null,
    timeZone = null,
    runtime = null,
    overview = null,
    still = null,
  } = row;
  return {
    showId,
    season,
    feedKey,
    number,
    name,
    airDate,
    airsAt,
    timeZone,
    runtime,
    overview,
    still,
    createdAt: now,
    updatedAt: now,
  };
}

function planShow(
  show: TitleRow,
  given: GivenEpisode[],
  stored: EpisodeRow[],
  replace: boolean,
  now: Date,
): EpisodeChanges & { moves: Move[] } {
  const matches = matchEpisodes(given, stored, replace);
  const added: NewEpisode[] = [];
  const moves: Move[] = [];
  for (const row of given) {
    const before = matches.get(row);

    const after = before && overlay(before, row);
    if (!before) added.push(newEpisode(show.id, row, now));
    else if (after) moves.push({ before, after: { ...after, updatedAt: now } });
  }
  const kept = new Set(matches.values());
  const removedIds = replace ? stored.filter((episode) => !kept.has(episode)).map(({ id }) => id) : [];
  return { added, changed: moves.map(({ after }) => after), removedIds, moves };
}

export async function importEpisodes(
  ctx: Context,
  files: FeedFile[],
  options: ImportOptions,
  report: ImportReport,
): Promise<void> {
  const shows = await matchShows(ctx, await listShows(ctx, files, options, report), report);
  for (const matched of inBatches(shows)) {
    await advance(ctx, "storing", report.created + report.changed + report.unchanged, report.rows);
    const batch = readShows(matched, report);
    const ids = batch.map(({ title }) => title.id);
    const stored = await storedEpisodes(ctx, ids);
    const images = new ImageSources();
    const plans = batch.map((show) => {
      const given = givenEpisodes(show, images, report);
      const plan = planShow(show.title, given, stored.get(show.title.id) ?? [], options.replace, ctx.now());
      report.created += plan.added.length;
      report.changed += plan.changed.length;
      report.removed += plan.removedIds.length;
      report.unchanged += given.length - plan.added.length - plan.changed.length;
      return { show, ...plan };
    });
    const announced = batch.flatMap(({ title, seasons }) => seasons.map((number) => ({ showId: title.id, number })));
    const changes = {
      added: plans.flatMap((plan) => plan.added),
      changed: plans.flatMap((plan) => plan.changed),
      removedIds: plans.flatMap((plan) => plan.removedIds),
    };
    await images.save(ctx);
    await saveEpisodes(
      ctx,
      ids,
      changes,
      options.replace ? announced : [...announced, ...(await emptySeasons(ctx, ids))],
    );
    for (const { show, moves } of plans) await announceMoves(ctx, show.title, moves);
  }
}
