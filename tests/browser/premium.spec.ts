import { button, expect, part, signedIn, tab, test, text } from "../support/browser";

test("a purchase can fail, is off offline, and once made removes the ad and unlocks colours", async ({
  device,
  world,
}) => {
  world.ctx.settings.LOCAL_BILLING = true;
  const page = await signedIn({ device, world }, "Ann");
  await expect(part(page, "ad")).toHaveCount(1);
  await tab(page, "Play").click();
  await expect(page.getByRole("button", { name: "Remove ads" })).toHaveCount(0);
  await tab(page, "Profile").click();
  await button(page, "Rose").click();

  await button(page, "Fail").click();
  await button(page, "Monthly: $2.99").click();
  await expect(text(page, /payment failed/)).toBeVisible();
  await button(page, "Succeed").click();
  await page.context().setOffline(true);
  await expect(button(page, "Monthly: $2.99")).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, "Yearly: $24.99").dblclick({ delay: 100 });
  // Back at the lock, with the colour that was asked for.
  await expect(button(page, "Rose").locator("div").first()).toHaveCSS("background-color", "rgb(168, 33, 92)");
  await expect(part(page, "ad")).toHaveCount(0);
  await button(page, /^Premium/).click();
  await expect(text(page, "Your plan runs until Jan 5, 2028.")).toBeVisible();
  await button(page, "Cancel plan").click();
  await expect(text(page, "You keep Premium until Jan 5, 2028.")).toBeVisible();
  await button(page, "Cancel plan").click();
  await expect(text(page, /Your plan is cancelled/)).toBeVisible();
  world.ctx.settings.LOCAL_BILLING = false;
});

test("when Premium lapses, the default colours are the chosen ones, and the default icon is free", async ({
  device,
  world,
}) => {
  const ann = await world.premium("Ann");
  await ann.patch("/me", { iconId: "rose", accent: "#FF9EC4" });
  const page = await signedIn({ device, world }, "Ann");
  await expect(button(page, "Rose")).toHaveAttribute("aria-pressed", "true");
  await world.admin.post("/admin/premium", { address: ann.user.email, until: "2020-01-01" });
  await expect(button(page, "Amber")).toHaveAttribute("aria-pressed", "true");
  await page.getByRole("radio", { name: "Amber" }).click();
  await expect(page.getByRole("radio", { name: "Amber" })).toBeChecked();
});

test("a phone number is checked, and signs in", async ({ device, world }) => {
  const page = await device("/sign-in");
  await expect(button(page, /^Continue with/)).toBeHidden();
  await tab(page, "Phone").click();
  await page.getByRole("textbox", { name: "Phone number" }).fill("555");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("whole phone number");
  await page.getByRole("textbox").fill("(212) 555-0123");
  await button(page, "Send code").click();
  await expect(text(page, /We sent a code/)).toBeVisible();
  await page.getByRole("textbox").fill(world.lastCode("+12125550123"));
  await tab(page, "Profile").click();
  await expect(text(page, "+12125550123")).toBeVisible();
});
