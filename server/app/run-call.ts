import { areaOf } from "@/shared/areas";
import { endpoints, type Call } from "@/shared/contracts";
import type { Endpoint } from "@/shared/contracts/common";
import { signal, type Context } from "@/server/base/context";
import type { Caller } from "@/server/base/http/route";
import { recordChange } from "@/server/office/log/service";
import { routes } from "./routes";

type CallInput = { caller?: Caller | null; [part: string]: unknown };

/** Runs a call for a request or a command. A change is told to the caller's other devices, and an admin's is logged. */
export async function runCall(ctx: Context, call: Call, input: CallInput): Promise<unknown> {
  const { access, readOnly }: Endpoint = endpoints[call];
  const { caller = null } = input;
  const route = routes[call] as (ctx: Context, input: object) => Promise<unknown>;
  const answer = await route(ctx, { ...input, caller });
  if (readOnly || call.startsWith("GET")) return answer;
  if (access === "admin") await recordChange(ctx, { by: caller, call, input, answer });
  if (caller) signal(ctx, [caller.id], areaOf(call));
  return answer;
}
