import type { ImportReport } from "@/shared/contracts/imports";
import { describePlace, Problems, type Place } from "../formats/problems";

/** Drops rows that repeat another exactly. Rows that share a key but differ are refused: either could be the right one. */
export function withoutRepeats<T extends { place: Place }>(
  records: T[],
  keyOf: (record: T) => string | null,
  report: ImportReport,
): T[] {
  const problems = new Problems();
  const seen = new Map<string, T>();
  const content = (record: T): string => JSON.stringify({ ...record, place: null });
  const kept = records.filter((record) => {
    const key = keyOf(record) ?? content(record);
    const first = seen.get(key);
    if (!first) return seen.set(key, record);
    if (content(first) === content(record))
      report.skipped.push(`${describePlace(record.place)}: repeats ${first.place.unit} ${first.place.line}`);
    else
      problems.add(
        record.place,
        null,
        `${key} is also at ${first.place.unit} ${first.place.line}, with different values.`,
      );
    return false;
  });
  problems.refuseIfAny();
  return kept;
}
