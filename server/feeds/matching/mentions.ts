import type { TitleKind } from "@/shared/contracts/common";
import { utcDate } from "@/shared/rules/calendar";
import { firstIdField, isSpelledAlike, type Wanted } from "@/server/catalog/titles/finding";
import type { TitleRow } from "@/server/catalog/titles/service";
import { inBatches } from "../batches";
import { visitEach } from "../formats/pace";
import { describePlace, Problems, type Place } from "../formats/problems";
import type { Import } from "../importers/importer";
import { ROWS_PER_STEP } from "../progress";
import { imageKey } from "../storing/changes";
import { candidatesFor, groupsByTitle, NAMESAKE_LIMIT, TitleIndex } from "./title-index";

const MOST_REMEMBERED = 50_000;

/** In place of the id of a title that is not stored and has no name to be created with. */
export const UNKNOWN = -1;

const NOUNS: Record<TitleKind, string> = { movie: "title", tv: "show", person: "person" };

/** A row's reference to a title, such as an episode's show. One that is created gets the first of the kinds. */
export type Mention = {
  kinds: [TitleKind, ...TitleKind[]];
  wanted: Wanted;
  place: Place;
  picture?: string | null;
  /** Whether its rows are skipped, and not refused, if it is unknown. A data set covers titles that were never imported. */
  mayBeUnknown?: true;
};

/**
 * Finds or creates the titles of one batch. `advice` says how the feed can tell namesakes apart, and `claimed` marks
 * the stored titles that took an id in an earlier batch.
 */
async function matchBatch(job: Import, mentions: Mention[], advice: string, claimed: Uint8Array): Promise<number[]> {
  const index = await new TitleIndex(job).loadFor(mentions);
  const today = utcDate(job.ctx.now());
  const problems = new Problems();
  const createdIn = new Map<number, Place["file"]>();
  const images: string[] = [];
  const adopters: number[] = [];

  function titleOf({ kinds, wanted, place, mayBeUnknown }: Mention): TitleRow | undefined {
    const { name } = wanted;
    const chosen = index.chosenFor(wanted);
    const identified = chosen ? [chosen] : kinds.flatMap((kind) => index.identified(kind, wanted) ?? []);
    // A file that has both Batman and The Batman means two titles.
    const isOwnOther = (title: TitleRow): boolean =>
      createdIn.get(title.id) === place.file && !isSpelledAlike(title.name, name ?? "");
    const named = (): TitleRow[] =>
      kinds
        .flatMap((kind) => candidatesFor(index, kind, wanted, today))
        .filter((title) => !isOwnOther(title) && !(claimed[title.id] && firstIdField(wanted)));
    const [match, rival] = identified.length || chosen === null ? identified : named();
    const label = name ?? wanted.id ?? wanted.imdbId ?? wanted.tvdbId ?? wanted.tmdbId;
    if (rival) problems.add(place, null, `"${label}" could be #${match?.id} or #${rival.id}. ${advice}`);
    if (match && !identified.length) index.reportLooseMatch(match, wanted, place);
    if (match && firstIdField(wanted)) adopters.push(match.id);
    if (match) return index.adopt(match, wanted);
    if (!name) {
      const cause = `its ${NOUNS[kinds[0]]} has no name, and the id ${label} is unknown`;
      if (mayBeUnknown) job.report.skipped.push(`${describePlace(place)}: ${cause}`);
      else problems.add(place, null, `${cause}. Import the ${NOUNS[kinds[0]]} first.`);
      return undefined;
    }
    const title = index.create(kinds[0], { ...wanted, name }, place);
    createdIn.set(title.id, place.file);
    job.report.newTitles.push(`#${title.id} ${title.name}`);
    return title;
  }

  const ids: number[] = [];
  await visitEach(mentions, (mention) => {
    const title = titleOf(mention);
    if (title && !title.poster && mention.picture) {
      index.put({ ...title, poster: imageKey(mention.picture) ?? null });
      images.push(mention.picture);
    }
    ids.push(title?.id ?? UNKNOWN);
  });
  problems.refuseIfAny();
  for (const id of adopters) claimed[id] = 1;
  const titles = index.takeChanged();
  await job.plan.add({ images, titles }, titles.length);
  return ids;
}

/** The id of the title that each mention means. */
export async function matchMentions(
  job: Import,
  count: number,
  mentionAt: (at: number) => Mention,
  advice: string,
): Promise<Int32Array> {
  // Most mentions repeat an earlier one, and need neither matching nor a second reading.
  const originalOf = new Int32Array(count);
  const seen = new Map<string, number>();
  const related = await groupsByTitle(job, count, (at) => {
    const { kinds, wanted } = mentionAt(at);
    const signature = JSON.stringify([kinds, wanted]);
    originalOf[at] = seen.get(signature) ?? at;
    if (originalOf[at] !== at) return null;
    if (seen.size >= MOST_REMEMBERED) seen.clear();
    seen.set(signature, at);
    return wanted;
  });

  const ids = new Int32Array(count);
  const claimed = new Uint8Array(job.plan.lastStoredId + 1);
  const groups = related.map((group, at) => (originalOf[at] === at ? group : -1));
  for await (const batch of inBatches(job, groups, ROWS_PER_STEP, NAMESAKE_LIMIT, { isLastPass: false })) {
    batch.sort((a, b) => a - b);
    const matched = await matchBatch(job, batch.map(mentionAt), advice, claimed);
    for (const [position, at] of batch.entries()) ids[at] = matched[position] as number;
  }
  return originalOf.map((original) => ids[original] as number);
}
