import { focusManager } from "@tanstack/react-query";
import { resumeSession } from "@/lib/api/account";
import { startClock } from "@/lib/api/clock";
import { isOnline, useConnection } from "@/lib/api/connection";
import { watchNetwork } from "@/lib/api/network";
import { rereadProfile } from "@/lib/api/profile";
import { queryClient } from "@/lib/api/queries";
import { startOfflineCache } from "@/lib/device/offline-cache";
import { followOtherTabs } from "@/lib/device/stored";
import { showAppLanguage } from "@/lib/i18n/language";
import { syncNow } from "@/lib/sync/engine";
import { watchAppIcon } from "@/services/app-icon";
import { followAccount, type Stop } from "./follow-account";
import { startFirstRead } from "./first-read";

function catchUp(): void {
  void rereadProfile();
  void syncNow();
  void showAppLanguage();
}

/** Loads what the device holds, which is all that the first screen waits for. Returns the way to stop everything. */
export async function startUp(): Promise<Stop> {
  const stopTabs = followOtherTabs();
  const [stopCache] = await Promise.all([startOfflineCache(queryClient), resumeSession()]);
  const stops = [
    stopTabs,
    stopCache,
    await followAccount(),
    startClock(),
    watchNetwork(),
    watchAppIcon(),
    focusManager.subscribe((focused) => focused && catchUp()),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && catchUp()),
  ];
  void startFirstRead();
  return () => stops.forEach((stop) => stop());
}
