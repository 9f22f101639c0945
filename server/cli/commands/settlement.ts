import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import type { NamedTitle, SettlementReport } from "@/shared/contracts/settlement";
import { asJson, print, type Output } from "../output";

const names = (titles: NamedTitle[]): string => titles.map(({ id, name }) => `#${id} ${name}`).join(", ");

export function describeHold(missing: NamedTitle[]): string {
  return `the final chart lacks ${names(missing)}. Import a corrected chart, or use link or void`;
}

export function settlementLines({ settled, held, dryRun }: SettlementReport): string[] {
  return [
    ...settled.map(
      ({ weekendStart, stage, players, topPoints, winners }) =>
        `${dryRun ? "Would settle" : "Settled"} ${weekendStart} (${stage}): ${players} players, best score ${topPoints}, won by ${names(winners)}`,
    ),
    ...held.map(({ weekendStart, missing }) => `Held ${weekendStart}: ${describeHold(missing)}`),
  ];
}

export function describeSettlement(report: SettlementReport): string[] {
  const lines = settlementLines(report);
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

  program
    .command("void")
    .description("void an opener for a weekend")
    .argument("<weekend>", "its Friday, as YYYY-MM-DD")
    .argument("<film>", "by #id, feed key or name")
    .addOption(asJson())
    .action(async (weekend: string, title: string, flags: Output) => {
      print(
        await callAdmin("POST /admin/void", { body: { weekend, title } }),
        (report) => ["Voided.", ...describeSettlement(report)],
        flags,
      );
    });
}
