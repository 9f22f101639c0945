import fc from "fast-check";
import { expect, test } from "vitest";
import { entryFrom } from "@/server/game/forecast/house";
import { openerFeatures } from "@/server/game/forecast/openers";
import { fitModel } from "@/server/game/forecast/regression";
import { inOneSeries } from "@/server/game/forecast/series";

test.each([
  ["PAW Patrol: The Mighty Movie", "PAW Patrol: The Movie", true],
  ["Harbor Watch II", "The Harbor Watch", true],
  ["Dune: Part Two", "Dune", true],
  ["Star Courier Vol. 3", "Star Courier 2", true],
  ["Undertow", "Undertow", false],
  ["Saw X", "Sawdust", false],
])("%s follows %s: %s", (name, earlier, expected) => {
  expect(inOneSeries({ name, series: null }, { name: earlier, series: null })).toBe(expected);
});

test("any facts that a feed can store give bounded features", () => {
  const count = fc.option(fc.nat());
  const facts = fc.record({
    name: fc.string(),
    theaters: count,
    runtime: count,
    budget: count,
    certificate: fc.option(fc.string()),
    genres: fc.array(fc.string()),
    limitedRun: fc.option(fc.record({ grossUsd: fc.nat(), theaters: count })),
  });
  const isBounded = (film) => Object.values(openerFeatures(film, undefined)).every((value) => Math.abs(value) < 7);
  fc.assert(fc.property(facts, isBounded));
});

test("the guess goes where most results lie, while the range also allows for flops", async () => {
  const results = [...Array(80).fill(1), ...Array(20).fill(-2)];
  const examples = results.map((logResult) => ({ features: { level: 1 }, logResult, weight: 1 }));
  const model = await fitModel(examples, { guess: {}, centre: {}, miss: {} }, { stiffness: () => 0, scoringMiss: 0.3 });
  expect(model.guess.level).toBeCloseTo(1, 1);
  expect(model.centre.level).toBeCloseTo(0.4);
});

test("the house picks the largest film, and guesses the five largest openers", () => {
  const openers = [1, 2, 3, 4, 5, 6].map((titleId) => ({ titleId, houseUsd: titleId * 1e6 }));
  const holdovers = [{ titleId: 9, houseUsd: 9e6 }];
  const named = ({ pickNo1, openings }) => [pickNo1, openings.map(({ titleId }) => titleId)];
  expect(named(entryFrom({ openers, holdovers }, true))).toEqual([9, [6, 5, 4, 3, 2]]);
  expect(named(entryFrom({ openers: openers.slice(0, 1), holdovers }, true))).toEqual([9, [1, 9]]);
  expect(named(entryFrom({ openers: [], holdovers }))).toEqual([9, []]);
});
