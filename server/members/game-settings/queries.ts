import { gameSettings, type StoredSettings } from "@/server/base/db/schema/community";
import { writeMany } from "@/server/base/db/sql";
import type { Database } from "@/server/base/db/store";

export type { StoredSettings };

export async function storedSettings(db: Database): Promise<Partial<StoredSettings>> {
  const rows = await db.select().from(gameSettings);
  return Object.fromEntries(rows.map(({ name, stored }) => [name, stored.value]));
}

export function saveSettings(db: Database, changes: Partial<StoredSettings>): Promise<void> {
  const names = Object.keys(changes) as (keyof StoredSettings)[];
  const rows = names.map((name) => ({ name, stored: { value: changes[name] } }));
  return writeMany(db, gameSettings, rows, ["name"]);
}
