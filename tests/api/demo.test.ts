import { afterAll, expect, test } from "vitest";
import { rollDemo } from "@/server/office/demo/roll";
import { clientFor } from "../support/client";
import { startWorld } from "../support/world";

const world = await startWorld({ demo: true });
afterAll(() => world.stop());

async function samplePlayerAt(instant) {
  world.at(instant);
  await rollDemo(world.ctx);
  return clientFor(world.url, (await world.guest.post("/auth/sample", {})).token);
}

test("the demo has history, open rounds, results and shows in every state, and keeps rolling", async () => {
  const player = await samplePlayerAt("2027-01-05T12:00:00Z");
  expect((await player.get("/charts?weekend=2024-01-05")).rows).toHaveLength(15);
  expect(await player.get("/predictions/current")).toMatchObject({ open: true, prediction: null });
  expect((await player.get("/predictions/history")).rounds.map((round) => round.prediction.state)).toEqual(
    Array(10).fill("scored"),
  );
  for (const collection of ["diary", "watchlists", "tierlists", "watched-episodes"])
    expect((await player.get(`/${collection}`)).records.length, collection).toBeGreaterThan(0);
  expect((await world.guest.get("/practice")).openers.length).toBeGreaterThan(1);
  const statuses = await Promise.all(
    ["Maple Court", "Dust Marshal", "The Understudy", "Low Orbit"].map(
      async (name) => (await player.get(`/tv/${await world.idOf(name)}/seasons`)).status,
    ),
  );
  expect(statuses).toEqual(["ended", "cancelled", "planned", "running"]);

  expect(await (await samplePlayerAt("2027-01-10T20:00:00Z")).get("/leaderboard")).toMatchObject({
    period: "2027-01-08",
    provisional: true,
  });

  const later = await samplePlayerAt("2027-06-16T12:00:00Z");
  expect(await later.get("/leaderboard")).toMatchObject({ period: "2027-06-11", provisional: false });
  expect((await later.get("/predictions/2027-06-25")).openers.length).toBeGreaterThan(1);
  expect((await later.get(`/tv/${await world.idOf("The Long Thaw")}/seasons`)).nextEpisode).not.toBeNull();
  for (const list of Object.values(await later.get("/lists"))) expect(list.length).toBeGreaterThan(10);
  expect((await later.get("/tonight?mood=scary&services=Streamline")).picks).toHaveLength(10);
  expect(await world.admin.get("/admin/status")).toMatchObject({ overdue: false });
});
