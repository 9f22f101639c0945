import { groupBy } from "@/shared/lists";
import { SPECIALS } from "@/shared/rules/episodes";
import { foldName } from "@/shared/rules/names";
import { titlesById } from "@/server/catalog/titles/service";
import {
  blankEpisode,
  storedEpisodes,
  storedSeasons,
  type EpisodeChanges,
  type EpisodeRow,
  type NewEpisode,
} from "@/server/catalog/tv/storing";
import { inBatches, type GroupLimit } from "../batches";
import { Problems } from "../formats/problems";
import { each } from "../formats/rows";
import { Input } from "../input";
import { keyAfter, matchEpisodes } from "../matching/episode-matching";
import { matchMentions, type Mention } from "../matching/mentions";
import { imageKey } from "../storing/changes";
import { isSame, overlay, overlayFeed } from "../storing/overlay";
import { airingOf, isBare, openEpisodes, type EpisodeFeed, type EpisodeRecord } from "./episode-file";
import type { Import, Importer } from "./importer";
import { withoutRepeats } from "./repeats";

const SHOW_LIMIT: GroupLimit = { rows: 20_000, what: "for one show" };
const SHOW_FIELDS = new Set(["show", "showId", "showImdbId", "showTvdbId", "showTmdbId"] as const);
const NEEDS_ZONE =
  "it has a time but no zone. Add --set timeZone=America/New_York, or import the show with its zone first.";
/** Matching reads all of a show's stored episodes, however few rows the file has for it. */
const STORED_PER_STEP = 5000;

type GivenShow = { id: number; name: string; timeZone: string | null; episodes: EpisodeRecord[]; seasons: number[] };

function mentionOf({ place, show, showId, showImdbId, showTvdbId, showTmdbId }: EpisodeRecord): Mention {
  return {
    kinds: ["tv"],
    place,
    wanted: { name: show, id: showId, imdbId: showImdbId, tvdbId: showTvdbId, tmdbId: showTmdbId },
  };
}

/** Nested seasons with no episodes. */
function emptySeasonsIn({ childless }: EpisodeFeed): EpisodeRecord[] {
  return [...each(childless)].flatMap(({ record, row }) => {
    const season = record.season ?? (row.parents.length > 1 ? (row.parents[0] as { number?: unknown }).number : null);
    const isSeason = typeof season === "number" && Number.isInteger(season) && season >= 0 && season < 1e5;
    return record.show && isSeason ? { ...record, season } : [];
  });
}

function episodeKey({ id, season, number }: EpisodeRecord): string | null {
  if (id) return `episode id "${id}"`;
  return typeof number === "number" ? `season ${season} episode ${number}` : null;
}

/** Within a file a key must not be given twice. Across files, the later one has the last word. */
function latestRows({ report }: Import, show: string, files: EpisodeRecord[][]): EpisodeRecord[] {
  const keyOf = (record: EpisodeRecord): string | null => {
    const key = episodeKey(record);
    return key && `${show} ${key}`;
  };
  const rows = files.flatMap((records) =>
    withoutRepeats(
      records.filter((record) => !isBare(record)),
      keyOf,
      report,
    ),
  );
  const identity = (record: EpisodeRecord): string =>
    episodeKey(record) ?? `${foldName(record.name ?? "")} ${record.airDate} ${record.place.line}`;
  return files.length > 1 ? [...new Map(rows.map((record) => [identity(record), record])).values()] : rows;
}

const isAddedByHand = (episode: EpisodeRow): boolean => episode.feedValues?.season === null;

/** The episode as its feed last gave it, without the hand edits. */
function asFed(episode: EpisodeRow): EpisodeRow {
  if (!episode.feedValues || isAddedByHand(episode)) return episode;
  const fed = { ...episode, ...episode.feedValues };
  return { ...fed, airsAt: fed.airsAt && new Date(fed.airsAt) };
}

