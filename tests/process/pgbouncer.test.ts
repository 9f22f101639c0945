import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import which from "which";
import { picks, seedSlate, WEEKEND } from "../support/fixtures";
import { onPostgres } from "../support/scratch";
import { scratch } from "../support/stores";
import { startWorld } from "../support/world";

const PGBOUNCER = which.sync("pgbouncer", { nothrow: true, path: `${process.env.PATH}:/usr/sbin` });

/** Returns the address of the same database through a PgBouncer in session mode. */
async function throughPgBouncer(databaseUrl) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "pgbouncer-"));
  // PgBouncer refuses to run as root.
  const asUser = process.getuid() === 0 ? ["--user=nobody"] : [];
  fs.chmodSync(folder, 0o777);
  const settings = [
    "[databases]",
    `* = host=${hostname} port=${port || 5432} user=${username} ${password && `password=${password}`}`,
    "[pgbouncer]",
    `unix_socket_dir = ${folder}`,
    "auth_type = any",
    "pool_mode = session",
  ];
  fs.writeFileSync(path.join(folder, "pgbouncer.ini"), settings.join("\n"), { mode: 0o600 });
  const pooler = spawn(PGBOUNCER, [...asUser, "pgbouncer.ini"], { cwd: folder, stdio: "ignore" });
  const exited = once(pooler, "exit");
  onTestFinished(async () => {
    pooler.kill("SIGKILL");
    await exited;
    fs.rmSync(folder, { recursive: true });
  });
  await expect.poll(() => fs.existsSync(path.join(folder, ".s.PGSQL.6432")), { timeout: 30_000 }).toBe(true);
  return `postgres://${username}@localhost:6432${pathname}?host=${folder}`;
}

test.runIf(onPostgres && (PGBOUNCER || process.env.CI))("the server works through PgBouncer", async () => {
  const { DATABASE_URL } = await scratch();
  const world = await startWorld({ env: { DATABASE_URL: await throughPgBouncer(DATABASE_URL) } });
  onTestFinished(() => world.stop());
  const [{ tide }, ann] = [await seedSlate(world), await world.signIn("Ann")];
  const { cursor } = await ann.get("/changes");
  await ann.put(`/predictions/${WEEKEND}`, picks(tide));
  await expect.poll(async () => (await ann.get(`/changes?since=${cursor}`)).changed).toContain("predictions");
  expect(await world.query("show jit")).toEqual([{ jit: "off" }]);
});
