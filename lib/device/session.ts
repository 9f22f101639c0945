import type { StorageValue } from "zustand/middleware";
import type { User } from "@/shared/contracts/accounts";
import { identityStorage, secrets } from "./session-storage";
import { loadStoredState, storedState } from "./stored";

export const GUEST = "guest";

type Identity = {
  token: string | null;
  user: User | null;
  /** Whose sign-in ran out. The screens and drafts stay theirs until they sign out or someone else signs in. */
  expired: User | null;
};

const NOBODY: Identity = { token: null, user: null, expired: null };

/** Version 1 kept the token in a store of its own. */
async function joinToken({ user }: Pick<Identity, "user">): Promise<Identity> {
  const stored = JSON.parse((await secrets.getItem("token")) ?? "null") as StorageValue<Pick<Identity, "token">> | null;
  await secrets.removeItem("token");
  return { token: stored?.state.token ?? null, user, expired: null };
}

/** Who is signed in. The token and its user are one record, so they cannot belong to two people. */
export const useSession = storedState("session", NOBODY, {
  migrations: [joinToken],
  isSound: ({ token, user }) => (user ? typeof token === "string" && typeof user.id === "string" : token === null),
  storage: identityStorage,
});

/** Loads every store. It is here so that the identity's is sure to be among them, since a keychain cannot be read ahead. */
export function loadSession(): Promise<void> {
  return loadStoredState();
}

/** Answers and records on the device are filed under this, so accounts never see one another's. */
export function accountKey(user: User | null = useSession.getState().user): string {
  return user?.id ?? GUEST;
}

/** Whose screens and drafts these are: as `accountKey`, but unchanged when a sign-in expires. */
export function owner({ user, expired } = useSession.getState()): string {
  return accountKey(user ?? expired);
}

export function useOwner(): string {
  return useSession(owner);
}

/** Hears when an account leaves the device, to a guest or to another account. */
export function onOwnerChange(listener: (left: string) => void): () => void {
  return useSession.subscribe((now, before) => {
    const left = owner(before);
    if (left !== GUEST && left !== owner(now)) listener(left);
  });
}

/** Unsent edits stay under the account's key, ready for its next sign-in. */
export function endSession(): void {
  useSession.setState(NOBODY);
}

/** The server no longer takes this token as the user's. */
export function expireSession(refused: string): void {
  const { token, user } = useSession.getState();
  if (token === refused) useSession.setState({ ...NOBODY, expired: user });
}
