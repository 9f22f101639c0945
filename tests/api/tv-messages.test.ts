import { describe, expect, test } from "vitest";
import { addDays } from "@/shared/rules/calendar";
import { worldForEachTest } from "../support/each-test";
import { followRecord } from "../support/fixtures";

const world = await worldForEachTest();

/** Each line is season, number, date and time in New York. */
const list = (...lines) =>
  world.import(
    "episodes",
    ["show,timeZone,season,number,airDate,airTime", ...lines.map((line) => `Show,America/New_York,${line}`)].join("\n"),
  );

async function follower(name = "Ann", zone = "America/New_York", changes = {}) {
  const player = await world.signIn(name, zone);
  await player.put("/watchlist-items", { records: [followRecord(1, changes)] });
  const messages = async (query = "?hourCycle=h23") => (await player.get(`/notifications${query}`)).messages.reverse();
  return { ...player, messages, inbox: async (query) => (await messages(query)).map(({ body }) => body) };
}

async function alertsAt(...moments) {
  for (const moment of moments) {
    world.at(moment);
    await world.runJob("alerts");
  }
}

describe("when episodes air", () => {
  test("one is announced once, to followers who have neither muted nor stopped the show", async () => {
    await list("2,3,2027-01-10,21:00");
    const ann = await follower();
    const others = [await follower("Quiet", "UTC", { muted: true }), await follower("Done", "UTC", { stopped: true })];
    await alertsAt("2027-01-10T20:59-05:00");
    expect(await ann.inbox()).toEqual([]);
    await alertsAt("2027-01-10T21:00-05:00");
    await ann.patch("/me", { timeZone: "Europe/Berlin" });
    await alertsAt("2027-01-10T21:01-05:00");
    expect(await ann.inbox()).toEqual(["Out now: S2 E3"]);
    for (const other of others) expect(await other.inbox()).toEqual([]);
  });

  test("eight at one instant are one message", async () => {
    await list(...[1, 2, 3, 4, 5, 6, 7, 8].map((number) => `3,${number},2027-01-15,03:00`));
    const ann = await follower();
    await alertsAt("2027-01-15T03:00-05:00", "2027-01-15T03:01-05:00");
    expect(await ann.inbox()).toEqual(["Out now: 8 episodes from S3 E1"]);
  });

  test("eight on one date are one message, on the follower's own morning", async () => {
    await list(...[1, 2, 3, 4, 5, 6, 7, 8].map((number) => `3,${number},2027-01-15,`));
    const [tokyo, lima] = [await follower("Tokyo", "Asia/Tokyo"), await follower("Lima", "America/Lima")];
    await alertsAt("2027-01-15T09:00+09:00");
    expect([await tokyo.inbox(), await lima.inbox()]).toEqual([["Out today: 8 episodes from S3 E1"], []]);
  });

  test("at 19:30 the first is out and another follows, with no message at 20:30", async () => {
    await list("1,1,2027-01-15,19:30", "1,2,2027-01-15,20:30");
    const ann = await follower();
    await alertsAt("2027-01-15T19:30-05:00", "2027-01-15T20:30-05:00");
    expect(await ann.inbox()).toEqual(["Out now: S1 E1. Another follows at 20:30"]);
  });

  test("after an outage, nothing is said to follow that is already out", async () => {
    await list("1,1,2027-01-15,19:30", "1,2,2027-01-15,20:30");
    const ann = await follower();
    await alertsAt("2027-01-15T21:00-05:00");
    expect(await ann.inbox()).toEqual(["Out now: 2 episodes from S1 E1"]);
  });

  test("05:30 and 22:00 on one day get a message each", async () => {
    await list("2027,5,2027-01-15,05:30", "2027,6,2027-01-15,22:00");
    const ann = await follower();
    await alertsAt("2027-01-15T05:30-05:00");
    expect(await ann.inbox()).toEqual(["Out now: 2027 E5"]);
    await alertsAt("2027-01-15T22:00-05:00");
    expect(await ann.inbox()).toEqual(["Out now: 2027 E5", "Out now: 2027 E6"]);
  });

  test("a message opens the episode that it names", async () => {
    await list("2,1,2026-01-15,21:00", "3,4,2027-01-15,21:00");
    const ann = await follower();
    await alertsAt("2027-01-15T21:00-05:00");
    const [{ id }] = (await world.guest.get("/tv/1/seasons/3")).episodes;
    expect(await ann.messages()).toMatchObject([{ body: "Out now: S3 E4", link: `/episode/${id}` }]);
  });
});

