import type { ImportReport } from "@/shared/contracts/imports";
import type { TitleKind } from "@/shared/contracts/common";
import { groupBy } from "@/shared/lists";
import { utcDate } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { listsOf, replaceLists, type ListKind, type ListRow } from "@/server/catalog/details/service";
import type { TitleRow } from "@/server/catalog/titles/service";
import type { Fields } from "../formats/columns";
import { Problems, type Place } from "../formats/problems";
import { storeInSteps } from "../progress";
import { openList, readRecords, type FeedRecord } from "../records";
import { withoutRepeats } from "./repeats";
import type { Importer } from "./importer";
import { candidatesFor, TitleIndex, type Wanted } from "../matching/title-index";
import * as read from "../formats/values";

/** How every list feed names the title that a row is about. */
const TITLE_FIELDS = {
  title: {
    read: read.text,
    required: true,
    inherits: true,
    fromRoot: "name",
    aliases: "film movie show titlename movietitle filmtitle",
  },
  titleId: { read: read.key, inherits: true, fromRoot: "id", aliases: "movieid filmid showid" },
  titleYear: { read: read.year, aliases: "releaseyear" },
  kind: { read: read.titleKind, inherits: true, aliases: "mediatype" },
} satisfies Fields;

type Content<K extends ListKind> = Omit<ListRow<K>, "titleId" | "position">;
type Tools = { personId(wanted: Wanted): number; refuse(column: string, cause: string): null; now: Date };

type ListFeed<K extends ListKind, F extends Fields> = {
  kind: K;
  fields: F;
  /** Null for a row that only says that its list is now empty. */
  rowOf(record: FeedRecord<F>, tools: Tools): Content<K> | null;
  /** The part of a title's list that a file replaces, such as one region's. The whole list, if absent. */
  part?: keyof F & keyof ListRow<K>;
  /** At most one row for each title and part. */
  single?: true;
  peopleIn?(record: FeedRecord<F>): Wanted;
  /** Told of the lists that changed, as they were and as they are. */
  onChange?(ctx: Context, before: ListRow<K>[], after: ListRow<K>[]): Promise<void>;
  order?(record: FeedRecord<F>): number;
};

/** "Birdman (2014)" is the film Birdman, of 2014. */
function wantedBy({ title, titleId, titleYear }: FeedRecord<typeof TITLE_FIELDS>): Wanted {
  const [, name = title, year] = /^(.+?) \(((?:18|19|20)\d\d)\)$/.exec(title) ?? [];
  return { id: titleId, name, year: titleYear ?? (year ? Number(year) : null) };
}

export function listImporter<K extends ListKind, F extends Fields>(feed: ListFeed<K, F>): Importer {
  return async (ctx, files, options, report) => {
    type Given = FeedRecord<F> & FeedRecord<typeof TITLE_FIELDS>;
    const fields = { ...TITLE_FIELDS, ...feed.fields };
    const given: Given[][] = [];
    for (const file of files)
      given.push((await readRecords(ctx, await openList(file, fields, options, report))) as Given[]);
    const records = withoutRepeats(given.flat(), () => null, report).sort(
      (a, b) => (feed.order?.(a) ?? 0) - (feed.order?.(b) ?? 0),
    );
    const index = await TitleIndex.load(
      ctx,
      records.flatMap((record) => [wantedBy(record), ...(feed.peopleIn ? [feed.peopleIn(record)] : [])]),
    );
    const problems = new Problems();

    function find(kinds: [TitleKind, ...TitleKind[]], wanted: Wanted, place: Place): TitleRow {
      const byKey = kinds.flatMap((kind) => index.withKey(kind, wanted.id) ?? []);
      const [match, rival] = byKey.length
        ? byKey
        : kinds.flatMap((kind) => candidatesFor(index, kind, wanted, utcDate(ctx.now())));
      if (rival)
        problems.add(
          place,
          null,
          `"${wanted.name}" could be #${match?.id} or #${rival.id}. Give its id, year or kind.`,
        );
      if (match) return index.adopt(match, wanted.id);
      const title = index.create(kinds[0], wanted);
      report.newTitles.push(`#${title.id} ${title.name}`);
      return title;
    }

    const entries = records.map((record) => {
      const { place } = record;
      const titleId = find(record.kind ? [record.kind] : ["movie", "tv"], wantedBy(record), place).id;
      const part = feed.part && (record[feed.part] as string);
      const tools: Tools = {
        personId: (wanted) => find(["person"], wanted, place).id,
        refuse: (column, cause) => (problems.add(place, column, cause), null),
        now: ctx.now(),
      };
      const content = feed.rowOf(record, tools);
      return {
        place,
        part,
        owner: feed.kind === "trending" ? String(part) : titleId,
        row: content && ({ ...content, titleId } as ListRow<K>),
      };
    });
    for (const [first, second] of feed.single
      ? groupBy(entries, ({ row, part }) => `${row?.titleId} ${part}`).values()
      : []) {
      if (second)
        problems.add(
          second.place,
          null,
          `its title is also at ${first.place.unit} ${first.place.line}, with different values.`,
        );
    }
    problems.refuseIfAny();
    await index.save(ctx);
    await saveLists(ctx, feed, entries, report);
  };
}

type Entry<K extends ListKind> = { owner: number | string; part: string | undefined; row: ListRow<K> | null };

async function saveLists<K extends ListKind, F extends Fields>(
  ctx: Context,
  { kind, part, onChange }: ListFeed<K, F>,
  entries: Entry<K>[],
  report: ImportReport,
): Promise<void> {
  const byOwner = groupBy(entries, ({ owner }) => owner);
  const stored = groupBy(await listsOf(ctx, kind, [...byOwner.keys()]), (row) =>
    kind === "trending" ? (row as ListRow<"trending">).region : row.titleId,
  );
  const contentOf = (row: ListRow<K>): string =>
    JSON.stringify(
      Object.entries(row)
        .filter(([key]) => key !== "position" && key !== "fetchedAt")
        .sort(),
    );
  const changed = new Map<number | string, ListRow<K>[]>();

  for (const [owner, own] of byOwner) {
    const isReplaced = (row: ListRow<K>): boolean => !part || own.some((entry) => entry.part === row[part]);
    const before = stored.get(owner) ?? [];
    const rows = own.flatMap(({ row }) => row ?? []);
    const [old, fresh] = [before.filter(isReplaced).map(contentOf), rows.map(contentOf)];
    const isSame = old.join() === fresh.join();
    report[isSame ? "unchanged" : old.length ? "changed" : "created"] += rows.length;
    report.removed += Math.max(0, old.length - rows.length);
    if (!isSame)
      changed.set(
        owner,
        [...before.filter((row) => !isReplaced(row)), ...rows].map((row, position) => ({ ...row, position })),
      );
  }
  await storeInSteps(ctx, [...changed], (step) =>
    replaceLists(
      ctx,
      kind,
      step.map(([owner]) => owner),
      step.flatMap(([, rows]) => rows),
    ),
  );
  await onChange?.(
    ctx,
    [...changed.keys()].flatMap((owner) => stored.get(owner) ?? []),
    [...changed.values()].flat(),
  );
}
