import { Argument, Option, type Command } from "commander";
import { feedKind, type FeedKind, type ImportReport } from "@/shared/contracts/imports";
import { readFeedFiles } from "@/server/feeds/formats/files";
import { callAdmin } from "../admin-client";

import { asJson, print, type Output } from "../output";
import { describeSettlement, settlementLines } from "./settlement";

type ImportFlags = Output & {
  map?: string[];
  set?: string[];
  rows?: string;
  dateOrder?: string;
  encoding?: string;
  dryRun?: boolean;
  replace?: boolean;
  merge?: boolean;
  imageBase?: string;
};

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];
const MAX_LISTED = 10;

function section(heading: string, items: string[]): string[] {
  if (!items.length) return [];
  const rest = items.length - MAX_LISTED;
  return [
    `${heading} (${items.length}):`,
    ...items.slice(0, MAX_LISTED).map((item) => `  ${item}`),
    ...(rest > 0 ? [`  and ${rest} more; --json lists all`] : []),
  ];
}

function describeImport(report: ImportReport): string[] {
  const { kind, dryRun, rows, created, changed, unchanged, removed } = report;
  return [
    `${dryRun ? "Dry run, nothing stored. " : ""}Read ${rows} ${kind} rows: ${created} created, ${changed} changed, ${unchanged} unchanged, ${removed} removed.`,
    ...section("Matched no title, so one was created", report.newTitles),
    ...section("Skipped", report.skipped),
    ...section("Warnings", report.warnings),
    ...(report.unlisted ? [`${report.unlisted} more notes are not listed.`] : []),
    ...(report.unusedColumns.length ? [`Columns not used: ${report.unusedColumns.join(", ")}`] : []),
    ...settlementLines(report),
  ];
}

export function addImportCommands(program: Command): void {
  program
    .command("import")
    .description("import CSV, text, HTML, XLSX or JSON files, all or nothing")
    .addArgument(new Argument("<kind>").choices(feedKind.options))
    .argument("<path...>", "files or folders")
    .option("--map <field=column>", "read a field from a column or dotted path; repeat it for fallbacks", collect)
    .option("--set <field=value>", "give every row a value", collect)
    .option("--rows <path>", "where the rows lie in nested JSON, such as seasons.episodes")
    .addOption(new Option("--date-order <order>", "for dates such as 03/04/2026").choices(["dmy", "mdy"]))
    .option("--encoding <name>", "for files that are not UTF-8, UTF-16 or Windows-1252, such as shift_jis")
    .option("--image-base <url>", "the address that image paths such as /poster.jpg are under")
    .option("--merge", "charts: change only the rows given")
    .option("--replace", "charts and episodes: remove whatever the files' charts or shows no longer list")
    .option("--dry-run", "report without storing anything")
    .addOption(asJson())
    .action(async (kind: FeedKind, paths: string[], { json, ...query }: ImportFlags) => {
      print(
        await callAdmin("POST /admin/import/{kind}", { params: { kind }, query, files: await readFeedFiles(paths) }),
        describeImport,
        { json },
      );
    });

  program
    .command("link")
    .description("merge a stray film, show or person into the right one")
    .argument("<stray>", "the duplicate, by #id, feed key or name")
    .argument("<title>", "the title that it should have been")
    .addOption(asJson())
    .action(async (stray: string, into: string, flags: Output) => {
      print(
        await callAdmin("POST /admin/link", { body: { stray, into } }),
        (report) => ["Linked.", ...describeSettlement(report)],
        flags,
      );
    });
}
