import type { TitleRef } from "@/shared/contracts/common";
import type { TitleDetails } from "@/shared/contracts/details";
import { daysBetween, utcDate } from "@/shared/rules/calendar";
import { remembered, type Context } from "@/server/base/context";
import { refreshTitles } from "../titles/saving";
import { refsOf, type TitleRow } from "../titles/service";
import * as queries from "./queries";

const RELATED = 12;
/** How long after its release, or after its last chart, a film is taken to be still showing. */
const [RUN_DAYS, CHART_DAYS] = [28, 13];

export type ListKind = queries.ListKind;
export type ListRow<K extends ListKind> = queries.ListRow<K>;

export function listsOf<K extends ListKind>(ctx: Context, kind: K, owners: (number | string)[]): Promise<ListRow<K>[]> {
  return queries.listsOf(ctx.db, kind, owners);
}

type Lists = { kind: ListKind; owners: (number | string)[]; rows: ListRow<ListKind>[] };

export async function replaceLists(ctx: Context, { kind, owners, rows }: Lists): Promise<void> {
  await queries.replaceLists(ctx.db, kind, owners, rows);
  if (kind === "translations" || kind === "ratings")
    await refreshTitles(ctx, owners.map(Number), { namesChanged: kind === "translations" });
}

export function moveLists(ctx: Context, strayId: number, intoId: number): Promise<void> {
  return queries.moveLists(ctx.db, strayId, intoId);
}

export function isShowing(now: Date, released: string | null | undefined, lastCharted?: string | null): boolean {
  const within = (day: string | null | undefined, days: number): boolean =>
    Boolean(day && day <= utcDate(now) && daysBetween(day, utcDate(now)) <= days);
  return within(released, RUN_DAYS) || within(lastCharted, CHART_DAYS);
}

async function relatedTo(ctx: Context, title: TitleRow): Promise<number[]> {
  if (title.kind === "person") return queries.knownFor(ctx.db, title.id, RELATED);
  const { id: ownId, kind, genres, year } = title;
  if (!genres) return [];
  const alike = await remembered(ctx, `${kind} like ${genres.join()}`, () =>
    queries.sharingGenres(ctx.db, kind, genres),
  );
  const pool = alike
    .filter(({ id }) => id !== ownId)
    .map((other) => ({
      id: other.id,
      shared: genres.filter((genre) => other.genres?.includes(genre)).length,
      yearsApart: Math.abs((other.year ?? 0) - (year ?? 0)),
    }));
  pool.sort((a, b) => b.shared - a.shared || a.yearsApart - b.yearsApart);
  return pool.slice(0, RELATED).map(({ id }) => id);
}

export async function detailsOf(
  ctx: Context,
  title: TitleRow,
  region: string,
  lastCharted: string | null,
): Promise<TitleDetails> {
  const [lists, relatedIds] = await Promise.all([queries.pageListsOf(ctx.db, title.id), relatedTo(ctx, title)]);
  const { credits, videos, awards, releases, availability } = lists;
  const [ratings] = lists.ratings;
  const named = await refsOf(ctx, [...credits.map(({ personId }) => personId), ...relatedIds]);
  const refs = new Map(named.map((ref) => [ref.id, ref]));
  const bare = <T extends { titleId: number; position: number }>({
    titleId: _titleId,
    position: _position,
    ...row
  }: T): Omit<T, "titleId" | "position"> => row;
  // The region's own release decides where there is one. Otherwise the US run stands for it.
  const local =
    region === "US" ? undefined : releases.find(({ country, type }) => country === region && type === "cinema");
  return {
    ratings: ratings ? { ...bare(ratings), fetchedAt: new Date(ratings.fetchedAt).toISOString() } : null,
    credits: credits.map(({ personId, department, role }) => ({
      person: refs.get(personId) as TitleRef,
      department,
      role,
    })),
    videos: videos.map(({ name, type, position }) => ({
      name,
      type,
      path: `/api/titles/${title.id}/videos/${position}`,
    })),
    awards: awards.map(bare),
    releases: releases.map(bare),
    offers: availability
      .filter((offer) => offer.region === region)
      .map(({ service, type, url, appUrl }) => ({ service, type, url, appUrl })),
    related: relatedIds.flatMap((id) => refs.get(id) ?? []),
    inCinemas:
      title.kind === "movie" &&
      (local ? isShowing(ctx.now(), local.date) : isShowing(ctx.now(), title.releaseDate, lastCharted)),
  };
}

export function cinemaReleases(ctx: Context, from: string, to: string): Promise<number[]> {
  return queries.cinemaReleases(ctx.db, from, to);
}
