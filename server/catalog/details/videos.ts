import { Readable } from "node:stream";
import parseRange from "range-parser";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import type { Stream } from "@/server/base/http/route";
import { fetchMedia } from "@/server/base/remote-media";
import { listsOf } from "./service";

const CONNECT_TIMEOUT_MS = 10_000;
const PASSED_HEADERS = ["content-length", "content-range", "accept-ranges"];

function inline(source: string, range: string | undefined): Stream {
  const [, type = "", base64 = ""] = /^data:([^;]+);base64,(.*)$/s.exec(source) ?? [];
  const bytes = Buffer.from(base64, "base64");
  const ranges = parseRange(bytes.length, range ?? "");
  const part = typeof ranges === "number" ? undefined : ranges[0];
  const body = part ? bytes.subarray(part.start, part.end + 1) : bytes;
  const headers = { "content-type": type, "content-length": String(body.length), "accept-ranges": "bytes" };
  return {
    status: part ? 206 : 200,
    headers: { ...headers, ...(part && { "content-range": `bytes ${part.start}-${part.end}/${bytes.length}` }) },
    body: Readable.from(body),
  };
}

/** Anything else, such as a web page, must not be served from our own origin. File hosts often give an MP4 no type. */
function videoType(sent: string): string | undefined {
  if (/^(application|binary)\/octet-stream\b/.test(sent)) return "video/mp4";
  return /^video\/[\w.+-]+(;[^,]*)?$/.test(sent) ? sent : undefined;
}

/** Videos pass through the server, so that the app calls no one else. */
export async function videoStream(
  ctx: Context,
  titleId: number,
  position: number,
  range: string | undefined,
): Promise<Stream> {
  const { source } = found(
    (await listsOf(ctx, "videos", [titleId])).find((video) => video.position === position),
    "video",
  );
  if (source.startsWith("data:")) return inline(source, range);
  // Not axios's `timeout`, which goes on during the body, and would cut off a paused video.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), CONNECT_TIMEOUT_MS);
  const request = {
    responseType: "stream",
    signal: patience.signal,
    decompress: false,
    headers: { range, "accept-encoding": "identity" },
  } as const;
  const response = await fetchMedia<Readable>(ctx, source, request).catch(() => null);
  clearTimeout(timer);
  const type = videoType(String(response?.headers["content-type"]));
  if (!response || !type) {
    response?.data.destroy();
    throw new Refusal("not_found", "That video is unavailable.");
  }
  const headers = PASSED_HEADERS.filter((name) => response.headers[name]).map((name) => [
    name,
    String(response.headers[name]),
  ]);
  return {
    status: response.status,
    headers: { ...Object.fromEntries(headers), "content-type": type },
    body: response.data,
  };
}
