import type { ImportOptions } from "@/shared/contracts/imports";
import { groupBy } from "@/shared/lists";
import { foldName } from "@/shared/rules/names";
import { Refusal } from "@/server/base/errors";
import type { DateOrder } from "./dates";
import { fileProblem } from "./problems";
import type { Column, Table } from "./rows";

export type Field<T = unknown> = {
  read(value: unknown, order: DateOrder | null): T | null;
  /** Common names besides the field's own, best first. */
  aliases?: string;
  required?: true;
  /** Whether a parent's column may stand in unasked. A parent's id or name is never the row's. */
  inherits?: true;
  /** The key in the outermost parent that stands for this field, as a show's `name` does for its episodes. */
  fromRoot?: string;
};
export type Fields = Record<string, Field>;
type Choices = { map: Map<string, string[]>; set: Map<string, string> };

const namesOf = (name: string, field: Field): string[] => [foldName(name), ...(field.aliases?.split(" ") ?? [])];
const bare = (heading: string): string => foldName(heading.replace(/\((us\$|usd|\$|%|min\w*)\)/i, ""));

/** `--map` and `--set`, by the fields that they name. */
export function readChoices(fields: Fields, options: ImportOptions): Choices {
  const pairs = (flag: "map" | "set"): (readonly [string, string])[] =>
    options[flag].map((assignment) => {
      const [given = "", ...value] = assignment.split("=");
      const field = Object.keys(fields).find((name) => foldName(name) === foldName(given));
      if (!field)
        throw new Refusal(
          "invalid",
          `--${flag}: there is no field "${given}". The fields are ${Object.keys(fields).join(", ")}.`,
        );
      return [field, value.join("=")];
    });
  const mapped = [...groupBy(pairs("map"), ([field]) => field)].map(
    ([field, all]) => [field, all.map(([, column]) => column)] as const,
  );
  return { map: new Map(mapped), set: new Map(pairs("set")) };
}

export function knownHeadings(fields: Fields, { map }: Choices): (heading: string) => boolean {
  const known = new Set([
    ...Object.entries(fields).flatMap(([name, field]) => namesOf(name, field)),
    ...[...map.values()].flat().map(bare),
  ]);
  return (heading) => known.has(bare(heading));
}

function mappedColumn(columns: Column[], wanted: string): Column | undefined {
  const loose = (name: string): string => (wanted.startsWith("../") ? `${name.split("../").length}` : "") + bare(name);
  return columns.find(({ name }) => name === wanted) ?? columns.find(({ name }) => loose(name) === loose(wanted));
}

function obviousColumns(columns: Column[], name: string, field: Field): Column[] {
  const own = columns.filter((column) => !column.inherited);
  for (const among of field.inherits ? [own, columns] : [own]) {
    for (const alias of namesOf(name, field)) {
      const matches = among.filter((column) =>
        [column.name, column.shortName].some((one) => one && bare(one) === alias),
      );
      if (matches.length) return matches;
    }
  }
  return columns.filter((column) => column.inherited && column.name.replaceAll("../", "") === field.fromRoot).slice(-1);
}

/** For each field, the columns to read it from: the first with a value wins. */
export function chooseColumns(
  file: string | null,
  table: Table,
  fields: Fields,
  { map, set }: Choices,
): Map<string, Column[]> {
  const listing = `Its columns are: ${table.columns
    .slice(0, 40)
    .map(({ name }) => name)
    .join(", ")}.`;
  const chosen = new Map<string, Column[]>();
  for (const [name, wanted] of map) {
    const columns = wanted.flatMap((one) => mappedColumn(table.columns, one) ?? []);
    if (!columns.length)
      throw fileProblem(file, `--map ${name}: it has no column "${wanted.join('" or "')}". ${listing}`);
    chosen.set(name, columns);
  }
  const taken = new Set([...chosen.values()].flat());
  const free = table.columns.filter((column) => !taken.has(column));
  for (const [name, field] of Object.entries(fields)) {
    const columns = set.has(name)
      ? [{ name: `--set ${name}`, inherited: true, valueIn: () => set.get(name) }]
      : (chosen.get(name) ?? obviousColumns(free, name, field));
    if (columns.length > 1 && columns[0]?.name === columns[1]?.name) {
      throw fileProblem(file, `two columns are headed "${columns[0]?.name}". Rename or remove one.`);
    }
    if (columns.length) chosen.set(name, columns);
    else if (field.required)
      throw fileProblem(
        file,
        `it has no column for ${name}. Name one with --map ${name}=COLUMN, give a value with --set, or say where nested rows lie with --rows. ${listing}`,
      );
  }
  return chosen;
}
