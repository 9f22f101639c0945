import { pgTable, text } from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";

export const calendars = pgTable("calendars", { userId: ownerId().primaryKey(), secret: text().notNull().unique() });
