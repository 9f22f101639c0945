import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { importOptions } from "@/shared/contracts/imports";
import { previewFeed } from "@/server/feeds/preview";
import { pageOf, readFeed, savedFile, workbookOf, zipOf } from "../support/feed-files";

const FRIDAY = "2025-03-14";
const SET = { set: `weekendStart=${FRIDAY}` };
const CHART = [
  [FRIDAY, 1, "Iron Tide", 22_250_000, -55.5, 3817, 2, 84_300_000],
  [FRIDAY, 2, "Paper Moons", 14_510_415, null, 3250, 1, 14_510_415],
  [FRIDAY, 3, "Nightjar", 7_300_000, -27, 3055, 5, 48_239_370],
];
const FIELDS = ["weekendStart", "rank", "name", "weekendGross", "changePct", "theaters", "weekNo", "totalGross"];
const TABLE = "Film\tGross\nIron Tide\t$22,250,000\nNightjar\t$7,300,000\n";
const read = (content, options) => readFeed("charts", content, options);
const column = async (field, content, options) => (await read(content, options)).records.map((row) => row[field]);
const pasted = savedFile("chart-pasted.txt").toString();

test.each([
  ["a paste", pasted, SET],
  ["a page", savedFile("chart-page.html")],
  ["a report", savedFile("chart-report.csv")],
  ["a workbook", savedFile("chart.xlsx")],
  ["a gzipped page", gzipSync(savedFile("chart-page.html"))],
  ["a zipped report", zipOf({ "a/chart.csv": savedFile("chart-report.csv"), "__MACOSX/a/._chart.csv": "x" })],
  ["a whole page, copied", `Home\nNews\nDomestic 2025 Weekend 11\nMarch 14-16, 2025\n${pasted}Latest News\n© 2025`],
  [
    "a paste whose headings are set on two lines",
    pasted.replace(
      /.*/,
      "\t\tMovie\tGross\t%LW\tTheaters\tTheaters\nChange\tPer\nTheater\tTotal\nGross\tWeekends In\nRelease\tMade\nBy",
    ),
    SET,
  ],
  [
    "a table in a chat",
    `\`\`\`\n${pasted
      .trim()
      .replace("\n", `\n${"---\t".repeat(10)}---\n`)
      .replace(/^|\t|$/gm, " | ")}\n\`\`\`\n`,
    SET,
  ],
])("%s gives the same chart", async (_form, content, options) => {
  const { records, warnings } = await read(content, options);
  expect(records.map((record) => FIELDS.map((field) => record[field]))).toEqual(CHART);
  expect(warnings.filter((warning) => !warning.includes("see below"))).toEqual([]);
});

test("the report names the columns, sums and notes that were not used", async () => {
  expect((await read(pasted, SET)).unusedColumns).toEqual(["LW", "Change", "Average", "Distributor"]);
  expect((await read(savedFile("chart-report.csv"))).skipped.sort()).toEqual([
    'line 6: "Total" is a summary, not a film',
    `line 8: "Notes on this week's chart" is a note`,
    'line 9: "The figure for Paper Moons includes previews." is a note',
  ]);
});

test.each([
  ["changePct", "Film,Gross,Theaters,Change\nA,9000,900,-40%\nB,8000,800,+5%", [-40, 5]],
  ["changePct", "Film,Gross,Theaters,Change\nA,9000,900,-40\nB,8000,800,+5", [undefined, undefined]],
  ["changePct", "Film,Gross,Change\nA,9000,-980\nB,8000,5", [undefined, undefined]],
  ["changePct", "Film,Gross,Change\nA,9000,-40\nB,8000,5", [-40, 5]],
  ["changePct", "Rank,Change,Film,Gross\n1,+2,A,9000\n2,-1,B,8000", [undefined, undefined]],
  ["changePct", "Film,Gross,Change,Theaters,Change\nA,9000,▼ 40%,900,-12\nB,8000,5.5-,800,3", [-40, -5.5]],
  ["weekendGross", "Film,Weekend,Gross\nA,9000,70000\nB,8000,8000", [9000, 8000]],
  ["totalGross", "Film,Weekend,Gross\nA,9000,70000\nB,8000,8000", [70_000, 8000]],
  ["weekendGross", "Weekend,Film,Gross\n11,A,9000\n11,B,8000", [9000, 8000]],
  ["weekNo", "Week,Film,Gross\n11,A,9000\n11,B,8000\n11,C,7000", [undefined, undefined, undefined]],
  ["final", "Film,Gross,Status\nA,9000,Holdover\nB,8000,Opener", [undefined, undefined]],
])("a vague heading is judged by its values: %s in %j", async (field, content, values) => {
  expect(await column(field, content, SET)).toEqual(values);
});

