import type { TitleKind } from "@/shared/contracts/common";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import * as queries from "./queries";
import { titlesByKeyOrName, type TitleRow } from "./service";

const OUTSIDE_IDS = ["imdbId", "tvdbId", "tmdbId"] as const;

type Sought = { kind: TitleKind; name?: string | null; year?: number | null } & Partial<
  Pick<TitleRow, queries.OutsideId>
>;

/** For each, the one stored title that it means, by an outside id or else by name and year. */
export async function findTitles(ctx: Context, sought: Sought[]): Promise<(TitleRow | undefined)[]> {
  const titles = await titlesByKeyOrName(
    ctx,
    [],
    sought.flatMap(({ name }) => name ?? []),
  );
  for (const source of OUTSIDE_IDS)
    titles.push(
      ...(await queries.findByOutsideIds(
        ctx.db,
        source,
        sought.flatMap((one) => one[source] ?? []),
      )),
    );
  const current = [...new Map(titles.map((title) => [title.id, title])).values()].filter((title) => !title.mergedInto);
  return sought.map((one) => {
    const ofKind = current.filter((title) => title.kind === one.kind);
    const identified = ofKind.find((title) => OUTSIDE_IDS.some((id) => one[id] && one[id] === title[id]));
    const named = ofKind.filter(
      (title) => title.foldedName === foldName(one.name ?? "") && (!one.year || !title.year || title.year === one.year),
    );
    return identified ?? (named.length === 1 ? named[0] : undefined);
  });
}
