import { describe, expect, test } from "vitest";
import { newOrganiserPath } from "@/server/members/organisers/service";
import { endpoints } from "@/shared/contracts";
import { worldForEachTest } from "../support/each-test";
import { chart } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const newKey = async () => (await newOrganiserPath(world.ctx)).split("/").at(-1);
const claim = (player, key) => player.refusal("POST", "/me/organiser", { key });
const setRole = (player, organiser) => admin.post("/admin/organisers", { address: player.user.email, organiser });

/** The different answers that all calls of that access give. */
async function answersTo(player, access) {
  const answers = new Set();
  for (const call of Object.keys(endpoints).filter((one) => endpoints[one].access === access))
    answers.add(await player.refusal(...call.replace(/\{\w+\}/g, "1").split(" ")));
  return [...answers];
}

describe("the printed link", () => {
  test("makes only its first signed-in visitor an organiser, and takes every other link with it", async () => {
    const [key, otherKey] = [await newKey(), await newKey()];
    const players = [await world.signIn("Ann"), await world.signIn("Bob"), await world.signIn("Cy")];
    expect(JSON.stringify(await world.query("select * from organiser_links"))).not.toContain(key);
    expect([await claim(guest, key), await claim(players[0], "wrong")]).toEqual([
      "401 unauthenticated",
      "403 forbidden",
    ]);

    const raced = await Promise.all(players.map((player, at) => claim(player, at ? key : otherKey)));
    expect(raced.toSorted()).toEqual(["200 undefined", "403 forbidden", "403 forbidden"]);
    const roles = await Promise.all(players.map(async (player) => (await player.get("/me")).organiser));
    expect(roles).toEqual(raced.map((answer) => answer.startsWith("200")));
    expect(await newOrganiserPath(world.ctx)).toBeNull();
  });

  test("stays used after its organiser is removed", async () => {
    const [key, ann] = [await newKey(), await world.signIn("Ann")];
    await claim(ann, key);
    await setRole(ann, false);
    expect(await claim(ann, key)).toBe("403 forbidden");
    expect(await claim(ann, await newKey())).toBe("200 undefined");
  });

  test("dies when an organiser is added by command", async () => {
    const [key, ann, bob] = [await newKey(), await world.signIn("Ann"), await world.signIn("Bob")];
    await setRole(ann, true);
    await ann.delete("/account");
    expect(await claim(bob, key)).toBe("403 forbidden");
  });
});

test("a guest, a player and a removed organiser get nothing, and an organiser gets no backup", async () => {
  const ann = await world.signIn("Ann");
  await ann.patch("/me", { organiser: true });
  expect(await answersTo(guest, "admin")).toEqual(["401 unauthenticated"]);
  expect(await answersTo(ann, "admin")).toEqual(["403 forbidden"]);
  await setRole(ann, true);
  expect((await ann.get("/admin/players")).total).toBe(1);
  for (const answer of await answersTo(ann, "operator")) expect(answer).toMatch(/^40[13]/);
  await setRole(ann, false);
  expect(await answersTo(ann, "admin")).toEqual(["403 forbidden"]);
  const open = Object.keys(endpoints).filter((call) => !["admin", "operator"].includes(endpoints[call].access));
  expect(open.filter((call) => call.includes("/admin/"))).toEqual([]);
});

describe("settings", () => {
  test("start as the spec's behaviour, and each is changed by itself", async () => {
    const defaults = {
      name: null,
      contact: null,
      privacyUrl: null,
      inviteOnly: false,
      premiumForAll: false,
      holdoverGuesses: false,
    };
    expect(await guest.get("/settings")).toEqual(defaults);
    await admin.patch("/admin/settings", { name: "2027", contact: "host@example.com" });
    await admin.patch("/admin/settings", { contact: null, inviteOnly: true });
    expect(await guest.get("/settings")).toEqual({ ...defaults, name: "2027", inviteOnly: true });
  });

  test.each([{ privacyUrl: "javascript:alert(1)" }, { contact: "a@b.c?bcc=d@e.fg" }, { name: "a\r\nBcc: b" }])(
    "refuse %j",
    async (body) => expect(await admin.refusal("PATCH", "/admin/settings", body)).toBe("422 invalid"),
  );

  test("by invite, only a newcomer needs the current link", async () => {
    async function enter(email, invite) {
      await guest.post("/auth/email/code", { email });
      const { body } = await guest.request("POST", "/auth/verify", { email, code: world.lastCode(email), invite });
      return body.error?.reason ?? "in";
    }
    await world.signIn("Ann");
    const first = (await admin.patch("/admin/settings", { inviteOnly: true })).inviteCode;
    expect(await enter("ann@example.com")).toBe("in");
    expect(await enter("bob@example.com")).toBe("inviteNeeded");
    expect(await enter("bob@example.com", first)).toBe("in");
    const second = (await admin.post("/admin/settings/invite")).inviteCode;
    expect(await enter("cy@example.com", first)).toBe("inviteNeeded");
    expect(await enter("cy@example.com", second)).toBe("in");
    expect(await enter("host@example.com", await newKey())).toBe("in");
  });

  test("Premium for everyone opens the gates to guests and players, until it is turned off", async () => {
    const ann = await world.signIn("Ann");
    for (const weekend of ["2026-01-02", "2027-01-01"])
      await world.import("charts", chart({ Nightjar: 1e7 }, { weekend }));
    const gates = async () => [
      (await guest.request("GET", "/charts?market=US&weekend=2026-01-02")).status,
      (await ann.request("GET", "/recommendations")).status,
      (await ann.request("PATCH", "/me", { iconId: "rose" })).status,
    ];
    await admin.patch("/admin/settings", { premiumForAll: true });
    expect(await gates()).toEqual([200, 200, 200]);
    await admin.patch("/admin/settings", { premiumForAll: false });
    expect(await gates()).toEqual([403, 403, 403]);
    expect((await ann.patch("/me", { iconId: "amber" })).iconId, "the default icon is free").toBe("amber");
  });
});
