import fs from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { chart } from "../support/fixtures";

const world = await worldForEachTest();
const results = async (typed) => (await world.guest.get(`/search?q=${encodeURIComponent(typed)}`)).results;
const found = async (typed) => (await results(typed)).map(({ name }) => name);
const add = (...names) =>
  world.import(
    "titles",
    names.map((name) => ({ name })),
  );

const EXAMPLES = {
  "The Lord of the Rings: The Two Towers": ["lord rings", "rings lord tow", "lord of the rigs", "lordofthe"],
  "Gilmore Girls": ["girls gilmore", "the gilmore girls", "gilmroe girls", "gilmore g"],
  Oppenheimer: ["opennheimer", "openheimer", "oppenhiemer", "oppenhaimar", "ppenheimer", "openhei"],
  "Harbor Watch II": ["harbor watch 2", "harbor watch two", "ii harbor", "harbor watch ٢"],
  "Harbor Watch": ["harbor watch"],
  "Dune: Part Two": ["dune 2", "dune ii", "dnue 2"],
  "Rocky 5": ["rocky v"],
  "Sœurs de la côte": ["soeurs", "COTE sœurs"],
  "Kırmızı Işık": ["kirmizi", "KIRMIZI isik"],
  カモメの歌: ["かもめ", "ｶﾓﾒ", "歌"],
  기생충: ["기생", "생충"],
  "Łódź, Tromsø & die Straße": ["lodz", "tromso and", "strasse"],
  "Salt and Iron": ["salt & iron"],
  "The Amazing Spider-Man": ["spiderman", "spider man", "amazing spiderm"],
  "Ocean’s Eleven": ["oceans 11", "ocean's", "ocean eleven"],
  "L'Avventura": ["avventura"],
  "E.T. the Extra-Terrestrial": ["et", "e.t."],
  "Blade Runner 2049": ["blade runner 2049", "2049", "runner 20"],
  Брат: ["брат", "брад"],
  $: ["$"],
};

test("finds a title however its name is typed", async () => {
  await add(...Object.keys(EXAMPLES));
  for (const [name, ways] of Object.entries(EXAMPLES))
    for (const typed of ways) expect.soft((await found(typed))[0], typed).toBe(name);
  for (const typed of ["lord girls", "harbor watch 3", "zzzzzz", "%", "_", "\\", "' or 1=1 --", " ", "x ".repeat(100)])
    expect.soft(await found(typed), typed).toEqual([]);
});

test("forgives a typo only where nothing matches exactly", async () => {
  await add("Dune", "June");
  expect(await found("dune")).toEqual(["Dune"]);
  expect(await found("tune")).toHaveLength(2);
});

test("a year narrows the search, or is part of the name", async () => {
  await add("Undertow (1984)", "Undertow (2021)", "Undertow Rising (1984)", "Wonder Woman 1984 (2020)");
  expect(await results("undertow")).toMatchObject([{ year: 2021 }, { year: 1984 }, { name: "Undertow Rising" }]);
  for (const typed of ["undertow 1984", "Undertow (1984)", "1984 undertow"])
    expect(await results(typed)).toMatchObject([{ name: "Undertow", year: 1984 }, { name: "Undertow Rising" }]);
  expect(await found("woman 1984")).toEqual(["Wonder Woman 1984"]);
});

test("an exact name comes first, then the better known and more recent, however many match", async () => {
  const crowd = Array.from({ length: 300 }, (_, at) => `Lantern${at % 2 ? " " : ""}a${at} (1990)`);
  await add("The Lantern (1950)", "Lantern Zenith (2026)", "Lantern Zoo (1980)", ...crowd);
  await world.import("charts", chart({ "Lantern Zoo": 90e6 }, { weekend: "1980-06-06" }));
  expect((await found("lantern")).slice(0, 3)).toEqual(["The Lantern", "Lantern Zoo", "Lantern Zenith"]);
  expect((await found("l")).slice(0, 2)).toEqual(["Lantern Zoo", "Lantern Zenith"]);
});

test("follows a new name, a translation and a merge", async () => {
  await world.import("titles", "id,name\n1,Working Title\n2,Stray Copy");
  await world.import("titles", "id,name\n1,Iron Tide");
  await world.import("translations", "titleId,title,language,name\n1,Iron Tide,de,Eiserne Flut");
  await world.admin.post("/admin/link", { stray: "Stray Copy", into: "Iron Tide" });
  expect(await found("working")).toEqual([]);
  for (const typed of ["tide", "flut eiserne", "stray"]) expect(await found(typed)).toEqual(["Iron Tide"]);
});

test("gives what reading every title would give", async () => {
  const word = fc.constantFrom("red", "reed", "read", "ready", "sun", "sunk", "sea", "seal", "moon");
  const names = fc.sample(fc.array(word, { minLength: 1, maxLength: 4 }), 150);
  const titles = names.map((words, at) => ({ id: at, name: `${words.join(" ")} zz`, year: 1900 + ((at * 7) % 120) }));
  await world.import("titles", titles);
  const ranked = titles.toSorted((a, b) => b.year - a.year || b.id - a.id);
  const property = fc.asyncProperty(
    fc.array(word, { maxLength: 2 }),
    word,
    fc.integer({ min: 1, max: 5 }),
    async (whole, last, length) => {
      const start = last.slice(0, length);
      const fits = (words) => whole.every((one) => words.includes(one)) && words.some((one) => one.startsWith(start));
      const expected = ranked.map(({ name }) => name).filter((name) => fits(name.split(" ")));
      fc.pre(expected.length > 0);
      expect(await found([...whole, start].join(" "))).toEqual(expected.slice(0, 30));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test("titles that 0.1.0 stored get their years, and are found and matched by today's folding", async () => {
  await world.admin.post("/admin/restore", fs.readFileSync("tests/released/0.1.0/names.backup"));
  expect((await world.import("episodes", "show,season,number\nNight Ward,3,2")).newTitles).toEqual([]);
  const best = await Promise.all(["soeurs", "harbor 2", "かもめの歌", "ward", "kirmizi"].map(results));
  expect(best.map(([{ name, year }]) => `${name}, ${year}`)).toEqual([
    "Sœurs de la côte, 1984",
    "Glass Harbor II, null",
    "The Lantern, 2024",
    "The Night Ward (2024), 2024",
    "Kırmızı Işık, 2019",
  ]);
  expect((await world.guest.get("/theaters?city=male%20laczki")).theaters).toMatchObject([{ name: "Rex" }]);
});
