import type { ImportOptions, ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import { utcDate } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";
import { openingWeekend, WIDE_THEATERS } from "@/shared/rules/slate";
import type { Context } from "@/server/base/context";
import { ImageSources } from "@/server/catalog/images/service";
import { noteReleaseMoves, type ReleaseMove } from "@/server/game/predictions/changes";
import type { TitleRow } from "@/server/catalog/titles/service";
import type { Fields } from "../formats/columns";
import { date } from "../formats/dates";
import { describePlace, Problems } from "../formats/problems";
import { openList, overlay, readRecords, type FeedRecord } from "../records";
import { withoutRepeats } from "./repeats";
import type { FeedFile } from "../formats/rows";
import { candidatesFor, roughYear, TitleIndex } from "../matching/title-index";
import * as read from "../formats/values";

const FIELDS = {
  name: { read: read.text, required: true, aliases: "title movie film movietitle moviename filmtitle show showname" },
  id: { read: read.key, aliases: "key titleid movieid filmid showid movieurl" },
  kind: { read: read.titleKind, inherits: true, aliases: "mediatype" },
  year: { read: read.year, aliases: "releaseyear" },
  releaseDate: {
    read: date,
    inherits: true,
    aliases: "usreleasedate usrelease release released opens openingdate premiered firstairdate date",
  },
  theaters: { read: read.nonZero(read.count), aliases: "theatres thtrs theatercount theatrecount screens locations" },
  wide: { read: read.isWide, inherits: true, aliases: "widerelease iswide" },
  status: { read: read.text },
  network: { read: read.text, aliases: "networkname channel" },
  timeZone: { read: read.timeZone, aliases: "tz zone countrytimezone" },
  overview: { read: read.prose, aliases: "summary description synopsis plot extract" },
  runtime: { read: read.minutes, aliases: "minutes length duration" },
  genres: { read: read.list, aliases: "genre genresname" },
  cast: { read: read.list, aliases: "actors stars starring castname castpersonname" },
  poster: { read: read.image, aliases: "posterurl image imageurl imageoriginal thumbnail" },
  backdrop: { read: read.image, aliases: "backdropurl" },
  language: { read: read.text, aliases: "originallanguage" },
  budget: { read: read.nonZero(read.money) },
  certificate: { read: read.text },
  series: { read: read.text },
} satisfies Fields;

type TitleRecord = FeedRecord<typeof FIELDS>;

function valuesOf(
  { place: _place, id: _id, kind: _kind, ...record }: TitleRecord,
  images: ImageSources,
): Partial<TitleRow> {
  return {
    ...record,
    foldedName: foldName(record.name),
    poster: images.keyFor(record.poster),
    backdrop: images.keyFor(record.backdrop),
  };
}

/** Pairs rows with stored titles, each title at most once: keys first, then exact matches, then the same year, then the rest. */
function matchTitles(
  index: TitleIndex,
  values: Map<TitleRecord, Partial<TitleRow>>,
  today: string,
  report: ImportReport,
): Map<TitleRecord, TitleRow> {
  const matches = new Map<TitleRecord, TitleRow>();
  const claimed = new Set<number>();
  const problems = new Problems();
  const free = (record: TitleRecord): TitleRow[] =>
    candidatesFor(index, record.kind ?? "movie", record, today).filter(({ id }) => !claimed.has(id));
  const passes: ((record: TitleRecord) => TitleRow | undefined)[] = [
    (record) => index.withKey(record.kind ?? "movie", record.id),
    (record) => free(record).find((title) => !overlay(title, values.get(record) ?? {})),
    (record) => {
      const [title, rival] = free(record);
      return title && !rival && record.year === roughYear(title) ? title : undefined;
    },
    (record) => {
      const titles = free(record);
      const doubt = `"${record.name}" could be ${titles.map(({ id }) => `#${id}`).join(" or ")}`;
      if (titles.length > 1 && (record.id || record.year))
        report.warnings.push(`${describePlace(record.place)}: ${doubt}, so it is kept as a title of its own`);
      else if (titles.length > 1) problems.add(record.place, null, `${doubt}. Give its id or year.`);
      return titles.length === 1 ? titles[0] : undefined;
    },
  ];
  for (const pass of passes) {
    for (const record of values.keys()) {
      const title = matches.has(record) ? undefined : pass(record);
      if (!title) continue;
      matches.set(record, title);
      claimed.add(title.id);
    }
  }
  problems.refuseIfAny();
  return matches;
}

function warnOfOddities(records: TitleRecord[], report: ImportReport): void {
  const keyless = records.filter((record) => !record.id);
  for (const twins of groupBy(keyless, (one) => `${one.kind} ${foldName(one.name)} ${one.year}`).values()) {
    const places = twins.map(({ place }) => describePlace(place)).join(" and ");
    if (twins.length > 1)
      report.warnings.push(`${places}: different rows named "${twins[0].name}" were kept as separate titles`);
  }
  const unsure = records.filter(
    (one) => (one.kind ?? "movie") === "movie" && one.releaseDate && !one.theaters && (one.wide ?? null) === null,
  );
  if (unsure.length) {
    report.warnings.push(
      `${unsure.length} dated films give neither wide nor theaters. A film is an opener only with wide=yes or ${WIDE_THEATERS}+ theaters`,
    );
  }
}

export async function importTitles(
  ctx: Context,
  files: FeedFile[],
  options: ImportOptions,
  report: ImportReport,
): Promise<void> {
  for (const file of files) {
    const all = await readRecords(ctx, await openList(file, FIELDS, options, report));
    const records = withoutRepeats(all, ({ id, kind }) => (id ? `${kind ?? "movie"} id "${id}"` : null), report);

    warnOfOddities(records, report);

    const images = new ImageSources();
    const values = new Map(records.map((record) => [record, valuesOf(record, images)]));
    const index = await TitleIndex.load(ctx, records);
    const matches = matchTitles(index, values, utcDate(ctx.now()), report);
    const moves: ReleaseMove[] = [];
    for (const [record, given] of values) {
      const stored = matches.get(record);
      const base = stored ? index.adopt(stored, record.id) : index.create(record.kind ?? "movie", record);
      const changed = overlay(base, given);
      report[!stored ? "created" : changed ? "changed" : "unchanged"] += 1;
      if (!changed) continue;
      index.put(changed);
      const [from, to] = [openingWeekend(base), openingWeekend(changed)];
      if (stored?.kind === "movie" && from !== to) moves.push({ film: changed, from, to });
    }
    await images.save(ctx);
    await index.save(ctx);
    await noteReleaseMoves(ctx, moves);
  }
}
