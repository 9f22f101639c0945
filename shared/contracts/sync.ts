import { z } from "zod";
import { MAX_LIST_NAME_LENGTH, MAX_NOTE_LENGTH } from "../rules/diary";
import { MAX_RECORDS_PER_CALL, WATCH_LATER, watchlistItemId } from "../rules/merge";
import { PUZZLE_GUESSES } from "../rules/puzzle";
import { MAX_PER_TIER, TIERS } from "../rules/tiers";
import { date, id, instant, line, titleKind, titleRef, type EndpointTable } from "./common";
import { puzzleResult } from "./puzzle";

const synced = z.object({ id: z.string().max(80), updatedAt: instant, deleted: z.boolean().default(false) });

// Stored in lower case, so that one record cannot exist under two spellings of its id.
const uuid = z.guid().toLowerCase();
const listName = line(MAX_LIST_NAME_LENGTH);

const diaryEntry = synced.extend({
  id: uuid,
  userId: z.string().max(80).optional(),
  title: titleRef,
  watchedOn: date,
  rating: z.number().min(0.5).max(5).multipleOf(0.5).nullable().default(null),
  note: z
    .string()
    .max(MAX_NOTE_LENGTH)
    .regex(/^[^\0\p{Cs}]*$/u, "must not hold broken characters")
    .default(""),
  rewatch: z.boolean().default(false),
});

/** Watch Later has no record, so it cannot be renamed or deleted. A list's items are records of their own, and merge one by one. */
const watchlist = synced.extend({ id: uuid, name: listName, position: z.number().default(0) });

const tierList = synced.extend({
  id: uuid,
  name: listName,
  kind: titleKind,
  tiers: z.record(z.enum(TIERS), z.array(titleRef).max(MAX_PER_TIER)),
  version: z.int().min(0),
});

const puzzlePlay = synced.extend({ id: date, guesses: z.array(id).max(PUZZLE_GUESSES), result: puzzleResult });

const watchlistItem = synced
  .extend({
    listId: z.union([z.literal(WATCH_LATER), uuid]),
    position: z.number().default(0),
    title: titleRef,
    addedAt: instant,
    muted: z.boolean().default(false),
    stopped: z.boolean().default(false),
  })
  .refine((item) => item.id === watchlistItemId(item.listId, item.title.id), "id must be listId:titleId");

/** A mark names only the episode's id, so it follows the episode through any renumbering. */
const watchedEpisode = synced.extend({
  id: z.string().regex(/^[1-9]\d{0,9}$/, "must be an episode's id"),
  showId: id,
  watchedAt: instant.nullable().default(null),
});

export type WatchlistItem = z.infer<typeof watchlistItem>;
export type WatchedEpisode = z.infer<typeof watchedEpisode>;
export type DiaryEntry = z.infer<typeof diaryEntry>;
export type Watchlist = z.infer<typeof watchlist>;
export type TierList = z.infer<typeof tierList>;
export type PuzzlePlay = z.infer<typeof puzzlePlay>;
export type Records = {
  diary: DiaryEntry;
  watchlists: Watchlist;
  tierlists: TierList;
  streak: PuzzlePlay;
  "watchlist-items": WatchlistItem;
  "watched-episodes": WatchedEpisode;
};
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
  "GET /diary": pull(diaryEntry),
  "PUT /diary": push(diaryEntry),
  "GET /watchlists": pull(watchlist),
  "PUT /watchlists": push(watchlist),
  "GET /tierlists": pull(tierList),
  "PUT /tierlists": push(tierList),
  "GET /streak": pull(puzzlePlay),
  "PUT /streak": push(puzzlePlay),
  "GET /watchlist-items": pull(watchlistItem),
  "PUT /watchlist-items": push(watchlistItem),
  "GET /watched-episodes": pull(watchedEpisode),
  "PUT /watched-episodes": push(watchedEpisode),
} as const satisfies EndpointTable;
