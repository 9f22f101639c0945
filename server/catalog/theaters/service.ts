import { getDistance } from "geolib";
import type { Answer } from "@/shared/contracts";
import type { Place, Point, Theater } from "@/shared/contracts/browsing";
import { foldName } from "@/shared/rules/names";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { citiesCalled, type City } from "./gazetteer";
import * as queries from "./queries";

const RADIUS_KM = 80;
const KM_PER_DEGREE = 110;
const MOST_THEATERS = 30;
const NAMESAKES_TRIED = 5;
const WELL_KNOWN_POPULATION = 50_000;

export type TheaterRow = queries.TheaterRow;

async function theatersNear(ctx: Context, centre: Point): Promise<Theater[]> {
  return (await queries.around(ctx.db, centre, RADIUS_KM / KM_PER_DEGREE))
    .map(({ id, name, lat, lng, address, city }) => ({
      id,
      name,
      lat,
      lng,
      address: [address, city].filter(Boolean).join(", ") || null,
      distanceKm: getDistance(centre, { lat, lng }) / 1000,
    }))
    .filter(({ distanceKm }) => distanceKm <= RADIUS_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MOST_THEATERS);
}

const toPlace = ({ name, state, country }: Place): Place => ({ name, state, country });

/** The feed may spell a city as its people do, where the gazetteer has the English name. */
async function listedPlace(ctx: Context, typed: string, known: City[]): Promise<(Point & Place)[]> {
  const [name = ""] = typed.split(",");
  const listed = await queries.firstInCity(ctx.db, foldName(name));
  if (!listed || known.some((city) => getDistance(city, listed) < RADIUS_KM * 1000)) return [];
  return [{ lat: listed.lat, lng: listed.lng, name: listed.city ?? name, state: null, country: null }];
}

/** Of several namesakes, the largest that has a cinema nearby. The others are offered. */
async function theatersInCity(ctx: Context, typed: string): Promise<Answer<"GET /theaters">> {
  const { cities, isQualified } = await citiesCalled(typed);
  const bare = await citiesCalled(typed.split(",")[0] ?? "");
  const listed = isQualified ? [] : await listedPlace(ctx, typed, bare.cities);
  const likely = cities.filter(({ population }) => isQualified || population >= WELL_KNOWN_POPULATION);
  const places = [...likely, ...listed, ...cities.slice(likely.length)].slice(0, NAMESAKES_TRIED);
  const answers = await Promise.all(
    places.map(async (place) => ({
      centre: { lat: place.lat, lng: place.lng },
      city: toPlace(place),
      namesakes: places.filter((other) => other.country && other.state !== place.state).map(toPlace),
      theaters: await theatersNear(ctx, place),
    })),
  );
  // "Roma" hardly means the village in Lesotho, so a small place with no cinema is no answer.
  return found(answers.find(({ theaters }) => theaters.length) ?? (likely.length ? answers[0] : undefined), "city");
}

export async function findTheaters(
  ctx: Context,
  { lat, lng, city }: Partial<Point> & { city?: string },
): Promise<Answer<"GET /theaters">> {
  if (city) return theatersInCity(ctx, city);
  if (lat === undefined || lng === undefined) throw new Refusal("invalid", "Give lat and lng, or city.");
  return { centre: { lat, lng }, city: null, namesakes: [], theaters: await theatersNear(ctx, { lat, lng }) };
}

export async function storedTheaters(ctx: Context, ids: string[]): Promise<Map<string, TheaterRow>> {
  return new Map((await queries.findByIds(ctx.db, ids)).map((row) => [row.id, row]));
}

export function saveTheaters(ctx: Context, rows: TheaterRow[]): Promise<void> {
  return queries.save(ctx.db, rows);
}
