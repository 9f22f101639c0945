import { randomUUID } from "node:crypto";
import { emptyTiers } from "@/shared/rules/tiers";
import { seriousFaults, unreadableTexts } from "../support/access";
import { button, expect, test as base } from "../support/browser";
import { clientFor } from "../support/client";
import { serveShifted } from "../support/served-week";

/** Home and Play differ on either side of the lock. */
const DAYS = { "before the lock": "2027-01-07T12:00:00Z", "after the lock": "2027-01-10T12:00:00Z" };

/** The demo on a given day, in place of an empty server. */
const test = base.extend({
  day: [DAYS["after the lock"], { option: true }],
  async world({ day }, provide) {
    const demo = await serveShifted(day, "demo");
    await provide(demo);
    await demo.stop();
  },
});

/** Every screen with something on it, and the buttons or tabs that open its other parts and its sheets. */
async function visitsTo(demo) {
  const player = clientFor(demo.url, (await demo.guest.post("/auth/sample", {})).token);
  const { pick, weekendStart } = (await player.get("/predictions/history")).rounds.find(
    ({ prediction }) => prediction.state === "scored" && prediction.openings.length,
  );
  const show = await demo.idOf("The Long Thaw");
  const { lastEpisode } = await player.get(`/tv/${show}/seasons`);
  const { credits } = await player.get(`/titles/${pick.id}`);
  const record = { id: randomUUID(), updatedAt: new Date(demo.now()).toISOString() };
  await player.put("/diary", {
    records: [{ ...record, title: pick, watchedOn: "2025-03-16", rating: 4.5, note: "Loud and good" }],
  });
  await player.put("/tierlists", {
    records: [{ ...record, name: "Best", kind: "movie", version: 1, tiers: { ...emptyTiers(), S: [pick] } }],
  });
  return [
    ...[
      "/",
      "/search",
      "/inbox",
      "/tonight",
      "/box-office",
      "/box-office/archive/US",
      "/box-office/analytics/US",
      "/play?game=poster",
      "/play/history",
      "/play/leagues",
      "/diary/list/watch-later",
      "/profile/language",
      "/profile/time-zone",
      "/profile/country/home",
      "/profile/imports",
      "/premium",
      "/theaters",
      "/play/practice",
      "/play/practice-weekends",
      "/organise/x",
      "/invite/x",
      "/unsubscribe/x",
    ].map((path) => [path]),
    ["/play", "Next weekend", /Comps/],
    [`/play/result/${weekendStart}`, /See the sum/],
    ["/play/leaderboard", "Season"],
    ["/play/league/1", "Picks"],
    [`/box-office/chart/US/${weekendStart}`, "Worldwide"],
    [`/title/${pick.id}`, "Where to Watch"],
    [`/title/${credits[0].person.id}`, "Add to Tier List"],
    [`/title/${show}`, "About", "More actions"],
    ["/shows", "All"],
    [`/run/${pick.id}`, "Compare with another film"],
    [`/episode/${lastEpisode.id}`],
    ["/schedule", "More actions", /calendar/i],
    ["/diary", "Watchlists", "Tier Lists"],
    [`/diary/log/${pick.id}`],
    [`/diary/tiers/${record.id}`],
    ["/profile", /^Display name/],
    [`/poster/${pick.id}`],
    [`/video/${pick.id}/0`],
  ];
}

async function walk({ device, world }, { fontSize = 16, ...options }, inspect) {
  const visits = await visitsTo(world);
  const page = await device("/sign-in", {
    permissions: ["geolocation"],
    geolocation: { latitude: 52.52, longitude: 13.4 },
    reducedMotion: "reduce",
    ...options,
  });
  await (await page.context().newCDPSession(page)).send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
  await page.reload();
  const look = async (where) => {
    await page.getByRole("button").first().waitFor();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await page.evaluate(() => Promise.allSettled(document.getAnimations().map((one) => one.finished)));
    await inspect(page, where);
  };
  await look("/sign-in");
  await button(page, "Enter as a sample player").click();
  await button(page, /^Inbox|^Messages|^Notifications/).waitFor();
  for (const [path, ...presses] of visits) {
    await page.goto(path);
    await look(path);
    for (const name of presses) {
      await page.getByRole("button", { name }).or(page.getByRole("tab", { name })).first().click();
      await look(`${path} ${name}`);
    }
  }
}

test.describe.configure({ timeout: 600_000 });

for (const [colorScheme, when] of [
  ["light", "before the lock"],
  ["dark", "after the lock"],
]) {
  test.describe(when, () => {
    test.use({ day: DAYS[when] });
    test(`axe finds no serious fault on any screen, ${colorScheme}`, ({ device, world }) =>
      walk({ device, world }, { colorScheme }, async (page, where) => {
        expect.soft(await seriousFaults(page), where).toEqual([]);
      }));
  });
}

test("with text at 200%, every screen keeps its text readable", ({ device, world }) =>
  walk({ device, world }, { fontSize: 32 }, async (page, where) => {
    expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe("32px");

    expect.soft(await page.evaluate(unreadableTexts), where).toEqual([]);
  }));
