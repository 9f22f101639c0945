import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { seedShow } from "../support/fixtures";

const checked = (page) => page.getByRole("checkbox", { checked: true });
const season = (number, length) =>
  Array.from({ length }, (_, at) => ({
    show: "Show",
    season: number,
    number: at + 1,
    name: `Part ${number}.${at + 1}`,
    airDate: `201${number}-01-01`,
  }));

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
    "S2 E3 · MeltwaterMon, Jan 11 · 3:00 AM your time (Sun 9:00 PM New York)",
  );
  await button(phone, "Follow").click();
  await button(phone, "Season 1").click();
  await expect(text(phone, "Whiteout")).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, "Mark season watched").click();
  await expect(text(phone, /3 of 3 watched/)).toBeVisible();
  await expect(text(phone, /changes waiting to sync/)).toBeVisible();
  await expect(part(phone, "up-next")).toContainText("S2 E1");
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
    await page.goto(`/title/${id}`);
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

test("times follow the device's clock", async ({ device, world }) => {
  const { id } = await seedShow(world);
  for (const [locale, time] of [
    ["en-US", "9:00 PM"],
    ["en-GB", "21:00"],
  ]) {
    const page = await device(`/title/${id}`, { locale, timezoneId: "America/New_York" });
    await expect(part(page, "next-episode")).toContainText(`Sun, Jan 10 · ${time}`);
  }
});

test("ticks move nothing, and a double tap on the season's tick loses no mark", async ({ device, world }) => {
  await world.import("episodes", season(1, 10));
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/title/1");
  const tick = (number) => page.getByRole("checkbox", { name: `Watched: Part 1.${number}`, exact: true });
  await expect(tick(4)).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, "Offline, showing saved data")).toBeVisible();
  const place = await tick(4).boundingBox();
  for (const number of [1, 2, 3, 4]) {
    await tick(number).click();
    await expect(text(page, `${number} of 10 watched`)).toBeVisible();
    expect(await tick(4).boundingBox()).toEqual(place);
  }

  await button(page, "Mark season watched").dblclick();
  await expect(text(page, "10 of 10 watched")).toBeVisible();
  // On a slow machine the second tap comes late enough to ask about unmarking.
  if (await button(page, "Cancel").isVisible()) await button(page, "Cancel").click();
  await button(page, "Undo").click();
  await expect(text(page, "4 of 10 watched")).toBeVisible();
});

test("a mark's date can be changed, and comes back with Undo", async ({ device, world }) => {
  await world.import("episodes", season(1, 2));
  const ann = await world.signIn("Ann");
  await ann.put("/watched-episodes", { records: [{ id: "1", showId: 1, updatedAt: "2026-01-01T00:00:00Z" }] });
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/episode/1");
  await button(page, /No date was recorded/).click();
  const field = page.locator("input[type=date]");
  await field.fill("2031-01-01");
  await expect(button(page, "Save")).toBeDisabled();
  await field.fill("2024-12-21");
  await button(page, "Save").click();
  await button(page, /All episodes/).click();
  await expect(text(page, "Watched Dec 21, 2024")).toBeVisible();
  await checked(page).click();
  await expect(text(page, "0 of 2 watched")).toBeVisible();
  await button(page, "Undo").click();
  await expect(text(page, "Watched Dec 21, 2024")).toBeVisible();
  await expect
    .poll(async () => (await ann.get("/watched-episodes")).records)
    .toMatchObject([{ deleted: false, watchedAt: "2024-12-21T11:00:00.000Z" }]);
});

test("an episode leads to its own season, whose chips offer the next", async ({ device, world }) => {
  await world.import(
    "episodes",
    [1, 2, 3, 4, 5, 6].flatMap((number) => season(number, 4)),
  );
  const { id } = (await world.guest.get("/tv/1/seasons/3")).episodes[3];
  const page = await device(`/episode/${id}`);
  await button(page, /All episodes/).click();
  await expect(text(page, "Part 3.1")).toBeVisible();
  for (const number of [4, 5, 6]) {
    await button(page, `Season ${number}`).click();
    await expect(text(page, `Part ${number}.1`)).toBeVisible();
  }
});

test("today's drop and an ended show's undated episode can be marked, also by a guest who then signs in", async ({
  device,
  world,
}) => {
  await world.import("titles", [{ kind: "tv", name: "Show", status: "Ended" }]);
  const [today, undated] = season(1, 2);
  await world.import("episodes", [
    { ...today, airDate: "2027-01-05" },
    { ...undated, airDate: "TBA" },
  ]);
  const page = await device("/title/1");
  await expect(button(page, /^1 Part 1.1/)).toContainText("Today");
  await page.getByRole("checkbox", { name: "Watched: Part 1.1" }).click();
  await enterCode(page, world, "Ann");
  await page.getByRole("checkbox", { name: "Watched: Part 1.2" }).click();
  await expect(text(page, "2 of 2 watched")).toBeVisible();
});

test("a removed episode does not open from its saved copy", async ({ device, world }) => {
  await world.import("episodes", season(1, 3));
  const page = await device("/episode/2");
  await expect(text(page, "Part 1.2")).toBeVisible();
  await button(page, /^Next episode/).click();
  await expect(page.getByRole("heading", { name: "Part 1.3" })).toBeVisible();
  await page.goto("about:blank");
  await world.import("episodes", season(1, 1), "replace=true");

  await page.goto("/episode/3");
  await expect(text(page, "This page is not here")).toBeVisible();
  await page.goto("/title/1");
  await expect(text(page, "0 of 1 watched")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/episode/2");
  await expect(text(page, "This page is not here")).toBeVisible();
});

test("Android is offered what works there, in place of a webcal link", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann", { userAgent: "Mozilla/5.0 (Linux; Android 15) Mobile" });
  await page.goto("/schedule");
  await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  for (const name of ["More actions", "Calendar feed", "Create my address", "Add to Google Calendar"])
    await button(page, name).click();
  const address = await part(page, "calendar-address").innerText();
  const opened = new URL(await page.evaluate(() => window.opened));
  expect(opened.searchParams.get("cid")).toBe(address.replace("http", "webcal"));
  const downloading = page.waitForEvent("download");
  await button(page, "Download the dates once").click();
  expect((await downloading).url()).toBe(address);
});

test("the calendar address works until it is revoked", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/schedule");
  await button(page, "More actions").click();
  await button(page, "Calendar feed").click();
  await button(page, "Create my address").click();
  const address = await part(page, "calendar-address").innerText();
  expect(await (await fetch(address)).text()).toContain("BEGIN:VCALENDAR");
  await button(page, "Revoke address").click();
  await expect(button(page, "Create my address")).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
