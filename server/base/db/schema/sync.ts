import { sql } from "drizzle-orm";
import { bigint, index, integer, jsonb, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";

export const syncCounters = pgTable("sync_counters", {
  userId: ownerId().primaryKey(),
  sequence: bigint({ mode: "number" }).notNull().default(0),
  /** The newest tombstone that has been purged. A cursor from before it has missed a deletion. */
  purgedThrough: bigint({ mode: "number" }).notNull().default(0),
  /** When the store last went back to a backup, and how far that backup had been purged. */
  restoredAt: timestamp({ withTimezone: true }),
  purgedBeforeRestore: bigint({ mode: "number" }).notNull().default(0),
});

/** Running totals, so that checking a quota reads one row. */
export const syncUsage = pgTable(
  "sync_usage",
  {
    userId: ownerId(),
    collection: text().notNull(),
    records: integer().notNull(),
    bytes: bigint({ mode: "number" }).notNull(),
    bytesWithDeleted: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.collection] })],
);

export const syncRecords = pgTable(
  "sync_records",
  {
    userId: ownerId(),
    collection: text().notNull(),
    id: text().notNull(),
    sequence: bigint({ mode: "number" }).notNull(),
    record: jsonb().notNull(),
    bytes: integer().notNull().default(0),
    deletedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.id] }),
    index().on(table.userId, table.collection, table.sequence),
    index().on(table.collection, table.id),
    index("sync_records_tombstones")
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    index("sync_records_listed_title")
      .on(sql`split_part(${table.id}, ':', 2)`)
      .where(sql`${table.collection} = 'watchlist-items'`),
  ],
);

/** Edits whose future stamps were clamped, to know them if they are resent. They outlive the records' tombstones. */
export const clampedEdits = pgTable(
  "clamped_edits",
  { userId: ownerId(), digest: text().notNull(), createdAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.digest] }), index("clamped_edits_age").on(table.createdAt)],
);
