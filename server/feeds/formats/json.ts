import { isObject, JsonColumns } from "./json-columns";
import { jsonDocuments, LongList } from "./json-documents";
import { visitEach } from "./pace";
import { fileProblem } from "./problems";
import { each, joinOnDemand, listed, mapOnDemand, type Column, type OnDemand, type Row, type Table } from "./rows";

/** How many values at each level are looked at to recognise a layout. */
const GLIMPSE = 5;

type Located = { cells: unknown; parents: unknown[]; line?: number };

/** Says where the rows lie, given a way to see the columns at any path. */
export type RowFinder = (columnsAt: (path: string) => Column[]) => string | undefined;

function stepsOf(path: string): string[] {
  return path
    .replace(/\[\*?\]|^\$/g, "")
    .split(".")
    .filter(Boolean);
}

export function itemsOf(value: unknown): OnDemand<unknown> {
  if (value instanceof LongList) return value;
  return listed(Array.isArray(value) ? value : value === null || value === undefined ? [] : [value]);
}

/** A step is a key, several as in `cast|crew`, or `*` for all. With more than one, each child has its own as `$key`. */
function childrenOf({ cells, parents }: Located, step: string): OnDemand<Located> {
  if (!isObject(cells)) return listed([]);
  const lineage = [cells, ...parents];
  const under = (key: string): OnDemand<unknown> => itemsOf(Object.hasOwn(cells, key) ? cells[key] : null);
  if (!/[*|]/.test(step)) return mapOnDemand(under(step), (child) => ({ cells: child, parents: lineage }));

  const lists = (step === "*" ? Object.keys(cells) : step.split("|")).map(($key) => ({ $key, items: under($key) }));
  const spots = lists.flatMap((list) => Array.from({ length: list.items.length }, (_, at) => ({ list, at })));
  return mapOnDemand(listed(spots), ({ list, at }) => {
    const child = list.items.at(at);
    return { cells: isObject(child) ? { ...child, $key: list.$key } : child, parents: lineage };
  });
}

/** A lone wrapper such as `{"date": …, "chart": […]}` needs no `--rows`. One with a name is a row itself. */
function obviousPath(wrapper: unknown): string {
  if (!isObject(wrapper)) return "";
  const holdsRows = (value: unknown): boolean =>
    value instanceof LongList || (Array.isArray(value) && value.every(isObject));
  const [list = "", another] = Object.keys(wrapper).filter((key) => holdsRows(wrapper[key]));
  const isNamed = "name" in wrapper || "title" in wrapper;
  return !another && (!isNamed || /^(rows|chart|episodes|data|results)$/i.test(list)) ? list : "";
}

function glimpse(file: string | null, documents: Located[], steps: string[]): Column[] {
  const found = steps.reduce(
    (above, step) => above.flatMap((parent) => [...each(childrenOf(parent, step), GLIMPSE)]),
    documents,
  );
  const columns = new JsonColumns(file, steps);
  for (const row of found) columns.add(row);
  return columns.columns();
}

function toRow(file: string | null, { cells, parents, line }: Located, at: number): Row {
  const fault = isObject(cells) ? undefined : "it is not an object.";
  return { place: { file, line: line ?? at + 1, unit: line ? "line" : "row" }, cells, parents, fault };
}

/** The children of every value at one step, and the values that have none. */
async function descend(
  file: string | null,
  above: OnDemand<Located>,
  step: string,
): Promise<{ found: OnDemand<Located>; childless: OnDemand<Located> }> {
  const empty = new Set<number>();
  let hasStep = false;
  const families = mapOnDemand(above, (parent, at) => {
    const children = childrenOf(parent, step);
    hasStep ||= children.length > 0 || (isObject(parent.cells) && step in parent.cells);
    if (!children.length) empty.add(at);
    return children;
  });
  const found = await joinOnDemand(file, families);
  if (!hasStep) throw fileProblem(file, `--rows: it has no "${step}" at that place.`);
  const childless = mapOnDemand(listed([...empty]), (at) => {
    const { cells, parents } = above.at(at);
    return { cells: {}, parents: [cells, ...parents] };
  });
  return { found, childless };
}

export async function jsonTable(file: string | null, pages: Buffer[], findRows: RowFinder): Promise<Table> {
  const byPage = [];
  for (const page of pages) byPage.push(await jsonDocuments(file, page));
  const documents = mapOnDemand(await joinOnDemand(file, listed(byPage)), ({ value, line }): Located => ({
    cells: value,
    parents: [],
    line: pages.length > 1 ? undefined : line,
  }));
  const opening = [...each(documents, GLIMPSE)];
  const wrapper = byPage[0]?.length === 1 ? opening[0]?.cells : null;
  const steps = stepsOf(findRows((path) => glimpse(file, opening, stepsOf(path))) ?? obviousPath(wrapper));

  let level = { found: documents, childless: listed<Located>([]) };
  for (const step of steps) level = await descend(file, level.found, step);
  const { found, childless } = level;
  const columns = new JsonColumns(file, steps);
  for (const rows of [found, childless]) await visitEach(each(rows), (row) => columns.add(row));
  return {
    columns: columns.columns(),
    rows: mapOnDemand(found, (row, at) => toRow(file, row, at)),
    childless: mapOnDemand(childless, (row, at) => toRow(file, row, found.length + at)),
    unread: [],
  };
}
