import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import type { Provider } from "../../../../shared/contracts/accounts";
import type { PlanId } from "../../../../shared/contracts/billing";
import type { NotificationKind } from "../../../../shared/contracts/notifications";
import type { Language } from "../../../../shared/rules/languages";
import { ACCENTS, TEXT_COLORS, type IconId } from "../../../../shared/rules/theming";

export const users = pgTable(
  "users",
  {
    /** Small, for the tables that grow with every player and week. Only `publicId` names a user in the API. */
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    publicId: uuid().notNull().defaultRandom().unique(),
    email: text().unique(),
    /** The same for all addresses that reach one mailbox. */
    mailbox: text(),
    phone: text().unique(),
    displayName: text().notNull(),
    /** The name as it is compared with others. Not unique, since 0.1.0 let players share a name; null on its rows until filled. */
    nameKey: text(),
    nameChosen: boolean().notNull().default(false),
    organiser: boolean().notNull().default(false),
    bannedAt: timestamp({ withTimezone: true }),
    timeZone: text().notNull(),
    language: text().$type<Language>().notNull(),
    region: text().notNull().default("US"),
    services: text().array().notNull().default([]),
    premiumUntil: timestamp({ withTimezone: true }),
    iconId: text().$type<IconId>().notNull().default("amber"),
    accent: text().notNull().default(ACCENTS.amber.dark),
    textColor: text().notNull().default(TEXT_COLORS.neutral.dark),
    hideSpoilers: boolean().notNull().default(false),
    mutedNotifications: text().array().$type<NotificationKind[]>().notNull().default([]),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.timeZone),
    index().on(table.nameKey),
    index("users_mailboxes")
      .on(table.mailbox)
      .where(sql`${table.mailbox} is not null and ${table.bannedAt} is null`),
    index("users_organisers")
      .on(table.id)
      .where(sql`${table.organiser}`),
    index("users_banned")
      .on(table.id)
      .where(sql`${table.bannedAt} is not null`),
  ],
);

export type Account = typeof users.$inferSelect;

export const ownerId = () =>
  integer()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    address: text().primaryKey(),
    salt: text().notNull(),
    codeHash: text(),
    tries: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    countedSince: timestamp({ withTimezone: true }).notNull(),
    sent: integer().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: ownerId(),
    pushToken: text(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const notifications = pgTable(
  "notifications",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    userId: ownerId(),
    event: text().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    details: jsonb().notNull(),
    read: boolean().notNull().default(false),
    /** When to try emailing it next. Null if it needs no email, or has had one. */
    emailDueAt: timestamp({ withTimezone: true }),
    emailTries: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique().on(table.userId, table.event),
    index().on(table.createdAt),
    index("notifications_to_email")
      .on(table.emailDueAt)
      .where(sql`${table.emailDueAt} is not null`),
  ],
);

/** A player's answer to the offer of email. One who has no row has not been asked. */
export const emailChoices = pgTable("email_choices", {
  userId: ownerId().primaryKey(),
  enabled: boolean().notNull(),
  /** Where this player reaches the server, for the links in their email. */
  appUrl: text().notNull(),
  unsubscribeKey: text().notNull().unique(),
});

/** Timed announcements that have gone out, so that a job does not search for their audience again. */
export const announcements = pgTable(
  "announcements",
  {
    key: text().primaryKey(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.createdAt)],
);

export const identities = pgTable(
  "identities",
  { provider: text().$type<Provider>().notNull(), subject: text().notNull(), userId: ownerId() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const subscriptions = pgTable("subscriptions", {
  userId: ownerId().primaryKey(),
  plan: text().$type<PlanId>().notNull(),
  periodEnd: timestamp({ withTimezone: true }).notNull(),
  canceled: boolean().notNull(),
});
