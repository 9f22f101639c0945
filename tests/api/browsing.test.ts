import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { remembered } from "@/server/base/context";
import { addWeeks } from "@/shared/rules/weekends";
import { worldForEachTest } from "../support/each-test";
import { chart, seedSlate } from "../support/fixtures";
import { translatorFor } from "@/server/base/i18n";
import { LANGUAGES } from "@/shared/rules/languages";

const world = await worldForEachTest();
const { guest, admin } = world;
const names = (titles) => titles.map(({ name }) => name);
const failure = async (kind, content) =>
  (await admin.request("POST", `/admin/import/${kind}`, content)).body.error.message;

describe("Premium", () => {
  const weekend = (back) => addWeeks("2027-01-01", -back);

  test("gates charts before the last four weekends, and analytics, until it lapses", async () => {
    await world.import(
      "charts",
      [0, 1, 3, 4].flatMap((back) => chart({ Nightjar: 1000 * (back + 1) }, { weekend: weekend(back) })),
    );
    const [free, patron] = [await world.signIn("Free"), await world.signIn("Patron")];
    await admin.post("/admin/premium", { address: "patron@example.com", until: "2027-01-06" });
    expect((await guest.get("/charts/weekends")).weekends.map((one) => one.free)).toEqual([true, true, true, false]);
    expect((await guest.get(`/charts?weekend=${weekend(3)}`)).rows).toHaveLength(1);
    expect((await patron.get("/charts/analytics")).titles[0].weeks.map(({ changePct }) => changePct)).toEqual([
      null,
      -20,
      null,
      -50,
    ]);

    const gated = [`/charts?weekend=${weekend(4)}`, "/charts/analytics"];
    // Premium reads first, so a kept reply would leak.
    for (const url of gated) await patron.get(url);
    world.at("2027-01-06T00:00:00Z");
    for (const url of gated)
      for (const viewer of [guest, free, patron]) expect(await viewer.refusal("GET", url)).toBe("403 premium_required");
    expect((await free.patch("/me", { premiumUntil: "2100-01-01T00:00:00Z" })).premiumUntil).toBeNull();
  });

  test("gates trending outside the home region", async () => {
    await world.import("trending", "region,rank,title,kind\nus,2,B,movie\nUSA,1,A,tv\nFrance,1,C,movie");
    const free = await world.signIn("Free");
    expect([
      names((await free.get("/trending")).titles),
      names((await guest.get("/trending?region=FR")).titles),
    ]).toEqual([["A", "B"], ["C"]]);
    expect(await free.refusal("GET", "/trending?region=FR")).toBe("403 premium_required");
    expect(names((await (await world.premium()).get("/trending?region=FR")).titles)).toEqual(["C"]);
  });
});

