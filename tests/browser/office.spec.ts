import fs from "node:fs";
import { button, enterCode, expect, part, test, text } from "../support/browser";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";
import { pasted } from "../support/office";
import { chooseFile, field, organiserDevice, paste } from "../support/office-browser";

const saved = (name) => fs.readFileSync(`tests/files/as-saved/${name}`);
const standings = async (world) => tableOf(await world.guest.get("/leaderboard?period=2027-Q1"));

async function playedWeekend(world) {
  const { tide, moons } = await seedSlate(world);
  await (await world.signIn("Ann")).put(`/predictions/${WEEKEND}`, picks(tide, { [moons]: 14_500_000 }));
  world.at(MONDAY_AFTER);
}

test("an ordinary Monday takes one paste and three taps, the way in included", async ({ device, world }) => {
  await playedWeekend(world);
  const page = await organiserDevice({ device, world });
  await page.evaluate(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
  await button(page, /^Back office/).click();
  await button(page, "Paste the final chart").click();
  await paste(page, saved("chart-pasted.txt").toString());
  await expect(part(page, "preview")).toContainText("1Iron Tide$22,250,000-55.5%");
  await expect(text(page, "Not used: LW, Change, Average, Distributor")).toBeVisible();
  await button(page, "Publish").click();
  await expect(text(page, "1 player scored")).toBeVisible();
  expect([await page.evaluate(() => window.taps), await standings(world)]).toEqual([3, ["1 Ann 100"]]);
});

test("a held weekend is released on the spot, and its chart can be deleted, put back and moved", async ({
  device,
  world,
}) => {
  await playedWeekend(world);
  const [tide, moons] = chart({ "The Tide Film": 50e6, "Paper Moons": 14_500_000 });
  await world.import("charts", [tide, { ...moons, totalGross: 1_450_000 }]);
  const page = await organiserDevice({ device, world });
  await page.goto("/profile/office");
  await button(page, "It is right").click();
  await expect(part(page, "concern")).toHaveCount(1);
  await button(page, "Link").click();
  await button(page, /The Tide Film/).click();
  await button(page.getByRole("dialog"), "Link").click();
  await expect(text(page, "1 player scored")).toBeVisible();
  expect(await standings(world)).toEqual(["1 Ann 100"]);

  await button(page, /Final chart/).click();
  await button(page, "Change the whole chart").click();
  await button(page, "Delete the chart").click();
  await button(page, "Delete").click();
  await expect(text(page, "This weekend has no chart")).toBeVisible();
  expect(await standings(world)).toEqual([]);
  await button(page, "Put it back").click();
  await button(page.getByRole("dialog"), "Put it back").click();
  await expect.poll(() => standings(world)).toEqual(["1 Ann 100"]);
  await button(page, "Change the whole chart").click();
  await button(page, "Move to another weekend").click();
  await button(page, "Move").click();
  await expect(text(page, /has a final chart/)).toBeVisible();
  await field(page, "The weekend's Friday").fill("2026-12-25");
  await button(page, "Move").click();
  await expect(text(page, "Dec 25–27")).toBeVisible();
  expect(await standings(world)).toEqual([]);
});

test("unknown headings are given a meaning once, and pasted markup stays text", async ({ device, world }) => {
  const markup = `Tide <img src=x onerror="document.title='ran'">`;
  const table = pasted(["Picture", "Takings"], [markup, "$9,000,000"], ["Nightjar", "$7,000,000"]);
  const page = await organiserDevice({ device, world });
  await page.goto("/profile/office/charts");
  await button(page, "Paste a chart").click();
  await paste(page, table);
  for (const heading of [/^Takings/, /^Picture/]) {
    await button(page, "Choose its column").click();
    await button(page.getByRole("dialog"), heading).click();
    await expect(button(part(page, "preview"), heading)).toBeVisible();
  }
  await button(page, "Publish").click();
  await button(page, /^Jan 1/).click();
  await expect(text(page, markup)).toBeVisible();
  await button(page, "Paste").click();
  await paste(page, table);
  await expect(text(page, "Changes nothing")).toBeVisible();
  await expect(page.locator("img[src=x]")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(text(page, "Leave without saving?")).toBeVisible();
});

test("a list with no headings, years or release types becomes a slate in one attempt", async ({ device, world }) => {
  const page = await organiserDevice({ device, world });
  await button(page, /^Back office/).click();
  await button(page, "Paste a release calendar").click();
  await paste(page, pasted(["Jan 8", "Iron Tide"], ["Jan 15", "Glass Orchard"]));
  await button(page, "It has no headings").click();
  await button(page, "Not used: Column 1, Column 2").click();
  await button(page, /^Column 1/).click();
  await button(page, "Release date").click();
  await button(page, "Not used: Column 2").waitFor();
  await button(page, "Choose its column").click();
  await button(page, /^Column 2/).click();
  await button(page, "They are in 2027").click();
  await button(page, "They all open wide").click();
  await expect(text(page, /^Openers of Jan 8/)).toBeVisible();

  await page.route("**/admin/publish/**", (route) => route.abort(), { times: 1 });
  await button(page, "Publish").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await button(page, "Publish").click();
  await expect(text(page, "Iron Tide has no poster")).toBeVisible();
  expect((await world.guest.get("/predictions/current")).openers).toMatchObject([{ name: "Iron Tide" }]);
});

test("a film is postponed, and its duplicate is merged into it", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  await world.import("titles", [{ name: "Untitled Ship Project", releaseDate: WEEKEND, wide: true }]);
  const page = await organiserDevice({ device, world });
  await page.goto("/profile/office?tab=titles");
  await button(page, /^Iron Tide/).click();
  await button(page, "Merge a duplicate").click();
  await field(page, "Find the duplicate").fill("untitled");
  await button(page.getByRole("dialog"), /^Untitled Ship Project/).click();
  await button(page, "Merge").click();
  await button(page, "Postpone a week").click();
  await expect(text(page, /It leaves the slate of Jan 8.*opener of Jan 15/)).toBeVisible();
  await button(page, "Save").dblclick();
  await expect(text(page, "Saved.")).toBeVisible();
  const { weeks } = await world.admin.get("/admin/status");
  expect(weeks.slice(1)).toMatchObject([{ openers: [{ name: "Paper Moons" }] }, { openers: [{ id: tide }] }]);
});

test("a spreadsheet is chosen as a file, and a file that is no table is explained", async ({ device, world }) => {
  const page = await organiserDevice({ device, world }, { viewport: { width: 1280, height: 800 } });
  await page.goto("/profile/office/paste/charts");
  await chooseFile(page, "Choose a file", "photo.bin", Buffer.from([0, 159, 146, 150, 0, 1]));
  await button(page, "Paste something else").click();
  await chooseFile(page, "Choose a file", "chart.xlsx", saved("chart.xlsx"));
  await expect(text(page, /This chart is dated Mar 14/)).toBeVisible();
  expect((await part(page, "preview").boundingBox()).width).toBeGreaterThan(700);
  await button(page, "Publish").click();
  await expect(text(page, "Published.")).toBeVisible();
  expect((await world.guest.get("/charts")).rows).toHaveLength(3);
});

test("a player asks for a show, never downloads the back office, and is told when it is added", async ({
  device,
  world,
}) => {
  const ann = await device("/search");
  const fetched = [];
  ann.context().on("request", (request) => fetched.push(request.url()));
  await ann.getByRole("searchbox").or(ann.getByRole("textbox")).fill("Night Ward");
  await button(ann, "Ask for this title").click();
  await enterCode(ann, world, "Ann");
  await button(ann, "Ask for this title").click();
  await expect(text(ann, /You asked for “Night Ward”/)).toBeVisible();
  await ann.goto("/profile/office");
  await expect(button(ann, "Back")).toBeVisible();
  for (const script of fetched.filter((url) => url.endsWith(".js")))
    expect(await (await fetch(script)).text()).not.toMatch(/Paste the final chart/);

  const page = await organiserDevice({ device, world });
  await button(page, /^Back office/).click();
  await button(page, "1 title that players asked for").click();
  await button(page, /^Night Ward/).click();
  await button(page, "Add it as a show").click();
  await field(page, "Time zone").fill("America/New_York");
  await button(page, "Add").click();
  await button(page, "Add a season").click();
  await field(page, "First air date").fill("2027-01-10");
  await field(page, "Air time").fill("9");
  await button(page, "Save").click();
  await expect(text(page, "Enter a time, such as 21:00 or 9pm.")).toBeVisible();
  await field(page, "Air time").fill("9pm");
  await button(page, "Save").click();
  await button(page, /^Season 1/).click();
  await button(page, /^E2/).click();
  await field(page, "Name").fill("Second Shift");
  await button(page, "Save").click();
  await button(page, "Edit the season").click();
  await field(page, "First air date").fill("2027-01-11");
  await button(page, "Save").click();
  await expect(button(page, /^E2/)).toHaveText("E2 · Second ShiftJan 18, 2027, 21:00 New York");

  await ann.goto("/inbox");
  await button(ann, /Night Ward/).click();
  await expect(text(ann, "Second Shift")).toBeVisible();
});
