import { SPECIALS } from "@/shared/rules/episodes";
import { foldName } from "@/shared/rules/names";
import { titleKey } from "@/shared/rules/title-names";
import { groupBy } from "@/shared/lists";
import type { Context } from "@/server/base/context";
import type { Mark, Sought } from "@/server/base/db/schema/histories";
import { findTitles, TitleLookup } from "@/server/catalog/titles/finding";
import { titlesById, type TitleRow } from "@/server/catalog/titles/service";
import type { EpisodeRow } from "@/server/catalog/tv/storing";
import type { StoredTitle } from "./queries";

const MOST_CANDIDATES = 8;

/** For each, the titles that it could mean. An export's own id counts only if the name agrees, as on the same server. */
export async function candidatesFor(ctx: Context, sought: Sought[]): Promise<TitleRow[][]> {
  const byOwnId = await titlesById(
    ctx,
    sought.flatMap(({ ownId }) => ownId ?? []),
  );
  const found = await findTitles(ctx, sought);
  return sought.map(({ ownId = 0, kind, name, year }, at) => {
    const own = byOwnId.get(ownId);
    const isSame = own?.kind === kind && titleKey(own.name) === titleKey(name) && (year === null || own.year === year);
    return isSame ? [own] : (found[at] ?? []);
  });
}

/** The rows, each now ready, unsure or waiting. */
export async function matchTitles(ctx: Context, rows: StoredTitle[]): Promise<StoredTitle[]> {
  const found = await candidatesFor(
    ctx,
    rows.map(({ sought }) => sought),
  );
  return rows.map((row, at) => {
    if (row.titleId) return { ...row, state: "ready" };
    const ids = (found[at] ?? [])
      .toSorted((a, b) => (b.votes ?? 0) - (a.votes ?? 0))
      .map(({ id }) => id)
      .slice(0, MOST_CANDIDATES);
    const ruledOut = row.state === "waiting" ? row.candidates : [];
    const [titleId, rival] = ids;
    if (!titleId || ids.every((id) => ruledOut.includes(id))) return { ...row, state: "waiting", candidates: ruledOut };
    return rival ? { ...row, state: "unsure", candidates: ids } : { ...row, state: "ready", titleId };
  });
}

/** Gives the title for each id, or the one that it has since been merged into. */
export async function currentTitles(ctx: Context, ids: number[]): Promise<(id: number) => TitleRow> {
  const lookup = new TitleLookup();
  await lookup.include(ctx, ids);
  return (id) => lookup.get(id);
}

/** Sources number their specials differently, so a special is known by its name where it has one. */
export function episodeFinder(episodes: EpisodeRow[]): (mark: Mark) => EpisodeRow | undefined {
  const byId = new Map(episodes.map((episode) => [episode.id, episode]));
  const bySlot = groupBy(episodes, ({ season, number }) => `${season} ${number}`);
  const specials = groupBy(
    episodes.filter(({ season }) => season === SPECIALS),
    ({ name }) => foldName(name ?? ""),
  );
  return ({ ownId = 0, season, number, name }) => {
    const own = byId.get(ownId);
    if (own && own.name === name && (name || (own.season === season && own.number === number))) return own;
    const [match, rival] =
      (season === SPECIALS && name ? specials.get(foldName(name)) : bySlot.get(`${season} ${number}`)) ?? [];
    return rival ? undefined : match;
  };
}
