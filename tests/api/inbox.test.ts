import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { fillInbox } from "../support/inbox";

const world = await worldForEachTest();

test("the inbox pages past 50 messages, and each account counts its own unread", async () => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await fillInbox(world, 100);
  const first = await ann.get("/notifications");
  const second = await ann.get(`/notifications?before=${first.nextCursor}`);
  const titles = [...first.messages, ...second.messages].map(({ title }) => title);
  expect([titles, second.nextCursor]).toEqual([Array.from({ length: 100 }, (_, at) => `Film ${100 - at}`), null]);

  expect(await ann.post("/notifications/read", { upTo: first.messages[2].id })).toEqual({ unread: 2 });
  expect((await ann.get("/notifications")).messages.slice(0, 3).map(({ read }) => read)).toEqual([false, false, true]);
  expect(await bob.get("/notifications/unread")).toEqual({ unread: 100 });
});
