import fs from "node:fs";
import { addWeeks } from "@/shared/rules/weekends";
import { button, expect, part, signedIn, tab, test, text } from "../support/browser";
import { chart, seedSlate } from "../support/fixtures";

const CINEMAS = "name,lat,lng\nFar Screen,48.90,2.35\nNear Screen,48.86,2.35";

test("acceptance 6: a free user who picks a weekend 10 weeks back meets the Paywall, and Premium does not", async ({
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
  await page.reload();
  await expect(text(page, /^You have Premium until/)).toBeVisible();
  await page.goto("/box-office/archive/US");
  await button(page, /Oct 23/).click();
  await expect(button(page, /Nightjar/)).toContainText("$11.0M");
  await page.goto("/box-office");
  await button(page, "Analytics").click();
  await expect(page.getByRole("img", { name: "Jan 1–3: -50%" })).toBeVisible();
});

test("acceptance 9: with location denied, a city lists theaters", async ({ device, world }) => {
  await world.import("theaters", CINEMAS);
  const page = await device("/", { permissions: [] });
  await button(page, "Nearby Theaters").click();
  await expect(text(page, "Your location is not available, so type a city.")).toBeVisible();
  await page.getByRole("searchbox", { name: "Search a city" }).fill("Paris");
  await expect(page.getByText(/ Screen$/)).toHaveText(["Near Screen", "Far Screen"]);
});

test("with location allowed, theaters show by themselves, and the device stores no coordinates", async ({
  device,
  world,
}) => {
  await world.import("theaters", CINEMAS);
  const page = await device("/theaters", {
    permissions: ["geolocation"],
    geolocation: { latitude: 48.9123, longitude: 2.35 },
  });
  await expect(page.getByText(/ Screen$/)).toHaveText(["Far Screen", "Near Screen"]);
  await expect(page.getByRole("img", { name: /^Map/ })).toContainText("21");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("48.9");
});

test("acceptance 11: offline, Home reopens with its cached rails and the banner", async ({ device, world }) => {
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

test("the region chip leads free users to the Paywall, and Premium to any of 240 countries", async ({
  device,
  world,
}) => {
  await world.import("trending", "region,title\nJP,Big in Japan");
  const free = await device("/");
  await button(free, "United States").click();
  await expect(free.getByRole("heading", { name: "Premium" })).toBeVisible();

  await world.premium("Ann");
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Home").click();
  await button(page, "United States").click();
  await page.getByRole("searchbox").fill("japan");
  await button(page, "Japan").click();
  await expect(text(page, "Big in Japan")).toBeVisible();
});

test("a title's video plays, its poster zooms, and Tonight says when few fit", async ({ device, world }) => {
  await world.import("titles", [{ name: "Jolly", genres: ["Comedy"], runtime: 85 }]);
  await world.import("videos", [
    {
      title: "Jolly",
      name: "Teaser",
      url: `data:video/mp4;base64,${fs.readFileSync("assets/sample-clip.mp4", "base64")}`,
    },
  ]);
  const page = await device("/tonight");
  await expect(text(page, /^Only 1 of 10 picks/)).toBeVisible();
  await button(page, /Jolly/).click();
  await expect(text(page, "No scores yet")).toBeVisible();
  await button(page, "Videos").click();
  await button(page, /Teaser/).click();
  await expect.poll(() => page.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await button(page, "Close").click();
  await button(page, "View the poster").click();
  const { width } = await part(page, "zoomed").boundingBox();
  await button(page, "Zoom in").click();
  await expect.poll(async () => (await part(page, "zoomed").boundingBox()).width).toBeCloseTo(width * 1.5);
});

test("the last tab and title are restored within 24 hours, and not after", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/box-office");
  await button(page, /Nightjar/).click();
  await expect(page).toHaveURL(/box-office\/title/);
  const context = page.context();
  await page.close();

  for (const [hours, heading, selected] of [
    [23, "Nightjar", "Box Office"],
    [48, "Home", "Home"],
  ]) {
    const later = await context.newPage();
    await later.clock.setSystemTime(Date.now() + hours * 3_600_000);
    await later.goto("/");
    await expect(later.getByRole("heading", { name: heading })).toBeVisible();
    await expect(tab(later, selected)).toHaveAttribute("aria-selected", "true");
    await later.close();
  }
});
