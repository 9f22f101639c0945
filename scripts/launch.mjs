// Behind the npm scripts. Plain JavaScript, because it runs before anything is installed.
import path from "node:path";
import { pathToFileURL } from "node:url";
import { buildServer, buildWebApp, install, ROOT, run, SERVER_BUNDLE, tool } from "./steps.mjs";

const [task, ...args] = process.argv.slice(2);
// npm runs scripts in the package's folder, but paths on the command line mean the caller's.
const callerFolder = process.env.INIT_CWD ?? process.cwd();

/** In this process, so that signals and the exit code are the command's own. */
async function boxoffice(commandLine) {
  await buildServer();
  process.chdir(callerFolder);
  process.argv = [process.execPath, SERVER_BUNDLE, ...commandLine];
  await import(pathToFileURL(SERVER_BUNDLE).href);
}

async function build() {
  await buildServer();
  await buildWebApp();
}

async function browserTests(project, env) {
  const { findChromium } = await import("./chromium.mjs");
  if (findChromium()) {
    await buildWebApp();
    return run(tool("@playwright/test", "playwright"), ["test", `--project=${project}`], env);
  }
  console.error("Skipped the browser tests: there is no Chromium or Chrome on PATH, and CHROMIUM_PATH is not set.");
  if (process.env.CI) process.exit(1);
}

const tasks = {
  build,
  prepare: build,
  async start() {
    await build();
    await boxoffice(["demo", ...args]);
  },
  async cli() {
    if (args[0] === "demo") await buildWebApp();
    await boxoffice(args);
  },
  phone: () => run(tool("expo"), ["start", ...args]),
  async test() {
    await buildServer();
    run(tool("vitest"), [
      "run",
      "--project=rules",
      "--project=embedded",
      "tests/rules/",
      "tests/client/",
      "tests/api/",
    ]);
    await browserTests("core");
  },
  async "test-real"() {
    if (!args[0]) throw new Error("Name the data folder: npm run test:real -- FOLDER");
    const env = { REAL_DATA: path.resolve(callerFolder, args[0]) };
    await buildServer();
    run(tool("vitest"), ["run", "--project=real"], env);
    await browserTests("real", env);
  },
  "test-phone"() {
    const platforms = ["--platform", "ios", "--platform", "android"];
    run(tool("expo"), ["export", ...platforms, "--no-bytecode", "--output-dir", "dist/phones"], { EXPO_OFFLINE: "1" });
    run(tool("vitest"), ["run", "--project=phone"]);
  },
  async "test-slow"() {
    await buildServer();
    run(tool("vitest"), ["run", "tests/process/", "tests/slow/"]);
    if (process.env.DATABASE_URL) run(tool("vitest"), ["run", "--project=postgres", "tests/api/"]);
    await browserTests("app");
  },
  async "test-kills"() {
    await buildServer();
    run(tool("vitest"), ["run", "tests/process/kills"], { KILLS: args[0] ?? "100" });
  },
  "test-package": () => run(tool("vitest"), ["run", "--project=package"]),
  async bench() {
    await build();
    run(tool("tsx"), [path.join(ROOT, "bench", "main.ts"), ...args]);
  },
};

// npm prepares a package when it packs it or installs it from git, and also on an install in the checkout, which needs no build.
const isInstallingHere =
  ["ci", "install"].includes(process.env.npm_command) &&
  path.resolve(process.env.npm_config_local_prefix ?? "") === path.resolve(ROOT);

if (task !== "prepare" || !isInstallingHere) {
  install();
  await tasks[task]();
}
