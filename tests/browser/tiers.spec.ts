import { button, expect, part, signedIn, test, text } from "../support/browser";
import { film, seedPuzzle, seedSlate } from "../support/fixtures";
import { tierList, times } from "../support/records";

async function openList({ device, world }, list, options) {
  const ann = await world.premium("Ann");
  await ann.put("/tierlists", { records: [list] });
  const page = await signedIn({ device, world }, "Ann", options);
  await page.goto(`/diary/tiers/${list.id}`);
  return { page, stored: async () => (await ann.get("/tierlists")).records };
}

test("in a phone's browser, a tap on a poster opens its options and moves nothing", async ({ device, world }) => {
  const list = tierList(times(6, (id) => film(id, `Film ${id}`)));
  list.tiers.S = [film(7, "Film 7")];
  const { page, stored } = await openList({ device, world }, list, { hasTouch: true, isMobile: true });
  for (const name of ["Film 7", "Film 1", "Film 6"]) {
    await button(page, name).tap();
    await expect(page.getByRole("dialog", { name })).toBeVisible();
    await button(page, "Close").tap();
  }
  expect(await stored()).toEqual([list]);
});

test("a mouse drags a poster that has an image, and a tall list scrolls under it", async ({ device, world }) => {
  await seedPuzzle(world);
  const [pictured] = (await world.guest.get("/search?q=Secret")).results;
  const list = tierList([pictured]);
  list.tiers.B = times(30, (at) => film(100 + at, `Film ${at}`));
  const { page, stored } = await openList({ device, world }, list);
  await button(page, "Secret Film").hover();
  await expect(button(page, "Secret Film").locator("img")).toBeVisible();
  await expect(part(page, "tier-S")).not.toBeInViewport();
  await page.mouse.down();
  await page.mouse.move(200, 20, { steps: 10 });
  await expect(part(page, "tier-S")).toBeInViewport({ ratio: 0.95 });
  await page.mouse.up();
  await expect.poll(async () => (await stored())[0].tiers.S).toMatchObject([{ name: "Secret Film" }]);
  await expect(button(page, "Move earlier")).toBeHidden();
});

test("a tier list of people shows their names", async ({ device, world }) => {
  const list = tierList([{ ...film(1, "Mara Quill"), kind: "person", posterPath: "/api/images/none" }], {
    kind: "person",
  });
  const { page } = await openList({ device, world }, list);
  await expect(text(page, "Mara Quill")).toBeVisible();
});

test("adding a title to a new tier list stays within one sheet", async ({ device, world }) => {
  const { tide } = await seedSlate(world);
  const { page, stored } = await openList({ device, world }, tierList());
  await page.goto(`/title/${tide}`);
  await button(page, /^More/).click();
  await button(page, "Add to Tier List").click();
  await button(page, "New tier list").click();
  await page.getByRole("textbox", { name: "List name" }).fill("Second");
  await expect(page.locator("[aria-modal]")).toHaveCount(1);
  await button(page, "Save").click();
  await expect(part(page, "tier-unranked")).toContainText("Iron Tide");
  await expect.poll(stored).toHaveLength(2);
});
