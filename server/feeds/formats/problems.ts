import type { RowError } from "@/shared/contracts/common";
import { Refusal } from "@/server/base/errors";

const MAX_LISTED = 20;

/** A row's place in its file: a line of CSV or JSON Lines, or the count of rows in a JSON document. */
export type Place = { file: string | null; line: number; unit: "line" | "row" };

export function describePlace({ file, line, unit }: Place): string {
  return `${file ? `${file}, ` : ""}${unit} ${line}`;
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
