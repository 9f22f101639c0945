import type { Answer, Call, Endpoints, Received } from "@/shared/contracts";
import type { Caller } from "../accounts/service";
import type { Context } from "../context";
import type { FeedFile } from "../feeds/table";

/** An answer that is the same for every guest until content changes, or until the given moment. */
export class Shared<T> {
  constructor(
    readonly value: T,
    readonly until: Date | null = null,
  ) {}
}

export type Media = { body: Uint8Array | string; cacheControl: string };

type CallerOf<C extends Call> = Endpoints[C]["access"] extends "user"
  ? { caller: Caller }
  : Endpoints[C]["access"] extends "optional"
    ? { caller: Caller | null }
    : unknown;
type FilesOf<C extends Call> = Endpoints[C] extends { accepts: unknown } ? { files: FeedFile[] } : unknown;
type Output<C extends Call> = Endpoints[C] extends { produces: string } ? Media : Answer<C> | Shared<Answer<C>>;

export type Input<C extends Call> = Received<C> & CallerOf<C> & FilesOf<C>;

/** A domain's router: its part of the contract, with requests already validated and callers identified. */
export type Routes<C extends Call = Call> = { [K in C]: (ctx: Context, input: Input<K>) => Promise<Output<K>> };
