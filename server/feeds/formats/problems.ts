import type { RowError } from "@/shared/contracts/common";
import { Refusal } from "@/server/base/errors";

const MAX_LISTED = 20;

/** A row's place: its line of text, its row of a sheet, or the count of rows in a page or a JSON document. */
export type Place = {
  file: string | null;
  /** No two rows of a file share it, so a second sheet counts on from the first. */
  line: number;
  unit: "line" | "row";
  /** How a reader finds the row, where `line` would not tell them. */
  label?: string;
};

export function describePlace({ file, line, unit, label }: Place): string {
  return `${file ? `${file}, ` : ""}${label ?? `${unit} ${line}`}`;
}

/** A file's own text, as a message shows it: short, on one line, and with no code that a terminal would obey. */
export function quoted(text: unknown): string {
  const start = String(text).trim().slice(0, 60);
  return `"${start.replace(/[\p{Cc}\p{Cs}]/gu, " ")}"`;
}

export function fileProblem(file: string | null, cause: string): Refusal {
  return new Refusal("invalid", `Nothing was imported. ${file ? `${file}: ` : ""}${cause}`, [
    { file, line: null, column: null, message: cause },
  ]);
}

/** Gathers bad rows, so that one run names many of them. */
export class Problems {
  private readonly rows: RowError[] = [];
  private readonly texts: string[] = [];

  add(place: Place, column: string | null, cause: string): void {
    this.rows.push({ file: place.file, line: place.line, column, message: cause });
    this.texts.push(`${describePlace(place)}${column ? `, column "${column}"` : ""}: ${cause}`);
    if (this.rows.length >= MAX_LISTED) this.refuseIfAny();
  }

  refuseIfAny(): void {
    if (this.rows.length) throw new Refusal("invalid", ["Nothing was imported.", ...this.texts].join("\n"), this.rows);
  }
}
