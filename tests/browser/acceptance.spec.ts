// Twelve journeys through the main features. Each title states what must hold.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import ar from "@/locales/ar.json";
import { emptyTiers } from "@/shared/rules/tiers";
import { addWeeks } from "@/shared/rules/weekends";
import { button, enterCode, expect, guessField, part, predict, signedIn, tab, test, text } from "../support/browser";
import { chart, CINEMAS, film, MONDAY_AFTER, seedPuzzle, seedSlate, STAMP } from "../support/fixtures";

async function choose(page, opener, name) {
  await button(page, opener).click();
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

async function drag(page, from, to, position) {
  await from.hover();
  const [start, end] = [await from.boundingBox(), await to.boundingBox()];
  await page.mouse.move(start.x + start.width / 2, start.y + start.height / 2);
  await page.mouse.down();
  await page.mouse.move(end.x + position.x, end.y + position.y, { steps: 15 });
  await page.mouse.up();
}

const rankedIn = (page, tier) =>
  part(page, `tier-${tier}`)
    .getByRole("button")
    .evaluateAll((items) => items.map((item) => item.ariaLabel));

async function seedTierList(world) {
  const id = randomUUID();
  const tiers = { ...emptyTiers(), S: [film(2, "Paper Moons")], unranked: [film(1, "Iron Tide")] };
  await (
    await world.premium("Ann")
  ).put("/tierlists", { records: [{ id, name: "Best", kind: "movie", tiers, version: 1, ...STAMP }] });
  return `/diary/tiers/${id}`;
}

test("check 1: an entry with 4.5 stars and a note tops the diary, also after reinstalling", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await choose(page, "Log to Diary", "Nightjar");
  await page.getByRole("radio", { name: "4.5 out of five stars" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Quiet and sharp");
  await button(page, "Back").click();
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await expect(text(page, "Synced")).toBeVisible();

  const reinstalled = await signedIn({ device, world }, "Ann");
  await tab(reinstalled, "Diary").click();
  for (const one of [page, reinstalled]) {
    await expect(part(one, "diary-entry")).toContainText(/Nightjar.*Jan 5, 2027.*Quiet and sharp/);
    await expect(part(one, "diary-entry").getByRole("img", { name: "4.5 out of five stars" })).toBeVisible();
  }
  await drag(page, part(page, "diary-entry"), part(page, "diary-entry"), { x: 5, y: 30 });
  await page.getByText("Delete", { exact: true }).last().click();
  await expect(part(reinstalled, "diary-entry")).toHaveCount(0);
});

test("check 2: six wrong guesses lose, show the full poster and end the streak", async ({ device, world }) => {
  await seedPuzzle(world);
  await (
    await world.signIn("Ann")
  ).put("/streak", { records: [{ id: "2027-01-04", guesses: [1], result: "won", ...STAMP }] });
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/play?game=poster");
  await expect(part(page, "streak")).toHaveText("1streak1best streak");
  for (const at of [1, 2, 3, 4, 5, 6]) {
    await expect(text(page, `Guess ${at} of 6`)).toBeVisible();
    await choose(page, "Guess the film", `Wrong ${at}`);
  }
  await expect(text(page, "You lost")).toBeVisible();
  await page.reload();
  await expect(text(page, "You lost")).toBeVisible();
  await expect(part(page, "streak")).toHaveText("0streak1best streak");
  const { imagePath } = await world.guest.get("/puzzle/2027-01-05?guesses=1");
  await expect(part(page, "puzzle-poster").locator("img")).toHaveAttribute("src", new RegExp(imagePath));
  await expect(button(page, "Guess the film")).toBeHidden();
});

test("check 3: a win after a streak of 3 shows 4, here with a guest's win joining the account", async ({
  device,
  world,
}) => {
  await seedPuzzle(world);
  await (
    await world.signIn("Ann")
  ).put("/streak", {
    records: ["02", "03", "04"].map((day) => ({ id: `2027-01-${day}`, guesses: [1], result: "won", ...STAMP })),
  });
  const guest = await device("/play?game=poster");
  const member = await signedIn({ device, world }, "Ann");
  await member.route("**/api/streak", (route) => route.abort());
  await member.goto("/play?game=poster");
  for (const page of [guest, member]) await choose(page, "Guess the film", "Secret Film");
  await expect(part(member, "streak")).toHaveText("4streak4best streak");
  await expect(part(guest, "streak")).toHaveText("1streak1best streak");
  await guest.goto("/sign-in");
  await enterCode(guest, world, "Ann");
  await guest.goto("/play?game=poster");
  await expect(part(guest, "streak")).toHaveText("4streak4best streak");
});

test("check 4: submitted on Thursday, the form turns read-only and Locked on Friday, with no reload", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  world.at("2027-01-07T16:48:00Z");
  const page = await signedIn({ device, world }, "Ann");
  await predict(page, "Iron Tide", { "Iron Tide": "40m" });
  await expect(text(page, /^Locks in 6h 1[12]m$/)).toBeVisible();
  await expect(text(page, "Thursday at midnight, Berlin time")).toBeVisible();

  world.runFrom("2027-01-07T22:59:54Z");
  await tab(page, "Play").click();
  await expect(text(page, /^Locks in 0m \ds$/)).toBeVisible();
  await guessField(page, "Iron Tide").fill("99m");
  await expect(text(page, "Locked")).toBeVisible();
  await expect(guessField(page, "Iron Tide")).not.toBeEditable();
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");
  await expect(text(page, /not sent before the lock/)).toBeVisible();
  await expect(page.getByRole("radio", { name: "Nightjar" })).toBeDisabled();
  await expect(button(page, "Submit")).toBeHidden();
  await button(page, "Predict next weekend").click();
  await expect(text(page, /Jan 15–17/)).toBeVisible();
});

test("check 5: 40,000,000 against 50,000,000 shows 30 points, with its arithmetic and a share image", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  await predict(page, "Nightjar", { "Iron Tide": "40,000,000" });
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 50_000_000 }));
  await page.reload();
  await button(page, /Your result/).click();
  await expect(part(page, "line-points")).toHaveText(["0", "30"]);
  await text(page, /20% under/).click();
  await expect(page.getByRole("dialog")).toContainText(/\$10,000,000.*20%.*50 − 20/);
  await button(page, "Close").click();

  await button(page, "Share your result").click();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Share image").click()]);
  const image = fs.readFileSync(await download.path());
  expect([image.subarray(1, 4).toString(), image.length > 5000]).toEqual(["PNG", true]);
});

