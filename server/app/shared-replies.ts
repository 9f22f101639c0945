import type { IncomingMessage } from "node:http";
import type { Topic } from "@/server/base/content-cache";
import type { Context } from "@/server/base/context";
import type { Reply } from "@/server/base/http/reply";

const ENTRY_OVERHEAD_BYTES = 3072;

type KeptReply = { reply: Reply; from: number; until: number; guestsOnly: boolean };

export function keepReply(ctx: Context, url: string, kept: KeptReply, version: number, topic?: Topic): void {
  ctx.cache?.put(`GET ${url}`, kept, kept.reply.memoryBytes + ENTRY_OVERHEAD_BYTES, version, topic);
}

export function keptReply(ctx: Context, request: IncomingMessage): Reply | undefined {
  const kept = ctx.cache?.get<KeptReply>(`${request.method} ${request.url}`);
  if (!kept || (kept.guestsOnly && request.headers.authorization)) return undefined;
  if (kept.until === Infinity) return kept.reply;
  const now = ctx.now().getTime();
  return now >= kept.from && now < kept.until ? kept.reply : undefined;
}
