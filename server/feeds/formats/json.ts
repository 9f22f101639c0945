import { jsonDocuments } from "./json-documents";
import { limitRows } from "./limits";
import { fileProblem } from "./problems";
import { each, mapOnDemand, type Column, type OnDemand, type Row, type Table } from "./rows";

/** Values nested deeper than this within a row are not columns. */
const MAX_DEPTH = 6;

type JsonObject = Record<string, unknown>;
type Located = { cells: unknown; parents: unknown[]; line?: number };

function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** A lone wrapper such as `{"date": …, "chart": […]}` needs no `--rows`. One with a name is a row itself. */
function obviousPath(documents: OnDemand<Located>): string[] {
  const wrapper = documents.length === 1 && documents.at(0).cells;
  if (!isObject(wrapper)) return [];
  const lists = Object.keys(wrapper).filter((key) => Array.isArray(wrapper[key]) && wrapper[key].every(isObject));
  const isNamed = "name" in wrapper || "title" in wrapper;
  return lists.length === 1 && (!isNamed || /^(rows|chart|episodes|data|results)$/i.test(lists[0] ?? "")) ? lists : [];
}

type Path = { keys: string[]; inList: boolean };

/** Every path to a value. A list of objects counts as one column for each of their paths. */
function collectPaths(value: JsonObject, prefix: string, above: Path, paths: Map<string, Path | "branch">): void {
  for (const key in value) {
    const isList = Array.isArray(value[key]);
    const inner = isList ? (value[key] as unknown[])[0] : value[key];
    if (!isObject(inner) && paths.has(prefix + key)) continue;
    const path = { keys: [...above.keys, key], inList: above.inList || (isList && isObject(inner)) };
    // `network: null` in one row is no column of its own, when another row has `network: {name}`.
    paths.set(prefix + key, isObject(inner) ? "branch" : path);
    if (isObject(inner) && path.keys.length < MAX_DEPTH) collectPaths(inner, `${prefix}${key}.`, path, paths);
  }
}

function valueAt(value: unknown, keys: string[], from = 0): unknown {
  const key = keys[from];
  if (key === undefined) return value;
  if (value === null) return null;
  if (Array.isArray(value)) return value.map((item) => (Array.isArray(item) ? undefined : valueAt(item, keys, from)));
  return isObject(value) && Object.hasOwn(value, key) ? valueAt(value[key], keys, from + 1) : undefined;
}

function columnsOf(objects: Iterable<unknown>, level: number, via = ""): Column[] {
  const paths = new Map<string, Path | "branch">();
  for (const object of objects) {
    if (isObject(object))
      collectPaths(level ? { ...object, [via]: null } : object, "", { keys: [], inList: false }, paths);
  }
  return [...paths].flatMap(([name, path]) => {
    if (path === "branch" || name === via) return [];
    return {
      name: "../".repeat(level) + name,
      shortName: level || path.inList ? undefined : path.keys.slice(-2).join("."),
      inherited: level > 0,
      valueIn: (row: Row) => valueAt(level ? row.parents[level - 1] : row.cells, path.keys),
    };
  });
}

export function jsonTable(file: string | null, utf8: Buffer, rowsPath: string | undefined): Table {
  let found = mapOnDemand(jsonDocuments(file, utf8), ({ value, line }): Located => ({
    cells: value,
    parents: [],
    line,
  }));
  const steps = rowsPath
    ? rowsPath
        .replace(/\[\*?\]|^\$/g, "")
        .split(".")
        .filter(Boolean)
    : obviousPath(found);
  let childless: Located[] = [];

  for (const step of steps) {
    const above = [...each(found)];
    if (!above.some(({ cells }) => isObject(cells) && step in cells))
      throw fileProblem(file, `--rows: it has no "${step}" at that place.`);
    childless = [];
    const below = above.flatMap(({ cells, parents, line }) => {
      const children = isObject(cells) ? [cells[step] ?? []].flat() : [];
      const lineage = [cells, ...parents];
      if (children.length === 0) childless.push({ cells: {}, parents: lineage, line });
      return children.map((child) => ({ cells: child, parents: lineage, line }));
    });
    found = { length: below.length, at: (at) => below[at] as Located };
  }
  limitRows(file, found.length);
  const toRow = ({ cells, parents, line }: Located, at: number): Row => {
    const fault = isObject(cells) ? undefined : "it is not an object.";
    return { file, line: line ?? at + 1, unit: line ? "line" : "row", cells, parents, fault };
  };
  const inherited = steps
    .toReversed()
    .flatMap((step, up) =>
      columnsOf(new Set([...each(found), ...childless].map(({ parents }) => parents[up])), up + 1, step),
    );
  return {
    columns: [...columnsOf(each(mapOnDemand(found, ({ cells }) => cells)), 0), ...inherited],
    rows: mapOnDemand(found, toRow),
    childless: childless.map(toRow),
  };
}
