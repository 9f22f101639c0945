import { geoMercator, geoPath, geoStream, type GeoProjection } from "d3-geo";
import { feature } from "topojson-client";
import type { Topology } from "topojson-specification";
import world from "world-atlas/countries-50m.json";
import type { Point } from "@/shared/contracts/browsing";

const EARTH_RADIUS_KM = 6371;

const topology = world as unknown as Topology;
const countries = feature(topology, topology.objects.countries as Topology["objects"][string]);

type Drawing = { land: string; place(point: Point): [number, number] };

/** `radiusKm` reaches the top edge. */
function viewAround(centre: Point, radiusKm: number, width: number, height: number): GeoProjection {
  const scale = ((height / 2) * EARTH_RADIUS_KM * Math.cos((centre.lat * Math.PI) / 180)) / radiusKm;
  return geoMercator()
    .rotate([-centre.lng, 0])
    .center([0, centre.lat])
    .scale(scale)
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
}

/** Coasts and borders around a centre, from Natural Earth's outlines. */
export function drawAround(centre: Point, radiusKm: number, width: number, height: number): Drawing {
  const projection = viewAround(centre, radiusKm, width, height);
  return { land: geoPath(projection)(countries) ?? "", place: ({ lat, lng }) => projection([lng, lat]) ?? [0, 0] };
}

/** The same outlines as places, cut to a square around the centre. */
export function landAround(centre: Point, radiusKm: number): Point[][] {
  const projection = viewAround(centre, radiusKm, 1000, 1000);
  const outlines: Point[][] = [];
  const ignore = (): void => undefined;
  const point = (x: number, y: number): void => {
    const [lng = 0, lat = 0] = projection.invert?.([x, y]) ?? [];
    outlines.at(-1)?.push({ lat, lng });
  };
  geoStream(
    countries,
    projection.stream({
      point,
      lineStart: () => outlines.push([]),
      lineEnd: ignore,
      polygonStart: ignore,
      polygonEnd: ignore,
    }),
  );
  return outlines;
}
