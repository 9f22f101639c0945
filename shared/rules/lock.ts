import { DateTime } from "luxon";
import { zoneNamed } from "./zones";

/** Friday's first instant in the zone: 01:00 where the clocks skip midnight, the earlier one where they repeat it. */
export function lockTime(weekend: string, timeZone: string): Date {
  const midnights = DateTime.fromISO(weekend, { zone: zoneNamed(timeZone) }).getPossibleOffsets();
  return new Date(Math.min(...midnights.map((midnight) => midnight.toMillis())));
}
