import fc from "fast-check";
import { afterAll, expect, test, vi } from "vitest";
import { DAY_MS } from "@/shared/rules/calendar";
import { worldForEachTest } from "../support/each-test";
import { film } from "../support/fixtures";
import { startPhone } from "../support/phone";
import { diaryEntry, tierList, watchlist } from "../support/records";

const world = await worldForEachTest({ env: { RATE_LIMIT_PER_MINUTE: "0" } });
const HOUR = DAY_MS / 24;
const COLLECTIONS = ["diary", "watchlists", "watchlist-items", "tierlists", "conflicts"];

afterAll(() => vi.useRealTimers());

/** Each thing typed is a word that occurs once, and names its account: `<Ann3 note 17>`. */
const wordsIn = (value) => JSON.stringify(value).match(/<[^>]+>/g) ?? [];
const viewOf = (phone) =>
  COLLECTIONS.map((collection) => phone.all(collection).sort((a, b) => a.id.localeCompare(b.id)));

/** What a user can do to a record that they see. Each returns whatever they knowingly gave up. */
const ACTIONS = {
  log: ["diary", ({ app, word }) => app.editRecords("diary", [diaryEntry({ note: word("note") })])],
  rewrite: ["diary", ({ change, word, seen }) => change({ note: word("note") }, seen.note)],
  rate: ["diary", ({ change, serial }) => change({ rating: (serial % 5) + 1 })],
  deleteEntry: ["diary", ({ change, seen }) => change({ deleted: true }, seen)],
  rename: ["watchlists", ({ change, word, seen }) => change({ name: word("name") }, seen.name)],
  reorder: ["watchlists", ({ change, serial }) => change({ position: serial })],
  addTitle: ["watchlists", ({ app, word, seen, serial }) => app.addToList(seen.id, film(serial, word("title")))],
  deleteList: [
    "watchlists",
    ({ app, seen }) => {
      const items = app.itemsOf(seen.id);
      app.deleteList(seen);
      return [seen, items];
    },
  ],
  rank: ["tierlists", ({ app, word, seen, serial }) => app.addToTierList(seen, film(serial, word("title")))],
  keepCopy: ["conflicts", ({ app, seen }) => app.keepCopies([seen])],
};

const phone = fc.nat(2);
const stepOf = (weight, type, more) => ({ weight, arbitrary: fc.record({ type: fc.constant(type), phone, ...more }) });
const step = fc.oneof(
  stepOf(24, "edit", { action: fc.constantFrom("rewrite", "rank", ...Object.keys(ACTIONS)), pick: fc.nat(1) }),
  stepOf(8, "line", { line: fc.constantFrom("online", "offline", "offline", "losing replies") }),
  stepOf(3, "switch"),
  stepOf(1, "restart"),
  stepOf(1, "month"),
);
const skew = fc.constantFrom(0, 0, -3 * HOUR, 3 * HOUR, -400 * DAY_MS, 72 * 365 * DAY_MS);

test("three phones that edit, go offline and switch accounts agree, lose nothing untold and leak nothing", async () => {
  let run = 0;
  let conflictsMet = 0;

  async function play(skews, steps) {
    run += 1;
    world.at("2027-01-05T12:00:00Z");
    const names = [`Ann${run}`, `Bob${run}`];
    for (const name of names) {
      const player = await world.premium(name);
      await player.put("/diary", { records: [diaryEntry(), diaryEntry()] });
      await player.put("/watchlists", { records: [watchlist("One"), watchlist("Two")] });
      await player.put("/tierlists", { records: [tierList()] });
    }
    const phones = [];
    for (const skewMs of skews) {
      const one = Object.assign(await startPhone(world), { skewMs, account: names[0] });
      await one.signIn(one.account);
      phones.push(one);
    }
    const typed = [];
    const givenUp = new Set();
    const deletedIds = new Set();

    function edit({ app, account, all }, action, pick, serial) {
      const [collection, act] = ACTIONS[action];
      const seen = all(collection).at(-pick);
      if (!seen) return;
      function word(kind) {
        typed.push(`<${account} ${kind} ${serial}>`);
        return typed.at(-1);
      }
      function change(changes, replaced) {
        app.changeRecord(collection, seen, changes);
        return replaced;
      }
      for (const gone of wordsIn(act({ app, seen, serial, word, change }) ?? "")) givenUp.add(gone);
      if (action.startsWith("delete")) deletedIds.add(seen.id);
    }

    for (const [index, { type, phone: at, action, pick, line }] of steps.entries()) {
      const one = phones[at];
      world.at(new Date(+world.ctx.now() + (type === "month" ? 31 * DAY_MS : HOUR)).toISOString());
      vi.setSystemTime(+world.ctx.now() + one.skewMs);
      if (type === "edit") edit(one, action, pick, index + 10);
      if (type === "line") one.line = line;
      if (type === "month") await world.runJob("purge");
      if (type === "restart") await one.restart();
      if (type === "switch") {
        await one.app.signOut();
        expect(viewOf(one).flat()).toEqual([]);
        one.account = names.find((name) => name !== one.account);
        await one.signIn(one.account);
      }
      await one.sync();
      expect(wordsIn(viewOf(one)).filter((word) => !word.startsWith(`<${one.account} `))).toEqual([]);
    }

    for (const name of names) {
      for (const one of phones) {
        one.line = "online";
        await one.signIn(name);
      }
      for (const one of [...phones, ...phones]) await one.sync();
      const view = viewOf(phones[0]);
      for (const one of phones) expect([viewOf(one), one.state().unsent]).toEqual([view, 0]);
      const held = new Set(wordsIn(view));
      const isOwn = (word) => word.startsWith(`<${name} `);
      // Of two names for one list, the later simply stands.
      const lost = typed.filter((word) => isOwn(word) && !/ name /.test(word) && !held.has(word) && !givenUp.has(word));
      expect({
        lost,
        leaked: [...held].filter((word) => !isOwn(word)),
        revived: view.flat().filter(({ id }) => deletedIds.has(id)),
        renamedBack: phones[0].all("watchlists").filter((list) => list.position === 0 && givenUp.has(list.name)),
      }).toEqual({ lost: [], leaked: [], revived: [], renamedBack: [] });
      conflictsMet += phones[0].all("conflicts").length;
    }
    for (const one of phones) await one.stop();
  }

  const steps = fc.array(step, { minLength: 25, maxLength: 40 });
  await fc.assert(fc.asyncProperty(fc.tuple(skew, skew, skew), steps, play), {
    numRuns: Number(process.env.SYNC_RUNS ?? 15),
    endOnFailure: true,
  });
  expect(conflictsMet).toBeGreaterThan(run);
}, 3_600_000);
