import fs from "node:fs";
import { button, expect, part, signedIn, tab, test, text } from "../support/browser";
import { CINEMAS, seedSlate } from "../support/fixtures";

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

test("the region chip leads free users to the Paywall, and Premium to any of 240 countries", async ({
  device,
  world,
}) => {
  await world.import("trending", "region,title\nJP,Big in Japan\nUS,Home Run");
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
  await world.import("availability", "title,region,service,type,url\nJolly,US,Owl,stream,https://example.com");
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
    await later.clock.setSystemTime(world.now() + hours * 3_600_000);
    await later.goto("/");
    await expect(later.getByRole("heading", { name: heading })).toBeVisible();
    await expect(tab(later, selected)).toHaveAttribute("aria-selected", "true");
    await later.close();
  }
});

test("Tonight says when nothing streams, and a video that is gone says so", async ({ device, world }) => {
  await world.import("titles", [{ name: "Jolly", genres: ["Comedy"] }]);
  const page = await device("/tonight");
  await expect(text(page, /^Picks will show once streaming offers/)).toBeVisible();
  await page.goto(`/video/${await world.idOf("Jolly")}/0`);
  await expect(text(page, "That is no longer here.")).toBeVisible();
});
