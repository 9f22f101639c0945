import type { IncomingMessage } from "node:http";
import type { Context } from "@/server/base/context";

const arrivals = new WeakMap<IncomingMessage, Date>();

/** Node pushes null when the last byte is in. Its `end` event comes later, only once the body has been read. */
export function watchArrival(ctx: Context, request: IncomingMessage): void {
  const push = request.push.bind(request);
  request.push = (chunk, encoding) => {
    if (chunk === null) arrivals.set(request, ctx.now());
    return push(chunk, encoding);
  };
}

export function arrivalOf(ctx: Context, request: IncomingMessage): Date {
  return arrivals.get(request) ?? ctx.now();
}
