import { expect, part, signedIn, test, text } from "../support/browser";
import { seedSlate } from "../support/fixtures";

/** Goes to a path, and returns once the app there waits for changes. */
const openAt = (page, path) => Promise.all([page.waitForRequest(/changes\?since/), page.goto(path)]);

test("Premium and settings reach another device, which in between asks for nothing", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  const phone = await world.signIn("Ann");
  await page.clock.install({ time: world.now() });
  await openAt(page, "/profile");
  await expect(part(page, "ad")).toHaveCount(1);
  await world.premium("Ann");
  await expect(part(page, "ad")).toHaveCount(0);
  await phone.patch("/me", { hideSpoilers: true });
  await expect(page.getByRole("switch", { name: /Hide spoilers/ })).toBeChecked();

  await seedSlate(world);
  let asked = [];
  page.on("request", (request) => request.url().includes("/api/") && asked.push(request.url()));
  for (const path of ["/play", "/diary"])
    await expect(async () => {
      await openAt(page, path);
      await page.waitForTimeout(2000);
      asked = [];
      await page.clock.fastForward(45_000);
      await page.waitForTimeout(500);
      expect(asked).toEqual([]);
    }).toPass({ timeout: 30_000 });
});

test("a league shows a friend who joins, and is gone for one who is removed", async ({ device, world }) => {
  const page = await signedIn({ device, world }, "Ann");
  const [ann, host, friend] = [await world.signIn("Ann"), await world.signIn("Host"), await world.signIn("Bo")];
  const { id, code } = await host.post("/leagues", { name: "Film Club" });
  await ann.post("/leagues/join", { code });
  await openAt(page, `/play/league/${id}`);
  await expect(text(page, /2 players/)).toBeVisible();
  await friend.post("/leagues/join", { code });
  await expect(text(page, /3 players/)).toBeVisible();
  await host.delete(`/leagues/${id}/members/${ann.user.id}`);
  await expect(text(page, /Only its members can see it/)).toBeVisible();
});

test("a guest sees the slate arrive, though a proxy failed the first waiting request", async ({ device, world }) => {
  const page = await device("/", { serviceWorkers: "block" });
  await page.route(/changes\?since/, (route) => route.fulfill({ status: 504 }), { times: 2 });
  await openAt(page, "/play");
  await seedSlate(world);
  await expect(page.getByRole("radio", { name: "Iron Tide" })).toBeVisible();
});

test("an invite link's preview names the league, as text", async ({ page, world }) => {
  const name = `"><i>$& Club</i>`;
  const { code } = await (await world.signIn("Host")).post("/leagues", { name });
  await page.route("**/*.js", (route) => route.abort());
  for (const [path, title] of [
    [`/play/join/${code}`, `Join ${name}`],
    ["/play/join/WRONG123", "Join Box Office Tracker"],
    ["/invite/anything", "Join Box Office Tracker"],
  ]) {
    await page.goto(world.url + path);
    await expect(page).toHaveTitle(title);
    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute("content", title);
  }
});
