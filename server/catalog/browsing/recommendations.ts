import type { TitleRef } from "@/shared/contracts/common";
import { utcDate } from "@/shared/rules/calendar";
import { TIERS } from "@/shared/rules/tiers";
import { remembered, type Context } from "@/server/base/context";
import { recordsOf } from "@/server/members/sync/service";
import { titlesById, toRef } from "../titles/service";
import * as queries from "./queries";

const NEUTRAL_RATING = 3;
const TIER_LIKING = { S: 2, A: 1, B: 0.5, C: 0, D: -1, F: -2, unranked: 0 };
const [TOP_GENRES, POOL, SHOWN] = [4, 300, 20];

async function likings(ctx: Context, userId: number): Promise<[titleId: number, liking: number][]> {
  const [diary, items, tierLists] = [
    await recordsOf(ctx, userId, "diary"),
    await recordsOf(ctx, userId, "watchlist-items"),
    await recordsOf(ctx, userId, "tierlists"),
  ];
  return [
    ...diary.map(({ title, rating }): [number, number] => [title.id, (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING]),
    ...items.map(({ title }): [number, number] => [title.id, 1]),
    ...tierLists.flatMap(({ tiers }) =>
      TIERS.flatMap((tier) => tiers[tier].map(({ id }): [number, number] => [id, TIER_LIKING[tier]])),
    ),
  ];
}

/** Well-rated titles in the genres that the user's ratings and lists favour, leaving out those that they already have. */
export async function recommendationsFor(ctx: Context, userId: number): Promise<TitleRef[]> {
  const liked = await likings(ctx, userId);
  const known = await titlesById(
    ctx,
    liked.map(([id]) => id),
  );
  const taste = new Map<string, number>();
  for (const [id, liking] of liked) {
    for (const genre of known.get(id)?.genres ?? [])
      taste.set(genre.toLowerCase(), (taste.get(genre.toLowerCase()) ?? 0) + liking);
  }
  const genres = [...taste]
    .filter(([, liking]) => liking > 0)
    .sort(([, a], [, b]) => b - a)
    .slice(0, TOP_GENRES)
    .map(([genre]) => genre);
  const wish = { genres: genres.sort(), today: utcDate(ctx.now()) };
  const pool = await remembered(ctx, `best of ${JSON.stringify(wish)}`, () => queries.bestFitting(ctx.db, wish, POOL));
  const fit = (title: queries.Fitting): number =>
    (title.genres ?? []).reduce((sum, genre) => sum + (taste.get(genre.toLowerCase()) ?? 0), 0);
  return pool
    .filter((title) => !known.has(title.id) && fit(title) > 0)
    .sort((a, b) => fit(b) - fit(a))
    .slice(0, SHOWN)
    .map(toRef);
}
