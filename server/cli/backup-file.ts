import fs from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Refusal } from "@/server/base/errors";

function refusal(error: unknown): Refusal {
  return new Refusal("invalid", (error as Error).message);
}

/** The file appears only once it is whole and on the disk. Returns its size. */
export async function writeBackup(file: string, fetchBackup: () => Promise<Readable>): Promise<number> {
  // With a mistyped DATA_DIR, an empty store would replace the one good copy.
  if (fs.existsSync(file)) throw new Refusal("invalid", `${file} exists already. Name a new file.`);
  const draft = `${file}.${process.pid}.part`;
  const handle = await fs.promises.open(draft, "wx", 0o600).catch((error) => Promise.reject(refusal(error)));
  try {
    await pipeline(await fetchBackup(), handle.createWriteStream({ flush: true }));
    fs.renameSync(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
  return fs.statSync(file).size;
}

export function readBackup(file: string): Readable {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Refusal("not_found", `There is no file at ${file}.`);
  return fs.createReadStream(file);
}
