import fc from "fast-check";
import { expect, test } from "vitest";
import { outcomeOf, totalPoints } from "@/shared/rules/points";
import { worldForEachTest } from "../support/each-test";
import { chart, picks, tableOf } from "../support/fixtures";

const world = await worldForEachTest();
const { guest, admin } = world;
const WEEKENDS = ["2027-01-08", "2027-01-15", "2027-01-22"];
const NAMES = ["Ann", "Bob", "Cat"];

const step = fc.record({
  kind: fc.constantFrom("publish", "publish", "publish", "estimates", "delete", "revert", "move", "ban", "ban"),
  weekend: fc.constantFrom(...WEEKENDS),
  to: fc.constantFrom(...WEEKENDS),
  name: fc.constantFrom(...NAMES),
  millions: fc.array(fc.integer({ min: 20, max: 50 }), { minLength: 3, maxLength: 3 }),
});

function tableFrom(scores) {
  const rankOf = (points) => 1 + scores.filter((other) => other.points > points).length;
  return scores
    .toSorted((a, b) => b.points - a.points)
    .map(({ name, points }) => `${rankOf(points)} ${name} ${points}`);
}

test("after any run of chart edits and bans, every table is what the charts and predictions give", async () => {
  await world.import(
    "titles",
    WEEKENDS.map((releaseDate, at) => ({ name: `Film ${"ABC"[at]}`, releaseDate, wide: true })),
  );
  const players = {};
  for (const name of NAMES) players[name] = { ...(await world.signIn(name)), banned: false, played: {} };
  for (const [week, weekend] of WEEKENDS.entries()) {
    world.at(new Date(Date.parse(weekend) - 1000).toISOString());
    const film = await world.idOf(`Film ${"ABC"[week]}`);
    // Each player sits one weekend out.
    for (const [at, name] of NAMES.toSpliced(week, 1).entries()) {
      players[name].played[weekend] = picks(film, { [film]: 28e6 + at * 12e6 });
      await players[name].put(`/predictions/${weekend}`, players[name].played[weekend]);
    }
  }
  world.at("2027-01-26T12:00:00Z");

  async function take({ kind, weekend, to, name, millions }) {
    const url = `/admin/charts/US/${weekend}`;
    const grosses = Object.fromEntries(millions.map((gross, at) => [`Film ${"ABC"[at]}`, gross * 1e6]));
    if (kind === "ban") players[name].banned = !players[name].banned;
    const calls = {
      publish: ["POST", "/admin/import/charts", chart(grosses, { weekend })],
      estimates: ["PATCH", url, { final: false }],
      delete: ["DELETE", url],
      revert: ["POST", `${url}/revert`],
      move: ["POST", `${url}/move`, { to }],
      ban: ["PATCH", `/admin/players/${players[name].user.id}`, { banned: players[name].banned }],
    };
    expect((await admin.request(...calls[kind])).status).toBeLessThan(500);
  }

  function tableOver(charts) {
    const scores = NAMES.flatMap((name) => {
      const { banned, played } = players[name];
      const own = charts.filter(({ weekendStart }) => played[weekendStart]);
      const points = own.reduce((sum, one) => sum + totalPoints(played[one.weekendStart], outcomeOf(one.rows)), 0);
      return banned || own.length === 0 ? [] : [{ name, points }];
    });
    return tableFrom(scores);
  }

  for (const one of fc.sample(step, 40)) {
    await take(one);
    const answers = await Promise.all(WEEKENDS.map((weekend) => guest.request("GET", `/charts?weekend=${weekend}`)));
    const charts = answers.filter(({ status }) => status === 200).map(({ body }) => body);
    const tables = await Promise.all(
      [...WEEKENDS, "2027-Q1"].map((period) => guest.get(`/leaderboard?period=${period}`)),
    );
    expect(tables.map(tableOf), JSON.stringify(one)).toEqual([
      ...WEEKENDS.map((weekend) => tableOver(charts.filter(({ weekendStart }) => weekendStart === weekend))),
      tableOver(charts.filter(({ final }) => final)),
    ]);
  }
});
