import { describe, expect, test } from "vitest";
import { contentsOf } from "../support/contents";
import { worldForEachTest } from "../support/each-test";
import { chart } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const rows = async (weekend = "2026-12-18") => (await guest.get(`/charts?weekend=${weekend}`)).rows;
const figures = async (weekend) =>
  (await rows(weekend)).map(({ rank, name, weekendGross }) => `${rank} ${name} ${weekendGross}`);
const failure = async (kind, content, query = "") =>
  (await admin.request("POST", `/admin/import/${kind}?${query}`, content)).body.error;
const PLAIN = "weekendStart,name,weekendGross\n2026-12-18,Amélie,1234567\n2026-12-18,Total Recall,9000\n";
const EXPECTED = ["1 Amélie 1234567", "2 Total Recall 9000"];

describe("a chart", () => {
  test.each([
    [
      "semicolons and European numbers",
      "Weekend;Movie;Gross\r\n18.12.2026;Amélie;1.234.567\r\n18.12.2026;Total Recall;9.000,00\r\n",
    ],
    [
      "tabs, a title, blank rows and a total",
      'Top films, December\n\nDATE\tTITLE\tWeekend Gross ($)\nDec 18, 2026\tAmélie\t"$1,234,567"\n\t\t\n18 December 2026\tTotal Recall\t$9,000\nTotal\t\t$1,243,567\n',
    ],
    ["a byte order mark", `\ufeff${PLAIN}`],
    ["UTF-16", Buffer.from(`\ufeff${PLAIN}`, "utf16le")],
    ["Windows-1252", Buffer.from(PLAIN, "latin1")],
    ["the encoding that it is said to have", Buffer.from(PLAIN.replace("é", "\x8e"), "latin1"), "encoding=macintosh"],
    [
      "JSON Lines",
      '{"date":"2026-12-18","title":"Amélie","gross":1234567}\n\n{"date":"2026-12-18","title":"Total Recall","gross":"9000"}\n',
    ],
    [
      "a JSON wrapper",
      {
        date_from: "2026-12-18",
        chart: [
          { title: "Total Recall", gross: 9000, rank: 0 },
          { title: "Amélie", gross: 1234567 },
          { title: "Reporting: 2", gross: 1243567 },
        ],
      },
    ],
    [
      "--rows, --map and --set",
      {
        data: {
          items: [
            { film: { label: "Amélie" }, usd: 1234567 },
            { film: { label: "Total Recall" }, usd: 9000 },
          ],
        },
      },
      "rows=data.items&map=name=film.label&map=weekendGross=usd&set=weekendStart=2026-12-18",
    ],
  ])("is read from %s", async (_form, content, query) => {
    await world.import("charts", content, query);
    expect(await figures()).toEqual(EXPECTED);
    expect(await world.import("charts", PLAIN)).toMatchObject({ created: 0, changed: 0, unchanged: 2, newTitles: [] });
  });

  test.each([
    [`${PLAIN}\n2026-12-18,"Two\nlines",5\n2026-12-18,Bad,lots`, /line 7, column "weekendGross": "lots"/],
    [`${PLAIN}2026-12-18,Unquoted,1,234`, /line 4: it has more cells/],
    [`${PLAIN}2026-12-18,"Cut off`, /line 4: the file ends within/],
    [PLAIN.replaceAll("12-18", "12-19"), /not a Friday/],
    [PLAIN.replaceAll("2026-12-18", "03/04/2026"), /--date-order/],
    [PLAIN.replace("weekendGross", "takings"), /no column for weekendGross.*takings/],
    ["weekend,name,gross,total\n2026-12-18,A,900,900\n2026-12-18,B,8", /line 3: the file ends within this row/],
    ["weekend,id,name,gross\n2026-12-18,1,A,5\n2026-12-18,1,B,6", /line 3: id "1" is also at line 2/],
    ['[{"name": "A"', /not valid JSON/],
    ["weekend,name,gross\n", /no rows/],
  ])("with a fault stores nothing, and names the cause (%#)", async (content, cause) => {
    const before = await contentsOf(world);
    expect((await failure("charts", content)).message).toMatch(cause);
    expect(await contentsOf(world)).toEqual(before);
  });

  test("in a dry run stores nothing", async () => {
    const before = await contentsOf(world);
    expect(await world.import("charts", PLAIN, "dryRun=true")).toMatchObject({ dryRun: true, created: 2 });
    expect(await contentsOf(world)).toEqual(before);
  });

  test("is an estimate unless it says otherwise, and replaces only its own market", async () => {
    await world.import("charts", PLAIN, "set=market=worldwide&set=final=true");
    await world.import("charts", PLAIN);
    await world.import("charts", chart({ Amélie: 5e9 }, { weekend: "2026-12-18", final: false }), "replace=true");
    expect(await guest.get("/charts")).toMatchObject({ final: false, rows: [{ weekendGross: 5e9 }] });
    expect(await guest.get("/charts?market=WW")).toMatchObject({ final: true, rows: [{}, {}] });
  });

  test("derives ranks, weeks and changes, in whatever order charts arrive", async () => {
    await world.import("charts", chart({ A: 600, B: 600, C: 100 }, { weekend: "2026-12-18" }));
    await world.import("charts", chart({ A: 1000 }, { weekend: "2026-12-11" }));
    expect((await rows()).map(({ rank, weekNo, changePct }) => [rank, weekNo, changePct])).toEqual([
      [1, 2, -40],
      [1, 1, null],
      [3, 1, null],
    ]);
  });

  test("matches names loosely, cut-off ones too, and prefers the slate to an old namesake", async () => {
    await world.import("titles", [
      { name: "Léon: The Return", year: 1994 },
      { name: "Léon: The Return", releaseDate: "2026-12-18", wide: true },
      { name: "A Very Long Engagement Party", releaseDate: "2026-12-16", wide: true },
    ]);
    expect(
      (await world.import("charts", chart({ "LEON the return": 9, "A Very Long Eng…": 5 }, { weekend: "2026-12-18" })))
        .newTitles,
    ).toEqual([]);
    expect((await rows()).map((row) => row.titleId)).toEqual([2, 3]);
  });

  test("keeps two films of one name apart, week after week", async () => {
    const twins =
      "weekend,name,gross,total\n2026-12-11,Twin,50,9000\n2026-12-11,Twin,40,40\n2026-12-18,Twin,30,70\n2026-12-18,Twin,20,9100";
    expect((await world.import("charts", twins)).warnings[0]).toMatch(/line 2 and line 3/);
    expect((await rows()).map((row) => row.titleId)).toEqual([2, 1]);
    expect(await world.import("charts", twins)).toMatchObject({ unchanged: 4 });
  });
});

