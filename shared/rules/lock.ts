import { instantOfWallTime } from "./zones";

/** Friday's first instant in the zone: 01:00 where the clocks skip midnight, the earlier one where they repeat it. */
export function lockTime(weekend: string, timeZone: string): Date {
  return new Date(instantOfWallTime(Date.parse(weekend), timeZone));
}
