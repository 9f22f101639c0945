import fs from "node:fs";
import { strToU8, zipSync } from "fflate";
import { importOptions } from "@/shared/contracts/imports";
import { Problems } from "@/server/feeds/formats/problems";
import { each } from "@/server/feeds/formats/rows";
import { openCharts } from "@/server/feeds/importers/chart-fields";
import { listCharts } from "@/server/feeds/importers/chart-file";
import { openEpisodes } from "@/server/feeds/importers/episode-file";
import { openListFeed } from "@/server/feeds/importers/list-file";
import { openTheaters } from "@/server/feeds/importers/theater-file";
import { openTitles } from "@/server/feeds/importers/title-file";
import { recordOf } from "@/server/feeds/records";

export const savedFile = (name) => fs.readFileSync(`tests/files/as-saved/${name}`);

const OPENERS = { charts: openCharts, titles: openTitles, episodes: openEpisodes, theaters: openTheaters };

/** A file's records and report, as an importer is given them. */
export async function readFeed(kind, content, { now = "2027-01-05T12:00Z", ...options } = {}) {
  const isRaw = typeof content === "string" || content instanceof Uint8Array;
  const file = { name: null, bytes: Buffer.from(isRaw ? content : JSON.stringify(content)) };
  const report = { rows: 0, skipped: [], warnings: [], unusedColumns: [] };
  const open = OPENERS[kind] ?? openListFeed.bind(null, kind);
  const feed = await open(file, importOptions.parse(options), report);
  if (kind === "charts") {
    const charts = await listCharts({ now: () => new Date(now), importing: {} }, feed, report);
    return { ...report, records: charts.flatMap(({ rows }) => rows.map((at) => feed.at(at).record)) };
  }
  const problems = new Problems();
  const records = [...each(feed)].map((reading) => recordOf(reading, problems));
  problems.refuseIfAny();
  return { ...report, records };
}

export function zipOf(files) {
  const entries = Object.entries(files).map(([name, one]) => [name, typeof one === "string" ? strToU8(one) : one]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

const escaped = (text) => String(text).replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export function pageOf(rows) {
  const lines = rows.map((cells) => `<tr>${cells.map((cell) => `<td>${escaped(cell)}</td>`).join("")}</tr>`);
  return `<table>\n${lines.join("\n")}\n</table>`;
}

/** The parts of a workbook. A cell is text, a number, or a number with its format: `[0.5, "0%"]`. */
export function workbookParts(sheets, { after = "", settings = "" } = {}) {
  const formats = ["General"];
  const cell = (value) => {
    if (typeof value === "string") return `<c t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
    const [number, format = "General"] = [value].flat();
    if (!formats.includes(format)) formats.push(format);
    return `<c s="${formats.indexOf(format)}"><v>${number}</v></c>`;
  };
  const all = (items, write) => items.map(write).join("");
  const names = Object.keys(sheets);
  const parts = names.map((name, at) => [
    `xl/worksheets/${at}.xml`,
    `<worksheet><sheetData>${all(sheets[name], (row) => `<row>${all(row, cell)}</row>`)}</sheetData>${after}</worksheet>`,
  ]);
  return {
    ...Object.fromEntries(parts),
    "xl/workbook.xml": `<workbook><workbookPr ${settings}/>${all(names, (name, at) => `<sheet name="${name}" r:id="r${at}"/>`)}</workbook>`,
    "xl/_rels/workbook.xml.rels": all(names, (_, at) => `<Relationship Id="r${at}" Target="worksheets/${at}.xml"/>`),
    "xl/styles.xml":
      all(formats, (format, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escaped(format)}"/>`) +
      `<cellXfs>${all(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`)}</cellXfs>`,
  };
}

export const workbookOf = (sheets, extras) => zipOf(workbookParts(sheets, extras));
