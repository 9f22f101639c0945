import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Refusal } from "@/server/base/errors";
import { pageOf, readFeed, savedFile, workbookOf, workbookParts, zipOf } from "../support/feed-files";

const MB = 2 ** 20;
const numRuns = Number(process.env.FUZZ_RUNS ?? 300);
const sheetOf = (xml) => zipOf({ ...workbookParts({ A: [] }), "xl/worksheets/0.xml": xml });

/** A zip whose directory gives its first file another size. */
function claimingSize(zip, size) {
  zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
  return zip;
}

test.each([
  ["one row of commas", () => Buffer.alloc(50 * MB, ","), /16,384 columns/],
  ["one endless cell", () => `name\n${"x".repeat(17 * MB)}`, /16 MB in one row/],
  ["one endless JSON row", () => `[{"name": "${"x".repeat(17 * MB)}"}]`, /16 MB in one row/],
  ["JSON with endless keys", () => Array.from({ length: 17_000 }, (_, at) => ({ [`k${at}`]: 1 })), /16,384 columns/],
  ["deep JSON", () => "[".repeat(MB), /32 levels/],
  ["a long JSON list", () => `[${"0,".repeat(2_100_000)}0]`, /2,000,000 rows/],
  ["a deep page", () => "<table><td>".repeat(MB), /nested tags/],
  ["a page of huge spans", () => `<table>${"<tr><td colspan=16000>a".repeat(400)}</table>`, /cells/],
  ["a sheet of far corners", () => sheetOf('<row><c r="XFD1"><v>1</v></c></row>'.repeat(400)), /cells/],
  ["a gzip bomb", () => Buffer.concat(Array(257).fill(gzipSync(Buffer.alloc(MB)))), /once unpacked/],
  ["a zip bomb", () => claimingSize(zipOf({ "a.csv": "name\nA\n" }), 300 * MB), /once unpacked/],
  [
    "a zip that understates its size",
    () => claimingSize(zipOf({ "a.csv": "A\n".repeat(MB) }), 10),
    /cannot be unpacked/,
  ],
])("%s is refused", (_what, make, cause) => expect(readFeed("titles", make())).rejects.toThrow(cause));

describe("a long file lets other work in as it is read", () => {
  const rows = [["name", "year"], ...Array.from({ length: 40_000 }, (_, at) => [`Film ${at}`, 2000])];
  test.each([
    ["CSV", () => rows.join("\n")],
    ["a page", () => pageOf(rows)],
    ["nested JSON", () => ({ page: 1, results: rows.slice(1).map(([name, year]) => ({ name, year })) })],
  ])("%s", async (_format, make) => {
    let turns = 0;
    const timer = setInterval(() => (turns += 1), 1);
    const { records } = await readFeed("titles", make());
    clearInterval(timer);
    expect([records.length, records.at(-1).name]).toEqual([40_000, "Film 39999"]);
    expect(turns).toBeGreaterThan(0);
  });
});

test("any chart reads back from a page and from a workbook", async () => {
  const word = fc.constantFrom("Señor", "千", "😀", '"Q"', "A&B", "<3", "1,000", "=1+1", "Total");
  const film = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => `The ${words.join(" ")}`),
    weekendGross: fc.integer({ min: 1, max: 2e9 }),
    changePct: fc.integer({ min: -100_000, max: 5_000_000 }).map((thousandths) => thousandths / 1000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(film, { minLength: 1 }), async (films) => {
      const table = (day, change) => [
        ["Date", "Film", "Gross", "Change"],
        ...films.map((one) => [day, one.name, one.weekendGross, change(one.changePct)]),
      ];
      for (const file of [
        pageOf(table("14 March 2025", (change) => `${change}%`)),
        workbookOf({ A: table([45_730, "m/d/yy"], (change) => [change / 100, "0%"]) }),
      ])
        expect((await readFeed("charts", file)).records).toMatchObject(
          films.map((one) => ({ ...one, weekendStart: "2025-03-14" })),
        );
    }),
  );
});

describe("a damaged file is read or refused, and no escape code reaches a message", () => {
  const debris = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom(
        "",
        "\x1b[2J",
        "\\u001b",
        "99999999999",
        "</table>",
        "<table>",
        "null",
        "__proto__",
        ...'<>"&/\t\n,[{-',
      )
      .map((text) => Buffer.from(text)),
  );
  const damage = fc.array(fc.tuple(fc.nat(20_000), fc.nat(8), debris), { minLength: 1, maxLength: 3 });
  const damaged = (whole, cuts) =>
    cuts.reduce((bytes, [place, cut, put]) => {
      const at = place % bytes.length;
      return Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]);
    }, Buffer.from(whole));

  async function expectNoCrash(kind, file) {
    const outcome = await readFeed(kind, file).catch((error) =>
      error instanceof Refusal ? error : Promise.reject(error),
    );
    expect([outcome.message, outcome.warnings, outcome.skipped, outcome.unusedColumns].join()).not.toMatch(
      /(?!\n)\p{Cc}/u,
    );
  }

  test.each([
    ["charts", "chart-page.html"],
    ["charts", "chart-report.csv"],
    ["charts", "chart.xlsx"],
    ["titles", "calendar-pasted.txt"],
    ["titles", "titles-dataset.tsv"],
    ["titles", "catalogue/film.json"],
    ["episodes", "catalogue/season.json"],
    ["availability", "catalogue/providers.json"],
    ["theaters", "cinemas.geojson"],
  ])("%s: %s", (kind, name) =>
    fc.assert(
      fc.asyncProperty(damage, fc.nat(9), (cuts, packing) =>
        expectNoCrash(kind, damaged(packing ? savedFile(name) : gzipSync(savedFile(name)), cuts)),
      ),
      { numRuns },
    ),
  );

  test("inside a workbook", () => {
    const rows = [
      ["Date", "Film", "Gross", "%LW"],
      [[45_730, "m/d/yyyy h:mm"], "A", 9000, [-0.5, "0.0%"]],
    ];
    const parts = workbookParts({ A: rows }, { after: '<mergeCell ref="A2:A3"/>' });
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(parts)), damage, (part, cuts) =>
        expectNoCrash("charts", zipOf({ ...parts, [part]: damaged(parts[part], cuts) })),
      ),
      { numRuns },
    );
  });
});
