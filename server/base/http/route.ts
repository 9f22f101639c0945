import type { Readable } from "node:stream";
import type { Answer, Call, Endpoints, Received } from "@/shared/contracts";
import { addDays, utcDate } from "@/shared/rules/calendar";
import type { Topic } from "../content-cache";
import type { Context } from "../context";
import type { Account } from "../db/schema/accounts";

export type Caller = Account & { tokenHash: string };
export type UploadedFile = { name: string | null; bytes: Buffer };

/** An answer that is the same for everyone until content changes, or `until`. A `personal` one is the same only for guests. */
export class Shared<T> {
  constructor(
    readonly value: T,
    readonly terms: { until?: Date; personal?: boolean; topic?: Topic } = {},
  ) {}
}

/** For an answer that depends on today's date. */
export async function sharedForToday<T>(ctx: Context, answer: () => Promise<T>): Promise<Shared<T>> {
  const until = new Date(addDays(utcDate(ctx.now()), 1));
  return new Shared(await answer(), { until });
}

export type Stream = { status: number; headers: Record<string, string>; body: Readable };
export type Media = { body: Uint8Array | string; cacheControl: string };

/** A null caller is a guest on an `optional` route, and the holder of the admin token on an `admin` one. */
type CallerOf<C extends Call> = Endpoints[C]["access"] extends "user"
  ? { caller: Caller }
  : Endpoints[C]["access"] extends "optional" | "admin"
    ? { caller: Caller | null }
    : unknown;
type FilesOf<C extends Call> = Endpoints[C] extends { accepts: unknown }
  ? { files: UploadedFile[] }
  : Endpoints[C] extends { uploads: string }
    ? { upload: Readable }
    : unknown;
/** A shared answer is sent again without asking who calls, so only a route that is open to guests may give one. */
type Output<C extends Call> = Endpoints[C] extends { produces: string }
  ? Media | Stream
  : Endpoints[C]["access"] extends "public" | "optional"
    ? Answer<C> | Shared<Answer<C>>
    : Answer<C>;
type Delivery = {
  /** When the whole request had arrived, before any wait for the store. */
  arrivedAt: Date;
  range?: string;
};

export type Input<C extends Call> = Received<C> & CallerOf<C> & FilesOf<C> & Delivery;

/** A domain's router: its part of the contract, with requests already validated and callers identified. */
export type Routes<C extends Call = Call> = { [K in C]: (ctx: Context, input: Input<K>) => Promise<Output<K>> };
