import { changeContent, type Context } from "@/server/base/context";
import type { Routes } from "@/server/base/http/route";
import { translationsOf } from "@/server/catalog/details/translating";
import { removeFromBoards } from "@/server/game/leaderboards/building";
import { leaveAllLeagues } from "@/server/game/leagues/service";
import { pruneOutbox } from "@/server/members/accounts/outbox";
import { deleteAccount, type Account } from "@/server/members/accounts/service";
import { inboxOf } from "@/server/members/notifications/service";

async function leaveEverything(ctx: Context, account: Account): Promise<void> {
  await removeFromBoards(ctx, account.id);
  await leaveAllLeagues(ctx, account);
  await deleteAccount(ctx, account);
}

/** The members' calls that also need the groups above `members`. */
export const memberRoutes = {
  "DELETE /account": async (ctx, { caller }) => {
    await changeContent(ctx, (inner) => leaveEverything(inner, caller), "players");
    await pruneOutbox(ctx);
  },
  "GET /notifications": (ctx, { caller, query }) =>
    inboxOf(ctx, caller, query, (titleIds) => translationsOf(ctx, caller.language, titleIds)),
} satisfies Partial<Routes>;