describe("a title's page", () => {
  const FEEDS = {
    credits:
      "title,person,character,job\nIron Tide,A. Lead,The Captain,\nIron Tide,B. Helm,,Director\nPaper Moons,A. Lead,Herself,",
    ratings:
      "film,criticA,criticAName,criticB,criticBName,criticC,audience\nIron Tide (2027),7.8/10,Index,74%,Fresh,N/A,86%",
    videos: `title,name,type,url\nIron Tide,On set,Behind the Scenes,"data:video/mp4;base64,${btoa("0123456789")}"`,
    awards: "title,award,category,year,result\nIron Tide,Lantern,Score,2028,Won",
    releases: "title,country,date\nIron Tide,Germany,2027-03-04",
    availability:
      "title,region,service,type,url,appUrl\nIron Tide,US,Owl,stream,https://example.com/1,owl://1\nIron Tide,DE,Kino,rent,https://example.com/2,",
    translations: "title,language,name,overview\nIron Tide,de-DE,Eiserne Flut,\nPaper Moons,de,,Monde aus Papier.",
  };

  async function seed() {
    const films = await seedSlate(world);
    await world.import("titles", [
      { name: "Iron Tide", overview: "A storm." },
      { name: "Nightjar", genres: ["Action"] },
    ]);
    for (const [kind, content] of Object.entries(FEEDS)) await world.import(kind, content);
    return films;
  }

  test("shows every feed, and importing them again changes nothing", async () => {
    const { tide } = await seed();
    const page = await guest.get(`/titles/${tide}`);
    expect(page).toMatchObject({
      ratings: { criticA: "7.8/10", criticB: 74, criticBName: "Fresh", criticC: null, audience: 8.6 },
      credits: [
        { person: { name: "A. Lead" }, department: "cast", role: "The Captain" },
        { department: "crew", role: "Director" },
      ],
      videos: [{ type: "behindTheScenes" }],
      awards: [{ award: "Lantern", won: true }],
      releases: [{ country: "DE", date: "2027-03-04", type: "cinema" }],
      offers: [{ service: "Owl", appUrl: "owl://1" }],
      related: [{ name: "Nightjar" }],
    });
    expect(names((await guest.get(`/titles/${page.credits[0].person.id}`)).related)).toEqual([
      "Iron Tide",
      "Paper Moons",
    ]);
    world.at("2027-01-05T13:00:00Z");
    for (const [kind, content] of Object.entries(FEEDS))
      expect(await world.import(kind, content), kind).toMatchObject({
        created: 0,
        changed: 0,
        removed: 0,
        newTitles: [],
      });
  });

  test("serves a video whole or by range", async () => {
    const url = (await guest.get(`/titles/${(await seed()).tide}`)).videos[0].path.slice(4);
    expect(await guest.get(url)).toBe("0123456789");
    expect(await guest.request("GET", url, undefined, { range: "bytes=2-4" })).toMatchObject({
      status: 206,
      body: "234",
    });
  });

  test("has one region's offers replaced without the others'", async () => {
    const { tide } = await seed();
    expect(await world.import("availability", "title,region,service\nIron Tide,US,")).toMatchObject({ removed: 1 });
    expect([
      (await guest.get(`/titles/${tide}`)).offers,
      (await guest.get(`/titles/${tide}?region=de`)).offers,
    ]).toMatchObject([[], [{ service: "Kino" }]]);
  });

  test("comes in the chosen language, with English for each missing field, here and in every other answer", async () => {
    const { tide, moons } = await seed();
    expect(await guest.get(`/titles/${tide}?lang=de`)).toMatchObject({ name: "Eiserne Flut", overview: "A storm." });
    expect(await guest.get(`/titles/${moons}?lang=de`)).toMatchObject({
      name: "Paper Moons",
      overview: "Monde aus Papier.",
    });
    expect(names((await guest.get("/search?q=flut&lang=de")).results)).toEqual(["Eiserne Flut"]);
    expect([
      (await guest.get("/predictions/current?lang=de")).openers[0].name,
      (await guest.get("/predictions/current")).openers[0].name,
    ]).toEqual(["Eiserne Flut", "Iron Tide"]);
  });

  test("keeps its original name in the back office, whatever the organiser's language", async () => {
    const { tide } = await seed();
    expect((await world.admin.get(`/admin/titles/${tide}?lang=de`)).name).toBe("Iron Tide");
  });

  test("is in cinemas from the region's own release, and for a while after its last chart", async () => {
    const { tide, nightjar } = await seed();
    const showing = () =>
      Promise.all(
        [`${tide}`, `${tide}?region=DE`, `${nightjar}`].map(
          async (path) => (await guest.get(`/titles/${path}`)).inCinemas,
        ),
      );
    for (const [day, expected] of [
      ["2027-01-07", [false, false, true]],
      ["2027-01-08", [true, false, true]],
      ["2027-03-04", [false, true, false]],
    ]) {
      world.at(day);
      expect(await showing()).toEqual(expected);
    }
  });

  test("splits revenue into domestic and international", async () => {
    await world.import(
      "charts",
      "weekend,market,name,gross,total,final\n2027-01-01,US,A,10,30,1\n2027-01-01,WW,A,25,100,1",
    );
    expect(await guest.get("/titles/1")).toMatchObject({ domesticUsd: 30, internationalUsd: 70 });
  });
});

test("a remembered query runs once, until content changes", async () => {
  const next = () =>
    remembered(world.ctx, "a draw", () =>
      world.ctx.db.select({ draw: sql`random()` }).from(sql`generate_series(1, 1)`),
    );
  const first = await next();
  expect(await next()).toEqual(first);
  await world.import("titles", "name\nNew");
  expect(await next()).not.toEqual(first);
});

