import { button, expect, expectTable, part, predict, signedIn, test, text } from "../support/browser";
import { importFile, jsonFiles } from "./data";

test("the weekend of 2023-07-21, from picks to a table of 104, 65 and 0", async ({ device, world }) => {
  world.at("2023-07-20T09:00:00Z");
  await importFile(world, "titles", "releases/wide-2023.csv");
  for (const file of jsonFiles("charts-json").filter((name) => name < "2023-07-15"))
    await importFile(world, "charts", `charts-json/${file}`);
  expect((await world.guest.get("/predictions/current")).openers.map(({ name }) => name)).toEqual([
    "Barbie",
    "Oppenheimer",
  ]);

  const page = await signedIn({ device, world }, "A");
  await predict(page, "Barbie", { Barbie: "150m", Oppenheimer: "50,000,000" });
  await predict(await signedIn({ device, world }, "B"), "Oppenheimer", { Barbie: "110m", Oppenheimer: "$80M" });
  await predict(await signedIn({ device, world }, "C"), "Sound of Freedom");

  world.at("2023-07-24T21:00:00Z");
  await importFile(world, "charts", "charts-json/2023-07-21.json");
  await page.reload();
  await button(page, /Your result/).click();
  await expect(part(page, "line-points")).toHaveText(["50", "43", "11"]);
  await button(page, "See the leaderboard").click();
  await expectTable(page, [
    [1, "A", 104],
    [2, "B", 65],
    [3, "C", 0],
  ]);
});

test("Derry Girls shows its next episode in Berlin and in Tokyo", async ({ device, world }) => {
  world.at("2019-03-06T12:00:00Z");
  await importFile(world, "titles", "shows/tvshows.json", "set=kind=tv");
  await importFile(world, "episodes", "shows/tvshows.json", "rows=seasons.episodes");
  for (const [timezoneId, when] of [
    ["Europe/Berlin", "Tue, Mar 12 · 10:15 PM"],
    ["Asia/Tokyo", "Wed, Mar 13 · 6:15 AM"],
  ]) {
    const page = await device("/search", { timezoneId });
    await page.getByRole("searchbox").fill("derry");
    await text(page, "Derry Girls").click();
    await expect(part(page, "next-episode")).toContainText("S2 E2");
    await expect(part(page, "next-episode")).toContainText(`${when} your time (Tue 9:15 PM London)`);
  }
});

test("a film shows its scores and cast, and Paris its cinemas nearest first", async ({ device, world }) => {
  await importFile(world, "titles", "films/movies-2020s.json");
  await importFile(world, "ratings", "films/scores.csv", "map=criticB=RottenTomatoes&set=criticBName=Rotten Tomatoes");
  await importFile(world, "theaters", "theaters/france.csv", "map=id=ndeg_auto");
  const page = await device(`/title/${await world.idOf("Birdman")}`);
  await expect(part(page, "score")).toHaveText(["92%Rotten Tomatoes"]);
  await page.goto(`/title/${await world.idOf("The Grudge")}`);
  await expect(text(page, "John Cho")).toBeVisible();
  await page.goto("/theaters");
  await page.getByRole("searchbox").fill("Paris");
  await expect(text(page, "Paris · Île-de-France · France")).toBeVisible();
  const distances = (await page.getByText(/^[\d.]+ km · .*Paris/).allInnerTexts()).map(parseFloat);
  expect([distances.length, distances]).toEqual([30, distances.toSorted((a, b) => a - b)]);
});