test("check 6: a free user who picks a weekend 10 weeks back meets the Paywall, and Premium does not", async ({
  device,
  world,
}) => {
  await world.import(
    "charts",
    Array.from({ length: 12 }, (_, back) =>
      chart({ Nightjar: 1e6 * (back + 1) }, { weekend: addWeeks("2027-01-01", -back) }),
    ).flat(),
  );
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Box Office").click();
  await button(page, "Archive").click();
  await button(page, /Oct 23/).click();
  await expect(page.getByRole("heading", { name: "Premium" })).toBeVisible();

  await world.admin.post("/admin/premium", { address: "ann@example.com", until: "2100-01-01" });
  await expect(button(page, /Nightjar/)).toContainText("$11.0M");
  await page.goto("/box-office/archive/US");
  await button(page, /Oct 23/).click();
  await expect(button(page, /Nightjar/)).toContainText("$11.0M");
  await page.goto("/box-office");
  await button(page, "Analytics").click();
  await expect(page.getByRole("img", { name: "Jan 1–3: -50%" })).toBeVisible();
});

test("check 7: a drag from the tray to the front of S shows on a second device within 10 s, mirrored too", async ({
  device,
  world,
}) => {
  const path = await seedTierList(world);
  const [phone, tablet] = [await signedIn({ device, world }, "Ann"), await signedIn({ device, world }, "Ann")];
  await Promise.all([phone.goto(path), tablet.goto(path)]);
  await drag(phone, button(phone, "Iron Tide"), button(phone, "Paper Moons"), { x: 4, y: 30 });
  await expect.poll(() => rankedIn(tablet, "S"), { timeout: 10_000 }).toEqual(["Iron Tide", "Paper Moons"]);

  const ann = await world.signIn("Ann");
  await ann.patch("/me", { language: "ar" });
  await expect(tab(tablet, "حسابي")).toBeVisible();
  await drag(tablet, button(tablet, "Paper Moons"), button(tablet, "Iron Tide"), { x: 66, y: 30 });
  await expect.poll(() => rankedIn(phone, "S"), { timeout: 10_000 }).toEqual(["Paper Moons", "Iron Tide"]);

  await ann.patch("/me", { language: "en" });
  await expect(tab(phone, "Profile")).toBeVisible();
  await button(phone, "Iron Tide").click();
  await button(phone, "F").click();
  await button(phone, "Close").click();
  await expect.poll(() => rankedIn(phone, "F")).toEqual(["Iron Tide"]);
});

