import { expect, test } from "vitest";
import { readSettings } from "@/server/base/settings";
import { clientFor } from "../support/client";
import { worldForEachTest } from "../support/each-test";
import { picks, seedSlate, WEEKEND } from "../support/fixtures";
import { serverWith } from "../support/second-server";

const world = await worldForEachTest();
const limitedTo = (RATE_LIMIT_PER_MINUTE) => serverWith(world, { RATE_LIMIT_PER_MINUTE });
const byDefault = () => limitedTo(readSettings({}).RATE_LIMIT_PER_MINUTE);
const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));

/** How many of the requests got each status. */
async function tally(count, request) {
  const counts = {};
  for (const { status } of await atOnce(count, request)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test("100 friends on one address sign in, join a league and submit, all at once", async () => {
  const { tide } = await seedSlate(world);
  const server = await byDefault();
  const [host, ...friends] = await atOnce(100, (at) => server.signIn(`Friend${at}`));
  const { code } = await host.post("/leagues", { name: "The Pub" });
  expect(await tally(99, () => server.guest.request("GET", `/invites/${code}`))).toEqual({ 200: 99 });
  expect(await tally(99, (at) => friends[at].request("POST", "/leagues/join", { code }))).toEqual({ 200: 99 });
  expect(await tally(99, (at) => friends[at].request("PUT", `/predictions/${WEEKEND}`, picks(tide)))).toEqual({
    200: 99,
  });
});

test("nothing else uses up a pick's allowance, or another account's, or that for signing in", async () => {
  const { tide } = await seedSlate(world);
  const signedInEarlier = [await world.signIn("Ann"), await world.signIn("Bo")];
  const server = await limitedTo(5);
  const [ann, bo] = signedInEarlier.map(({ token }) => clientFor(server.url, token));
  expect(await tally(8, () => server.guest.request("GET", "/charts"))).toEqual({ 200: 5, 429: 3 });
  expect(await tally(52, () => server.guest.request("GET", "/images/none"))).toMatchObject({ 429: 2 });
  expect(await tally(8, () => ann.request("GET", "/diary"))).toEqual({ 200: 5, 429: 3 });

  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  await bo.get("/charts");
  await server.signIn("Cy");
  expect(await tally(8, () => ann.request("PUT", `/predictions/${WEEKEND}`, picks(tide)))).toEqual({ 200: 4, 429: 4 });
});

test("an account has one allowance, however often it signs in", async () => {
  const sessions = [await world.signIn("Ann"), await world.signIn("Ann")];
  const { url } = await limitedTo(5);
  expect(await tally(8, (at) => clientFor(url, sessions[at % 2].token).request("GET", "/me"))).toEqual({
    200: 5,
    429: 3,
  });
});

test("made-up tokens buy no allowance, and shut out nobody who is signed in", async () => {
  const { tide } = await seedSlate(world);
  const server = await limitedTo(5);
  const ann = await server.signIn("Ann");
  expect(await tally(20, (at) => clientFor(server.url, `made-up-${at}`).request("GET", "/charts"))).toEqual({
    401: 5,
    429: 15,
  });
  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
});

test("an address gets 24 wrong codes a minute, in a burst and across calls, and then not even a right one", async () => {
  const { code } = await (await world.signIn("Host")).post("/leagues", { name: "Private" });
  const server = await byDefault();
  const guesser = await server.signIn("Guesser");
  const guesses = [
    (at) => server.guest.request("POST", "/AUTH/verify/", { email: `${at}@example.com`, code: "123456" }),
    () => guesser.request("POST", "/leagues/join", { code: "AAAAAAAA" }),
    () => server.guest.request("GET", "/invites/AAAAAAAA"),
  ];
  expect((await tally(90, (at) => guesses[at % 3](at)))[429]).toBe(66);
  const refused = await guesser.request("POST", "/leagues/join", { code });
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "60"]);

  world.at("2027-01-05T12:01:00Z");
  await guesser.post("/leagues/join", { code });
});

test("an address is sent only so many codes a minute", async () => {
  const { guest } = await limitedTo(120);
  const ask = (at) => guest.request("POST", "/auth/email/code", { email: `${at}@example.com` });
  expect(await tally(25, ask)).toEqual({ 204: 20, 429: 5 });
});

test("a spent allowance does not wait for a clock that stepped back", async () => {
  const { guest } = await limitedTo(2);
  const read = () => guest.request("GET", "/health");
  expect(await tally(3, read)).toEqual({ 200: 2, 429: 1 });
  world.at("2027-01-05T11:00:00Z");
  expect(await tally(3, read)).toEqual({ 200: 2, 429: 1 });
});