/** A date and a time go together, so a feed that moves either ends the hand edit of both. */
function updated(stored: EpisodeRow, given: Partial<EpisodeRow>): EpisodeRow | null {
  const fed = asFed(stored);
  const hasMoved =
    given.airDate !== undefined && !(isSame(given.airDate, fed.airDate) && isSame(given.airsAt, fed.airsAt));
  if (!stored.feedValues || !hasMoved) return overlayFeed(stored, given);
  const { airDate: _airDate, airsAt: _airsAt, ...feedValues } = stored.feedValues;
  return overlayFeed<EpisodeRow>({ ...stored, feedValues }, given);
}

function valuesOf(
  record: EpisodeRecord,
  show: GivenShow,
  fed: EpisodeRow | undefined,
  problems: Problems,
): Partial<EpisodeRow> {
  const { id, number, name, timeZone, runtime, overview } = record;
  const airing = airingOf(record, (timeZone === undefined ? fed?.timeZone : timeZone) ?? show.timeZone, fed);
  if (airing === "needs a zone") problems.add(record.place, "timeZone", NEEDS_ZONE);
  const season = record.season ?? fed?.season;
  if (season === undefined)
    problems.add(record.place, "season", `${show.name} has no episode "${id}", so its season is needed.`);
  const isNumbered = typeof (number === undefined ? fed?.number : number) === "number";
  return {
    feedKey: keyAfter(fed?.feedKey, id),
    season: isNumbered ? season : SPECIALS,
    number,
    name,
    timeZone,
    runtime,
    overview,
    still: imageKey(record.still),
    ...(airing === "needs a zone" ? {} : airing),
  };
}

function planShow(job: Import, show: GivenShow, stored: EpisodeRow[]): Omit<EpisodeChanges, "showIds" | "announced"> {
  const { ctx, options, report } = job;
  const now = ctx.now();
  const rows = show.episodes.map((record) => {
    const { id, season, number, name, airDate, timeZone } = record;
    const airing = stored.length ? airingOf(record, timeZone ?? show.timeZone) : "needs a zone";
    const day = airing === "needs a zone" ? airDate : airing.airDate;
    return { record, feedKey: id, season: number === null ? SPECIALS : season, number, name, airDate: day };
  });
  rows.sort((a, b) => (a.season ?? 0) - (b.season ?? 0) || (a.number ?? 0) - (b.number ?? 0));
  const matches = matchEpisodes(rows, stored.map(asFed), options.replace);
  const unlisted = new Map(stored.map((episode) => [episode.id, episode]));
  const problems = new Problems();
  const blank = blankEpisode(show.id, now);
  const added: NewEpisode[] = [];
  const changed: EpisodeRow[] = [];
  for (const row of rows) {
    const fed = matches.get(row);
    const given = valuesOf(row.record, show, fed, problems);
    const after = fed && updated(unlisted.get(fed.id) as EpisodeRow, given);
    if (fed) unlisted.delete(fed.id);
    else added.push(overlay(blank, given) ?? blank);
    if (after) changed.push({ ...after, updatedAt: now });
  }
  problems.refuseIfAny();

  const removedIds = options.replace
    ? [...unlisted.values()].filter((one) => !isAddedByHand(one)).map(({ id }) => id)
    : [];
  if (rows.some((row) => row.number === undefined && row.season !== SPECIALS && !matches.has(row)))
    report.warnings.push(
      `${show.name}: no column gives episode numbers, so the new ones are specials. Name it with --map number=COLUMN`,
    );
  report.created += added.length;
  report.changed += changed.length;
  report.removed += removedIds.length;
  report.unchanged += matches.size - changed.length;
  return { added, changed, removedIds };
}

type Seasons = Awaited<ReturnType<typeof storedSeasons>>;

