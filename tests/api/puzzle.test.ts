import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { worldForEachTest } from "../support/each-test";
import { seedPuzzle } from "../support/fixtures";

const world = await worldForEachTest();
const { guest } = world;
const play = (...guesses) => guest.get(`/puzzle/2027-01-05?${guesses.map((id) => `guesses=${id}`).join("&")}`);

/** The poster is black beside white, so the width of the grey between them is its blur. */
async function greyWidth({ imagePath }) {
  const image = await (await fetch(world.url + imagePath)).arrayBuffer();
  const line = await sharp(image).extract({ left: 0, top: 100, width: 360, height: 1 }).greyscale().raw().toBuffer();
  return line.filter((value) => value > 40 && value < 215).length;
}

test("the server blurs and judges, and gives nothing away before the end", async () => {
  await seedPuzzle(world);
  const { posterPath } = await guest.get("/titles/1");
  const steps = await Promise.all([0, 1, 2, 3, 4, 5, 6].map((count) => play(...[2, 3, 4, 5, 6, 7].slice(0, count))));
  for (const step of steps.slice(0, 6))
    expect(JSON.stringify(step)).not.toMatch(
      new RegExp(`Secret|"id":1,|${posterPath.split("/").at(-1)}|${steps[6].imagePath}`),
    );
  expect(steps[6]).toMatchObject({ result: "lost", answer: { name: "Secret Film" } });
  const widths = await Promise.all(steps.map(greyWidth));
  expect(widths).toEqual([...new Set(widths)].sort((a, b) => b - a));
  expect(await play(2, 2, 1)).toMatchObject({ result: "won", guesses: [{ id: 2 }, { id: 1 }] });
});

test("only real titles are guesses, and only today's and a begun yesterday's puzzle are open", async () => {
  await seedPuzzle(world);
  const refusals = (...urls) => Promise.all(urls.map((url) => guest.refusal("GET", `/puzzle/${url}`)));
  expect(await refusals("2027-01-05?guesses=99", "2027-01-06", "2027-01-04", "2027-01-05/images/0")).toEqual([
    "422 invalid",
    "404 not_found",
    "404 not_found",
    "404 not_found",
  ]);
  world.at("2027-01-06T00:05:00Z");
  expect((await play(1)).result).toBe("won");
});

test("recommendations follow ratings, leave out what is logged, and need Premium", async () => {
  await world.import("titles", "name,genres\nLoved,Horror\nHated,Comedy\nScary,Horror\nSilly,Comedy\nOther,Western");
  const ann = await world.premium("Ann");
  const entry = (id, rating) => ({
    id: randomUUID(),
    title: { id, kind: "movie", name: "x" },
    watchedOn: "2027-01-01",
    rating,
    updatedAt: "2027-01-01T00:00:00Z",
  });
  expect((await ann.put("/diary", { records: [entry(1, 5), entry(2, 1)] })).records[0].userId).toBe(ann.user.id);
  expect((await ann.get("/recommendations")).titles).toMatchObject([{ name: "Scary" }]);
  expect(await (await world.signIn("Bob")).refusal("GET", "/recommendations")).toBe("403 premium_required");
});
