import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { diceFor } from "@/server/office/demo/random";
import { guessPoints } from "@/shared/rules/points";
import { addWeeks, currentWeekend } from "@/shared/rules/weekends";
import { boxoffice } from "../support/cli";
import { clientFor } from "../support/client";
import { chart, picks } from "../support/fixtures";
import { addPlayers, query, scratch, serveForTest } from "../support/stores";

const KILLS = Number(process.env.KILLS ?? 6);
const [PLAYERS, EPISODES] = [6000, 3000];
const PLAYED = "2025-03-14";
const OPEN = addWeeks(currentWeekend(new Date(), "UTC"), 1);

const grossOf = (version) => 40_000_000 + (version % 20) * 500_000 + version;
const guessOf = (version) => 10_000 + version;

/** Writes ever later versions of one thing. After a kill, the store must hold the last acknowledged, or the one in flight. */
function writer(kind, write, read) {
  let [acknowledged, sent] = [0, 0];
  const next = async (server) => {
    await write(server, (sent += 1));
    acknowledged = sent;
  };
  return {
    kind,
    next,
    isWriting: () => sent > acknowledged,
    async keepWriting(server) {
      try {
        for (;;) await next(server);
      } catch (error) {
        // Only a lost connection is the kill's doing.
        if (!(error instanceof TypeError)) throw error;
      }
    },
    async check(server) {
      const stored = await read(server);
      expect([acknowledged, sent], kind).toContain(stored);
      acknowledged = sent = stored;
    },
  };
}

const submitter = (token, film) =>
  writer(
    "submits",
    ({ url }, version) => clientFor(url, token).put(`/predictions/${OPEN}`, picks(film, { [film]: guessOf(version) })),
    async ({ url }) =>
      (await clientFor(url, token).get(`/predictions/${OPEN}`)).prediction.openings[0].grossUsd - guessOf(0),
  );

const importer = () =>
  writer(
    "imports",
    (server, version) =>
      server.import(
        "episodes",
        Array.from({ length: EPISODES }, (_, at) => ({
          show: `Show ${at % 3}`,
          id: at,
          season: version,
          number: at,
          name: version,
        })),
      ),
    async (server) => {
      // The server finishes a killed import by itself, and a dry run waits its turn behind that.
      await server.import("titles", "name\nAny", "dryRun=true");
      const versions = new Set();
      for (const show of [0, 1, 2]) {
        const path = `/tv/${await server.idOf(`Show ${show}`)}/seasons`;
        const { seasons } = await server.guest.get(path);
        expect(seasons).toMatchObject([{ episodeCount: EPISODES / 3 }]);
        versions.add(seasons[0].number);
        for (const { name } of (await server.guest.get(`${path}/${seasons[0].number}`)).episodes)
          versions.add(Number(name));
      }
      expect(versions.size).toBe(1);
      return [...versions][0];
    },
  );

/** Every player made the same prediction, so a whole table gives them all one score. */
async function scoreInTables({ guest }) {
  const scores = [];
  for (const period of [PLAYED, "2025-Q1"]) {
    for (const end of ["", "&cursor=before.0.1"]) {
      const { total, entries } = await guest.get(`/leaderboard?period=${period}${end}`);
      expect(total).toBe(PLAYERS);
      scores.push(...entries.map(({ points }) => points));
    }
  }
  expect(new Set(scores).size).toBe(1);
  return scores[0];
}

const settler = () =>
  writer(
    "settlements",
    (server, version) => server.import("charts", chart({ "Iron Tide": grossOf(version) }, { weekend: PLAYED })),
    async (server) => {
      const [{ weekendGross }] = (await server.guest.get("/charts")).rows;
      await scoreInTables(server);
      await server.admin.post("/admin/settle");
      expect(await scoreInTables(server)).toBe(50 + guessPoints(50_000_000, weekendGross));
      return weekendGross % 500_000;
    },
  );

test(
  `${KILLS} SIGKILLs lose no acknowledged write, and leave nothing half done`,
  { timeout: 120_000 + KILLS * 30_000 },
  async () => {
    const env = await scratch();
    await boxoffice(env, "import", "titles", "docs/samples/titles.csv");
    await addPlayers(env, PLAYERS, PLAYED);
    let server = await serveForTest(env);
    await server.import("titles", [{ name: "Next Up", releaseDate: OPEN, wide: true }]);
    const film = await server.idOf("Next Up");
    const submitters = [];
    for (const name of ["Ann", "Bo", "Cy", "Di"]) submitters.push(submitter((await server.signIn(name)).token, film));
    const [episodes, charts] = [importer(), settler()];
    const writers = [...submitters, episodes, charts];
    for (const one of writers) await one.next(server);

    const dice = diceFor(`kills ${process.env.TEST_SEED}`);
    const interrupted = { submits: 0, imports: 0, settlements: 0 };
    for (let kill = 0; kill < KILLS; kill += 1) {
      // An import and a settlement take turns under one lock, so each gets kills of its own.
      const active = [...submitters, ...[[episodes], [charts], []][kill % 3]];
      const writing = Promise.all(active.map((one) => one.keepWriting(server)));
      await Promise.race([writing, setTimeout(dice.between(50, 1500))]);
      await server.stop("SIGKILL");
      await writing;
      for (const kind of new Set(active.filter((one) => one.isWriting()).map((one) => one.kind)))
        interrupted[kind] += 1;
      server = await serveForTest(env);
      for (const one of writers) await one.check(server);
    }
    await server.stop();
    const partial = `select from boards where (live or retired_at is null) and ${PLAYERS} <> (select count(*) from board_entries where board_id = boards.id)`;
    expect(await query(env, partial)).toEqual([]);
    expect(await query(env, "select count(*)::int from notifications where kind = 'result'")).toEqual([
      { count: PLAYERS },
    ]);
    console.log(`${KILLS} kills, with these under way:`, interrupted);
  },
);

test.each([
  ["storing", 40],
  ["checking", 0],
])("after a kill while an import is %s, the next server leaves %i of its 40 shows", async (stage, shows) => {
  const env = await scratch();
  const killed = await serveForTest(env);
  const rows = Array.from({ length: 20_000 }, (_, at) => ({ show: `Show ${at % 40}`, season: 1, number: at }));
  const importing = killed.import("episodes", rows).catch((error) => error);
  const hasBegun = ({ progress }) => progress?.stage === stage && progress.done >= 3000;
  while (!hasBegun(await killed.admin.get("/admin/progress")));
  await killed.stop("SIGKILL");
  expect(await importing).toBeInstanceOf(TypeError);

  const server = await serveForTest({ ...env, LOG_LEVEL: "warn" });
  await expect.poll(server.log, { timeout: 60_000 }).toContain("an interrupted import");
  await server.stop();
  const counts = ["titles", "episodes", "import_steps"].map(
    (table) => `(select count(*)::int from ${table}) as ${table}`,
  );
  expect(await query(env, `select ${counts.join()}`)).toEqual([
    { titles: shows, episodes: shows * 500, import_steps: 0 },
  ]);
});
