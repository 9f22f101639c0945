import fc from "fast-check";
import { expect, test } from "vitest";
import { assignedValue, withAssignments } from "@/shared/rules/assignments";
import { withChangedRow, withNewRow, withoutRow } from "@/shared/rules/chart-ranks";
import { latestLockedWeekend, stepsOf, weekendsAround } from "@/shared/rules/checklist";
import { TYPED_VALUES } from "@/shared/rules/typed-values";

const ranked = (grosses) =>
  grosses.map((weekendGross) => ({ weekendGross, rank: 1 + grosses.filter((other) => other > weekendGross).length }));

test("changing, adding or removing a row ranks a chart as its grosses do, ties included", () => {
  const gross = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(fc.array(gross, { minLength: 1, maxLength: 8 }), fc.nat(), gross, (grosses, pick, weekendGross) => {
      const rows = ranked(grosses);
      const at = pick % rows.length;
      expect(withChangedRow(rows, rows[at], { ...rows[at], weekendGross })).toEqual(
        ranked(grosses.with(at, weekendGross)),
      );
      expect(withNewRow(rows, { rank: 0, weekendGross })).toEqual(ranked([...grosses, weekendGross]));
      expect(withoutRow(rows, rows[at])).toEqual(ranked(grosses.toSpliced(at, 1)));
    }),
  );
});

test("a lost digit keeps its rank, whether it or another row is corrected", () => {
  const rows = [22_000, 1400, 7300].map((weekendGross, at) => ({ rank: at + 1, weekendGross }));
  const ranksAfter = (at, weekendGross) =>
    withChangedRow(rows, rows[at], { ...rows[at], weekendGross }).map(({ rank }) => rank);
  expect([ranksAfter(1, 14_000), ranksAfter(2, 7400)]).toEqual([
    [1, 2, 3],
    [1, 2, 3],
  ]);
});

test.each([
  ["2027-01-04T12:00Z", { hasSlate: false }, "due waiting waiting waiting"],
  ["2027-01-05T12:00Z", { hasSlate: false }, "overdue waiting waiting waiting"],
  ["2027-01-05T12:00Z", { hasSlate: false, played: false }, "due waiting waiting waiting"],
  ["2027-01-10T15:59Z", {}, "done waiting waiting waiting"],
  ["2027-01-11T04:59Z", {}, "done due waiting waiting"],
  ["2027-01-11T05:00Z", {}, "done skipped due waiting"],
  ["2027-01-13T12:00Z", { chart: { final: false } }, "done done overdue waiting"],
  ["2027-01-13T12:00Z", { played: false }, "done skipped due waiting"],
  ["2027-01-11T20:00Z", { chart: { final: true }, settlement: "held" }, "done done done overdue"],
  ["2027-01-11T20:00Z", { chart: { final: true }, settlement: "done" }, "done done done done"],
])("at %s, with %j, the steps are: %s", (now, facts, states) => {
  const steps = stepsOf({ weekend: "2027-01-08", hasSlate: true, played: true, ...facts }, new Date(now));
  expect(Object.values(steps).join(" ")).toBe(states);
});

test("the week turns at midnight in New York", () => {
  expect(weekendsAround(new Date("2027-01-11T04:59Z"))).toEqual(["2027-01-01", "2027-01-08", "2027-01-15"]);
  expect(weekendsAround(new Date("2027-01-11T05:00Z"))[0]).toBe("2027-01-08");
  expect(latestLockedWeekend(new Date("2027-01-08T11:59Z"))).toBe("2027-01-01");
  expect(latestLockedWeekend(new Date("2027-01-08T12:00Z"))).toBe("2027-01-08");
});

test.each([
  ["money", "$1,214,510,415", 1_214_510_415],
  ["money", "14.5m", 14_500_000],
  ["money", "2490", 2490],
  ["money", "14.5", undefined],
  ["money", "14,51,0", undefined],
  ["whole", "٣٢٥٠", 3250],
  ["whole", "-3", undefined],
  ["percent", "−55.5%", -55.5],
  ["percent", "+1,200", 1200],
  ["percent", "0", 0],
  ["time", "9pm", "21:00"],
  ["time", "12:35 a.m.", "00:35"],
  ["time", "9", undefined],
  ["time", "24:00", undefined],
  ["date", "2027-02-30", undefined],
  ["zone", "New York", undefined],
])("%s typed as %s is %s", (type, typed, value) => expect(TYPED_VALUES[type](typed)).toBe(value));

test("an option's value is read back whole, whatever it holds", () => {
  fc.assert(
    fc.property(fc.string(), (value) => {
      const list = withAssignments(["name=old", "gone=1", "kept=a=b"], { name: value, gone: null, kept: undefined });
      expect([assignedValue(list, "name"), list.slice(1)]).toEqual([value, ["kept=a=b"]]);
    }),
  );
});
