import { createHash } from "node:crypto";
import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { chart, MONDAY_AFTER, seedSlate } from "../support/fixtures";
import { fillInbox } from "../support/inbox";
import { startMailServer } from "../support/mail-server";

const field = (page) => page.locator("input").filter({ visible: true }).last();

async function save(page, typed) {
  await page.getByRole("dialog").getByRole("textbox").fill(typed);
  await button(page, "Save").click();
}

async function asOrganiser({ device, world }) {
  await world.query(`insert into organiser_links values ('${createHash("sha256").update("key").digest("base64url")}')`);
  const page = await device("/organise/key");
  await button(page, "Sign in").click();
  await enterCode(page, world, "Host");
  await button(page, "Open the back office").click();
  return page;
}

test("an organiser sets the game up, and only a friend with the invite gets in", async ({ device, world }) => {
  const host = await asOrganiser({ device, world });
  await tab(host, "Settings").click();
  await button(host, /^Name/).click();
  await save(host, "Friday Club");
  await expect(button(host, "Save")).toBeHidden();
  await button(host, /^Privacy link/).click();
  await save(host, "privacy");
  await expect(text(host, /whole web address/)).toBeVisible();
  await save(host, "https://example.com/privacy");
  await host.getByRole("switch", { name: /^Premium for everyone/ }).click();
  await host.getByRole("switch", { name: /^Sign-up by invite/ }).click();
  await button(host, "Replace the invite link").waitFor();
  await button(host, "Invite players").click();
  const link = await part(host, "invite-link").innerText();

  const friend = await device("/sign-in");
  await enterCode(friend, world, "Ann");
  await expect(text(friend, /New players need an invite/)).toBeVisible();
  await friend.goto(link);
  await expect(text(friend, "Friday Club")).toBeVisible();
  await button(friend, "Sign in").click();
  await friend.reload();
  await enterCode(friend, world, "Ann");
  await tab(friend, "Profile").click();
  await expect(button(friend, "Privacy")).toBeVisible();
  await expect(button(friend, /^Back office/)).toBeHidden();
  await button(friend, "Rose").click();
  await expect(button(friend, "Rose")).toHaveAttribute("aria-pressed", "true");
  await expect(part(friend, "ad")).toHaveCount(0);

  await friend.goto("/organise/key");
  await expect(text(friend, "This link is wrong or has been used")).toBeVisible();
  await host.goto("/organise/key");
  await expect(text(host, "You are the organiser")).toBeVisible();
});

test("an organiser renames a reported player, and bans a second account", async ({ device, world }) => {
  const [ann, sam] = [await world.signIn("Ann"), await world.signIn("Sam"), await world.signIn("Sam+2")];
  await sam.patch("/me", { displayName: "<img src=x onerror=alert(1)>" });
  await ann.post("/reports", { playerId: sam.user.id });
  const host = await asOrganiser({ device, world });
  await tab(host, "Players").click();
  await expect(part(host, "report")).toContainText("<img src=x onerror=alert(1)>");
  await button(host, "Rename or ban").click();
  await button(host, "Rename").click();
  await save(host, "ánn");
  await expect(text(host, /Another player has that name/)).toBeVisible();
  await save(host, "Sam");
  await expect(part(host, "report")).toHaveCount(0);

  await expect(text(host, /2 accounts goes to sam@example.com/)).toBeVisible();
  await field(host).fill("+2");
  await expect(text(host, "1 player")).toBeVisible();
  await button(host, /^Sam\+2/).click();
  await button(host, "Ban").dblclick({ delay: 60 });
  expect((await world.admin.get("/admin/players?banned=true")).total, "a double tap confirms nothing").toBe(0);
  await button(host, "Ban Sam+2").click();
  await expect(button(host, /^Sam\+2/)).toContainText("Banned");
  await expect(text(host, /shared mailbox/)).toBeHidden();
});

