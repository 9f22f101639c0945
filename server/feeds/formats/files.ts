import fs from "node:fs";
import path from "node:path";
import { Refusal } from "@/server/base/errors";
import { MAX_FEED_BYTES, pastLimit } from "./limits";

import type { FeedFile } from "./rows";

const FEED_FILE = /^[^.~].*\.(csv|tsv|json|jsonl|ndjson)$/i;

function filesAt(target: string): string[] {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats) throw new Refusal("not_found", `There is no file or folder at ${target}.`);
  if (!stats.isDirectory()) return [target];
  const names = fs.readdirSync(target).filter((name) => FEED_FILE.test(name));
  if (!names.length) throw new Refusal("not_found", `${target} holds no CSV, TSV, JSON or JSON Lines file.`);
  return names.sort().map((name) => path.join(target, name));
}

export async function readFeedFiles(paths: string[]): Promise<FeedFile[]> {
  const found = paths.flatMap(filesAt);
  if (found.reduce((bytes, file) => bytes + fs.statSync(file).size, 0) > MAX_FEED_BYTES)
    throw pastLimit(paths.join(" with "), `${MAX_FEED_BYTES / 2 ** 20} MB`);
  const files = [];
  for (const file of found) files.push({ name: path.basename(file), bytes: await fs.promises.readFile(file) });
  return files;
}