async function planShows(job: Import, shows: GivenShow[], seasons: Seasons, rowsPerStep: number): Promise<void> {
  const stored = await storedEpisodes(
    job.ctx,
    shows.map(({ id }) => id).filter((id) => seasons.has(id)),
  );
  const plans = shows.flatMap((show) => {
    const changes = planShow(job, show, stored.get(show.id) ?? []);
    const known = seasons.get(show.id) ?? [];
    const empty = known.filter(({ episodeCount }) => episodeCount === 0).map(({ number }) => number);
    const announced = job.options.replace ? show.seasons : [...show.seasons, ...empty];
    const seasonsDiffer =
      empty.some((number) => !announced.includes(number)) ||
      announced.some((number) => !known.some((season) => season.number === number));
    const rows = changes.added.length + changes.changed.length + changes.removedIds.length + Number(seasonsDiffer);
    return rows ? { ...changes, show, rows, announced: announced.map((number) => ({ showId: show.id, number })) } : [];
  });
  const episodes: EpisodeChanges = {
    showIds: plans.map(({ show }) => show.id),
    added: plans.flatMap((plan) => plan.added),
    changed: plans.flatMap((plan) => plan.changed),
    removedIds: plans.flatMap((plan) => plan.removedIds),
    announced: plans.flatMap((plan) => plan.announced),
  };
  const images = plans.flatMap(({ show }) => show.episodes.flatMap(({ still }) => still ?? []));
  // A few rows for long shows still make a whole step, since their seasons are counted afresh.
  const recounted = plans.reduce((sum, { show }) => sum + (stored.get(show.id)?.length ?? 0), 0);
  const rows = plans.reduce((sum, plan) => sum + plan.rows, 0);
  await job.plan.add({ images, episodes }, Math.max(rows, (rowsPerStep * recounted) / STORED_PER_STEP), rowsPerStep);
}

function* byStoredSize(shows: GivenShow[], seasons: Seasons): Generator<GivenShow[]> {
  let run: GivenShow[] = [];
  let episodes = 0;
  for (const show of shows) {
    run.push(show);
    episodes += (seasons.get(show.id) ?? []).reduce((sum, season) => sum + season.episodeCount, 0);
    if (episodes < STORED_PER_STEP && show !== shows.at(-1)) continue;
    yield run;
    run = [];
    episodes = 0;
  }
}

export const importEpisodes: Importer = async (job, files) => {
  const input = await Input.open(job, files, openEpisodes);
  // These are numbered after the rows.
  const emptySeasons = input.files.flatMap(({ feed }) => emptySeasonsIn(feed));
  const mentionAt = (row: number): Mention =>
    mentionOf(
      row < input.length ? input.readSome(row, SHOW_FIELDS) : (emptySeasons[row - input.length] as EpisodeRecord),
    );
  const showIds = await matchMentions(
    job,
    input.length + emptySeasons.length,
    mentionAt,
    "Give its showId, or its year as in Name (2024).",
  );

  for await (const batch of inBatches(job, showIds, input.rowsPerStep, SHOW_LIMIT)) {
    const rowsByShow = groupBy(batch, (row) => showIds[row] as number);
    const storedIds = [...rowsByShow.keys()].filter((id) => !job.plan.isNewTitle(id));
    const titles = await titlesById(job.ctx, storedIds);
    const shows = [...rowsByShow].map(([id, rows]): GivenShow => {
      const byFile = input.read(rows.filter((row) => row < input.length));
      const bare = [
        ...byFile.flat().filter(isBare),
        ...rows.flatMap((row) => (row < input.length ? [] : (emptySeasons[row - input.length] ?? []))),
      ];
      const { name = byFile[0]?.[0]?.show ?? `#${id}`, timeZone = null } = titles.get(id) ?? {};
      return {
        id,
        name,
        timeZone,
        episodes: latestRows(job, name, byFile),
        seasons: bare.flatMap(({ season }) => season ?? []),
      };
    });
    const seasons = await storedSeasons(job.ctx, storedIds);
    for (const some of byStoredSize(shows, seasons)) await planShows(job, some, seasons, input.rowsPerStep);
  }
};
