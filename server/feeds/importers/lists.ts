import { groupBy } from "@/shared/lists";
import { listsOf, type ListKind, type ListRow } from "@/server/catalog/details/service";
import { inBatches, type GroupLimit } from "../batches";
import { fileProblem, Problems, type Place } from "../formats/problems";
import { Input } from "../input";
import { matchMentions, UNKNOWN, type Mention } from "../matching/mentions";
import type { Changes } from "../storing/changes";
import type { Import, Importer } from "./importer";
import { openListFeed, type ListRecord } from "./list-file";
import { revisedList, type ListShape } from "./list-rows";
import { withoutRepeats } from "./repeats";

const LIST_LIMIT: GroupLimit = { rows: 20_000, what: "for one list" };

type Tools = { personId: number; refuse(column: string, cause: string): null; now: Date };

type ListFeed<K extends ListKind> = ListShape<K> & {
  kind: K;
  /** Undefined values are columns that the file lacks. Null is a row that only says that its list is now empty. */
  rowOf(record: ListRecord<K>, tools: Tools): Partial<ListRow<K>> | null;
  personIn?(record: ListRecord<K>): Pick<Mention, "wanted" | "picture">;
  order?(record: ListRecord<K>): number;
  /** What else follows from the lists that change, as they were and as they will be. */
  consequences?(job: Import, before: ListRow<K>[], after: ListRow<K>[]): Promise<Changes>;
};

type Ids = { titleId: number; personId: number };
type Given<K extends ListKind> = ListRecord<K> & { ids: Ids };
type Entry<K extends ListKind> = { place: Place; part: unknown; row: Partial<ListRow<K>> | null };

function titleIn({ place, kind, title, titleId, titleYear, titleImdbId, titleTmdbId }: ListRecord<ListKind>): Mention {
  const wanted = { name: title, id: titleId, year: titleYear, imdbId: titleImdbId, tmdbId: titleTmdbId };
  return { kinds: kind ? [kind] : ["movie", "tv"], wanted, place, mayBeUnknown: true };
}

function entriesOf<K extends ListKind>({ ctx, report }: Import, feed: ListFeed<K>, given: Given<K>[]): Entry<K>[] {
  const problems = new Problems();
  const now = ctx.now();
  const records = given.length > 1 ? withoutRepeats(given, () => null, report) : given;
  records.sort((a, b) => (feed.order?.(a) ?? 0) - (feed.order?.(b) ?? 0));
  const entries = records.map((record) => {
    const { place, ids } = record;
    const refuse = (column: string, cause: string): null => {
      problems.add(place, column, cause);
      return null;
    };
    const content = feed.rowOf(record, { personId: ids.personId, refuse, now });
    const part = feed.part && ((content ?? record) as ListRow<K>)[feed.part];
    return { place, part, row: content && { ...content, titleId: ids.titleId } };
  });
  for (const [first, second] of feed.single
    ? groupBy(entries, ({ row, part }) => `${row?.titleId} ${part}`).values()
    : [])
    if (second)
      problems.add(
        second.place,
        null,
        `its title is also at ${first.place.unit} ${first.place.line}, with different values.`,
      );
  problems.refuseIfAny();
  return entries;
}

/** A trending list belongs to a region, and every other to a title. */
function ownerOf(kind: ListKind, row: object, titleId: number): number | string {
  return kind === "trending" ? (row as ListRow<"trending">).region : titleId;
}

async function planLists<K extends ListKind>(
  job: Import,
  feed: ListFeed<K>,
  given: Given<K>[],
  rowsPerStep: number,
): Promise<void> {
  const { kind } = feed;
  const byOwner = groupBy(given, (record) => ownerOf(kind, record, record.ids.titleId));
  const stored = groupBy(await listsOf(job.ctx, kind, [...byOwner.keys()]), (row) => ownerOf(kind, row, row.titleId));
  const changed = [...byOwner].flatMap(([owner, records]) => {
    const before = stored.get(owner) ?? [];
    const after = revisedList(feed, before, entriesOf(job, feed, records), job.report);
    return after ? { owner, before, after } : [];
  });
  // A list is written whole, so one row for each of many long lists is several steps.
  let written = 0;
  const steps = groupBy(changed, ({ before, after }) => {
    written += Math.max(before.length, after.length);
    return Math.ceil(written / (2 * rowsPerStep));
  });
  for (const step of steps.values()) {
    const [before, rows] = [step.flatMap((list) => list.before), step.flatMap((list) => list.after)];
    const lists = { kind, owners: step.map(({ owner }) => owner), rows };
    await job.plan.add(
      { lists, ...(await feed.consequences?.(job, before, rows)) },
      Math.max(before.length, rows.length),
      rowsPerStep,
    );
  }
}

export function listImporter<K extends ListKind>(feed: ListFeed<K>): Importer {
  return async (job, files) => {
    const input = await Input.open(job, files, (file, options, report) =>
      openListFeed(feed.kind, file, options, report),
    );
    const recordAt = (row: number): ListRecord<K> => input.readSome(row) as ListRecord<K>;
    const regions = new Map<unknown, number>();
    const owners = new Int32Array(input.length);
    // Each row's person is numbered after all the rows' titles.
    const mentionAt = (at: number): Mention => {
      const record = recordAt(at % input.length);
      if (feed.personIn && at >= input.length)
        return { kinds: ["person"], place: record.place, mayBeUnknown: true, ...feed.personIn(record) };
      const region = ownerOf(feed.kind, record, 0);
      if (!regions.has(region)) regions.set(region, regions.size);
      owners[at] = regions.get(region) as number;
      return titleIn(record as object as ListRecord<ListKind>);
    };
    const ids = await matchMentions(
      job,
      input.length * (feed.personIn ? 2 : 1),
      mentionAt,
      "Give its id, year or kind.",
    );
    const idsOf = (row: number): Ids => ({
      titleId: ids[row] as number,
      personId: ids[input.length + row] ?? 0,
    });
    const groups = owners.map((region, row) => {
      const { titleId, personId } = idsOf(row);
      if (titleId === UNKNOWN || personId === UNKNOWN) return UNKNOWN;
      return feed.kind === "trending" ? region : titleId;
    });
    if (groups.length && groups.every((group) => group === UNKNOWN))
      throw fileProblem(null, `${job.report.skipped.at(-1)}. Import it as a title first.`);

    for await (const rows of inBatches(job, groups, input.rowsPerStep, LIST_LIMIT)) {
      rows.sort((a, b) => a - b);
      const records = input.read(rows).flat() as ListRecord<K>[];
      await planLists(
        job,
        feed,
        records.map((record, at) => ({ ...record, ids: idsOf(rows[at] as number) })),
        input.rowsPerStep,
      );
    }
  };
}
