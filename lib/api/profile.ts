import { replaceEqualDeep } from "@tanstack/react-query";
import { expireSession, useSession } from "@/lib/device/session";
import { storedState } from "@/lib/device/stored";
import type { Profile, User } from "@/shared/contracts/accounts";
import { unique } from "@/shared/lists";
import { api } from "./client";
import { toastFailure } from "./failures";
import { failureCode } from "./http";
import { refresh } from "./queries";

/** Services are turned on and off one by one, so that two taps, or two devices, never undo each other. */
export type ProfileEdits = Partial<Pick<Profile, "language" | "region">> & { services?: Record<string, boolean> };

const useUnsent = storedState<{ byAccount: Record<string, ProfileEdits> }>("unsent-profile", { byAccount: {} });

let latest: Promise<void> = Promise.resolve();

/** One call at a time, so that an older answer never replaces a newer. Each is for whoever was signed in when it was asked. */
function inTurn(work: (token: string | null) => Promise<void>): Promise<void> {
  const { token } = useSession.getState();
  const run = (): Promise<void> => work(token);
  latest = latest.then(run, run);
  return latest;
}

const unsentOf = (account: string): ProfileEdits | undefined => useUnsent.getState().byAccount[account];

export function forgetProfileEdits(account: string): void {
  const { [account]: _forgotten, ...byAccount } = useUnsent.getState().byAccount;
  useUnsent.setState({ byAccount });
}

/** The fields that edits change, given the services that were saved before them. */
export function editedFields({ services: toggles, ...fields }: ProfileEdits, saved: string[]): Partial<Profile> {
  if (!toggles) return fields;
  const named = unique([...saved, ...Object.keys(toggles)]);
  return { ...fields, services: named.filter((name) => toggles[name] !== false) };
}

function show(saved: User): void {
  const shown = useSession.getState().user;
  if (shown?.id !== saved.id) return;
  const user = replaceEqualDeep(shown, { ...saved, ...editedFields(unsentOf(saved.id) ?? {}, saved.services) });
  if (user !== shown) useSession.setState({ user });
}

async function sendEdits(saved: User, edits: ProfileEdits, token: string): Promise<void> {
  const body = editedFields(edits, saved.services);
  const user = await api("PATCH /me", { body }, token).catch((error: Error) => {
    if (failureCode(error) !== "invalid") throw error;
    toastFailure(error);
    return saved;
  });
  if (unsentOf(saved.id) === edits) forgetProfileEdits(saved.id);
  show(user);
  void refresh();
}

/** Picks up changes made on other devices, and sends this one's. */
export function rereadProfile(): Promise<void> {
  return inTurn(async (token) => {
    if (!token) return;
    const saved = await api("GET /me", {}, token);
    if (saved.id !== useSession.getState().user?.id) return expireSession(token);
    const edits = unsentOf(saved.id);
    if (edits) await sendEdits(saved, edits, token);
    else show(saved);
  }).catch(() => undefined);
}

/** A change that shows at once, and reaches the server when it can. */
export function editProfile(edits: ProfileEdits): void {
  const { user } = useSession.getState();
  if (!user) return;
  const earlier = unsentOf(user.id);
  const services = edits.services ? { ...earlier?.services, ...edits.services } : earlier?.services;
  useUnsent.setState(({ byAccount }) => ({
    byAccount: { ...byAccount, [user.id]: { ...earlier, ...edits, services } },
  }));
  show(user);
  void rereadProfile();
}

/** A change that the server must accept first. */
export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  await inTurn(async (token) => show(await api("PATCH /me", { body: changes }, token)));
  await refresh();
}
