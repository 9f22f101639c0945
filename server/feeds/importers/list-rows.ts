import type { ImportReport } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import type { ListKind, ListRow } from "@/server/catalog/details/service";
import { overlay } from "../storing/overlay";

export type ListShape<K extends ListKind> = {
  /** The part of a list that a file replaces, such as one region's. The whole list, if absent. */
  part?: keyof ListRow<K>;
  /** At most one row for each title and part. */
  single?: true;
  /** The fields by which a row is known again when its others change. */
  identity: (keyof ListRow<K>)[];
  /** For a new row, the values of the columns that its file lacks. */
  defaults: Partial<ListRow<K>>;
};

/** Whether the given values differ from the stored ones in more than when they were fetched. */
function differs<K extends ListKind>(stored: ListRow<K>, given: Partial<ListRow<K>>): boolean {
  return overlay<object>(stored, { ...given, fetchedAt: undefined }) !== null;
}

/** Pairs each given row with the stored one that it is, those that are unchanged first. */
function pairRows<K extends ListKind>(
  { identity }: ListShape<K>,
  given: Partial<ListRow<K>>[],
  stored: ListRow<K>[],
): Map<Partial<ListRow<K>>, ListRow<K>> {
  const keyOf = (row: Partial<ListRow<K>>): string => JSON.stringify(identity.map((field) => row[field]));
  const free = groupBy(stored, keyOf);
  const pairs = new Map<Partial<ListRow<K>>, ListRow<K>>();
  for (const mayDiffer of stored.length ? [false, true] : [])
    for (const row of given.filter((one) => !pairs.has(one))) {
      const alike: ListRow<K>[] = free.get(keyOf(row)) ?? [];
      const at = alike.findIndex((old) => mayDiffer || !differs(old, row));
      for (const old of at < 0 ? [] : alike.splice(at, 1)) pairs.set(row, old);
    }
  return pairs;
}

/** One title's list with the given parts replaced, or null if that changes nothing. Counts its rows in the report. */
export function revisedList<K extends ListKind>(
  shape: ListShape<K>,
  before: ListRow<K>[],
  entries: { part: unknown; row: Partial<ListRow<K>> | null }[],
  report: ImportReport,
): ListRow<K>[] | null {
  const parts = new Set(entries.map(({ part }) => part));
  const isReplaced = (row: ListRow<K>): boolean => !shape.part || parts.has(row[shape.part]);
  const replaced = before.filter(isReplaced);
  const given = entries.flatMap(({ row }) => (row ? [row] : []));
  const pairs = pairRows(shape, given, replaced);
  const hasSameRows = pairs.size === given.length && pairs.size === replaced.length;
  const changed = given.filter((row, at) => {
    const old = pairs.get(row);
    return old && (differs(old, row) || (hasSameRows && old !== replaced[at]));
  });
  report.created += given.length - pairs.size;
  report.changed += changed.length;
  report.unchanged += pairs.size - changed.length;
  report.removed += replaced.length - pairs.size;
  if (hasSameRows && !changed.length) return null;

  const rows = given.map((row) => {
    const base = pairs.get(row) ?? shape.defaults;
    return (overlay<object>(base, row) ?? base) as ListRow<K>;
  });
  // The new rows take the place of the old ones, so that a new cast still comes before the crew.
  const at = replaced[0] ? before.indexOf(replaced[0]) : before.length;
  const list = [...before.slice(0, at), ...rows, ...before.slice(at).filter((row) => !isReplaced(row))];
  return list.map((row, position) => ({ ...row, position }));
}
