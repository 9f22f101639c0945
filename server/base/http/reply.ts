import type { IncomingMessage, ServerResponse } from "node:http";
import { pipeline } from "node:stream";
import { gzipSync } from "node:zlib";
import type { ErrorBody, ErrorCode } from "@/shared/contracts/common";
import type { Refusal } from "../errors";
import { digest } from "../secrets";
import { SECURITY_HEADERS } from "./headers";
import type { Stream } from "./route";

const MIN_GZIP_BYTES = 1400;
const JSON_TYPE = "application/json; charset=utf-8";
const ALWAYS = SECURITY_HEADERS.flat();

const STATUS: Record<ErrorCode, number> = {
  unauthenticated: 401,
  forbidden: 403,
  premium_required: 403,
  not_found: 404,
  locked: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

type Encoded = { headers: string[]; body: Uint8Array };

/** A response as ready bytes, which can be sent any number of times. */
export class Reply {
  private readonly headers: string[];
  private readonly etag: string | null;
  private readonly plain: Encoded;
  private gzipped: Encoded | undefined;

  constructor(
    private readonly status: number,
    private readonly type: string,
    body: Uint8Array | string,
    cacheControl = "no-store",
  ) {
    const bytes = Buffer.from(body);
    this.etag = cacheControl === "no-store" ? null : `W/"${digest(bytes).slice(0, 22)}"`;
    this.headers = [...ALWAYS, "cache-control", cacheControl];
    if (this.etag) this.headers.push("etag", this.etag, "vary", "accept-encoding, authorization, origin");
    this.plain = this.encoded(bytes);
  }

  static json(value: unknown, cacheControl?: string): Reply {
    return new Reply(200, JSON_TYPE, JSON.stringify(value), cacheControl);
  }

  static refusal({ code, message, reason, rows }: Refusal): Reply {
    return new Reply(
      STATUS[code],
      JSON_TYPE,
      JSON.stringify({ error: { code, message, reason, rows } } satisfies ErrorBody),
    );
  }

  static sendStream({ status, headers, body }: Stream, response: ServerResponse): void {
    // A player that seeks drops its connection, which is no fault.
    pipeline(body, response.writeHead(status, [...ALWAYS, ...Object.entries(headers).flat()]), () => undefined);
  }

  static sendEmpty(response: ServerResponse): void {
    response.writeHead(204, ALWAYS).end();
  }

  /** What keeping this costs at most, with its gzipped copy. */
  get memoryBytes(): number {
    const { length } = this.plain.body;
    return length >= MIN_GZIP_BYTES ? 2 * length : length;
  }

  send(request: IncomingMessage, response: ServerResponse): void {
    if (this.etag && request.headers["if-none-match"] === this.etag)
      return void response.writeHead(304, this.headers).end();
    const compress =
      this.plain.body.length >= MIN_GZIP_BYTES &&
      !this.type.startsWith("image/") &&
      request.headers["accept-encoding"]?.includes("gzip");
    const { headers, body } = compress
      ? (this.gzipped ??= this.encoded(gzipSync(this.plain.body, { level: 4 }), "content-encoding", "gzip"))
      : this.plain;
    response.writeHead(this.status, headers).end(body);
  }

  private encoded(body: Uint8Array, ...extra: string[]): Encoded {
    return {
      // A small buffer is a slice of a larger one, all of which a kept reply would hold on to.
      body: this.etag && body.length < body.buffer.byteLength ? new Uint8Array(body) : body,
      headers: [...this.headers, "content-type", this.type, "content-length", String(body.length), ...extra],
    };
  }
}
