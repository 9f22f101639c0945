import { z } from "zod";
import { EARLIEST_WATCH_DATE, MAX_LIST_NAME_LENGTH, MAX_NOTE_LENGTH } from "../rules/diary";
import { MAX_RECORDS_PER_CALL, WATCH_LATER, watchlistItemId } from "../rules/merge";
import { PUZZLE_GUESSES } from "../rules/puzzle";
import { MAX_PER_TIER, TIERS } from "../rules/tiers";
import { date, id, instant, line, titleKind, titleRef, type EndpointTable } from "./common";
import { puzzleResult } from "./puzzle";

// Stamps count towards no quota, so a fraction of a second must not go on for ever.
const stamp = instant.max(40);

const synced = z.object({
  id: z.string().max(80),
  updatedAt: stamp,
  deleted: z.boolean().default(false),
  editedAt: z.record(z.string(), stamp).optional().describe("When each field last changed. Stored only with `basedOn`"),
});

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

const watchlistItem = synced.extend({
  listId: z.union([z.literal(WATCH_LATER), uuid]),
  position: z.number().default(0),
  title: titleRef,
  addedAt: instant,
  muted: z.boolean().default(false),
  stopped: z.boolean().default(false),
});

/** A mark names only the episode's id, so it follows the episode through any renumbering. */
const watchedEpisode = synced.extend({
  id: z.string().regex(/^[1-9]\d{0,9}$/, "must be an episode's id"),
  showId: id,
  watchedAt: instant.nullable().default(null),
});

/** Work that lost to an edit made without seeing it. It waits on every device until the user keeps or discards it. */
const conflict = synced.extend({
  id: uuid,
  reason: z.enum(["overwritten", "deleted"]),
  lost: z.discriminatedUnion("collection", [
    z.object({ collection: z.literal("diary"), record: diaryEntry }),
    z.object({ collection: z.literal("watchlists"), record: watchlist }),
    z.object({ collection: z.literal("tierlists"), record: tierList }),
    z.object({ collection: z.literal("watched-episodes"), record: watchedEpisode }),
    z.object({ collection: z.literal("watchlist-items"), record: watchlistItem, listName: listName.optional() }),
  ]),
});

export type Conflict = z.infer<typeof conflict>;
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
  conflicts: Conflict;
};
export type Collection = keyof Records;
export type Pulled<T> = z.infer<typeof page> & { records: T[] };
export type Sending<T> = T & { basedOn?: string | null };
export type Pushed<T> = { records: T[]; stale?: string[] };

const since = z.object({
  since: z
    .string()
    .regex(/^(\d{1,15}(\.\d{1,15}){1,2})?$/, "must be a cursor")
    .optional(),
});

const page = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean().describe("The cursor was too old: this starts a full listing"),
  restoredAt: instant
    .nullable()
    .describe("The server went back to a backup: this starts a full listing, and the client should send what it lacks"),
  userId: z.string(),
  serverTime: instant,
});

const sending = {
  basedOn: instant
    .nullish()
    .describe("Store this only over the version with this `updatedAt`, or with null only as a new record"),
};

type Pull<T> = { summary: string; access: "user"; query: typeof since; response: z.ZodType<Pulled<T>> };
type Push<T, Edit> = {
  summary: string;
  access: "user";
  body: z.ZodType<{ records: Edit[] }, { records: unknown[] }>;
  response: z.ZodType<Pushed<T>>;
};

function pull<T>(record: z.ZodType<T>): Pull<T> {
  const response = page.extend({ records: z.array(record) });
  return { summary: "Changes since a cursor, tombstones included", access: "user", query: since, response };
}

function push<T, Edit>(record: z.ZodType<T>, edit: z.ZodType<Edit>): Push<T, Edit> {
  return {
    summary: "Upsert records, and read them as they now stand",
    access: "user",
    body: z.object({ records: z.array(edit).max(MAX_RECORDS_PER_CALL) }),
    response: z.object({
      records: z.array(record),
      stale: z.array(z.string()).optional().describe("The ids whose stored versions were kept"),
    }),
  };
}

const diaryEdit = diaryEntry
  .extend(sending)
  .refine((entry) => entry.deleted || entry.watchedOn >= EARLIEST_WATCH_DATE, {
    path: ["watchedOn"],
    error: `must be ${EARLIEST_WATCH_DATE} or later`,
  });
const itemEdit = watchlistItem
  .extend({ ...sending, stopped: z.boolean().optional() })
  .refine((item) => item.id === watchlistItemId(item.listId, item.title.id), "id must be listId:titleId");
const markEdit = watchedEpisode.extend({ ...sending, watchedAt: instant.nullish() });

export const syncEndpoints = {
  "GET /diary": pull(diaryEntry),
  "PUT /diary": push(diaryEntry, diaryEdit),
  "GET /watchlists": pull(watchlist),
  "PUT /watchlists": push(watchlist, watchlist.extend(sending)),
  "GET /tierlists": pull(tierList),
  "PUT /tierlists": push(tierList, tierList.extend(sending)),
  "GET /streak": pull(puzzlePlay),
  "PUT /streak": push(puzzlePlay, puzzlePlay.extend(sending)),
  "GET /watchlist-items": pull(watchlistItem),
  "PUT /watchlist-items": push(watchlistItem, itemEdit),
  "GET /watched-episodes": pull(watchedEpisode),
  "PUT /watched-episodes": push(watchedEpisode, markEdit),
  "GET /conflicts": pull(conflict),
  "PUT /conflicts": push(conflict, conflict.extend(sending)),
} as const satisfies EndpointTable;
