import { describe, expect, test } from "vitest";
import { settle } from "@/server/game/settlement/service";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest } = world;
const ROUND = `/predictions/${WEEKEND}`;
const names = (titles) => titles.map(({ name }) => name);

describe("the slate", () => {
  test("has the week's wide releases, with midweek ones labelled, and the last top ten", async () => {
    await seedSlate(world);
    await world.import("titles", [
      { name: "Limited", releaseDate: WEEKEND, theaters: 599 },
      { name: "Expanding", releaseDate: WEEKEND, theaters: 600 },
    ]);
    const twelve = Object.fromEntries([..."ABCDEFGHIJK", "Expanding"].map((name, at) => [name, 1000 + at]));
    await world.import("charts", chart(twelve, { weekend: "2027-01-01" }), "replace=true");
    const round = await guest.get("/predictions/current?tz=Asia/Kolkata");
    expect(round).toMatchObject({ weekendStart: WEEKEND, lockAt: "2027-01-07T18:30:00.000Z", prediction: null });
    expect(round.openers.map(({ name, midweek }) => [name, midweek])).toEqual([
      ["Iron Tide", false],
      ["Expanding", false],
      ["Paper Moons", true],
    ]);
    expect(names(round.holdovers).join("")).toBe("KJIHGFEDC");
  });

  test("holds the previous weekend's openers until its chart arrives, and a saved pick outlives the change", async () => {
    const { moons, nightjar } = await seedSlate(world);
    const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
    const next = "/predictions/2027-01-15";
    expect(names((await ann.put(next, picks(nightjar))).holdovers)).toEqual(["Iron Tide", "Paper Moons", "Nightjar"]);
    world.at(MONDAY_AFTER);
    await world.import("charts", chart({ "Iron Tide": 5e7 }, { final: false }));
    const round = await ann.put(next, picks(nightjar));
    expect([names(round.holdovers), names(round.otherTitles)]).toEqual([["Iron Tide"], ["Nightjar"]]);
    expect(await bob.refusal("PUT", next, picks(nightjar))).toBe("422 invalid");
    expect(await ann.refusal("PUT", next, picks(moons))).toBe("422 invalid");
  });
});

test("a prediction names only the slate, within the bounds, in an open round", async () => {
  const { tide, moons, nightjar } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  const twice = { pickNo1: tide, openings: [1, 2].map(() => ({ titleId: tide, grossUsd: 1e6 })) };
  for (const bad of [
    picks(999),
    picks(tide, { [nightjar]: 1e6 }),
    picks(tide, { [tide]: 9999 }),
    picks(tide, { [tide]: 500_000_001 }),
    picks(tide, { [tide]: 1e6 + 0.5 }),
    twice,
  ]) {
    expect(await ann.refusal("PUT", ROUND, bad), JSON.stringify(bad)).toBe("422 invalid");
  }
  expect(await ann.refusal("PUT", "/predictions/2027-01-22", picks(nightjar))).toBe("422 invalid");
  expect(await ann.refusal("PUT", "/predictions/2027-01-01", picks(nightjar))).toBe("409 locked");
  const edges = picks(nightjar, { [tide]: 10_000, [moons]: 500_000_000 });
  expect((await ann.put(ROUND, edges)).prediction).toMatchObject({ state: "draft", points: null, ...edges });
});

test("a write at the lock exactly is refused, and the draft becomes locked with no job", async () => {
  const { tide, moons } = await seedSlate(world);
  const ann = await world.signIn("Ann", "America/New_York");
  world.at("2027-01-08T04:59:59.999Z");
  await ann.put(ROUND, picks(tide));
  world.at("2027-01-08T05:00:00Z");
  expect(await ann.refusal("PUT", ROUND, picks(moons))).toBe("409 locked");
  expect(await ann.get("/predictions/current")).toMatchObject({
    open: false,
    prediction: { state: "locked", pickNo1: tide },
  });
  expect((await ann.put("/predictions/2027-01-15", picks(tide))).open).toBe(true);
});

