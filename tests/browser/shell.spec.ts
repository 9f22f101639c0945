import de from "@/locales/de.json";
import { button, expect, signedIn, tab, test, text } from "../support/browser";
import { seedSlate } from "../support/fixtures";

test("a failed request shows a retry row, which recovers", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/profile");
  await page.route("**/api/charts*", (route) => route.fulfill({ status: 503 }), { times: 1 });
  await tab(page, "Box Office").click();
  await button(page, "Retry").click();
  await expect(button(page, /Nightjar/)).toContainText("$31.0M");
});

test("a call that never gets through is a failure of its own, and does not take the app offline", async ({
  device,
  world,
}) => {
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await expect(text(page, "Synced")).toBeVisible();
  let tries = 0;
  await page.route("**/api/watchlists*", (route) => ((tries += 1), route.abort()));
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.saidOffline ||= document.body?.textContent.includes("Offline, showing saved data");
    }).observe(document, { subtree: true, childList: true }),
  );
  await page.reload();
  await expect(text(page, "Sync failed")).toBeVisible();
  await page.unrouteAll();
  // It tries again by itself.
  await expect(text(page, "Synced")).toBeVisible({ timeout: 30_000 });
  expect(await page.evaluate(() => window.saidOffline)).toBe(false);
  expect(tries).toBeLessThan(10);
});

test("a read that is dropped once is made again", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/profile");
  await page.route("**/api/charts*", (route) => route.abort(), { times: 1 });
  await tab(page, "Box Office").click();
  await expect(button(page, /Nightjar/)).toContainText("$31.0M");
});

test("a link's content is asked for before the screens have downloaded", async ({ page, world }) => {
  await seedSlate(world);
  const asked = page.waitForRequest(/\/api\/predictions\//);
  await page.route("**/assets/draw.web-*.js", (route) => asked.then(() => route.continue()));
  await page.goto(`${world.url}/play`);
  await expect(page.getByRole("radio", { name: "Nightjar" })).toBeVisible();
  const [startUp, screens] = await page.evaluate(() =>
    [/index-\w+\.js/, /draw\.web-/].map(
      (script) => performance.getEntriesByType("resource").find(({ name }) => script.test(name)).encodedBodySize,
    ),
  );
  expect(startUp).toBeLessThan(screens / 2);
});

test("the offline cache stays within its cap, and evicts only content", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/play");
  await page.getByRole("radio", { name: "Nightjar" }).click();
  await page.evaluate(() => {
    const [prefix] = Object.keys(localStorage)
      .find((key) => key.startsWith("cache:"))
      .split("[");
    for (let at = 0; at < 20; at += 1)
      localStorage.setItem(
        `${prefix}["old",${at}]`,
        JSON.stringify({ key: ["old", at], data: "x".repeat(100_000), savedAt: at }),
      );
  });
  await page.reload();
  const cached = () =>
    page.evaluate(() =>
      Object.entries(localStorage).reduce(
        (sum, [key, value]) => sum + (key.startsWith("cache:") ? value.length : 0),
        0,
      ),
    );
  await expect.poll(cached).toBeLessThanOrEqual(1_500_000);
  await expect(page.getByRole("radio", { name: "Nightjar" })).toBeChecked();
});

test("an empty server, a missing title and a wrong code each say what to do", async ({ device }) => {
  const page = await device("/title/404");
  await expect(text(page, "This page is not here")).toBeVisible();
  await tab(page, "Play").click();
  await expect(text(page, "The slate is not in yet")).toBeVisible();
  await expect(page.getByText("Sample data")).toHaveCount(0);
  await page.goto("/sign-in");
  await page.getByRole("textbox").fill("fan@example.com");
  await button(page, "Send code").click();
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("1234567");
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");
});

test("a saved answer that cannot be drawn offers a way back, which keeps the draft", async ({ browser, world }) => {
  await seedSlate(world);
  // Not `device`, for which the error that React logs would be a failure.
  const page = await browser.newPage({ baseURL: world.url });
  await page.goto("/play");
  await page.getByRole("radio", { name: "Nightjar" }).click();
  await page.route("**/api/**", (route) => route.abort());
  await page.addInitScript(() => {
    for (const [key, saved] of Object.entries(localStorage))
      localStorage.setItem(key, saved.replace('"openers"', '"gone"'));
  });
  await page.reload();
  await expect(text(page, "This screen could not be shown")).toBeVisible();
  await expect(tab(page, "Diary")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(page.getByRole("radio", { name: "Nightjar" })).toBeChecked();
  await page.close();
});

test("a language chosen offline keeps saved content in view, and reaches the account later", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const ann = await world.signIn("Ann");
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Home").click();
  await expect(button(page, /Nightjar/)).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/profile/language");
  await button(page, "Deutsch").click();
  await tab(page, de.home.title).click();
  await expect(button(page, /Nightjar/)).toBeVisible();
  await page.unrouteAll();
  await expect.poll(async () => (await ann.get("/me")).language).toBe("de");
});

test("a language that the browser has not fetched yet arrives with the network", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann", { serviceWorkers: "block" });
  await button(page, /^Language/).click();
  await expect(button(page, "Deutsch")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Deutsch").click();
  await expect(text(page, /will change when you are back online/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(tab(page, de.diary.title)).toBeVisible();
  await expect.poll(async () => (await world.query("select language from users"))[0].language).toBe("de");
});
