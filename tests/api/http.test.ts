import { once } from "node:events";
import http from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { endpoints } from "@/shared/contracts";
import { worldForEachTest } from "../support/each-test";
import { chart, seedSlate } from "../support/fixtures";
import { serverWith } from "../support/second-server";

const world = await worldForEachTest();
const { guest } = world;

const guestWith = async (settings) => (await serverWith(world, settings)).guest;

test("every private call refuses a guest, and every admin call a player", async () => {
  const player = await world.signIn("Ann");
  for (const [call, { access }] of Object.entries(endpoints)) {
    const [method, url] = call.replace(/\{\w+\}/g, "1").split(" ");
    if (access !== "public" && access !== "optional")
      expect(await guest.refusal(method, url), call).toBe("401 unauthenticated");
    if (url.startsWith("/admin/")) expect(await player.refusal(method, url), call).toBe("403 forbidden");
  }
});

test("an organiser's sign-in opens the admin calls, but not backup or restore, for as long as they are one", async () => {
  const ann = await world.signIn("Ann");
  const setRole = (organiser) => world.admin.post("/admin/organisers", { address: ann.user.email, organiser });
  await setRole(true);
  await ann.post("/admin/import/titles", [{ name: "Nightjar" }]);
  expect(JSON.stringify((await ann.get("/admin/log")).changes[0])).toContain("Ann");
  expect(await ann.refusal("GET", "/admin/backup")).toBe("403 forbidden");
  expect(await ann.refusal("POST", "/admin/restore")).toBe("403 forbidden");
  await setRole(false);
  expect(await ann.refusal("GET", "/admin/status")).toBe("403 forbidden");
});

test.each([
  ["GET", "/titles/99", undefined, "404 not_found"],
  ["GET", "/titles/99999999999", undefined, "422 invalid"],
  ["GET", "/titles/%E0", undefined, "422 invalid"],
  ["GET", "/predictions/2027-01-09", undefined, "422 invalid"],
  ["GET", "/predictions/current?tz=Nowhere", undefined, "422 invalid"],
  ["GET", "/leaderboard?period=2027-Q5", undefined, "422 invalid"],
  ["GET", "/search?q=%00", undefined, "422 invalid"],
  ["GET", "/nothing", undefined, "404 not_found"],
  ["POST", "/auth/verify", "{not json", "422 invalid"],
  ["POST", "/auth/sample", {}, "404 not_found"],
])("%s %s is refused", async (method, url, body, refusal) =>
  expect(await guest.refusal(method, url, body)).toBe(refusal),
);

test("a body over 1 MB is too large", async () =>
  expect(await guest.refusal("POST", "/auth/verify", { email: "a".repeat(1.1e6) })).toBe("413 too_large"));

test.each([
  ["a body's nesting", "/auth/verify", `${"[".repeat(33)}${"]".repeat(33)}`, "32 levels"],
  ["a feed's nesting", "/admin/import/titles", "[".repeat(5e6), "32 levels"],
  ["a CSV's rows", "/admin/import/titles", `name${"\nA".repeat(2_000_001)}`, "2,000,000 rows"],
  ["a JSON list's rows", "/admin/import/titles", `[{}${",{}".repeat(2_000_000)}]`, "2,000,000 rows"],
  ["JSON Lines", "/admin/import/titles", "{}\n".repeat(2_000_001), "2,000,000 rows"],
])("past the limit on %s, the refusal names it", async (_what, url, body, limit) =>
  expect(await world.admin.request("POST", url, body)).toMatchObject({
    status: 413,
    body: { error: { code: "too_large", message: expect.stringContaining(limit) } },
  }),
);

test("a feed over 256 MB is refused before it is sent", async () => {
  const request = http.request(`${world.url}/api/admin/import/titles`, {
    method: "POST",
    headers: { authorization: "Bearer admin", "content-length": 2 ** 28 + 1 },
  });
  request.write("name");
  expect((await once(request, "response"))[0].statusCode).toBe(413);
  request.destroy();
});

test("a kept reply has the same headers, revalidates, and ends with the change", async () => {
  await seedSlate(world);
  const [first, second] = [await guest.request("GET", "/charts"), await guest.request("GET", "/charts")];
  const lasting = ({ headers }) => [...headers].filter(([name]) => name !== "date");
  expect(lasting(second)).toEqual(lasting(first));
  expect(second.headers.get("x-content-type-options")).toBe("nosniff");
  const revalidate = () => guest.request("GET", "/charts", undefined, { "if-none-match": first.headers.get("etag") });
  expect((await revalidate()).status).toBe(304);
  await world.import("charts", chart({ Nightjar: 5 }, { weekend: "2027-01-01" }));
  expect((await revalidate()).body.rows[0].weekendGross).toBe(5);
});

test("an address with an unknown parameter is answered, and its reply is not kept", async () => {
  await seedSlate(world);
  expect(await guest.get("/charts?junk=1")).toEqual(await guest.get("/charts?market=US"));
  const isKept = (query) => Boolean(world.ctx.cache.get(`GET /api/charts?${query}`));
  expect([isKept("junk=1"), isKept("market=US")]).toEqual([false, true]);
});

test("CORS is closed unless origins are listed", async () => {
  const allowed = async (client, origin) =>
    (await client.request("GET", "/health", undefined, { origin })).headers.get("access-control-allow-origin");
  const open = await guestWith({ CORS_ORIGINS: ["https://app.example"] });
  expect([
    await allowed(guest, "https://app.example"),
    await allowed(open, "https://app.example"),
    await allowed(open, "https://other.example"),
  ]).toEqual([null, "https://app.example", null]);
});

test("the rate limit covers kept replies, and ignores a forged address", async () => {
  const limited = await guestWith({ RATE_LIMIT_PER_MINUTE: 3 });
  const statuses = [];
  for (const host of [1, 2, 3, 4])
    statuses.push(
      (await limited.request("GET", "/search?q=a", undefined, { "x-forwarded-for": `192.0.2.${host}` })).status,
    );
  expect(statuses).toEqual([200, 200, 200, 429]);
});

test("the OpenAPI document has every call", async () => {
  const { paths } = await guest.get("/openapi.json");
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(documented.sort()).toEqual(Object.keys(endpoints).sort());
  expect(
    paths["/predictions/{weekend}"].put.requestBody.content["application/json"].schema.properties.openings.maxItems,
  ).toBe(5);
});

test("images are served as WebP, and never fetched from the server's own network", async () => {
  let asked = false;
  const local = http.createServer((_request, response) => response.end(void (asked = true)));
  await once(local.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => local.close());
  const svg = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600"/>')}`;
  await world.import("titles", [
    { name: "Drawn", poster: svg },
    { name: "Local", poster: `http://127.0.0.1:${local.address().port}/a.png` },
  ]);
  const fetching = await guestWith({ FETCH_MEDIA: true });
  const poster = async (name) =>
    fetching.request("GET", `${(await guest.get(`/titles/${await world.idOf(name)}`)).posterPath.slice(4)}?w=100`);
  expect((await poster("Drawn")).headers.get("content-type")).toBe("image/webp");
  expect([(await poster("Local")).status, asked]).toEqual([404, false]);
});
