import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { serve } from "./cli";
import { scratchStore } from "./scratch";

/** A server command in a process of its own, whose clock runs from an instant that the test sets. */
export async function serveShifted(instant, command) {
  const scratch = await scratchStore(false);
  const shiftFile = path.join(scratch.env.DATA_DIR, "clock-shift");
  let shiftMs;
  function at(moment) {
    shiftMs = Date.parse(moment) - Date.now();
    fs.writeFileSync(`${shiftFile}.new`, String(shiftMs));
    fs.renameSync(`${shiftFile}.new`, shiftFile);
  }
  at(instant);
  const NODE_OPTIONS = `--import ${pathToFileURL("tests/support/shifted-clock.mjs")}`;
  const server = await serve({ ...scratch.env, NODE_OPTIONS, CLOCK_SHIFT_FILE: shiftFile }, command);
  return { ...server, at, now: () => Date.now() + shiftMs, stop: () => server.stop().then(scratch.remove) };
}

/** `boxoffice serve` on an empty store. It offers only what its host has: the terminal, the mail and the passing of time. */
export async function serveFrom(instant) {
  const { url, output, lastCode, at, now, stop } = await serveShifted(instant, "serve");
  return { url, output, lastCode, at, now, stop };
}
