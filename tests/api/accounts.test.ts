import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test } from "vitest";
import { clientFor } from "../support/client";
import { worldForEachTest } from "../support/each-test";
import { chart, followRecord, MONDAY_AFTER, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { startWorld } from "../support/world";

const world = await worldForEachTest();
const { guest } = world;
const email = "fan@example.com";
const verify = (code) => guest.refusal("POST", "/auth/verify", { email, code });

async function newCode() {
  expect(await guest.request("POST", "/auth/email/code", { email })).toMatchObject({ status: 204, body: "" });
  return world.lastCode(email);
}

describe("a sign-in code", () => {
  test("works once, in any script, for an address in any case", async () => {
    const code = await newCode();
    expect(JSON.stringify(await world.query("select * from sign_in_codes"))).not.toContain(code);
    const arabic = code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);
    const { user } = await guest.post("/auth/verify", {
      email: " FAN@Example.com ",
      code: arabic,
      timeZone: "Asia/Tokyo",
    });
    expect(user).toMatchObject({ email, timeZone: "Asia/Tokyo", displayName: expect.stringMatching(/^Player \d{4}$/) });
    expect(await verify(code)).toBe("401 unauthenticated");
    expect((await guest.post("/auth/verify", { email, code: await newCode(), timeZone: "UTC" })).user).toEqual(user);
  });

  test("lasts ten minutes", async () => {
    const code = await newCode();
    world.at("2027-01-05T12:10:00Z");
    expect(await verify(code)).toBe("401 unauthenticated");
  });

  test.each([
    [4, "200 undefined"],
    [5, "401 unauthenticated"],
  ])("after %i wrong tries gives %s", async (tries, answer) => {
    const code = await newCode();
    await Promise.all(Array.from({ length: tries }, () => verify("wrong")));
    expect(await verify(code)).toBe(answer);
  });
});

test("a token lasts until 90 days idle, or sign-out", async () => {
  const [player, other] = [await world.signIn("Ann"), await world.signIn("Ann")];
  await other.post("/auth/sign-out");
  expect(await other.refusal("GET", "/me")).toBe("401 unauthenticated");
  for (const day of ["2027-04-04", "2027-07-01"]) {
    world.at(day);
    expect((await player.get("/me")).displayName).toBe("Ann");
  }
  world.at("2027-09-29");
  expect(await player.refusal("GET", "/me")).toBe("401 unauthenticated");
});

test.each([
  { timeZone: "Mars/Base" },
  { language: "xx" },
  { displayName: " " },
  { displayName: "a\u0000b" },
  { region: "USA" },
])("the profile refuses %j", async (body) =>
  expect(await (await world.signIn("Ann")).refusal("PATCH", "/me", body)).toBe("422 invalid"),
);

test("deleting an account leaves no row of it", async () => {
  const [{ tide }, show, player] = [await seedSlate(world), await seedShow(world), await world.signIn("Ann")];
  await player.put(`/predictions/${WEEKEND}`, picks(tide));
  await player.put("/watchlist-items", { records: [followRecord(show.id)] });
  await player.post("/leagues", { name: "Solo" });
  await player.post("/calendar");
  await world.query("insert into identities values ('google', '1', 1)");
  await world.query("insert into subscriptions values (1, 'monthly', '2100-01-01', false)");
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  await player.delete("/account");
  await world.runJob("settle");

  expect(await player.refusal("GET", "/me")).toBe("401 unauthenticated");
  const owned = await world.query("select table_name from information_schema.columns where column_name = 'user_id'");
  for (const table of ["users", "leagues", "sign_in_codes", ...owned.map((row) => row.table_name)]) {
    expect(await world.query(`select * from ${table}`), table).toEqual([]);
  }
});

test("codes go out through SMTP, and an address gets ten an hour", async () => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    onData: (stream, _session, done) => stream.toArray().then((chunks) => done(void received.push(chunks.join("")))),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const mailing = await startWorld({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "box@example.com",
      RATE_LIMIT_PER_MINUTE: "1200",
    },
  });
  onTestFinished(() => Promise.all([mailing.stop(), smtp.close()]));

  for (let sent = 0; sent < 10; sent += 1) await mailing.guest.post("/auth/email/code", { email });
  expect(await mailing.guest.refusal("POST", "/auth/email/code", { email })).toBe("429 rate_limited");
  const { token } = await mailing.guest.post("/auth/verify", { email, code: /code is (\d{6})/.exec(received[9])[1] });
  expect((await clientFor(mailing.url, token).get("/me")).email).toBe(email);
});
