import { button, enterCode, expect, guessField, part, predict, signedIn, tab, test, text } from "../support/browser";
import { chart, MONDAY_AFTER, picks, seedSlate, WEEKEND } from "../support/fixtures";

const ROUND = `/predictions/${WEEKEND}`;
const PAST_CHARTS = `weekend,name,gross,theaters,week,final
2026-07-03,Nightjar,30000000,3000,1,yes
2026-07-10,Iron Tide,50000000,3900,1,yes
2026-07-10,Paper Moons,20000000,2400,1,yes
2026-07-10,Nightjar,15000000,3000,2,yes`;
const poster = (page, name) => page.getByRole("radio", { name, exact: true });
const postpone = (world, name) => world.import("titles", [{ name, releaseDate: "2027-03-05" }]);

for (const locale of ["en-US", "ar"]) {
  test(`in ${locale}, the last film of a long slate can be picked`, async ({ device, world }) => {
    const names = Array.from({ length: 18 }, (_, at) => `Film ${at + 1}`);
    await world.import(
      "titles",
      names.map((name, at) => ({ name, releaseDate: WEEKEND, theaters: 4000 - at })),
    );
    const page = await device("/play", { locale });
    await expect(page.getByRole("radio")).toHaveCount(names.length);
    await poster(page, "Film 18").click();
    await expect(poster(page, "Film 18")).toBeChecked();
  });
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
]) {
  test(`at ${viewport.width}x${viewport.height}, the links, pick, two guesses and Submit need no scrolling`, async ({
    device,
    world,
  }) => {
    await seedSlate(world);
    const page = await device("/play", { viewport });
    await expect(text(page, /^Usual \$/)).toBeVisible();
    for (const control of [
      ...["Leaderboard", "Leagues", "History", "Practice", "Sign in to submit"].map((name) => button(page, name)),
      poster(page, "Iron Tide"),
      guessField(page, "Iron Tide"),
      guessField(page, "Paper Moons"),
    ])
      await expect(control).toBeInViewport({ ratio: 1 });
  });
}

test("a guess moves along the usual range, and text that is no amount is told how to write one", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const page = await device("/play");
  const placeOf = async (typed) => {
    await guessField(page, "Iron Tide").fill(typed);
    return (await part(page, "marker-you").boundingBox()).x;
  };
  expect(await placeOf("15m")).toBeLessThan(await placeOf("60m"));
  await guessField(page, "Iron Tide").fill("40 mil");
  await guessField(page, "Paper Moons").fill("900m");
  await button(page, "Sign in to submit").click();
  await expect(text(page, "Write it like 40m, 850k or 40000000, from $10,000 to $500,000,000.")).toBeVisible();
  await expect(text(page, "Enter an amount from $10,000 to $500,000,000.")).toBeVisible();
});

test("with no release dates, the form says that the slate is not in", async ({ device, world }) => {
  const page = await device("/play");
  await expect(text(page, "The slate is not in yet")).toBeVisible();
  await world.import("charts", chart({ Nightjar: 31e6 }, { weekend: "2027-01-01" }));
  await expect(poster(page, "Nightjar")).toBeVisible();
  await expect(text(page, /^The slate is not in yet\./)).toBeVisible();
  await expect(text(page, /No film opens/)).toBeHidden();
});

test("saved guesses survive a poster tapped while signed out, and an expired sign-in keeps the form", async ({
  device,
  world,
}) => {
  const { tide, moons, nightjar } = await seedSlate(world);
  await (await world.signIn("Ann")).put(ROUND, picks(tide, { [tide]: 4e7 }));
  const page = await device("/play");
  await poster(page, "Nightjar").click();
  await button(page, "Sign in to submit").click();
  await enterCode(page, world, "Ann");
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");

  await guessField(page, "Paper Moons").fill("9m");
  // The sign-in runs out while the prediction is on its way.
  await page.route(`**/api${ROUND}`, (route) => world.query("delete from sessions").then(() => route.continue()), {
    times: 1,
  });
  await button(page, "Submit").click();
  await expect(page.getByRole("alert")).toContainText(/sign-in/i);
  await expect(guessField(page, "Paper Moons")).toHaveValue("9m");
  await expect(guessField(page, "Iron Tide")).toHaveValue("40m");
  await button(page, "Sign in to submit").click();
  await enterCode(page, world, "Ann");
  await button(page, "Submit").click();
  await expect(text(page, "Saved")).toBeVisible();
  expect((await (await world.signIn("Ann")).get(ROUND)).prediction).toMatchObject(
    picks(nightjar, { [tide]: 4e7, [moons]: 9e6 }),
  );
});

test("Home says Saved only while it is so, and an old void message opens its own weekend", async ({
  device,
  world,
}) => {
  await seedSlate(world);
  const page = await signedIn({ device, world }, "Ann");
  const card = button(page, /^Locks in/);
  await predict(page, "Iron Tide");
  await poster(page, "Nightjar").click();
  await tab(page, "Home").click();
  await expect(card).toContainText("Not sent");
  await card.click();
  await button(page, "Discard unsent edits").click();
  await tab(page, "Home").click();
  await expect(card).toContainText("Saved");
  await postpone(world, "Iron Tide");
  await expect(card).toContainText("A film is void");

  world.at("2027-01-20T12:00:00Z");
  const [{ link }] = (await (await world.signIn("Ann")).get("/notifications")).messages;
  await page.goto(link);
  await expect(text(page, "Jan 8–10")).toBeVisible();
  await expect(text(page, /^Iron Tide has moved out/)).toBeVisible();
  await button(page, "This weekend").click();
  await expect(text(page, "Jan 22–24")).toBeVisible();
});

