import type { ImportOptions, ImportReport } from "@/shared/contracts/admin";
import { chunks, groupBy } from "@/shared/lists";
import { SPECIALS } from "@/shared/rules/episodes";
import { foldName } from "@/shared/rules/names";
import type { Context } from "../context";
import { ImageSources } from "../images/service";
import type { TitleRow } from "../titles/service";
import { announceMoves, type Move } from "../tv/alerts";
import {
  emptySeasons,
  saveEpisodes,
  storedEpisodes,
  type EpisodeChanges,
  type EpisodeRow,
  type NewEpisode,
} from "../tv/storing";
import { airingOf, readEpisodes, type AnnouncedSeason, type EpisodeRecord } from "./episode-file";
import { matchEpisodes } from "./episode-matching";
import { Problems } from "./problems";
import { overlay } from "./records";
import { withoutRepeats } from "./repeats";
import type { FeedFile } from "./table";
import { TitleIndex } from "./title-index";

const SHOWS_PER_BATCH = 200;
const BLANK_EPISODE = {
  feedKey: null,
  number: null,
  name: null,
  airDate: null,
  airsAt: null,
  timeZone: null,
  runtime: null,
  overview: null,
  still: null,
};

type GivenShow = { title: TitleRow; episodes: EpisodeRecord[]; seasons: number[] };
type GivenEpisode = Partial<EpisodeRow> & { season: number };

const showKey = ({ showId, show }: AnnouncedSeason): string => (showId ? `id ${showId}` : `name ${show}`);

function episodeKey(record: EpisodeRecord): string | null {
  const show = `${record.show}${record.showId ? ` (${record.showId})` : ""}`;
  if (record.id) return `${show} episode id "${record.id}"`;
  return typeof record.number === "number" ? `${show} season ${record.season} episode ${record.number}` : null;
}

async function matchShows(
  ctx: Context,
  episodes: EpisodeRecord[],
  seasons: AnnouncedSeason[],
  report: ImportReport,
): Promise<GivenShow[]> {
  const [episodesByShow, seasonsByShow] = [groupBy(episodes, showKey), groupBy(seasons, showKey)];
  const samples = [...new Map([...seasonsByShow, ...episodesByShow]).values()].map(([first]) => first);
  const index = await TitleIndex.load(
    ctx,
    samples.map(({ showId, show }) => ({ id: showId, name: show })),
  );
  const problems = new Problems();
  const shows = new Map<number, GivenShow>();

  for (const sample of samples) {
    const wanted = { id: sample.showId, name: sample.show };
    const keyed = index.withKey("tv", wanted.id);
    const [match, rival] = keyed ? [keyed] : index.namesakes("tv", wanted);
    if (rival) problems.add(sample.place, "show", `several shows are named "${sample.show}". Give its showId.`);
    const title = match ? index.adopt(match, wanted.id) : index.create("tv", wanted);
    if (!match) report.newTitles.push(`#${title.id} ${title.name}`);
    const known = shows.get(title.id);
    shows.set(title.id, {
      title,
      episodes: (known?.episodes ?? []).concat(episodesByShow.get(showKey(sample)) ?? []),
      seasons: (known?.seasons ?? []).concat(seasonsByShow.get(showKey(sample))?.map(({ season }) => season) ?? []),
    });
  }
  problems.refuseIfAny();
  await index.save(ctx);
  return [...shows.values()];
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
    const fresh: NewEpisode = { ...BLANK_EPISODE, showId: show.id, season: row.season, createdAt: now, updatedAt: now };
    const after = before && overlay(before, row);
    if (!before) added.push(overlay(fresh, row) ?? fresh);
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
  const read = files.map((file) => readEpisodes(file, options, report));
  const episodes = read.flatMap((one) => withoutRepeats(one.episodes, episodeKey, report));
  const shows = await matchShows(
    ctx,
    episodes,
    read.flatMap((one) => one.seasons),
    report,
  );

  for (const batch of chunks(shows, SHOWS_PER_BATCH)) {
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
