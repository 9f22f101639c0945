import type { User } from "@/shared/contracts/accounts";
import { storedState } from "./stored";
import { tokenStorage } from "./token-storage";

export const GUEST = "guest";

export const useToken = storedState<{ token: string | null }>("token", { token: null }, tokenStorage);
export const useSession = storedState<{ user: User | null; expired: boolean }>("session", {
  user: null,
  expired: false,
});

/** Everything on the device is filed under this, so accounts never see one another's data. */
export function accountKey(user: User | null = useSession.getState().user): string {
  return user?.id ?? GUEST;
}

/** Unsent edits stay under the account's key, ready for its next sign-in. */
export function endSession({ expired }: { expired: boolean }): void {
  useToken.setState({ token: null });
  useSession.setState({ user: null, expired });
}
