import { boolean, integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** What came of polling each feed in FEEDS. It is stored so that several servers share one schedule. */
export const feedPolls = pgTable("feed_polls", {
  name: text().primaryKey(),
  fingerprint: text().notNull(),
  checkedAt: timestamp({ withTimezone: true }).notNull(),
  nextAt: timestamp({ withTimezone: true }),
  failures: integer().notNull().default(0),
  error: text(),
  /** These describe the last version that was imported. */
  importedAt: timestamp({ withTimezone: true }),
  etag: text(),
  lastModified: text(),
  contentDigest: text(),
  endsInLineBreak: boolean().notNull().default(false),
});
