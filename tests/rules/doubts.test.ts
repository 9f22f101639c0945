import fc from "fast-check";
import { expect, test } from "vitest";
import { describeDoubt, doubtsIn } from "@/shared/rules/doubts";

const ranked = (grosses, extras = {}) =>
  grosses.map((weekendGross, at) => ({ rank: at + 1, weekendGross, ...extras[at + 1] }));
const blamed = (rows) => doubtsIn(rows).map(({ row }) => row.rank);

test.each([
  ["a falling chart", ranked([90, 50, 50, 1]), []],
  ["exactly half of a lower row", ranked([90, 20, 40]), []],
  ["a lost digit", ranked([500, 20, 154, 51]), [2]],
  ["an added digit", ranked([500, 80, 60, 400, 30]), [4]],
  ["two rows that nothing tells apart", ranked([222, 14, 73]), [2, 3]],
  ["a first weekend far under its total", ranked([222, 14, 73], { 2: { weekNo: 1, totalGross: 145 } }), [2]],
  ["a gross above its total", ranked([90, 50], { 1: { totalGross: 90 }, 2: { totalGross: 49 } }), [2]],
  [
    "three times the estimate, and more",
    ranked([90, 61, 9], { 1: { estimate: 30 }, 2: { estimate: 20 }, 3: { estimate: 28 } }),
    [2, 3],
  ],
  ["a figure at which a feed stopped", ranked([90, 50], { 2: { maybeCut: true } }), [2]],
  ["rows with no rank", [{ weekendGross: 1 }, { weekendGross: 90, rank: 0 }], []],
])("%s", (_, rows, ranks) => expect(blamed(rows)).toEqual(ranks));

test("a doubt gives each of its causes", () => {
  const [doubt] = doubtsIn(ranked([50e6, 2_004_100, 15.5e6], { 2: { estimate: 20e6 } }));
  expect(describeDoubt(doubt)).toBe("it ranks above a film with $15,500,000, and its estimate was $20,000,000");
});

test("in any order of rows, every row that breaks the rule is in exactly one doubt, and no other row is", () => {
  const row = fc.record({ rank: fc.integer({ min: 1, max: 8 }), weekendGross: fc.integer({ min: 0, max: 99 }) });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 12 }), (rows) => {
      const clash = (above, below) => above.rank < below.rank && 2 * above.weekendGross < below.weekendGross;
      const breaking = rows.filter((one) => rows.some((other) => clash(one, other) || clash(other, one)));
      const doubted = doubtsIn(rows).flatMap((doubt) => [doubt.row, ...doubt.outOfStep]);
      const places = (some) => some.map((one) => rows.indexOf(one)).sort();
      expect(places(doubted)).toEqual(places(breaking));
    }),
  );
});
