import { IMAGE_WIDTHS, imageWidthFor } from "@/shared/rules/images";
import type { Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { fetchMedia } from "@/server/base/remote-media";
import { digest } from "@/server/base/secrets";
import * as queries from "./queries";

const MAX_SOURCE_BYTES = 20 * 1024 * 1024;
const FETCH_TIMEOUT_MS = 10_000;
const LARGEST = Math.max(...IMAGE_WIDTHS);

/** Gathers the image addresses of an import. Rows store only the key, and nothing is fetched until someone looks. */
export class ImageSources {
  private readonly sources = new Map<string, string>();

  keyFor<Absent extends null | undefined>(source: string | Absent): string | Absent {
    if (typeof source !== "string") return source;
    const key = digest(source).slice(0, 24);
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

async function resized(ctx: Context, key: string, width: number): Promise<Uint8Array> {
  const stored = await queries.findSize(ctx.db, key, width);
  if (stored) return stored;
  // The largest size stands in for the original, so a source is fetched once.
  const original =
    width < LARGEST
      ? await imageOf(ctx, key, LARGEST)
      : await download(ctx, found(await queries.findSource(ctx.db, key), "image"));
  const { default: sharp } = await import("sharp");
  const webp = await sharp(original)
    .rotate()
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
  await queries.saveSize(ctx.db, { key, width, webp });
  return webp;
}

const underWay = new Map<string, Promise<Uint8Array>>();

/** Requests that arrive together share one download and one resize. */
export function imageOf(ctx: Context, key: string, wanted: number): Promise<Uint8Array> {
  const width = imageWidthFor(wanted);
  const job = `${key} ${width}`;
  const image =
    underWay.get(job) ??
    resized(ctx, key, width)
      .catch((error: Error) => {
        ctx.log.info({ key, cause: error.message }, "image is unavailable");
        throw new Refusal("not_found", "That image is unavailable.");
      })
      .finally(() => underWay.delete(job));
  underWay.set(job, image);
  return image;
}
