import type { Answer, Call, Received } from "@/shared/contracts";
import type { ChangeAction, ChangeDetails } from "@/shared/contracts/change-log";
import type { Context } from "@/server/base/context";

type Entry = { action: ChangeAction; details: ChangeDetails; playerId?: number };
type Describe<Input, Output> = (input: Input, answer: Output, ctx: Context) => Entry | null | Promise<Entry | null>;

/** Null is a call that changed nothing. */
const ENTRIES: { [C in Call]?: Describe<Received<C>, Answer<C>> } = {};

/** A call with no wording of its own is logged by its name, so that none goes unrecorded. */
export async function entryFor(ctx: Context, call: Call, input: unknown, answer: unknown): Promise<Entry | null> {
  const describe = ENTRIES[call] as Describe<unknown, unknown> | undefined;
  return describe ? describe(input, answer, ctx) : { action: "other", details: { call } };
}
