import { boolean, index, integer, jsonb, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";
import type { TitleKind } from "../../../../shared/contracts/common";
import type {
  HistoryCounts,
  HistoryRemark,
  HistorySource,
  HistorySummary,
} from "../../../../shared/contracts/histories";
import type { Collection, Records } from "../../../../shared/contracts/sync";
import { ownerId } from "./accounts";

/** How a history names a title. `ownId` is its id on the server that made the export, which may be another one. */
export type Sought = { kind: TitleKind; name: string; year: number | null; ownId?: number } & {
  [Source in "imdbId" | "tvdbId" | "tmdbId"]?: string | null;
};

export type Viewing = {
  type: "viewing";
  on: string;
  rating: number | null;
  note?: string;
  rewatch?: boolean;
  /** How many viewings of the title came before it on that day. */
  repeat?: number;
  ownId?: string;
  /** The file says only that the title was seen or rated by then, so any entry for it will do instead. */
  isVague?: true;
};
export type Listing = {
  type: "listing";
  listId: string;
  at: string | null;
  position?: number;
  muted?: boolean;
  stopped?: boolean;
};
export type Mark = {
  type: "mark";
  season: number;
  number: number | null;
  at: string | null;
  name?: string | null;
  ownId?: number;
};
/** One thing that a user did with a title. */
export type Deed = Viewing | Listing | Mark;

/** Records that belong to no one title. */
export type Extras = { [C in "watchlists" | "tierlists" | "streak"]: Omit<Records[C], "updatedAt" | "deleted">[] };
/** The versions of the records that were added, so that an undo leaves those that were edited. */
export type Added = Partial<Record<Collection, { id: string; updatedAt: string }[]>>;

export const historyImports = pgTable(
  "history_imports",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    userId: ownerId(),
    state: text().$type<HistorySummary["state"]>().notNull(),
    sources: jsonb().$type<HistorySource[]>().notNull(),
    counts: jsonb().$type<HistoryCounts>().notNull(),
    remarks: jsonb().$type<HistoryRemark[]>().notNull(),
    /** Null once they are added. */
    extras: jsonb().$type<Extras>(),
    added: jsonb().$type<Added>().notNull().default({}),
    /** The catalogue has changed since its waiting titles were last looked for. */
    isStale: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** What an import holds about one title. A title with a great many deeds has several rows, with one key. */
export const historyTitles = pgTable(
  "history_titles",
  {
    importId: integer()
      .notNull()
      .references(() => historyImports.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    key: text().notNull(),
    sought: jsonb().$type<Sought>().notNull(),
    foldedName: text().notNull(),
    state: text().$type<"ready" | "unsure" | "waiting" | "done">().notNull(),
    titleId: integer(),
    /** The namesakes to ask about, or in a waiting row those that the user ruled out. */
    candidates: jsonb().$type<number[]>().notNull(),
    /** Those not yet added. */
    deeds: jsonb().$type<Deed[]>().notNull(),
    /** How many of them name an episode that the show lacks. */
    lacking: integer().notNull(),
    added: jsonb().$type<Added>().notNull(),
    /** What the catalogue had for it at the last look. */
    lastSeen: text(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);
