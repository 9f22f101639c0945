import type { Call } from "./contracts";

type FirstSegment<C> = C extends `${string} /${infer Path}`
  ? Path extends `${infer First}/${string}`
    ? First
    : Path
  : never;

/**
 * What a change concerns: the calls whose paths begin with this word, the catalogue and results (`content`), or the
 * names and places in the tables (`players`).
 */
export type Area = FirstSegment<Call> | "content" | "players" | "everything";

export function areaOf(call: Call): Area {
  return call.split("/")[1] as Area;
}
