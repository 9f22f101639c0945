import { groupBy } from "@/shared/lists";
import { foldName } from "@/shared/rules/names";

type Identifiable = {
  feedKey?: string | null;
  season?: number | null;
  /** Undefined where the file has no such column. Null is a special. */
  number?: number | null;
  name?: string | null;
  airDate?: string | null;
};

/** "Episode 3" belongs to the slot, not to the episode. */
const GENERIC_NAME = /^\D{0,12}\d+$/;

const slotOf = ({ season, number }: Identifiable): string | null =>
  typeof number === "number" ? `${season} ${number}` : null;
const nameOf = ({ name }: Identifiable): string | null => (name && !GENERIC_NAME.test(name) ? foldName(name) : null);

/** "tmdb:12" is from that source. Different keys mean different episodes only within one source. */
const sourceOf = (key: string): string => /^[a-z]+:/.exec(key)?.[0] ?? "";

/** Whether their keys show two episodes to be different. One slot with one name or date outweighs that: the feed has changed. */
function keysClash(row: Identifiable, episode: Identifiable): boolean {
  if (!row.feedKey || !episode.feedKey || row.feedKey === episode.feedKey) return false;
  const agreeOn = (valueOf: (one: Identifiable) => string | null | undefined): boolean =>
    Boolean(valueOf(row)) && valueOf(row) === valueOf(episode);
  const areEvidentlyOne =
    agreeOn(slotOf) && (nameOf(row) && nameOf(episode) ? agreeOn(nameOf) : agreeOn((one) => one.airDate));
  return !areEvidentlyOne && sourceOf(row.feedKey) === sourceOf(episode.feedKey);
}

/** The key that an episode has once a row has matched it. Another source's does not displace its own. */
export function keyAfter(stored: string | null | undefined, given: string | null | undefined): string | undefined {
  return (stored && given && sourceOf(stored) !== sourceOf(given) ? stored : given) ?? undefined;
}

const lacksNumber = (row: Identifiable): boolean => row.number === undefined;

/**
 * Pairs one show's rows with its stored episodes. The feed's id decides. Without one, an episode is known by its name
 * and date, then by a name that has evidently moved, and only then by its season and number.
 */
export function matchEpisodes<Given extends Identifiable, Stored extends Identifiable>(
  given: Given[],
  stored: Stored[],
  isWholeShow: boolean,
): Map<Given, Stored> {
  const matches = new Map<Given, Stored>();
  let [rows, episodes] = [given, stored];
  const givenSlots = new Set(given.map(slotOf));

  const pairBy = (
    keyOf: (one: Identifiable) => string | null,
    accepts: (episode: Stored, row: Given) => boolean = () => true,
  ): void => {
    if (!rows.length || !episodes.length) return;
    const candidates = groupBy(episodes, keyOf);
    for (const [key, [row, rival]] of groupBy(rows, keyOf)) {
      const [episode, twin] = candidates.get(key) ?? [];
      if (key !== null && episode && !rival && !twin && !keysClash(row, episode) && accepts(episode, row))
        matches.set(row, episode);
    }
    const claimed = new Set(matches.values());
    [rows, episodes] = [rows.filter((row) => !matches.has(row)), episodes.filter((episode) => !claimed.has(episode))];
  };

  pairBy((one) => one.feedKey ?? null);
  pairBy((one) =>
    JSON.stringify([one.season, one.number ?? null, one.name ?? null, slotOf(one) ? null : (one.airDate ?? null)]),
  );
  pairBy((one) => (nameOf(one) && one.airDate ? `${nameOf(one)} ${one.airDate}` : null));
  // In a partial file, a name such as "Reunion" may well be a new episode, unless its old slot is now another's.
  pairBy(nameOf, (episode) => isWholeShow || slotOf(episode) === null || givenSlots.has(slotOf(episode)));
  pairBy(slotOf);
  pairBy(
    (one) => (one.name ? `${one.season} ${foldName(one.name)}` : null),
    (_, row) => lacksNumber(row),
  );
  pairBy(
    (one) => (one.airDate ? `${one.season} ${one.airDate}` : null),
    (episode, row) => lacksNumber(row) && !(nameOf(row) && nameOf(episode)),
  );
  pairBy((one) => (slotOf(one) === null && one.airDate ? one.airDate : null));
  return matches;
}
