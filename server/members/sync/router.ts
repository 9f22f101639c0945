import type { DiaryEntry } from "@/shared/contracts/sync";
import { checkPremium } from "../accounts/premium";
import type { Account } from "../accounts/service";
import type { Routes } from "@/server/base/http/route";
import { pull, push } from "./service";

function ownedBy<T extends { records: DiaryEntry[] }>(owner: Account, answer: T): T {
  return { ...answer, records: answer.records.map((entry) => ({ ...entry, userId: owner.publicId })) };
}

export const syncRoutes = {
  "GET /diary": async (ctx, { caller, query }) => ownedBy(caller, await pull(ctx, caller.id, "diary", query.since)),
  "PUT /diary": async (ctx, { caller, body }) =>
    ownedBy(
      caller,
      await push(
        ctx,
        caller.id,
        "diary",
        body.records.map(({ userId: _sent, ...entry }) => entry),
      ),
    ),
  "GET /watchlists": (ctx, { caller, query }) => pull(ctx, caller.id, "watchlists", query.since),
  "PUT /watchlists": (ctx, { caller, body }) => push(ctx, caller.id, "watchlists", body.records),
  "GET /watchlist-items": (ctx, { caller, query }) => pull(ctx, caller.id, "watchlist-items", query.since),
  "PUT /watchlist-items": (ctx, { caller, body }) => push(ctx, caller.id, "watchlist-items", body.records),
  "GET /watched-episodes": (ctx, { caller, query }) => pull(ctx, caller.id, "watched-episodes", query.since),
  "PUT /watched-episodes": (ctx, { caller, body }) => push(ctx, caller.id, "watched-episodes", body.records),
  "GET /streak": (ctx, { caller, query }) => pull(ctx, caller.id, "streak", query.since),
  "PUT /streak": (ctx, { caller, body }) => push(ctx, caller.id, "streak", body.records),
  // Lapsed Premium still reads its tier lists.
  "GET /tierlists": (ctx, { caller, query }) => pull(ctx, caller.id, "tierlists", query.since),
  "PUT /tierlists": async (ctx, { caller, body }) => {
    await checkPremium(ctx, caller);
    return push(ctx, caller.id, "tierlists", body.records);
  },
} satisfies Partial<Routes>;
