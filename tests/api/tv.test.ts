import ICAL from "ical.js";
import { describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { followRecord, seedShow } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const season = async (number, id = 1) => (await guest.get(`/tv/${id}/seasons/${number}`)).episodes;
const outline = (tz = "UTC") => guest.get(`/tv/1/seasons?tz=${tz}`);

async function follower(name, id, zone, changes) {
  const player = await world.signIn(name, zone);
  await player.put("/watchlist-items", { records: [followRecord(id, changes)] });
  return { ...player, inbox: async () => (await player.get("/notifications")).messages.map(({ body }) => body) };
}

describe("air dates", () => {
  test.each([
    ["a date alone", "2025-03-16,,,", "2025-03-16", null],
    ["a date, time and zone", "2025-01-15,9 pm,,America/New_York", "2025-01-15", "2025-01-16T02:00:00.000Z"],
    [
      "an instant that disagrees with its listing",
      "2025-01-13,00:35,2025-01-14T05:35Z,America/New_York",
      "2025-01-14",
      "2025-01-14T05:35:00.000Z",
    ],
    [
      "a filler instant beside a blank time",
      "1998-11-18,,1998-11-19T04:00:00+00:00,America/New_York",
      "1998-11-18",
      null,
    ],
    ["a Japanese late-night slot", "2025-01-15,25:30,,Asia/Tokyo", "2025-01-16", "2025-01-15T16:30:00.000Z"],
    ["no date", "TBA,21:00,,", null, null],
  ])("%s", async (_case, cells, airDate, airsAt) => {
    await world.import("episodes", `show,season,number,airDate,airTime,airsAt,timeZone\nShow,1,1,${cells}`);
    expect(await season(1)).toMatchObject([{ airDate, airsAt }]);
  });

  test("a time with no zone is refused", async () => {
    const { body } = await admin.request(
      "POST",
      "/admin/import/episodes",
      "show,season,number,date,time\nShow,1,1,2025-01-15,21:00",
    );
    expect(body.error.rows).toMatchObject([{ line: 2, column: "timeZone" }]);
  });
});

test("the next episode rolls over at its instant, though the answer was kept", async () => {
  await seedShow(world);
  world.at("2027-01-11T01:59:59Z");
  expect(await outline()).toMatchObject({
    status: "running",
    nextEpisode: { name: "Meltwater", timeZone: "America/New_York" },
    lastEpisode: { name: "Floe" },
  });
  world.at("2027-01-11T02:00:00Z");
  expect(await outline()).toMatchObject({ nextEpisode: { name: "Open Sea" }, lastEpisode: { name: "Meltwater" } });
});

test("a drop with a date alone is next for each viewer's whole day, whatever the status says", async () => {
  await world.import("titles", [{ kind: "tv", name: "Drop", status: "Ended" }]);
  await world.import(
    "episodes",
    Array.from({ length: 20 }, (_, at) => ({ show: "Drop", season: 1, number: 20 - at, airDate: "2027-01-15" })),
  );
  expect(await outline()).toMatchObject({ status: "ended", nextEpisode: { number: 1 }, nextCount: 20 });
  world.at("2027-01-15T12:00:00Z");
  expect([
    (await outline("America/Los_Angeles")).nextCount,
    (await outline("Pacific/Auckland")).lastEpisode.number,
  ]).toEqual([20, 20]);
});

test("nested seasons may be empty or numbered by year, and specials are season 0", async () => {
  const seasons = [
    {
      number: 2026,
      name: "Year",
      episodes: [
        { season: 2026, number: 40, airdate: "2026-06-01" },
        { season: 2026, number: null, name: "Outtakes", airdate: "2027-02-01" },
      ],
    },
    { number: 2027, episodes: [] },
  ];
  await world.import(
    "episodes",
    [{ id: 7, name: "Nightly", summary: "The show's own", seasons }],
    "rows=seasons.episodes",
  );
  expect(await outline()).toMatchObject({
    nextEpisode: null,
    seasons: [
      { number: 0, episodeCount: 1 },
      { number: 2026, episodeCount: 1, year: 2026 },
      { number: 2027, episodeCount: 0 },
    ],
  });
  expect([await season(0), await season(2026), await season(2027)]).toMatchObject([
    [{ name: "Outtakes" }],
    [{ name: null }],
    [],
  ]);
});

test("an episode's page has plain text, and neighbours across seasons", async () => {
  await seedShow(world);
  expect(await guest.get(`/episodes/${(await season(2))[0].id}`)).toMatchObject({
    episode: { overview: "All about Breakup." },
    previous: { name: "Whiteout" },
    next: { name: "Floe" },
  });
});

test.each(["with", "without"])(
  "swapping, moving and removing episodes %s feed ids keeps the watched marks of those that remain",
  async (ids) => {
    const row = (name, seasonNumber, number) => ({
      show: "Show",
      season: seasonNumber,
      number,
      name,
      ...(ids === "with" && { id: name }),
    });
    await world.import("episodes", [
      row("Alpha", 1, 1),
      row("Beta", 1, 2),
      row("Gamma", 1, 3),
      row("Delta", 1, 4),
      row("Omega", 1, 5),
    ]);
    await world.import("episodes", [{ show: "Other", season: 1, number: 1 }]);
    const player = await world.signIn("Ann");
    const watched = (await season(1)).filter(({ name }) => name !== "Beta" && name !== "Delta");
    await player.put("/watched-episodes", {
      records: watched.map(({ id }) => ({ id: String(id), showId: 1, updatedAt: "2027-01-01T00:00:00Z" })),
    });

    const revised = [row("Beta", 1, 1), row("Alpha", 1, 2), row("Delta", 1, 3), row("Gamma", 2, 1)];
    expect(await world.import("episodes", revised, "replace=true")).toMatchObject({
      created: 0,
      changed: 4,
      removed: 1,
    });
    expect(await world.import("episodes", [row("New", 2, 2)])).toMatchObject({ created: 1, removed: 0 });
    const marks = (await player.get("/watched-episodes")).records.map(({ id }) => Number(id));
    const listed = [...(await season(1)), ...(await season(2))].map(
      ({ id, name }) => `${name}${marks.includes(id) ? " ✓" : ""}`,
    );
    expect(listed).toEqual(["Beta", "Alpha ✓", "Delta", "Gamma ✓", "New"]);
    expect(await season(1, 2)).toHaveLength(1);
  },
);

test("the schedule of 200 followed shows is one request", async () => {
  const shows = Array.from({ length: 201 }, (_, at) => at + 1);
  await world.import(
    "episodes",
    shows.flatMap((id) =>
      ["2020-01-01", "2026-01-01", "2027-02-01"].map((airDate, at) => ({
        show: `Show ${id}`,
        season: 1,
        number: at + 1,
        airDate,
      })),
    ),
  );
  const player = await world.signIn("Ann");
  await player.put("/watchlist-items", { records: shows.map((id) => followRecord(id, { deleted: id === 201 })) });
  const schedule = (await player.get("/tv/schedule")).shows;
  expect(
    schedule.map(({ nearby }) =>
      nearby
        .map(({ number }) => number)
        .sort()
        .join(),
    ),
  ).toEqual(Array(200).fill("2,3"));
});

describe("notifications", () => {
  test("an airing is announced once, to followers who have not muted the show", async () => {
    const { id } = await seedShow(world);
    const [ann, quiet] = [await follower("Ann", id), await follower("Quiet", id, "UTC", { muted: true })];
    for (const [now, expected] of [
      ["2027-01-11T01:59Z", []],
      ["2027-01-11T02:00Z", ["Out now: S2 E3"]],
      ["2027-01-11T02:01Z", ["Out now: S2 E3"]],
    ]) {
      world.at(now);
      await world.runJob("alerts");
      expect([await ann.inbox(), await quiet.inbox()]).toEqual([expected, []]);
    }
  });

  test("a drop is one message, on the follower's own morning", async () => {
    await world.import(
      "episodes",
      Array.from({ length: 8 }, (_, at) => ({ show: "Drop", season: 3, number: at + 1, airDate: "2027-01-15" })),
    );
    const [tokyo, lima] = [await follower("Tokyo", 1, "Asia/Tokyo"), await follower("Lima", 1, "America/Lima")];
    world.at("2027-01-15T00:00Z");
    await world.runJob("alerts");
    expect([await tokyo.inbox(), await lima.inbox()]).toEqual([["Out today: 8 episodes from S3 E1"], []]);
  });

  test("moved dates are one message, and history sends none", async () => {
    const { id, episodes } = await seedShow(world);
    const ann = await follower("Ann", id, "Europe/Berlin");
    await world.import("episodes", [
      { ...episodes[0], airDate: "2025-03-01" },
      { ...episodes[0], id: "late", number: 9, airDate: "2027-01-05", airTime: "06:00" },
    ]);
    await world.runJob("alerts");
    expect(await ann.inbox()).toEqual([]);
    const postponed = [
      { ...episodes[5], airDate: "2027-01-24" },
      { ...episodes[6], airDate: "2027-01-31" },
    ];
    await world.import("episodes", postponed);
    await world.import("episodes", postponed);
    expect(await ann.inbox()).toEqual(["Moved to Mon, Jan 25: 2 episodes from S2 E3"]);
  });
});

test("the calendar parses independently, keeps its UIDs, hides spoilers, and can be revoked", async () => {
  const { id, episodes } = await seedShow(world);
  const hostile = "A, B; C\\ END:VEVENT";
  await world.import("episodes", [
    { showId: "thaw", show: "x", season: 2, number: 5, name: hostile, airDate: "2027-01-24" },
  ]);
  const ann = await follower("Ann", id);
  const url = (await ann.post("/calendar")).path.slice(4);
  const events = async () =>
    new ICAL.Component(ICAL.parse(await guest.get(url)))
      .getAllSubcomponents("vevent")
      .map((one) => new ICAL.Event(one));

  const before = await events();
  expect(before.map((event) => event.startDate.toString())).toEqual([
    "2026-12-28T02:00:00Z",
    "2027-01-04T02:00:00Z",
    "2027-01-11T02:00:00Z",
    "2027-01-18T02:00:00Z",
    "2027-01-24",
  ]);
  expect([
    before[4].summary,
    before[4].endDate.toString(),
    before[0].component.getFirstPropertyValue("dtstamp").toString(),
  ]).toEqual([`The Long Thaw · S2 E5 · ${hostile}`, "2027-01-25", "2027-01-05T12:00:00Z"]);

  world.at("2027-01-06T12:00Z");
  await world.import("episodes", [{ ...episodes[5], number: 9, airDate: "2027-02-07" }]);
  await ann.patch("/me", { hideSpoilers: true });
  const after = await events();
  expect(after.map((event) => event.uid)).toEqual(before.map((event) => event.uid));
  expect([after[2].summary, after[2].sequence > before[2].sequence]).toEqual(["The Long Thaw · S2 E9", true]);
  await ann.delete("/calendar");
  expect(await guest.refusal("GET", url)).toBe("404 not_found");
});
