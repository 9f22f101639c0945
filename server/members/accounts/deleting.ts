import { changeContent, type Context } from "@/server/base/context";
import { removeFromBoards } from "@/server/game/leaderboards/building";
import { leaveAllLeagues } from "@/server/game/leagues/service";
import * as queries from "./queries";
import type { Account } from "./service";

export function deleteAccount(ctx: Context, account: Account): Promise<void> {
  return changeContent(
    ctx,
    async (inner) => {
      await removeFromBoards(inner, account.id);
      await leaveAllLeagues(inner, account);
      await queries.deleteAccount(inner.db, account);
    },
    "players",
  );
}