test("a first prediction asks for a name and offers email, which one click ends", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/sign-in");
  await enterCode(page, world, "Ann");
  const mail = await startMailServer();
  Object.assign(world.ctx.settings, mail.env);
  try {
    await tab(page, "Play").click();
    await page.getByRole("radio", { name: "Iron Tide", exact: true }).click();
    await button(page, "Submit").click();
    await expect(text(page, "What should other players call you?")).toBeVisible();
    await save(page, "Ann");
    await button(page, "Email me").click();
    await expect(button(page, "Email me")).toBeHidden();

    world.at(MONDAY_AFTER);
    await world.import("charts", chart({ "Iron Tide": 5e7 }));
    await world.runJob("email");
    expect((await world.guest.get("/leaderboard")).entries).toMatchObject([{ displayName: "Ann" }]);
    const elsewhere = await device(/\S+\/unsubscribe\/\S+/.exec(mail.received[0].text)[0]);
    await expect(text(elsewhere, "You will get no more of these emails")).toBeVisible();
    await tab(page, "Profile").click();
    await expect(page.getByRole("switch", { name: /^Email me/ })).not.toBeChecked();
  } finally {
    world.ctx.settings.SMTP_URL = undefined;
    await mail.stop();
  }
});

test("the inbox pages, is read once seen, and is where Back from a message leads", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put("/predictions/2027-01-08", { pickNo1: tide, openings: [] });
  await fillInbox(world, 55, tide);
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/inbox");
  await button(page, "Earlier messages").click();
  await expect(button(page, "Retry")).toBeHidden();
  for (const [message, path] of [
    [/^Film 1 /, /title\/\d+/],
    [/You scored 50/, /result\/2027-01-08/],
  ]) {
    await button(page, message).click();
    await expect(page).toHaveURL(path);
    await button(page, "Back").click();
    await expect(page).toHaveURL(/inbox/);
  }
  expect(await ann.get("/notifications/unread")).toEqual({ unread: 0 });
});

test("zones and regions are found by their local and short names, and a double tap chooses once", async ({
  device,
  world,
}) => {
  const ann = await world.signIn("Ann");
  const page = await signedIn({ device, world }, "Ann");
  const firstChoice = page.getByRole("button").nth(1);
  await button(page, /^Home region/).click();
  await field(page).fill("UK");
  await expect(firstChoice).toHaveText("United Kingdom");
  await firstChoice.dblclick({ delay: 80 });
  await expect(button(page, /^Home region/)).toContainText("United Kingdom");
  await expect(page).toHaveURL(/\/profile$/);

  await button(page, /^Time zone/).click();
  for (const [language, typed, found] of [
    ["en", "Seattle", /^Los AngelesSeattle/],
    ["en", "UTC", /^UTC/],
    ["de", "Wien", "WienÖsterreich"],
    ["ja", "東京", "東京日本"],
    ["ja", "Kolkata", "コルカタインド"],
  ]) {
    await ann.patch("/me", { language });
    await expect(page.locator("html")).toHaveAttribute("lang", language);
    await field(page).fill(typed);
    await expect(firstChoice).toHaveText(found);
  }
  await firstChoice.click();
  await expect.poll(async () => (await ann.get("/me")).timeZone).toBe("Asia/Kolkata");
});

test("in Arabic, a number pasted with direction marks is taken, and reads from the left", async ({ device, world }) => {
  const page = await device("/sign-in", { locale: "ar" });
  await page.getByRole("tab").nth(1).click();
  await field(page).fill("\u202a+٤٤ ٧٤٠٠ ١٢٣٤٥٦\u202c");
  await expect(field(page)).toHaveValue("+44 7400 123456");
  await expect(field(page)).toHaveCSS("direction", "ltr");
  await field(page).press("Enter");
  const lefts = await text(page, /7400/).evaluate(({ firstChild: sentence }) =>
    ["+", "7400", "123456"].map((group) => {
      const range = document.createRange();
      range.setStart(sentence, sentence.data.indexOf(group));
      range.setEnd(sentence, sentence.data.indexOf(group) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  expect(world.lastCode("+447400123456")).toHaveLength(6);
});

test("deleting an account that used Apple says how to revoke that", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  await world.query("insert into identities values ('apple', '1', 1)");
  await button(page, "Delete account").click();
  await expect(text(page, /tap your name, then Sign in with Apple/)).toBeVisible();
});
