import { randomUUID } from "node:crypto";
import { emptyTiers } from "@/shared/rules/tiers";
import { film } from "./fixtures";

const stamped = () => ({ id: randomUUID(), updatedAt: "2027-01-02T00:00:00.000Z", deleted: false });

export function diaryEntry(changes) {
  const title = film(1, "Iron Tide");
  return { ...stamped(), title, watchedOn: "2027-01-01", rating: 4.5, note: "Good", rewatch: false, ...changes };
}

export const watchlist = (name, position = 0) => ({ ...stamped(), name, position });

export function tierList(unranked = [], changes = {}) {
  return { ...stamped(), name: "Best", kind: "movie", tiers: { ...emptyTiers(), unranked }, version: 1, ...changes };
}

export const mark = (id, changes) => ({ ...stamped(), id: String(id), showId: 1, watchedAt: null, ...changes });

export const times = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1));
