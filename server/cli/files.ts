import fs from "node:fs";
import path from "node:path";
import { Refusal } from "../errors";
import type { FeedFile } from "../feeds/table";

const FEED_FILE = /^[^.~].*\.(csv|tsv|json|jsonl|ndjson)$/i;

function filesAt(target: string): string[] {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats) throw new Refusal("not_found", `There is no file or folder at ${target}.`);
  if (!stats.isDirectory()) return [target];
  const names = fs.readdirSync(target).filter((name) => FEED_FILE.test(name));
  if (!names.length) throw new Refusal("not_found", `${target} holds no CSV, TSV, JSON or JSON Lines file.`);
  return names.sort().map((name) => path.join(target, name));
}

export function readFeedFiles(paths: string[]): FeedFile[] {
  return paths.flatMap(filesAt).map((file) => ({ name: path.basename(file), bytes: fs.readFileSync(file) }));
}
