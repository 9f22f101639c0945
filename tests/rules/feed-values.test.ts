import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { date, orderOfColumn, stamp, timeOfDay } from "@/server/feeds/formats/dates";
import { matchEpisodes } from "@/server/feeds/matching/episode-matching";
import * as read from "@/server/feeds/formats/values";

test.each([
  ["money", "$25,655,440", 25_655_440],
  ["money", "1.234.567", 1_234_567],
  ["money", "1 234 567,00 $", 1_234_567],
  ["money", "1234.00", 1234],
  ["money", "5,000,000,000", 5e9],
  ["money", "2.5655440E+07", 25_655_440],
  ["money", "–", null],
  ["percent", "+1,069%", 1069],
  ["percent", "-46.4", -46.4],
  ["percent", "−12,5 %", -12.5],
  ["percent", "n/c", null],
  ["minutes", "1h 42m", 102],
  ["seasonNumber", "Season 3", 3],
  ["text", "None", "None"],
  ["text", "TBA", null],
  ["prose", "<p>Tom &amp; <b>Jerry</b></p><script>x()</script>", "Tom & Jerry"],
  ["prose", "3 < 4", "3 < 4"],
  ["isFinal", "TRUE", true],
  ["list", "Action, Drama", ["Action", "Drama"]],
])("%s reads %j", (reader, cell, value) => expect(read[reader](cell)).toEqual(value));

test.each([
  ["money", "25.6"],
  ["money", "€5,000"],
  ["money", "-5"],
  ["money", "1,23,4"],
  ["money", "2.5E+07"],
  ["count", "3.5"],
  ["isFinal", "maybe"],
  ["image", "javascript:alert(1)"],
])("%s refuses %j", (reader, cell) => expect(() => read[reader](cell)).toThrow(read.BadValue));

test("a date reads back from any usual spelling", () => {
  const spellings = fc.constantFrom(
    ["yyyy-MM-dd"],
    ["yyyy/M/d"],
    ["yyyyMMdd"],
    ["yyyy-MM-dd 00:00:00"],
    ["MMMM d, yyyy"],
    ["d MMM yyyy"],
    ["ccc, MMM d, yyyy"],
    ["dd-MMM-yyyy"],
    ["d-MMM-yy"],
    ["M/d/yyyy", "mdy"],
    ["MM-dd-yy", "mdy"],
    ["dd.MM.yyyy", "dmy"],
  );
  fc.assert(
    fc.property(fc.nat(25_000), spellings, (days, [format, order = null]) => {
      const day = DateTime.utc(1970, 1, 1, { locale: "en" }).plus({ days });
      expect(date(day.toFormat(format), order)).toBe(day.toISODate());
    }),
  );
});

test("day and month order comes from the whole column, and is never guessed", () => {
  expect([["03/04/2026", "25/12/2026"], ["03/04/2026", "12/25/2026"], ["03/04/2026"]].map(orderOfColumn)).toEqual([
    "dmy",
    "mdy",
    null,
  ]);
  expect(() => date("03/04/2026", null)).toThrow("--date-order");
  for (const cell of ["2026-02-30", "March 2026", "46000", "Jan 8"])
    expect(() => date(cell, null)).toThrow(read.BadValue);
});

test("times and instants", () => {
  expect(["21:00", "9 pm", "12:05 AM", "25:30"].map(timeOfDay)).toEqual([1260, 1260, 5, 1530]);
  expect(stamp("2025-01-15T21:00:00-05:00", null).time.toUTC().toISO()).toBe("2025-01-16T02:00:00.000Z");
  expect(() => stamp("2025-01-15 21:00 EST", null)).toThrow(read.BadValue);
});

test("no cell crashes a reader", () => {
  const {
    BadValue,
    UnclearValue: _unclear,
    recognised: _recognised,
    nonZero: _nonZero,
    oneOf: _oneOf,
    yesOrNo: _yesOrNo,
    ...readers
  } = read;
  const cells = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: fc.constantFrom(..."0129.,-/:$%TZ+ ") }));
  fc.assert(
    fc.property(cells, (cell) => {
      for (const reader of [...Object.values(readers), date, stamp, timeOfDay]) {
        try {
          expect(reader(cell, "dmy")).not.toBeNaN();
        } catch (error) {
          expect(error).toBeInstanceOf(BadValue);
        }
      }
    }),
  );
});

test("named episodes without ids keep their identity through any renumbering", () => {
  const names = ["Pilot", "Floe", "Whiteout", "Thaw", "Finale"];
  const listing = (order) => order.map((name, at) => ({ season: 1, number: at + 1, name }));
  fc.assert(
    fc.property(fc.shuffledSubarray(names, { minLength: 5 }), (order) => {
      expect(
        [...matchEpisodes(listing(order), listing(names), false)].filter(([row, stored]) => row.name === stored.name),
      ).toHaveLength(5);
    }),
  );
});

test("a new season's episode does not take over an old one of the same name", () =>
  expect(
    matchEpisodes([{ season: 2, number: 9, name: "Reunion" }], [{ season: 1, number: 9, name: "Reunion" }], false).size,
  ).toBe(0));
