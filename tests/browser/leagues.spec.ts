import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";

const ROUND = `/predictions/${WEEKEND}`;

test("a league, from its invite to its champion and its table as text", async ({ device, world }) => {
  const { tide, nightjar } = await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann", { permissions: ["clipboard-read", "clipboard-write"] });
  const ann = await world.signIn("Ann");

  await test.step("Enter, pressed twice, starts one league", async () => {
    await page.goto("/play/leagues");
    await button(page, "Start a league").click();
    await page.getByRole("textbox", { name: "League name" }).fill("Film Club");
    await Promise.all([page.keyboard.press("Enter"), page.keyboard.press("Enter")]);
    await expect(text(page, "0 of 1 have entered")).toBeVisible();
    expect((await ann.get("/leagues")).leagues).toHaveLength(1);
  });

  await test.step("the invite names the league, and its newcomer is asked for a name", async () => {
    const guest = await device(`/play/join/${(await ann.get("/leagues")).leagues[0].code}`);
    await expect(text(guest, "You are invited to Film Club")).toBeVisible();
    await button(guest, "Sign in to join").click();
    await enterCode(guest, world, "Bob");
    await button(guest, "Join").click();
    await guest.getByRole("dialog").getByRole("textbox").fill("Bob");
    await button(guest, "Save").click();
    await expect(text(page, "Bob")).toBeVisible();
  });

  await test.step("a friend's entry shows without a reload", async () => {
    await (await world.signIn("Bob")).put(ROUND, picks(nightjar));
    await expect(text(page, "1 of 2 have entered")).toBeVisible();
    await ann.put(ROUND, picks(tide, { [tide]: 5e7 }));
  });

  await test.step("a season that ends this weekend", async () => {
    await button(page, "Set a league season").click();
    await button(page, "4 weeks").click();
    for (let step = 0; step < 3; step += 1)
      await button(page.getByRole("group", { name: "First weekend" }), "Earlier").click();
    await button(page, "Save").click();
    await expect(text(page, "Dec 18, 2026 – Jan 10, 2027")).toBeVisible();
    world.at(MONDAY_AFTER);
    await world.import("charts", chart({ "Iron Tide": 5e7 }));
    await expect(part(page, "champions")).toHaveText("AnnChampion · 100 pts");
  });

  await test.step("a member's weeks beside mine", async () => {
    await button(page, /^Bob/).click();
    await expect(part(page, "week-beside")).toHaveText("Jan 8–10, 2027100Iron Tide0Nightjar");
    await button(page, "Close").click();
  });

  await test.step("the table as text, and a hidden player", async () => {
    await button(page, /^League season/).click();
    await button(page, "Copy the table as text").click();
    await expect(text(page, /^The table is copied/)).toBeVisible();
    expect((await page.evaluate(() => navigator.clipboard.readText())).split("\n")).toEqual([
      "Film Club · Dec 18, 2026 – Jan 10, 2027",
      "1. Ann – 100",
      expect.stringMatching(/^\(The house\) – \d+$/),
      "2. Bob – 0",
    ]);
    await part(page, "entry").last().click();
    await button(page, /^Hide/).click();
    await expect(part(page, "entry")).toHaveCount(1);
  });
});

test("on a quarter's first Sunday, Season steps back and forward again", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put(ROUND, picks(tide));
  world.at("2027-03-30T12:00:00Z");
  await world.import("charts", [
    ...chart({ "Iron Tide": 5e7 }),
    ...chart({ "Iron Tide": 2e6 }, { weekend: "2027-03-26" }),
  ]);
  await ann.put("/predictions/2027-04-02", picks(tide));
  world.at("2027-04-04T18:00:00Z");
  await world.import("charts", chart({ "Iron Tide": 1e6 }, { weekend: "2027-04-02", final: false }));
  const page = await device("/play/leaderboard");
  await tab(page, "Season").click();
  await button(page, "Earlier").click();
  await expect(text(page, "Season 1, 2027")).toBeVisible();
  await button(page, "Later").click();
  await expect(text(page, "Season 2, 2027")).toBeVisible();
});

test("a league's picks open on the server's weekend, whatever the device's clock says", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  const { id } = await (await world.signIn("Ann")).post("/leagues", { name: "Film Club" });
  await page.clock.setSystemTime("2026-11-03T12:00Z");
  await page.goto(`/play/league/${id}`);
  await tab(page, "Picks").click();
  await expect(text(page, "Jan 8–10, 2027")).toBeVisible();
});
