import { once } from "node:events";
import http from "node:http";
import { afterEach, expect, test, vi } from "vitest";
import { send } from "@/lib/api/http";

let server;

/** The stand-in: answers with each status in turn, or never where the status is null. */
async function standIn(...statuses) {
  server = http.createServer((_request, response) => {
    const status = statuses.shift();
    if (status) response.writeHead(status, { "content-type": "application/json" }).end('{"ok":true}');
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, proxy: false };
}

function recordWaits() {
  const waits = [];
  const real = setTimeout;
  vi.stubGlobal("setTimeout", (run, ms) => (ms >= 2000 && ms < 5000 ? (waits.push(ms), real(run, 0)) : real(run, ms)));
  return waits;
}

afterEach(() => {
  vi.unstubAllGlobals();
  server.closeAllConnections();
  server.close();
});

test("a 429 is retried after 2 s and then 4 s", async () => {
  const [request, waits] = [await standIn(429, 429, 200), recordWaits()];
  expect(await send(request)).toEqual({ ok: true });
  expect(waits).toEqual([2000, 4000]);
});

test("a third 429 is a failure", async () => {
  const request = await standIn(429, 429, 429, 200);
  recordWaits();
  await expect(send(request)).rejects.toMatchObject({ code: "rate_limited" });
});

test("other failures are not retried", async () => {
  await expect(send(await standIn(502, 200))).rejects.toMatchObject({ code: "unavailable" });
});

test("silence is a timeout", async () => {
  await expect(send({ ...(await standIn(null)), timeout: 50 })).rejects.toMatchObject({ code: "timeout" });
});
