import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import type { LeagueSeason } from "../../../../shared/contracts/leaderboards";
import type { VoidReason } from "../../../../shared/contracts/predictions";
import type { Guess, Outcome } from "../../../../shared/rules/points";
import type { Tally } from "../../../../shared/rules/ranks";
import type { Crowd, HeldFilms, SlateFacts } from "../round-facts";
import { ownerId } from "./accounts";
import { titleId } from "./catalog";

export const predictions = pgTable(
  "predictions",
  {
    weekendStart: date().notNull(),
    userId: ownerId(),
    pickNo1: integer().notNull(),
    openings: jsonb().$type<Guess[]>().notNull(),
    /** Pinned by the first save, with the zone that it came from. */
    lockAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.weekendStart, table.userId] }), index().on(table.userId)],
);

/** Films that left a weekend. One that charts there all the same is not void. */
export const withdrawals = pgTable(
  "withdrawals",
  {
    weekendStart: date().notNull(),
    titleId: titleId(),
    reason: text().$type<VoidReason>().notNull(),
    /** It was to open the weekend before this one. */
    asHoldover: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.weekendStart, table.titleId] })],
);

/** The rounds whose first prediction was made with holdover guesses on. */
export const holdoverRounds = pgTable("holdover_rounds", { weekendStart: date().primaryKey() });

/** Doubtful grosses that an organiser says are right. Another figure for the film is doubted afresh. */
export const confirmedGrosses = pgTable(
  "confirmed_grosses",
  { weekendStart: date().notNull(), titleId: titleId(), grossUsd: bigint({ mode: "number" }).notNull() },
  (table) => [primaryKey({ columns: [table.weekendStart, table.titleId, table.grossUsd] })],
);

/** A row here closes a weekend to writes, and gathers what its settlement finds. */
export const closedRounds = pgTable("closed_rounds", {
  weekendStart: date().primaryKey(),
  crowd: jsonb().$type<Crowd>(),
  chartDigest: text(),
  outcome: jsonb().$type<Outcome>(),
  final: boolean().notNull().default(false),
  /** The outcome of the first final chart, to explain corrections. */
  firstOutcome: jsonb().$type<Outcome>(),
  /** The grosses of the last estimates, by title id, to check the final chart against. */
  estimates: jsonb().$type<Outcome["grosses"]>(),
  held: jsonb().$type<HeldFilms>(),
  slate: jsonb().$type<SlateFacts>(),
  announced: boolean().notNull().default(true),
});

/** A table is written in batches while not `live`, then swapped in, so readers never see part of one. */
export const boards = pgTable(
  "boards",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    /** A weekend, or a season's totals after one of its weekends, as in `2027-Q1/2027-01-08`. */
    period: text().notNull(),
    provisional: boolean().notNull(),
    live: boolean().notNull().default(false),
    tally: jsonb().$type<Tally>().notNull().default({}),
    earlierTally: jsonb().$type<Tally>().notNull().default({}),
    retiredAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex("boards_live")
      .on(table.period)
      .where(sql`${table.live}`),
  ],
);

/** No foreign keys: checking them for a million rows a board would double a settlement. `departures` stands in. */
export const boardEntries = pgTable(
  "board_entries",
  {
    boardId: integer().notNull(),
    userId: integer().notNull(),
    points: integer().notNull(),
    /** In a season, the points before its latest weekend. In a week, the points before a correction. */
    earlierPoints: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.boardId, table.userId] }),
    index("board_entries_order").on(table.boardId, sql`(-${table.points})`, table.userId),
  ],
);

/** Accounts deleted or banned while a board may have been under construction. */
export const departures = pgTable("departures", { userId: integer().primaryKey() });

export const leagues = pgTable("leagues", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  name: text().notNull(),
  code: text().notNull().unique(),
  season: jsonb().$type<LeagueSeason>(),
});

/** The member with the lowest `seniority` owns the league, so it passes on by itself when they go. */
export const leagueMembers = pgTable(
  "league_members",
  {
    leagueId: integer()
      .notNull()
      .references(() => leagues.id, { onDelete: "cascade" }),
    userId: ownerId(),
    seniority: integer().notNull().generatedByDefaultAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.userId] }), index().on(table.userId)],
);

export const puzzles = pgTable("puzzles", {
  date: date().primaryKey(),
  titleId: titleId(),
  poster: text().notNull(),
  /** Makes each blur step's address unguessable. */
  secret: text().notNull(),
});
