import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { GuideShelf } from "@/lib/device/guide-shelf";
import { addDays, HOUR_MS } from "@/shared/rules/calendar";
import { airedNews, sittingsOf } from "@/shared/rules/episode-news";
import { outlookOf } from "@/shared/rules/episodes";
import { nearbyIn, seasonsAround, unpackGuide } from "@/shared/rules/guide";
import { caughtUpOrder, showToday, upNextOrder, withProgress } from "@/shared/rules/my-shows";
import { scheduleOf } from "@/shared/rules/schedule";

const VIEWER = { now: new Date("2025-01-15T15:00Z"), timeZone: "America/New_York" };
const [PAST, TODAY, FUTURE] = ["2024-06-01", "2025-01-15", "2025-02-01"];

/** One season whose episodes have these dates. Show 1's ids are 101, 102 and so on. */
function packed(showId, dates, over = false) {
  const first = showId * 100 + 1;
  return {
    over,
    timeZone: null,
    runtime: 40,
    seasons: [{ number: 1, episodeCount: dates.length, year: null, episodeIds: [[first, first + dates.length - 1]] }],
    episodes: dates.map((date, at) => [first + at, 1, at + 1, null, date, null, null, at === 2 ? 65 : null]),
    comingIds: [],
    undatedIds: [],
  };
}

function myShow(id, dates, seen, { over, stopped = false, watchedAt = "2024-12-01T00:00Z" } = {}) {
  const guide = unpackGuide(packed(id, dates, over));
  const marks = new Map(seen.map((number) => String(id * 100 + number)).map((id) => [id, { id, watchedAt }]));
  return withProgress(showToday({ show: { id }, status: null, guide, stopped }, VIEWER), marks);
}

const idsOf = (shows) => shows.map(({ show }) => show.id);

test.each([
  [[], "notStarted", [101, 102, 103], 145],
  [[1], "watching", [102, 103], 105],
  [[2], "watching", [103], 65],
  [[1, 3], "caughtUp", [], 0],
])("with episodes %j watched, a show is %s", (seen, state, leftIds, minutesLeft) =>
  expect(myShow(1, [PAST, PAST, TODAY, FUTURE], seen)).toMatchObject({ state, leftIds, minutesLeft }),
);

test("an undated episode has aired where a later one has, or the show is over", () => {
  expect(myShow(1, [null, PAST, null], []).leftIds).toEqual([101, 102]);
  expect(myShow(1, [null, PAST, null], [], { over: true }).leftIds).toEqual([101, 102, 103]);
});

test("Up next leads with the latest activity, leaves out stopped shows, and holds its order for a finger", () => {
  const shows = [
    myShow(1, [PAST, PAST], [1]),
    myShow(2, [PAST, PAST], [1], { watchedAt: "2025-01-10T00:00Z" }),
    myShow(3, [PAST, TODAY], [1]),
    myShow(4, [PAST, TODAY], [1], { stopped: true }),
    myShow(5, [PAST], [1]),
  ];
  expect(idsOf(upNextOrder(shows))).toEqual([3, 2, 1]);
  expect(idsOf(upNextOrder(shows, [1, 5, 4, 2]))).toEqual([1, 5, 2, 3]);
});

test("caught-up shows that return come before those that are over", () => {
  const shows = [myShow(1, [PAST], [1], { over: true }), myShow(2, [PAST], [1]), myShow(3, [PAST, FUTURE], [1])];
  expect(idsOf(caughtUpOrder(shows, VIEWER))).toEqual([3, 2, 1]);
});

test("the season chips always hold the selected season and the next", () => {
  for (let count = 1; count < 8; count += 1) {
    const seasons = Array.from({ length: count }, (_, number) => ({ number }));
    for (const [at, season] of seasons.entries())
      for (const room of [2, 3])
        expect(seasonsAround(seasons, season, room)).toEqual(expect.arrayContaining(seasons.slice(at, at + 2)));
  }
});

test("the nearby episodes give the same outlook and schedule as all of them", () => {
  const dates = fc.array(fc.option(fc.integer({ min: -20, max: 20 }).map((days) => addDays(TODAY, days))), {
    maxLength: 40,
    size: "max",
  });
  const zones = fc.constantFrom("Pacific/Kiritimati", "Pacific/Pago_Pago", "UTC");
  fc.assert(
    fc.property(dates, zones, fc.nat(23), (all, timeZone, hour) => {
      const viewer = { now: new Date(Date.parse(TODAY) + hour * HOUR_MS), timeZone };
      const guide = unpackGuide(packed(1, all));
      const seen = (nearby) => [outlookOf(nearby, viewer), scheduleOf([{ nearby }], viewer).map(({ drop }) => drop)];
      expect(seen(nearbyIn(guide, viewer.now))).toEqual(seen([...guide.episodes.values()]));
    }),
  );
});

test("every episode is in one message, which never says that it is out before it is", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(96)), (halfHours) => {
      const episodes = halfHours.map((step, id) => {
        const airsAt = new Date(Date.parse(TODAY) + (step * HOUR_MS) / 2).toISOString();
        return { id, season: 1, number: id, airDate: airsAt.slice(0, 10), airsAt };
      });
      const sittings = sittingsOf(episodes, "Europe/Berlin");
      expect(sittings.flatMap((sitting) => sitting.episodes).sort((a, b) => a.id - b.id)).toEqual(episodes);
      for (const sitting of sittings) {
        const waits = sitting.episodes.map(({ airsAt }) => Date.parse(airsAt) - sitting.at);
        expect(airedNews(sitting, sitting.at).count).toBe(waits.filter((wait) => wait === 0).length);
        expect(waits.every((wait) => wait >= 0 && wait <= 3 * HOUR_MS)).toBe(true);
      }
    }),
  );
});

describe("the lists on a device", () => {
  const kept = (id, count) => ({
    show: { id },
    status: null,
    revision: "r",
    guide: packed(id, Array(count).fill(PAST)),
  });
  function storage(texts = new Map()) {
    const written = [];
    return {
      texts,
      written,
      readAll: async () => [...texts],
      write: async (changes) => changes.forEach(([id, text]) => texts.set(id, text) && written.push(id)),
      remove: async (ids) => ids.forEach((id) => texts.delete(id)),
    };
  }

  test("stay within their size by leaving out the longest", async () => {
    const device = storage();
    expect(await new GuideShelf(device, 2000).save([kept(1, 90), kept(2, 5), kept(3, 5)])).toBe(false);
    expect([...device.texts.keys()]).toEqual([2, 3]);
    expect([...device.texts.values()].join("").length).toBeLessThanOrEqual(2000);
  });

  test("are written only when they change, and dropped when unfollowed or damaged", async () => {
    const device = storage();
    await new GuideShelf(device).save([kept(1, 5), kept(2, 5)]);
    device.texts.set(8, '{"version":1,"guide":{}}').set(9, "{cut sho");
    const afterRestart = new GuideShelf(device);
    const [first, ...others] = await afterRestart.load();
    expect([first, ...others]).toEqual([kept(1, 5), kept(2, 5)]);
    expect(await afterRestart.save([first, kept(3, 5)])).toBe(true);
    expect([device.written, [...device.texts.keys()]]).toEqual([
      [1, 2, 3],
      [1, 3],
    ]);
  });
});
