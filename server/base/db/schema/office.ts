import { boolean, index, integer, jsonb, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";
import type { ChangeAction, ChangeDetails } from "../../../../shared/contracts/change-log";
import type { TitleKind } from "../../../../shared/contracts/common";
import type { FeedKind } from "../../../../shared/contracts/imports";
import { ownerId, users } from "./accounts";

/** Names are looked up when the log is read, so a deleted account leaves none behind. */
const account = () => integer().references(() => users.id, { onDelete: "set null" });

export const officeChanges = pgTable("office_changes", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  madeAt: timestamp({ withTimezone: true }).notNull(),
  byCommand: boolean().notNull(),
  organiserId: account(),
  /** The player whom the change concerns. */
  playerId: account(),
  action: text().$type<ChangeAction>().notNull(),
  details: jsonb().$type<ChangeDetails>().notNull(),
});

/** What an organiser said that the columns mean, for files with these headings. */
export const feedLayouts = pgTable(
  "feed_layouts",
  { kind: text().$type<FeedKind>().notNull(), layout: text().notNull(), map: text().array().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.layout] })],
);

export const titleRequests = pgTable(
  "title_requests",
  {
    userId: ownerId(),
    /** The same for everyone who asks for this title. */
    key: text().notNull(),
    name: text().notNull(),
    foldedName: text().notNull(),
    kind: text().$type<TitleKind>(),
    year: integer(),
    /** Asked for in search, not by a row of an imported history. Only these are answered with a message. */
    byHand: boolean().notNull(),
    askedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.key)],
);

export const imageFailures = pgTable("image_failures", {
  key: text().primaryKey(),
  failures: integer().notNull(),
  retryAt: timestamp({ withTimezone: true }).notNull(),
});
