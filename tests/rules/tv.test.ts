import fc from "fast-check";
import { expect, test } from "vitest";
import { airsWhen, airsWhenInFull } from "@/lib/i18n/episode-phrases";
import { translatorFor } from "@/server/base/i18n";
import { episodeCode } from "@/shared/episode-wording";
import { formatFor, hourCycleOf } from "@/shared/format";
import { airState, canBeMarked, outlookOf, showStatus } from "@/shared/rules/episodes";
import { fromRuns, toRuns } from "@/shared/rules/id-runs";
import { scheduleOf } from "@/shared/rules/schedule";

const voice = { t: translatorFor("en"), format: formatFor("en") };
const viewer = (now, timeZone = "America/New_York") => ({ now: new Date(now), timeZone });
const episode = (season, number, airDate, airsAt = null) => ({ season, number, airDate, airsAt });
const JANUARY = viewer("2025-01-15T15:00Z");

test.each(["America/Los_Angeles", "Pacific/Auckland"])("a date alone is not shifted in %s", (zone) =>
  expect(airsWhen(episode(1, 1, "2025-03-16"), viewer("2025-03-01T00:00Z", zone), voice)).toBe("Sun, Mar 16"),
);

test("an instant shows in the viewer's zone, with the origin's time where that differs", () => {
  const tonight = { ...episode(1, 1, "2025-01-15", "2025-01-16T02:00Z"), timeZone: "America/New_York" };
  expect(airsWhenInFull(tonight, JANUARY, voice)).toBe("Today · 21:00");
  expect(airsWhenInFull(tonight, { ...JANUARY, timeZone: "Europe/Berlin" }, voice, "New York")).toBe(
    "Thu, Jan 16 · 03:00 your time (Wed 21:00 New York)",
  );
});

test("the instant wins over the listed date", () =>
  expect(airsWhen(episode(1, 1, "2025-01-13", "2025-01-14T05:35Z"), JANUARY, voice)).toBe("Tue, Jan 14 · 00:35"));

test("an instant has aired from that instant, and a date alone from the next day", () => {
  const states = (one, ...moments) => moments.map((now) => airState(one, viewer(now)));
  expect(states(episode(1, 1, null, "2025-01-16T02:00Z"), "2025-01-16T01:59:59Z", "2025-01-16T02:00Z")).toEqual([
    "today",
    "aired",
  ]);
  expect(
    states(
      episode(1, 1, "2025-01-15"),
      "2025-01-15T04:59Z",
      "2025-01-15T05:00Z",
      "2025-01-16T04:59Z",
      "2025-01-16T05:00Z",
    ),
  ).toEqual(["upcoming", "today", "today", "aired"]);
});

test("no date is TBA, and has not aired", () => {
  expect(airState(episode(1, 1, null), JANUARY)).toBe("tba");
  expect(outlookOf([episode(1, 1, null)], JANUARY)).toEqual({ next: null, nextCount: 0, last: null });
});

test("a special is never next, but episode 0 of a season is", () => {
  const specials = [episode(0, 80, "2025-02-01"), episode(3, null, "2025-02-01")];
  expect(outlookOf(specials, JANUARY).next).toBeNull();
  expect(outlookOf([...specials, episode(4, 0, "2025-03-01")], JANUARY).next.number).toBe(0);
});

test.each([[[2, 1]], [[1, 2, 3, 4, 5, 6, 7, 8]]])("of episodes %j on one day, the first is next", (numbers) =>
  expect(
    outlookOf(
      numbers.map((number) => episode(1, number, "2025-02-01")),
      JANUARY,
    ),
  ).toMatchObject({ next: { number: 1 }, nextCount: numbers.length }),
);

test("the next episode does not depend on order, and no regular one comes before it", () => {
  const days = fc.option(fc.integer({ min: 10, max: 20 }).map((day) => `2025-01-${day}`));
  const episodes = fc.uniqueArray(fc.tuple(fc.nat(2), fc.nat(6), days), {
    selector: ([season, number]) => `${season} ${number}`,
  });
  fc.assert(
    fc.property(episodes, (rows) => {
      const all = rows.map((row) => episode(...row));
      const key = (one) => `${one.airDate} ${one.season} ${one.number}`;
      const [expected] = all
        .filter((one) => one.season && one.airDate >= "2025-01-15")
        .map(key)
        .sort();
      const { next } = outlookOf(all, JANUARY);
      expect(next ? key(next) : undefined).toBe(expected);
      expect(outlookOf(all.toReversed(), JANUARY).next).toBe(next);
    }),
  );
});

test("statuses are read as feeds spell them", () =>
  expect(
    ["Returning Series", "Ended", "Canceled", "In Development", "To Be Determined", "Extended"].map(showStatus),
  ).toEqual(["running", "ended", "cancelled", "planned", null, null]));

test("runs keep any list of ids", () =>
  fc.assert(fc.property(fc.array(fc.nat(8)), (ids) => void expect(fromRuns(toRuns(ids))).toEqual(ids))));

test("times follow the device's clock, in any language", () => {
  const nine = (language, hourCycle) => formatFor(language, hourCycle).time("2025-01-16T02:00Z", "America/New_York");
  expect([nine("en", "h23"), nine("de", "h23"), nine("ar", "h23")]).toEqual(["21:00", "21:00", "٢١:٠٠"]);
  expect(nine("en", "h12")).toMatch(/^9:00\sPM$/);
  expect(["en-US", "en-GB", "de-DE", "ar-EG", "fa-IR"].map(hourCycleOf)).toEqual(["h12", "h23", "h23", "h12", "h23"]);
});

test("a season numbered by year has no S", () =>
  expect([2027, 27].map((season) => episodeCode({ season, number: 6 }, voice))).toEqual(["2027 E6", "S27 E6"]));

test("an episode can be marked from its instant, from the start of its date, or if it has no date", () => {
  const canAt = (one, ...moments) => moments.map((now) => canBeMarked(one, viewer(now)));
  const tonight = episode(1, 1, "2025-01-15", "2025-01-16T02:00Z");
  expect(canAt(tonight, "2025-01-16T01:59Z", "2025-01-16T02:00Z")).toEqual([false, true]);
  expect(canAt(episode(1, 1, "2025-01-15"), "2025-01-15T04:59Z", "2025-01-15T05:00Z")).toEqual([false, true]);
  expect(canBeMarked(episode(1, 1, null), JANUARY)).toBe(true);
});

test("the schedule sorts shows into the viewer's days", () => {
  const show = (name, status, ...dates) => ({
    name,
    status,
    nearby: dates.map((date, at) => episode(1, at + 1, date)),
  });
  const shows = [
    show("break", "running", "2024-05-01"),
    show("over", "ended", "2020-01-01"),
    show("weekly", null, "2025-01-13", "2025-01-20", "2025-01-27", "2025-02-03"),
    show("drop", null, "2025-01-15", "2025-01-15"),
  ];
  expect(
    scheduleOf(shows, JANUARY).map(
      ({ section, entry, drop }) => `${section} ${entry.name} ${drop?.episodes.length ?? 0}`,
    ),
  ).toEqual(["justAired weekly 1", "today drop 2", "thisWeek weekly 1", "later weekly 1", "tba break 0"]);
});
