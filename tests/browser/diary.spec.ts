import { randomUUID } from "node:crypto";
import { button, enterCode, expect, signedIn, tab, test, text } from "../support/browser";
import { film, seedSlate, STAMP } from "../support/fixtures";
import { diaryEntry, tierList, watchlist } from "../support/records";

async function startList(page, name) {
  await button(page, "New list").click();
  await page.getByRole("textbox", { name: "List name" }).fill(name);
}

test("lists made offline survive a restart and then sync, and Watch Later cannot be deleted", async ({
  device,
  world,
}) => {
  const page = await signedIn({ device, world }, "Ann");
  await page.route("**/api/**", (route) => route.abort());
  await tab(page, "Diary").click();
  await tab(page, "Watchlists").click();
  for (const name of ["Noir", "Westerns"]) {
    await startList(page, name);
    await button(page, "Save").click();
  }
  await button(page, "Reorder").click();
  await button(page, "Move Westerns up").click();
  await expect(button(page, "Move Noir up")).toBeVisible();
  await page.reload();
  await expect(text(page, "2 changes waiting to sync")).toBeVisible();
  await page.unrouteAll();
  await expect(text(page, "Synced")).toBeVisible();
  const { records } = await (await world.signIn("Ann")).get("/watchlists");
  expect(records.sort((a, b) => a.position - b.position).map(({ name }) => name)).toEqual(["Westerns", "Noir"]);
  await page.goto("/diary/list/watch-later");
  await expect(text(page, "This list is empty")).toBeVisible();
  await expect(button(page, "Delete list")).toBeHidden();
});

test("an edit that has been shown survives an instant reload, and one in another tab", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  await page.context().route("**/api/**", (route) => route.abort());
  const tabs = [page, await page.context().newPage()];
  for (const one of tabs) {
    await one.goto("/diary");
    await tab(one, "Watchlists").click();
  }
  for (const [at, one] of tabs.entries()) {
    await startList(one, `List ${at}`);
    // The page stalls as soon as it shows the edit, so only a write that needs no more of it can land.
    await one.evaluate(
      (count) =>
        new MutationObserver((_, observer) => {
          if (!document.body.innerText.includes(`${count} change`)) return;
          observer.disconnect();
          location.reload();
          for (const until = performance.now() + 500; performance.now() < until;);
        }).observe(document.body, { subtree: true, childList: true, characterData: true }),
      at + 1,
    );
    await Promise.all([one.waitForEvent("load"), button(one, "Save").dispatchEvent("click")]);
  }
  await page.reload();
  await expect(text(page, "2 changes waiting to sync")).toBeVisible();
});

test("deleting an account leaves none of its records in the browser", async ({ device, world }) => {
  await (await world.signIn("Ann")).put("/watchlists", { records: [{ id: randomUUID(), name: "Noir", ...STAMP }] });
  const page = await signedIn({ device, world }, "Ann");
  const stored = async () => JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
  await expect.poll(stored).toContain("Noir");
  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await expect.poll(stored).not.toMatch(/Noir|sync:/);
});

test("a diary of 10,000 entries reaches a new device and scrolls, and one edit sends one record", async ({
  device,
  world,
}) => {
  const ann = await world.signIn("Ann");
  for (let batch = 0; batch < 10; batch += 1) {
    const records = Array.from({ length: 1000 }, (_, at) => {
      const serial = batch * 1000 + at;
      return {
        id: randomUUID(),
        title: film(1, `Film ${serial}`),
        watchedOn: new Date(Date.UTC(2026, 11, 31 - serial)).toISOString().slice(0, 10),
        note: "A note. ".repeat(40),
        ...STAMP,
      };
    });
    await ann.put("/diary", { records });
  }
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await expect(text(page, "10,000 entries")).toBeVisible({ timeout: 60_000 });
  await page.route("**/api/diary?*", (route) =>
    route.fulfill({ json: { records: [], cursor: "10000.0", more: false, reset: false } }),
  );
  await page.reload();
  await expect(text(page, "10,000 entries")).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2e6);
    await expect(text(page, "Film 9999")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await text(page, "Film 9999").click();
  await page.getByRole("switch", { name: "Rewatch" }).click();
  expect(await page.getByTestId("diary-entry").count()).toBeLessThan(50);
  const [request] = await Promise.all([
    page.waitForRequest((one) => one.method() === "PUT"),
    button(page, "Save").click(),
  ]);
  expect(request.postDataJSON().records).toMatchObject([{ title: { name: "Film 9999" }, rewatch: true }]);
  await expect(text(page, "Film 9999")).toBeInViewport();
});

