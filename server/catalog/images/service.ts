import { DAY_MS, MINUTE_MS } from "@/shared/rules/calendar";
import { IMAGE_WIDTHS, imageWidthFor } from "@/shared/rules/images";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { fetchMedia } from "@/server/base/remote-media";
import { digest } from "@/server/base/secrets";
import * as queries from "./queries";

const MAX_SOURCE_BYTES = 20 * 1024 * 1024;
const FETCH_TIMEOUT_MS = 10_000;
const LARGEST = Math.max(...IMAGE_WIDTHS);
const FIRST_RETRY_MS = 5 * MINUTE_MS;
/** Not SVG, which is a program for drawing and can take any time to run. */
const UPLOAD_FORMATS = ["jpeg", "png", "webp", "heif", "gif"];

const keyOf = (content: string): string => digest(content).slice(0, 24);
const unavailable = (): Refusal => new Refusal("not_found", "That image is unavailable.");

/** Gathers the image addresses of an import. Rows store only the key, and nothing is fetched until someone looks. */
export class ImageSources {
  private readonly sources = new Map<string, string>();

  keyFor<Absent extends null | undefined>(source: string | Absent): string | Absent {
    if (typeof source !== "string") return source;
    const key = keyOf(source);
    this.sources.set(key, source);
    return key;
  }

  save(ctx: Context): Promise<void> {
    return queries.saveSources(
      ctx.db,
      [...this.sources].map(([key, source]) => ({ key, source })),
    );
  }
}

export function imagePath(key: string | null): string | null {
  return key && `/api/images/${key}`;
}

async function download(ctx: Context, source: string): Promise<Uint8Array> {
  const limits = { maxContentLength: MAX_SOURCE_BYTES, signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) };
  return (await fetchMedia<Uint8Array>(ctx, source, { responseType: "arraybuffer", ...limits })).data;
}

async function toWebp(picture: Uint8Array, width: number): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  return sharp(picture)
    .rotate()
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
}

/** A source that failed is left alone for a while, twice as long after each failure. */
async function fromSource(ctx: Context, key: string): Promise<Uint8Array> {
  const source = found(await queries.findSource(ctx.db, key), "image");
  const [failed] = await queries.findFailures(ctx.db, [key]);
  const wait = failed ? +failed.retryAt - +ctx.now() : 0;
  // A longer wait than was ever set means that the clock stepped back.
  if (wait > 0 && wait <= DAY_MS) throw unavailable();
  try {
    const webp = await toWebp(await download(ctx, source), LARGEST);
    if (failed) await queries.deleteFailure(ctx.db, key);
    return webp;
  } catch (error) {
    ctx.log.info({ key, cause: (error as Error).message }, "image is unavailable");
    const earlier = failed?.failures ?? 0;
    const retryAt = new Date(+ctx.now() + Math.min(FIRST_RETRY_MS * 2 ** earlier, DAY_MS));
    await queries.saveFailure(ctx.db, { key, failures: earlier + 1, retryAt });
    throw unavailable();
  }
}

async function resized(ctx: Context, key: string, width: number): Promise<Uint8Array> {
  const stored = await queries.findSize(ctx.db, key, width);
  if (stored) return stored;
  // The largest size stands in for the original, so a source is fetched once.
  const webp = width < LARGEST ? await toWebp(await imageOf(ctx, key, LARGEST), width) : await fromSource(ctx, key);
  await queries.saveSize(ctx.db, { key, width, webp });
  return webp;
}

/** Those of the keys whose last fetch failed. */
export async function failingImages(ctx: Context, keys: string[]): Promise<Set<string>> {
  return new Set((await queries.findFailures(ctx.db, keys)).map(({ key }) => key));
}

/** Returns the picture's key. Only its pixels are kept, so nothing else in the file ever reaches a viewer. */
export async function storeUpload(ctx: Context, file: Uint8Array): Promise<string> {
  if (file.length > MAX_SOURCE_BYTES)
    throw new Refusal("too_large", `The picture is over the limit of ${MAX_SOURCE_BYTES / 2 ** 20} MB.`);
  const webp = await uploadAsWebp(file).catch(() => null);
  if (!webp) throw new Refusal("invalid", "That file is not a JPEG, PNG, WebP, AVIF or GIF picture.");
  const key = keyOf(webp.toString("base64"));
  await queries.saveSources(ctx.db, [{ key, source: "upload" }]);
  await queries.saveSize(ctx.db, { key, width: LARGEST, webp });
  return key;
}

async function uploadAsWebp(file: Uint8Array): Promise<Buffer | null> {
  const { default: sharp } = await import("sharp");
  const { format } = await sharp(file).metadata();
  return UPLOAD_FORMATS.includes(format) ? toWebp(file, LARGEST) : null;
}

const underWay = new Map<string, Promise<Uint8Array>>();

/** Requests that arrive together share one download and one resize. */
export function imageOf(ctx: Context, key: string, wanted: number): Promise<Uint8Array> {
  const width = imageWidthFor(wanted);
  const job = `${key} ${width}`;
  const image = underWay.get(job) ?? resized(ctx, key, width).finally(() => underWay.delete(job));
  underWay.set(job, image);
  return image;
}
