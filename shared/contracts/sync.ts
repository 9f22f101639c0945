import { z } from "zod";
import { MAX_RECORDS_PER_CALL, WATCH_LATER, watchlistItemId } from "../rules/merge";
import { id, instant, titleRef, type EndpointTable } from "./common";

const synced = z.object({ id: z.string().max(80), updatedAt: instant, deleted: z.boolean().default(false) });

const watchlistItem = synced
  .extend({ listId: z.literal(WATCH_LATER), title: titleRef, addedAt: instant, muted: z.boolean().default(false) })
  .refine((item) => item.id === watchlistItemId(item.listId, item.title.id), "id must be listId:titleId");

/** A mark names only the episode's id, so it follows the episode through any renumbering. */
const watchedEpisode = synced.extend({ id: z.string().regex(/^[1-9]\d{0,9}$/, "must be an episode's id"), showId: id });

export type WatchlistItem = z.infer<typeof watchlistItem>;
export type WatchedEpisode = z.infer<typeof watchedEpisode>;
export type Records = { "watchlist-items": WatchlistItem; "watched-episodes": WatchedEpisode };
export type Collection = keyof Records;
export type Pulled<T> = { records: T[]; cursor: string; more: boolean; reset: boolean };

const since = z.object({
  since: z
    .string()
    .regex(/^(\d{1,15}\.\d{1,15})?$/, "must be a cursor")
    .optional(),
});

type Pull<T> = { summary: string; access: "user"; query: typeof since; response: z.ZodType<Pulled<T>> };
type Batch<T> = z.ZodType<{ records: T[] }, { records: unknown[] }>;
type Push<T> = { summary: string; access: "user"; body: Batch<T>; response: Batch<T> };

function pull<T>(record: z.ZodType<T>): Pull<T> {
  const response = z.object({
    records: z.array(record),
    cursor: z.string(),
    more: z.boolean(),
    reset: z.boolean().describe("The cursor was too old: this starts a full listing"),
  });
  return { summary: "Changes since a cursor, tombstones included", access: "user", query: since, response };
}

function push<T>(record: z.ZodType<T>): Push<T> {
  const batch = z.object({ records: z.array(record).max(MAX_RECORDS_PER_CALL) });
  return { summary: "Upsert records, and read them as they now stand", access: "user", body: batch, response: batch };
}

export const syncEndpoints = {
  "GET /watchlist-items": pull(watchlistItem),
  "PUT /watchlist-items": push(watchlistItem),
  "GET /watched-episodes": pull(watchedEpisode),
  "PUT /watched-episodes": push(watchedEpisode),
} as const satisfies EndpointTable;
