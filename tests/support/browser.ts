import { createRequire } from "node:module";
import { test as base, expect } from "@playwright/test";
import { shiftDate } from "./shift-date.mjs";

export { expect };

/** Offline, the app has only the device's clock, so a test would otherwise depend on the day that it runs. */
const startAtServerTime = (context, world) =>
  context.addInitScript(`(${shiftDate})(() => ${world.now() - Date.now()})`);

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const { startWorld } = createRequire(__filename)("../../dist/test-world.js");
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: "worker" },
  ],
  async world({ server }, provide) {
    await server.reset();
    await provide(server);
  },
  async context({ context, world }, provide) {
    await startAtServerTime(context, world);
    await provide(context);
  },
  /** Opens the app on a new device. An uncaught or logged error, or a request to anyone but our server, fails the test. */
  async device({ browser, world }, provide) {
    const [contexts, faults] = [[], []];
    await provide(async (path, options = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        timezoneId: "Europe/Berlin",
        locale: "en-US",
        // Tests cannot hold back or fail a request that goes through one.
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      await startAtServerTime(context, world);
      const page = await context.newPage();
      page.on("pageerror", (error) => faults.push(error.message));
      // The browser itself reports every refused or failed request.
      page.on(
        "console",
        (line) =>
          line.type() === "error" && !line.text().startsWith("Failed to load resource") && faults.push(line.text()),
      );
      page.on(
        "request",
        (request) => /^http/.test(request.url()) && !request.url().startsWith(world.url) && faults.push(request.url()),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

// Screens lower in a stack stay in the page, hidden.
export const text = (page, content, exact = typeof content === "string") =>
  page.getByText(content, { exact }).filter({ visible: true }).first();
export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" }).last();
export const tab = (page, name) => page.getByRole("tab", { name, exact: true }).last();
export const part = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const guessField = (page, film) => page.getByRole("textbox", { name: `Opening gross for ${film}` });

/** From the Sign In screen. */
export async function enterCode(page, world, name) {
  const email = `${name.toLowerCase()}@example.com`;
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await button(page, "Send code").click();
  const field = page.getByRole("textbox", { name: "Six-digit code" });
  await field.waitFor();
  await field.fill(world.lastCode(email));
  await field.waitFor({ state: "detached" });
}

export async function signedIn({ device, world }, name, options) {
  const page = await device("/profile", options);
  await button(page, "Sign in").click();
  await enterCode(page, world, name);
  await button(page, /^Display name/).click();
  await page.getByRole("textbox").fill(name);
  await button(page, "Save").click();
  // Not the dialog, which has no role until it has faded in.
  await button(page, "Save").waitFor({ state: "detached" });
  return page;
}

export async function predict(page, pick, guesses = {}) {
  await tab(page, "Play").click();
  await page.getByRole("radio", { name: pick, exact: true }).click();
  for (const [film, typed] of Object.entries(guesses)) await guessField(page, film).fill(typed);
  await button(page, "Submit").click();
  await expect(text(page, "Saved. You can change it until the lock.")).toBeVisible();
}

/** Rows read rank, initial, name and points, with movement before the points in a season. */
export function expectTable(page, rows) {
  return expect(part(page, "entry")).toHaveText(
    rows.map(([rank, name, points]) => new RegExp(`^${rank}.${name}\\D*${points}$`)),
  );
}
