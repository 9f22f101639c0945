import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { feedKind } from "@/shared/contracts/imports";
import { worldForEachTest } from "../support/each-test";
import { anyForm, FORMS, savedAs } from "../support/saved-files";

const world = await worldForEachTest();
const { guest, admin } = world;
const DAY = "2026-12-18";

async function expectReadBack(films, form) {
  const titles = films.map(({ name, theaters }, at) => ({
    name,
    id: `f${at}`,
    releaseDate: DAY,
    wide: true,
    theaters,
  }));
  await world.import("titles", savedAs(titles, form));
  expect(
    await world.query(
      "select name, feed_key as id, release_date::text as \"releaseDate\", wide, theaters from titles where kind = 'movie' order by titles.id",
    ),
  ).toEqual(titles);

  const rows = films.map((film, at) => ({ ...film, id: `f${at}`, weekendStart: DAY, final: true }));
  await world.import("charts", savedAs(rows, form));
  const chart = await guest.get("/charts");
  expect([chart.weekendStart, chart.final]).toEqual([DAY, true]);
  expect(chart.rows.toSorted((a, b) => a.titleId - b.titleId)).toMatchObject(films);

  const episodes = films.map(({ name }, at) => ({
    show: "Noël’s",
    season: 1,
    number: at + 1,
    name,
    airDate: at ? null : DAY,
  }));
  await world.import("episodes", savedAs(episodes, form), "replace=true");
  expect((await guest.get(`/tv/${await world.idOf("Noël’s")}/seasons/1`)).episodes).toMatchObject(
    episodes.map(({ show: _show, ...episode }) => episode),
  );
}

test.each(Object.entries(FORMS).flatMap(([aspect, forms]) => Object.keys(forms).map((name) => [name, aspect])))(
  "releases, charts and episodes saved with %s read clean",
  (name, aspect) =>
    expectReadBack(
      [
        { name: "Amélie’s “Big” Día, Pt. 2", weekendGross: 1_234_567, theaters: 3900 },
        { name: "Total Recall", weekendGross: 1234, theaters: null },
      ],
      { [aspect]: name },
    ),
);

test("any figures, in any mix of those forms, read clean", async () => {
  const film = fc.record({
    name: fc
      .array(fc.constantFrom("Señor", "Œuvre", "São", '"Q"', "1,000", "A;B", "Total", "12/3", "–", "€5"), {
        minLength: 1,
        maxLength: 3,
      })
      .map((words) => `The ${words.join(" ")} Film`),
    weekendGross: fc.integer({ min: 1, max: 2e9 }),
    theaters: fc.option(fc.integer({ min: 1, max: 5000 })),
  });
  await fc.assert(fc.asyncProperty(fc.array(film, { minLength: 3, maxLength: 3 }), anyForm, expectReadBack), {
    numRuns: 30,
  });
});

const SAMPLES = {
  titles: {
    id: "a",
    name: "Nightjar",
    year: 2026,
    releaseDate: DAY,
    theaters: 900,
    wide: "yes",
    genres: "Drama",
    runtime: "1h 5m",
  },
  charts: { weekendStart: DAY, name: "Nightjar", weekendGross: "$9,000", rank: 1, changePct: "-5%", final: 1, days: 3 },
  episodes: {
    show: "Thaw",
    season: 1,
    number: 2,
    name: "Floe",
    airDate: DAY,
    airTime: "21:00",
    timeZone: "UTC",
    airsAt: `${DAY}T21:00Z`,
  },
  credits: { title: "Nightjar", person: "Player One", personId: 4, role: "Lead", department: "cast" },
  ratings: { title: "Nightjar", criticB: "80%", criticBName: "Board", audience: "7.5" },
  videos: { title: "Nightjar", name: "Teaser", url: "https://media.example/a.mp4", type: "trailer" },
  awards: { title: "Nightjar", award: "Prize", year: 2026, won: "yes" },
  releases: { title: "Nightjar", country: "FR", date: DAY, type: "cinema" },
  availability: { title: "Nightjar", region: "US", service: "Reel", url: "https://reel.example/1", type: "rent" },
  trending: { title: "Nightjar", region: "US", rank: 1 },
  translations: { title: "Nightjar", language: "fr", name: "Engoulevent" },
  theaters: { id: 1, name: "Rex", lat: 48.87, lng: 2.35, city: "Paris" },
};

test.each(feedKind.options)(
  "no damage to a %s file crashes the import, and a refused one stores nothing",
  async (kind) => {
    const sample = SAMPLES[kind];
    const texts = fc.constantFrom(
      Papa.unparse([sample, sample]),
      JSON.stringify([sample, sample]),
      `${JSON.stringify(sample)}\n`.repeat(2),
    );
    const debris = fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...'",;\n\\{[-', "99999999999", "").map((text) => Buffer.from(text)),
    );
    const spliced = fc.tuple(texts, fc.nat(500), fc.nat(4), debris).map(([text, place, cut, put]) => {
      const [bytes, at] = [Buffer.from(text), place % text.length];
      return Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]);
    });
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom("\u0000", "\ud800", "a".repeat(499), 2 ** 31, 1e-7, "9".repeat(400), "0000-01-01", "__proto__"),
    );
    const withOddValue = fc
      .tuple(fc.constantFrom(...Object.keys(sample)), odd)
      .map(([field, value]) => Buffer.from(JSON.stringify([{ ...sample, [field]: value }])));
    const lastImport = () => world.query("select imported_at, (select count(*)::int from titles) from feed_imports");
    await world.import(kind, [sample]);
    await fc.assert(
      fc.asyncProperty(fc.oneof(spliced, withOddValue), async (file) => {
        const before = await lastImport();
        const { status, body } = await admin.request("POST", `/admin/import/${kind}`, file);
        expect([200, 422], `${file} ${body.error?.message}`).toContain(status);
        if (status === 422) expect(await lastImport()).toEqual(before);
      }),
      { numRuns: Number(process.env.FUZZ_RUNS ?? 40) },
    );
  },
);

test("the files of one form stay apart", async () => {
  const body = new FormData();
  const overviews = Array.from({ length: 30 }, (_, at) => String(at).repeat(1 + at * 300));
  for (const [at, overview] of overviews.entries())
    body.append("file", new Blob([`name,overview\nFilm ${at},${overview}\n`]), `${at}.csv`);
  await fetch(`${world.url}/api/admin/import/titles`, {
    method: "POST",
    headers: { authorization: "Bearer admin" },
    body,
  });
  expect(await world.query("select overview from titles order by id")).toEqual(
    overviews.map((overview) => ({ overview })),
  );
});
