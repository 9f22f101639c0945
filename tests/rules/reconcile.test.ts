import fc from "fast-check";
import { expect, test } from "vitest";
import { listNameOf } from "@/shared/rules/diary";
import { supersedes, withChanges } from "@/shared/rules/merge";
import { streakOf } from "@/shared/rules/puzzle";
import { reconcile } from "@/shared/rules/reconcile";

const GUARDED = { overwritten: ["note"], deleted: ["note"] };
const FIELDS = ["note", "rating", "watchedOn"];
const base = { id: "a", updatedAt: new Date(0).toISOString(), deleted: false, note: "-", rating: "-", watchedOn: "-" };
const history = fc.array(fc.record({ side: fc.constantFrom("mine", "theirs"), field: fc.constantFrom(...FIELDS) }));

test("each field goes to its latest edit on either side, and exactly a note that both changed is reported", () => {
  fc.assert(
    fc.property(history, (edits) => {
      const sides = { mine: base, theirs: base };
      const latest = {};
      for (const [at, { side, field }] of edits.entries()) {
        latest[field] = `${side} ${at}`;
        sides[side] = withChanges(sides[side], { [field]: latest[field] }, new Date((at + 1) * 1000));
      }
      const { record, losses } = reconcile({ ...sides, base }, GUARDED);
      const lostNotes = [sides.mine.note, sides.theirs.note].filter((note) => note !== "-" && note !== record.note);
      expect(record).toMatchObject(latest);
      expect(losses.map((loss) => loss.record.note)).toEqual(lostNotes);
      expect(record === sides.theirs || supersedes(record, sides.theirs)).toBe(true);
    }),
  );
});

test.each([
  ["\u202a", null],
  ["\u200b \u200d", null],
  [" Film \n noir\u202c", "Film noir"],
  ["🎃", "🎃"],
])("a list typed as %j is named %j", (typed, name) => expect(listNameOf(typed)).toBe(name));

test("wins stored for future dates count for no streak", () => {
  const plays = ["2027-01-06", "2027-01-07"].map((id) => ({ id, result: "won" }));
  expect(streakOf(plays, "2027-01-05")).toEqual({ current: 0, best: 0, lastPlayed: null });
});
