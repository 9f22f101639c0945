import ICAL from "ical.js";
import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { followRecord, seedShow } from "../support/fixtures";

const world = await worldForEachTest();

async function subscriber(...follows) {
  const player = await world.signIn("Ann");
  await player.put("/watchlist-items", { records: follows });
  const url = (await player.post("/calendar")).path.slice("/api".length);
  const calendar = async () => new ICAL.Component(ICAL.parse(await world.guest.get(url)));
  const events = async () => (await calendar()).getAllSubcomponents("vevent").map((one) => new ICAL.Event(one));
  return { ...player, url, calendar, events };
}

const stampOf = (event) => event.component.getFirstPropertyValue("dtstamp").toString();

test("the calendar parses independently, keeps its UIDs, and can be revoked", async () => {
  const { id, episodes } = await seedShow(world);
  const awkward = "A, B; C\\ END:VEVENT";
  await world.import("episodes", [
    { showId: "thaw", show: "x", season: 2, number: 5, name: awkward, airDate: "2027-01-24" },
  ]);
  const ann = await subscriber(followRecord(id));

  const before = await ann.events();
  expect(before.map((event) => event.startDate.toString())).toEqual([
    "2026-12-28T02:00:00Z",
    "2027-01-04T02:00:00Z",
    "2027-01-11T02:00:00Z",
    "2027-01-18T02:00:00Z",
    "2027-01-24",
  ]);
  expect(before[4].summary).toBe(`The Long Thaw · S2 E5 · ${awkward}`);
  expect(before[4].endDate.toString()).toBe("2027-01-25");

  world.at("2027-01-06T12:00Z");
  await world.import("episodes", [{ ...episodes[5], number: 9, airDate: "2027-02-07" }]);
  const after = await ann.events();
  expect(after.map((event) => event.uid)).toEqual(before.map((event) => event.uid));
  expect(after.map((event, at) => event.sequence > before[at].sequence)).toEqual([false, false, true, false, false]);
  expect([after[1], after[2]].map(stampOf)).toEqual(["2027-01-05T12:00:00Z", "2027-01-06T12:00:00Z"]);
  await ann.delete("/calendar");
  expect(await world.guest.refusal("GET", ann.url)).toBe("404 not_found");
});

test("in Arabic, an event's parts are divided by a bar, since a dot reads as zero", async () => {
  const ann = await subscriber(followRecord((await seedShow(world)).id));
  await ann.patch("/me", { language: "ar" });
  expect((await ann.events())[0].summary).toMatch(/^The Long Thaw \| م٢ ح١ \| /);
});

test("each change of an event's wording raises its sequence and stamp", async () => {
  const ann = await subscriber(followRecord((await seedShow(world)).id));
  const rename = () => world.import("titles", [{ id: "thaw", kind: "tv", name: "The Longer Thaw" }]);
  let [last] = await ann.events();
  for (const [now, change, summary] of [
    ["2027-01-06T12:00:00Z", () => ann.patch("/me", { hideSpoilers: true }), /^The Long Thaw · S2 E1$/],
    ["2027-01-07T12:00:00Z", () => ann.patch("/me", { hideSpoilers: false }), /Breakup$/],
    ["2027-01-08T12:00:00Z", () => ann.patch("/me", { language: "ar" }), /٢/],
    ["2027-01-09T12:00:00Z", rename, /^The Longer Thaw/],
  ]) {
    world.at(now);
    await change();
    const [event] = await ann.events();
    expect(event.summary).toMatch(summary);
    expect([event.sequence, stampOf(event)]).toEqual([last.sequence + 1, now]);
    last = event;
  }
});

test("a stopped show leaves the feed, which still has a component when it is empty", async () => {
  const ann = await subscriber(followRecord((await seedShow(world)).id, { stopped: true }));
  expect((await ann.calendar()).getAllSubcomponents().map(({ name }) => name)).toEqual(["vtimezone"]);
});
