import sharp from "sharp";
import { beforeEach, expect, test, vi } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { picks, seedShow, seedSlate, WEEKEND } from "../support/fixtures";
import { organiserOf, picture } from "../support/office";

const world = await worldForEachTest();
const { guest } = world;
let olive;

const messages = async (reader, wanted) =>
  (await reader.get("/notifications")).messages.filter(({ kind }) => kind === wanted);
const wanted = async () => (await olive.get("/admin/requests")).requests;

beforeEach(async () => void (olive = await organiserOf(world)));

test("a film added by hand joins its slate, takes a poster, and cannot be added twice", async () => {
  const film = { kind: "movie", name: "Glass Orchard", releaseDate: WEEKEND, wide: true };
  const { id } = await olive.post("/admin/titles", film);
  expect(await olive.refusal("POST", "/admin/titles", film)).toBe("422 invalid");
  await olive.post("/admin/titles", { kind: "movie", name: "Glass Orchard", year: 1984 });
  const { posterPath } = await olive.post(`/admin/titles/${id}/poster`, await picture());
  expect((await guest.get("/predictions/current")).openers).toMatchObject([{ id, year: 2027, posterPath }]);
  const served = Buffer.from(await (await fetch(`${world.url}${posterPath}?w=120`)).arrayBuffer());
  expect(await sharp(served).metadata()).toMatchObject({ format: "webp", width: 120, height: 180 });
});

test("a postponement tells the players, and survives a feed until the feed changes that value", async () => {
  const { tide } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  await olive.patch(`/admin/titles/${tide}`, { releaseDate: "2027-01-15" });
  expect(await messages(ann, "void")).toHaveLength(1);

  await world.import("titles", [{ name: "Iron Tide", releaseDate: WEEKEND, theaters: 4000 }]);
  expect(await guest.get(`/titles/${tide}`)).toMatchObject({ releaseDate: "2027-01-15", theaters: 4000 });
  await world.import("titles", [{ name: "Iron Tide", releaseDate: "2027-02-05" }]);
  expect((await guest.get(`/titles/${tide}`)).releaseDate).toBe("2027-02-05");
});

test("episodes are added, moved, renumbered and removed by hand, at the origin's time", async () => {
  const { id, episodes: feed } = await seedShow(world);
  const path = `/admin/titles/${id}/episodes`;
  const season = async (number) => (await guest.get(`/tv/${id}/seasons/${number}`)).episodes;
  const [, , third, fourth] = (await olive.get(`/admin/titles/${id}/seasons/2`)).episodes;
  expect(third).toMatchObject({ airDate: "2027-01-10", airTime: "21:00", timeZone: "America/New_York" });

  await olive.put(path, { episodes: [{ id: fourth.id, airDate: "2027-03-21" }] });
  await world.import("episodes", feed);
  expect((await season(2))[3]).toMatchObject({ name: "Open Sea", airsAt: "2027-03-22T01:00:00.000Z" });

  expect(await olive.refusal("PUT", path, { episodes: [{ id: third.id, number: 4 }] })).toBe("422 invalid");
  await olive.put(path, {
    episodes: [
      { id: third.id, number: 4 },
      { id: fourth.id, number: 3 },
    ],
  });
  expect((await season(2)).slice(2)).toMatchObject([{ id: fourth.id }, { id: third.id }]);

  const added = { episodes: [{ season: 3, number: 1, airDate: "2028-01-02" }] };
  await olive.put(path, added);
  expect(await olive.refusal("PUT", path, added)).toBe("422 invalid");
  expect(await season(3)).toMatchObject([{ number: 1, airDate: "2028-01-02", airsAt: null }]);
  await olive.post(`${path}/remove`, { ids: (await season(3)).map((episode) => episode.id) });
  expect((await guest.get(`/tv/${id}/seasons`)).seasons.map(({ number }) => number)).toEqual([1, 2]);
});

test("requests are listed most wanted first, and each asker is told once when the title arrives", async () => {
  const [ann, bob] = [await world.signIn("Ann"), await world.signIn("Bob")];
  await ann.post("/requests", { name: "Undertow 1984" });
  for (const name of ["Night Ward", "Night Ward"]) await ann.post("/requests", { name });
  await bob.post("/requests", { name: "night ward!" });
  expect(await guest.refusal("POST", "/requests", { name: "Anything" })).toBe("401 unauthenticated");
  expect(await wanted()).toMatchObject([{ askers: 2 }, { name: "Undertow", year: 1984, askers: 1 }]);

  await world.import("titles", [
    { name: "Night Ward", kind: "tv" },
    { name: "Undertow", year: 2020 },
  ]);
  await world.runJob("alerts");
  const link = expect.stringContaining(`/title/${await world.idOf("Night Ward")}`);
  for (const asker of [ann, bob])
    expect(await messages(asker, "arrived")).toMatchObject([{ title: "Night Ward", link }]);
  expect([await messages(olive, "arrived"), await wanted()]).toMatchObject([[], [{ name: "Undertow" }]]);
});

test("a request is answered under another spelling, or dismissed, and a year may be part of a name", async () => {
  const ann = await world.signIn("Ann");
  for (const name of ["nite ward", "rubbish", "Harbor 1984"]) await ann.post("/requests", { name });
  const keyOf = async (asked) => (await wanted()).find(({ name }) => name === asked).key;
  await olive.post("/admin/titles", { kind: "tv", name: "Night Ward", request: await keyOf("nite ward") });
  await olive.post("/admin/requests/close", { key: await keyOf("rubbish") });
  await olive.post("/admin/titles", { kind: "movie", name: "Harbor 1984", year: 2020 });
  expect(await wanted()).toEqual([]);
  expect(await messages(ann, "arrived")).toMatchObject([{ title: "Harbor 1984" }, { title: "Night Ward" }]);
});

test("an account waits for at most 50 titles", async () => {
  for (let at = 0; at < 50; at++) await olive.post("/requests", { name: `Film ${at}` });
  expect(await olive.refusal("POST", "/requests", { name: "One more" })).toBe("413 too_large");
});

test("an image that fails is not fetched again on every view, and counts as a missing poster", async () => {
  const attempts = vi.spyOn(world.ctx.log, "info");
  const poster = `data:image/png;base64,${btoa("no picture")}`;
  await world.import("titles", [{ name: "Iron Tide", releaseDate: WEEKEND, wide: true, poster }]);
  const { posterPath } = await guest.get(`/titles/${await world.idOf("Iron Tide")}`);
  async function fetchesAfterViewAt(minutes) {
    world.at(`2027-01-05T12:${minutes}:00Z`);
    expect((await fetch(`${world.url}${posterPath}`)).status).toBe(404);
    return attempts.mock.calls.filter(([, message]) => message === "image is unavailable").length;
  }
  const counts = [];
  for (const minutes of ["00", "04", "05", "14", "15"]) counts.push(await fetchesAfterViewAt(minutes));
  expect(counts).toEqual([1, 1, 2, 2, 3]);
  expect((await olive.get("/admin/status")).weeks[1].openers).toMatchObject([{ name: "Iron Tide", posterPath: null }]);
});
