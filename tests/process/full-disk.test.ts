import fs from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { onPostgres } from "../support/scratch";
import { query, scratch, serveForTest } from "../support/stores";

async function serveUntilFull(flag) {
  const env = await scratch();
  const server = await serveForTest({
    ...env,
    LOG_LEVEL: "info",
    NODE_OPTIONS: "--require ./tests/support/full-disk.cjs",
  });
  const ann = await server.signIn("Ann");
  const file = path.join(env.DATA_DIR, flag);
  fs.writeFileSync(file, "");
  expect(await ann.refusal("PATCH", "/me", { displayName: "Lost" })).toBe("503 unavailable");
  return { env, server, ann, makeRoom: () => fs.rmSync(file) };
}

describe.skipIf(onPostgres)("when the embedded store's disk fills", () => {
  test("the server says so, and recovers by itself with nothing lost", async () => {
    const { server, ann, makeRoom } = await serveUntilFull("full");
    expect(await server.guest.refusal("GET", "/health")).toBe("503 unavailable");
    await expect.poll(server.log).toContain("Its disk may be full");
    makeRoom();
    await expect.poll(async () => (await server.guest.request("GET", "/health")).status, { timeout: 60_000 }).toBe(200);
    expect((await ann.get("/me")).displayName).toBe("Ann");
    expect((await ann.patch("/me", { displayName: "Annie" })).displayName).toBe("Annie");
  });

  test("the server stops cleanly when told to, and the store opens again", async () => {
    const { env, server } = await serveUntilFull("full");
    expect(await server.stop()).toEqual([0, null]);
    expect(server.log()).not.toContain("unfinished");
    expect(await query(env, "select display_name from users")).toEqual([{ display_name: "Ann" }]);
  });

  test("a write that could not be synced to the disk is not acknowledged", () => serveUntilFull("full-at-sync"));
});
