import { randomUUID } from "node:crypto";
import { emptyTiers } from "@/shared/rules/tiers";
import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { seedPuzzle, seedSlate } from "../support/fixtures";

const STAMP = { updatedAt: "2027-01-01T00:00:00Z" };
const film = (id, name) => ({ id, kind: "movie", name, posterPath: null, year: null });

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

test("acceptance 1: an entry with 4.5 stars and a note tops the diary, also after reinstalling", async ({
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

test("acceptance 2: six wrong guesses lose, show the full poster and end the streak", async ({ device, world }) => {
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

test("acceptance 3: a win after a streak of 3 shows 4, here with a guest's win joining the account", async ({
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

test("acceptance 7: a drag from the tray to the front of S shows on a second device within 10 s, mirrored too", async ({
  device,
  world,
}) => {
  const path = await seedTierList(world);
  const [phone, tablet] = [await signedIn({ device, world }, "Ann"), await signedIn({ device, world }, "Ann")];
  await button(tablet, /^Language/).click();
  await button(tablet, "العربية").click();
  await expect(tab(tablet, "حسابي")).toBeVisible();
  await Promise.all([phone.goto(path), tablet.goto(path)]);
  await drag(phone, button(phone, "Iron Tide"), button(phone, "Paper Moons"), { x: 4, y: 30 });
  await expect.poll(() => rankedIn(tablet, "S"), { timeout: 10_000 }).toEqual(["Iron Tide", "Paper Moons"]);
  await drag(tablet, button(tablet, "Paper Moons"), button(tablet, "Iron Tide"), { x: 40, y: 30 });
  await expect.poll(() => rankedIn(phone, "S"), { timeout: 10_000 }).toEqual(["Paper Moons", "Iron Tide"]);

  await button(phone, "Iron Tide").click();
  await button(phone, "F").click();
  await button(phone, "Close").click();
  await expect.poll(() => rankedIn(phone, "F")).toEqual(["Iron Tide"]);
});

test("acceptance 8: with Premium lapsed, a tier list shows, dragging does nothing, and an upgrade is offered", async ({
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

test("lists made offline survive a restart and then sync, and Watch Later cannot be deleted", async ({
  device,
  world,
}) => {
  const page = await signedIn({ device, world }, "Ann");
  await page.route("**/api/**", (route) => route.abort());
  await tab(page, "Diary").click();
  await tab(page, "Watchlists").click();
  for (const name of ["Noir", "Westerns"]) {
    await button(page, "New list").click();
    await page.getByRole("textbox", { name: "List name" }).fill(name);
    await button(page, "Save").click();
  }
  await button(page, "Reorder").click();
  await button(page, "Move Westerns up").click();
  await expect(button(page, "Move Noir up")).toBeVisible();
  await page.reload();
  await expect(text(page, "2 changes waiting to sync")).toBeVisible();
  await page.unrouteAll();
  await expect(text(page, "Synced")).toBeVisible();
  const { records } = await (await world.signIn("Ann")).get("/watchlists");
  expect(records.sort((a, b) => a.position - b.position).map(({ name }) => name)).toEqual(["Westerns", "Noir"]);
  await page.goto("/diary/list/watch-later");
  await expect(text(page, "This list is empty")).toBeVisible();
  await expect(button(page, "Delete list")).toBeHidden();
});

test("a diary of 10,000 entries reaches a new device and scrolls, and one edit sends one record", async ({
  device,
  world,
}) => {
  const ann = await world.signIn("Ann");
  for (let batch = 0; batch < 10; batch += 1) {
    const records = Array.from({ length: 1000 }, (_, at) => {
      const serial = batch * 1000 + at;
      return {
        id: randomUUID(),
        title: film(1, `Film ${serial}`),
        watchedOn: new Date(Date.UTC(2026, 11, 31 - serial)).toISOString().slice(0, 10),
        note: "A note. ".repeat(40),
        ...STAMP,
      };
    });
    await ann.put("/diary", { records });
  }
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await expect(text(page, "10,000 entries")).toBeVisible({ timeout: 60_000 });
  await page.route("**/api/diary?*", (route) =>
    route.fulfill({ json: { records: [], cursor: "10000.0", more: false, reset: false } }),
  );
  await page.reload();
  await expect(text(page, "10,000 entries")).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2e6);
    await expect(text(page, "Film 9999")).toBeInViewport({ timeout: 500 });
  }).toPass();
  // Leaving a list this long can keep the browser busy for many seconds.
  test.setTimeout(600_000);
  page.setDefaultTimeout(180_000);
  await text(page, "Film 9999").click();
  await page.getByRole("switch", { name: "Rewatch" }).click();
  const [request] = await Promise.all([
    page.waitForRequest((one) => one.method() === "PUT"),
    button(page, "Save").click(),
  ]);
  expect(request.postDataJSON().records).toMatchObject([{ title: { name: "Film 9999" }, rewatch: true }]);
});
