import { isUtf8 } from "node:buffer";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { Refusal } from "@/server/base/errors";
import { limit } from "./limits";

const EDGE_BYTES = 64;

/** Without a byte order mark, or the code fence that a chat puts around a table. */
function unwrapped(utf8: Buffer): Buffer {
  const [opening = "", fence] = /^\ufeff?(\s*```\w*(?=\s))?/.exec(utf8.toString("utf8", 0, EDGE_BYTES)) ?? [];
  const [closing = ""] = (fence && /```\s*$/.exec(utf8.subarray(-EDGE_BYTES).toString())) || [];
  return utf8.subarray(Buffer.byteLength(opening), utf8.length - Buffer.byteLength(closing));
}

/** A file's text. It is kept as UTF-8 bytes, from which rows are cut as they are needed. */
export function utf8Of(file: string | null, bytes: Buffer, encoding?: string): Buffer {
  if (!encoding && isUtf8(bytes)) return unwrapped(bytes);
  if (encoding && !normalizeEncoding(encoding))
    throw new Refusal("invalid", `--encoding: "${encoding}" is not a known encoding.`);
  limit("recodedBytes", file, bytes.length);
  const text = legacyHookDecode(bytes, encoding ?? "windows-1252");
  // Another script, read as Windows-1252, is all accented letters. Detectors misjudge files as short as ours.
  if (!encoding && /[À-ÿ]{4}/.test(text))
    throw new Refusal(
      "invalid",
      `${file ?? "The file"} is not readable text. Save it in UTF-8, or name its encoding, as in --encoding windows-1251.`,
    );
  return unwrapped(Buffer.from(text));
}
