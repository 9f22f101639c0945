import { once } from "node:events";
import http from "node:http";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { picks, seedSlate, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const IN_TIME = "2027-01-07T23:59:55.000Z";
const TOO_LATE = "2027-01-08T00:00:06.000Z";

/** A submission whose headers the server has taken in, and whose body is still to be sent. */
async function beginSubmitting({ token }) {
  const request = http.request(`${world.url}/api/predictions/${WEEKEND}`, {
    method: "PUT",
    headers: { authorization: `Bearer ${token}`, expect: "100-continue" },
  });
  const answered = once(request, "response").then(([response]) => response.resume().statusCode);
  await once(request, "continue");
  return { request, answered };
}

test("a pick that arrives before the lock is stored, though the store is busy until after it", async () => {
  const [{ tide }, ann] = [await seedSlate(world), await world.signIn("Ann")];
  world.at(IN_TIME);
  const { answered } = await world.ctx.db.transaction(async (db) => {
    await db.execute(sql`lock table sessions`);
    const submission = await beginSubmitting(ann);
    await once(submission.request.end(JSON.stringify(picks(tide))), "finish");
    // This needs no store, and is answered only after the server has read what was sent before it.
    await world.guest.request("GET", "/nothing");
    world.at(TOO_LATE);
    return submission;
  });
  expect(await answered).toBe(200);
  expect((await ann.get(`/predictions/${WEEKEND}`)).prediction).toMatchObject({
    state: "locked",
    submittedAt: IN_TIME,
  });
});

test("a pick that begins before the lock and ends after it is refused", async () => {
  const [{ tide }, ann] = [await seedSlate(world), await world.signIn("Ann")];
  world.at(IN_TIME);
  const { request, answered } = await beginSubmitting(ann);
  request.write("{");
  world.at(TOO_LATE);
  request.end(JSON.stringify(picks(tide)).slice(1));
  expect(await answered).toBe(409);
});

test("a pick is stored while a backup reads, and the backup sees one moment", async () => {
  const [{ tide, moons }, ann] = [await seedSlate(world), await world.signIn("Ann")];
  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  const seen = await world.ctx.store.inSnapshot(async (db) => {
    await db.execute(sql`select from users`);
    await ann.put(`/predictions/${WEEKEND}`, picks(moons));
    return (await db.execute(sql`select pick_no1 from predictions`)).rows;
  });
  expect(seen).toEqual([{ pick_no1: tide }]);
  expect(await world.query("select pick_no1 from predictions")).toEqual([{ pick_no1: moons }]);
});

test("a backup taken amid writes and checkpoints holds each acknowledged transaction, and no half of one", async () => {
  await world.query("create table pairs (serial int, padding text)");
  let acknowledged = 0;
  let writing = true;
  async function write() {
    while (writing) {
      const half = sql`insert into pairs values (${acknowledged + 1}, repeat('x', 1500))`;
      await world.ctx.db.transaction(async (db) => {
        await db.execute(half);
        await db.execute(half);
      });
      acknowledged += 1;
      if (acknowledged % 50 === 0) await world.ctx.db.execute(sql`checkpoint`);
    }
  }
  const writer = write();
  await expect.poll(() => acknowledged).toBeGreaterThan(0);
  const before = acknowledged;
  const counting = sql`select count(*)::int as halves, max(serial) as last from pairs`;
  const [{ halves, last }] = (await world.ctx.store.inSnapshot((db) => db.execute(counting))).rows;
  writing = false;
  await writer;
  await world.query("drop table pairs");
  expect(last).toBeGreaterThanOrEqual(before);
  expect(halves).toBe(2 * last);
});
