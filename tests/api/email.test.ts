import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { clientFor } from "../support/client";
import { worldForEachTest } from "../support/each-test";
import { chart, MONDAY_AFTER, picks, seedSlate, tableOf, WEEKEND } from "../support/fixtures";
import { startMailServer } from "../support/mail-server";
import { onPostgres } from "../support/scratch";
import { startWorld } from "../support/world";

const mail = await startMailServer();
afterAll(mail.stop);
const world = await worldForEachTest({ env: mail.env });
const { guest } = world;
const appUrl = "https://game.example";
const THURSDAY_NIGHT = "2027-01-14T22:00Z";
const recipients = () => mail.received.map(({ to }) => to[0].address).sort();
const header = (message, name) => message.headers.find(({ key }) => key === name).value;
beforeEach(mail.accept);

function withSetting(name, value) {
  const before = world.ctx.settings[name];
  world.ctx.settings[name] = value;
  onTestFinished(() => void (world.ctx.settings[name] = before));
}

async function signIn(name) {
  const email = `${name.toLowerCase()}@example.com`;
  await guest.post("/auth/email/code", { email });
  const player = clientFor(world.url, (await guest.post("/auth/verify", { email, code: mail.lastCode() })).token);
  await player.patch("/me", { displayName: name });
  mail.received.length = 0;
  return player;
}

/** Each has picked the winner and turned email on. */
async function subscribers(...names) {
  const { tide } = await seedSlate(world);
  const players = [];
  for (const name of names) {
    const player = await signIn(name);
    await player.put(`/predictions/${WEEKEND}`, picks(tide));
    await player.put("/notifications/email", { enabled: true, appUrl });
    players.push(player);
  }
  return players;
}

async function settle() {
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
}

async function sendAt(instant) {
  world.at(instant);
  await world.runJob("email");
}

describe("a sign-in code by email", () => {
  const email = "fan@example.com";
  const ask = () => guest.refusal("POST", "/auth/email/code", { email });

  test("counts towards an address's ten an hour only if it went out", async () => {
    withSetting("RATE_LIMIT_PER_MINUTE", 1200);
    mail.refuse();
    for (let tries = 0; tries < 11; tries += 1) expect(await ask()).toBe("503 unavailable");
    mail.accept();
    for (let sent = 0; sent < 10; sent += 1) expect(await ask()).toBe("204 undefined");
    expect(await ask()).toBe("429 rate_limited");
    expect((await guest.post("/auth/verify", { email, code: mail.lastCode() })).user.email).toBe(email);

    world.at("2027-01-05T11:00Z");
    expect(await ask(), "after the clock steps back").toBe("204 undefined");
  });

  test.each([
    [4, "200 undefined"],
    [5, "401 unauthenticated"],
  ])("that is not sent leaves the last one as it was, after %i wrong tries", async (tries, answer) => {
    await ask();
    for (let tried = 0; tried < tries; tried += 1) await guest.request("POST", "/auth/verify", { email, code: "x" });
    mail.refuse();
    await ask();
    expect(await guest.refusal("POST", "/auth/verify", { email, code: mail.lastCode() })).toBe(answer);
  });

  test("that is refused is logged without its address", async () => {
    const logged = vi.spyOn(world.ctx.log, "error");
    onTestFinished(() => logged.mockRestore());
    mail.refuse();
    await ask();
    expect(logged.mock.calls[0][0]).toMatchObject({ code: "EENVELOPE", status: 452 });
    expect(JSON.stringify(logged.mock.calls)).not.toContain("fan");
  });

  test("is given up on when the mail server greets and then hangs", async () => {
    mail.onRecipient = () => new Promise(() => {});
    const { status, body } = await guest.request("POST", "/auth/email/code", { email });
    expect([status, body.error.reason]).toEqual([503, "codeUnsent"]);
  });
});

