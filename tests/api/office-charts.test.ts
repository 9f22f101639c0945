import { beforeEach, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";
import { organiserOf, pasted } from "../support/office";

const world = await worldForEachTest();
const { guest } = world;
const CHART = `/admin/charts/US/${WEEKEND}`;
const FINAL = { "Iron Tide": "$50,000,000", "Paper Moons": "$20,000,000", Nightjar: "$15,000,000" };
const LOST_DIGIT = { ...FINAL, "Paper Moons": "$2,000,000", Stragglers: "$9,000,000" };
let olive, ids;

const table = (grosses) =>
  pasted(
    ["Rank", "Release", "Gross", "Studio"],
    ...Object.entries(grosses).map((row, at) => [at + 1, ...row, "North"]),
  );
function send(step, text, options = {}, weekend = WEEKEND) {
  const query = new URLSearchParams([
    ["assume", `weekendStart=${weekend}`],
    ["assume", "final=true"],
  ]);
  for (const [name, values] of Object.entries(options)) for (const value of [values].flat()) query.append(name, value);
  return olive.post(`/admin/${step}/charts?${query}`, text);
}
const standings = async (period = WEEKEND) => tableOf(await guest.get(`/leaderboard?period=${period}`));
const rows = async (weekend = WEEKEND) =>
  (await olive.get(`/admin/charts/US/${weekend}`)).chart?.rows.map(
    (row) => `${row.rank} ${row.name} ${row.weekendGross}`,
  );
const week = async () => (await olive.get("/admin/status")).weeks.find(({ weekendStart }) => weekendStart === WEEKEND);

beforeEach(async () => {
  ids = await seedSlate(world);
  olive = await organiserOf(world);
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await ann.put(`/predictions/${WEEKEND}`, picks(ids.tide, { [ids.tide]: 40e6 }));
  await bob.put(`/predictions/${WEEKEND}`, picks(ids.moons, { [ids.moons]: 20e6 }));
  world.at(MONDAY_AFTER);
});

test("a check shows the rows, the unused columns and what would settle, and stores nothing", async () => {
  const logged = await olive.get("/admin/log");
  const check = await send("check", table(FINAL));
  expect(check.preview.columns.map(({ field }) => field)).toEqual(["rank", "name", "weekendGross", null]);
  expect(check.preview.rows[0].values).toMatchObject({ name: "Iron Tide", weekendGross: 50e6, weekendStart: WEEKEND });
  expect(check).toMatchObject({ players: 2, report: { settled: [{ stage: "final", players: 2, topPoints: 80 }] } });
  expect([await rows(), await standings(), await olive.get("/admin/log")]).toEqual([undefined, [], logged]);
});

test("a misspelling and a lost digit are pointed out, and are mended before publishing", async () => {
  const text = table({
    "Iron Tyde": "$50,000,000",
    "Paper Moons": "$2,000,000",
    Nightjar: "$15,000,000",
    Tail: "$9,000,000",
  });
  const { report } = await send("check", text);
  expect(report.unmatched).toMatchObject([
    { name: "Iron Tyde", likely: { id: ids.tide } },
    { name: "Tail", likely: null },
  ]);
  expect(report.charts[0].rows.filter(({ doubt }) => doubt)).toMatchObject([{ line: 3, name: "Paper Moons" }]);
  expect(report.held).toMatchObject([{ missing: [{ id: ids.tide }], doubtful: [{ id: ids.moons }] }]);

  await send("publish", text, { match: `${ids.tide}=Iron Tyde`, edit: "3:weekendGross=20,000,000" });
  expect(await standings()).toEqual(["1 Ann 80", "2 Bob 50"]);
  expect((await rows())[0]).toBe("1 Iron Tide 50000000");
});

test("a gross that is confirmed in the preview settles, and only at the figure confirmed", async () => {
  expect((await send("publish", table(LOST_DIGIT), { confirm: "3=2000001" })).held).toHaveLength(1);
  expect(await week()).toMatchObject({ steps: { settled: "overdue" }, hold: { doubtful: [{ name: "Paper Moons" }] } });
  expect(await send("publish", table(LOST_DIGIT), { confirm: "3=2000000" })).toMatchObject({
    held: [],
    settled: [{ players: 2 }],
  });
  expect(await standings()).toEqual(["1 Ann 80", "2 Bob 0"]);
});

test("column meanings are remembered for their layout once published, and can be changed again", async () => {
  const text = pasted(["Picture", "Takings", "Guess"], ["Iron Tide", 50e6, 51e6], ["Paper Moons", 20e6, 21e6]);
  const map = ["name=Picture", "weekendGross=Takings"];
  await send("check", text, { map });
  expect(await send("check", text)).toMatchObject({ report: null, preview: { missing: ["name", "weekendGross"] } });
  await send("publish", text, { map });
  expect(await send("check", text.replace("50000000", "52000000"))).toMatchObject({ map, report: { settled: [{}] } });
  const changed = await send("check", text, { map: [map[0], "weekendGross=Guess"] });
  expect(changed.preview.rows[0].values.weekendGross).toBe(51e6);
  expect((await send("check", table(FINAL))).map).toEqual([]);
});

test("what a file says of its weekend and stage outweighs the button that was pressed", async () => {
  const text = pasted(["Weekend", "Film", "Gross", "Estimated"], ["2026-12-25", "Nightjar", 40e6, "true"]);
  expect((await send("check", text)).report.charts).toMatchObject([{ weekendStart: "2026-12-25", final: false }]);
  expect((await send("check", text, { set: "final=true" })).report.charts).toMatchObject([{ final: true }]);
});

test("a chart that runs to Monday is refused, whichever weekend's button was pressed", async () => {
  const inColumn = pasted(["Weekend", "Film", "Gross"], ["Jan 8-11, 2027", "Iron Tide", 61e6]);
  for (const text of [inColumn, `Weekend box office, January 8-11, 2027\n${table(FINAL)}`]) {
    expect((await send("check", text)).report).toBeNull();
    await expect(send("publish", text)).rejects.toThrow("422");
  }
});

test("an ambiguous column is left unused until it is given a meaning", async () => {
  const text = pasted(
    ["Film", "Gross", "Theaters", "Change"],
    ["Iron Tide", 50e6, 3900, "-12"],
    ["Paper Moons", 20e6, 2400, "-40"],
  );
  expect((await send("check", text)).report.unusedColumns).toEqual(["Change"]);
  expect((await send("check", text, { map: "changePct=Change" })).preview.rows[0].values.changePct).toBe(-12);
});

test("a bad cell and an early final are explained beside the preview", async () => {
  const bad = table({ ...FINAL, "Paper Moons": "lots" });
  expect(await send("check", bad)).toMatchObject({ report: null, refusal: { rows: [{ line: 3, column: "Gross" }] } });
  expect((await send("check", bad, { omit: "3" })).report.created).toBe(2);
  world.at("2027-01-10T18:00:00Z");
  expect((await send("check", table(FINAL))).refusal.message).toMatch(/New York/);
});

test("one row over a published chart asks whether to keep or remove the others", async () => {
  await send("publish", table(FINAL));
  const one = table({ "Iron Tide": "$40,000,000" });
  expect(await send("check", one)).toMatchObject({ needsReplace: true, report: { removed: 2 } });
  await expect(send("publish", one)).rejects.toThrow("422");
  await send("publish", one, { merge: "true" });
  expect([(await rows()).length, await standings()]).toEqual([3, ["1 Ann 100", "2 Bob 50"]]);
});

test("ranks and points follow a row that is corrected, removed, added or put back", async () => {
  await send("publish", table(FINAL));
  await olive.put(`${CHART}/rows/${ids.tide}`, { weekendGross: 19e6 });
  expect(await rows()).toEqual(["1 Paper Moons 20000000", "2 Iron Tide 19000000", "3 Nightjar 15000000"]);
  expect([await standings(), await standings("2027-Q1")]).toEqual(Array(2).fill(["1 Bob 100", "2 Ann 0"]));
  await olive.post(`${CHART}/revert`);
  expect(await standings()).toEqual(["1 Ann 80", "2 Bob 50"]);

  expect((await olive.delete(`${CHART}/rows/${ids.tide}`)).held).toMatchObject([{ missing: [{ id: ids.tide }] }]);
  await olive.put(`${CHART}/rows/${ids.tide}`, { weekendGross: 40e6 });
  expect(await standings()).toEqual(["1 Ann 100", "2 Bob 50"]);
  expect(await olive.refusal("PUT", `${CHART}/rows/${ids.tide}`, { titleId: ids.moons })).toBe("422 invalid");
});

test("a deleted chart, or one marked as estimates, takes its points out of the season", async () => {
  await send("publish", table(FINAL));
  expect((await olive.delete(CHART)).undone).toEqual([{ weekendStart: WEEKEND, players: 2 }]);
  expect([await rows(), await standings(), await standings("2027-Q1")]).toEqual([undefined, [], []]);
  await olive.post(`${CHART}/revert`);
  expect(await standings("2027-Q1")).toEqual(["1 Ann 80", "2 Bob 50"]);
  await olive.patch(CHART, { final: false });
  expect([await standings(), await standings("2027-Q1")]).toEqual([["1 Ann 80", "2 Bob 50"], []]);
});

test("a chart filed under the wrong Friday is moved, and the one that it pushed out comes back", async () => {
  const move = "/admin/charts/US/2027-01-01/move";
  await send("publish", table(FINAL), {}, "2027-01-01");
  expect(await olive.refusal("POST", move, { to: "2027-01-15" })).toBe("422 invalid");
  expect(await olive.refusal("POST", move, { to: "2027-01-09" })).toBe("422 invalid");
  await olive.post(move, { to: WEEKEND, restore: true });
  expect([await standings(), await rows("2027-01-01")]).toEqual([["1 Ann 80", "2 Bob 50"], ["1 Nightjar 31000000"]]);
  expect(await olive.refusal("POST", move, { to: WEEKEND })).toBe("422 invalid");
  await olive.post(`${CHART}/move`, { to: "2026-12-25" });
  expect([await standings("2027-Q1"), await rows()]).toEqual([[], undefined]);
});

test("no edit makes a chart final before Sunday has ended", async () => {
  world.at("2027-01-10T18:00:00Z");
  await send("publish", table(FINAL), { set: "final=false" });
  expect(await olive.refusal("PATCH", CHART, { final: true })).toBe("422 invalid");
});

test("the checklist follows the week, and organisers alone are told once of each overdue step", async () => {
  const overdue = async (reader) =>
    (await reader.get("/notifications")).messages.filter(({ kind }) => kind === "overdue");
  expect((await olive.get("/admin/status")).weeks).toMatchObject([
    { weekendStart: WEEKEND, players: 2, holdovers: 1, steps: { slate: "done", final: "due" } },
    { weekendStart: "2027-01-15", openers: [], steps: { slate: "due" } },
    { weekendStart: "2027-01-22" },
  ]);
  await world.runJob("alerts");
  expect(await overdue(olive)).toEqual([]);

  world.at("2027-01-13T12:00:00Z");
  await world.runJob("alerts");
  await world.runJob("alerts");
  expect((await overdue(olive)).map(({ body }) => body)).toEqual([
    expect.stringMatching(/slate.*Jan 15/i),
    expect.stringMatching(/final.*Jan 8/i),
  ]);
  expect(await overdue(await world.signIn("Ann"))).toEqual([]);

  await send("publish", table(FINAL));
  await olive.post("/admin/titles", { kind: "movie", name: "Glass Orchard", releaseDate: "2027-01-15", wide: true });
  expect((await olive.get("/admin/status")).overdue).toBe(false);
  expect(Object.values((await week()).steps)).toEqual(Array(4).fill("done"));
});
