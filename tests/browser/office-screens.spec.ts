import { seriousFaults, unreadableTexts } from "../support/access";
import { button, expect, tab, test, text } from "../support/browser";
import { chart, MONDAY_AFTER, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { pasted } from "../support/office";
import { organiserDevice, paste } from "../support/office-browser";

const FINAL = pasted(
  ["Rank", "LW", "Release", "Gross", "%± LW", "Theaters", "Change", "Average", "Weeks"],
  [1, "-", "Iron Tide", "$50,012,400", "-", "3,900", "-", "$12,824", 1],
  [2, "-", "Paper Moons", "$2,004,100", "-", "2,400", "-", "$8,350", 1],
  [3, 1, "Nightjar", "$15,480,220", "-50%", "3,100", "-120", "$4,994", 2],
  [4, 2, "Smal Hours", "$5,102,900", "-37%", "2,050", "-310", "$2,489", 3],
  [5, 3, "Red Harvest Road", "$2,900,150", "-56%", "1,800", "-640", "$1,611", 4],
);

/** A Monday with something on every screen. */
async function seed(world) {
  const { tide, moons } = await seedSlate(world);
  const show = await seedShow(world);
  await world.import("titles", [{ name: "Glass Orchard", releaseDate: "2027-01-15", wide: true }]);
  const ann = await world.signIn("Ann");
  await ann.put(`/predictions/${WEEKEND}`, picks(tide, { [moons]: 14_500_000 }));
  await ann.post("/requests", { name: "Night Ward" });
  await (await world.signIn("Bob")).post("/reports", { playerId: ann.user.id });
  world.at("2027-01-10T17:10:00Z");
  const estimates = { "Iron Tide": 48e6, "Paper Moons": 20e6, Nightjar: 15e6, "Small Hours": 5e6 };
  await world.import("charts", chart(estimates, { final: false }));
  world.at(MONDAY_AFTER);
  return { film: await world.idOf("Glass Orchard"), show: show.id };
}

async function walk({ device, world }, { fontSize = 16, ...options }, inspect) {
  const { film, show } = await seed(world);
  const page = await organiserDevice({ device, world }, { reducedMotion: "reduce", ...options });
  await (await page.context().newCDPSession(page)).send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
  async function look(landmark) {
    await text(page, landmark).waitFor();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await page.evaluate(() => Promise.allSettled(document.getAnimations().map((one) => one.finished)));
    await inspect(page, String(landmark));
  }
  async function visit(path, landmark) {
    await page.goto(`/profile/office${path}`);
    await look(landmark);
  }
  async function peek(opener, landmark) {
    await button(page, opener).click();
    await look(landmark);
    await page.getByRole("dialog").getByRole("button").first().click();
  }

  await visit("", "Final chart is due");
  for (const [name, landmark] of Object.entries({ Titles: "Coming films", Players: "Bob", Settings: "This game" })) {
    await tab(page, name).click();
    await look(landmark);
  }
  await visit(`/paste/charts?weekend=${WEEKEND}&stage=final`, "Choose a file");
  await paste(page, FINAL);
  await look("2 things to look at");
  await peek(/^Gross means/, "What is “Gross”?");
  await peek("Edit", "Line 3");
  await peek("Options", "Paste something else");
  await button(page, "It is right").click();
  await button(page, "It is Small Hours").click();
  await look("Nothing to look at");
  await visit(`/charts/US/${WEEKEND}`, "$48,000,000");
  await peek(/Nightjar/, "Weekend gross");
  await visit(`/titles/${film}`, "Postpone a week");
  await visit(`/titles/${show}`, "Season 2");
  await peek("Add a season", "Number of episodes");
  await visit(`/titles/${show}/seasons/2`, "E3 · Meltwater");
  await visit("/new/movie", "Its poster comes next");
  await visit("/log", "Made Olive an organiser");
  await world.import("charts", chart({ "Paper Moons": 2e6 }));
  await visit("", "The weekend is held");
}

test.describe.configure({ timeout: 400_000 });

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no serious fault in the back office, ${colorScheme}`, ({ device, world }) =>
    walk({ device, world }, { colorScheme }, async (page, where) => {
      expect.soft(await seriousFaults(page), where).toEqual([]);
    }));
}

test("with text at 200%, the back office stays readable", ({ device, world }) =>
  walk({ device, world }, { fontSize: 32 }, async (page, where) => {
    expect.soft(await page.evaluate(unreadableTexts), where).toEqual([]);
  }));
