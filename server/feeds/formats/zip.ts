import { promisify } from "node:util";
import zlib from "node:zlib";
import { Refusal } from "@/server/base/errors";
import { limit, MAX_FEED_BYTES } from "./limits";
import { fileProblem } from "./problems";

export type ZipEntry = { name: string; size: number; chunks(): AsyncIterable<Buffer> };

const gunzip = promisify(zlib.gunzip);

export const isZip = (bytes: Buffer): boolean => /^PK(\x03\x04|\x05\x06)/.test(bytes.toString("latin1", 0, 4));
export const isGzip = (bytes: Buffer): boolean => bytes.length > 4 && bytes.readUInt16BE(0) === 0x1f8b;

function damaged(file: string | null, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return fileProblem(file, "it cannot be unpacked. It may be cut off, damaged or locked with a password.");
}

/** The files in a zip, none of them unpacked yet. One that is larger than it declares fails as it is read. */
export async function zipEntries(file: string | null, bytes: Buffer): Promise<ZipEntry[]> {
  const { default: yauzl } = await import("yauzl");
  const entries: ZipEntry[] = [];
  try {
    const zip = await yauzl.fromBufferPromise(bytes);
    limit("parts", file, zip.entryCount);
    for await (const entry of zip.eachEntry()) {
      // Folders, and what macOS hides beside each file.
      if (/\/$|(^|\/)\./.test(entry.fileName)) continue;
      entries.push({
        name: entry.fileName,
        size: entry.uncompressedSize,
        async *chunks() {
          try {
            yield* await zip.openReadStreamPromise(entry);
          } catch (error) {
            throw damaged(file, error);
          }
        },
      });
    }
  } catch (error) {
    throw damaged(file, error);
  }
  const size = entries.reduce((sum, entry) => sum + entry.size, 0);
  limit("unpackedBytes", file, size);
  return entries;
}

export async function bytesOf(entry: ZipEntry): Promise<Buffer> {
  const bytes = Buffer.alloc(entry.size);
  let filled = 0;
  for await (const chunk of entry.chunks()) filled += chunk.copy(bytes, filled);
  return bytes;
}

export async function gunzipped(file: string | null, bytes: Buffer): Promise<Buffer> {
  // A whole file ends with its size. Room for that much at once spares a copy.
  const chunkSize = Math.min(bytes.readUInt32LE(bytes.length - 4), MAX_FEED_BYTES) + 1024 * 1024;
  try {
    return await gunzip(bytes, { chunkSize, maxOutputLength: MAX_FEED_BYTES });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ERR_BUFFER_TOO_LARGE") limit("unpackedBytes", file, Infinity);
    throw damaged(file, error);
  }
}
