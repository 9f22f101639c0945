import { JsonOutline, MAX_NESTING } from "@/server/base/json-outline";
import { limit, limitRows, pastLimit } from "./limits";
import { Offsets } from "./offsets";
import { slicesOf, visitEach } from "./pace";
import { fileProblem } from "./problems";
import { listed, mapOnDemand, type OnDemand } from "./rows";

/** An object larger than this is taken apart, so that its lists are parsed an item at a time. */
const LARGE_BYTES = 1024 * 1024;
const OPENING_BYTES = 1024;
const [LINE_FEED, CARRIAGE_RETURN] = [10, 13];

type Document = { value: unknown; line?: number };

/** A list that stays as text until its items are asked for. */
export class LongList implements OnDemand<unknown> {
  constructor(
    readonly length: number,
    readonly at: (index: number) => unknown,
  ) {}
}

const openingOf = (utf8: Buffer): string => utf8.toString("utf8", 0, OPENING_BYTES).trimStart();

function parse(file: string | null, where: string, utf8: Buffer): unknown {
  limit("rowBytes", file, utf8.length);
  try {
    return JSON.parse(utf8.toString());
  } catch (error) {
    const cause = (error as Error).message.replace(/\p{Cc}/gu, " ");
    throw fileProblem(file, `${where} is not valid JSON, or is cut off: ${cause}`);
  }
}

/** The offsets of the commas between the members of the outermost list or object. */
async function commasOf(file: string | null, utf8: Buffer): Promise<Offsets> {
  const commas = new Offsets();
  const outline = new JsonOutline((comma) => commas.push(comma));
  await visitEach(slicesOf(utf8), (slice) => {
    if (!outline.walk(slice)) throw pastLimit(file, `${MAX_NESTING} levels of nesting`);
    limitRows(file, commas.length);
  });
  return commas;
}

async function membersOf(file: string | null, utf8: Buffer, open: string, close: string): Promise<OnDemand<Buffer>> {
  const start = utf8.indexOf(open);
  const ends = await commasOf(file, utf8);
  const end = utf8.lastIndexOf(close);
  if (end < Math.max(start, ends.at(ends.length - 1)) || utf8.toString("utf8", end + 1).trim())
    throw fileProblem(file, `it is not valid JSON, or is cut off: no "${close}" closes it at its end.`);
  ends.push(end);
  const at = (index: number): Buffer => utf8.subarray((index ? ends.at(index - 1) : start) + 1, ends.at(index));
  const isEmpty = ends.length === 1 && at(0).length < OPENING_BYTES && !openingOf(at(0));
  return { length: isEmpty ? 0 : ends.length, at };
}

async function longList(file: string | null, utf8: Buffer): Promise<LongList> {
  const items = await membersOf(file, utf8, "[", "]");
  return new LongList(items.length, (at) => parse(file, `item ${at + 1}`, items.at(at)));
}

async function valueOf(file: string | null, utf8: Buffer, held: { bytes: number }): Promise<unknown> {
  const opener = utf8.length > LARGE_BYTES ? openingOf(utf8)[0] : null;
  if (opener === "[") return longList(file, utf8);
  if (opener !== "{") {
    held.bytes += utf8.length;
    limit("rowBytes", file, held.bytes);
    return parse(file, "it", utf8);
  }
  const members = await membersOf(file, utf8, "{", "}");
  limit("columns", file, members.length);
  const entries: [string, unknown][] = [];
  for (let at = 0; at < members.length; at += 1) {
    const member = members.at(at);
    const [label = ""] = /^\s*"(?:[^"\\]|\\.)*"\s*:/.exec(member.toString("latin1", 0, OPENING_BYTES)) ?? [];
    const key = parse(file, "a key", member.subarray(0, Math.max(0, label.length - 1)));
    entries.push([String(key), await valueOf(file, member.subarray(label.length), held)]);
  }
  return Object.fromEntries(entries);
}

function* lineEnds(utf8: Buffer, lineBreak: number): Generator<number> {
  for (let end = 0; end < utf8.length;) {
    end = utf8.indexOf(lineBreak, end) + 1 || utf8.length;
    yield end;
  }
}

async function jsonLines(file: string | null, utf8: Buffer, lineBreak: number): Promise<OnDemand<Document>> {
  const ends = new Offsets();
  const lines = new Offsets();
  let start = 0;
  await visitEach(lineEnds(utf8, lineBreak), (end, at) => {
    limitRows(file, at + 1);
    limit("rowBytes", file, end - start);
    if (utf8.toString("latin1", start, end).trim()) {
      ends.push(end);
      lines.push(at + 1);
    }
    start = end;
  });
  return mapOnDemand(lines, (line, at) => ({
    value: parse(file, `line ${line}`, utf8.subarray(ends.at(at - 1), ends.at(at))),
    line,
  }));
}

/** Whether the first line is a whole object, with another after it. */
function isJsonLines(utf8: Buffer, lineBreak: number): boolean {
  const end = utf8.indexOf(lineBreak, utf8.indexOf("{"));
  const closing = utf8.toString("latin1", Math.max(0, end - OPENING_BYTES), end).trimEnd();
  return end > 0 && closing.endsWith("}") && openingOf(utf8.subarray(end)).startsWith("{");
}

/** The outermost values of a file: the lines of JSON Lines, the items of a list, or its one object. */
export async function jsonDocuments(file: string | null, utf8: Buffer): Promise<OnDemand<Document>> {
  if (openingOf(utf8).startsWith("[")) return mapOnDemand(await longList(file, utf8), (value) => ({ value }));
  // Walked for its limits.
  await commasOf(file, utf8);
  const lineBreak = utf8.includes(LINE_FEED) ? LINE_FEED : CARRIAGE_RETURN;
  if (isJsonLines(utf8, lineBreak)) return jsonLines(file, utf8, lineBreak);
  return listed([{ value: await valueOf(file, utf8, { bytes: 0 }) }]);
}
