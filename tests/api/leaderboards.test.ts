import { beforeEach, describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest } = world;
const WEEK = `/leaderboard?period=${WEEKEND}`;
let players, films;

beforeEach(async () => {
  films = await seedSlate(world);
  players = {};
  for (const [name, millions] of Object.entries({ A: 90, B: 80, C: 80, D: 70, E: 69, F: 68, G: 67, H: 66 })) {
    players[name] = await world.signIn(name);
    await players[name].put(`/predictions/${WEEKEND}`, picks(films.tide, { [films.tide]: millions * 1e6 }));
  }
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 1e8 }));
});

test("pages cover the table once, with shared ranks across their edges", async () => {
  const rows = [];
  for (
    let page = await guest.get(`${WEEK}&limit=2`);
    ;
    page = await guest.get(`${WEEK}&limit=2&cursor=${page.nextCursor}`)
  ) {
    rows.push(...tableOf(page));
    if (!page.nextCursor) break;
  }
  expect(rows).toEqual(["1 A 90", "2 B 80", "2 C 80", "4 D 70", "5 E 69", "6 F 68", "7 G 67", "8 H 66"]);
});

test("my row comes with every page, and a page around it leads both ways", async () => {
  expect((await guest.get(`${WEEK}&limit=1`)).me).toBeNull();
  expect((await players.G.get(`${WEEK}&limit=1`)).me).toMatchObject({ userId: players.G.user.id, rank: 7 });
  const around = await players.G.get(`${WEEK}&around=me&limit=5`);
  expect(tableOf(around)).toEqual(["2 C 80", "4 D 70", "5 E 69", "6 F 68", "7 G 67"]);
  expect(await players.G.get(`${WEEK}&cursor=${around.previousCursor}`)).toMatchObject({
    previousCursor: null,
    entries: [{ rank: 1 }, { displayName: "B" }],
  });
  expect(tableOf(await players.G.get(`${WEEK}&cursor=${around.nextCursor}`))).toEqual(["8 H 66"]);
});

test("a season sums its weeks and shows movement, also after an earlier week is corrected", async () => {
  await players.H.put("/predictions/2027-01-15", picks(films.tide));
  world.at("2027-01-18T20:00:00Z");
  await world.import("charts", chart({ "Iron Tide": 4e7 }, { weekend: "2027-01-15" }));
  const top = async () => (await guest.get("/leaderboard?period=2027-Q1&limit=2")).entries;
  expect(await top()).toMatchObject([
    { displayName: "H", points: 116, movement: 7 },
    { displayName: "A", movement: -1 },
  ]);
  await world.import("charts", chart({ "Iron Tide": 66e6 }));
  expect((await top())[0]).toMatchObject({ displayName: "H", points: 150, movement: 0 });
  expect((await guest.get("/leaderboard/periods")).weekends.map((week) => week.weekendStart)).toEqual([
    "2027-01-15",
    WEEKEND,
  ]);
});

test("a new display name shows at once", async () => {
  await guest.get(WEEK);
  await players.A.patch("/me", { displayName: "<b>Ace</b>" });
  expect(tableOf(await guest.get(WEEK))[0]).toBe("1 <b>Ace</b> 90");
});

