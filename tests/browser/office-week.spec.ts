import { test as base, button, enterCode, expect, expectTable, guessField, part, tab, text } from "../support/browser";
import { pasted, picture } from "../support/office";
import { chooseFile, field, paste } from "../support/office-browser";
import { serveFrom } from "../support/served-week";

const CALENDAR = pasted(
  ["Release Date", "Movie", "Distributor"],
  ["January 2027", "", ""],
  ["January 8", "Iron Tide (Wide)", "North Pictures"],
  ["", "Paper Moons (Wide)", "Lantern Films"],
  ["", "Small Hours (Expands Wide)", "North Pictures"],
  ["January 15", "Glass Orchard (Wide)", "North Pictures"],
);
const chart = (grosses) =>
  pasted(["Rank", "Release", "Gross"], ...Object.entries(grosses).map((row, at) => [at + 1, ...row]));

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async world({}, provide) {
    const world = await serveFrom("2027-01-05T12:00:00Z");
    await provide(world);
    await world.stop();
  },
});

test("an organiser takes an empty server through a whole week, with only the printed link", async ({
  device,
  world,
}) => {
  test.slow();
  const olive = await device(/http\S+\/organise\/\S+/.exec(world.output)[0]);
  let ann;

  async function join(invite, name, pick, guesses) {
    const page = await device(invite);
    await button(page, "Sign in").click();
    await enterCode(page, world, name);
    await tab(page, "Play").click();
    await page.getByRole("radio", { name: pick, exact: true }).click();
    for (const [film, typed] of Object.entries(guesses)) await guessField(page, film).fill(typed);
    await button(page, "Submit").click();
    await page.getByRole("dialog").getByRole("textbox").fill(name);
    await button(page, "Save").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    return page;
  }
  async function expectTables(weekly, season) {
    await ann.goto("/play/leaderboard?period=2027-01-08");
    await expectTable(ann, weekly);
    const answered = ann.waitForResponse(/leaderboard\?.*period=2027-Q1/);
    await tab(ann, "Season").click();
    await answered;
    await expectTable(ann, season);
  }
  async function returnAt(instant) {
    world.at(instant);
    await olive.reload();
  }

  await test.step("Tuesday: a calendar, a poster and two players", async () => {
    await button(olive, "Sign in").click();
    await enterCode(olive, world, "Olive");
    await button(olive, "Open the back office").click();
    await expect(text(olive, "Set up your game")).toBeVisible();
    await expect(text(olive, /sends no email yet/)).toBeVisible();
    const guest = await device("/play");
    await expect(text(guest, /The slate is not in yet/)).toBeVisible();
    await guest.close();

    await button(olive, "Paste a release calendar").click();
    await paste(olive, CALENDAR);
    await expect(part(olive, "preview")).toContainText("Paper MoonsJan 8, 2027Yes");
    await button(olive, "Publish").click();
    await chooseFile(olive, "Upload a poster for Iron Tide", "poster.png", await picture());
    await expect(text(olive, "Paper Moons, Small Hours have no posters")).toBeVisible();

    await tab(olive, "Settings").click();
    await olive.getByRole("switch", { name: /Sign-up by invite only/ }).click();
    await expect(text(olive, "Replace the invite link")).toBeVisible();
    await tab(olive, "This week").click();
    await button(olive, "Invite players").click();
    const invite = await part(olive, "invite-link").textContent();
    ann = await join(invite, "Ann", "Iron Tide", { "Iron Tide": "40m", "Paper Moons": "14.5m" });
    await expect(ann.getByRole("radio", { name: "Iron Tide" }).locator("img")).toBeVisible();
    await (await join(invite, "Bob", "Paper Moons", { "Paper Moons": "20m", "Small Hours": "5m" })).close();
  });

  await test.step("Sunday: the estimates", async () => {
    await returnAt("2027-01-10T17:10:00Z");
    await button(olive, "Paste the estimates").click();
    await paste(
      olive,
      chart({
        "Iron Tide": "$48,000,000",
        "Paper Moons": "$20,000,000",
        Nightjar: "$15,000,000",
        "Small Hours": "$5,000,000",
      }),
    );
    await expect(text(olive, "Provisional points for 2 players")).toBeVisible();
    await button(olive, "Publish").click();
    await expect(text(olive, /^Published Sun, Jan 10/)).toBeVisible();
    await expectTables(
      [
        [1, "Ann", 106],
        [2, "Bob", 100],
      ],
      [],
    );
  });

  await test.step("Monday: a final with a misspelling and a lost digit", async () => {
    await returnAt("2027-01-11T20:00:00Z");
    await button(olive, "Paste the final chart").click();
    await paste(
      olive,
      chart({
        "Iron Tide": "$50,000,000",
        "Paper Moons": "$2,000,000",
        Nightjar: "$15,480,220",
        "Smal Hours": "$5,000,000",
      }),
    );
    await expect(part(olive, "concern")).toHaveText([
      /^Paper Moons: \$2,000,000\?.*estimate/,
      /^“Smal Hours” matches no film/,
    ]);
    await expect(button(olive, "Publish")).toBeDisabled();
    await button(olive, "It is Small Hours").click();
    await expect(text(olive, "1 thing to look at")).toBeVisible();
    await button(olive, "Edit").click();
    await field(olive, "Weekend gross").fill("20m");
    await button(olive, "Apply").click();
    await expect(text(olive, "Scores 2 players")).toBeVisible();
    await button(olive, "Publish").click();
    await expect(text(olive, "2 players scored")).toBeVisible();
    const table = [
      [1, "Ann", 103],
      [2, "Bob", 100],
    ];
    await expectTables(table, table);
  });

  await test.step("a correction, and a ban", async () => {
    await button(olive, /Final chart/).click();
    await button(olive, /Iron Tide/).click();
    await field(olive, "Weekend gross").fill("64m");
    await button(olive, "Save").click();
    await expect(text(olive, /is rescored for 2 players/)).toBeVisible();
    const table = [
      [1, "Bob", 100],
      [2, "Ann", 86],
    ];
    await expectTables(table, table);

    await button(olive, "Back").click();
    await tab(olive, "Players").click();
    await button(olive, /Bob/).click();
    await button(olive, "Ban").click();
    await button(olive, "Ban Bob").click();
    await expect(text(olive, "Bob is banned")).toBeVisible();
    await expectTables([[1, "Ann", 86]], [[1, "Ann", 86]]);
  });
});
