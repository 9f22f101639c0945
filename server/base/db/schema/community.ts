import { boolean, index, integer, jsonb, pgTable, primaryKey, text, timestamp, unique } from "drizzle-orm/pg-core";
import type { GameSettings } from "../../../../shared/contracts/game-settings";
import { ownerId, users } from "./accounts";
import { leagues } from "./game";

export type StoredSettings = GameSettings & { inviteCode: string | null };

/** A row for each setting that an organiser has set. The others have their defaults. */
export const gameSettings = pgTable("game_settings", {
  name: text().$type<keyof StoredSettings>().primaryKey(),
  /** Wrapped in an object, since a driver would read the bare text "2027" as a number. */
  stored: jsonb().$type<{ value: unknown }>().notNull(),
});

/** The links that servers printed while there was no organiser. */
export const organiserLinks = pgTable("organiser_links", { keyHash: text().primaryKey() });

export const hiddenPlayers = pgTable("hidden_players", { userId: ownerId(), hiddenId: ownerId() }, (table) => [
  primaryKey({ columns: [table.userId, table.hiddenId] }),
  index().on(table.hiddenId),
]);

/** A report of a player's name or a league's. It is open until it is dismissed or that name is changed. */
export const nameReports = pgTable(
  "name_reports",
  {
    reporterId: ownerId(),
    playerId: integer().references(() => users.id, { onDelete: "cascade" }),
    leagueId: integer().references(() => leagues.id, { onDelete: "cascade" }),
    name: text().notNull(),
    dismissed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique("name_reports_once").on(table.playerId, table.leagueId, table.name, table.reporterId).nullsNotDistinct(),
    index().on(table.reporterId),
    index().on(table.leagueId),
  ],
);
