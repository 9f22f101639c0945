import { expect, onTestFinished, test } from "vitest";
import { addDays } from "@/shared/rules/calendar";
import { worldForEachTest } from "../support/each-test";
import { chart, followRecord, MONDAY_AFTER, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { newPhone } from "./host/phone";

const world = await worldForEachTest();
const SOON = { timeout: 30_000 };
const QUARTER_HOUR_MS = 900_000;

async function signedInPhone(platform) {
  const phone = newPhone(platform, world.url);
  onTestFinished(phone.quit);
  phone.start();
  await phone.sees("Tonight");
  await phone.open("/sign-in");
  await phone.type("Email address", "ada@example.com");
  await phone.tap("Send code");
  await phone.sees("Six-digit code");
  await phone.type("Six-digit code", world.lastCode("ada@example.com"));
  return phone;
}

/** The phone's clock is the real one, and so is wrong by the server's. The app has to allow for that. */
const phoneAheadMs = () => Date.now() - +world.ctx.now();
const bodies = (requests) => [...requests].map(({ content }) => content.body);

function scheduleOf({ device }) {
  const lines = [...device.scheduled.values()].map(({ trigger, content }) => {
    const at = Math.round((trigger.timestamp - phoneAheadMs()) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    return `${new Date(at).toISOString().slice(5, 16)} ${content.data.link.replace(/\d+$/, "").split("?")[0]}`;
  });
  return lines.sort();
}

test.each(["ios", "android"])("through a week, %s shows each message once, with the app closed", async (platform) => {
  const { tide } = await seedSlate(world);
  const show = await seedShow(world);
  const player = await world.signIn("Ada", "Europe/Berlin");
  await world.import("titles", [{ name: "Old Year", releaseDate: "2026-12-18", wide: true }]);
  world.at("2026-12-16T12:00:00Z");
  await player.put("/predictions/2026-12-18", picks(await world.idOf("Old Year")));
  world.at("2027-01-05T12:00:00Z");
  const aheadMs = phoneAheadMs();

  // Tuesday: both open rounds have a reminder, three hours before Berlin's midnight.
  const phone = await signedInPhone(platform);
  const { scheduled, shown, errors } = phone.device;
  await expect.poll(() => scheduleOf(phone), SOON).toEqual(["01-07T20:00 /play", "01-14T20:00 /play"]);
  await phone.open(`/title/${show.id}`);
  await phone.tap("Follow");
  await phone.open("/play");
  await phone.tap("Iron Tide", "radio");
  await phone.type("Opening gross for Iron Tide", "40m");
  await phone.sees("$40,000,000");
  await phone.tap("Submit");
  await expect
    .poll(() => scheduleOf(phone), SOON)
    .toEqual(["01-11T02:00 /episode/", "01-14T20:00 /play", "01-18T02:00 /episode/"]);
  expect((await player.get(`/predictions/${WEEKEND}`)).prediction).toMatchObject(picks(tide, { [tide]: 40_000_000 }));
  phone.quit();

  // Sunday night the episode airs, and on Monday the background task fetches the result.
  world.at("2027-01-11T02:01:00Z");
  phone.ringUntil(+world.ctx.now() + aheadMs + QUARTER_HOUR_MS);
  await world.runJob("alerts");
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 50_000_000, "Paper Moons": 30_000_000 }));
  await phone.runBackgroundTasks();
  const inbox = (await player.get("/notifications")).messages.reverse();
  expect(inbox.map(({ kind }) => kind)).toEqual(["episodeAired", "result"]);
  expect(bodies(shown)).toEqual(inbox.map(({ body }) => body));

  phone.start();
  await phone.sees("Who wins the weekend?");
  await phone.tapNotification(shown[0]);
  await phone.sees("Meltwater");

  // A move, a toggle, a language and a mute, each made somewhere else.
  await world.import("episodes", [{ ...show.episodes.at(-1), airTime: "15:00" }]);
  await player.patch("/notifications/preferences", { enabled: { reminder: false } });
  await expect.poll(() => scheduleOf(phone), SOON).toEqual(["01-17T20:00 /episode/"]);
  await player.patch("/me", { language: "de" });
  await expect.poll(() => bodies(scheduled.values()), SOON).toEqual([expect.stringMatching(/^Jetzt/)]);
  await player.patch("/me", { language: "en" });
  await player.patch("/notifications/preferences", { enabled: { reminder: true } });
  await player.put("/watchlist-items", { records: [followRecord(show.id, { muted: true, updatedAt: MONDAY_AFTER })] });
  await expect.poll(() => scheduleOf(phone), SOON).toEqual(["01-14T20:00 /play", "01-21T20:00 /play"]);
  expect(shown).toHaveLength(3);

  await phone.open("/profile");
  await phone.tap("Sign out");
  await expect.poll(() => scheduled.size + shown.length, SOON).toBe(0);
  expect(errors).toEqual([]);
});

test("a full schedule keeps the soonest, within iOS's limit, and never names an episode", async () => {
  const episodes = Array.from({ length: 100 }, (_, at) => ({
    show: `Daily ${"ABCDEFGHIJ"[at % 10]} Show`,
    season: 1,
    number: 1 + Math.floor(at / 10),
    name: `Spoiler ${at}`,
    airsAt: `${addDays("2027-01-06", Math.floor(at / 10))}T20:00:00Z`,
  }));
  await world.import(
    "titles",
    episodes.slice(0, 10).map(({ show }) => ({ kind: "tv", name: show })),
  );
  await world.import("episodes", episodes);
  const shows = await Promise.all(episodes.slice(0, 10).map(({ show }) => world.idOf(show)));
  await (await world.signIn("Ada")).put("/watchlist-items", { records: shows.map((id) => followRecord(id)) });

  const phone = await signedInPhone("ios");
  await expect.poll(() => phone.device.scheduled.size, SOON).toBe(60);
  expect(scheduleOf(phone).at(-1)).toBe("01-11T20:00 /episode/");
  expect(JSON.stringify([...phone.device.scheduled.values()])).not.toContain("Spoiler");
});
