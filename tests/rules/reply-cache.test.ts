import { randomBytes } from "node:crypto";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expect, test } from "vitest";
import { keepReply, keptReply } from "@/server/app/shared-replies";
import { ContentCache } from "@/server/base/content-cache";
import { Reply } from "@/server/base/http/reply";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");
const NOWHERE = { writeHead: () => ({ end() {} }) };
const noise = (length) => randomBytes(length / 2).toString("hex");

function heldMegabytes() {
  // The second pass waits for the buffers that the first one freed.
  collectGarbage();
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 2 ** 20;
}

test.each([
  ["tiny answers", 70_000, 20, 20],
  ["long addresses", 20_000, 15_000, 20],
  ["answers that are gzipped", 30_000, 20, 1500],
])("%s keep the cache within 128 MB", (_what, count, addressLength, answerLength) => {
  const before = heldMegabytes();
  const ctx = { cache: new ContentCache() };
  let url;
  for (let at = 0; at < count; at += 1) {
    const reply = Reply.json(noise(answerLength), "no-cache");
    url = `/api/search?q=${noise(addressLength)}`;
    keepReply(ctx, url, { reply, from: 0, until: Infinity }, 0, at % 4 ? "everything" : "players");
    reply.send({ headers: { "accept-encoding": "gzip" } }, NOWHERE);
    // Other traffic shares Node's pool of small buffers.
    Buffer.allocUnsafe(4000);
  }
  expect(heldMegabytes() - before).toBeLessThan(128);
  expect(keptReply(ctx, { method: "GET", url })).toBeDefined();
});
