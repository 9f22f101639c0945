import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { Refusal } from "@/server/base/errors";
import { csvGrid } from "@/server/feeds/formats/csv";
import { jsonDocuments } from "@/server/feeds/formats/json-documents";
import { each } from "@/server/feeds/formats/rows";

const documentsOf = async (text) => [...each(await jsonDocuments(null, Buffer.from(text)))].map(({ value }) => value);
const cell = fc.string({ unit: fc.constantFrom(...'aé千😀 ,;"\n'), maxLength: 12 });

test("CSV that spans many chunks reads cell for cell, with the right line numbers", async () => {
  const files = fc.tuple(
    fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 20 }),
    fc.constantFrom(",", ";", "\t"),
    fc.constantFrom("\n", "\r\n"),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(files, async ([pattern, delimiter, newline, quotes]) => {
      const rows = Array.from({ length: 10_000 }, (_, at) => [`row ${at}`, ...pattern[at % pattern.length]]);
      const text = Papa.unparse([["name", "b", "c"], ...rows], { delimiter, newline, quotes });
      const grid = await csvGrid(null, Buffer.from(text), { isKnown: (heading) => heading === "name" });
      const read = [...each(grid.rows)].slice(1);
      expect(JSON.stringify(read.map(({ cells, fault }) => fault ?? cells))).toBe(JSON.stringify(rows));
      expect(read.at(-1).place.line).toBe(text.slice(0, text.indexOf("row 9999")).split("\n").length);
    }),
    { numRuns: 12 },
  );
});

test("a JSON list, or JSON Lines, reads as JSON.parse reads it", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue({ maxDepth: 3 }), { minLength: 2 }), fc.nat(2), async (values, indent) => {
      const rows = JSON.parse(JSON.stringify(values.map((value) => ({ value }))));
      expect(await documentsOf(JSON.stringify(rows, null, indent))).toEqual(rows);
      expect(await documentsOf(rows.map((row) => JSON.stringify(row)).join(["\n", "\r\n\r\n", "\r"][indent]))).toEqual(
        rows,
      );
    }),
  );
});

test("a damaged JSON list is refused exactly when JSON.parse refuses it", async () => {
  const whole = JSON.stringify([{ a: 'x,"]' }, { b: [1, { c: "\\" }] }, {}]);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: whole.length }),
      fc.nat(40),
      fc.constantFrom("", ...',"[]{}\\'),
      async (at, cut, put) => {
        const text = whole.slice(0, at) + put + whole.slice(at + cut);
        const expected = (() => {
          try {
            return JSON.parse(text);
          } catch {
            return null;
          }
        })();
        if (expected) expect(await documentsOf(text)).toEqual(expected);
        else await expect(documentsOf(text)).rejects.toThrow(Refusal);
      },
    ),
    { numRuns: 3000 },
  );
});