test.each([
  ["Pacific/Kiritimati", "Pacific/Honolulu", "409 locked"],
  ["Pacific/Honolulu", "Pacific/Kiritimati", "200 undefined"],
])("the first save in %s pins the lock against a move to %s", async (first, second, answer) => {
  const { tide, moons } = await seedSlate(world);
  const ann = await world.signIn("Ann", first);
  const { lockAt } = await ann.put(ROUND, picks(tide));
  await ann.patch("/me", { timeZone: second });
  expect(await ann.put(ROUND, picks(tide))).toMatchObject({ lockAt, timeZone: first });
  world.at("2027-01-07T20:00:00Z");
  expect(await ann.refusal("PUT", ROUND, picks(moons))).toBe(answer);
});

test("before the last lock, no response depends on other players' picks", async () => {
  const { tide, moons, nightjar } = await seedSlate(world);
  const spy = await world.signIn("Spy", "Etc/GMT+12");
  const { id, code } = await spy.post("/leagues", { name: "Club" });
  const others = [];
  for (const name of ["A", "B", "C", "D", "E"]) others.push(await world.signIn(name, "Pacific/Kiritimati"));
  for (const other of others) await other.post("/leagues/join", { code });
  const urls = [
    ROUND,
    `${ROUND}/comps`,
    "/predictions/current",
    "/predictions/history",
    `/leagues/${id}`,
    `/leagues/${id}/picks/${WEEKEND}`,
    "/leaderboard",
    "/leaderboard/periods",
    `/leaderboard?period=${WEEKEND}&league=${id}`,
    "/leaderboard?period=2027-Q1",
    `/titles/${tide}`,
    "/charts",
    "/notifications",
  ];
  async function everythingSeen() {
    world.at("2027-01-08T11:59:59Z");
    await world.runJob("settle");
    world.ctx.cache.clear();
    return Promise.all(
      [spy, guest].flatMap((viewer) => urls.map(async (url) => (await viewer.request("GET", url)).body)),
    );
  }

  const before = await everythingSeen();
  world.at("2027-01-06T00:00:00Z");
  for (const [at, other] of others.entries())
    await other.put(ROUND, picks(at ? tide : nightjar, { [tide]: (at + 1) * 1e7, ...(at && { [moons]: 1e6 }) }));
  expect(await everythingSeen()).toEqual(before);
  expect(await world.admin.refusal("POST", "/admin/import/charts", chart({ "Iron Tide": 5e7 }))).toBe("422 invalid");

  world.at("2027-01-08T12:00:00Z");
  await world.runJob("settle");
  // Only four guessed the second film, which is too few for a median.
  expect((await guest.get(ROUND)).crowd).toEqual({
    players: 5,
    picks: [
      { titleId: tide, share: 0.8 },
      { titleId: nightjar, share: 0.2 },
    ],
    medians: [{ titleId: tide, grossUsd: 3e7 }],
  });
  expect((await spy.get(`/leagues/${id}/picks/${WEEKEND}`)).players).toHaveLength(5);
});

test("writes that race the lock are either stored and scored, or refused", async () => {
  const { tide } = await seedSlate(world);
  const players = [];
  for (let at = 0; at < 40; at += 1) players.push(await world.signIn(`P${at}`, "Etc/GMT+12"));
  world.at("2027-01-08T11:59:59.999Z");
  await players.pop().put(ROUND, picks(tide));
  // A second server, whose clock has passed the lock, closes the round among the writes.

  const write = (player) => player.refusal("PUT", ROUND, picks(tide));
  const early = players.slice(0, 30).map(write);
  await Promise.race(early);
  await settle({ ...world.ctx, now: () => new Date("2027-01-08T12:00:00Z") });
  const answers = await Promise.all([...early, ...players.slice(30).map(write)]);

  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  const scored = await Promise.all(
    players.map(async (player) => (await player.get(`/leaderboard?period=${WEEKEND}`)).me?.points),
  );
  expect(scored).toEqual(answers.map((answer) => (answer === "409 locked" ? undefined : 50)));
  expect(new Set(answers)).toEqual(new Set(["200 undefined", "409 locked"]));
  const [{ crowd }] = await world.query("select crowd from closed_rounds");
  expect(crowd.players).toBe(1 + scored.filter(Boolean).length);
});

