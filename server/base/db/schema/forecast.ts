import { date, jsonb, pgTable } from "drizzle-orm/pg-core";

export type HouseForecast = { titleId: number; houseUsd: number; range: { lowUsd: number; highUsd: number } };
export type HouseRound = { openers: HouseForecast[]; holdovers: HouseForecast[] };

/** The house's forecasts as they stood at the last lock. */
export const houseRounds = pgTable("house_rounds", {
  weekendStart: date().primaryKey(),
  forecasts: jsonb().$type<HouseRound>().notNull(),
});

/** The weekend that everyone practises on a UTC date. */
export const practiceDays = pgTable("practice_days", { date: date().primaryKey(), weekendStart: date().notNull() });