test("a result is emailed once, in the player's language, and only to those who turned email on", async () => {
  const [ann, , muted] = await subscribers("Ann", "Declined", "Muted");
  const unasked = await signIn("Unasked");
  await unasked.put(`/predictions/${WEEKEND}`, picks(await world.idOf("Iron Tide")));
  expect(await unasked.get("/notifications/email")).toEqual({ available: true, enabled: false, asked: false });
  await (await signIn("Declined")).put("/notifications/email", { enabled: false, appUrl });
  await muted.patch("/notifications/preferences", { enabled: { result: false } });
  await ann.patch("/me", { language: "de" });
  await world.admin.patch("/admin/settings", { name: "Kino <b>Cup</b>" });

  await settle();
  await world.runJob("email");
  await world.admin.post("/admin/settle");
  await sendAt("2027-01-12T20:00Z");
  expect(recipients()).toEqual(["ann@example.com"]);
  const [{ title, body }] = (await ann.get("/notifications")).messages;
  expect(body).toContain("50 Punkte");
  expect(mail.received[0].subject).toBe(`Kino <b>Cup</b>: ${title}`);
  expect(mail.received[0].text).toContain(`${body}\n${appUrl}/play/result/${WEEKEND}\n`);
  expect(mail.received[0].html).toBeUndefined();
});

test("one click unsubscribes, and a scanner that fetches the link does not", async () => {
  withSetting("PUBLIC_URL", world.url);
  const [ann] = await subscribers("Ann");
  await settle();
  await world.runJob("email");
  const link = header(mail.received[0], "list-unsubscribe").slice(1, -1);

  const scanned = await fetch(link, { redirect: "manual" });
  expect(mail.received[0].text).toContain(`${world.url}${scanned.headers.get("location")}\n`);
  expect((await ann.get("/notifications/email")).enabled).toBe(true);
  expect(await guest.refusal("POST", "/unsubscribe/wrong")).toBe("404 not_found");

  const body = new URLSearchParams(header(mail.received[0], "list-unsubscribe-post"));
  expect((await fetch(link, { method: "POST", body })).status).toBe(204);
  world.at(THURSDAY_NIGHT);
  await world.runJob("alerts");
  await world.runJob("email");
  expect([(await ann.get("/notifications")).messages[0].kind, mail.received.length]).toEqual(["reminder", 1]);
});

test("a failed email is retried, and a mail server that hangs holds up no settlement", async () => {
  await subscribers("Ann");
  await settle();
  mail.refuse();
  await sendAt("2027-01-11T20:00Z");
  await sendAt("2027-01-11T20:01Z");
  mail.accept();
  await sendAt("2027-01-11T20:02Z");
  expect(recipients(), "the second wait is two minutes").toEqual([]);

  let release;
  mail.onRecipient = () => new Promise((resolve) => (release = resolve));
  const sending = sendAt("2027-01-11T20:03Z");
  await expect.poll(() => release, { timeout: 60_000 }).toBeDefined();
  await world.import("charts", chart({ Nightjar: 6e7, "Iron Tide": 5e7 }));
  expect(tableOf(await guest.get(`/leaderboard?period=${WEEKEND}`))).toEqual(["1 Ann 0"]);
  release();
  await sending;
  expect(recipients()).toEqual(["ann@example.com"]);
});

test("a reminder that had to wait is not sent after its lock, or to a player who has since predicted", async () => {
  const [, bob] = await subscribers("Ann", "Bob", "Cy");
  await settle();
  await world.runJob("email");
  mail.received.length = 0;
  world.at(THURSDAY_NIGHT);
  await world.runJob("alerts");
  await bob.put("/predictions/2027-01-15", picks(await world.idOf("Iron Tide")));
  mail.onRecipient = async (address) => expect(address).not.toBe("cy@example.com");
  await world.runJob("email");
  mail.accept();
  await sendAt("2027-01-15T00:00Z");
  expect(recipients()).toEqual(["ann@example.com"]);
  expect(mail.received[0].text).toContain(`${appUrl}/play?weekend=2027-01-15`);
});

test("two servers send each message once", async () => {
  const names = Array.from({ length: 9 }, (_, at) => `p${at}`);
  await subscribers(...names);
  await settle();
  const other = onPostgres ? await startWorld({ env: { ...mail.env, DATABASE_URL: world.env.DATABASE_URL } }) : world;
  if (other !== world) onTestFinished(other.stop);
  other.at(MONDAY_AFTER);
  await Promise.all([world.runJob("email"), other.runJob("email")]);
  expect(recipients()).toEqual(names.map((name) => `${name}@example.com`));
});

test("a server with no mail gateway does not offer email", async () => {
  const ann = await signIn("Ann");
  withSetting("SMTP_URL", undefined);
  expect((await ann.get("/notifications/email")).available).toBe(false);
  expect(await ann.refusal("PUT", "/notifications/email", { enabled: true, appUrl })).toBe("422 invalid");
});
