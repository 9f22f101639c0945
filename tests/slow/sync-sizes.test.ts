import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { followRecord } from "../support/fixtures";
import { phonesOf } from "../support/phone";
import { diaryEntry, times } from "../support/records";

const world = await worldForEachTest({ env: { RATE_LIMIT_PER_MINUTE: "0" } });
const longEntry = () => diaryEntry({ note: "語".repeat(2000) });

/** How many batches the server takes before its 413. */
async function batchesTaken(player, url, batchOf) {
  for (let taken = 0; ; taken += 1) {
    const { status } = await player.request("PUT", url, { records: batchOf(taken) });
    if (status === 413) return taken;
    expect(status).toBe(200);
  }
}

test("10,000 entries with the longest notes reach a new phone within Android's 2 MB to a row, and 80 MB is the limit", async () => {
  const [old, fresh] = await phonesOf(world, "Ann", 2);
  await old.add("diary", ...times(10_000, longEntry));
  await fresh.sync();
  expect(fresh.all("diary")).toHaveLength(10_000);
  expect(Math.max(...[...fresh.disk.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(2e6);
  expect(await batchesTaken(await world.signIn("Ann"), "/diary", () => times(100, longEntry))).toBe(28);
});

test("follows stop at 25,000", async () => {
  const follows = (batch) => times(1000, (at) => followRecord(batch * 1000 + at));
  expect(await batchesTaken(await world.signIn("Ann"), "/watchlist-items", follows)).toBe(25);
});