test("a first pull that fails is neither synced nor an empty diary", async ({ device, world }) => {
  await (await world.signIn("Ann")).put("/diary", { records: [diaryEntry()] });
  const page = await device("/diary");
  await page.route("**/api/diary?*", (route) => route.fulfill({ status: 503 }));
  await button(page, "Sign in").click();
  await enterCode(page, world, "Ann");
  await expect(text(page, /could not be loaded/)).toBeVisible();
  await expect(text(page, /^Synced|Nothing logged yet|0 entries/)).toBeHidden();
  await page.unrouteAll();
  // It tries again by itself.
  await expect(text(page, "1 entry")).toBeVisible({ timeout: 30_000 });
});

test("an open entry saves only what was touched, its stars rate, and a note that lost is kept as a copy", async ({
  device,
  world,
}) => {
  const ann = await world.signIn("Ann");
  const entry = diaryEntry();
  const rewrite = (note, updatedAt) => ann.put("/diary", { records: [{ ...entry, note, updatedAt }] });
  await ann.put("/diary", { records: [entry] });
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Diary").click();
  await button(page, /Iron Tide/).click();
  await page.getByLabel("Date watched").fill("0026-01-01");
  await expect(page.getByRole("alert")).toContainText("Check the year");
  await expect(button(page, "Save")).toBeDisabled();
  await page.getByLabel("Date watched").fill("2026-01-01");
  await rewrite("From B", "2027-01-03T00:00:00Z");
  await page.getByTestId("star-2").click({ clickCount: 2 });
  await button(page, "Save").click();
  await expect.poll(async () => (await ann.get("/diary")).records).toMatchObject([{ note: "From B", rating: 1.5 }]);

  await button(page, /Iron Tide/).click();
  world.at("2027-01-05T13:00:00Z");
  await rewrite("From B again", "2027-01-05T13:00:00Z");
  await page.getByRole("textbox", { name: "Note" }).fill("From A");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("“Iron Tide” was changed on two devices");
  await button(page, "Keep as a new copy").click();
  for (const note of ["From A", "From B again"])
    await expect(page.getByTestId("diary-entry").filter({ hasText: note })).toBeVisible();
});

test("a refused tier edit gives its reason, and is sent once Premium is back", async ({ device, world }) => {
  const ann = await world.premium("Ann");
  const list = tierList();
  const grant = (until) => world.admin.post("/admin/premium", { address: ann.user.email, until });
  await ann.put("/tierlists", { records: [list] });
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(`/diary/tiers/${list.id}`);
  await button(page, "Rename list").click();
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "List name" }).fill("Renamed");
  await button(page, "Save").click();
  await grant("2020-01-01");
  await page.context().setOffline(false);
  await expect(text(page, "Your change to “Renamed” is only on this device")).toBeVisible();
  await expect(text(page, "This is part of Premium")).toBeVisible();
  await grant("2100-01-01");
  await expect.poll(async () => (await ann.get("/tierlists")).records).toMatchObject([{ name: "Renamed" }]);
});

test("offline, a saved title goes on a list and into the diary, by search or from its page", async ({
  device,
  world,
}) => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put("/watchlists", { records: [watchlist("Noir")] });
  const page = await signedIn({ device, world }, "Ann");
  async function choose(opener) {
    await button(page, opener).click();
    await page.getByRole("searchbox").fill("jar night");
    await page.getByRole("dialog").getByRole("button", { name: "Nightjar" }).click();
  }
  await page.goto(`/title/${tide}`);
  await expect(button(page, /^More/)).toBeVisible();
  await tab(page, "Box Office").click();
  await expect(button(page, /Nightjar/)).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await tab(page, "Home").click();
  await button(page, /^More/).click();
  await button(page, /^Add to (a )?list/i).click();
  await page.getByRole("switch", { name: "Noir" }).click();
  await button(page, "Done").click();
  await tab(page, "Diary").click();
  await choose("Log to Diary");
  await button(page, "Save").click();
  await tab(page, "Watchlists").click();
  await button(page, /^Noir/).click();
  await choose("Add a title");
  await page.unrouteAll();
  const names = (url) => async () => (await ann.get(url)).records.map(({ title }) => title.name).sort();
  await expect.poll(names("/watchlist-items")).toEqual(["Iron Tide", "Nightjar"]);
  await expect.poll(names("/diary")).toEqual(["Nightjar"]);
});
