import type { ImportReport } from "@/shared/contracts/imports";
import type { PolledFeed } from "@/shared/contracts/admin";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { loggable, Refusal } from "@/server/base/errors";
import { digest } from "@/server/base/secrets";
import { isGzip, isZip } from "@/server/feeds/formats/zip";
import { runImport } from "../imports/service";
import type { ListedFeed } from "./feed-list";
import { AskedToWait, fetchFeed } from "./fetching";
import * as queries from "./queries";

/** A feed that would remove more than this share of its shows' episodes is taken to be cut off. */
const MOST_REMOVED = 1 / 4;

/** Stands in `status` for the list itself, while that cannot be read. */
const THE_LIST = "FEEDS";

const LONGEST_WAIT_MS = 7 * DAY_MS;

type Findings = Partial<queries.Poll>;

function refuseShrunken({ kind, removed, created, changed, unchanged }: ImportReport): void {
  const kept = created + changed + unchanged;
  if (kind === "episodes" && removed > MOST_REMOVED * (kept + removed))
    throw new Refusal(
      "invalid",
      `It has ${kept} rows and would remove ${removed}, so it may be cut off. If it is whole, import it by hand.`,
    );
}

/** A zip, a page or JSON cannot be read at all once it is cut. */
function endsCleanly(bytes: Buffer): boolean {
  return isZip(bytes) || isGzip(bytes) || /[\r\n\]}>]\0?$|^$/.test(bytes.subarray(-2).toString("latin1"));
}

function waitAfter(error: unknown, failures: number): number {
  const asked = error instanceof AskedToWait ? Math.min(error.waitMs, LONGEST_WAIT_MS) : 0;
  return Math.max(asked, Math.min(HOUR_MS, MINUTE_MS * 2 ** (failures - 1)));
}

/** A check that lies in the future was made before the clock was put back. */
function isDue({ checkedAt, nextAt }: queries.Poll, now: Date): boolean {
  return +checkedAt > +now + MINUTE_MS || (nextAt !== null && nextAt <= now);
}

async function takeFeed(ctx: Context, feed: ListedFeed, last: queries.Poll | undefined): Promise<Findings> {
  const fetched = await fetchFeed(feed, ctx.now, last);
  if (!fetched) return {};
  const { files, ...validators } = fetched;
  const contentDigest = digest(files.map(({ bytes }) => digest(bytes)).join());
  if (contentDigest === last?.contentDigest) return validators;
  // A CSV that is cut within its last cell still reads, with a tenth of that film's gross.
  const endsInLineBreak = files.every(({ bytes, laterPages }) => endsCleanly(laterPages?.at(-1) ?? bytes));
  if (last?.endsInLineBreak && !endsInLineBreak)
    throw new Error(
      "It used to end with a line break and now stops within a line, so it may be cut off. If it is whole, add one.",
    );
  const { rows, created, changed, removed } = await runImport(ctx, feed.kind, files, feed.options, refuseShrunken);
  ctx.log.info({ feed: feed.name, rows, created, changed, removed }, "feed imported");
  return { ...validators, contentDigest, endsInLineBreak, importedAt: ctx.now() };
}

async function pollFeed(ctx: Context, feed: ListedFeed, last: queries.Poll | undefined): Promise<void> {
  const { name, fingerprint } = feed;
  const checkedAt = ctx.now();
  const findings: Findings = await takeFeed(ctx, feed, last).then(
    (found) => ({ ...found, failures: 0, error: null, nextAt: feed.schedule.nextRun(checkedAt) }),
    (error: unknown) => {
      const [failures, { cause }] = [(last?.failures ?? 0) + 1, loggable(error)];
      ctx.log.warn({ feed: name, failures, cause }, "feed failed");
      return {
        failures,
        error: cause,
        nextAt: new Date(+checkedAt + waitAfter(error, failures)),
      };
    },
  );
  const unknown = { etag: null, lastModified: null, contentDigest: null, endsInLineBreak: false };
  await queries.savePoll(ctx.db, { ...(last ?? unknown), ...findings, name, fingerprint, checkedAt });
}

export async function polledFeeds(ctx: Context): Promise<PolledFeed[]> {
  return (await queries.allPolls(ctx.db)).map(({ name, checkedAt, importedAt, nextAt, failures, error }) => ({
    name,
    checkedAt: checkedAt.toISOString(),
    importedAt: importedAt?.toISOString() ?? null,
    nextAt: nextAt?.toISOString() ?? null,
    failures,
    error,
  }));
}

/** Fetches the feeds in FEEDS that are due, or `all`, in their listed order. The list is read anew each time. */
export async function pollFeeds(ctx: Context, { all = false } = {}): Promise<void> {
  const file = ctx.settings.FEEDS;
  if (!file) throw new Refusal("invalid", "FEEDS is not set, so there is nothing to poll.");
  const { readFeedList } = await import("./feed-list");
  await ctx.store.exclusively("feeds", async () => {
    const feeds = await Promise.resolve(file)
      .then(readFeedList)
      .catch(async (error: Error) => {
        await queries.savePoll(ctx.db, {
          name: THE_LIST,
          fingerprint: "",
          checkedAt: ctx.now(),
          failures: 1,
          error: error.message,
        });
        throw error;
      });
    await queries.forgetPollsBut(
      ctx.db,
      feeds.map(({ name }) => name),
    );
    const polls = await queries.allPolls(ctx.db);
    for (const feed of feeds) {
      const last = polls.find(({ name, fingerprint }) => name === feed.name && fingerprint === feed.fingerprint);
      if (all || !last || isDue(last, ctx.now())) await pollFeed(ctx, feed, last);
    }
  });
}

/** So that a feed which failed before FEEDS was unset does not stay in `status` for ever. */
export function forgetIdlePolls(ctx: Context): Promise<void> {
  return queries.forgetPollsDueBefore(ctx.db, new Date(+ctx.now() - 24 * HOUR_MS));
}
