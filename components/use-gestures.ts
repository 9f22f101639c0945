import type { UseQueryResult } from "@tanstack/react-query";
import { useOnDemand } from "@/hooks/use-api";

export function useGestures(): UseQueryResult<typeof import("./gestures")> {
  return useOnDemand("gestures", () => import("./gestures"));
}
