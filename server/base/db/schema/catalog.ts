import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  type AnyPgColumn,
  type ExtraConfigColumn,
} from "drizzle-orm/pg-core";
import type { FeedKind } from "../../../../shared/contracts/imports";
import type { Market } from "../../../../shared/contracts/catalog";
import type { TitleKind } from "../../../../shared/contracts/common";
import type { IdRuns } from "../../../../shared/rules/id-runs";

const usd = () => bigint({ mode: "number" });
/** Sorted by code point on any database, so that the words with one beginning lie together. */
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

/** For each field that was edited by hand, the value that it had from its feed. A feed that repeats it changes nothing. */
const feedValues = () => jsonb().$type<Record<string, unknown>>();
const indexWhereGiven = (column: ExtraConfigColumn) =>
  index()
    .on(column)
    .where(sql`${column} is not null`);

export const titles = pgTable(
  "titles",
  {
    /** Given out by imports, which run one at a time. Titles are never deleted, so no id is reused. */
    id: integer().primaryKey(),
    kind: text().$type<TitleKind>().notNull(),
    feedKey: text(),
    imdbId: text(),
    tvdbId: text(),
    /** Unique only within a kind. */
    tmdbId: text(),
    name: text().notNull(),
    foldedName: text().notNull(),
    /** Its rank in search. Null until its name has been folded and indexed by today's rules. */
    standing: integer(),
    year: integer(),
    /** No feed stated the year: it comes from a release date, a chart or an episode, and follows them. */
    yearIsDerived: boolean().notNull().default(false),
    /** The year in which its run began, by the earliest chart that shows it. */
    chartedYear: integer(),
    releaseDate: date(),
    theaters: integer(),
    wide: boolean(),
    status: text(),
    network: text(),
    timeZone: text(),
    overview: text(),
    runtime: integer(),
    genres: text().array(),
    cast: text().array(),
    poster: text(),
    backdrop: text(),
    language: text(),
    budget: usd(),
    certificate: text(),
    series: text(),
    votes: integer(),
    feedValues: feedValues(),
    /** Set by `link`. The row stays so that its key, name and id lead to the right title. */
    mergedInto: integer().references((): AnyPgColumn => titles.id),
  },
  (table) => [
    unique().on(table.feedKey, table.kind),
    index("titles_by_name").on(table.foldedName.op("text_pattern_ops"), table.standing),
    index("titles_unindexed")
      .on(table.id)
      .where(sql`${table.standing} is null`),
    ...[table.imdbId, table.tvdbId, table.tmdbId, table.series, table.mergedInto].map(indexWhereGiven),
    index().on(table.releaseDate),
    index().on(table.kind, table.id),
    index("titles_genres").using("gin", sql`lower_each(${table.genres})`),
  ],
);

export const titleId = () =>
  integer()
    .notNull()
    .references(() => titles.id);

export const charts = pgTable(
  "charts",
  {
    market: text().$type<Market>().notNull(),
    weekendStart: date().notNull(),
    final: boolean().notNull(),
    /** Changes whenever the rows or `final` do, which is how settlement knows there is work. */
    digest: text().notNull(),
    publishedAt: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.market, table.weekendStart] })],
);

export const chartRows = pgTable(
  "chart_rows",
  {
    market: text().$type<Market>().notNull(),
    weekendStart: date().notNull(),
    titleId: titleId(),
    rank: integer().notNull(),
    weekendGross: usd().notNull(),
    totalGross: usd(),
    domesticTotal: usd(),
    intlTotal: usd(),
    theaters: integer(),
    weekNo: integer(),
    changePct: doublePrecision(),
    /** The polled feed stopped within this gross, so it may have lost digits. */
    maybeCut: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.market, table.weekendStart, table.titleId] }),
    foreignKey({
      name: "chart_rows_chart",
      columns: [table.market, table.weekendStart],
      foreignColumns: [charts.market, charts.weekendStart],
    }),
    index().on(table.titleId, table.market, table.weekendStart),
  ],
);

export type ChartRowValues = Omit<typeof chartRows.$inferSelect, "maybeCut"> & { maybeCut?: boolean };

/** The version of a chart before its last change or its deletion, so that it can be put back. */
export const previousCharts = pgTable(
  "previous_charts",
  {
    market: text().$type<Market>().notNull(),
    weekendStart: date().notNull(),
    final: boolean().notNull(),
    publishedAt: timestamp({ withTimezone: true }),
    rows: jsonb().$type<ChartRowValues[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.market, table.weekendStart] })],
);

export const episodes = pgTable(
  "episodes",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    showId: titleId(),
    feedKey: text(),
    /** 0 for every special. */
    season: integer().notNull(),
    number: integer(),
    name: text(),
    airDate: date(),
    airsAt: timestamp({ withTimezone: true }),
    timeZone: text(),
    runtime: integer(),
    overview: text(),
    still: text(),
    feedValues: feedValues(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.showId, table.season),
    index().on(table.showId, table.airDate),
    index("episodes_regular_by_date")
      .on(table.airDate)
      .where(sql`${table.season} > 0`),
  ],
);

/** Kept in step with `episodes` by the importer, so that a long show opens as fast as a short one. */
export const seasons = pgTable(
  "seasons",
  {
    showId: titleId(),
    number: integer().notNull(),
    episodeCount: integer().notNull(),
    year: integer(),
    episodeIds: jsonb().$type<IdRuns>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.showId, table.number] })],
);

export const images = pgTable("images", { key: text().primaryKey(), source: text().notNull() });

export const imageSizes = pgTable(
  "image_sizes",
  {
    key: text()
      .notNull()
      .references(() => images.key),
    width: integer().notNull(),
    webp: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.width] })],
);

export const feedImports = pgTable("feed_imports", {
  kind: text().$type<FeedKind>().primaryKey(),
  importedAt: timestamp({ withTimezone: true }).notNull(),
});

/** The steps of an import that are not stored yet. Once its last step is here, the import is sure to be finished. */
export const importSteps = pgTable("import_steps", {
  position: integer().primaryKey(),
  isLast: boolean().notNull(),
  changes: bytes().notNull(),
});

/** Each word of each name, with its titles in order of standing, so that the best of any number are read first. */
export const searchWords = pgTable(
  "search_words",
  {
    word: bytewiseText().notNull(),
    standing: integer().notNull(),
    titleId: integer().notNull(),
    /** All the words of that name, each between spaces, to check the rest of a query against. */
    words: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.word, table.standing, table.titleId] }),
    index().on(table.standing, table.titleId),
  ],
);