test.each([
  ["availability", "title,region,service,url\nA,US,Owl,javascript:alert(1)", /line 2, column "url"/],
  ["availability", "title,region,service,url,appUrl\nA,US,Owl,https://example.com,intent://x", /column "appUrl"/],
  ["availability", "title,region,service,url\nA,Atlantis,Owl,https://example.com", /country's code/],
  ["ratings", "title,audience\nA,8\nA,7", /also at line 2/],
  ["theaters", "name,lat,lng\nA,95,0", /decimal degrees/],
])("a bad %s row is refused (%#)", async (kind, content, cause) => expect(await failure(kind, content)).toMatch(cause));

test("the lists follow the date", async () => {
  await seedSlate(world);
  await world.import("ratings", "title,audience\nIron Tide,7\nPaper Moons,8");
  const lists = async () => Object.values(await guest.get("/lists")).map(names);
  expect(await lists()).toEqual([
    ["Nightjar"],
    ["Nightjar"],
    ["Paper Moons", "Iron Tide"],
    ["Paper Moons", "Iron Tide"],
  ]);
  world.at("2027-01-06T00:00:00Z");
  expect(await lists()).toMatchObject([
    ["Paper Moons", "Nightjar"],
    ["Nightjar"],
    ["Paper Moons", "Iron Tide"],
    ["Iron Tide"],
  ]);
});

test("Tonight keeps to the mood, the time and what can be streamed now, best first", async () => {
  await world.import("titles", [
    { name: "Short", genres: "Comedy", runtime: 90 },
    { name: "Long", genres: "comedy", runtime: 91 },
    { name: "Rental", genres: "Comedy" },
    { name: "Abroad", genres: "Comedy" },
    { name: "Grim", genres: "Horror" },
    { name: "Soon", genres: "Comedy", releaseDate: "2028-01-07" },
    { name: "Someday", genres: "Comedy", year: 2029 },
  ]);
  await world.import("ratings", "title,audience\nLong,9\nShort,8");
  const offer = (title, changes) => ({
    title,
    region: "US",
    service: "Owl",
    type: "stream",
    url: "https://example.com",
    ...changes,
  });
  await world.import("availability", [
    ...["Long", "Grim", "Soon", "Someday"].map((title) => offer(title)),
    offer("Short", { service: "Lark" }),
    offer("Rental", { type: "rent" }),
    offer("Abroad", { region: "DE" }),
  ]);
  const picks = async (query) => names((await guest.get(`/tonight?mood=funny&${query}`)).picks);
  expect([await picks(""), await picks("minutes=90"), await picks("services=Owl&services=Other")]).toEqual([
    ["Long", "Short"],
    ["Short"],
    ["Long"],
  ]);
  expect(await guest.get("/services")).toEqual({ services: ["Lark", "Owl"] });
});

test("a city is found with its state or country, and its namesakes are offered", async () => {
  await world.import("theaters", "name,lat,lng,city\nRex,48.86,2.35,Paris");
  const search = (city) => guest.request("GET", `/theaters?city=${encodeURIComponent(city)}`);
  const places = {
    "Portland, ME": "Maine US",
    "Cambridge, MA": "Massachusetts US",
    "Paris, TX": "Texas US",
    "Paris, Texas, USA": "Texas US",
    "New York NY": "New York US",
    "Paris France": "Île-de-France FR",
    "London, ON": "Ontario CA",
    "Cambridge UK": "England GB",
  };
  for (const language of LANGUAGES) places[translatorFor(language)("theaters.cityHint")] = "Île-de-France FR";
  for (const [typed, place] of Object.entries(places)) {
    const { city } = (await search(typed)).body;
    expect(`${city?.state} ${city?.country}`, typed).toBe(place);
  }
  expect((await search("Portland")).body.namesakes[0]).toEqual({ name: "Portland", state: "Maine", country: "US" });
  for (const local of ["Roma", "München", "東京"]) expect((await search(local)).status, local).toBe(404);

  await world.import("theaters", "name,lat,lng,city\nAdriano,41.91,12.47,Roma");
  expect(names((await search("Roma")).body.theaters)).toEqual(["Adriano"]);
});

test("theaters are listed nearest first, by point or by city, and the answer is never kept", async () => {
  await world.import(
    "theaters",
    "nom;latitude;longitude;ville\nFar;48,90;2,35;Paris\nNear;48,86;2,35;Paris\nLone Star;33,66;-95,55;\nKino;48,14;11,58;München",
  );
  const { body, headers } = await guest.request("GET", "/theaters?lat=48.85&lng=2.35");
  expect([
    body.theaters.map(({ name, distanceKm }) => [name, Math.round(distanceKm * 10) / 10]),
    headers.get("cache-control"),
  ]).toEqual([
    [
      ["Near", 1.1],
      ["Far", 5.6],
    ],
    "no-store",
  ]);
  const inCity = async (city) => names((await guest.get(`/theaters?city=${encodeURIComponent(city)}`)).theaters);
  expect(await Promise.all(["PARIS", "Paris, US", "Munich", "munchen", "New York"].map(inCity))).toEqual([
    ["Near", "Far"],
    ["Lone Star"],
    ["Kino"],
    ["Kino"],
    [],
  ]);
  expect([await guest.refusal("GET", "/theaters?city=Qqqq"), await guest.refusal("GET", "/theaters?lat=1")]).toEqual([
    "404 not_found",
    "422 invalid",
  ]);
});
