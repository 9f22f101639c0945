import type { UpcomingMessage } from "@/shared/contracts/upcoming";
import type { OwnNames } from "./service";
import { titleIdOf, wordingOf, type Notice } from "./wording";
import type { Reader } from "./wording-types";

/** iOS keeps 64 scheduled notifications, and one that is shown at once takes a place for a moment. */
const MOST_SCHEDULED = 60;

/** A message that will be sent `at` that time, unless something changes. */
export type Due = { event: string; at: number; notice: Notice };

export async function wordUpcoming(
  due: Due[],
  reader: Reader,
  now: Date,
  ownNames: OwnNames,
): Promise<UpcomingMessage[]> {
  const wanted = due.filter(({ at, notice }) => at > +now && !reader.mutedNotifications.includes(notice.kind));
  const soonest = wanted.sort((a, b) => a.at - b.at).slice(0, MOST_SCHEDULED);
  const names = await ownNames(soonest.flatMap(({ notice }) => titleIdOf(notice) ?? []));
  return soonest.map(({ event, at, notice }) => ({
    event,
    at: new Date(at).toISOString(),
    ...wordingOf(notice, reader, names.get(titleIdOf(notice) ?? 0)?.name),
  }));
}
