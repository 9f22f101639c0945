import { setTimeout } from "node:timers/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { boxoffice } from "../support/cli";
import { clientFor } from "../support/client";
import { chart, followRecord, picks, seedPuzzle, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { administer, onPostgres } from "../support/scratch";
import { addPlayers, query, scratch, serveForTest } from "../support/stores";
import { startWorld } from "../support/world";

const PLAYED = "2025-03-14";

/** Two processes that share only the database. */
async function twoServers(settings = {}, prepare = async (_env) => {}) {
  const env = await scratch();
  await prepare(env);
  const elsewhere = { ...(await scratch(false)), DATABASE_URL: env.DATABASE_URL };
  return [...(await Promise.all([env, elsewhere].map((one) => serveForTest({ ...one, ...settings })))), env];
}

const withPlayers = (count) => async (env) => {
  await boxoffice(env, "import", "titles", "docs/samples/titles.csv");
  await addPlayers(env, count, PLAYED);
};

const found = async (server, text) => (await server.guest.get(`/search?q=${text}`)).results.length;

describe.runIf(onPostgres)("two servers on one PostgreSQL", () => {
  test("settle a weekend once, and tell each player once", async () => {
    const [a, b, env] = await twoServers({}, withPlayers(20_000));
    const final = chart({ "Iron Tide": 5e7 }, { weekend: PLAYED });
    await Promise.all([a, b].flatMap((one) => [one.import("charts", final), one.admin.post("/admin/settle")]));
    expect(await query(env, "select period from boards order by id")).toEqual([
      { period: PLAYED },
      { period: `2025-Q1/${PLAYED}` },
    ]);
    expect(await query(env, "select count(*)::int from notifications")).toEqual([{ count: 20_000 }]);
    for (const one of [a, b]) await expect.poll(async () => (await one.guest.get("/leaderboard")).total).toBe(20_000);
  });

  test("send a timed alert once", async () => {
    const a = await startWorld();
    onTestFinished(() => a.stop());
    const b = await startWorld({ env: { DATABASE_URL: a.env.DATABASE_URL } });
    onTestFinished(() => b.stop());
    const [{ id }, { tide }, fan] = [await seedShow(a), await seedSlate(a), await a.signIn("Fan")];
    await fan.put("/watchlist-items", { records: [followRecord(id)] });
    await fan.put(`/predictions/${WEEKEND}`, picks(tide));
    for (const instant of ["2027-01-11T02:01:00Z", "2027-01-14T22:00:00Z"]) {
      for (const one of [a, b]) one.at(instant);
      await Promise.all([a, b, a, b].map((one) => one.runJob("alerts")));
    }
    expect((await fan.get("/notifications")).messages.map(({ kind }) => kind)).toEqual(["reminder", "episodeAired"]);
  });

  test("share sign-ins and the limits on codes", async () => {
    const [a, b] = await twoServers({ RATE_LIMIT_PER_MINUTE: "100000" });
    const { token } = await a.signIn("Ann");
    await clientFor(a.url, token).get("/me");
    await clientFor(b.url, token).post("/auth/sign-out");
    expect(await clientFor(a.url, token).refusal("GET", "/me")).toBe("401 unauthenticated");

    const email = "bo@example.com";
    await a.guest.post("/auth/email/code", { email });
    const code = a.lastCode(email);
    for (const one of [a, b, a, b, a])
      await one.guest.refusal("POST", "/auth/verify", { email, code: code === "000000" ? "000001" : "000000" });
    expect(await b.guest.refusal("POST", "/auth/verify", { email, code })).toBe("401 unauthenticated");
    const asked = await Promise.all(
      Array.from({ length: 14 }, (_, at) => [a, b][at % 2].guest.request("POST", "/auth/email/code", { email })),
    );
    expect(asked.filter(({ status }) => status === 204)).toHaveLength(9);
  });

  test("show each other's imports within 2 s, with their images", async () => {
    const [a, b] = await twoServers();
    expect(await found(b, "secret")).toBe(0);
    await seedPuzzle(a);
    await expect.poll(() => found(b, "secret"), { timeout: 2000 }).toBe(1);
    const poster = (await b.guest.get("/titles/1")).posterPath.slice(4);
    expect(await b.guest.get(poster)).toBe(await a.guest.get(poster));
  });

  test("show each other's new names at the top of a signed-in player's table", async () => {
    const [a, b] = await twoServers({}, withPlayers(3));
    await b.import("charts", chart({ "Iron Tide": 5e7 }, { weekend: PLAYED }));
    const reader = await b.signIn("Ann");
    const leader = async () => (await reader.get("/leaderboard")).entries[0];
    await expect.poll(leader, { timeout: 30_000 }).toBeDefined();
    await a.admin.patch(`/admin/players/${(await leader()).userId}`, { displayName: "Ace" });
    await expect.poll(leader, { timeout: 30_000 }).toMatchObject({ displayName: "Ace" });
  });

  test("answer 503 while the database is away, and recover by themselves from an outage in mid-settlement", async () => {
    const [a, b, env] = await twoServers({}, withPlayers(60_000));
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    expect(await found(b, "secret")).toBe(0);
    const settling = a.admin.request("POST", "/admin/import/charts", chart({ "Iron Tide": 5e7 }, { weekend: PLAYED }));
    await expect
      .poll(async () => (await b.guest.get(`/predictions/${PLAYED}`)).crowd, { timeout: 30_000, interval: 10 })
      .not.toBeNull();
    await administer(`alter database ${name} allow_connections false`);
    await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    await settling;
    await setTimeout(1200);
    for (const one of [a, b])
      for (const read of ["/health", "/charts"]) expect(await one.guest.refusal("GET", read)).toBe("503 unavailable");

    await administer(`alter database ${name} allow_connections true`);
    await b.admin.post("/admin/settle");
    expect((await a.guest.get("/leaderboard?period=2025-Q1")).total).toBe(60_000);
    await seedPuzzle(a);
    await expect.poll(() => found(b, "secret"), { timeout: 2000 }).toBe(1);
  });
});
