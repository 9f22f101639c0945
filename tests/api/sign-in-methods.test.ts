import { once } from "node:events";
import http from "node:http";
import { generateKeyPair } from "jose";
import { afterAll, expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { startKeyServer } from "../support/key-server";

const [keyServer, strangerKeys] = [await startKeyServer(), await generateKeyPair("RS256")];
afterAll(keyServer.stop);
const texts = [];
const smsGateway = http.createServer(async (request, response) => {
  if (request.method === "POST") texts.push(JSON.parse((await request.toArray()).join("")));
  response.end();
});
await once(smsGateway.listen(0, "127.0.0.1"), "listening");
afterAll(() => smsGateway.close());
const world = await worldForEachTest({
  env: {
    GOOGLE_IOS_CLIENT_ID: "ours",
    GOOGLE_KEYS_URL: keyServer.url,
    APPLE_CLIENT_ID: "ours",
    APPLE_KEYS_URL: keyServer.url,
    SMS_WEBHOOK_URL: `http://127.0.0.1:${smsGateway.address().port}`,
  },
});
const { guest } = world;
const ISSUERS = { google: "https://accounts.google.com", apple: "https://appleid.apple.com" };

async function tokenBody(provider, claims = {}, key) {
  const { nonce } = await guest.post("/auth/nonce");
  const payload = {
    iss: ISSUERS[provider],
    aud: "ours",
    sub: "1",
    exp: +world.ctx.now() / 1000 + 60,
    nonce,
    ...claims,
  };
  return { provider, nonce, idToken: await keyServer.sign(payload, key) };
}

test("only what is configured is offered", async () =>
  expect(await guest.get("/auth/methods")).toEqual({
    phone: true,
    google: { web: null, ios: "ours", android: null },
    apple: true,
  }));

test.each(["google", "apple"])(
  "a %s token needs the right signature, issuer, audience, expiry and an unused nonce",
  async (provider) => {
    const good = await tokenBody(provider);
    const { user } = await guest.post("/auth/token", good);
    expect((await guest.post("/auth/token", await tokenBody(provider))).user.id).toBe(user.id);
    const faults = [
      { iss: "https://example.com" },
      { aud: "theirs" },
      { exp: +world.ctx.now() / 1000 - 1 },
      { exp: undefined },
      { nonce: "other" },
    ];
    const madeUpNonce = { ...(await tokenBody(provider, { nonce: "a.1" })), nonce: "a.1" };
    for (const bad of [
      good,
      madeUpNonce,
      await tokenBody(provider, {}, strangerKeys.privateKey),
      ...(await Promise.all(faults.map((fault) => tokenBody(provider, fault)))),
    ]) {
      expect(await guest.refusal("POST", "/auth/token", bad)).toBe("401 unauthenticated");
    }
  },
);

test.each([
  ["google", "gmail.com", { email_verified: true }, true],
  ["google", "example.com", { email_verified: true, hd: "example.com" }, true],
  ["google", "example.com", { email_verified: true }, false],
  ["google", "notgmail.com", { email_verified: true }, false],
  ["google", "gmail.com", { email_verified: false }, false],
  ["apple", "icloud.com", { email_verified: "true" }, true],
  ["apple", "privaterelay.appleid.com", { email_verified: "true" }, true],
  ["apple", "gmail.com", { email_verified: "true", hd: "gmail.com" }, false],
])("%s vouching for an address at %s with %j joins its account: %s", async (provider, domain, claims, joins) => {
  const ann = await world.signIn("Ann", "UTC", domain);
  const { user } = await guest.post("/auth/token", await tokenBody(provider, { email: `Ann@${domain}`, ...claims }));
  expect([user.id === ann.user.id, user.email]).toEqual([joins, joins ? `ann@${domain}` : null]);
  expect((await ann.get("/me/providers")).providers).toEqual(joins ? [provider] : []);
});

test("a provider's token is no way round an invite or a ban", async () => {
  const enter = async (invite) =>
    (await guest.request("POST", "/auth/token", { ...(await tokenBody("google")), invite })).body;
  const { inviteCode } = await world.admin.patch("/admin/settings", { inviteOnly: true });
  expect((await enter()).error.reason).toBe("inviteNeeded");
  const { user } = await enter(inviteCode);
  expect((await enter()).user.id).toBe(user.id);
  await world.admin.patch(`/admin/players/${user.id}`, { banned: true });
  expect((await enter()).error.reason).toBe("banned");
});

test("a phone number is checked before a code is sent, and works in any script or spelling", async () => {
  expect([await guest.refusal("POST", "/auth/phone/code", { phone: "+44 123" }), texts]).toEqual(["422 invalid", []]);
  await guest.post("/auth/phone/code", { phone: "٠٧٤٠٠ ١٢٣٤٥٦", region: "GB" });
  expect(texts[0].to).toBe("+447400123456");
  const { user } = await guest.post("/auth/verify", {
    phone: "\u202d+44 (7400) 123\u2011456\u202c",
    code: /\d{6}/.exec(texts[0].text)[0],
  });
  expect(user).toMatchObject({
    phone: "+447400123456",
    email: null,
    displayName: expect.stringMatching(/^Player \d{4}$/),
  });
});
