import { button, expect, tab, test, text } from "../support/browser";
import { seedSlate } from "../support/fixtures";

test("a failed request shows a retry row, which recovers", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/profile");
  await page.route("**/api/charts*", (route) => route.fulfill({ status: 503 }), { times: 1 });
  await tab(page, "Box Office").click();
  await button(page, "Retry").click();
  await expect(button(page, /Nightjar/)).toContainText("$31.0M");
});

test("the offline cache stays within its cap, and evicts only content", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/play");
  await page.getByRole("radio", { name: "Nightjar" }).click();
  await page.evaluate(() => {
    for (let at = 0; at < 20; at += 1)
      localStorage.setItem(
        `cache:["old",${at}]`,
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
  await expect(text(page, "No films yet")).toBeVisible();
  await expect(page.getByText("Sample data")).toHaveCount(0);
  await page.goto("/sign-in");
  await page.getByRole("textbox").fill("fan@example.com");
  await button(page, "Send code").click();
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("1234567");
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");
});
