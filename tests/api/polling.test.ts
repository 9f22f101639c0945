import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";

const world = await worldForEachTest();
const { guest, admin } = world;
const list = path.join(world.env.DATA_DIR, "feeds.json");
world.ctx.settings.FEEDS = list;

const CHART =
  "Weekend,Movie,Takings\n2027-01-01,Nightjar,31000000\n2027-01-01,Small Hours,9000000\n2027-01-01,Glass Orchard,400000\n";
let [answer, asked] = [null, []];
const publisher = http.createServer((request, response) => {
  asked.push(request.headers);
  answer(response, request);
});
await once(publisher.listen(0, "127.0.0.1"), "listening");
afterAll(() => publisher.close().closeAllConnections());

const source = `http://127.0.0.1:${publisher.address().port}/chart.csv?key=secret`;
const feed = {
  kind: "charts",
  source,
  schedule: "0 */6 * * *",
  timeoutSeconds: 1,
  headers: { "x-key": "secret" },
  map: { weekendGross: "Takings" },
  set: { final: true },
};
const grosses = async () => (await guest.get("/charts")).rows.map((row) => row.weekendGross);
const pollAt = (time) => (world.at(`2027-01-05T${time}:00Z`), world.runJob("feeds"));

beforeEach(async () => {
  fs.writeFileSync(list, JSON.stringify([feed]));
  asked = [];
  answer = (response, { headers }) =>
    headers["if-none-match"] === '"v1"'
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag: '"v1"', "last-modified": "Mon, 04 Jan 2027 20:00:00 GMT" }).end(CHART);
  await pollAt("12:00");
});

test("a URL is imported with its mapping, then asked conditionally on its schedule", async () => {
  expect(await guest.get("/charts")).toMatchObject({ final: true, rows: [{ weekendGross: 31e6 }, {}, {}] });
  await pollAt("17:59");
  await pollAt("18:00");
  expect(asked.map((headers) => [headers["x-key"], headers["if-none-match"], headers["if-modified-since"]])).toEqual([
    ["secret", undefined, undefined],
    ["secret", '"v1"', "Mon, 04 Jan 2027 20:00:00 GMT"],
  ]);
  const status = await admin.get("/admin/status");
  expect(status).toMatchObject({
    overdue: false,
    polled: [
      {
        checkedAt: "2027-01-05T18:00:00.000Z",
        importedAt: "2027-01-05T12:00:00.000Z",
        nextAt: "2027-01-06T00:00:00.000Z",
        error: null,
      },
    ],
  });
  expect(JSON.stringify(status)).not.toContain("secret");
});

const changed = CHART.replace("31000000", "32000000");
test.each([
  ["an error", (response) => response.writeHead(500).end(changed), /500/],
  ["no answer", () => undefined, /within 1 s/],
  ["a stalled body", (response) => response.write(changed), /within 1 s/],
  [
    "a dropped connection",
    (response) => response.writeHead(200, { "content-length": 900 }).write(changed, () => response.destroy()),
    /download failed/,
  ],
  ["an empty body", (response) => response.end(), /no rows/],
  ["only a header", (response) => response.end("Weekend,Movie,Takings\n"), /no rows/],
  ["a web page", (response) => response.end("<html>\n<p>Sign in</p>\n</html>\n"), /no column/],
  ["a cut within the last figure", (response) => response.end(changed.slice(0, -3)), /cut off/],
  ["a cut between rows", (response) => response.end(changed.replace(/.*Glass.*\n/, "")), /remove 1/],
])("%s leaves the stored chart as it was, and shows in status", async (_fault, respond, cause) => {
  answer = respond;
  await pollAt("18:00");
  expect(await grosses()).toEqual([31e6, 9e6, 4e5]);
  expect(await admin.get("/admin/status")).toMatchObject({
    overdue: true,
    polled: [{ failures: 1, error: expect.stringMatching(cause) }],
  });
});

test("a failing feed is retried after 1, 2 and 4 minutes, and recovers", async () => {
  answer = (response) => response.writeHead(503).end();
  const tried = [];
  for (let minute = 0; minute <= 7; minute += 1) {
    asked = [];
    await pollAt(`18:0${minute}`);
    if (asked.length) tried.push(minute);
  }
  expect(tried).toEqual([0, 1, 3, 7]);
  answer = (response) => response.end(changed);
  await pollAt("18:15");
  expect(await grosses()).toEqual([32e6, 9e6, 4e5]);
  expect(await admin.get("/admin/status")).toMatchObject({ overdue: false, polled: [{ failures: 0, error: null }] });
});

test("a file that has not changed does not undo a correction made by hand", async () => {
  fs.writeFileSync(path.join(world.env.DATA_DIR, "chart.csv"), CHART);
  fs.writeFileSync(list, JSON.stringify({ feeds: [{ ...feed, source: "chart.csv" }] }));
  await pollAt("12:01");
  await world.import("charts", changed, "map=weekendGross=Takings&set=final=true");
  expect((await admin.post("/admin/poll")).polled).toMatchObject([{ name: "charts from chart.csv", error: null }]);
  expect(await grosses()).toEqual([32e6, 9e6, 4e5]);
});

