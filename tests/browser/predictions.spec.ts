import {
  button,
  enterCode,
  expect,
  expectTable,
  guessField,
  part,
  predict,
  signedIn,
  tab,
  test,
  text,
} from "../support/browser";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";

const RESULT = `/play/result/${WEEKEND}`;

test("a guest fills the form, restarts, signs in and loses nothing", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  const page = await device("/play");
  await button(page, "Sign in to submit").click();
  await expect(text(page, /Tap the poster/)).toBeVisible();
  await page.getByRole("radio", { name: "Iron Tide" }).click();
  await guessField(page, "Iron Tide").fill("40.5");
  await guessField(page, "Iron Tide").blur();
  await expect(text(page, "Enter an amount from $10,000 to $500,000,000.")).toBeVisible();
  await button(page, "Use $40.5M").click();
  await page.reload();
  await expect(text(page, "$40,500,000")).toBeVisible();
  await expect(text(page, "Not sent")).toBeVisible();
  await button(page, "Sign in to submit").click();
  await enterCode(page, world, "Ann");
  await button(page, "Submit").click();
  await button(page, /^Stay /).click();
  await expect(text(page, "Saved")).toBeVisible();
  expect((await (await world.signIn("Ann")).get("/predictions/current")).prediction).toMatchObject(
    picks(tide, { [tide]: 40_500_000 }),
  );
});

test("offline, saved picks show and nothing is queued; after a lost reply the app finds what the server holds", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  await predict(page, "Iron Tide", { "Iron Tide": "40m" });
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(text(page, "Offline, showing saved data")).toBeVisible();
  await expect(text(page, "$40,000,000")).toBeVisible();
  await guessField(page, "Iron Tide").fill("45m");
  await expect(button(page, "Submit")).toBeDisabled();
  await expect(text(page, /You are offline/)).toBeVisible();
  await button(page, "Leaderboard").click();
  await expect(text(page, "Leaderboards need a connection")).toBeVisible();
  await button(page, "Back").click();

  await page.unrouteAll();
  await expect(button(page, "Submit")).toBeEnabled();
  await expect(text(page, "Not sent")).toBeVisible();
  await page.route("**/api/predictions/*", async (route) => {
    if (route.request().method() !== "PUT") return route.continue();
    await route.fetch();
    await route.abort("timedout");
  });
  await button(page, "Submit").click();
  await expect(text(page, "Saved")).toBeVisible();
  await expect(text(page, "$45,000,000")).toBeVisible();
});