test("a heading that its values do not settle is named, and --map settles it", async () => {
  const file = "Film,Change,Gross,Theaters\nA,-40,9000,900\nB,5,8000,800";
  await expect(read(file, SET)).rejects.toThrow(/"Change" could be the change in gross, in theaters/);
  expect(await column("changePct", file, { ...SET, map: "changePct=Change" })).toEqual([-40, 5]);
  expect((await read(file, { ...SET, map: "changePct=" })).unusedColumns).toEqual(["Change"]);
  await expect(read("Film,Gross,%LW\nA,9000,-0.4\nB,8000,-0.55", SET)).rejects.toThrow(/fractions/);
  await expect(read("Film,Gross,%LW\nA,9000,(0.4)\nB,8000,-55%", SET)).rejects.toThrow(/fractions/);
});

test.each([
  ["March 14-16, 2025", FRIDAY],
  ["Weekend of 14–16 March 2025", FRIDAY],
  ["Fri, Mar 14 - Sun, Mar 16, 2025", FRIDAY],
  ["Weekend ending March 16, 2025", FRIDAY],
  ["Exported 2025-03-21\nWeekend: 2025-03-14", FRIDAY],
  ["07/03/2025 - 09/03/2025", "2025-03-07"],
  ["03/07/2025 - 03/09/2025", "2025-03-07"],
  ["February 28-March 2, 2025", "2025-02-28"],
  ["Dec 30 - Jan 1, 2023", "2022-12-30"],
  ["December 30, 2022-January 1, 2023", "2022-12-30"],
])("the title %j names the weekend", async (title, friday) => {
  expect(await column("weekendStart", `${title}\n${TABLE}`)).toEqual([friday, friday]);
});

test.each(["Weekend\n3/14-3/16/2025", "Weekend Ending\n16/03/2025", "Date\n14 Mar 2025[2]"])(
  "so does the column %j",
  async (cells) => {
    expect(await column("weekendStart", `${cells.replace("\n", ",Film,Gross\n")},A,9000`)).toEqual([FRIDAY]);
  },
);

test("next week's openers, under the chart, are notes", async () => {
  expect(await column("name", `${TABLE}\nOpeners next week - 21 March 2025\nGlass Orchard\n`, SET)).toHaveLength(2);
});

test("each of several charts takes the weekend above it", async () => {
  const rows = [
    ["Film", "Gross"],
    ["Iron Tide", "9000"],
  ];
  const weekends = ["2025-03-07", FRIDAY];
  for (const file of [
    weekends.map((day) => `Weekend of ${day}\nFilm,Gross\nIron Tide,9000\n`).join("\n"),
    weekends.map((day) => `<h2>${day}</h2>${pageOf(rows)}`).join(""),
    workbookOf(Object.fromEntries(weekends.map((day) => [day, rows]))),
  ])
    expect(await column("weekendStart", file)).toEqual(weekends);
});

