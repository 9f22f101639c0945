import type { FeedKind } from "@/shared/contracts/imports";
import type { Column } from "../formats/rows";
import type { TableHints } from "../formats/table";
import { IMDB } from "./imdb";
import type { Layout } from "./layout";
import { TMDB } from "./tmdb";
import { TVMAZE } from "./tvmaze";

const GEOJSON: Layout = {
  kind: "theaters",
  rows: ["features", ""],
  has: ["geometry.type", "geometry.coordinates"],
  map: {
    lng: "geometry.coordinates",
    lat: "geometry.coordinates",
    name: ["properties.name", "properties.nom", "properties.title"],
    id: ["id", "properties.id", "properties.@id"],
    address: ["properties.address", "properties.adresse", "properties.addr:street"],
    city: ["properties.city", "properties.commune", "properties.addr:city"],
  },
  // A point is longitude, then latitude. An outline is placed at its first corner.
  rewrite: { lng: [/,.*/, ""], lat: [/^[^,]*,?([^,]*).*/, "$1"] },
  skipWithout: "name",
};

const SUNDAY_HEADINGS = ["Weekend Ending", "weekend_ending", "weekendEnding"];
const DATED_BY_SUNDAY: Layout = {
  kind: "charts",
  has: [SUNDAY_HEADINGS.join("|")],
  map: { weekendStart: SUNDAY_HEADINGS },
  rewrite: { weekendStart: [/^/, "ending "] },
};

const LAYOUTS = [...TVMAZE, ...TMDB, ...IMDB, GEOJSON, DATED_BY_SUNDAY];

const layoutsOf = (kind: FeedKind): Layout[] => LAYOUTS.filter((layout) => layout.kind === kind);

function lookUp<T extends { name: string }>(columns: T[]): (name: string) => T | undefined {
  const byName = new Map(columns.map((column) => [column.name.toLowerCase(), column]));
  // Columns come level by level, so the last is the outermost value's.
  const outermost = /^(\.\.\/)+/.exec(columns.at(-1)?.name ?? "")?.[0] ?? "/";
  return (name) => byName.get(name.replace(/^\//, outermost).toLowerCase());
}

function isKnownBy(layout: Layout, columns: { name: string }[]): boolean {
  const find = lookUp(columns);
  return layout.has.every((either) => either.split("|").some(find));
}

export function recogniseLayout(kind: FeedKind, columns: { name: string }[]): Layout | undefined {
  return layoutsOf(kind).find((layout) => isKnownBy(layout, columns));
}

export function declaredColumns(layout: Layout | undefined, columns: Column[]): Map<string, Column[]> {
  const find = lookUp(columns);
  const declared = Object.entries(layout?.map ?? {});
  return new Map(declared.map(([field, names]) => [field, [names].flat().flatMap((name) => find(name) ?? [])]));
}

export function layoutHeadings(kind: FeedKind): string[] {
  return layoutsOf(kind).flatMap(({ has, isUnquoted }) => (isUnquoted ? has : []));
}

/** What the known layouts tell a reader before it has the columns. */
export function layoutHints(kind: FeedKind): Pick<TableHints, "findRows" | "isUnquoted"> {
  return {
    findRows(columnsAt) {
      for (const layout of layoutsOf(kind)) {
        const path = layout.rows?.find((one) => isKnownBy(layout, columnsAt(one)));
        if (path !== undefined) return path;
      }
    },
    isUnquoted(headings) {
      const columns = headings.map((name) => ({ name }));
      return recogniseLayout(kind, columns)?.isUnquoted ?? false;
    },
  };
}
