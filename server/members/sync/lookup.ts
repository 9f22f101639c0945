import type { Collection } from "@/shared/contracts/sync";
import type { Context } from "@/server/base/context";
import * as queries from "./lookup-queries";

/** Those of the ids that the account has, and has not deleted. */
export async function liveAmong(
  ctx: Context,
  userId: number,
  collection: Collection,
  ids: string[],
): Promise<Set<string>> {
  const rows = ids.length ? await queries.findLive(ctx.db, userId, collection, ids) : [];
  return new Set(rows.map(({ id }) => id));
}

export async function diaryDaysOf(ctx: Context, userId: number, titleIds: number[]): Promise<queries.DiaryDay[]> {
  return titleIds.length ? queries.findDiaryDays(ctx.db, userId, titleIds) : [];
}
