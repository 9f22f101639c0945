import type { UseQueryResult } from "@tanstack/react-query";
import { deviceTimeZone } from "@/lib/api/clock";
import { queryClient, queryKey } from "@/lib/api/queries";
import { useSession } from "@/lib/device/session";
import type { TitleRef } from "@/shared/contracts/common";
import type { Holdover, Opener, Round } from "@/shared/contracts/predictions";
import { currentWeekend } from "@/shared/rules/weekends";
import { useRead, useUser } from "./use-api";
import { useViewer } from "./use-time";

export function roundRequest(weekend: string): { params: { weekend: string }; query: { tz: string } } {
  return { params: { weekend }, query: { tz: deviceTimeZone() } };
}

export function useCurrentWeekend(): string {
  const viewer = useViewer();
  return currentWeekend(viewer.now, useUser()?.timeZone ?? viewer.timeZone);
}

export function useRound(weekend: string, enabled = true): UseQueryResult<Round> {
  return useRead("GET /predictions/{weekend}", roundRequest(weekend), { enabled });
}

/** Once a sign-in has expired the server answers as to a guest, so the prediction is the one last read. */
export function useSavedPrediction({ weekendStart, prediction }: Round): Round["prediction"] {
  const expired = useSession((session) => session.expired);
  if (!expired) return prediction;
  const key = queryKey("GET /predictions/{weekend}", roundRequest(weekendStart), expired.id);
  return queryClient.getQueryData<Round>(key)?.prediction ?? null;
}

export function titlesIn(
  round: Pick<Round, "openers" | "holdovers" | "otherTitles">,
): (Opener | Holdover | TitleRef)[] {
  return [...round.openers, ...round.holdovers, ...round.otherTitles];
}
