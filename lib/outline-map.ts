import { geoMercator, geoPath } from "d3-geo";
import { feature } from "topojson-client";
import type { Topology } from "topojson-specification";
import world from "world-atlas/countries-50m.json";
import type { Point } from "@/shared/contracts/browsing";

const EARTH_RADIUS_KM = 6371;

const topology = world as unknown as Topology;
const countries = feature(topology, topology.objects.countries as Topology["objects"][string]);

export type Drawing = { land: string; place(point: Point): [number, number] };

/** Coasts and borders around a centre, from Natural Earth's outlines, with `radiusKm` reaching the top edge. */
export function drawAround(centre: Point, radiusKm: number, width: number, height: number): Drawing {
  const scale = ((height / 2) * EARTH_RADIUS_KM * Math.cos((centre.lat * Math.PI) / 180)) / radiusKm;
  const projection = geoMercator()
    .rotate([-centre.lng, 0])
    .center([0, centre.lat])
    .scale(scale)
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
  return { land: geoPath(projection)(countries) ?? "", place: ({ lat, lng }) => projection([lng, lat]) ?? [0, 0] };
}
