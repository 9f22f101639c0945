import { getInitialURL, parse } from "expo-linking";
import { readOptions } from "@/hooks/use-api";
import { roundRequest } from "@/hooks/use-rounds";
import { deviceTimeZone } from "@/lib/api/clock";
import { queryClient } from "@/lib/api/queries";
import { deviceRegion, useGuestPreferences } from "@/lib/device/preferences";
import { useSession } from "@/lib/device/session";
import { currentWeekend } from "@/shared/rules/weekends";

/** Asks for what the most shared links show, so that the answer travels while the first screen is drawn. */
export async function startFirstRead(): Promise<void> {
  const link = await getInitialURL();
  const path = (link && parse(link).path) ?? "";
  const { user } = useSession.getState();
  const id = Number(/(?:^|\/)title\/(\d+)$/.exec(path)?.[1]);
  if (id) {
    const { region = deviceRegion() } = user ?? useGuestPreferences.getState();
    void queryClient.prefetchQuery(readOptions("GET /titles/{id}", { params: { id }, query: { region } }));
  } else if (path === "" || path === "play") {
    const weekend = currentWeekend(new Date(), user?.timeZone ?? deviceTimeZone());
    void queryClient.prefetchQuery(readOptions("GET /predictions/{weekend}", roundRequest(weekend)));
  }
}
