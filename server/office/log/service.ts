import type { Answer, Call } from "@/shared/contracts";
import type { Context } from "@/server/base/context";
import { entryFor } from "./entries";
import * as queries from "./queries";

const PAGE_SIZE = 50;

/** An admin call that succeeded. `by` is null for `ADMIN_TOKEN` and for commands. */
type MadeCall = { by: { id: number } | null; call: Call; input: unknown; answer: unknown };

export async function recordChange(ctx: Context, { by, call, input, answer }: MadeCall): Promise<void> {
  const entry = await entryFor(ctx, call, input, answer);
  if (!entry) return;
  const { action, details, values, player } = entry;
  const made = { madeAt: ctx.now(), byCommand: !by, organiserId: by?.id };
  await queries.insert(ctx.db, { ...made, action, details: { ...details, values } }, player);
}

export async function changeLog(ctx: Context, before?: number): Promise<Answer<"GET /admin/log">> {
  const found = await queries.latest(ctx.db, before, PAGE_SIZE + 1);
  const changes = found.slice(0, PAGE_SIZE);
  return { changes, nextBefore: found.length > PAGE_SIZE ? (changes.at(-1)?.id ?? null) : null };
}
