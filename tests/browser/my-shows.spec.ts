import { button, enterCode, expect, part, signedIn, tab, test, text } from "../support/browser";
import { followRecord, seedShow, STAMP } from "../support/fixtures";

const rows = (page) => part(page, "up-next-row");
const cutOff = (page) => page.route("**/api/**", (route) => route.abort());

/** As on a slow disk: each write to that IndexedDB store lasts two seconds, and is lost if the page closes first. */
const slowDownWrites = (page, storeName) =>
  page.evaluate((name) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      const until = performance.now() + 2000;
      const keepBusy = () => performance.now() < until && (this.count().onsuccess = keepBusy);
      if (this.name === name) keepBusy();
      return put.apply(this, given);
    };
  }, storeName);

/** Ann is watching two shows, has caught up with one, has not started one, and has stopped one. */
async function annsShows(world) {
  await seedShow(world);
  const show = (name, ...dates) =>
    dates.map((airDate, at) => ({ show: name, season: 1, number: at + 1, airDate, runtime: 30 }));
  await world.import("episodes", [
    ...show("Courier", "2020-01-01", "2020-01-08"),
    ...show("Floors", "2020-01-01"),
    { show: "Floors", season: 2, number: 1, airDate: "2027-01-15" },
    ...show("Unseen", "2020-01-01"),
    ...show("Dropped", "2020-01-01", "2027-01-04", "2027-01-08"),
  ]);
  const ann = await world.signIn("Ann");
  const ids = [1, 2, 3, 4, 5];
  await ann.put("/watchlist-items", { records: ids.map((id) => followRecord(id, { stopped: id === 5 })) });
  for (const showId of [1, 2, 3, 5]) {
    const [{ id }] = (await world.guest.get(`/tv/${showId}/seasons/1`)).episodes;
    const watchedAt = `2026-12-0${showId}T20:00:00Z`;
    await ann.put("/watched-episodes", { records: [{ id: String(id), showId, watchedAt, ...STAMP }] });
  }
}

async function openAsAnn({ device, world }, path) {
  const page = await signedIn({ device, world }, "Ann");
  // The bare address would restore the last position.
  await (path === "/" ? tab(page, "Home").click() : page.goto(path));
  return page;
}

test("Up next is one request, and a tick advances in place with Undo", async ({ device, world }) => {
  await annsShows(world);
  const page = await openAsAnn({ device, world }, "/shows");
  await expect(rows(page)).toHaveText([/CourierS1 E2.*1 left · 30 min/, /S1 E2 · The Core Sample4 left · 3 h 20 min/]);
  await page.goto("about:blank");
  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await page.goto("/shows");
  await expect(text(page, "5 episodes to watch · 3 h 50 min")).toBeVisible();
  await expect(button(page, /Floors/)).toContainText("Season 2 starts Fri, Jan 15In 10 days");

  const place = await rows(page).last().boundingBox();
  await button(page, "Mark as watched: Courier · S1 E2").click();
  await button(page, "Mark as watched: The Long Thaw · S1 E2").click();
  await button(page, "Mark as watched: The Long Thaw · S1 E3").click();
  await expect(rows(page)).toHaveText([/CourierCaught up/, /S2 E1 · Breakup2 left/]);
  expect(await rows(page).last().boundingBox()).toEqual(place);
  await button(page, "Undo").click();
  await expect(rows(page).last()).toContainText("S1 E3 · Whiteout");

  await button(page, /^Stopped/).click();
  await expect(button(page, /Dropped/)).toContainText("Stopped · 1 of 2 watched");
  await tab(page, "Schedule").click();
  await expect(part(page, "schedule-row")).toHaveText([/Floe/, /Meltwater/, /Floors/, /Open Sea/]);
  await page.getByRole("checkbox", { name: "Watched: The Long Thaw · S2 E2" }).click();
  await tab(page, "Up next").click();
  await expect(text(page, "0 episodes to watch")).toBeVisible();
  expect(asked.filter((path) => /^\/api\/(tv\/(?!airing)|titles|episodes)/.test(path))).toEqual(["/api/tv/guides"]);
});

