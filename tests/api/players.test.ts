import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const change = (player, body) => admin.patch(`/admin/players/${player.user.id}`, body);
const namesOf = ({ players }) => players.map(({ displayName }) => displayName);
const rename = async (player, displayName) =>
  (await player.request("PATCH", "/me", { displayName })).body.error?.reason;

/** As 0.1.0 stored them: with no key to compare names by. */
const addOldPlayers = (name, from, to) =>
  world.query(
    `insert into users (display_name, time_zone, language, created_at) select ${name}, 'UTC', 'en', '2026-01-01' from generate_series(${from}, ${to}) n`,
  );

describe("names", () => {
  test("must show, differ from every other and not offend", async () => {
    await addOldPlayers("'Zoë Ångström'", 1, 1);
    const bob = await world.signIn("Bob");
    expect(await rename(bob, "ZOE  angstrom")).toBe("nameTaken");
    expect(await rename(bob, "\u3164")).toBe("nameBlank");
    expect(await rename(bob, "sh1thead")).toBe("nameObscene");
    expect(await rename(bob, "BOB")).toBeUndefined();
    for (const name of ["\u3164", "sh1theads"])
      expect(await bob.refusal("POST", "/leagues", { name })).toBe("422 invalid");
  });

  test("go to one of two players who ask at once", async () => {
    const players = [await world.signIn("Ann"), await world.signIn("Bob")];
    expect((await Promise.all(players.map((player) => rename(player, "Row F")))).toSorted()).toEqual([
      "nameTaken",
      undefined,
    ]);
  });

  test("that two players already share stay theirs", async () => {
    const ann = await world.signIn("Ann");
    await addOldPlayers("'Ann'", 1, 1);
    expect(await ann.patch("/me", { displayName: "Ann", region: "DE" })).toMatchObject({
      displayName: "Ann",
      region: "DE",
    });
    expect(namesOf(await admin.get("/admin/players?q=ann"))).toEqual(["Ann", "Ann"]);
  });

  test("by default differ, even when every number of four digits is taken", async () => {
    await addOldPlayers("'Player ' || n", 1000, 9999);
    const newcomer = await world.enter("new@example.com");
    expect(newcomer.user).toMatchObject({ displayName: expect.stringMatching(/^Player \d{5}$/), nameChosen: false });
    expect((await newcomer.patch("/me", { displayName: newcomer.user.displayName })).nameChosen).toBe(true);
  });
});

test("a ban signs out, bars signing in and closes up every table, and lifting it gives the points back", async () => {
  const { tide, moons } = await seedSlate(world);
  const [ann, cheat] = [await world.signIn("Ann"), await world.signIn("Cheat")];
  const league = await cheat.post("/leagues", { name: "Club" });
  await ann.post("/leagues/join", { code: league.code });
  await ann.put(`/predictions/${WEEKEND}`, picks(moons, { [tide]: 4e7 }));
  await cheat.put(`/predictions/${WEEKEND}`, picks(tide, { [tide]: 5e7 }));
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7, "Paper Moons": 3e7 }));
  async function expectTables(rows) {
    for (const query of [WEEKEND, "2027-Q1", `2027-Q1&league=${league.id}`])
      expect(tableOf(await ann.get(`/leaderboard?period=${query}`)), query).toEqual(rows);
  }

  await change(cheat, { banned: true });
  await expectTables(["1 Ann 30"]);
  expect(await cheat.refusal("GET", "/me")).toBe("401 unauthenticated");
  await expect(world.signIn("Cheat")).rejects.toThrow("403 The organiser has banned");
  await world.import("charts", chart({ "Iron Tide": 4e7, "Paper Moons": 3e7 }));
  await expectTables(["1 Ann 50"]);
  expect(namesOf(await admin.get("/admin/players?banned=true"))).toEqual(["Cheat"]);

  await change(cheat, { banned: false });
  await expectTables(["1 Cheat 75", "2 Ann 50"]);
  expect(await cheat.refusal("GET", "/me"), "the old token stays dead").toBe("401 unauthenticated");
  expect((await world.signIn("Cheat")).user.id).toBe(cheat.user.id);
});

test("an organiser cannot be banned, and a banned account cannot be made one", async () => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await change(ann, { organiser: true });
  await change(bob, { banned: true });
  await expect(change(ann, { banned: true })).rejects.toThrow("422");
  await expect(change(bob, { organiser: true })).rejects.toThrow("422");
});

test("players are found by any part of a name or address, a page at a time", async () => {
  await change(await world.signIn("Ann", "UTC", "cinema.example"), { displayName: "Chloé 100%" });
  await addOldPlayers("'Extra ' || n", 1, 60);
  for (const q of ["CHLOE", "%", "@Cinema"])
    expect(namesOf(await admin.get(`/admin/players?q=${encodeURIComponent(q)}`))).toEqual(["Chloé 100%"]);
  const first = await admin.get("/admin/players?q=extra");
  const second = await admin.get(`/admin/players?q=extra&before=${first.nextCursor}`);
  expect([first.total, new Set([first, second].flatMap(namesOf)).size, second.nextCursor]).toEqual([60, 60, null]);
});

