import { expect, onTestFinished, test } from "vitest";
import { endpoints } from "@/shared/contracts";
import { requestLine } from "@/shared/request-line";
import { worldForEachTest } from "../support/each-test";
import { followRecord, seedSlate } from "../support/fixtures";

const world = await worldForEachTest();

async function listing(name, id, profile) {
  const player = await world.signIn(name);
  await player.patch("/me", profile);
  await player.put("/watchlist-items", { records: [followRecord(id)] });
  return async () => (await player.get("/notifications")).messages.map(({ body }) => body);
}

test("on a default server, no call lets a user grant themselves Premium", async () => {
  const ann = await world.signIn("Ann");
  expect([
    await ann.get("/billing/plans"),
    await ann.refusal("POST", "/billing/subscription", { plan: "yearly" }),
  ]).toEqual([{ plans: [] }, "403 forbidden"]);
  for (const call of Object.keys(endpoints).filter((one) => !/^GET|sign-out|DELETE \/account/.test(one))) {
    const { method, url } = requestLine(call, { id: 1, weekend: "2027-01-08", kind: "titles", userId: ann.user.id });
    await ann.request(method, url, {
      plan: "yearly",
      address: ann.user.email,
      until: "2100-01-01",
      premiumUntil: "2100-01-01T00:00:00Z",
    });
  }
  expect([(await ann.get("/me")).premiumUntil, await ann.refusal("PATCH", "/me", { accent: "#FF9EC4" })]).toEqual([
    null,
    "403 premium_required",
  ]);
});

test("a subscription is active, then in grace, then expired, and a cancelled one lasts to its period's end", async () => {
  world.ctx.settings.LOCAL_BILLING = true;
  onTestFinished(() => void (world.ctx.settings.LOCAL_BILLING = false));
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  // Sent twice, a purchase is still one.
  for (const player of [ann, ann, bob]) await player.post("/billing/subscription", { plan: "monthly" });
  await bob.delete("/billing/subscription");
  expect(await ann.refusal("PATCH", "/me", { textColor: "#000000" })).toBe("422 invalid");
  const state = async (player) =>
    `${(await player.get("/billing/subscription")).subscription.status} ${(await player.request("GET", "/recommendations")).status}`;
  for (const [now, expected] of [
    ["2027-02-05T11:59Z", ["active 200", "canceled 200"]],
    ["2027-02-05T12:00Z", ["grace 200", "expired 403"]],
    ["2027-02-08T12:00Z", ["expired 403", "expired 403"]],
  ]) {
    world.at(now);
    expect([await state(ann), await state(bob)]).toEqual(expected);
  }
});

test("a title's arrival on a saved service in the home region is announced once", async () => {
  const { tide } = await seedSlate(world);
  const inboxes = [
    await listing("Ann", tide, { services: ["Owl"] }),
    await listing("Abroad", tide, { services: ["Owl"], region: "DE" }),
    await listing("Renter", tide, { services: ["Shop"] }),
  ];
  const offers =
    "title,region,service,type,url\nIron Tide,US,Owl,stream,https://example.com/1\nIron Tide,US,Shop,rent,https://example.com/2";
  // A region's first availability alerts no one.
  await world.import("availability", "title,region,service,type,url\nNightjar,US,Owl,stream,https://example.com/0");
  await world.import("availability", offers);
  world.at("2027-01-07T00:00Z");
  await world.import("availability", offers.replace("/1", "/moved"));
  expect(await Promise.all(inboxes.map((inbox) => inbox()))).toEqual([["It is now streaming on Owl."], [], []]);

  await world.import("translations", "title,language,name\nIron Tide,fr,Marée de fer");
  const ann = await world.signIn("Ann");
  await ann.patch("/me", { language: "fr" });
  expect((await ann.get("/notifications")).messages).toMatchObject([{ title: "Marée de fer" }]);
});

test("a listed film's release is announced on the morning of the region's own date", async () => {
  const { tide } = await seedSlate(world);
  await world.import("releases", "title,country,date\nIron Tide,DE,2027-03-04");
  const inboxes = [await listing("Ann", tide, {}), await listing("Abroad", tide, { region: "DE" })];
  for (const [now, counts] of [
    ["2027-01-08T08:59Z", [0, 0]],
    ["2027-01-08T09:00Z", [1, 0]],
    ["2027-01-08T09:01Z", [1, 0]],
  ]) {
    world.at(now);
    await world.runJob("alerts");
    expect(await Promise.all(inboxes.map(async (inbox) => (await inbox()).length))).toEqual(counts);
  }
  world.at("2027-03-04T09:00Z");
  await world.runJob("alerts");
  expect(await inboxes[1]()).toEqual(["It is in cinemas from today."]);
});

test("a milestone is announced from a recent final chart, and never from history or estimates", async () => {
  await world.import("titles", [{ name: "Hit" }]);
  const inbox = await listing("Ann", 1, {});
  const chartWith = (weekendStart, totalGross, final) =>
    world.import("charts", [{ weekendStart, name: "Hit", weekendGross: 1e6, totalGross, final }]);
  await chartWith("2026-12-04", 120e6, true);
  await chartWith("2026-12-25", 240e6, true);
  await chartWith("2027-01-01", 251e6, false);
  expect(await inbox()).toEqual([]);
  await chartWith("2027-01-01", 250e6, true);
  await chartWith("2027-01-01", 252e6, true);
  expect(await inbox()).toEqual(["It has passed $250.0M in the US."]);
});
