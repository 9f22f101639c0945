import { DateTime, IANAZone } from "luxon";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./calendar";

const MAX_DAYS = 50_000;

/** Asking Intl for an offset is slow, and luxon asks several times for each conversion. Few days hold a change. */
class QuickZone extends IANAZone {
  private readonly midnights = new Map<number, number>();

  override offset(time: number): number {
    const day = Math.floor(time / DAY_MS);
    const offset = this.offsetAtStartOf(day);
    return offset === this.offsetAtStartOf(day + 1) ? offset : super.offset(time);
  }

  private offsetAtStartOf(day: number): number {
    if (this.midnights.size > MAX_DAYS) this.midnights.clear();
    if (!this.midnights.has(day)) this.midnights.set(day, super.offset(day * DAY_MS));
    return this.midnights.get(day) as number;
  }
}

const zones = new Map<string, IANAZone>();

export function zoneNamed(name: string): IANAZone {
  const key = name.toLowerCase();
  if (!zones.has(key)) zones.set(key, new QuickZone(name));
  return zones.get(key) as IANAZone;
}

/** `wall` is a clock's reading, held as if it were UTC. */
export function instantOfWallTime(wall: number, timeZone: string): number {
  const zone = zoneNamed(timeZone);
  const offset = zone.offset(wall - DAY_MS);
  if (offset === zone.offset(wall + DAY_MS)) return wall - offset * MINUTE_MS;
  // Around a change of the clocks, a reading may be skipped or repeated. The earlier one counts.
  const readings = DateTime.fromMillis(wall, { zone: "utc" })
    .setZone(zone, { keepLocalTime: true })
    .getPossibleOffsets();
  return Math.min(...readings.map(Number));
}

/** News with a date and no time goes out at this hour of the reader's day. */
const MORNING_HOUR = 9;

export function morningOf(date: string, timeZone: string): number {
  return instantOfWallTime(Date.parse(date) + MORNING_HOUR * HOUR_MS, timeZone);
}