describe("titles", () => {
  test("a film and a show may share a key, and a missing column leaves its values", async () => {
    await world.import(
      "titles",
      "id,kind,name,overview,genres\n139,movie,Girls,A film,Drama|Comedy\n139,tv,Girls,A show,",
    );
    expect(await world.import("titles", "id,name,runtime,genres\n139,Girls Trip,1h 40m,")).toMatchObject({
      changed: 1,
    });
    expect(await guest.get("/titles/1")).toMatchObject({
      name: "Girls Trip",
      overview: "A film",
      runtime: 100,
      genres: [],
    });
    expect(await guest.get("/titles/2")).toMatchObject({ name: "Girls", kind: "tv" });
  });

  test("differing rows never become one title, and a second import changes nothing", async () => {
    const file = "name,year,overview\nSwan Song,2021,A hairdresser\nSwan Song,2021,A clone\nSwan Song,2021,A clone";
    expect(await world.import("titles", file)).toMatchObject({
      created: 2,
      skipped: [expect.stringContaining("line 4")],
      warnings: [expect.stringContaining("line 2 and line 3")],
    });
    expect(await world.import("titles", file)).toMatchObject({ created: 0, changed: 0, unchanged: 2 });
    expect((await failure("titles", "name,runtime\nSwan Song,90")).message).toMatch(/could be #1 or #2/);
  });

  test("a spreadsheet's total row and decimal keys make no new titles", async () => {
    await world.import("titles", "name,id,theaters\nNightjar,101,900");
    expect(await world.import("titles", "name,id,theaters\nNightjar,101.0,900.0\nTotal,,900")).toMatchObject({
      created: 0,
      unchanged: 1,
      skipped: ["line 3: it is a total"],
    });
  });

  test("search ignores case, accents and punctuation, in any script", async () => {
    await world.import(
      "titles",
      ["Spider-Man: Léon", "Spider", "千と千尋の神隠し", "Серия", "100%", "Йод"].map((name) => ({ name })),
    );
    const found = async (q) => (await guest.get(`/search?q=${encodeURIComponent(q)}`)).results.map(({ name }) => name);
    expect(await Promise.all(["SPIDER", "man leon", "千尋", "сери", "%", ""].map(found))).toEqual([
      ["Spider", "Spider-Man: Léon"],
      ["Spider-Man: Léon"],
      ["千と千尋の神隠し"],
      ["Серия"],
      [],
      [],
    ]);
  });
});

test("another script in an old encoding is refused until that is named, and never stored garbled", async () => {
  const cyrillic = Buffer.concat([Buffer.from("name\n"), Buffer.from("c1f0e0f2", "hex")]);
  await expect(world.import("titles", cyrillic)).rejects.toThrow("--encoding windows-1251");
  await world.import("titles", cyrillic, "encoding=windows-1251");
  expect(await world.query("select name from titles")).toEqual([{ name: "Брат" }]);
});
