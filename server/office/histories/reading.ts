import { Refusal } from "@/server/base/errors";
import type { UploadedFile } from "@/server/base/http/route";
import type { DateOrder } from "@/server/feeds/formats/dates";
import { jsonDocuments } from "@/server/feeds/formats/json-documents";
import { mapOnDemand } from "@/server/feeds/formats/rows";
import { utf8Of } from "@/server/feeds/formats/text";
import { bytesOf, isZip, zipEntries } from "@/server/feeds/formats/zip";
import type { History } from "./history";
import { IMDB } from "./sources/imdb";
import { LETTERBOXD } from "./sources/letterboxd";
import { EXPORT_FILE, isOwnExport, readOwnExport } from "./sources/own";
import { readSheet } from "./sources/sheet";
import { readTrakt } from "./sources/trakt";
import { TV_TIME } from "./sources/tv-time";

const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const SHEET_LAYOUTS = [...IMDB, ...LETTERBOXD, ...TV_TIME];
/** What the user threw away, or only liked. */
const NOT_HISTORY = /(^|\/)(deleted|orphaned|likes)\//i;

type Part = { name: string; size: number; bytes(): Promise<Buffer> };

async function partsOf({ name, bytes }: UploadedFile): Promise<Part[]> {
  if (!isZip(bytes)) return [{ name: name ?? "", size: bytes.length, bytes: async () => bytes }];
  const entries = await zipEntries(name, bytes);
  return entries
    .filter((entry) => /\.(csv|json)$/i.test(entry.name) && !NOT_HISTORY.test(entry.name))
    .map((entry) => ({ ...entry, bytes: () => bytesOf(entry) }));
}

/** Returns whether the file was understood. */
async function readPart(history: History, part: Part, dateOrder?: DateOrder): Promise<boolean> {
  const { name } = part;
  const utf8 = utf8Of(name, await part.bytes());
  history.startFile();
  if (!/^\s*[[{]/.test(utf8.toString("utf8", 0, 1024)))
    return readSheet(history, SHEET_LAYOUTS, { name, utf8, dateOrder });
  const values = mapOnDemand(await jsonDocuments(name, utf8), ({ value }) => value);
  if (!values.length) return true;
  const first = values.at(0);
  if (!isOwnExport(first)) return readTrakt(history, name, values);
  await readOwnExport(history, first);
  return true;
}

/** Each file is known by what it holds, alone or in a zip. */
export async function readHistory(history: History, files: UploadedFile[], dateOrder?: DateOrder): Promise<void> {
  let size = 0;
  for (const file of files) {
    const parts = await partsOf(file);
    size += parts.reduce((sum, part) => sum + part.size, 0);
    if (size > MAX_UNPACKED_BYTES)
      throw new Refusal("too_large", "The files are over the limit of 200 MB once unpacked.");
    // Our own export has its diary twice, and the JSON says more.
    const own = parts.filter(({ name }) => name.endsWith(EXPORT_FILE));
    for (const part of own.length ? own : parts) {
      const isUnderstood = await readPart(history, part, dateOrder);
      if (!isUnderstood) history.remark("file", part.name);
    }
  }
  if (!history.sources.size)
    throw new Refusal("invalid", "This is no export from Letterboxd, IMDb, Trakt, TV Time or this app.").because(
      "unknown_export",
    );
}
