import fs from "node:fs";

const read = (name) => fs.readFileSync(`tests/released/0.1.0/devices/${name}`);

/**
 * What 0.1.0 itself stored: its web build in Chromium as Ann, and its phone code over an in-memory AsyncStorage as Bob.
 * Each lost a tier edit to a higher version, and then, offline, rewrote one note, wrote another, deleted the list "Old",
 * made the list "Noir", followed a show, ticked its first episode and typed a guess of 40m.
 */
export const releasedStorage = (device) => JSON.parse(read(`${device}.json`));

/** Their server, upgraded in place. It comes as a backup, so the mark of a restore is taken off. */
export async function upgradeTheirServer(world) {
  world.runFrom("2027-01-07T08:00:00Z");
  await world.admin.post("/admin/restore", read("server.backup"));
  await world.query("update sync_counters set restored_at = null");
}

export async function heldBy(player) {
  const live = async (url, part) =>
    (await player.get(url)).records
      .filter(({ deleted }) => !deleted)
      .map(part)
      .sort();
  return {
    notes: await live("/diary", ({ note }) => note),
    lists: await live("/watchlists", ({ name }) => name),
    follows: await live("/watchlist-items", ({ title, stopped }) => [title.name, stopped]),
    markDates: await live("/watched-episodes", ({ watchedAt }) => watchedAt),
    tierLists: await live("/tierlists", ({ name }) => name),
    setAside: await live("/conflicts", ({ lost }) => lost.record.name),
  };
}

export const ONCE_SYNCED = {
  notes: ["Rewritten offline", "Written offline"],
  lists: ["Noir"],
  follows: [["The Long Thaw", false]],
  markDates: [null],
  tierLists: ["Winner"],
  setAside: ["Overtaken"],
};