test("recent players with no prediction are reminded once, three hours before their own lock", async () => {
  const { tide, nightjar } = await seedSlate(world);
  const [lapsed, ready, west, muted, fresh] = [
    await world.signIn("Lapsed"),
    await world.signIn("Ready"),
    await world.signIn("West", "America/New_York"),
    await world.signIn("Muted"),
    await world.signIn("Fresh"),
  ];
  for (const player of [lapsed, ready, west, muted]) await player.put(ROUND, picks(tide));
  await ready.put("/predictions/2027-01-15", picks(nightjar));
  await muted.patch("/notifications/preferences", { enabled: { reminder: false } });
  async function countsAt(instant) {
    world.at(instant);
    await world.runJob("alerts");
    return Promise.all(
      [lapsed, ready, west, muted, fresh].map(async (player) => (await player.get("/notifications")).messages.length),
    );
  }
  expect(await countsAt("2027-01-14T20:59:00Z")).toEqual([0, 0, 0, 0, 0]);
  expect(await countsAt("2027-01-14T21:00:00Z")).toEqual([1, 0, 0, 0, 0]);
  expect(await countsAt("2027-01-14T22:00:00Z")).toEqual([1, 0, 0, 0, 0]);
  expect(await countsAt("2027-01-15T02:00:00Z")).toEqual([1, 0, 1, 0, 0]);
  await west.patch("/me", { language: "ar" });
  expect((await west.get("/notifications")).messages[0]).toMatchObject({
    title: "تُغلق التوقعات منتصف الليل",
    link: "/play?weekend=2027-01-15",
  });
});

test("a phone schedules the same reminders that the server will send", async () => {
  const { nightjar } = await seedSlate(world);
  const [ahead, fresh] = [await world.signIn("Ahead"), await world.signIn("Fresh")];
  await ahead.put("/predictions/2027-01-15", picks(nightjar));
  const events = (path) =>
    Promise.all([ahead, fresh].map(async (player) => (await player.get(path)).messages.map(({ event }) => event)));
  const expected = [[`reminder ${WEEKEND}`], []];
  expect(await events("/notifications/upcoming")).toEqual(expected);
  world.at((await ahead.get("/notifications/upcoming")).messages[0].at);
  await world.runJob("alerts");
  expect(await events("/notifications")).toEqual(expected);
});

test("in a rush, each submission gets its own answer, whatever happens to those beside it", async () => {
  const { tide, moons } = await seedSlate(world);
  const players = [];
  for (let at = 0; at < 12; at += 1) players.push(await world.signIn(`P${at}`, at ? "UTC" : "Pacific/Kiritimati"));
  const [pinned, leaving, ...others] = players;
  const submit = (player, usd) => player.request("PUT", `/predictions/${WEEKEND}`, picks(tide, { [moons]: usd }));
  await submit(pinned, 10_000);
  await pinned.patch("/me", { timeZone: "UTC" });
  world.at("2027-01-07T12:00:00Z");

  const twice = others.flatMap((player, at) => [submit(player, 20_000 + at), submit(player, 20_000 + at)]);
  const [late] = await Promise.all([submit(pinned, 99_999), leaving.delete("/account"), submit(leaving, 50_000)]);
  expect(late.status).toBe(409);
  const guessIn = ({ prediction }) => prediction.openings[0].grossUsd;
  expect((await Promise.all(twice)).map(({ body }) => guessIn(body))).toEqual(
    others.flatMap((_, at) => [20_000 + at, 20_000 + at]),
  );
  const stored = await Promise.all([pinned, ...others].map((player) => player.get(`/predictions/${WEEKEND}`)));
  expect(stored.map(guessIn)).toEqual([10_000, ...others.map((_, at) => 20_000 + at)]);
});
