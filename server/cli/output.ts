import { Option } from "commander";

export type Output = { json?: boolean };

export const asJson = (): Option => new Option("--json", "print the report as JSON");

/** Text with its control characters spelled out as in JSON, since a feed's text could otherwise drive the terminal. */
export function printable(text: string): string {
  return text.replace(
    /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069]/gu,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function print<T>(report: T, describe: (report: T) => string[], { json }: Output): void {
  console.log(printable(json ? JSON.stringify(report, null, 2) : describe(report).join("\n")));
}
