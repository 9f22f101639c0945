import { Option } from "commander";

export type Output = { json?: boolean };

export const asJson = (): Option => new Option("--json", "print the report as JSON");

export function print<T>(report: T, describe: (report: T) => string[], { json }: Output): void {
  console.log(json ? JSON.stringify(report, null, 2) : describe(report).join("\n"));
}
