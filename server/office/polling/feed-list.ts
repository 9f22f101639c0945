import fs from "node:fs";
import path from "node:path";
import { Cron } from "croner";
import YAML from "yaml";
import { z } from "zod";
import { feedKind, importOptions, type FeedKind, type ImportOptions } from "@/shared/contracts/imports";
import { isWebLink } from "@/shared/rules/links";
import { Refusal, validated } from "@/server/base/errors";
import { digest } from "@/server/base/secrets";

export type ListedFeed = {
  name: string;
  kind: FeedKind;
  /** A URL, or an absolute path. */
  source: string;
  headers: Record<string, string>;
  timeoutSeconds: number;
  /** Where to stop, if the operator wants only the first pages. */
  maxPages: number | undefined;
  schedule: Cron;
  options: ImportOptions;
  /** Changes with the entry, so that an edited one is fetched and imported afresh. */
  fingerprint: string;
};

const schedule = z.string().transform((pattern, issues) => {
  try {
    const cron = new Cron(pattern, { timezone: "UTC" });
    if (cron.nextRun()) return cron;
  } catch {
    // Reported below, like a pattern that never comes round.
  }
  issues.addIssue('must be a cron pattern, such as "0 18 * * MON"');
  return z.NEVER;
});

const value = z.union([z.string(), z.number(), z.boolean()]);
const assignments = z
  .record(z.string(), z.union([value, z.array(value)]))
  .default({})
  .transform((all) =>
    Object.entries(all).flatMap(([field, values]) => [values].flat().map((one) => `${field}=${one}`)),
  );

const entry = z.strictObject({
  ...importOptions.pick({ rows: true, dateOrder: true, encoding: true, imageBase: true }).shape,
  name: z.string().min(1).optional(),
  kind: feedKind,
  source: z.string().min(1),
  schedule: schedule.prefault("*/15 * * * *"),
  headers: z.record(z.string(), z.string()).default({}),
  timeoutSeconds: z.number().positive().max(3600).default(60),
  map: assignments,
  set: assignments,
  replace: z.boolean().default(false),
  // These have no default, which would change every fingerprint and so import each feed again.
  merge: z.boolean().optional(),
  maxPages: z.int().positive().optional(),
});

/** Without its password and query, which may be secrets and would show in `status` and the log. */
function shown(source: string): string {
  return isWebLink(source) ? new URL(source).origin + new URL(source).pathname : source;
}

function parse(file: string): ListedFeed[] {
  // A pretty error quotes its line, which may hold a key.
  const document: unknown = YAML.parse(fs.readFileSync(file, "utf8"), { prettyErrors: false, logLevel: "error" });
  const { feeds } = validated(
    z.strictObject({ feeds: z.array(entry) }),
    Array.isArray(document) ? { feeds: document } : document,
  );
  return feeds.map(({ name, kind, source, schedule: cron, headers, timeoutSeconds, ...options }) => ({
    name: name ?? `${kind} from ${shown(source)}`,
    kind,
    source: isWebLink(source) ? source : path.resolve(path.dirname(file), source),
    headers,
    timeoutSeconds,
    maxPages: options.maxPages,
    schedule: cron,
    options: { ...options, dryRun: false },
    fingerprint: digest(JSON.stringify([kind, source, cron.getPattern(), headers, timeoutSeconds, options])),
  }));
}

/** The feeds in the operator's FEEDS file, which is YAML or JSON. */
export function readFeedList(file: string): ListedFeed[] {
  try {
    const feeds = parse(file);
    const twin = feeds.find(({ name }, at) => feeds.findIndex((other) => other.name === name) < at);
    if (twin) throw new Error(`two feeds are called "${twin.name}". Give each a name.`);
    return feeds;
  } catch (error) {
    throw new Refusal("invalid", `FEEDS (${file}): ${(error as Error).message}`);
  }
}