test("a week with three players in three zones and a league", async ({ device, world }) => {
  await seedSlate(world);
  const ann = await signedIn({ device, world }, "Ann", { timezoneId: "Asia/Tokyo" });
  const bob = await signedIn({ device, world }, "Bob");
  const cat = await signedIn({ device, world }, "Cat");
  await button(cat, /^Time zone/).click();
  await cat.getByRole("searchbox").fill("los ang");
  await button(cat, /^Los Angeles/).click();
  await expect(text(cat, "Predictions lock at midnight, Los Angeles time")).toBeVisible();

  await test.step("picks and a league", async () => {
    await predict(ann, "Iron Tide", { "Iron Tide": "40m", "Paper Moons": "14,5m" });
    await predict(bob, "Nightjar", { "Iron Tide": "50m" });
    await predict(cat, "Nightjar");
    await ann.goto("/play/leagues");
    await button(ann, "Start a league").click();
    await ann.getByRole("textbox", { name: "League name" }).fill("Film Club");
    await button(ann, "Create").click();
    const code = (await part(ann, "invite").innerText()).slice(0, 8);
    await bob.goto(`/play/join/${code}`);
    await button(bob, "Join").click();
    await expect(text(bob, "Owner")).toBeVisible();
    await cat.goto("/play/leagues");
    await button(cat, "Join with a code").click();
    await cat.getByRole("textbox", { name: "Invite code" }).fill(code.toLowerCase());
    await button(cat, "Join").click();
    await expect(text(cat, "3 players")).toBeVisible();
  });

  await test.step("Tokyo locks while Los Angeles still edits, and picks stay hidden until every zone has locked", async () => {
    world.at("2027-01-08T01:00:00Z");
    await Promise.all([ann.goto("/play"), cat.goto("/play"), bob.reload()]);
    await expect(text(ann, "Locked")).toBeVisible();
    await predict(cat, "Iron Tide");
    await tab(bob, "Picks").click();
    await expect(text(bob, /Picks show once every time zone has locked: Fri, Jan 8 at 1:00\sPM/)).toBeVisible();
    world.at("2027-01-08T12:00:00Z");
    await bob.reload();
    await tab(bob, "Picks").click();
    await expect(text(bob, "Paper Moons · $14.5M")).toBeVisible();
  });

  await test.step("estimates", async () => {
    world.at("2027-01-10T18:00:00Z");
    await world.import("charts", chart({ "Iron Tide": 40e6, "Paper Moons": 20e6 }, { final: false }));
    await ann.goto(RESULT);
    await expect(part(ann, "total-points")).toHaveText("123");
    await expect(text(ann, "of 150 points, provisional")).toBeVisible();
  });

  await test.step("the final chart, by a notification that opens the result", async () => {
    await tab(bob, "Home").click();
    world.at(MONDAY_AFTER);
    await world.import("charts", chart({ "Iron Tide": 50e6, "Paper Moons": 20e6 }));
    await expect(text(bob, "You scored 50 points for Jan 8–10.")).toBeVisible({ timeout: 30_000 });
    await button(bob, "Open").click();
    await expect(part(bob, "total-points")).toHaveText("50");
    await button(bob, "See the leaderboard").click();
    await button(bob, "Film Club").click();
    await expectTable(bob, [
      [1, "Ann", 103],
      [2, "Bob", 50],
      [2, "Cat", 50],
    ]);
  });

  await test.step("a correction", async () => {
    await world.import("charts", chart({ "Iron Tide": 40e6, "Paper Moons": 20e6 }));
    await ann.reload();
    await expect(part(ann, "total-points")).toHaveText("123");
    await expect(text(ann, "The chart was corrected from $50,000,000 to $40,000,000.")).toBeVisible();
  });

  await test.step("a deleted account", async () => {
    await tab(ann, "Profile").click();
    await button(ann, "Delete account").click();
    await button(ann, "Delete for good").click();
    await expect(text(ann, "Guest")).toBeVisible();
    await bob.reload();
    await tab(bob, "Season").click();
    await expectTable(bob, [
      [1, "Cat", 50],
      [2, "Bob", 25],
    ]);
  });
});

test("a long table pages on, and my pinned row leads to my neighbours", async ({ device, world }) => {
  const { tide, nightjar } = await seedSlate(world);
  await world.query(
    "insert into users (display_name, time_zone, language, created_at) select 'P' || n, 'UTC', 'en', '2027-01-01' from generate_series(1, 300) n",
  );
  await world.query(
    `insert into predictions select '${WEEKEND}', id, ${tide}, '[]', '${WEEKEND}', 'UTC', '2027-01-05' from users`,
  );
  await (await world.signIn("Ann")).put(`/predictions/${WEEKEND}`, picks(nightjar));
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  const page = await signedIn({ device, world }, "Ann", { viewport: { width: 375, height: 667 } });
  await page.goto("/play/leaderboard");
  await expect(part(page, "my-entry")).toContainText("301");
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(text(page, "P70")).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await part(page, "my-entry").click();
  await expectTable(page, [
    [1, "P297", 50],
    [1, "P298", 50],
    [1, "P299", 50],
    [1, "P300", 50],
    [301, "Ann", 0],
  ]);
  const mine = part(page, "entry").filter({ hasText: "Ann" });
  await expect(mine).toBeInViewport({ ratio: 1 });
  await button(page, "Show higher ranks").click();
  await expect(mine).not.toBeInViewport();
  await part(page, "my-entry").click();
  await expect(mine).toBeInViewport({ ratio: 1 });
});
