import fs from "node:fs";
import path from "node:path";
import { Refusal } from "@/server/base/errors";
import { limit } from "./limits";
import type { FeedFile } from "./rows";

/** Not `.txt`, which in a folder is mostly a licence or a note. */
const FEED_FILE = /^[^.~].*\.(csv|tsv|json|jsonl|ndjson|geojson|xlsx|html?)(\.gz)?$/i;

function filesAt(target: string): string[] {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats) throw new Refusal("not_found", `There is no file or folder at ${target}.`);
  if (!stats.isDirectory()) return [target];
  const names = fs.readdirSync(target).filter((name) => FEED_FILE.test(name));
  if (!names.length) throw new Refusal("not_found", `${target} holds no CSV, TSV, XLSX, HTML or JSON file.`);
  return names.sort().map((name) => path.join(target, name));
}

export async function readFeedFiles(paths: string[]): Promise<FeedFile[]> {
  const found = paths.flatMap(filesAt);
  const size = found.reduce((bytes, file) => bytes + fs.statSync(file).size, 0);
  limit("bytes", paths.join(" with "), size);
  const files = [];
  for (const file of found) files.push({ name: path.basename(file), bytes: await fs.promises.readFile(file) });
  return files;
}