test.each([
  [savedFile("chart-four-days.csv"), {}, /covers 2025-05-23 to 2025-05-26/],
  [`May 23-26, 2025\n${TABLE}`, {}, /Friday to Sunday/],
  [`March 14-17, 2025\n${TABLE}`, SET, /Friday to Sunday/],
  [`March 12-16, 2025\n${TABLE}`, SET, /Friday to Sunday/],
  [`Holiday weekend, March 14-17\n${TABLE}`, SET, /Friday to Sunday/],
  ['weekend,title,gross\n"March 14-30, 2025",A,9000', {}, /Friday to Sunday/],
  ["weekend,title,gross\n3/14-3/17/2025,A,9000", {}, /Friday to Sunday/],
  ["March 14-16, 2025\ntitle,gross,date\nA,9000,2025-03-07", {}, /names the weekend of 2025-03-14/],
  [TABLE.replace(/.*\n/, ""), SET, /row of headings missing/],
  [`4-day holiday weekend\n${TABLE}`, SET, /Friday to Sunday/],
  [`Weekly Chart for March 14, 2025\n${TABLE}`, {}, /Friday to Sunday/],
  [{ date_from: FRIDAY, date_to: "2025-03-17", chart: [{ title: "A", gross: 9000 }] }, {}, /Friday to Sunday/],
  [`March 7-9, 2025\n${TABLE}`, SET, /names the weekend of 2025-03-07/],
  [`Exported 2025-03-21\n${TABLE}`, {}, /no column for weekendStart/],
  [TABLE.replace("Gross", "Gross (£)"), SET, /no column for weekendGross/],
  [
    workbookOf({
      A: [
        ["Film", "Gross"],
        ["A", [9000, '"£"#,##0']],
      ],
    }),
    SET,
    /"£9000" is not an amount/,
  ],
  [TABLE.replace("\t$22,250,000", ""), SET, /line 2.*weekendGross is required/],
  [pasted.replace(/2\t-\tPaper.*/, (line) => line.replaceAll("\t", " ")), SET, /line 3/],
  [savedFile("chart-page.html").subarray(0, 1100), {}, /cut off/],
  [savedFile("chart.xlsx").subarray(0, 3000), {}, /cannot be unpacked/],
])("a chart is refused with its cause (%#)", (content, options, cause) =>
  expect(read(content, options)).rejects.toThrow(cause),
);

test("a chart is final only once Sunday has ended in New York", async () => {
  const final = { set: [SET.set, "final=true"] };
  await expect(read(TABLE, { ...final, now: "2025-03-17T03:59Z" })).rejects.toThrow(/cannot be final/);
  expect(await column("final", TABLE, { ...final, now: "2025-03-17T04:00Z" })).toEqual([true, true]);
  expect(await column("name", TABLE, { ...SET, now: "2025-03-14T20:00Z" })).toHaveLength(2);
});

test("a bad count or a stray cell is reported, but cells that have shifted are refused", async () => {
  expect(await read(savedFile("chart-bad-cell.csv"))).toMatchObject({
    records: [{ theaters: 3817 }, {}, { theaters: undefined }],
    warnings: [expect.stringMatching(/line 4, column "theaters": "-12".*left unknown/)],
  });
  expect(await read("Film,Gross\nA,9000,see below\nB,8000\n,17000\nSource: studios, by phone\n", SET)).toMatchObject({
    records: [{ weekendGross: 9000 }, { weekendGross: 8000 }],
    warnings: [expect.stringContaining('line 2: "see below"')],
  });
  await expect(read("Film,Gross\nA,9,000", SET)).rejects.toThrow(/more cells/);
});

test("a workbook's chart is found among its sheets, and two versions of it are not added up", async () => {
  const sheet = (gross) => [
    ["Weekend", "Film", "Gross"],
    [[44_268, "d-mmm"], "A", gross],
  ];
  const book = workbookOf(
    { Notes: [["Read me"]], Sunday: sheet(9000), Monday: sheet(9100) },
    { settings: 'date1904="1"' },
  );
  await expect(read(book)).rejects.toThrow(/sheet "Monday", row 2: an earlier sheet.*--rows/);
  expect((await read(book, { rows: "monday" })).records).toMatchObject([{ weekendStart: FRIDAY, weekendGross: 9100 }]);
});

test("a preview shows what is missing or bad, and edits mend it", async () => {
  const file = { name: null, bytes: Buffer.from(pasted.replace("$7,300,000", "lots")) };
  const preview = await previewFeed("charts", file, importOptions.parse({}));
  expect(preview).toMatchObject({ missing: ["weekendStart"], rowCount: 3 });
  expect(preview.columns.slice(4, 7)).toEqual([
    { heading: "%± LW", field: "changePct" },
    { heading: "Theaters", field: "theaters" },
    { heading: "Change", field: null },
  ]);
  expect(preview.rows[2]).toMatchObject({ line: 4, faults: [{ field: "weekendGross", blocking: true }] });
  const mended = { ...SET, edit: "4:weekendGross=$7,300,000", omit: "2" };
  expect(await column("weekendGross", file.bytes, mended)).toEqual([14_510_415, 7_300_000]);
});
