import type { Readable } from "node:stream";
import { setTimeout } from "node:timers/promises";
import { isWebLink } from "@/shared/rules/links";
import { ByteStore } from "@/server/feeds/formats/byte-store";
import { readFeedFiles } from "@/server/feeds/formats/files";
import { MAX_FEED_BYTES } from "@/server/feeds/formats/limits";
import type { FeedFile } from "@/server/feeds/formats/rows";
import type { ListedFeed } from "./feed-list";

const MAX_PAGES = 500;
/** How long a poll waits in all between its pages. Starting again from page 1 would only meet the same limit. */
const PATIENCE_MS = 30_000;

type Validators = { etag: string | null; lastModified: string | null };
type Fetched = Validators & { files: FeedFile[] };
type Page = { status: number; headers: Record<string, string | undefined>; bytes: Buffer };

const NO_VALIDATORS = { etag: null, lastModified: null };

/** The feed's server has said when to come back. */
export class AskedToWait extends Error {
  constructor(
    status: number,
    readonly waitMs: number,
  ) {
    super(`It answered ${status}, and asked us to wait ${Math.ceil(waitMs / 1000)} s.`);
  }
}

async function download(feed: ListedFeed, url: URL, store: ByteStore, known?: Validators): Promise<Page> {
  const { default: axios } = await import("axios");
  const signal = AbortSignal.timeout(feed.timeoutSeconds * 1000);
  try {
    const { status, headers, data } = await axios.get<Readable>(url.href, {
      headers: { ...feed.headers, "if-none-match": known?.etag, "if-modified-since": known?.lastModified },
      responseType: "stream",
      sensitiveHeaders: Object.keys(feed.headers),
      validateStatus: null,
      signal,
    });
    const bytes = await store.take(data).finally(() => data.destroy());
    return { status, headers: headers as Page["headers"], bytes };
  } catch (error) {
    if (signal.aborted) throw new Error(`No whole answer came within ${feed.timeoutSeconds} s.`);
    throw new Error(`The download failed: ${(error as Error).message}`);
  }
}

function failureOf({ status, headers }: Page, now: Date): Error {
  const asked = headers["retry-after"] ?? "";
  const waitMs = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - +now;
  return waitMs >= 0 ? new AskedToWait(status, waitMs) : new Error(`The download failed with status ${status}.`);
}

/** The feed's keys go with every request, so they must never follow a link to someone else. */
function onSameOrigin(next: URL, source: URL): URL {
  if (next.origin !== source.origin)
    throw new Error(`Its next page is on another origin, ${next.origin}. Set maxPages to stop before it.`);
  return Object.assign(next, { username: source.username, password: source.password });
}

async function fetchPages(feed: ListedFeed, now: () => Date, known?: Validators): Promise<Page[]> {
  const { nextPage } = await import("./paging");
  const source = new URL(feed.source);
  const pages = new Map<string, Page>();
  const store = new ByteStore(MAX_FEED_BYTES, () => new Error(`it is over ${MAX_FEED_BYTES / 2 ** 20} MB.`));
  let patienceMs = PATIENCE_MS;
  let url = source;
  for (;;) {
    const page = await download(feed, url, store, pages.size ? undefined : known);
    if (page.status === 304 && !pages.size) return [];
    if (page.status !== 200) {
      const failure = failureOf(page, now());
      if (!pages.size || !(failure instanceof AskedToWait) || failure.waitMs >= patienceMs) throw failure;
      patienceMs -= Math.max(1000, failure.waitMs);
      await setTimeout(failure.waitMs);
      continue;
    }
    pages.set(url.href, page);
    const next = pages.size === feed.maxPages ? null : await nextPage(url, page.headers.link, page.bytes);
    if (!next) return [...pages.values()];
    if (pages.size === MAX_PAGES)
      throw new Error(`It has over ${MAX_PAGES} pages. Set maxPages to take the first ones.`);
    url = onSameOrigin(next, source);
    if (pages.has(url.href)) throw new Error("Its pages link to each other in a circle.");
  }
}

/** A feed's files, or null if its server says that they are as they were. */
export async function fetchFeed(feed: ListedFeed, now: () => Date, known?: Validators): Promise<Fetched | null> {
  if (!isWebLink(feed.source)) {
    const files = await readFeedFiles([feed.source]);
    return { files: files.map((file) => ({ ...file, isPolled: true })), ...NO_VALIDATORS };
  }
  const [first, ...later] = await fetchPages(feed, now, known);
  if (!first) return null;
  const files = [{ name: null, bytes: first.bytes, laterPages: later.map(({ bytes }) => bytes), isPolled: true }];
  const { etag = null, "last-modified": lastModified = null } = first.headers;
  // An unchanged first page says nothing of the others.
  return { files, ...(later.length ? NO_VALIDATORS : { etag, lastModified }) };
}