test("a postponed film leaves an unsent draft with a notice", async ({ device, world }) => {
  await seedSlate(world);
  const page = await device("/play");
  await guessField(page, "Paper Moons").fill("9m");
  await postpone(world, "Paper Moons");
  await expect(text(page, /^Paper Moons has moved out/)).toBeVisible();
  await button(page, "Dismiss").click();
  await expect(text(page, /has moved out/)).toBeHidden();
});

test("a guest practises a past weekend against the house, and only then can open its films", async ({
  device,
  world,
}) => {
  await world.import("charts", PAST_CHARTS);
  const page = await device("/play");
  await button(page, "Practice").click();
  await poster(page, "Iron Tide").click();
  await guessField(page, "Iron Tide").fill("40m");
  await guessField(page, "Paper Moons").fill("14.5m");
  await expect(button(page, "Iron Tide")).toBeHidden();
  await button(page, "Submit").click();
  await expect(part(page, "total-points")).toHaveText("103");
  await expect(part(page, "line-points")).toHaveText(["50", "30", "23"]);
  await expect(part(page, "house-points")).toHaveText(/^\d+$/);
  await button(page, "Paper Moons").click();
  await expect(page).toHaveURL(/title/);
  await button(page, "Back").click();
  await button(page, "Predict this weekend").click();
  await expect(text(page, "Jan 8–10")).toBeVisible();
});

test("Premium chooses a weekend to practise, and a guest who tries gets the Paywall", async ({ device, world }) => {
  await world.import("charts", `${PAST_CHARTS}\n2026-07-17,Glass Orchard,30000000,3000,1,yes`);
  const { weekendStart: todays } = await world.guest.get("/practice");
  const [dates, film] = todays === "2026-07-10" ? ["Jul 17", "Glass Orchard"] : ["Jul 10", "Iron Tide"];
  const guest = await device("/play/practice");
  await button(guest, "Practise another weekend").click();
  await expect(guest).toHaveURL(/premium/);

  await world.premium("Ann");
  const page = await signedIn({ device, world }, "Ann");
  await page.goto("/play/practice");
  await button(page, "Practise another weekend").click();
  await page.getByLabel("Month or year").fill("jul 2026");
  await button(page, new RegExp(`^${dates}`)).click();
  await expect(guessField(page, film)).toBeVisible();
});

test("estimates show as provisional points everywhere, a hold gives its reason, and a lone player faces the house", async ({
  device,
  world,
}) => {
  const { tide, moons } = await seedSlate(world);
  const ann = await world.signIn("Ann");
  const { id } = await ann.post("/leagues", { name: "Club" });
  await ann.put(ROUND, picks(tide, { [tide]: 5e7, [moons]: 2e7 }));
  world.at("2027-01-10T18:00:00Z");
  await world.import("charts", chart({ "Iron Tide": 5e7, "Paper Moons": 2e7 }, { final: false }));
  const page = await signedIn({ device, world }, "Ann");
  await tab(page, "Home").click();
  await expect(button(page, /Your provisional result/)).toContainText("150");
  await page.goto("/play/history");
  await expect(button(page, /^Jan 8–10, 2027/)).toContainText("150Provisional");
  await page.goto(`/play/league/${id}`);
  await tab(page, "Picks").click();
  await expect(text(page, /^150Provisional$/)).toBeVisible();

  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7, "Paper Moons": 2e6 }));
  await tab(page, "Home").click();
  await button(page, /Being checked/).click();
  await expect(text(page, "The result is being checked. The gross of Paper Moons looks wrong.")).toBeVisible();

  await world.import("charts", chart({ "Iron Tide": 5e7, "Paper Moons": 2e7 }));
  await expect(text(page, /^You beat the house by \d+$/)).toBeVisible();
  await expect(part(page, "standings")).toBeHidden();
  await button(page, "See the leaderboard").click();
  await expect(part(page, "house-entry")).toHaveText(/^The house\d+$/);
  await page.goto("/play/history");
  await expect(part(page, "against-house")).toHaveText("1 of 1weeks won against the house");
});

test("a wrong #1 gives the winner's share of the crowd", async ({ device, world }) => {
  const { tide, nightjar } = await seedSlate(world);
  for (const [at, name] of ["Ann", "Bob", "Cat", "Dan", "Eve"].entries())
    await (await world.signIn(name)).put(ROUND, picks(at < 2 ? nightjar : tide));
  world.at(MONDAY_AFTER);
  await world.import("charts", chart({ "Iron Tide": 5e7 }));
  const page = await signedIn({ device, world }, "Ann");
  await page.goto(`/play/result/${WEEKEND}`);
  await expect(text(page, "Iron Tide won · 60% picked it")).toBeVisible();
});

test("the lock names its city in the player's language", async ({ device }) => {
  const page = await device("/play", { locale: "de-AT", timezoneId: "Europe/Vienna" });
  await expect(text(page, /Ortszeit Wien$/)).toBeVisible();
});
