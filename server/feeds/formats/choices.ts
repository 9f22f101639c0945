import type { ImportOptions } from "@/shared/contracts/imports";
import { Refusal } from "@/server/base/errors";
import type { Fields } from "./fields";
import { foldWord } from "./words";

/** What the operator said of each field. An empty list in `map` means that no column holds it. */
export type Choices = {
  map: Map<string, string[]>;
  set: Map<string, string>;
  /** New texts for cells, by line and field. */
  edits: Map<number, Map<string, string>>;
};

function assignmentOf(fields: Fields, flag: string, assignment: string): [field: string, value: string] {
  const [given = "", ...value] = assignment.split("=");
  const names = Object.keys(fields);
  const field = names.find((name) => foldWord(name) === foldWord(given));
  if (field) return [field, value.join("=")];
  throw new Refusal("invalid", `--${flag}: there is no field "${given}". The fields are ${names.join(", ")}.`);
}

export function readChoices(fields: Fields, options: ImportOptions): Choices {
  const map: Choices["map"] = new Map();
  for (const assignment of options.map) {
    const [field, column] = assignmentOf(fields, "map", assignment);
    map.set(field, [...(map.get(field) ?? []), column].filter(Boolean));
  }
  const edits: Choices["edits"] = new Map();
  for (const edit of options.edit ?? []) {
    const [, line, assignment] = /^(\d+):(.*)$/s.exec(edit) ?? [];
    if (!assignment) throw new Refusal("invalid", "edit: write it as LINE:field=value.");
    const cells = edits.get(Number(line)) ?? new Map<string, string>();
    cells.set(...assignmentOf(fields, "edit", assignment));
    edits.set(Number(line), cells);
  }
  return { map, set: new Map(options.set.map((one) => assignmentOf(fields, "set", one))), edits };
}
