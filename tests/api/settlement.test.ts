import { beforeEach, describe, expect, test } from "vitest";
import { buildBoards, publishBoards } from "@/server/game/leaderboards/building";
import { changeContent } from "@/server/base/context";
import { saveChart } from "@/server/catalog/charts/service";
import { worldForEachTest } from "../support/each-test";
import { chart, film, followRecord, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const ROUND = `/predictions/${WEEKEND}`;
const FINAL = { "Iron Tide": 50_000_000, "Paper Moons": 20_000_000, Nightjar: 15_000_000 };
const table = async (period) => tableOf(await guest.get(`/leaderboard?period=${period}`));
const inbox = async (player) => (await player.get("/notifications")).messages.map(({ kind }) => kind);
let ann, bob, films;

beforeEach(async () => {
  films = await seedSlate(world);
  [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await ann.put(ROUND, picks(films.tide, { [films.tide]: 40_000_000, [films.moons]: 14_500_000 }));
  await bob.put(ROUND, picks(films.nightjar));
  world.at(MONDAY_AFTER);
});

test("estimates give provisional points, which stay out of the season", async () => {
  await world.import("charts", chart({ "Iron Tide": 40_000_000 }, { final: false }));
  expect(await ann.get(ROUND)).toMatchObject({
    prediction: { state: "locked", points: null, provisional: { points: 100 } },
    result: { final: false, week: { rank: 1, total: 2 }, season: null },
  });
  expect(await guest.get(`/leaderboard?period=${WEEKEND}`)).toMatchObject({ provisional: true, total: 2 });
  expect([await table("2027-Q1"), await inbox(ann)]).toEqual([[], []]);
});

test("a final chart scores, once, and estimates never replace it", async () => {
  expect((await world.import("charts", chart(FINAL))).settled).toMatchObject([
    { stage: "final", players: 2, topPoints: 103 },
  ]);
  expect((await world.import("charts", chart({ Nightjar: 9e7 }, { final: false }))).skipped).toHaveLength(1);
  await world.import("charts", chart(FINAL));
  expect(await admin.post("/admin/settle")).toMatchObject({ settled: [], held: [] });
  expect((await ann.get(ROUND)).prediction).toMatchObject({
    state: "scored",
    pickPoints: 50,
    points: 103,
    openings: [
      { actualUsd: 5e7, points: 30 },
      { actualUsd: 2e7, points: 23 },
    ],
  });
  for (const period of [WEEKEND, "2027-Q1"]) expect(await table(period)).toEqual(["1 Ann 103", "2 Bob 0"]);
  expect((await ann.get("/notifications")).messages).toMatchObject([
    { body: "You scored 103 points for Jan 8–10.", link: `/play/result/${WEEKEND}` },
  ]);
  expect((await ann.get("/predictions/history")).rounds).toMatchObject([
    { pick: { name: "Iron Tide" }, standing: { rank: 1 } },
  ]);
});

test("a correction replaces the scores, and tells only those affected", async () => {
  await world.import("charts", chart(FINAL));
  await world.import("charts", chart({ ...FINAL, "Iron Tide": 40_000_000 }));
  const round = await ann.get(ROUND);
  expect(round.prediction.openings[0].points).toBe(50);
  expect(round.result.corrections).toEqual([{ titleId: films.tide, earlierUsd: 5e7, actualUsd: 4e7 }]);
  for (const period of [WEEKEND, "2027-Q1"]) expect(await table(period)).toEqual(["1 Ann 123", "2 Bob 0"]);
  expect([await inbox(ann), await inbox(bob)]).toEqual([["correction", "result"], ["result"]]);
});

describe("an opener that is missing from the final chart", () => {
  const misspelled = chart({ "Iron Tide": 50_000_000, "Papper Moons": 20_000_000 });
  beforeEach(async () => {
    const held = [{ weekendStart: WEEKEND, missing: [{ id: films.moons, name: "Paper Moons" }] }];
    expect(await world.import("charts", misspelled)).toMatchObject({
      held,
      newTitles: [expect.stringContaining("Papper Moons")],
    });
    expect(await admin.get("/admin/status")).toMatchObject({
      overdue: true,
      unsettled: [{ ...held[0], reason: "held" }],
    });
    expect([await table(WEEKEND), (await ann.get(ROUND)).prediction.state]).toEqual([[], "locked"]);
  });

  test("holds the settlement until a corrected chart", async () => {
    await world.import("charts", chart(FINAL));
    expect(await table(WEEKEND)).toContain("1 Ann 103");
    expect(await admin.get("/admin/status")).toMatchObject({ overdue: false, unsettled: [] });
  });

  test("or a link, which later imports and picks of the stray follow", async () => {
    const stray = await world.idOf("Papper Moons");
    await bob.put("/predictions/2027-01-15", picks(stray));
    expect(await admin.refusal("POST", "/admin/link", { stray: "Paper Moons", into: "Papper Moons" })).toBe(
      "422 invalid",
    );
    await admin.post("/admin/link", { stray: `#${stray}`, into: "paper moons" });
    expect(await table(WEEKEND)).toContain("1 Ann 103");
    expect(await world.import("charts", misspelled)).toMatchObject({ unchanged: 2, newTitles: [], settled: [] });
    expect((await bob.get("/predictions/2027-01-15")).prediction.pickNo1).toBe(films.moons);
    expect([(await guest.get(`/titles/${stray}`)).id, (await guest.get("/search?q=papper")).results]).toMatchObject([
      films.moons,
      [{ id: films.moons }],
    ]);
  });

  test("a link brings along the stray's place on watchlists, and the details that the film lacks", async () => {
    const stray = await world.idOf("Papper Moons");
    await ann.put("/watchlist-items", { records: [followRecord(stray, { title: film(stray, "Papper Moons") })] });
    const { cursor } = await ann.get("/watchlist-items");
    await world.import("ratings", "title,audience\nPapper Moons,6\nPaper Moons,8");
    await world.import("availability", "title,region,service,url\nPapper Moons,US,Owl,https://example.com");
    await world.import("trending", "title,region\nPapper Moons,US\nPaper Moons,DE");
    await admin.post("/admin/link", { stray: "Papper Moons", into: "Paper Moons" });
    expect((await ann.get(`/watchlist-items?since=${cursor}`)).records).toMatchObject([
      { id: `watch-later:${stray}`, deleted: true },
      { id: `watch-later:${films.moons}`, title: { name: "Paper Moons" }, deleted: false },
    ]);
    expect(await guest.get(`/titles/${films.moons}`)).toMatchObject({
      ratings: { audience: 8 },
      offers: [{ service: "Owl" }],
    });
    expect((await guest.get("/trending?region=US")).titles).toMatchObject([{ id: films.moons }]);
  });

  test("or a void", async () => {
    expect(await admin.refusal("POST", "/admin/void", { weekend: WEEKEND, title: "Iron Tide" })).toBe("422 invalid");
    await admin.post("/admin/void", { weekend: WEEKEND, title: "Paper Moons" });
    expect(await ann.get(ROUND)).toMatchObject({
      voids: [{ titleId: films.moons, reason: "withdrawn" }],
      prediction: { points: 80 },
    });
    expect([await inbox(ann), await inbox(bob)]).toEqual([["result", "void"], ["result"]]);
  });
});

describe("a release that moves", () => {
  const move = (releaseDate) => world.import("titles", [{ name: "Paper Moons", releaseDate }]);

  test("is void, and its players are told in time to change", async () => {
    world.at("2027-01-06T00:00:00Z");
    await move("2028-03-03");
    expect(await inbox(ann)).toEqual(["void"]);
    expect(await ann.get(ROUND)).toMatchObject({
      openers: [{ id: films.tide }],
      voids: [{ titleId: films.moons, reason: "moved" }],
    });
    expect(await ann.refusal("PUT", ROUND, picks(films.tide, { [films.moons]: 1e6 }))).toBe("422 invalid");
    world.at(MONDAY_AFTER);
    await world.import("charts", chart({ "Iron Tide": 5e7 }));
    expect((await ann.get(ROUND)).prediction).toMatchObject({
      points: 80,
      openings: [{ points: 30 }, { actualUsd: null, points: 0 }],
    });
  });

  test("counts again if it moves back", async () => {
    await move("TBA");
    await move(WEEKEND);
    expect(await ann.get(ROUND)).toMatchObject({ voids: [], openers: [{}, { id: films.moons }] });
  });

  test("is never void if it is on the final chart", async () => {
    await move("2027-03-05");
    await world.import("charts", chart(FINAL));
    expect(await ann.get(ROUND)).toMatchObject({ voids: [], prediction: { points: 103 } });
  });

  test("rewrites nothing after settlement", async () => {
    await world.import("charts", chart(FINAL));
    const settled = await ann.get(ROUND);
    await move("2027-06-04");
    expect(await ann.get(ROUND)).toEqual(settled);
  });
});

test("a dry run reports a settlement and stores nothing", async () => {
  // The chart alone, as if the server had stopped before it could settle.
  const week = { market: "US", weekendStart: WEEKEND };
  const rows = [
    { ...week, titleId: films.tide, rank: 1, weekendGross: 5e7 },
    { ...week, titleId: films.moons, rank: 2, weekendGross: 2e7 },
  ];
  await changeContent(world.ctx, (ctx) => saveChart(ctx, { ...week, final: true }, rows));
  expect((await admin.post("/admin/settle?dryRun=true")).settled).toMatchObject([
    { players: 2, topPoints: 103, winners: [{ name: "Iron Tide" }] },
  ]);
  expect(await table(WEEKEND)).toEqual([]);
  await world.runJob("settle");
  expect(await table(WEEKEND)).toHaveLength(2);
});

test("a dry run of a chart shows what it would hold or settle", async () => {
  expect((await world.import("charts", chart({ "Iron Tide": 5e7 }), "dryRun=true")).held).toHaveLength(1);
  expect((await world.import("charts", chart(FINAL), "dryRun=true")).settled).toMatchObject([{ topPoints: 103 }]);
  expect([await table(WEEKEND), await guest.refusal("GET", `/charts?weekend=${WEEKEND}`)]).toEqual([
    [],
    "404 not_found",
  ]);
});

test("a missing chart is overdue from Wednesday noon", async () => {
  expect(await admin.get("/admin/status")).toMatchObject({ overdue: false, unsettled: [{ reason: "no_chart" }] });
  world.at("2027-01-13T12:00:00Z");
  expect((await admin.get("/admin/status")).overdue).toBe(true);
});

test("a deleted account leaves every table at once, and no rescoring brings it back", async () => {
  await world.import("charts", chart(FINAL));
  await table(WEEKEND);
  await ann.delete("/account");
  for (const period of [WEEKEND, "2027-Q1"]) expect(await table(period)).toEqual(["1 Bob 0"]);
  await world.import("charts", chart({ ...FINAL, Nightjar: 9e7 }));
  for (const period of [WEEKEND, "2027-Q1"])
    expect(await guest.get(`/leaderboard?period=${period}`)).toMatchObject({
      total: 1,
      entries: [{ rank: 1, points: 50 }],
    });
});

test("an account deleted while a table is being built is not on it", async () => {
  const boards = await buildBoards(world.ctx, WEEKEND, true, async () => ({ userIds: [1, 2], points: [103, 0] }));
  await ann.delete("/account");
  await changeContent(world.ctx, (ctx) => publishBoards(ctx, boards));
  for (const period of [WEEKEND, "2027-Q1"])
    expect(await guest.get(`/leaderboard?period=${period}`)).toMatchObject({ total: 1, entries: [{ rank: 1 }] });
});
