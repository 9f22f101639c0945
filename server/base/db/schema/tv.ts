import { jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";

/** How one show's events were last worded for a subscriber, how often that has changed, and when. */
export type Edition = { wording: string; number: number; since: number };
export type Editions = Record<number, Edition>;

export const calendars = pgTable("calendars", {
  userId: ownerId().primaryKey(),
  secret: text().notNull().unique(),
  editions: jsonb().$type<Editions>(),
});
