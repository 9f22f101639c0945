import { once } from "node:events";
import http from "node:http";
import { setTimeout } from "node:timers/promises";
import { afterAll, expect, test, vi } from "vitest";
import { startWorld } from "../support/world";

// The guard against private addresses would refuse the stand-in, which is on loopback.
vi.mock("request-filtering-agent", () => ({ globalHttpAgent: new http.Agent(), globalHttpsAgent: undefined }));

const PAUSE_MS = 11_000;
const host = http.createServer(async ({ url }, response) => {
  response.writeHead(200, { "content-type": url === "/page" ? "text/html" : "application/octet-stream" });
  response.write("first half, ");
  if (url === "/paused") await setTimeout(PAUSE_MS);
  response.end("second half");
});
await once(host.listen(0, "127.0.0.1"), "listening");
const world = await startWorld({ env: { FETCH_MEDIA: "true" } });
afterAll(() => world.stop().then(() => host.close()));

test("a video with no type plays, one that pauses is not cut off, and a web page is refused", async () => {
  await world.import("titles", [{ name: "Iron Tide" }]);
  const video = (name) => ({ title: "Iron Tide", name, url: `http://127.0.0.1:${host.address().port}/${name}` });
  await world.import("videos", ["plain", "paused", "page"].map(video));
  const id = await world.idOf("Iron Tide");
  const [plain, paused, page] = await Promise.all(
    [0, 1, 2].map((at) => world.guest.request("GET", `/titles/${id}/videos/${at}`)),
  );
  expect([plain.headers.get("content-type"), paused.body, page.status]).toEqual([
    "video/mp4",
    "first half, second half",
    404,
  ]);
});
