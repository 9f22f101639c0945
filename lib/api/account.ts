import { adoptGuestDrafts, forgetDrafts } from "@/lib/device/drafts";
import { forgetEntryDrafts } from "@/lib/device/entry-drafts";
import { useGuestPreferences, useTrendingRegion } from "@/lib/device/preferences";
import { accountKey, endSession, loadSession, owner, useSession } from "@/lib/device/session";
import { useLanguageChoice } from "@/lib/i18n/language";
import { eraseReplicas } from "@/lib/sync/engine";
import type { Session } from "@/shared/contracts/accounts";
import type { Language } from "@/shared/rules/languages";
import { api } from "./client";
import { editProfile, forgetProfileEdits } from "./profile";

export { rereadProfile, updateProfile } from "./profile";

function forgetDeviceChoices(): void {
  useGuestPreferences.setState({}, true);
  useLanguageChoice.setState({ chosen: null });
}

/** A guest's drafts and services join the account's. Their language and region have set it up, if it is new. */
export async function beginSession({ token, user }: Session): Promise<void> {
  const { services = [] } = useGuestPreferences.getState();
  if (user.id !== owner()) useTrendingRegion.setState({ region: null });
  adoptGuestDrafts(user.id);
  const stored = useSession.setState({ token, user, expired: null });
  if (services.length) editProfile({ services: Object.fromEntries(services.map((name) => [name, true])) });
  forgetDeviceChoices();
  await stored;
}

export function chooseLanguage(language: Language): void {
  const { user } = useSession.getState();
  if (user && user.language !== language) editProfile({ language });
  useLanguageChoice.setState({ chosen: user ? null : language });
}

/** Picks up whoever was here when the app last closed. */
export async function resumeSession(): Promise<void> {
  await loadSession();
  // 0.1.0 kept a signed-in user's language on the device too, and may not have told the account.
  const { chosen } = useLanguageChoice.getState();
  if (chosen) chooseLanguage(chosen);
}

function leave(): void {
  endSession();
  forgetDeviceChoices();
  useTrendingRegion.setState({ region: null });
}

/** Offline, the token is forgotten here and lapses on the server. Unsent edits stay for the account's next sign-in. */
export async function signOut(): Promise<void> {
  const account = owner();
  if (useSession.getState().token) await api("POST /auth/sign-out", {}).catch(() => undefined);
  if (account === owner()) leave();
}

export async function deleteAccount(): Promise<void> {
  const account = accountKey();
  await api("DELETE /account", {});
  leave();
  forgetDrafts(account);
  forgetEntryDrafts(account);
  forgetProfileEdits(account);
  await eraseReplicas(account);
}
