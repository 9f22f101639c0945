import { focusManager } from "@tanstack/react-query";
import { rereadProfile } from "@/lib/api/account";
import { api } from "@/lib/api/client";
import { startClock } from "@/lib/api/clock";
import { adoptGuestPlays } from "@/lib/sync/guest-plays";
import { appLanguage, applyLanguage } from "@/lib/i18n/language";
import { watchNetwork } from "@/lib/api/network";
import { startOfflineCache } from "@/lib/device/offline-cache";
import { queryClient, refresh } from "@/lib/api/queries";
import { isOnline, useConnection } from "@/lib/api/connection";
import { endSession, useSession, useToken } from "@/lib/device/session";
import { loadStoredState } from "@/lib/device/stored";
import { openAccount, syncNow } from "@/lib/sync/engine";
import { watchAppIcon } from "@/services/app-icon";
import { localPush } from "@/services/local-push";
import { notifier } from "@/services/notifier";

type Stop = () => void;

function watchMessages(): Stop {
  localPush
    .getToken()
    .then((pushToken) => api("PATCH /notifications/preferences", { body: { pushToken } }))
    .catch(() => undefined);
  return localPush.onMessage((message) => {
    notifier.show(message);
    // Whatever the message is about has changed.
    void refresh();
  });
}

/** Keeps the synced records and the messages those of whoever is signed in. */
async function followAccount(): Promise<Stop> {
  let stopMessages: Stop | undefined;
  function switchAccount(): Promise<unknown> {
    const { user } = useSession.getState();
    stopMessages?.();
    stopMessages = user ? watchMessages() : undefined;
    return openAccount(user?.id ?? null).then(adoptGuestPlays);
  }
  const stop = useSession.subscribe(({ user }, before) => void (user?.id !== before.user?.id && switchAccount()));
  await switchAccount();
  return () => {
    stop();
    stopMessages?.();
  };
}

function catchUp(): void {
  void rereadProfile();
  void syncNow();
}

/** Loads what the device holds, which is all that the first screen waits for. Returns the way to stop everything. */
export async function startUp(): Promise<Stop> {
  const [stopCache] = await Promise.all([startOfflineCache(queryClient), loadStoredState()]);
  // The two are stored apart, and a reinstall on iOS keeps only the token.
  if (Boolean(useToken.getState().token) !== Boolean(useSession.getState().user)) endSession({ expired: false });
  // A language that cannot be fetched just now leaves the app in English.
  const [stopAccount] = await Promise.all([followAccount(), applyLanguage(appLanguage()).catch(() => undefined)]);
  void rereadProfile();
  const stops = [
    stopCache,
    stopAccount,
    startClock(),
    watchNetwork(),
    watchAppIcon(),
    focusManager.subscribe((focused) => focused && catchUp()),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && catchUp()),
  ];
  return () => stops.forEach((stop) => stop());
}