test("accounts that share a mailbox are pointed out until all but one are banned", async () => {
  const addresses = [
    "sam@example.com",
    "sam+2@example.com",
    "s.am@example.com",
    "a.b@gmail.com",
    "ab+x@googlemail.com",
  ];
  const players = [];
  for (const address of addresses) players.push(await world.enter(address));
  const shared = async () =>
    (await admin.get("/admin/mailboxes")).mailboxes.map((one) => [
      one.mailbox,
      ...one.players.map(({ email }) => email),
    ]);
  const gmail = ["ab@gmail.com", "a.b@gmail.com", "ab+x@googlemail.com"];
  expect(await shared()).toEqual([["sam@example.com", "sam@example.com", "sam+2@example.com"], gmail]);
  await change(players[1], { banned: true });
  expect(await shared()).toEqual([gmail]);
});

test.each(["0000-01-01", "0000-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])(
  "Premium until %s is refused",
  async (until) => {
    const ann = await world.signIn("Ann");
    expect(await admin.refusal("POST", "/admin/premium", { address: ann.user.email, until })).toBe("422 invalid");
    await expect(change(ann, { premiumUntil: until })).rejects.toThrow("422");
  },
);

test("an organiser grants and ends Premium", async () => {
  const ann = await world.signIn("Ann");
  await change(ann, { premiumUntil: "2028-01-01" });
  expect(await ann.refusal("GET", "/recommendations")).toBe("200 undefined");
  await change(ann, { premiumUntil: null });
  expect(await ann.refusal("GET", "/recommendations")).toBe("403 premium_required");
});

test("a reported name waits until it is changed or let stand, and returns with the name", async () => {
  const [ann, bob, troll] = [await world.signIn("Ann"), await world.signIn("Bob"), await world.signIn("Troll")];
  const league = await troll.post("/leagues", { name: "<b>Trolls</b>" });
  await ann.post("/leagues/join", { code: league.code });
  const queue = async () => (await admin.get("/admin/reports")).reports.map(({ name, count }) => `${name} ${count}`);
  for (const player of [ann, ann, bob]) await player.post("/reports", { playerId: troll.user.id });
  await ann.post("/reports", { leagueId: league.id });
  expect(await bob.refusal("POST", "/reports", { leagueId: league.id })).toBe("404 not_found");
  expect(await queue()).toEqual(["Troll 2", "<b>Trolls</b> 1"]);

  await change(troll, { displayName: "Gnome" });
  await admin.patch(`/admin/leagues/${league.id}`, { name: "Gnomes" });
  expect([await queue(), (await ann.get(`/leagues/${league.id}`)).name]).toEqual([[], "Gnomes"]);
  await rename(troll, "Troll");
  expect(await queue()).toEqual(["Troll 2"]);
  await admin.post("/admin/reports/dismiss", { playerId: troll.user.id });
  await ann.post("/reports", { playerId: troll.user.id });
  expect(await queue()).toEqual([]);
});

test("a hidden player leaves only the tables of the one who hid them", async () => {
  const { tide } = await seedSlate(world);
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  for (const player of [ann, bob]) await player.put(`/predictions/${WEEKEND}`, picks(tide));
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  const seenBy = async (player) => tableOf(await player.get("/leaderboard")).join();
  await ann.put(`/me/hidden/${bob.user.id}`);
  expect([await seenBy(guest), await seenBy(ann), await seenBy(bob)]).toEqual([
    "1 Ann 50,1 Bob 50",
    "1 Ann 50",
    "1 Ann 50,1 Bob 50",
  ]);
  expect(namesOf(await ann.get("/me/hidden"))).toEqual(["Bob"]);
  expect(await ann.refusal("PUT", `/me/hidden/${ann.user.id}`)).toBe("422 invalid");
  await ann.delete(`/me/hidden/${bob.user.id}`);
  expect(await seenBy(ann)).toBe("1 Ann 50,1 Bob 50");
});

test("accounts from 0.1.0 keep the names that they share, and their shared mailboxes are found", async () => {
  const rows = [
    ["Player 4821", "a.b@gmail.com"],
    ["Player 4821", "ab+2@googlemail.com"],
    ["لاعب ٤٨٢١", "c.d+2@example.com"],
    ["Runner 2049", null],
  ].map(([display_name, email], at) => ({
    ...{ id: at + 1, public_id: crypto.randomUUID(), display_name, email, created_at: "2026-01-01T00:00Z" },
    ...{ time_zone: "UTC", language: "en", region: "US", services: [], muted_notifications: [], hide_spoilers: false },
    ...{ icon_id: "amber", accent: "#FFB648", text_color: "#F1F0F7" },
  }));
  const heading = {
    format: "boxoffice-backup",
    createdAt: "2026-01-01T00:00:00Z",
    migrations: 6,
    sequences: { users_id_seq: 4 },
  };
  await admin.post(
    "/admin/restore",
    gzipSync(`${JSON.stringify(heading)}\n${JSON.stringify({ table: "users", rows })}\n`),
  );
  expect(await world.query("select display_name, name_chosen from users order by id")).toEqual(
    rows.map(({ display_name }) => ({ display_name, name_chosen: display_name === "Runner 2049" })),
  );
  expect(await rename(await world.enter("c.d@example.com"), "player4821")).toBe("nameTaken");
  expect((await admin.get("/admin/mailboxes")).mailboxes.map(({ mailbox }) => mailbox)).toEqual([
    "ab@gmail.com",
    "c.d@example.com",
  ]);
});