describe("when dates change", () => {
  test("21:00 becoming 15:00 is a move, told in the viewer's zone", async () => {
    await list("2,3,2027-01-10,21:00");
    const ann = await follower("Ann", "Europe/Berlin");
    await list("2,3,2027-01-10,15:00");
    await list("2,3,2027-01-10,15:00");
    expect(await ann.inbox()).toEqual(["S2 E3 moved to Sun, Jan 10 at 21:00"]);
  });

  test("a time is on the device's clock, or else the region's", async () => {
    await list("2,3,2027-01-10,21:00");
    const ann = await follower();
    await list("2,3,2027-01-10,15:00");
    expect((await ann.inbox(""))[0]).toMatch(/3:00\sPM$/);
    await ann.patch("/me", { region: "GB" });
    expect((await ann.inbox(""))[0]).toMatch(/15:00$/);
    expect((await ann.inbox("?hourCycle=h12"))[0]).toMatch(/3:00\sPM$/);
  });

  test("four episodes that each slip a week are one message", async () => {
    const from = (date) => [0, 1, 2, 3].map((week) => `1,${5 + week},${addDays(date, 7 * week)},`);
    await list(...from("2027-01-27"));
    const ann = await follower();
    await list(...from("2027-02-03"));
    expect(await ann.inbox()).toEqual(["S1 E5 moved to Wed, Feb 3, and 3 later episodes moved too"]);
  });

  test.each([
    ["a new season", []],
    ["an undated premiere", ["4,1,TBA,", "4,2,TBA,"]],
  ])("%s that gets a date is one message", async (_case, known) => {
    await list("3,1,2026-01-15,", ...known);
    const ann = await follower();
    await list("4,1,2027-03-05,", "4,2,2027-03-12,");
    await list("4,1,2027-03-05,", "4,2,2027-03-12,", "4,3,2027-03-19,");
    expect(await ann.inbox()).toEqual(["Season 4 starts Fri, Mar 5"]);
  });

  test("an episode that loses its date is postponed", async () => {
    await list("2,3,2027-01-10,21:00");
    const ann = await follower();
    await list("2,3,TBA,");
    expect(await ann.inbox()).toEqual(["S2 E3 is postponed with no new date yet"]);
  });

  test("history, a time added to a date, and listings from mid-season send nothing", async () => {
    await list("1,1,2025-03-02,21:00", "3,2,2027-01-20,");
    const ann = await follower();
    await list("1,1,2025-03-01,21:00", "2,1,2027-01-05,06:00", "3,2,2027-01-20,21:00", "4,12,2027-09-01,");
    await world.runJob("alerts");
    expect(await ann.inbox()).toEqual([]);
  });
});

test("a message stored by 0.1.0 still reads, and opens its season", async () => {
  await list("3,4,2027-01-15,21:00");
  const ann = await follower();
  const details = JSON.stringify({ showId: 1, show: "Show", season: 3, number: 4, count: 1, timed: true });
  await world.query(`insert into notifications (user_id, event, kind, details, created_at)
    values (1, 'aired 1 2027-01-04', 'episodeAired', '${details}', '2027-01-04')`);
  expect(await ann.messages()).toMatchObject([{ body: "Out now: S3 E4", link: "/title/1?season=3" }]);
});
