import { describe, expect, test } from "vitest";
import { addDays } from "@/shared/rules/calendar";
import { nearbyIn, unpackGuide } from "@/shared/rules/guide";
import { airedAmong } from "@/shared/rules/progress";
import { scheduleOf } from "@/shared/rules/schedule";
import { worldForEachTest } from "../support/each-test";
import { followRecord, seedShow } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const season = async (number, id = 1) => (await guest.get(`/tv/${id}/seasons/${number}`)).episodes;
const outline = (tz = "UTC") => guest.get(`/tv/1/seasons?tz=${tz}`);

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

test("a show with two episodes a day is on the schedule for the whole week", async () => {
  await world.import(
    "episodes",
    Array.from({ length: 40 }, (_, at) => ({
      show: "Soap",
      season: 1,
      number: at + 1,
      airsAt: `${addDays("2027-01-05", Math.floor(at / 2))}T${19 + (at % 2)}:00:00Z`,
    })),
  );
  const player = await world.signIn("Ann");
  await player.put("/watchlist-items", { records: [followRecord(1)] });
  const now = world.ctx.now();
  const [served] = (await player.get("/tv/schedule")).shows;
  const [{ guide }] = (await player.post("/tv/guides", { shows: [{ id: 1 }] })).shows;
  for (const nearby of [served.nearby, nearbyIn(unpackGuide(guide), now)]) {
    const sections = scheduleOf([{ status: null, nearby }], { now, timeZone: "UTC" }).map(({ section }) => section);
    expect(sections).toEqual(["today", "today", ...Array(12).fill("thisWeek"), "later", "later"]);
  }
});

test("Airing next starts with the viewer's evening, however many shows aired earlier or have only a date", async () => {
  const many = (name, airDate, airTime) =>
    Array.from({ length: 60 }, (_, at) => `${name} ${at},1,1,${airDate},${airTime},Europe/Berlin`);
  const lines = [
    ...many("Yesterday", "2027-01-04", "20:15"),
    ...many("Morning", "2027-01-05", "08:00"),
    ...many("Dated", "2027-01-05", ""),
    ...many("Tomorrow", "2027-01-06", "20:15"),
    "Late,1,1,2027-01-05,22:15,Europe/Berlin",
    "Prime,1,1,2027-01-05,20:15,Europe/Berlin",
  ];
  await world.import("episodes", ["show,season,number,airDate,airTime,timeZone", ...lines].join("\n"));
  const firstThree = async (zone) =>
    (await guest.get(`/tv/airing?tz=${zone}`)).shows.slice(0, 3).map(({ show }) => show.name.split(" ")[0]);
  world.at("2027-01-05T15:10Z");
  expect(await firstThree("Europe/Berlin")).toEqual(["Prime", "Late", "Dated"]);
  expect(await firstThree("Asia/Tokyo")).toEqual(["Prime", "Late", "Tomorrow"]);
});

describe("episode lists for a device", () => {
  test("only a list that changed is sent again", async () => {
    const { id, episodes } = await seedShow(world);
    await world.import("episodes", [{ show: "Other", season: 1, number: 1 }]);
    await world.import("titles", [{ name: "A Film" }]);
    const player = await world.signIn("Ann");
    const ask = async (shows) =>
      (await player.post("/tv/guides", { shows })).shows.sort((a, b) => a.show.id - b.show.id);

    const first = await ask([1, 2, 3, 99].map((id) => ({ id })));
    expect(first.map(({ show }) => show.name)).toEqual(["The Long Thaw", "Other"]);
    const listed = (await season(2, id))[2];
    const kept = unpackGuide(first[0].guide).episodes.get(listed.id);
    expect({ ...kept, airsAt: new Date(kept.airsAt).toISOString() }).toEqual(listed);

    const held = first.map(({ show, revision }) => ({ id: show.id, revision }));
    expect((await ask(held)).map(({ guide }) => guide)).toEqual([null, null]);
    await world.import("episodes", episodes.slice(0, -1), "replace=true");
    expect((await ask(held)).map(({ guide }) => guide?.episodes.length)).toEqual([6, undefined]);
  });

  test("a title's page knows what has aired as well as the whole list does", async () => {
    const { id } = await seedShow(world);
    const more = (season, number, airDate) => ({ showId: "thaw", show: "x", season, number, airDate });
    const later = Array.from({ length: 20 }, (_, at) => more(3, at + 1, addDays("2027-06-01", at)));
    await world.import("episodes", [more(1, 4, "TBA"), ...later, more(4, 1, "TBA")]);
    const player = await world.signIn("Ann");
    const partial = unpackGuide((await guest.get(`/titles/${id}`)).guide);
    const whole = unpackGuide((await player.post("/tv/guides", { shows: [{ id }] })).shows[0].guide);
    const aired = (guide) => airedAmong(guide, guide.regularIds, { now: world.ctx.now(), timeZone: "UTC" });

    expect(partial.episodes.size).toBeLessThan(whole.episodes.size);
    expect((await season(2, id)).every((episode) => partial.episodes.has(episode.id))).toBe(true);
    expect(aired(partial)).toEqual(aired(whole));
    expect(aired(whole)).toHaveLength(6);
  });

  test("too many shows at once are refused", async () => {
    const player = await world.signIn("Ann");
    const shows = Array.from({ length: 5001 }, (_, at) => ({ id: at + 1 }));
    expect(await player.refusal("POST", "/tv/guides", { shows })).toBe("422 invalid");
  });
});
