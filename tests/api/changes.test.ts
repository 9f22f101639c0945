import { describe, expect, onTestFinished, test } from "vitest";
import { JOBS } from "@/server/app/jobs";
import { listen } from "@/server/app/start";
import { inTransaction, signal } from "@/server/base/context";
import { clientFor } from "../support/client";
import { worldForEachTest } from "../support/each-test";
import { chart, followRecord, MONDAY_AFTER, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { onPostgres } from "../support/scratch";
import { startWorld } from "../support/world";

const world = await worldForEachTest();
const MARKER = "health";

/** Sends a marker after every change so far, and reads up to it. */
async function readToEnd(device, cursor) {
  const areas = new Set();
  signal(world.ctx, "everyone", MARKER);
  while (!areas.delete(MARKER)) {
    const news = await device.get(`/changes?since=${cursor}`);
    cursor = news.cursor;
    for (const area of news.changed) areas.add(area);
  }
  return { cursor, areas: [...areas] };
}

async function upToDate(device) {
  return (await readToEnd(device, (await device.get("/changes")).cursor)).cursor;
}

async function heardBy(device, action) {
  const cursor = await upToDate(device);
  await action();
  return (await readToEnd(device, cursor)).areas;
}

test("a waiting request is answered by an edit on the account's other device", async () => {
  const [{ id }, phone, laptop] = [await seedShow(world), await world.signIn("Ann"), await world.signIn("Ann")];
  const waiting = laptop.get(`/changes?since=${await upToDate(laptop)}`);
  await phone.put("/watchlist-items", { records: [followRecord(id)] });
  expect((await waiting).changed).toEqual(["watchlist-items"]);
});

test("nobody else hears of a pick, and a refused one is no change", async () => {
  const [{ tide }, ann, bo] = [await seedSlate(world), await world.signIn("Ann"), await world.signIn("Bo")];
  const submit = () => ann.put(`/predictions/${WEEKEND}`, picks(tide));
  expect(await heardBy(ann, submit)).toEqual(["predictions"]);
  expect(await heardBy(bo, submit)).toEqual([]);
  expect(await heardBy(world.guest, submit)).toEqual([]);
  expect(await heardBy(ann, () => ann.request("PUT", `/predictions/${WEEKEND}`, picks(999)))).toEqual([]);
});

test("an account hears of its Premium, its leagues and its messages, whoever causes them", async () => {
  const [{ tide }, ann, bo] = [await seedSlate(world), await world.signIn("Ann"), await world.signIn("Bo")];
  const grant = () => world.admin.post("/admin/premium", { address: ann.user.email, until: "2100-01-01" });
  expect.soft(await heardBy(ann, grant)).toContain("me");

  const { id, code } = await ann.post("/leagues", { name: "Film Club" });
  expect.soft(await heardBy(ann, () => bo.post("/leagues/join", { code }))).toContain("leagues");
  expect.soft(await heardBy(bo, () => ann.delete(`/leagues/${id}/members/${bo.user.id}`))).toContain("leagues");

  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  world.at(MONDAY_AFTER);
  const settled = await heardBy(ann, () => world.import("charts", chart({ "Iron Tide": 5e7 })));
  expect(settled).toEqual(expect.arrayContaining(["content", "notifications"]));
});

test("jobs with nothing to do wake no app", async () => {
  const [{ tide }, ann] = [await seedSlate(world), await world.signIn("Ann")];
  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  async function runJobs() {
    for (const { name } of JOBS) await world.runJob(name);
  }
  for (const instant of ["2027-01-06T12:00:00Z", "2027-01-09T12:00:00Z", MONDAY_AFTER]) {
    world.at(instant);
    if (instant === MONDAY_AFTER) await world.import("charts", chart({ "Iron Tide": 5e7 }));
    await runJobs();
    expect(await heardBy(ann, runJobs), instant).toEqual([]);
  }
});

test("a change that is rolled back is never told", async () => {
  const failing = () =>
    inTransaction(world.ctx, async (inner) => {
      await inTransaction(inner, async (innermost) => signal(innermost, "everyone", "content"));
      throw new Error("fault");
    }).catch(() => undefined);
  expect(await heardBy(world.guest, failing)).toEqual([]);
});

test("a change for 5,000 accounts reaches the last of them", async () => {
  const ann = await world.signIn("Ann");
  const accounts = Array.from({ length: 5000 }, (_, at) => 5000 - at);
  expect(await heardBy(ann, () => signal(world.ctx, accounts, "notifications"))).toEqual(["notifications"]);
});

test("a cursor that the server does not know means that anything may have changed", async () =>
  expect((await world.guest.get("/changes?since=long-ago")).changed).toEqual(["everything"]));

test("a server that stops answers its waiting requests", async () => {
  const server = await listen(world.ctx);
  const guest = clientFor(server.url);
  const waiting = guest.get(`/changes?since=${await upToDate(guest)}`);
  await guest.get("/health");
  await server.stop();
  expect((await waiting).changed).toEqual([]);
});

describe.runIf(onPostgres)("with two servers", () => {
  test("one's cursor holds on the other, which tells of changes made on the first", async () => {
    const ann = await world.signIn("Ann");
    const other = await startWorld({ env: { DATABASE_URL: world.env.DATABASE_URL } });
    onTestFinished(() => other.stop());
    const there = clientFor(other.url, ann.token);
    const cursor = await upToDate(ann);
    await upToDate(there);
    await ann.patch("/me", { hideSpoilers: true });
    await expect.poll(async () => (await there.get(`/changes?since=${cursor}`)).changed).toEqual([MARKER, "me"]);
  });
});
