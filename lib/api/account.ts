import type { Profile, Session } from "@/shared/contracts/accounts";
import { api } from "./client";
import { adoptGuestDrafts, forgetDrafts } from "@/lib/device/drafts";
import { appLanguage, chooseLanguage, useLanguageChoice } from "@/lib/i18n/language";
import { queryClient, refresh } from "./queries";
import { accountKey, endSession, useSession, useToken } from "@/lib/device/session";
import { eraseReplicas } from "@/lib/sync/engine";

export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  const user = await api("PATCH /me", { body: changes });
  if (user.id === accountKey()) useSession.setState({ user });
  await refresh();
}

export async function beginSession({ token, user }: Session): Promise<void> {
  adoptGuestDrafts(user.id);
  useToken.setState({ token });
  useSession.setState({ user, expired: false });
  if (user.language === appLanguage()) return;
  // A language chosen on this device is the newer wish. Otherwise the account's follows it here.
  if (useLanguageChoice.getState().chosen) await updateProfile({ language: appLanguage() }).catch(() => undefined);
  else await chooseLanguage(user.language);
}

/** Picks up changes made on other devices. */
export async function rereadProfile(): Promise<void> {
  const before = useSession.getState().user;
  const user = before && (await api("GET /me", {}).catch(() => null));
  if (user && useSession.getState().user === before) useSession.setState({ user });
}

function leave(): void {
  const account = accountKey();
  endSession({ expired: false });
  queryClient.removeQueries({ queryKey: [account] });
}

/** Offline, the token is forgotten here and lapses on the server. Unsent edits stay for the account's next sign-in. */
export async function signOut(): Promise<void> {
  await api("POST /auth/sign-out", {}).catch(() => undefined);
  leave();
}

export async function deleteAccount(): Promise<void> {
  const account = accountKey();
  await api("DELETE /account", {});
  leave();
  forgetDrafts(account);
  await eraseReplicas(account);
}
