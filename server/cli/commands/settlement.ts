import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import type { Hold, NamedTitle, SettlementReport } from "@/shared/contracts/settlement";
import { asJson, print, type Output } from "../output";

/** The commands that release a held weekend. */
const RELEASES = [
  { command: "void", description: "void an opener for a weekend", done: "Voided." },
  { command: "confirm", description: "confirm that a film's doubtful gross is right", done: "Confirmed." },
] as const;

const names = (titles: NamedTitle[]): string => titles.map(({ id, name }) => `#${id} ${name}`).join(", ");

export function describeHold({ missing, doubtful }: Hold): string {
  const lacks = `the final chart lacks ${names(missing)}. Import a corrected chart, or use link or void`;
  const doubts = doubtful.map(
    (film) =>
      `${names([film])} has $${film.grossUsd.toLocaleString("en-US")}, but ${film.reason}. Correct it, or use confirm`,
  );
  return [...(missing.length ? [lacks] : []), ...doubts].join("; ");
}

export function settlementLines({ settled, held, dryRun }: SettlementReport): string[] {
  return [
    ...settled.map(
      ({ weekendStart, stage, players, topPoints, winners }) =>
        `${dryRun ? "Would settle" : "Settled"} ${weekendStart} (${stage}): ${players} players, best score ${topPoints}, won by ${names(winners)}`,
    ),
    ...held.map((hold) => `Held ${hold.weekendStart}: ${describeHold(hold)}`),
  ];
}

export function describeSettlement(report: SettlementReport): string[] {
  const undone = (report.undone ?? []).map(
    ({ weekendStart, players }) =>
      `${report.dryRun ? "Would take" : "Took"} back the points of ${weekendStart}: ${players} players`,
  );
  const lines = [...undone, ...settlementLines(report)];
  return lines.length ? lines : ["Nothing is due for settlement. `boxoffice status` says what each weekend waits for."];
}

export function addSettlementCommands(program: Command): void {
  program
    .command("settle")
    .description("settle what is due now")
    .argument("[weekend]", "only this Friday, as YYYY-MM-DD")
    .option("--dry-run", "report without storing anything")
    .addOption(asJson())
    .action(async (weekend: string | undefined, flags: Output & { dryRun?: boolean }) => {
      print(
        await callAdmin("POST /admin/settle", { query: { weekend, dryRun: flags.dryRun } }),
        describeSettlement,
        flags,
      );
    });

  for (const { command, description, done } of RELEASES) {
    program
      .command(command)
      .description(description)
      .argument("<weekend>", "its Friday, as YYYY-MM-DD")
      .argument("<film>", "by #id, feed key or name")
      .addOption(asJson())
      .action(async (weekend: string, title: string, flags: Output) => {
        print(
          await callAdmin(`POST /admin/${command}`, { body: { weekend, title } }),
          (report) => [done, ...describeSettlement(report)],
          flags,
        );
      });
  }
}