test("a stopped show keeps its marks, and leaves Up next until it is resumed", async ({ device, world }) => {
  await annsShows(world);
  const page = await openAsAnn({ device, world }, "/");
  await rows(page).getByText("Courier", { exact: true }).click();
  await button(page, "More actions").click();
  await button(page, /^Stop watching/).click();
  await button(page, "Back").click();
  await expect(rows(page)).toHaveText([/The Long Thaw/]);
  await button(page, "My shows").click();
  await button(page, /^Stopped/).click();
  await button(page, /Courier/).click();
  await button(page, "Resume watching").click();
  await button(page, "Back").click();
  await tab(page, "Up next").click();
  await expect(rows(page)).toHaveText([/CourierS1 E2/, /The Long Thaw/]);
});

test("offline after a restart, a show never opened has every season and episode", async ({ device, world }) => {
  await annsShows(world);
  const page = await openAsAnn({ device, world }, "/profile");
  await slowDownWrites(page, "guides");
  await tab(page, "Home").click();
  await expect(rows(page)).toHaveCount(2);
  await cutOff(page);
  await page.reload();
  await rows(page).getByText("The Long Thaw").click();
  await button(page, "Mark season watched").click();
  await button(page, /^Up next S2 E1/).click();
  await text(page, "Breakup").click();
  await button(page, "Mark as watched").click();
  await button(page, /^Next episode/).click();
  await expect(page.getByRole("heading", { name: "Floe" })).toBeVisible();
  await page.goto("/shows");
  await expect(rows(page).first()).toContainText("S2 E2 · FloeNew1 left");
});

test("a show followed offline is on Home", async ({ device, world }) => {
  await world.import(
    "episodes",
    [1, 2].map((number) => ({ show: "Courier", season: 1, number, airDate: "2020-01-01" })),
  );
  const page = await openAsAnn({ device, world }, "/title/1");
  await expect(text(page, "Episode 2")).toBeVisible();
  await cutOff(page);
  await button(page, "Follow").click();
  await button(page, "Back").click();
  await button(page, /Courier Not started/).click();
  await page.getByRole("checkbox", { name: "Watched: Episode 1" }).click();
  await button(page, "Back").click();
  await expect(rows(page)).toHaveText([/CourierS1 E2/]);
});

test("a guest's Follow joins the account, whose lists leave the device at sign-out", async ({ device, world }) => {
  const { id } = await seedShow(world);
  const page = await device(`/title/${id}`);
  const keptLists = () =>
    page.evaluate(async () => {
      const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some(({ name }) => name === "guides")) return 0;
      const database = await resultOf(indexedDB.open("guides"));
      return resultOf(database.transaction("guides").objectStore("guides").count());
    });
  await button(page, "Follow").click();
  await enterCode(page, world, "Ann");
  await expect(button(page, "Following")).toBeVisible();
  await expect.poll(keptLists).toBe(1);
  await tab(page, "Profile").click();
  await button(page, "Sign out").click();
  await expect.poll(keptLists).toBe(0);
});

test("the schedule survives shrinking before its rows have reported their sizes", async ({ device, world }) => {
  const dates = [...Array(4).fill("2026-12-30"), "2027-01-09"];
  await world.import(
    "titles",
    dates.map((_, at) => ({ kind: "tv", name: `Show ${at}`, status: "Ended" })),
  );
  await world.import(
    "episodes",
    dates.map((airDate, at) => ({ show: `Show ${at}`, season: 1, number: 1, airDate })),
  );
  const ann = await world.signIn("Ann");
  await ann.put("/watchlist-items", { records: dates.map((_, at) => followRecord(at + 1)) });
  const page = await openAsAnn({ device, world }, "/schedule");
  await expect(part(page, "schedule-row")).toHaveCount(5);

  // A size is reported from a timer, which on a busy device may run after the list has changed.
  await page.addInitScript(() => {
    window.lateReports = [];
    window.ResizeObserver = class extends ResizeObserver {
      constructor(onResize) {
        super((entries) => {
          const { setTimeout } = window;
          window.setTimeout = (report) => window.lateReports.push(report);
          onResize(entries);
          window.setTimeout = setTimeout;
        });
      }
    };
  });
  await cutOff(page);
  await page.reload();
  await expect(page.getByTestId("schedule-row")).toHaveCount(5);
  await page.waitForFunction(() => window.lateReports.length > 5);
  await page.clock.setSystemTime("2027-01-07T12:00Z");
  await expect(page.getByTestId("schedule-row")).toHaveCount(1);
  await page.evaluate(() => window.lateReports.forEach((report) => report()));
  await expect(part(page, "schedule-row")).toContainText("Show 4");
});
