import { afterAll, expect, onTestFinished, test } from "vitest";
import { translatorFor } from "@/server/base/i18n";
import { rollDemo } from "@/server/office/demo/roll";
import { clientFor } from "../support/client";
import { startWorld } from "../support/world";
import { newPhone } from "./host/phone";

const SOON = { timeout: 30_000 };

const world = await startWorld({ demo: true });
afterAll(() => world.stop());
await rollDemo(world.ctx);
const { token, user } = await world.guest.post("/auth/sample", {});
const player = clientFor(world.url, token);
await world.admin.post("/admin/organisers", { address: user.email, organiser: true });
const { pick: film, weekendStart } = (await player.get("/predictions/history")).rounds[0];
const show = await world.idOf("The Long Thaw");
const { lastEpisode } = await player.get(`/tv/${show}/seasons`);
const [tierList] = (await player.get("/tierlists")).records;

/** Every screen, and a text that shows once its content has come. */
const screens = (t) => ({
  [`/play/result/${weekendStart}`]: new RegExp(film.name),
  "/play/history": t("history.title"),
  "/play/leaderboard": "Film Club",
  "/play/league/1": "matinee",
  "/play/leagues": t("leagues.title"),
  "/play/practice": t("play.whoWins"),
  "/play/practice-weekends": /2026|٢٠٢٦/,
  "/play?game=poster": t("puzzle.about"),
  "/box-office": film.name,
  "/box-office/archive/US": /^(2025|٢٠٢٥)$/,
  [`/box-office/chart/US/${weekendStart}`]: film.name,
  "/box-office/analytics/US": t("analytics.drop"),
  [`/run/${film.id}`]: t("run.compare"),
  [`/title/${film.id}`]: t("run.title"),
  [`/episode/${lastEpisode.id}`]: lastEpisode.name,
  "/shows": "Star Courier",
  "/search": t("search.title"),
  "/schedule": "Harbour Watch",
  "/inbox": t("notice.resultTitle"),
  "/tonight": t("tonight.picks"),
  "/theaters": t("theaters.nearYou"),
  "/diary": "Better than its trailer.",
  [`/diary/log/${film.id}`]: film.name,
  "/diary/list/watch-later": "Low Orbit",
  [`/diary/tiers/${tierList.id}`]: t("tiers.unranked"),
  "/profile": t("profile.signOut"),
  "/profile/language": "Deutsch",
  "/profile/country/home": /Afghanistan|أفغانستان|آيسلندا/,
  "/profile/time-zone": /GMT|UTC|غرينتش/,
  "/profile/imports": /Letterboxd/,
  "/profile/office": "Estimates",
  "/invite/x": t("joining.invited"),
  "/premium": t("premium.restore"),
});

async function samplePhone(platform, traits) {
  const t = translatorFor(traits.language ?? "en");
  const phone = newPhone(platform, world.url, traits);
  onTestFinished(phone.quit);
  phone.start();
  await phone.tap(t("demo.enter"));
  await phone.control(new RegExp(`^${t("inbox.title")}`));
  return { phone, t };
}

test.each([
  { platform: "ios", language: "en", expoGo: true },
  { platform: "ios", language: "ar", expoGo: false },
  { platform: "android", language: "en", expoGo: false },
  { platform: "android", language: "ar", expoGo: true },
])(
  "$platform in $language (Expo Go: $expoGo) predicts, ticks and opens every screen",
  async ({ platform, ...traits }) => {
    const { phone, t } = await samplePhone(platform, traits);
    const { storage, keychain, errors } = phone.device;
    const [opener] = (await player.get("/predictions/current")).openers;
    const millions = 40 + platform.length + Number(traits.expoGo);

    await phone.open("/play");
    await phone.type(t("play.guessFor", { film: opener.name }), `${millions}m`);
    await phone.tap(opener.name, "radio");
    await phone.tap(t("play.submit"));
    const saved = async () => (await player.get("/predictions/current")).prediction;
    await expect.poll(saved, SOON).toMatchObject({ pickNo1: opener.id, openings: [{ grossUsd: millions * 1e6 }] });

    const marks = async () => (await player.get("/watched-episodes")).records.filter(({ deleted }) => !deleted).length;
    const marked = await marks();
    await phone.open(`/title/${show}`);
    const tick = () => phone.views().find(({ props }) => props.role === "checkbox");
    await expect.poll(tick, SOON).toBeDefined();
    await phone.tap(tick().props.accessibilityLabel);
    await expect.poll(async () => Math.abs((await marks()) - marked), SOON).toBe(1);

    for (const [link, text] of Object.entries(screens(t))) {
      await phone.open(link);
      await expect.soft(phone.sees(text), link).resolves.toBeDefined();
    }
    await phone.open(`/poster/${film.id}`);
    await phone.tap(t("title.zoomIn"));
    await phone.open(`/video/${film.id}/0`);
    await expect.poll(() => phone.views().some(({ name }) => name.includes("ExpoVideo")), SOON).toBe(true);

    expect(phone.device.mirrored).toBe(traits.language === "ar" && !traits.expoGo);
    const secret = /"token":"([\w-]+)"/.exec([...keychain.values()].join())[1];
    expect([...storage.values()].join()).not.toContain(secret);
    expect(errors).toEqual([]);
  },
);

test.each([true, false])("choosing an app icon does no harm (Expo Go: %s)", async (expoGo) => {
  await player.patch("/me", { iconId: "amber" });
  const { phone } = await samplePhone("ios", { expoGo });
  await phone.open("/profile");
  await phone.tap("Rose", "radio");
  await expect.poll(async () => (await player.get("/me")).iconId, SOON).toBe("rose");
  await expect.poll(() => phone.device.icon, SOON).toBe(expoGo ? null : "Rose");
  expect(phone.device.errors).toEqual([]);
});

test("an account in a zone that the phone lacks can still start the app", async () => {
  const { phone, t } = await samplePhone("android", { missingZones: ["Europe/Kyiv"] });
  await world.query(`update users set time_zone = 'Europe/Kyiv' where email = '${user.email}'`);
  phone.start();
  await expect
    .poll(() => [...phone.device.storage.values(), ...phone.device.keychain.values()].join(), SOON)
    .toContain("Kyiv");
  phone.start();
  await phone.sees(t("tonight.title"));
  await phone.open("/play?weekend=2027-01-15");
  await phone.sees(/Kyiv time/);
  expect(phone.device.errors).toEqual([]);
});
