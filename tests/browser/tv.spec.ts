import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { seedShow } from "../support/fixtures";

const checked = (page) => page.getByRole("checkbox", { checked: true });

test("a show is followed, a season marked offline, and a second device has it within 10 s of reconnecting", async ({
  device,
  world,
}) => {
  const { id } = await seedShow(world);
  const phone = await signedIn({ device, world }, "Ann");
  const tablet = await signedIn({ device, world }, "Ann");
  await tablet.goto(`/title/${id}`);
  await button(tablet, "Season 1").click();

  await tab(phone, "Home").click();
  await button(phone, "Search").click();
  await phone.getByRole("searchbox").fill("long thaw");
  await button(phone, /The Long Thaw/).click();
  await expect(part(phone, "next-episode")).toContainText(
    "S2 E3 · MeltwaterMon, Jan 11 · 03:00 your time (Sun 21:00 New York)",
  );
  await button(phone, "Follow").click();
  await button(phone, "Season 1").click();
  await expect(text(phone, "Whiteout")).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, "Mark season watched").click();
  await expect(text(phone, /3 of 3 watched/)).toBeVisible();
  await expect(text(phone, /changes waiting to sync/)).toBeVisible();
  await expect(part(phone, "up-next")).toContainText("Up next for you · S2 E1");
  await expect(checked(tablet)).toHaveCount(0);

  await phone.context().setOffline(false);
  await expect(checked(tablet)).toHaveCount(3, { timeout: 10_000 });
  await expect(button(tablet, "Following")).toBeVisible();
  await tablet.goto("/schedule");
  await expect(button(tablet, /S2 E3 · Meltwater/)).toContainText("In 6 days");
});

test("marks skip unaired episodes, can be undone, and reveal what spoiler hiding hid", async ({ device, world }) => {
  const { id } = await seedShow(world);
  const page = await signedIn({ device, world }, "Ann");
  await page.getByRole("switch", { name: /Hide spoilers/ }).click();
  await expect.poll(async () => (await world.query("select hide_spoilers from users"))[0].hide_spoilers).toBe(true);
  await page.goto(`/title/${id}`);
  await expect(text(page, "Episode 2")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/Floe|Meltwater/);

  await button(page, "Mark season watched").click();
  await expect(text(page, /2 of 4 watched/)).toBeVisible();
  await expect(text(page, "Floe")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, /0 of 4 watched/)).toBeVisible();

  await text(page, "Episode 1").click();
  await expect(page).toHaveURL(/\/episode\/\d+$/);
  await button(page, "Mark everything up to here").click();
  await expect(text(page, "4 episodes marked as watched")).toBeVisible();
  await expect(text(page, "All about Breakup.")).toBeVisible();
  await button(page, /^Previous episode/).click();
  await expect(text(page, "All about Whiteout.")).toBeVisible();
});

test("a show that was seen once opens offline, keeps unsent marks, and rolls over by itself", async ({
  device,
  world,
}) => {
  const { id } = await seedShow(world);
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(`/title/${id}`);
  await expect(text(page, "Open Sea")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await page.getByRole("checkbox", { name: "Watched: Floe" }).click();

  await page.clock.install({ time: new Date("2027-01-11T01:58:00Z") });
  await page.reload();
  await expect(text(page, "Offline, showing saved data")).toBeVisible();
  await expect(text(page, "1 change waiting to sync")).toBeVisible();
  await expect(part(page, "next-episode")).toContainText(/In 1m \d+s.*Meltwater/);
  await page.clock.fastForward("02:00");
  await expect(part(page, "next-episode")).toContainText("S2 E4 · Open Sea");
});

test("signing out warns of unsent marks, which no other account sees and their own gets back", async ({
  device,
  world,
}) => {
  const { id } = await seedShow(world);
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(`/title/${id}`);
  await page.route("**/api/watched-episodes*", (route) => route.fulfill({ status: 500 }));
  await page.getByRole("checkbox", { name: "Watched: Floe" }).click();
  await expect(text(page, /could not be synced/)).toBeVisible();

  async function switchTo(name) {
    await button(page, "Sign in").click();
    await enterCode(page, world, name);
    await tab(page, "Home").click();
  }
  await tab(page, "Profile").click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change has not synced");
  await button(page, "Sign out").click();
  await expect(text(page, "Guest")).toBeVisible();
  await page.unrouteAll();
  await switchTo("Bob");
  await expect(text(page, /0 of 4 watched/)).toBeVisible();
  await tab(page, "Profile").click();
  await button(page, "Sign out").click();
  await switchTo("Ann");
  await expect(checked(page).first()).toBeVisible();
  await expect.poll(() => world.query("select user_id from sync_records")).toEqual([{ user_id: 1 }]);
});

test("a long season draws only the rows in view, and jumps to an episode", async ({ device, world }) => {
  await world.import(
    "episodes",
    Array.from({ length: 2000 }, (_, at) => ({
      show: "Daily",
      season: 1,
      number: at + 1,
      name: `Night ${at + 1}`,
      airDate: "2020-01-01",
    })),
  );
  const page = await device("/title/1");
  await expect(part(page, "next-episode")).toContainText("Date to be announced");
  await button(page, "Jump to episode").click();
  await page.getByRole("textbox", { name: "Episode number" }).fill("١٥٠٠");
  await button(page, "Go").click();
  await expect(text(page, "Night 1500")).toBeInViewport();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(60);
});

test("the calendar address works until it is revoked", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/schedule");
  await button(page, "Calendar feed").click();
  await button(page, "Create my address").click();
  const address = await part(page, "calendar-address").innerText();
  expect(await (await fetch(address)).text()).toContain("BEGIN:VCALENDAR");
  await button(page, "Revoke address").click();
  await expect(button(page, "Create my address")).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
