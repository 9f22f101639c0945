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
import { followAccount } from "./follow-account";
import { firstRead } from "./first-read";

function catchUp(): void {
  void rereadProfile();
  void syncNow();
  void showAppLanguage();
}

async function start(): Promise<void> {
  followOtherTabs();
  watchNetwork();
  await Promise.all([startOfflineCache(queryClient), resumeSession()]);
  await followAccount();
  startClock();
  watchAppIcon();
  focusManager.subscribe((focused) => focused && catchUp());
  useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && catchUp());
  await firstRead();
}

let started: Promise<void> | undefined;

/** Loads what the first screen waits for. It runs once, however often the screens start. */
export function startUp(): Promise<void> {
  return (started ??= start());
}
