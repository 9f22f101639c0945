import ja from "@/locales/ja.json";
import { button, enterCode, expect, guessField, signedIn, tab, test, text } from "../support/browser";
import { film, followRecord, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { diaryEntry } from "../support/records";
import { heldBy, ONCE_SYNCED, releasedStorage, upgradeTheirServer } from "../support/released-devices";

const noteField = (page) => page.getByRole("textbox", { name: "Note" });
const expiry = (page) => page.getByRole("alert").filter({ hasText: "Your sign-in has expired" });
/** Hidden screens and typed text included. */
const everything = (page) =>
  page.evaluate(
    () => document.body.textContent + [...document.querySelectorAll("input, textarea")].map((one) => one.value),
  );

async function signIn(page, world, name) {
  await button(page, "Sign in").click();
  await enterCode(page, world, name);
}

/** Ends every sign-in on the server, and has the page find out. */
async function expire(page, world) {
  await world.query("delete from sessions");
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

test("an open entry and its Undo toast leave with their account", async ({ device, world }) => {
  const records = [diaryEntry({ note: "Private" }), diaryEntry({ title: film(2, "Paper Moons") })];
  await (await world.signIn("Ann")).put("/diary", { records });
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await button(page, /Paper Moons/).click();
  await button(page, "Delete").click();
  await expect(button(page, "Undo")).toBeVisible();
  await button(page, /Iron Tide/).click();
  await noteField(page).fill("Private, and more");
  await tab(page, "Profile").click();
  await button(page, "Sign out").dispatchEvent("click");
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await everything(page)).not.toMatch(/Private|Undo/);
  await signIn(page, world, "Bob");
  await tab(page, "Diary").click();
  await expect(text(page, "Nothing logged yet")).toBeVisible();
  expect(await everything(page)).not.toContain("Private");
});

test("two tabs are always one account, and a list made offline waits for its own", async ({ device, world }) => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  const first = await signedIn({ device, world }, "Ann");
  const second = await first.context().newPage();
  await second.goto("/diary");
  await tab(second, "Watchlists").click();
  await first.context().route("**/api/watchlists*", (route) => route.abort());
  await tab(first, "Diary").click();
  await tab(first, "Watchlists").click();
  await button(first, "New list").click();
  await first.getByRole("textbox", { name: "List name" }).fill("Noir");
  await button(first, "Save").click();
  await expect(button(second, /^Noir/)).toBeVisible();

  await tab(second, "Profile").click();
  await button(second, "Sign out").click();
  await second
    .getByRole("dialog")
    .getByRole("button", { name: /^Sign out/ })
    .click();
  await signIn(second, world, "Bob");
  await first.context().unrouteAll();
  await expect(text(first, "Synced")).toBeVisible({ timeout: 20_000 });
  expect(await everything(first)).not.toContain("Noir");
  expect((await bob.get("/watchlists")).records).toEqual([]);

  await button(second, "Sign out").click();
  await signIn(second, world, "Ann");
  await expect.poll(async () => (await ann.get("/watchlists")).records).toMatchObject([{ name: "Noir" }]);
});

test("an account's language comes and goes with it", async ({ device, world }) => {
  await (await world.signIn("Aiko")).patch("/me", { language: "ja" });
  const page = await device("/profile");
  await signIn(page, world, "Aiko");
  await button(page, ja.profile.signOut).click();
  await signIn(page, world, "Bob");
  await expect(button(page, "Sign out")).toBeVisible();
  expect((await world.signIn("Bob")).user.language).toBe("en");
});

test("a guest's tap on a poster keeps the saved guesses", async ({ device, world }) => {
  const { tide, moons } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put(`/predictions/${WEEKEND}`, picks(tide, { [tide]: 40e6 }));
  const page = await device("/play");
  await page.getByRole("radio", { name: "Paper Moons" }).click();
  await tab(page, "Profile").click();
  await signIn(page, world, "Ann");
  await tab(page, "Play").click();
  await button(page, "Submit").click();
  const saved = async () => (await ann.get(`/predictions/${WEEKEND}`)).prediction;
  await expect.poll(saved).toMatchObject(picks(moons, { [tide]: 40e6 }));
});

test("the Follow that led to signing in is made, one that was abandoned is not, and neither undoes a mute", async ({
  device,
  world,
}) => {
  const [{ tide, moons }, show] = [await seedSlate(world), await seedShow(world)];
  const ann = await world.signIn("Ann");
  await ann.put("/watchlist-items", { records: [followRecord(show.id, { muted: true })] });
  const undecided = await device(`/title/${moons}`);
  await button(undecided, /Watch Later/).click();
  await button(undecided, "Back").click();
  await tab(undecided, "Profile").click();
  await signIn(undecided, world, "Ann");
  for (const [id, action] of [
    [show.id, "Follow"],
    [tide, /Watch Later/],
  ]) {
    const page = await device(`/title/${id}`);
    await button(page, action).click();
    await enterCode(page, world, "Ann");
  }
  const items = async () => (await ann.get("/watchlist-items")).records.map(({ title, muted }) => [title.id, muted]);
  await expect.poll(items).toEqual([
    [show.id, true],
    [tide, false],
  ]);
});

test("a note outlives an expired sign-in, for its writer alone", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(`/diary/log/${tide}`);
  await noteField(page).fill("Half a thought");
  await expire(page, world);
  await expect(expiry(page)).toBeVisible();
  await expect(noteField(page)).toHaveValue("Half a thought");
  await signIn(page, world, "Ann");
  await button(page, "Save").click();
  await button(page, /Half a thought/).click();

  await noteField(page).fill("A whole thought");
  await expire(page, world);
  await signIn(page, world, "Bob");
  await expect(text(page, "Nothing logged yet")).toBeVisible();
  expect(await everything(page)).not.toContain("thought");
});

test("a guess outlives an expired sign-in", async ({ device, world }) => {
  await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Play").click();
  await page.getByRole("radio", { name: "Iron Tide" }).click();
  await guessField(page, "Iron Tide").fill("40m");
  await expire(page, world);
  await expect(expiry(page)).toBeVisible();
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");
  await signIn(page, world, "Ann");
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");
});

test("a browser's storage from 0.1.0 opens, sends its unsent edits and drops its saved answers", async ({
  device,
  world,
}) => {
  await upgradeTheirServer(world);
  const storageState = { cookies: [], origins: [{ origin: world.url, ...releasedStorage("browser") }] };
  const page = await device("/diary", { storageState });
  await expect(text(page, "Rewritten offline")).toBeVisible();
  await expect(text(page, "Synced")).toBeVisible();
  await expect(text(page, /Overtaken/)).toBeVisible();
  expect(await heldBy(await world.signIn("Ann"))).toEqual(ONCE_SYNCED);
  await tab(page, "Play").click();
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => /^(cache:\[|token)/.test(key)))).toEqual(
    [],
  );
});
