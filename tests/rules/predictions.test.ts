import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isTimeZone, localDate } from "@/shared/rules/calendar";
import { draftOf, reviewDraft } from "@/shared/rules/draft";
import { lockTime } from "@/shared/rules/lock";
import { guessPoints, outcomeOf, totalPoints } from "@/shared/rules/points";
import { placingOf, ranksOf, tallyOf } from "@/shared/rules/ranks";
import { givesHoldovers, guessableIds, openingWeekend } from "@/shared/rules/slate";
import { accuracyOf, median } from "@/shared/rules/statistics";
import { withHouse } from "@/shared/rules/tables";
import { addWeeks, currentWeekend, lastLock, seasonOf, weekendsOfSeason } from "@/shared/rules/weekends";

describe("the lock", () => {
  test.each([
    ["America/New_York", "2025-10-31", "2025-10-31T04:00:00Z"],
    ["America/New_York", "2025-11-07", "2025-11-07T05:00:00Z"],
    ["Asia/Kolkata", "2027-01-08", "2027-01-07T18:30:00Z"],
    ["Pacific/Kiritimati", "2027-01-08", "2027-01-07T10:00:00Z"],
    // Cairo skips this midnight, and Amman had this one twice.
    ["Africa/Cairo", "2025-04-25", "2025-04-24T22:00:00Z"],
    ["Asia/Amman", "2021-10-29", "2021-10-28T21:00:00Z"],
  ])("%s, %s", (zone, weekend, lockAt) => expect(lockTime(weekend, zone)).toEqual(new Date(lockAt)));

  test("is Friday's first instant in any zone, and never after the last lock", () => {
    const zones = fc.constantFrom("Etc/GMT+12", ...Intl.supportedValuesOf("timeZone"));
    fc.assert(
      fc.property(zones, fc.nat(600), (zone, weeks) => {
        const weekend = addWeeks("2020-01-03", weeks);
        const lockAt = lockTime(weekend, zone);
        expect(localDate(lockAt, zone)).toBe(weekend);
        expect(localDate(new Date(+lockAt - 1), zone) < weekend).toBe(true);
        expect(+lockAt).toBeLessThanOrEqual(+lastLock(weekend));
      }),
    );
  });

  test("takes only IANA zones", () =>
    expect(["Europe/Berlin", "-23:00", "Mars/Base", ""].map(isTimeZone)).toEqual([true, false, false, false]));
});

describe("points", () => {
  test.each([
    [40_000_000, 50_000_000, 30],
    [60_000_000, 50_000_000, 30],
    [14_500_000, 20_000_000, 23],
    [19_700_000, 20_000_000, 49],
    [75_000_000, 50_000_000, 0],
    [500_000_000, 33_517, 0],
    [10_000, 0, 0],
  ])("%i against %i", (guess, actual, points) => expect(guessPoints(guess, actual)).toBe(points));

  test("are the nearest whole number to the exact fraction, with halves up", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 5e6 }),
        fc.integer({ min: -110, max: 110 }),
        fc.integer({ min: -1, max: 1 }),
        (unit, halfPercents, nudge) => {
          const actual = unit * 200;
          const guess = actual + unit * halfPercents + nudge;
          const [a, miss] = [BigInt(actual), BigInt(Math.abs(guess - actual))];
          let expected = 50n;
          while (expected > 0n && 2n * (50n * a - 100n * miss) < (2n * expected - 1n) * a) expected -= 1n;
          expect(guessPoints(guess, actual)).toBe(Number(expected));
        },
      ),
    );
  });

  test("titles tied on gross all pay the pick", () => {
    const outcome = outcomeOf([2490, 2490, 2489].map((weekendGross, titleId) => ({ titleId, weekendGross })));
    expect([0, 1, 2].map((pickNo1) => totalPoints({ pickNo1, openings: [] }, outcome))).toEqual([50, 50, 0]);
  });
});

describe("tables", () => {
  const rank = (scores) => scores.map((points) => ranksOf(tallyOf(scores)).get(points));

  test("equal points share a rank", () => expect(rank([90, 80, 80, 70])).toEqual([1, 2, 2, 4]));

  test("a rank is one more than the players ahead", () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(12)),
        (scores) =>
          void expect(rank(scores)).toEqual(scores.map((own) => 1 + scores.filter((other) => other > own).length)),
      ),
    );
  });

  test("a season is the quarter of the Friday", () => {
    expect(["2027-01-01", "2023-03-31", "2023-04-07", "2027-12-31"].map(seasonOf)).toEqual([
      "2027-Q1",
      "2023-Q1",
      "2023-Q2",
      "2027-Q4",
    ]);
    expect(weekendsOfSeason("2027-Q4")).toHaveLength(14);
    expect(weekendsOfSeason("2023-Q2")[0]).toBe("2023-04-07");
  });
});

test("the current round turns over on the player's Monday", () => {
  const now = new Date("2027-01-10T23:30:00Z");
  expect(["UTC", "Europe/Berlin"].map((zone) => currentWeekend(now, zone))).toEqual(["2027-01-08", "2027-01-15"]);
});

