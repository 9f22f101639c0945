import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { serve } from "../support/cli";
import { scratch } from "../support/stores";

const TIMEOUT_MS = 20 * 60_000;

// As from a new shell: npm tells its scripts about the package that they run in.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|userconfig|cache))|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
const run = (cwd, command, ...args) => promisify(execFile)(command, args, { cwd, env, maxBuffer: 1e8 });

async function expectToServe(folder, spec) {
  await run(folder, "npm", "install", "--prefix", folder, "--no-audit", "--no-fund", spec);
  const installed = fs.readdirSync(path.join(folder, "node_modules"));
  expect(installed.filter((name) => /^@?(expo|react|metro|babel|esbuild|tailwind|typescript)/.test(name))).toEqual([]);
  const BOXOFFICE = path.join(folder, "node_modules", ".bin", "boxoffice");
  const settings = { ...(await scratch(false)), BOXOFFICE };

  for (const command of ["demo", "serve"]) {
    const server = await serve(settings, command);
    onTestFinished(() => server.stop("SIGKILL"));
    const page = await (await fetch(`${server.url}/play`)).text();
    const script = await fetch(server.url + /src="(\/assets[^"]+)"/.exec(page)[1]);
    expect([script.status, script.headers.get("content-type")]).toEqual([200, expect.stringContaining("javascript")]);
    const chart = await server.guest.request("GET", "/charts");
    expect(chart.status).toBe(command === "demo" ? 200 : 404);
    if (command === "demo") {
      const { posterPath, videos } = await server.guest.get(`/titles/${chart.body.rows[0].titleId}`);
      for (const read of [posterPath, videos[0].path, "/api/theaters?city=Berlin"])
        await server.guest.get(read.slice(4));
    }
    expect(await server.stop()).toEqual([0, null]);
  }
  expect((await run(folder, BOXOFFICE, "--version")).stdout).toMatch(/^\d+\.\d+/);
}

test("installed from npm pack, demo and serve run with the web app", { timeout: TIMEOUT_MS }, async () => {
  const folder = (await scratch(false)).DATA_DIR;
  await run(process.cwd(), "npm", "pack", "--pack-destination", folder);
  await expectToServe(folder, path.join(folder, fs.readdirSync(folder)[0]));
});

test("installed from the last commit by its git URL, they run alike", { timeout: TIMEOUT_MS }, async () =>
  expectToServe((await scratch(false)).DATA_DIR, `git+${pathToFileURL(process.cwd())}`),
);
