import type { DiaryEntry, WatchedEpisode, WatchlistItem } from "@/shared/contracts/sync";
import { checkPremium } from "../accounts/premium";
import type { Account } from "../accounts/service";
import type { Routes } from "@/server/base/http/route";
import { pull, push, pushPlays } from "./service";

function ownedBy<T extends { records: DiaryEntry[] }>(owner: Account, answer: T): T {
  return { ...answer, records: answer.records.map((entry) => ({ ...entry, userId: owner.publicId })) };
}

export const syncRoutes = {
  "GET /diary": async (ctx, { caller, query }) => ownedBy(caller, await pull(ctx, caller, "diary", query.since)),
  "PUT /diary": async (ctx, { caller, body }) => {
    const entries = body.records.map(({ userId: _sent, ...entry }) => entry);
    return ownedBy(caller, await push<DiaryEntry>(ctx, caller.id, "diary", entries));
  },
  "GET /watchlists": (ctx, { caller, query }) => pull(ctx, caller, "watchlists", query.since),
  "PUT /watchlists": (ctx, { caller, body }) => push(ctx, caller.id, "watchlists", body.records),
  "GET /watchlist-items": (ctx, { caller, query }) => pull(ctx, caller, "watchlist-items", query.since),
  // `push` fills in the fields that these two may leave out.
  "PUT /watchlist-items": (ctx, { caller, body }) =>
    push(ctx, caller.id, "watchlist-items", body.records as WatchlistItem[]),
  "PUT /watched-episodes": (ctx, { caller, body }) =>
    push(ctx, caller.id, "watched-episodes", body.records as WatchedEpisode[]),
  "GET /watched-episodes": (ctx, { caller, query }) => pull(ctx, caller, "watched-episodes", query.since),
  "GET /streak": (ctx, { caller, query }) => pull(ctx, caller, "streak", query.since),
  "PUT /streak": (ctx, { caller, body }) => pushPlays(ctx, caller.id, body.records),
  "GET /conflicts": (ctx, { caller, query }) => pull(ctx, caller, "conflicts", query.since),
  "PUT /conflicts": (ctx, { caller, body }) => push(ctx, caller.id, "conflicts", body.records),
  // Lapsed Premium still reads its tier lists.
  "GET /tierlists": (ctx, { caller, query }) => pull(ctx, caller, "tierlists", query.since),
  "PUT /tierlists": async (ctx, { caller, body }) => {
    await checkPremium(ctx, caller);
    return push(ctx, caller.id, "tierlists", body.records);
  },
} satisfies Partial<Routes>;
