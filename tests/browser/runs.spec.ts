import { button, expect, part, signedIn, test, text } from "../support/browser";
import { WEEKEND } from "../support/fixtures";
import { seedPastWeekends } from "../support/past-weekends";

test("a film's page has its opening for all, and its run beside another's for Premium", async ({ device, world }) => {
  await seedPastWeekends(world, 10);
  const path = `/title/${await world.idOf("Epic of 2026-10-30 Fame")}`;
  const guest = await device(path);
  await expect(text(guest, "$6,380")).toBeVisible();
  await expect(text(guest, "1.8×")).toBeVisible();
  await button(guest, "Week by week").click();
  await expect(guest).toHaveURL(/premium/);

  await world.premium("Ada");
  const page = await signedIn({ device, world }, "Ada");
  await page.goto(path);
  await button(page, "Week by week").click();
  await expect(part(page, "run-week")).toHaveText([/\$20\.4M/, /\$10\.2M▼ 50%/, /\$5\.1M/]);
  await button(page, "Compare with another film").click();
  await page.getByRole("dialog").locator("input").fill("Caper of 2027-01-01");
  await button(page, /Caper of 2027-01-01/).click();
  await expect(part(page, "run-week").first()).toHaveText(/\$20\.4M.*\$6\.5M/);
});

test("comps give their reasons, and a player can look up their own", async ({ device, world }) => {
  await seedPastWeekends(world, 10);
  await world.import("titles", [{ name: "Epic of 2026-10-30 Fame II", releaseDate: WEEKEND, theaters: 3100 }]);
  const page = await device("/play");
  await button(page, /Comps/).click();
  await expect(text(page, "Earlier in the series")).toBeVisible();
  await page.getByRole("textbox", { name: "Find a comp of your own" }).fill("Caper of 2027-01-01");
  await expect(page.getByRole("dialog").getByText("$6.5M")).toBeVisible();
});
