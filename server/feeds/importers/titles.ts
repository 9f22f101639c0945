import type { TitleKind } from "@/shared/contracts/common";
import type { ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import { utcDate } from "@/shared/rules/calendar";
import { foldName } from "@/shared/rules/names";
import { openingWeekend, WIDE_THEATERS } from "@/shared/rules/slate";
import { readName } from "@/shared/rules/title-names";
import { columnOf, firstIdField, ID_FIELDS, isSpelledAlike } from "@/server/catalog/titles/finding";
import { asStated } from "@/server/catalog/titles/saving";
import type { TitleRow } from "@/server/catalog/titles/service";
import type { ReleaseMove } from "@/server/game/predictions/changes";
import { inBatches } from "../batches";
import { visitEach } from "../formats/pace";
import { describePlace, Problems } from "../formats/problems";
import { Input } from "../input";
import { candidatesFor, groupsByTitle, NAMESAKE_LIMIT, statedYear, TitleIndex } from "../matching/title-index";
import { imageKey } from "../storing/changes";
import { overlayFeed } from "../storing/overlay";
import type { Import, Importer } from "./importer";
import { withoutRepeats } from "./repeats";
import { openTitles, type TitleRecord } from "./title-file";

const IDENTITY = new Set(["name", ...ID_FIELDS] as const);

const kindOf = (record: TitleRecord): TitleKind => record.kind ?? "movie";

function idOf(record: TitleRecord): string | null {
  const field = firstIdField(record);
  return field ? `${kindOf(record)} ${field} "${record[field]}"` : null;
}

/** Whether the row has the title's own key, and not just that of a title merged into it. */
function isKeyedTo(title: TitleRow, record: TitleRecord): boolean {
  const field = firstIdField(record);
  return field !== undefined && record[field] === title[columnOf(field)];
}

/** The title with the row's values, or null if it has them already. */
function updated(title: TitleRow, record: TitleRecord): TitleRow | null {
  const { name, rerelease } = readName(record.name);
  const { place: _place, id: _id, kind: _kind, imdbId: _imdb, tvdbId: _tvdb, tmdbId: _tmdb, ...values } = record;
  const mayRename = !rerelease && (isKeyedTo(title, record) || isSpelledAlike(name, title.name));
  return overlayFeed(asStated(title), {
    ...values,
    name: mayRename ? name : undefined,
    // A film that is shown again keeps the year that it had.
    year: rerelease && !readName(title.name).rerelease ? title.year : (statedYear(record) ?? record.year),
    poster: imageKey(record.poster),
    backdrop: imageKey(record.backdrop),
  });
}

/** Pairs one file's rows with stored titles, each title at most once. `taken` are those of earlier batches. */
async function matchTitles(
  job: Import,
  index: TitleIndex,
  records: TitleRecord[],
  taken: Uint8Array,
): Promise<Map<TitleRecord, TitleRow>> {
  const today = utcDate(job.ctx.now());
  const matches = new Map<TitleRecord, TitleRow>();
  const claimed = new Set<number>();
  const problems = new Problems();
  const free = (record: TitleRecord): TitleRow[] =>
    candidatesFor(index, kindOf(record), record, today).filter(({ id }) => !claimed.has(id) && !taken[id]);
  const spelled = (record: TitleRecord): TitleRow[] =>
    free(record).filter(({ name }) => isSpelledAlike(name, record.name));
  const pair = (rows: TitleRecord[], find: (record: TitleRecord) => TitleRow | null | undefined): Promise<void> =>
    visitEach(rows, (record) => {
      const title = matches.has(record) ? undefined : find(record);
      if (!title || claimed.has(title.id)) return;
      matches.set(record, title);
      claimed.add(title.id);
    });
  const identified = (record: TitleRecord): TitleRow | undefined => index.identified(kindOf(record), record);

  await pair(records, (record) => index.chosenFor(record));
  await pair(records, (record) => [identified(record)].find((title) => title && isKeyedTo(title, record)));
  await pair(records, (record) => [identified(record)].find((title) => title && !taken[title.id]));
  const byName: TitleRecord[] = [];
  await visitEach(records, (record) => {
    if (!matches.has(record) && index.chosenFor(record) !== null && free(record).length) byName.push(record);
  });
  await pair(byName, (record) => spelled(record).find((title) => !updated(title, record)));
  await pair(byName, (record) => {
    const [title, rival] = spelled(record);
    return title && !rival && statedYear(record) === title.year ? title : undefined;
  });
  await pair(byName, (record) => (free(record).length === 1 ? spelled(record)[0] : undefined));
  await pair(byName, (record) => {
    const titles = free(record);
    const [title, rival] = titles;
    if (title && !rival) index.reportLooseMatch(title, record, record.place);
    if (!rival) return title;
    const doubt = `"${record.name}" could be ${titles
      .slice(0, 5)
      .map(({ id }) => `#${id}`)
      .join(" or ")}`;
    if (idOf(record) || statedYear(record))
      job.report.warnings.push(`${describePlace(record.place)}: ${doubt}, so it is kept as a title of its own`);
    else problems.add(record.place, null, `${doubt}. Give its id or year.`);
    return undefined;
  });
  problems.refuseIfAny();
  return matches;
}

function warnOfTwins(records: TitleRecord[], report: ImportReport): void {
  const keyless = records.filter((record) => !idOf(record));
  for (const twins of groupBy(keyless, (one) => `${one.kind} ${foldName(one.name)} ${one.year}`).values()) {
    if (twins.length < 2) continue;
    const places = twins.map(({ place }) => describePlace(place)).join(" and ");
    report.warnings.push(`${places}: different rows named "${twins[0].name}" were kept as separate titles`);
  }
}

async function planBatch(job: Import, files: TitleRecord[][], taken: Uint8Array, rowsPerStep: number): Promise<void> {
  const { report, plan } = job;
  const index = await new TitleIndex(job).loadFor(files.flat().map((wanted) => ({ kinds: [kindOf(wanted)], wanted })));
  const images = new Set<string>();
  const before = new Map<number, TitleRow>();
  for (const all of files) {
    const records = withoutRepeats(all, idOf, report);
    warnOfTwins(records, report);
    const matches = await matchTitles(job, index, records, taken);
    for (const record of records) {
      const stored = matches.get(record);
      const linked = !stored && index.identified(kindOf(record), record.id ? { id: record.id } : record);
      if (linked) {
        report.skipped.push(
          `${describePlace(record.place)}: "${record.name}" is #${linked.id} ${linked.name}, which has a row of its own`,
        );
        continue;
      }
      const base = stored ? index.adopt(stored, record) : index.create(kindOf(record), record, record.place);
      const changed = updated(base, record);
      report[!stored ? "created" : changed || base !== stored ? "changed" : "unchanged"] += 1;
      if (stored && !plan.isNewTitle(stored.id) && !before.has(stored.id)) before.set(stored.id, stored);
      if (!changed) continue;
      index.put(changed);
      for (const source of [record.poster, record.backdrop]) if (source) images.add(source);
    }
  }

  const releaseMoves = [...before.values()]
    .map((old): ReleaseMove => ({
      film: index.get(old.id),
      from: openingWeekend(old),
      to: openingWeekend(index.get(old.id)),
    }))
    .filter(({ film, from, to }) => film.kind === "movie" && from !== to);
  for (const id of before.keys()) taken[id] = 1;
  for (const move of releaseMoves)
    plan.noteForRounds([move.from, move.to], { titles: [move.film], releaseMoves: [move] });
  const titles = index.takeChanged();
  await plan.add({ images: [...images], titles, releaseMoves }, titles.length, rowsPerStep);
}

function lacksBreadth(record: TitleRecord): boolean {
  return (
    kindOf(record) === "movie" && Boolean(record.releaseDate) && !record.theaters && (record.wide ?? null) === null
  );
}

export const importTitles: Importer = async (job, files) => {
  const input = await Input.open(job, files, openTitles);
  const groups = await groupsByTitle(job, input.length, (row) => input.peek(row, IDENTITY).record);
  const taken = new Uint8Array(job.plan.lastStoredId + 1);
  let unsure = 0;
  for await (const rows of inBatches(job, groups, input.rowsPerStep, NAMESAKE_LIMIT)) {
    const records = input.read(rows);
    unsure += records.flat().filter(lacksBreadth).length;
    await planBatch(job, records, taken, input.rowsPerStep);
  }
  if (unsure)
    job.report.warnings.push(
      `${unsure} dated films give neither wide nor theaters. A film is an opener only with wide=yes or ${WIDE_THEATERS}+ theaters`,
    );
};
