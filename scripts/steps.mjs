// Installing and building, each skipped while its result is newer than its sources. Progress goes to standard error.
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import zlib from "node:zlib";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const SERVER_BUNDLE = path.join(ROOT, "dist", "boxoffice.js");

const COMMON_SOURCES = ["shared", "locales", "package.json"];
const APP_SOURCES = [
  "app",
  "components",
  "constants",
  "hooks",
  "lib",
  "services",
  "assets",
  "index.html",
  "app.json",
  "vite.config.mts",
  "scripts/vite-plugins.mts",
  "global.css",
  "tailwind.config.ts",
];

function filesIn(target) {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [target] : [];
  return fs.readdirSync(target).flatMap((name) => filesIn(path.join(target, name)));
}

function isFresh(result, sources) {
  const builtAt = fs.statSync(path.resolve(ROOT, result), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return sources
    .flatMap((source) => filesIn(path.join(ROOT, source)))
    .every((file) => fs.statSync(file).mtimeMs <= builtAt);
}

export function tool(packageName, command = packageName) {
  const folder = path.join(ROOT, "node_modules", packageName);
  const { bin } = JSON.parse(fs.readFileSync(path.join(folder, "package.json"), "utf8"));
  return path.join(folder, bin[command] ?? bin);
}

export function run(script, args, env = {}, stdio = "inherit") {
  const options = { cwd: ROOT, stdio, env: { EXPO_NO_TELEMETRY: "1", ...process.env, ...env } };
  const { status } = spawnSync(process.execPath, [script, ...args], options);
  if (status !== 0) process.exit(status ?? 1);
}

const PROGRESS = ["ignore", 2, 2];

export function install() {
  if (isFresh("node_modules/.package-lock.json", ["package-lock.json"])) return;
  console.error("Installing dependencies (about a minute)…");
  // A global install from git would pass its settings down.
  run(
    process.env.npm_execpath,
    ["ci", "--global=false", `--prefix=${ROOT}`, "--include=dev", "--no-audit", "--no-fund"],
    {},
    PROGRESS,
  );
}

export async function buildServer() {
  if (isFresh(SERVER_BUNDLE, ["server", ...COMMON_SOURCES])) return;
  const { build } = await import("esbuild");
  // Renamed into place, so that a command starting at the same moment never reads half a file.
  const draft = `${SERVER_BUNDLE}.${process.pid}`;
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/cli/main.ts"],
    outfile: draft,
    bundle: true,
    platform: "node",
    target: "node20",
    packages: "external",
    banner: { js: "#!/usr/bin/env node" },
  });
  fs.renameSync(draft, SERVER_BUNDLE);
}

async function compress(file) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
}

export async function buildWebApp() {
  if (isFresh("dist/web/index.html", [...APP_SOURCES, ...COMMON_SOURCES])) return;
  console.error("Building the web app…");
  const [draft, target] = ["web-draft", "web"].map((name) => path.join(ROOT, "dist", name));
  run(tool("vite"), ["build", "--outDir", draft], { NODE_ENV: "production" }, PROGRESS);
  const fontLicence = path.join(ROOT, "node_modules/@fontsource-variable/inter/LICENSE");
  fs.copyFileSync(fontLicence, path.join(draft, "inter-licence.txt"));
  await (await import("./installable.mjs")).makeInstallable(ROOT, draft);
  const texts = filesIn(draft).filter((name) => /\.(js|css)$/.test(name));
  await Promise.all(texts.map(compress));
  fs.rmSync(target, { recursive: true, force: true });
  fs.renameSync(draft, target);
}