test.each([
  [[{ ...feed, schedule: "weekly" }], /feeds.0.schedule: must be a cron pattern/],
  [[{ ...feed, mapping: {} }], /mapping/],
  [[feed, feed], /two feeds/],
])("a mistake in the list shows in status until it is mended (%#)", async (feeds, cause) => {
  fs.writeFileSync(list, JSON.stringify(feeds));
  await expect(pollAt("12:01")).rejects.toThrow(cause);
  expect((await admin.get("/admin/status")).polled).toContainEqual(
    expect.objectContaining({ name: "FEEDS", error: expect.stringMatching(cause) }),
  );
  fs.writeFileSync(list, JSON.stringify([feed]));
  await pollAt("12:02");
  expect((await admin.get("/admin/status")).overdue).toBe(false);
});

describe("a feed in pages", () => {
  const films = [
    ["Nightjar", 33e6],
    ["Small Hours", 8e6],
    ["Glass Orchard", 3e5],
  ];
  const pageOf = ({ url }) => Number(new URL(url, source).searchParams.get("page") ?? 1);
  const linked = (nextOf) => (response, request) => {
    const page = pageOf(request);
    const headers = nextOf(page) ? { link: `<?page=1>; rel="first", <${nextOf(page)}>; rel="next"`, etag: '"p"' } : {};
    response.writeHead(200, headers).end(`Weekend,Movie,Takings\n2027-01-01,${films[(page - 1) % 3]}\n`);
  };
  const inThree = linked((page) => page < 3 && `?page=${page + 1}`);
  const counted = (response, request) => {
    const [Movie, Takings] = films[pageOf(request) - 1];
    response.end(
      JSON.stringify({ page: pageOf(request), total_pages: 3, results: [{ date: "2027-01-01", Movie, Takings }] }),
    );
  };
  const limited = (response, request) =>
    asked.length === 3 ? response.writeHead(429, { "retry-after": 0 }).end() : inThree(response, request);

  test.each([
    ["Link headers", inThree],
    ["total_pages", counted],
    ["a short wait on the way", limited],
  ])("with %s is read whole, each time", async (_form, respond) => {
    answer = respond;
    await pollAt("18:00");
    expect(await grosses()).toEqual([33e6, 8e6, 3e5]);
    asked = [];
    await admin.post("/admin/poll");
    expect(asked.slice(0, 3).map((headers) => [headers["x-key"], headers["if-none-match"]])).toEqual(
      Array(3).fill(["secret", undefined]),
    );
  });

  test.each([
    [() => source.replace("http:", "https:"), /another origin/],
    [() => "?page=2", /circle/],
    [(page) => `?page=${page + 1}`, /over 500 pages/],
  ])("that cannot be read to its end stores nothing (%#)", async (nextOf, cause) => {
    answer = linked(nextOf);
    await pollAt("18:00");
    expect(await grosses()).toEqual([31e6, 9e6, 4e5]);
    expect((await admin.get("/admin/status")).polled[0].error).toMatch(cause);
  });

  test("stops at maxPages", async () => {
    answer = inThree;
    fs.writeFileSync(list, JSON.stringify([{ ...feed, maxPages: 2, merge: true }]));
    await pollAt("12:01");
    expect(await grosses()).toEqual([33e6, 8e6, 4e5]);
  });
});

test.each(["7200", "Tue, 05 Jan 2027 20:00:00 GMT"])("Retry-After: %s is honoured", async (wait) => {
  answer = (response) => response.writeHead(429, { "retry-after": wait }).end();
  asked = [];
  for (const time of ["18:00", "18:01", "19:59"]) await pollAt(time);
  expect(asked).toHaveLength(1);
  await pollAt("20:00");
  expect(asked).toHaveLength(2);
});

test("a feed is still polled after the clock is put back", async () => {
  await pollAt("06:00");
  expect(asked).toHaveLength(2);
});

test("a first poll that stops in its last gross holds the weekend, until the whole file comes", async () => {
  const names = ["Iron Tide", "Paper Moons"];
  await world.import(
    "titles",
    names.map((name) => ({ name, releaseDate: "2027-01-08", wide: true })),
  );
  const player = await world.signIn("Ann");
  await player.put("/predictions/2027-01-08", { pickNo1: await world.idOf("Paper Moons"), openings: [] });
  const whole = "Weekend,Movie,Takings\n2027-01-08,Iron Tide,22250000\n2027-01-08,Paper Moons,82455420\n";
  fs.writeFileSync(list, JSON.stringify([{ ...feed, name: "new" }]));
  const afterPolling = async (text, time) => {
    answer = (response) => response.end(text);
    world.at(time);
    await world.runJob("feeds");
    return (await player.get("/predictions/2027-01-08")).prediction;
  };
  expect(await afterPolling(whole.slice(0, -2), "2027-01-11T18:00Z")).toMatchObject({ state: "locked" });
  expect(await grosses()).toEqual([22_250_000, 8_245_542]);
  expect(await afterPolling(whole, "2027-01-12T00:00Z")).toMatchObject({ state: "scored", points: 50 });
});
