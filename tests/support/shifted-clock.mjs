// Preloaded into a real server, so that a test can take it through a week. The file holds the shift in milliseconds.
import { readFileSync } from "node:fs";
import { isMainThread } from "node:worker_threads";

const RealDate = Date;
const now = () => RealDate.now() + Number(readFileSync(process.env.CLOCK_SHIFT_FILE, "utf8"));

if (isMainThread) {
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given, subclass) => Reflect.construct(target, given.length ? given : [now()], subclass),
    get: (target, name) => (name === "now" ? now : target[name]),
  });
}
