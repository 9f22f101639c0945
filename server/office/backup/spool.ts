import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import type { Readable, Writable } from "node:stream";
import { Refusal } from "@/server/base/errors";
import { newSecret } from "@/server/base/secrets";

/** Takes a whole stream onto disk first, so that a slow client never holds a transaction open. */
export async function spooled(fill: (file: Writable) => Promise<void>): Promise<{ body: Readable; bytes: number }> {
  const name = path.join(os.tmpdir(), `boxoffice-${newSecret()}`);
  const writing = fs.openSync(name, "wx", 0o600);
  const reading = fs.openSync(name, "r");
  // With no name, it is gone as soon as it is closed, even by a kill.
  fs.unlinkSync(name);
  const [file, body] = [fs.createWriteStream("", { fd: writing }), fs.createReadStream("", { fd: reading })];
  await fill(file).catch((error: unknown) => {
    file.destroy();
    body.destroy();
    if ((error as NodeJS.ErrnoException).code !== "ENOSPC") throw error;
    throw new Refusal("unavailable", `${os.tmpdir()} has no room for the backup. Make some, or set TMPDIR.`);
  });
  return { body, bytes: fs.fstatSync(reading).size };
}
