import type { Collection } from "@/shared/contracts/sync";
import { LATER_FIELDS, type Synced } from "@/shared/rules/merge";
import type { Entry, Format } from "./shelf";

type FirstEntry = { record: Synced; state: "synced" | "new" | "edited" | "orphaned" };

const LONG_AGO = new Date(0).toISOString();

/** 0.1.0 kept whole records, and not what an edit was made from. */
function fromWholeRecords({ record: stored, state }: FirstEntry, collection: Collection): Entry<Synced> {
  const record = { ...LATER_FIELDS[collection], ...stored };
  if (state === "synced") return { record, state };
  if (state === "orphaned" && collection !== "streak") return { record, state: "lost" };
  if (state !== "edited") return { record, state: "unsent", base: null };
  // An entry or a list is never made twice under one id, so this edit was not meant to revive it.
  const isMadeOnce = collection === "diary" || collection === "watchlists";
  if (isMadeOnce && !record.deleted) record.editedAt = { deleted: LONG_AGO };
  return { record, state: "unsent" };
}

/** The first turns format 1 into format 2, and so on. */
const MIGRATIONS: ((earlier: never, collection: Collection) => unknown)[] = [fromWholeRecords];

/** Each entry carries its own format, so a migration cut short, or a tab of the last release, spoils nothing. */
export function entryFormat<T extends Synced>(collection: Collection): Format<T> {
  return {
    read({ format = 1, ...stored }) {
      let entry: unknown = stored;
      for (const migrate of MIGRATIONS.slice(format - 1)) entry = migrate(entry as never, collection);
      return entry as Entry<T>;
    },
    write: (entry) => ({ ...entry, format: MIGRATIONS.length + 1 }),
  };
}
