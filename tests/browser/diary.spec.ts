import { randomUUID } from "node:crypto";
import { button, expect, signedIn, tab, test, text } from "../support/browser";
import { film, STAMP } from "../support/fixtures";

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
  await page.context().route("**/api/watchlists*", (route) => route.abort());
  const tabs = [page, await page.context().newPage()];
  for (const one of tabs) {
    await one.goto("/diary");
    await tab(one, "Watchlists").click();
  }
  for (const [at, one] of tabs.entries()) {
    await startList(one, `List ${at}`);
    // The page stalls as soon as it shows the edit, so only a write that needs no more of it can land.
    await one.evaluate(() =>
      new MutationObserver((_, observer) => {
        if (!document.body.innerText.includes("waiting to sync")) return;
        observer.disconnect();
        location.reload();
        for (const until = performance.now() + 500; performance.now() < until;);
      }).observe(document.body, { subtree: true, childList: true, characterData: true }),
    );
    await Promise.all([one.waitForEvent("load"), button(one, "Save").click()]);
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
