import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { startPhone } from "../support/phone";
import { heldBy, ONCE_SYNCED, releasedStorage, upgradeTheirServer } from "../support/released-devices";

const world = await worldForEachTest({ env: { RATE_LIMIT_PER_MINUTE: "0" } });

function storage() {
  const { disk, keychain } = releasedStorage("phone");
  return { disk: new Map(Object.entries(disk)), keychain: new Map(Object.entries(keychain)) };
}

test("a phone's storage from 0.1.0 opens offline, and its unsent edits then reach the server", async () => {
  await upgradeTheirServer(world);
  const phone = await startPhone(world, { ...storage(), line: "offline" });
  await phone.restart();
  const { user, token } = phone.app.useSession.getState();
  expect([user.email, phone.state().unsent, phone.app.appLanguage()]).toEqual(["bob@example.com", 7, "de"]);
  expect(phone.app.useDrafts.getState().drafts[user.id]).toEqual({
    "2027-01-08": { pickNo1: 1, amounts: { 1: "40m" } },
  });
  expect(JSON.stringify([...phone.disk])).not.toContain(token);
  await phone.reconnect();
  expect(await heldBy(await world.signIn("Bob"))).toEqual(ONCE_SYNCED);
});

test("where 0.1.0 stored one person's token beside another's name, nothing is sent to the wrong account", async () => {
  await upgradeTheirServer(world);
  const eve = await world.signIn("Eve");
  const keychain = new Map([["token", JSON.stringify({ state: { token: eve.token }, version: 1 })]]);
  const phone = await startPhone(world, { ...storage(), keychain });
  expect([phone.app.useSession.getState().user, (await heldBy(eve)).notes]).toEqual([null, []]);
  await phone.signIn("Bob");
  expect(await heldBy(await world.signIn("Bob"))).toEqual(ONCE_SYNCED);
});

test("a reinstall, which leaves only the keychain, starts signed out", async () => {
  const first = await startPhone(world);
  await first.signIn("Ann");
  const second = await startPhone(world, { keychain: first.keychain });
  expect(second.app.useSession.getState()).toEqual({ token: null, user: null, expired: null });
});

test("a store whose module runs after start-up has its stored state at once, migrated", async () => {
  await startPhone(world, { disk: new Map([["late", JSON.stringify({ state: { count: 1 }, version: 1 })]]) });
  const { storedState } = await import("@/lib/device/stored");
  const migrations = [({ count }) => ({ total: count })];
  expect(storedState("late", { total: 0 }, { migrations }).getState()).toEqual({ total: 1 });
});
