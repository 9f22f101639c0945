import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";

import { expect, test } from "vitest";
import { boxoffice } from "../support/cli";
import { query, scratch, serveForTest } from "../support/stores";

test("a stop finishes the request in flight, and takes no new one", async () => {
  const env = await scratch();
  const server = await serveForTest(env);
  const request = http.request(`${server.url}/api/admin/import/titles`, {
    method: "POST",
    headers: { authorization: "Bearer admin", expect: "100-continue" },
  });
  await once(request, "continue");
  const stopped = server.stop();
  await expect
    .poll(() =>
      server.guest.get("/health").then(
        () => "served",
        () => "refused",
      ),
    )
    .toBe("refused");
  const [response] = await once(request.end("name\nNightjar\n"), "response");
  expect([response.resume().statusCode, await stopped]).toEqual([200, [0, null]]);
  expect(await query(env, "select name from titles")).toEqual([{ name: "Nightjar" }]);
});

test("the log is JSON, and holds no token, code, address or position", async () => {
  const server = await serveForTest({ ...(await scratch()), LOG_LEVEL: "debug" });
  const ann = await server.signIn("Ann");
  const calendar = (await ann.post("/calendar")).path;
  await ann.get(calendar.slice(4));
  await ann.get("/theaters?lat=48.8713&lng=2.3477");
  await ann.request("GET", "/theaters/48.8713");
  await server.stop();
  const lines = server
    .log()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ level: "debug", route: "GET /api/theaters", status: 200 }));
  const said = JSON.stringify(lines.map(({ pid: _pid, hostname: _hostname, ...line }) => line));
  for (const secret of [
    ann.token,
    calendar.split("/")[3],
    server.lastCode(ann.user.email),
    ann.user.email,
    "48.8713",
    "2.3477",
  ])
    expect(said).not.toContain(secret);
});

test("a long import shows its progress, also through a server", async () => {
  const env = await scratch();
  const file = path.join(env.DATA_DIR, "long.csv");
  await serveForTest(env);
  // Longer and longer, until one outlasts the first report on this machine.
  for (let rows = 50_000, shown = ""; !shown; rows *= 2) {
    fs.writeFileSync(
      file,
      [
        "show,season,number",
        ...Array.from({ length: rows }, (_, at) => `Show ${at % 500},1,${Math.floor(at / 500)}`),
      ].join("\n"),
    );
    const { code, stderr } = await boxoffice(env, "import", "episodes", file, "--dry-run");
    expect([code, (shown = stderr)]).toEqual([
      0,
      expect.stringMatching(/^((Reading|Checking|Storing): [\d,]+ of [\d,]+\n)*$/),
    ]);
  }
});

test("the sample list of feeds is polled at the start, and a faulty list stops the start", async () => {
  const env = { ...(await scratch()), FEEDS: "docs/samples/feeds.yaml" };
  expect(await boxoffice({ ...env, FEEDS: "docs/samples/chart.csv" }, "serve")).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("FEEDS ("),
  });
  const server = await serveForTest(env);
  await expect
    .poll(async () => (await server.guest.request("GET", "/charts")).body.final, { timeout: 30_000 })
    .toBe(true);
  expect(await boxoffice(env, "poll")).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/Monday finals: checked .*, imported/),
  });
});