test.each([
  ["2027-01-04", false, 600, "2027-01-08"],
  ["2027-01-10", true, null, "2027-01-08"],
  ["2027-01-11", true, 4, "2027-01-15"],
  ["2027-01-08", null, 599, null],
  [null, true, 4000, null],
])("a release on %s (wide %s, %s theaters) opens on %s", (releaseDate, wide, theaters, weekend) =>
  expect(openingWeekend({ releaseDate, wide, theaters })).toBe(weekend),
);

test("a record has a hit rate, a median error and a lean", () => {
  const round = (pickPoints, ...guesses) => ({
    pickPoints,
    openings: guesses.map(([grossUsd, actualUsd]) => ({ grossUsd, actualUsd })),
  });
  expect(accuracyOf([round(50, [120, 100], [90, 100]), round(0, [150, 100], [70, null])])).toEqual({
    hitRate: 0.5,
    medianError: 0.2,
    lean: "high",
  });
  expect(accuracyOf([])).toEqual({ hitRate: null, medianError: null, lean: null });
  expect(median([100, 9, 20, 10])).toBe(15);
});

test("a chart gives holdovers for three weeks", () => {
  expect([1, 3, 4].map((weeks) => givesHoldovers("2027-01-01", addWeeks("2027-01-01", weeks)))).toEqual([
    true,
    true,
    false,
  ]);
});

test.each([
  [2, false, [1, 2]],
  [2, true, [1, 2, 11, 12, 13]],
  [0, true, [11, 12, 13, 14, 15]],
  [6, true, [1, 2, 3, 4, 5, 6]],
])("with %i openers and holdover guesses %s, the films to guess are %j", (count, holdoverGuesses, ids) => {
  const films = (length, from) => Array.from({ length }, (_, at) => ({ id: from + at }));
  expect(guessableIds({ openers: films(count, 1), holdovers: films(10, 11) }, holdoverGuesses)).toEqual(ids);
});

test.each([
  [1, 1, "best", 1],
  [214, 4120, "top", 0.06],
  [2, 4, "top", 0.5],
  [2, 3, "behind", 1 / 3],
  [57, 100, "behind", 0.56],
])("rank %i of %i is told as %s", (rank, total, kind, share) =>
  expect(placingOf(rank, total)).toEqual({ kind, share }),
);

test("the house follows those who equal it, and is left out where its place may be on another page", () => {
  const entries = [{ points: 90 }, { points: 80 }, { points: 70 }];
  function placeOf(points, more) {
    const house = { points };
    return withHouse(entries, house, more).indexOf(house);
  }
  expect([99, 80, 0].map((points) => placeOf(points))).toEqual([0, 2, 3]);
  expect([99, 80, 0].map((points) => placeOf(points, { above: true, below: true }))).toEqual([-1, 2, -1]);
});

describe("the form", () => {
  const guessable = [1, 2, 3, 4, 5, 6];
  const slate = {
    guessable,
    openers: guessable.map((id) => ({ id })),
    holdovers: [{ id: 7 }],
    voids: [{ titleId: 8 }],
  };
  const saved = { pickNo1: 1, openings: [{ titleId: 1, grossUsd: 40_000_000 }] };

  test.each([
    [{ pickNo1: null, amounts: {} }, "pick"],
    [{ pickNo1: 8, amounts: {} }, "pick"],
    [{ pickNo1: 7, amounts: { 1: "40" } }, "amount"],
    [{ pickNo1: 7, amounts: { 1: "1m", 2: "1m", 3: "1m", 4: "1m", 5: "1m", 6: "1m" } }, "tooMany"],
    [{ pickNo1: 7, amounts: { 1: " ", 8: "5m" } }, null],
  ])("%j has the fault %s", (draft, fault) => expect(reviewDraft(draft, slate, null).fault).toBe(fault));

  test("a pick made without seeing the saved prediction keeps its guesses", () => {
    const draft = draftOf(saved, { pickNo1: 7, amounts: {} });
    expect(reviewDraft(draft, slate, saved).picks).toEqual({ ...saved, pickNo1: 7 });
  });

  test("it names the films that have left, and keeps a saved guess that is not void", () => {
    const draft = { pickNo1: 9, amounts: { 1: "1m", 8: "5m", 10: "2m", 11: "" } };
    const kept = { pickNo1: 1, openings: [8, 10].map((titleId) => ({ titleId, grossUsd: 1e6 })) };
    expect(reviewDraft(draft, slate, null).dropped).toEqual([9, 8, 10]);
    expect(reviewDraft(draft, slate, kept).dropped).toEqual([9, 8]);
  });

  test("the same amount spelled another way is not an unsent edit", () => {
    expect(
      ["$40,000,000", "41m", "", "4o"].map(
        (text) => reviewDraft({ pickNo1: 1, amounts: { 1: text } }, slate, saved).differs,
      ),
    ).toEqual([false, true, true, true]);
  });
});
