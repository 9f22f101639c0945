import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "@/shared/rules/calendar";
import { steppedPosition } from "@/shared/rules/diary";
import { judge, streakOf } from "@/shared/rules/puzzle";
import { dropIndex, emptyTiers, placeItem, TIERS } from "@/shared/rules/tiers";

const TODAY = "2027-01-05";
/** One letter a day, ending today: Won, Lost, Playing or a dot for a missed date. */
const plays = (days) =>
  [...days].flatMap((letter, at) =>
    letter === "."
      ? []
      : [{ id: addDays(TODAY, at + 1 - days.length), result: { W: "won", L: "lost", P: "playing" }[letter] }],
  );

test.each([
  ["WWWW", 4, 4],
  ["WWW.", 3, 3],
  ["WWWP", 3, 3],
  ["WWWL", 0, 3],
  ["WW..", 0, 2],
  ["WW.W", 1, 2],
  ["WLW", 1, 1],
  ["", 0, 0],
])("after %s the streak is %i and the best %i", (days, current, best) =>
  expect(streakOf(plays(days), TODAY)).toMatchObject({ current, best }),
);

test("the best streak is the longest run of wins", () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."WWL.P") }), (days) => {
      expect(streakOf(plays(days).reverse(), TODAY).best).toBe(
        Math.max(...days.split(/[^W]/).map((run) => run.length)),
      );
    }),
  ));

test("the blur falls from 40 to 0, a repeat is free, and a seventh guess does not count", () => {
  expect([0, 1, 2, 3, 4, 5, 6].map((count) => judge([1, 2, 3, 4, 5, 6].slice(0, count), 9).blur)).toEqual([
    40, 33, 27, 20, 13, 7, 0,
  ]);
  expect(judge([1, 1, 1, 1, 1, 1, 9, 2], 9)).toEqual({ counted: [1, 9], result: "won", blur: 0 });
  expect(judge([1, 2, 3, 4, 5, 6, 9], 9).result).toBe("lost");
});

test("moves never lose or double an item", () =>
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5), fc.constantFrom(...TIERS), fc.integer({ min: -1, max: 6 }))), (moves) => {
      const tiers = moves.reduce((before, [id, tier, index]) => placeItem(before, { id }, tier, index), emptyTiers());
      expect(
        Object.values(tiers)
          .flat()
          .map(({ id }) => id)
          .sort(),
      ).toEqual([...new Set(moves.map(([id]) => id))].sort());
    }),
  ));

test("a drop lands in reading order, on wrapped lines and mirrored", () => {
  const boxes = (...places) => places.map(([x, y]) => ({ x, y, width: 40, height: 60 }));
  const points = [
    { x: 5, y: 30 },
    { x: 45, y: 30 },
    { x: 95, y: 30 },
    { x: 5, y: 95 },
    { x: 95, y: 95 },
  ];
  expect(points.map((point) => dropIndex(boxes([0, 0], [50, 0], [0, 64]), point, false))).toEqual([0, 1, 2, 2, 3]);
  expect(points.map((point) => dropIndex(boxes([50, 0], [0, 0], [50, 64]), point, true))).toEqual([2, 1, 0, 3, 2]);
});

test("a step moves one item past one neighbour", () =>
  expect([
    steppedPosition([1, 2, 3], 2, -1),
    steppedPosition([1, 2, 3], 1, -1),
    steppedPosition([1, 2, 3], 1, 1),
  ]).toEqual([1.5, 0, 4]));