describe("the top of a table, which signed-in players share,", () => {
  const topFor = async (player) => tableOf(await player.get("/leaderboard?limit=2"));
  beforeEach(async () => {
    expect(await topFor(players.H)).toEqual(["1 A 90", "2 B 80"]);
  });

  test("follows a new name, a ban, its lifting, a deletion and a correction", async () => {
    await players.A.patch("/me", { displayName: "Ace" });
    expect(await topFor(players.H)).toEqual(["1 Ace 90", "2 B 80"]);
    await world.admin.patch(`/admin/players/${players.A.user.id}`, { banned: true });
    expect(await topFor(players.H)).toEqual(["1 B 80", "1 C 80"]);
    await world.admin.patch(`/admin/players/${players.A.user.id}`, { banned: false });
    expect(await topFor(players.H)).toEqual(["1 Ace 90", "2 B 80"]);
    await players.B.delete("/account");
    expect(await topFor(players.H)).toEqual(["1 Ace 90", "2 C 80"]);
    await world.import("charts", chart({ "Iron Tide": 66e6 }));
    expect(await topFor(players.H)).toEqual(["1 H 100", "2 G 98"]);
    await world.admin.delete(`/admin/charts/US/${WEEKEND}`);
    expect(await topFor(players.H)).toEqual([]);
  });

  test("takes on nothing of one reader's own", async () => {
    await players.G.put(`/me/hidden/${players.A.user.id}`);
    expect(await topFor(players.G)).toEqual(["2 B 80", "2 C 80"]);
    const { id } = await players.F.post("/leagues", { name: "Club" });
    expect(tableOf(await players.F.get(`/leaderboard?limit=2&league=${id}`))).toEqual(["1 F 68"]);
    const page = await players.E.get("/leaderboard?limit=2");
    expect([tableOf(page), page.me.displayName]).toEqual([["1 A 90", "2 B 80"], "E"]);
  });
});

test("the organiser's count of a scored round follows a ban, its lifting and a deletion", async () => {
  const entrants = async () => (await world.admin.get(`/admin/charts/US/${WEEKEND}`)).players;
  const all = Object.keys(players).length;
  expect(await entrants()).toBe(all);
  await world.admin.patch(`/admin/players/${players.A.user.id}`, { banned: true });
  expect(await entrants()).toBe(all - 1);
  await world.admin.patch(`/admin/players/${players.A.user.id}`, { banned: false });
  expect(await entrants()).toBe(all);
  await players.B.delete("/account");
  expect(await entrants()).toBe(all - 1);
});

describe("a league", () => {
  let league, path;
  beforeEach(async () => {
    league = await players.D.post("/leagues", { name: "Club" });
    path = `/leagues/${league.id}`;
    await players.B.post("/leagues/join", { code: ` ${league.code.toLowerCase()} ` });
    await players.H.post("/leagues/join", { code: `Join us: https://example.com/play/join/${league.code}` });
  });

  test("ranks its members among themselves, in both tables", async () => {
    for (const period of [WEEKEND, "2027-Q1"]) {
      const page = await players.H.get(`/leaderboard?period=${period}&league=${league.id}`);
      expect([tableOf(page), page.total, page.me.rank]).toEqual([["1 B 80", "2 D 70", "3 H 66"], 3, 3]);
    }
  });

  test("can be read only by members, and changed only by its owner", async () => {
    for (const url of [path, `${path}/picks/${WEEKEND}`, `${WEEK}&league=${league.id}`]) {
      await players.B.get(url);
      expect([await players.A.refusal("GET", url), await guest.refusal("GET", url)]).toEqual([
        "404 not_found",
        "401 unauthenticated",
      ]);
    }
    for (const change of [
      ["PATCH", path, { name: "Mine" }],
      ["POST", `${path}/code`],
      ["DELETE", `${path}/members/${players.H.user.id}`],
    ]) {
      expect([await players.B.refusal(...change), await players.A.refusal(...change)]).toEqual([
        "403 forbidden",
        "404 not_found",
      ]);
    }
    expect((await players.D.patch(path, { name: "Film Club" })).name).toBe("Film Club");
  });

  test("shuts out an old code, and a removed member", async () => {
    const { code } = await players.D.post(`${path}/code`);
    expect(await players.A.refusal("POST", "/leagues/join", { code: league.code })).toBe("404 not_found");
    await players.D.delete(`${path}/members/${players.H.user.id}`);
    expect([await players.H.refusal("GET", path), await players.H.refusal("POST", "/leagues/join", { code })]).toEqual([
      "404 not_found",
      "404 not_found",
    ]);
  });

  test("passes to its longest-standing member when the owner goes", async () => {
    await players.D.delete(`${path}/members/${players.D.user.id}`);
    expect((await players.B.get("/leagues")).leagues).toMatchObject([{ owned: true, memberCount: 2 }]);
    await players.B.delete("/account");
    expect(await players.H.get(path)).toMatchObject({ owned: true, members: [{ displayName: "H", owner: true }] });
  });
});
