// Preloaded into a real server, so that a test can take it through a week. The file holds the shift in milliseconds.
import { readFileSync } from "node:fs";
import { isMainThread } from "node:worker_threads";
import { shiftDate } from "./shift-date.mjs";

if (isMainThread) shiftDate(() => Number(readFileSync(process.env.CLOCK_SHIFT_FILE, "utf8")));
