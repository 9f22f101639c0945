import { MAX_NESTING, outlineJson } from "@/server/base/json-outline";
import { limitRows, pastLimit } from "./limits";
import { fileProblem } from "./problems";
import type { OnDemand } from "./rows";

const SAMPLE_BYTES = 1024 * 1024;
const [LINE_FEED, CARRIAGE_RETURN] = [10, 13];
/** A whole object on the first line, and another after it. */
const JSON_LINES = /^\s*\{.*\}[ \t]*[\r\n]\s*\{/;

type Document = { value: unknown; line?: number };

/** The outermost values of a file: the lines of JSON Lines, the items of a list, or its one object. */
export function jsonDocuments(file: string | null, utf8: Buffer): OnDemand<Document> {
  function parse(where: string, start?: number, end?: number): unknown {
    try {
      return JSON.parse(utf8.toString("utf8", start, end));
    } catch (error) {
      throw fileProblem(file, `${where} is not valid JSON, or is cut off: ${(error as Error).message}`);
    }
  }

  function lines(lineBreak: number): OnDemand<Document> {
    const [starts, numbers]: [number[], number[]] = [[], []];
    const endOf = (start: number): number => (utf8.indexOf(lineBreak, start) + 1 || utf8.length + 1) - 1;
    for (let start = 0, line = 1; start < utf8.length; start = endOf(start) + 1, line += 1) {
      limitRows(file, line);
      if (utf8.toString("latin1", start, endOf(start)).trim()) numbers[starts.push(start) - 1] = line;
    }
    return {
      length: starts.length,
      at(at) {
        const [start = 0, line] = [starts[at], numbers[at]];
        return { value: parse(`line ${line}`, start, endOf(start)), line };
      },
    };
  }

  const opening = utf8.toString("utf8", 0, SAMPLE_BYTES).trimStart();
  const isList = opening.startsWith("[");
  const marks = [utf8.indexOf("[")];
  if (!outlineJson(utf8, isList ? (comma) => limitRows(file, marks.push(comma)) : undefined))
    throw pastLimit(file, `${MAX_NESTING} levels of nesting`);

  if (!isList) {
    const firstLines = utf8.toString("utf8", 0, utf8.indexOf(LINE_FEED, SAMPLE_BYTES) + SAMPLE_BYTES);
    if (JSON_LINES.test(firstLines)) return lines(utf8.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN);
    const value = parse("it");
    return { length: 1, at: () => ({ value }) };
  }
  const end = utf8.lastIndexOf("]");
  if (end < (marks.at(-1) ?? 0) || utf8.toString("utf8", end + 1).trim())
    throw fileProblem(file, "it is not valid JSON, or is cut off: its list does not close at its end.");
  marks.push(end);
  return {
    length: /^\[\s*\]\s*$/.test(opening) ? 0 : marks.length - 1,
    at: (at) => ({ value: parse(`item ${at + 1}`, (marks[at] as number) + 1, marks[at + 1]) }),
  };
}
