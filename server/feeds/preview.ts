import type { FeedPreview } from "@/shared/contracts/feed-preview";
import type { FeedKind, ImportOptions } from "@/shared/contracts/imports";
import { digest } from "@/server/base/secrets";
import type { Fields, Shape } from "./formats/fields";
import { visitEach } from "./formats/pace";
import { each, type Column, type FeedFile } from "./formats/rows";
import { hasSummaryLabel } from "./formats/sifting";
import { CHARTS, type ChartReading } from "./importers/chart-fields";
import { mayBeSummary } from "./importers/chart-file";
import { EPISODES } from "./importers/episode-file";
import { listShape } from "./importers/list-file";
import { THEATERS } from "./importers/theater-file";
import { TITLES } from "./importers/title-file";
import { rowReader, type RowReading } from "./row-reader";
import { openSource } from "./source";
import { surveyRows } from "./survey";

const FIRST_ROWS = 200;
const LATER_BAD_ROWS = 20;
const MOST_UNUSED_COLUMNS = 100;
const LONGEST_TEXT = 500;

type PreviewRow = FeedPreview["rows"][number];

function shapeOf(kind: FeedKind): Shape {
  if (kind === "titles" || kind === "charts" || kind === "episodes" || kind === "theaters")
    return { titles: TITLES, charts: CHARTS, episodes: EPISODES, theaters: THEATERS }[kind] as Shape;
  return listShape(kind) as Shape;
}

function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(textOf).join(", ").slice(0, LONGEST_TEXT);
  return (value && typeof value === "object" ? JSON.stringify(value) : String(value ?? "")).slice(0, LONGEST_TEXT);
}

function shownValue(value: unknown): PreviewRow["values"][string] {
  if (value === null || typeof value === "number" || typeof value === "boolean") return value;
  // The only value that is an object is an air time, whose first part is its instant or its date.
  return typeof value === "object" && !Array.isArray(value) ? String(Object.values(value)[0]) : textOf(value);
}

function shownRow({ row, record, faults }: RowReading<Fields>, columns: Column[]): PreviewRow {
  const given = Object.entries(record).filter(([field, value]) => field !== "place" && value !== undefined);
  return {
    line: row.place.line,
    cells: columns.map((column) => textOf(column.valueIn(row)).trim()),
    values: Object.fromEntries(given.map(([field, value]) => [field, shownValue(value)])),
    faults: faults.map(({ field, cause, blocking }) => ({ field, message: cause, blocking })),
  };
}

/** Refuses only a file that cannot be read at all. A missing column or a bad cell is shown, to be mended. */
export async function previewFeed(kind: FeedKind, file: FeedFile, options: ImportOptions): Promise<FeedPreview> {
  const shape = shapeOf(kind);
  const source = await openSource(file, shape, options);
  const survey = await surveyRows(source);
  const fieldOf = new Map([...source.chosen].flatMap(([field, columns]) => columns.map((column) => [column, field])));
  const unused = new Set(source.unused.slice(0, MOST_UNUSED_COLUMNS));
  const columns = source.table.columns.filter((column) => fieldOf.has(column) || unused.has(column));

  const readRow = rowReader(source, survey);
  const rows: PreviewRow[] = [];
  let rowCount = survey.rows.length;
  await visitEach(each(survey.rows), (row, at) => {
    if (rows.length >= FIRST_ROWS + LATER_BAD_ROWS) return;
    const reading = readRow(row);
    // The dry run says whether a row that looks like a total is one.
    if (kind === "charts" ? mayBeSummary(reading as ChartReading) : hasSummaryLabel(row)) {
      rowCount -= 1;
      return;
    }
    const faults = reading.faults.filter(({ field }) => !field || !survey.missing.includes(field));
    if (at < FIRST_ROWS || faults.some(({ blocking }) => blocking))
      rows.push(shownRow({ ...reading, faults }, columns));
  });
  const headings = source.table.columns.map(({ name }) => name.toLowerCase());
  return {
    layout: digest(JSON.stringify([kind, ...headings.sort()])).slice(0, 16),
    columns: columns.map((column) => ({ heading: column.name, field: fieldOf.get(column) ?? null })),
    fields: Object.entries(shape.fields).map(([name, field]) => ({
      name,
      required: Boolean(field.required ?? field.requiredWithout),
    })),
    missing: survey.missing,
    unclear: source.unclear,
    rowCount,
    rows,
  };
}
