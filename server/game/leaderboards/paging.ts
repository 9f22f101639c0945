import type { Received } from "@/shared/contracts";
import type { Leaderboard } from "@/shared/contracts/leaderboards";
import type { NamedEntry, Place, Stretch } from "./queries";

export type PageRequest = Received<"GET /leaderboard">["query"];
type Page = Pick<Leaderboard, "nextCursor" | "previousCursor"> & { rows: NamedEntry[] };
type Side = Stretch["side"];

/** How many places above the player a page "around me" starts. */
const NEIGHBOURS_ABOVE = 4;

function pageOf(rows: NamedEntry[], hasBefore: boolean, hasAfter: boolean): Page {
  const cursor = (side: Side, row?: Place): string | null => (row ? `${side}.${row.points}.${row.userId}` : null);
  return {
    rows,
    nextCursor: hasAfter ? cursor("after", rows.at(-1)) : null,
    previousCursor: hasBefore ? cursor("before", rows[0]) : null,
  };
}

export async function readPage(
  read: (stretch: Stretch) => Promise<NamedEntry[]>,
  request: PageRequest,
  mine?: NamedEntry,
): Promise<Page> {
  const beside = async (side: Side, limit: number, place?: Place): Promise<[NamedEntry[], boolean]> => {
    const rows = await read({ side, place, limit: limit + 1 });
    return [side === "after" ? rows.slice(0, limit) : rows.slice(0, limit).reverse(), rows.length > limit];
  };
  if (request.cursor) {
    const [side, points, userId] = request.cursor.split(".") as [Side, string, string];
    const [rows, more] = await beside(side, request.limit, { points: Number(points), userId: Number(userId) });
    return pageOf(rows, side === "after" || more, side === "before" || more);
  }
  if (request.around && mine) {
    const [above, hasBefore] = await beside("before", Math.min(NEIGHBOURS_ABOVE, request.limit - 1), mine);
    const [below, hasAfter] = await beside("after", request.limit - above.length - 1, mine);
    return pageOf([...above, mine, ...below], hasBefore, hasAfter);
  }
  const [rows, hasAfter] = await beside("after", request.limit);
  return pageOf(rows, false, hasAfter);
}
