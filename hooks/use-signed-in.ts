import { doAfterSignIn } from "@/lib/device/after-sign-in";
import { useSession } from "@/lib/device/session";
import { useGo } from "./use-go";

/** Runs an action that needs an account. A guest signs in first, and the action is dropped if they turn back. */
export function useSignedIn(): (action: () => void) => void {
  const go = useGo();
  return (action) => {
    if (useSession.getState().user) return action();
    doAfterSignIn(action);
    const stop = go.addListener("focus", () => {
      stop();
      if (!useSession.getState().user) doAfterSignIn(null);
    });
    go.navigate("SignIn");
  };
}
