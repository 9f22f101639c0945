import { getInitialURL, parse } from "expo-linking";
import { readOptions } from "@/hooks/use-api";
import { roundRequest } from "@/hooks/use-rounds";
import { titleRequest } from "@/hooks/use-title";
import { deviceTimeZone } from "@/lib/api/clock";
import { queryClient } from "@/lib/api/queries";
import { deviceRegion, useGuestPreferences } from "@/lib/device/preferences";
import { useSession } from "@/lib/device/session";
import { currentWeekend } from "@/shared/rules/weekends";

/** Drawing a skeleton and then the answer takes longer than waiting this long and drawing once. */
const PATIENCE_MS = 500;

function readFor(path: string): ReturnType<typeof readOptions> | undefined {
  const { user } = useSession.getState();
  const id = Number(/(?:^|\/)title\/(\d+)$/.exec(path)?.[1]);
  if (id) {
    const { region = deviceRegion() } = user ?? useGuestPreferences.getState();
    return readOptions("GET /titles/{id}", titleRequest(id, region));
  }
  if (path !== "" && path !== "play") return undefined;
  const weekend = currentWeekend(new Date(), user?.timeZone ?? deviceTimeZone());
  return readOptions("GET /predictions/{weekend}", roundRequest(weekend));
}

/** Asks for what the most shared links show. Resolves once there is an answer, saved or new, or it is slow in coming. */
export async function firstRead(): Promise<void> {
  const link = await getInitialURL();
  const read = readFor((link && parse(link).path) ?? "");
  if (!read) return;
  // The screen asks again, and shows the failure.
  const answered = queryClient.ensureQueryData({ ...read, revalidateIfStale: true }).catch(() => undefined);
  await Promise.race([answered, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
}
