import { isWebLink } from "@/shared/rules/links";
import { readFeedFiles } from "@/server/feeds/formats/files";
import { MAX_FEED_BYTES } from "@/server/feeds/formats/limits";
import type { FeedFile } from "@/server/feeds/formats/rows";
import type { ListedFeed } from "./feed-list";

type Validators = { etag: string | null; lastModified: string | null };
type Fetched = Validators & { files: FeedFile[] };

/** A feed's files, or null if its server says that they are as they were. */
export async function fetchFeed(
  { source, headers, timeoutSeconds }: ListedFeed,
  known?: Validators,
): Promise<Fetched | null> {
  if (!isWebLink(source)) return { files: await readFeedFiles([source]), etag: null, lastModified: null };
  const { default: axios } = await import("axios");
  const signal = AbortSignal.timeout(timeoutSeconds * 1000);
  const response = await axios
    .get<Buffer>(source, {
      headers: { ...headers, "if-none-match": known?.etag, "if-modified-since": known?.lastModified },
      responseType: "arraybuffer",
      maxContentLength: MAX_FEED_BYTES,
      sensitiveHeaders: Object.keys(headers),
      validateStatus: (status) => status === 200 || status === 304,
      signal,
    })
    .catch((error: Error) => {
      throw new Error(
        signal.aborted ? `No whole answer came within ${timeoutSeconds} s.` : `The download failed: ${error.message}`,
      );
    });
  if (response.status === 304) return null;
  const { etag = null, "last-modified": lastModified = null } = response.headers as Record<string, string | undefined>;
  return { files: [{ name: null, bytes: response.data }], etag, lastModified };
}