test("check 8: with Premium lapsed, a tier list shows, dragging does nothing, and an upgrade is offered", async ({
  device,
  world,
}) => {
  const path = await seedTierList(world);
  await world.admin.post("/admin/premium", { address: "ann@example.com", until: "2027-01-01" });
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(path);
  await drag(page, button(page, "Iron Tide"), button(page, "Paper Moons"), { x: 4, y: 30 });
  await expect(text(page, /read-only without Premium/)).toBeVisible();
  expect([await rankedIn(page, "S"), await rankedIn(page, "unranked")]).toEqual([["Paper Moons"], ["Iron Tide"]]);
  await button(page, "See Premium").click();
  await expect(page.getByRole("heading", { name: "Premium" })).toBeVisible();
});

test("check 9: with location denied, a city lists theaters", async ({ device, world }) => {
  await world.import("theaters", CINEMAS);
  const page = await device("/", { permissions: [] });
  await button(page, "Nearby Theaters").click();
  await expect(text(page, "Your location is not available, so type a city.")).toBeVisible();
  await page.getByRole("searchbox", { name: "Search a city" }).fill("Paris");
  await expect(page.getByText(/ Screen$/)).toHaveText(["Near Screen", "Far Screen"]);
});

test("check 10: Arabic mirrors the layout, uses its own digits, and lasts", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/profile");
  await button(page, /^Language/).click();
  await button(page, "العربية").click();
  await tab(page, "شباك التذاكر").click();
  await page.reload();
  await expect(text(page, /٣١٫٠/)).toBeVisible();
  const [home, profile] = await Promise.all(["الرئيسية", "حسابي"].map((name) => tab(page, name).boundingBox()));
  expect(home.x).toBeGreaterThan(profile.x);
});

test("check 11: offline, Home reopens with its cached rails and the banner", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/");
  await expect(text(page, "Upcoming")).toBeVisible();
  // A phone carries the app's code, so only the API goes away.
  await page.route("**/api/**", (route) => route.abort("internetdisconnected"));
  await page.reload();
  await expect(text(page, "Offline, showing saved data")).toBeVisible();
  for (const content of ["Now Playing", "Nightjar", "Upcoming", "Iron Tide"])
    await expect(text(page, content)).toBeVisible();
  await page.goto("/box-office/archive/US");
  await expect(text(page, "The archive needs a connection")).toBeVisible();
});

test("check 12: a Watch Later title reaching a saved service brings a notification in the user's language", async ({
  device,
  world,
}) => {
  const { tide } = await seedSlate(world);
  const offer = (title) => [{ title, region: "US", service: "Owl", url: "https://example.com" }];
  await world.import("availability", offer("Nightjar"));
  const page = await signedIn({ device, world }, "Ann");
  await button(page, "Owl").click();
  await expect(page.getByRole("switch", { name: "Watch Later arrives on my services" })).toBeChecked();
  await page.goto(`/title/${tide}`);
  await button(page, "Add to Watch Later").click();
  await expect.poll(() => world.query("select id from sync_records")).toHaveLength(1);
  await page.goto("/profile/language");
  await button(page, "العربية").click();
  await expect(tab(page, ar.profile.title)).toBeVisible();
  await world.import("availability", offer("Iron Tide"));
  await expect(text(page, ar.notice.streaming.replace("{{service}}", "Owl"))).toBeVisible({ timeout: 30_000 });
});
