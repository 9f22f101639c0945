import type { GridRow } from "./grid";
import { quoted } from "./problems";
import type { Row } from "./rows";
import { isFigure, isFilled } from "./words";

/** The whole cell must be the label: "Total Recall" is a film. */
export const SUMMARY_LABEL =
  /^((grand|weekend|overall) )?(totals?|sum|reporting|all films|all movies)( gross)?\W*((of |top )?\d+( films| movies| titles)?\W*|of all movies)?$/i;
const NOTE_LABEL = /^([*†‡#] |©|(notes?|sources?|comments?|(last )?(updated|exported|generated)( \w+)?) ?:)/i;
const NOTE_WORDS = /^\*\w+$|subject to change|all rights reserved/i;
const UNIT = /^[([]?(us\$|usd|\$|%|mins?|minutes|yyyy-mm-dd)[)\]]?$/i;
const SENTENCE = /^(\S+\s+){3,}\S+[.:]$/;
const AMOUNT = /\d[\d,. ]{5}/;

export const isGridRow = (row: Row): row is GridRow => row.section !== undefined;
export const filledCells = ({ cells }: GridRow): string[] => cells.filter(isFilled).map((cell) => cell.trim());

/** A blank row, a ruled line, a row of units, or the header once more. */
export function isFiller(row: GridRow, filled: string[]): boolean {
  if (filled.every((cell) => UNIT.test(cell))) return true;
  return Boolean(row.section?.headings.every((heading, at) => heading === (row.cells[at] ?? "").trim()));
}

export function hasSummaryLabel(row: Row): boolean {
  const label = isGridRow(row) && filledCells(row).find((cell) => !isFigure(cell));
  return Boolean(label && label.length < 60 && SUMMARY_LABEL.test(label));
}

type Standing = {
  /** A blank row or a total parts it from the table, or it follows a note. */
  isApart: boolean;
  /** It is the first under a heading, or the row above it had only one cell too. */
  expectsLoneCells: boolean;
  /** How much it has of what a row requires. */
  completeness(): "none" | "some" | "all";
};

/** Whether a row is a remark about the table. In doubt it is not, so that a damaged row is refused and never lost. */
export function isNote(row: GridRow, filled: string[], { isApart, expectsLoneCells, completeness }: Standing): boolean {
  const width = row.section?.headings.length ?? 0;
  const [first = ""] = filled;
  if (NOTE_LABEL.test(first) && (filled.length < width || !filled.some(isFigure))) return true;
  if (width < 2 || filled.length > Math.max(1, width / 2)) return false;
  if (filled.length > 1 && filled.some(isFigure)) return false;
  const text = filled.join(", ").slice(0, 1000);
  if (filled.length === 1 && NOTE_WORDS.test(text)) return true;
  // Its commas may have cut a sentence into several cells.
  const isSentence = (filled.length === 1 || row.cells.length < width) && SENTENCE.test(text);
  if (!isApart && !isSentence) return filled.length === 1 && !AMOUNT.test(text) && completeness() === "none";
  return completeness() !== "all" || (filled.length === 1 && !expectsLoneCells);
}

type WidthProblem = { cause: string; isStray: boolean; mayBeShifted: boolean };

/** What is wrong with a row's number of cells. A remark beside the table is no fault, unless it may be a shifted cell. */
export function widthProblem(row: GridRow, width: number): WidthProblem | null {
  const { cells, delimiter, section } = row;
  const beyond = cells.length > width ? cells.slice(width) : [];
  const stray = beyond.find(isFilled);
  if (!stray) return null;
  const cannotShift = !delimiter || cells.length <= (section?.headings.length ?? 0) || !isFilled(beyond[0] ?? "");
  const isRemark = /^\s*[\p{L}*(<]/u.test(stray) && (delimiter === "\t" || isFigure(cells[width - 1] ?? ""));
  if (cannotShift || isRemark)
    return { cause: `${quoted(stray)} is under no heading.`, isStray: true, mayBeShifted: !cannotShift };
  const mend = delimiter === "\t" ? "Copy the whole header too" : `Put quotes around values that hold "${delimiter}"`;
  return { cause: `it has more cells than the header. ${mend}.`, isStray: false, mayBeShifted: true };
}
