import { changeContent, type Context } from "@/server/base/context";
import type { Routes } from "@/server/base/http/route";
import { translationsOf } from "@/server/catalog/details/translating";
import { removeFromBoards } from "@/server/game/leaderboards/building";
import { leaveAllLeagues } from "@/server/game/leagues/service";
import { deleteAccount, type Account } from "@/server/members/accounts/service";
import { inboxOf } from "@/server/members/notifications/service";

async function leaveEverything(ctx: Context, account: Account): Promise<void> {
  await removeFromBoards(ctx, account.id);
  await leaveAllLeagues(ctx, account);
  await deleteAccount(ctx, account);
}

/** The members' calls that also need the groups above `members`. */
export const memberRoutes = {
  "DELETE /account": (ctx, { caller }) => changeContent(ctx, (inner) => leaveEverything(inner, caller), "players"),
  "GET /notifications": (ctx, { caller, query }) =>
    inboxOf(ctx, caller, query, (titleIds) => translationsOf(ctx, caller.language, titleIds)),
} satisfies Partial<Routes>;
