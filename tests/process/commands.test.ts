import fs from "node:fs";
import path from "node:path";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { boxoffice, serve } from "../support/cli";
import { onPostgres, scratchStore } from "../support/scratch";
import { addPlayers, scratch } from "../support/stores";

const { env, remove } = await scratchStore();
afterAll(remove);
const run = (...args) => boxoffice({ ...env, ADMIN_TOKEN: "" }, ...args);

function folderOf(name, files) {
  const folder = path.join(env.DATA_DIR, name);
  fs.mkdirSync(folder);
  for (const [file, text] of Object.entries(files)) fs.writeFileSync(path.join(folder, file), text);
  return folder;
}

test("commands work on the store itself, and alike while a server runs", async () => {
  expect((await run("import", "titles", "docs/samples/titles.csv")).stdout).toContain("3 created");
  expect((await run("import", "episodes", "docs/samples/episodes.csv")).stdout).toContain("4 created");
  const server = await serve(env);
  onTestFinished(() => server.stop());
  expect(server.output).toContain("outbox.jsonl");
  expect(await server.guest.get("/health")).toMatchObject({ demo: false });

  const good = "Weekend,Movie,Takings\n2025-03-07,Nightjar,900";
  const bad = await run(
    "import",
    "charts",
    folderOf("bad", { "a.csv": good, "b.csv": good.replace("900", "lots"), LICENSE: "x" }),
    "--map",
    "weekendGross=Takings",
  );
  expect([bad.code, bad.stderr]).toEqual([1, expect.stringContaining('b.csv, line 2, column "Takings"')]);
  expect(await server.guest.refusal("GET", "/charts")).toBe("404 not_found");

  expect(
    (await run("import", "charts", "docs/samples/chart.csv", "--set", "final=true", "--dry-run")).stdout,
  ).toContain("Dry run");
  await run("import", "charts", "docs/samples/chart.csv", "--set", "final=true");
  expect(await server.guest.get("/charts")).toMatchObject({ final: true, rows: [{ name: "Iron Tide" }, {}, {}] });
  expect(await run("status")).toMatchObject({ code: 0, stdout: expect.stringContaining("2025-03-14 (final)") });
  expect(await run("void", "2025-03-14", "Nobody")).toMatchObject({ code: 1, stderr: 'No such film: "Nobody".\n' });
  await server.signIn("Patron");
  expect((await run("premium", "grant", "Patron@example.com", "2100-01-01")).stdout).toBe(
    "patron@example.com has Premium until 2100-01-01T00:00:00.000Z.\n",
  );
  expect(await server.stop()).toEqual([0, null]);
});

test.skipIf(onPostgres)("a second server is refused, and a kill loses no acknowledged write", async () => {
  const first = await serve({ ...env, ADMIN_TOKEN: "" });
  onTestFinished(() => first.stop());
  expect(fs.statSync(path.join(env.DATA_DIR, "admin-token")).mode & 0o077).toBe(0);
  expect(await run("serve")).toMatchObject({ code: 1, stderr: expect.stringContaining("Another boxoffice process") });
  const { token } = await first.signIn("Ann");
  await first.stop("SIGKILL");

  const second = await serve(env);
  onTestFinished(() => second.stop());
  expect(
    (await second.guest.request("GET", "/me", undefined, { authorization: `Bearer ${token}` })).body.displayName,
  ).toBe("Ann");
});

test("the runbook's samples take a weekend from estimates to a correction", async () => {
  const store = await scratch();
  const take = async (kind, file, ...flags) =>
    (await boxoffice(store, "import", kind, `docs/samples/${file}.csv`, ...flags)).stdout;
  await take("titles", "titles");
  await addPlayers(store, 1, "2025-03-14");
  expect(await take("charts", "estimates")).toContain("(provisional): 1 players, best score 97");
  expect(await take("charts", "chart", "--set", "final=true")).toContain("(final): 1 players, best score 100");
  expect(await take("charts", "correction", "--set", "final=true")).toContain("(corrected)");
  expect(await take("titles", "postponement")).toContain("0 created, 1 changed");
});

test("a feed's escape codes reach the terminal only as text, in a report and in a refusal", async () => {
  const codes = "\x1b]0;owned\x07\x9b2J";
  const folder = folderOf("codes", {
    "good.csv": `name,runtime,no${codes}te\nAsh${codes},x${codes},1`,
    "bad.csv": `na${codes}me,x\nAsh,1`,
  });
  const [good, bad] = [
    await run("import", "titles", `${folder}/good.csv`),
    await run("import", "titles", `${folder}/bad.csv`),
  ];
  expect([good.code, bad.code]).toEqual([0, 1]);
  for (const printed of [good.stdout, bad.stderr]) {
    expect(printed).toContain("owned");
    expect(printed).not.toMatch(/[^\P{Cc}\n]/u);
  }
});
