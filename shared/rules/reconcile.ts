import { agreeOn, byField, fieldsOf, stampEdit, stampOf, supersedes, valueOf, type Synced } from "./merge";

export type Versions<T> = {
  /** This device's, with its unsent edits. */
  mine: T;
  /** The server's. */
  theirs: T;
  /** What mine was made from: null for a new record, and absent where that is not known. */
  base?: T | null;
  /** An earlier state of mine, which the server may have taken though no answer came. */
  sent?: T;
};

/** A version of a record that holds work which the merged record lacks. */
export type Loss<T> = { record: T; reason: "overwritten" | "deleted" };

/** The fields whose loss the user is told of. For any other, such as a list's place, the winner is simply right. */
export type Guarded = Record<Loss<unknown>["reason"], string[]>;

const timeOf = (record: Synced, field: string): number => Date.parse(stampOf(record, field));

function changedHere(field: string, { mine, base }: Versions<Synced>): boolean {
  return !base || !agreeOn(field, mine, base) || timeOf(mine, field) !== timeOf(base, field);
}

function changedThere(field: string, { theirs, base, sent }: Versions<Synced>): boolean {
  // A record that was written whole does not say which fields were touched, so there only values count.
  const isAsIn = (known: Synced | null | undefined): boolean =>
    Boolean(
      known && agreeOn(field, theirs, known) && (!theirs.editedAt || timeOf(theirs, field) <= timeOf(known, field)),
    );
  return !isAsIn(base) && !isAsIn(sent);
}

/** Following a show that is followed already must not unmute it, so what a record is only created with yields. */
function isFirstValue(field: string, { mine, theirs, base }: Versions<Synced>): boolean {
  const isCreatedTwice = (base === null || base?.deleted === true) && !mine.deleted && !theirs.deleted;
  return isCreatedTwice && field !== "deleted" && timeOf(mine, field) <= timeOf(mine, "deleted");
}

function keepsMine(field: string, versions: Versions<Synced>): boolean {
  const { mine, theirs } = versions;
  const lead = timeOf(mine, field) - timeOf(theirs, field);
  if (!changedHere(field, versions)) return false;
  if (agreeOn(field, mine, theirs)) return lead > 0;
  if (!changedThere(field, versions)) return true;
  if (isFirstValue(field, versions)) return false;
  return ((mine.version ?? 0) - (theirs.version ?? 0) || lead) > 0;
}

function merged<T extends Synced>(versions: Versions<T>): T {
  const { mine, theirs } = versions;
  // A game's guesses and its result belong together.
  if ("guesses" in mine) return supersedes(mine, theirs) ? mine : theirs;
  const fields = fieldsOf({ ...theirs, ...mine });
  const kept = fieldsOf(mine).filter((field) => keepsMine(field, versions));
  if (kept.length === 0) return theirs;
  const record: T = {
    ...theirs,
    ...byField(kept, (field) => valueOf(mine, field)),
    editedAt: byField(fields, (field) => stampOf(kept.includes(field) ? mine : theirs, field)),
    updatedAt: stampEdit(new Date(mine.updatedAt), theirs),
  };
  if (theirs.version !== undefined) record.version = Math.max(mine.version ?? 0, theirs.version + 1);
  return record;
}

function lossOf<T extends Synced>(
  side: T,
  changed: (field: string) => boolean,
  record: T,
  guarded: Guarded,
): Loss<T>[] {
  const reason = record.deleted ? "deleted" : "overwritten";
  const isLost = (field: string): boolean =>
    changed(field) && valueOf(side, field) !== "" && (record.deleted || !agreeOn(field, side, record));
  return !side.deleted && guarded[reason].some(isLost) ? [{ record: side, reason }] : [];
}

/**
 * Merges two versions of a record field by field. A field that both changed goes to the higher version, and then to
 * the later edit. `deleted` is a field like any other, so changing something else never revives a record.
 * The result is `theirs` itself when nothing of mine is left to send.
 */
export function reconcile<T extends Synced>(versions: Versions<T>, guarded: Guarded): { record: T; losses: Loss<T>[] } {
  const record = merged(versions);
  const losses = [
    ...lossOf(versions.mine, (field) => changedHere(field, versions), record, guarded),
    ...lossOf(versions.theirs, (field) => changedThere(field, versions), record, guarded),
  ];
  return { record, losses };
}
