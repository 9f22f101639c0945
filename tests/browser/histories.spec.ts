import fs from "node:fs";
import { button, expect, part, signedIn, tab, test, text } from "../support/browser";
import { seedHistoryTitles } from "../support/histories";

async function choose(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose files").click();
  await (await chooser).setFiles(files);
}

const samples = (...names) => names.map((name) => `tests/files/histories/${name}`);
const gilmore = (page) => part(page, "up-next-row").filter({ hasText: "Gilmore Girls" });

test("a history is imported, ticked through offline, and seen on a second device", async ({ device, world }) => {
  await seedHistoryTitles(world);
  const phone = await signedIn({ device, world }, "Ann");
  await button(phone, /^Bring your history/).click();
  await choose(phone, samples("trakt-watched-shows.json", "trakt-history.json"));
  await expect(part(phone, "import-counts")).toContainText("Diary entries1Watched episodes5Followed shows3");
  await expect(text(phone, "Severance")).toBeVisible();
  await expect(text(phone, /Trakt’s history file has them/)).toBeVisible();
  expect(await world.query("select id from sync_records")).toEqual([]);
  await button(phone, "Add to my account").click();
  await button(phone, "Open My shows").click();
  await expect(gilmore(phone)).toContainText("S1 E4");

  const tablet = await signedIn({ device, world }, "Ann");
  await tablet.goto("/shows");
  await phone.context().setOffline(true);
  await button(phone, "Mark as watched: Gilmore Girls · S1 E4").click();
  await button(phone, "Mark as watched: The Powerpuff Girls · S1 E3").click();
  await expect(gilmore(phone)).toContainText("S1 E5");
  await expect(gilmore(tablet)).toContainText("S1 E4");
  await phone.context().setOffline(false);
  await expect(gilmore(tablet)).toContainText("S1 E5");
  await expect(button(tablet, "Mark as watched: The Powerpuff Girls · S1 E4")).toBeVisible();
});

test("an export moves a diary to another account, where a namesake is asked about and the import undone", async ({
  device,
  world,
}) => {
  await seedHistoryTitles(world);
  await world.import(
    "titles",
    ["A", "B"].map((id) => ({ id, name: "Seven Samurai", year: 1954, cast: [`Actor ${id}`] })),
  );
  const ann = await signedIn({ device, world }, "Ann");
  await button(ann, /^Bring your history/).click();
  await choose(ann, "tests/files/as-saved/chart-report.csv");
  await expect(text(ann, /not an export from any of these/)).toBeVisible();
  await choose(ann, samples("letterboxd/diary.csv"));
  await button(ann, /Actor B/).click();
  await expect(part(ann, "import-counts")).toContainText("Diary entries4");
  await button(ann, "Add to my account").click();
  await button(ann, "Open my diary").click();
  await expect(text(ann, "Seven Samurai")).toBeVisible();
  await ann.goto("/profile");
  const download = ann.waitForEvent("download");
  await button(ann, /^Export my data/).click();
  const buffer = fs.readFileSync(await (await download).path());

  const bob = await signedIn({ device, world }, "Bob");
  await button(bob, /^Bring your history/).click();
  await choose(bob, { name: "export.zip", mimeType: "application/zip", buffer });
  await expect(part(bob, "import-counts")).toContainText("Diary entries4");
  await button(bob, "Add to my account").click();
  await button(bob, "Open my diary").click();
  await expect(text(bob, "Tár")).toBeVisible();
  await tab(bob, "Profile").click();
  await button(bob, "Undo import").click();
  await bob.getByRole("dialog").getByRole("button", { name: "Undo import" }).click();
  await expect(text(bob, "Import undone")).toBeVisible();
  await tab(bob, "Diary").click();
  await expect(text(bob, "Tár")).toBeHidden();
});
