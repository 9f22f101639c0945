import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { serve } from "./cli";
import { scratchStore } from "./scratch";

/** `boxoffice serve` on an empty store. It offers only what its host has: the terminal, the mail and the passing of time. */
export async function serveFrom(instant) {
  const scratch = await scratchStore(false);
  const shiftFile = path.join(scratch.env.DATA_DIR, "clock-shift");
  function at(moment) {
    fs.writeFileSync(`${shiftFile}.new`, String(Date.parse(moment) - Date.now()));
    fs.renameSync(`${shiftFile}.new`, shiftFile);
  }
  at(instant);
  const NODE_OPTIONS = `--import ${pathToFileURL("tests/support/shifted-clock.mjs")}`;
  const { url, output, lastCode, stop } = await serve({ ...scratch.env, NODE_OPTIONS, CLOCK_SHIFT_FILE: shiftFile });
  return { url, output, lastCode, at, stop: () => stop().then(scratch.remove) };
}
