import fs from "node:fs";
import { describe, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { chart, followRecord, MONDAY_AFTER, picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";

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
  await player.put("/notifications/email", { enabled: false, appUrl: world.url });
  await world.admin.post("/admin/premium", { address: "ann@example.com", until: "2030-01-01" });
  await world.admin.post("/admin/organisers", { address: "ann@example.com", organiser: true });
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
  for (const table of await world.tables())
    expect(JSON.stringify(await world.query(`select * from ${table}`)), table).not.toContain("ann@");
});

test("the outbox forgets a deleted account at once, and other addresses at the purge", async () => {
  const outbox = () => fs.readFileSync(`${world.env.DATA_DIR}/outbox.jsonl`, "utf8");
  const ann = await world.signIn("Ann");
  const [, code] = await Promise.all([ann.delete("/account"), newCode()]);
  expect(outbox()).not.toContain("ann@");
  expect(outbox()).toContain(code);
  world.at("2027-01-05T14:00Z");
  await world.runJob("purge");
  expect(outbox()).toBe("");
});

test.each([
  ["sessions", "last_used_at"],
  ["sign_in_codes", "expires_at"],
  ["notifications", "created_at"],
  ["announcements", "created_at"],
])("the purge of %s has an index", async (table, column) => {
  const plan = await world.ctx.db.transaction(async (db) => {
    await db.execute("set local enable_seqscan = off");
    return (await db.execute(`explain delete from ${table} where ${column} < '2020-01-01'`)).rows;
  });
  expect(JSON.stringify(plan)).toContain("Index Cond");
});
