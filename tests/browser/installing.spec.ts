import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import sirv from "sirv";
import { writeServiceWorker } from "../../scripts/installable.mjs";
import { expect, tab, test, text } from "../support/browser";
import { seedSlate } from "../support/fixtures";

const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** A copy of the web app in front of the real API, so that a test can release another or take it away. */
async function host(world, folder) {
  fs.cpSync("dist/web", folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const files = sirv(folder, { single: true, dev: true });
  const server = http.createServer((request, response) => {
    if (!request.url.startsWith("/api/")) return files(request, response);
    const onward = http.request(world.url + request.url, { method: request.method, headers: request.headers });
    onward.on("response", (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers)));
    request.pipe(onward).on("error", () => response.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() };
}

/** A browser stops an idle worker, which lets the next one in. It does not while a test's debugger is attached. */
async function stopReplacedWorkers(page) {
  const session = await page.context().newCDPSession(page);
  const known = new Map();
  session.on("ServiceWorker.workerVersionUpdated", ({ versions }) => {
    for (const version of versions) known.set(version.versionId, version);
    const [old, next] = ["activated", "installed"].map((wanted) =>
      [...known.values()].find(({ status }) => status === wanted),
    );
    if (next && old?.runningStatus === "running")
      session.send("ServiceWorker.stopWorker", { versionId: old.versionId }).catch(() => undefined);
  });
  await session.send("ServiceWorker.enable");
}

test("the web app can be installed", async ({ device }) => {
  const page = await device("/", { serviceWorkers: "allow" });
  await untilInstalled(page);
  const { errors, data } = await (await page.context().newCDPSession(page)).send("Page.getAppManifest");
  const { display, icons } = JSON.parse(data);
  expect([errors, display, icons.map(({ sizes }) => sizes)]).toEqual([[], "standalone", ["192x192", "512x512"]]);
  for (const { src } of icons) expect((await page.request.get(src)).headers()["content-type"]).toBe("image/png");
});

test("it reopens with the network off", async ({ context, page, world }, testInfo) => {
  await seedSlate(world);
  const site = await host(world, testInfo.outputPath("web"));
  await page.goto(`${site.url}/play`);
  await expect(page.getByRole("radio", { name: "Iron Tide" })).toBeVisible();
  await untilInstalled(page);
  await page.close();
  site.stop();
  await context.setOffline(true);

  const reopened = await context.newPage();
  await reopened.goto(`${site.url}/play`);
  await expect(text(reopened, "Offline, showing saved data")).toBeVisible();
  await expect(reopened.getByRole("radio", { name: "Iron Tide" })).toBeVisible();
});

test("a new release replaces the old one by itself, but not under the user's hands", async ({
  page,
  world,
}, testInfo) => {
  const folder = testInfo.outputPath("web");
  const site = await host(world, folder);
  async function release(name) {
    const html = fs.readFileSync("dist/web/index.html", "utf8");
    fs.writeFileSync(`${folder}/index.html`, html.replace("<body", `<body data-release="${name}"`));
    await writeServiceWorker(folder);
  }
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await stopReplacedWorkers(page);
  await page.goto(site.url);
  await untilInstalled(page);
  // This page's own look for a release has to end first, or the next page's would join it.
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));

  await release("second");
  await page.reload();
  await expect(page.locator("body")).toHaveAttribute("data-release", "second", { timeout: 60_000 });

  await tab(page, "Play").click();
  await release("third");
  await page.evaluate(() =>
    navigator.serviceWorker.addEventListener("controllerchange", () => (window.replaced = true)),
  );
  await comeBack();
  await page.waitForFunction(() => window.replaced, null, { timeout: 60_000 });
  await expect(page.locator("body")).toHaveAttribute("data-release", "second");
  await page.clock.setSystemTime(world.now() + 3_600_000);
  await comeBack();
  await expect(page.locator("body")).toHaveAttribute("data-release", "third");
  site.stop();
});
