import { onChange, watchChanges, type Stop } from "@/lib/api/changes";
import { api } from "@/lib/api/client";
import { rereadProfile } from "@/lib/api/profile";
import { queryClient, refresh } from "@/lib/api/queries";
import { finishGuestAction } from "@/lib/device/after-sign-in";
import { navigationRef, openPath } from "@/lib/device/navigation";
import { onOwnerChange, useSession } from "@/lib/device/session";
import { showToast } from "@/lib/device/toast";
import { showAppLanguage, useLanguageChoice } from "@/lib/i18n/language";
import { i18n } from "@/lib/i18n/translator";
import { COLLECTIONS } from "@/lib/sync/account-records";
import { openAccount, retryRefused, syncNow, useSynced } from "@/lib/sync/engine";
import { adoptGuestPlays } from "@/lib/sync/guest-plays";
import { localPush } from "@/services/local-push";
import { notifier } from "@/services/notifier";

function watchMessages(): Stop {
  localPush
    .getToken()
    .then((pushToken) => api("PATCH /notifications/preferences", { body: { pushToken } }))
    .catch(() => undefined);
  return localPush.onMessage((message) => {
    // At launch a message may arrive before the language does.
    void showAppLanguage().then(() => notifier.show(message));
    // Whatever the message is about has changed.
    void refresh();
  });
}

function clearAway(account: string): void {
  showToast(null);
  queryClient.removeQueries({ queryKey: [account] });
  queryClient.getMutationCache().clear();
}

function announceExpiry(): void {
  const signIn = { label: i18n.t("signIn.title"), run: () => navigationRef.navigate("SignIn") };
  showToast({ text: i18n.t("signIn.expired"), action: signIn });
}

/** The Diary screen shows what was set aside or refused, and its form closes onto it. Anyone elsewhere needs telling. */
function pointToDiary(): void {
  if (navigationRef.isReady() && String(navigationRef.getCurrentRoute()?.name).startsWith("Diary")) return;
  showToast({
    text: i18n.t("sync.attention"),
    action: { label: i18n.t("common.open"), run: () => openPath("/diary") },
  });
}

/** Starts once the device's records are read, since what those hold was told before. */
function watchSetAside(): void {
  useSynced.subscribe((now, before) => {
    if (now.conflicts.size > before.conflicts.size || now.refused.length > before.refused.length) pointToDiary();
  });
}

/** Keeps the records, answers, messages and language those of whoever is signed in. */
export async function followAccount(): Promise<void> {
  let watches: Stop[] = [];
  let opened: Promise<void>;

  async function switchAccount(): Promise<void> {
    const { user, token } = useSession.getState();
    watches.forEach((stop) => stop());
    watches = user ? [watchChanges(token), watchMessages()] : [watchChanges(null)];
    void rereadProfile();
    await openAccount(user?.id, token);
    if (!token || token !== useSession.getState().token) return;
    finishGuestAction();
    retryRefused("tierlists");
    await adoptGuestPlays();
  }

  // Last, because a change of direction reloads a phone's app.
  const followLanguage = (): void => void opened.then(showAppLanguage);

  for (const collection of COLLECTIONS) onChange(collection, () => void syncNow(collection));
  onChange("me", () => void rereadProfile());
  onOwnerChange(clearAway);
  useSession.subscribe((now, before) => {
    if (now.token !== before.token) opened = switchAccount();
    if (now.expired && !before.expired) void showAppLanguage().then(announceExpiry);
    if (before.expired && !now.expired) showToast(null);
    if (now.user?.premiumUntil !== before.user?.premiumUntil) retryRefused("tierlists");
    followLanguage();
  });
  useLanguageChoice.subscribe(followLanguage);
  opened = switchAccount();
  await Promise.all([opened.then(watchSetAside), showAppLanguage()]);
}
