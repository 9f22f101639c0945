import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { batched } from "@/server/base/db/batching";
import { identify } from "@/server/members/accounts/service";
import { hiddenPlayersOf } from "@/server/members/hiding/service";
import { countUnread } from "@/server/members/notifications/queries";
import { pull } from "@/server/members/sync/service";
import { worldForEachTest } from "../support/each-test";
import { fillInbox } from "../support/inbox";
import { diaryEntry, times } from "../support/records";
import { onPostgres } from "../support/scratch";

const world = await worldForEachTest();
const { ctx } = world;

test.skipIf(onPostgres)("calls that come while the one connection is busy share statements, 32 to each", async () => {
  const sizes = [];
  const double = batched(async (_db, numbers) => {
    sizes.push(numbers.length);
    return numbers.map((number) => 2 * number);
  });
  const connection = await ctx.db.$client.connect();
  const answers = [];
  for (let number = 1; number <= 40; number += 1) {
    answers.push(double(ctx.db, number));
    for (let turn = 0; turn < 3; turn += 1) await setImmediate();
  }
  connection.release();
  expect(await Promise.all(answers)).toEqual(times(40, (number) => 2 * number));
  expect(sizes).toEqual([32, 8]);
});

test("accounts that share a statement each get only their own rows", async () => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await fillInbox(world, 3);
  const cat = await world.signIn("Cat");
  await ann.post("/notifications/read", { upTo: (await ann.get("/notifications")).messages[1].id });
  await ann.put(`/me/hidden/${bob.user.id}`);
  await bob.put(`/me/hidden/${cat.user.id}`);
  await bob.put("/diary", { records: [diaryEntry()] });

  const accounts = await Promise.all([ann, bob, cat, ann].map(({ token }) => identify(ctx, token)));
  const together = (read) => Promise.all(accounts.map(read));
  expect(await together(({ id }) => countUnread(ctx.db, id))).toEqual([1, 3, 0, 1]);
  const hidden = await together((account) => hiddenPlayersOf(ctx, account));
  expect(hidden.map(({ players }) => players.map((one) => one.displayName))).toEqual([["Bob"], ["Cat"], [], ["Bob"]]);
  const diaries = await together((account) => pull(ctx, account, "diary"));
  expect(diaries.map(({ cursor }) => cursor)).toEqual(["0.0", "1.0", "0.0", "0.0"]);
});
