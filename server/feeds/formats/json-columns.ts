import { LongList } from "./json-documents";
import { limit } from "./limits";
import type { Column, Row } from "./rows";

/** Values nested deeper than this within a row are not columns. */
const MAX_DEPTH = 6;

type JsonObject = Record<string, unknown>;
type Path = { keys: string[]; inList: boolean };
type Paths = Map<string, Path | "branch">;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value) && !(value instanceof LongList);
}

/** Every path to a value. A list of objects counts as one column for each of their paths. */
function collectPaths(value: JsonObject, prefix: string, above: Path, paths: Paths): void {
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

/** Learns the columns of JSON rows, and of their parents, from the rows that it is shown. */
export class JsonColumns {
  /** The rows' own paths, then those of each level above. */
  private readonly levels: Paths[];
  private lastParents: unknown[] = [];

  /** `steps` lead from the outermost value down to the rows. */
  constructor(
    private readonly file: string | null,
    private readonly steps: string[],
  ) {
    this.levels = Array.from({ length: steps.length + 1 }, () => new Map());
  }

  add({ cells, parents }: Pick<Row, "cells" | "parents">): void {
    this.collect(cells, 0);
    for (const [up, parent] of parents.entries()) {
      const step = this.steps.at(-1 - up) ?? "";
      if (parent === this.lastParents[up] || !isObject(parent) || step === "*") continue;
      const beside = Object.entries(parent).filter(([key]) => !step.split("|").includes(key));
      this.collect(Object.fromEntries(beside), up + 1);
    }
    this.lastParents = parents;
  }

  columns(): Column[] {
    return this.levels.flatMap((paths, level) =>
      [...paths].flatMap(([name, path]) => {
        if (path === "branch") return [];
        return {
          name: "../".repeat(level) + name.replace(/[\p{Cc}\p{Cs}]/gu, " "),
          shortName: level || path.inList ? undefined : path.keys.slice(-2).join("."),
          inherited: level > 0,
          valueIn: (row: Row) => valueAt(level ? row.parents[level - 1] : row.cells, path.keys),
        };
      }),
    );
  }

  private collect(value: unknown, level: number): void {
    const paths = this.levels[level] as Paths;
    if (isObject(value)) collectPaths(value, "", { keys: [], inList: false }, paths);
    limit("columns", this.file, paths.size);
  }
}
