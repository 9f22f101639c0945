import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from "drizzle-orm/pg-core";
import type { CountryRelease, Credit, Offer, Video } from "../../../../shared/contracts/details";
import type { Language } from "../../../../shared/rules/languages";
import { titleId } from "./catalog";

/** Each of these tables is a list, in its feed's order. */
const listed = () => ({ titleId: titleId(), position: integer().notNull() });

export const credits = pgTable(
  "credits",
  { ...listed(), personId: titleId(), department: text().$type<Credit["department"]>().notNull(), role: text() },
  (table) => [primaryKey({ columns: [table.titleId, table.position] }), index().on(table.personId)],
);

export const ratings = pgTable(
  "ratings",
  {
    ...listed(),
    criticA: text(),
    criticB: integer(),
    criticC: integer(),
    criticAName: text(),
    criticBName: text(),
    criticCName: text(),
    audience: doublePrecision(),
    fetchedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.titleId] }), index().on(table.audience, table.titleId)],
);

export const videos = pgTable(
  "videos",
  { ...listed(), name: text().notNull(), type: text().$type<Video["type"]>().notNull(), source: text().notNull() },
  (table) => [primaryKey({ columns: [table.titleId, table.position] })],
);

export const awards = pgTable(
  "awards",
  { ...listed(), award: text().notNull(), category: text(), year: integer(), won: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.titleId, table.position] })],
);

export const releases = pgTable(
  "releases",
  {
    ...listed(),
    country: text().notNull(),
    date: date().notNull(),
    type: text().$type<CountryRelease["type"]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.titleId, table.position] }), index().on(table.date)],
);

export const offers = pgTable(
  "offers",
  {
    ...listed(),
    region: text().notNull(),
    service: text().notNull(),
    type: text().$type<Offer["type"]>().notNull(),
    url: text().notNull(),
    appUrl: text(),
  },
  (table) => [
    primaryKey({ columns: [table.titleId, table.position] }),
    index().on(table.region, table.type, table.service),
  ],
);

/** Offers that a feed has dropped. One that comes back soon after is no news. */
export const lapsedOffers = pgTable(
  "lapsed_offers",
  {
    region: text().notNull(),
    titleId: titleId(),
    service: text().notNull(),
    type: text().$type<Offer["type"]>().notNull(),
    lapsedOn: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.region, table.titleId, table.service, table.type] })],
);

export const translations = pgTable(
  "translations",
  { ...listed(), language: text().$type<Language>().notNull(), name: text(), foldedName: text(), overview: text() },
  (table) => [primaryKey({ columns: [table.titleId, table.language] }), index().on(table.foldedName)],
);

export const trending = pgTable("trending", { ...listed(), region: text().notNull() }, (table) => [
  primaryKey({ columns: [table.region, table.position] }),
]);

export const theaters = pgTable(
  "theaters",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    city: text(),
    foldedCity: text(),
  },
  (table) => [index().on(table.lat, table.lng), index().on(table.foldedCity)],
);
