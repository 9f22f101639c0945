import { updateProfile } from "@/lib/api/account";
import { setAppIcon } from "@/services/app-icon";
import { DEFAULT_LOOK, isOwnLook, type Look } from "@/shared/rules/theming";
import { useAction, useUser } from "./use-api";
import { useGo } from "./use-go";
import { useHasPremium, usePremium } from "./use-premium";

/** The look in force. When Premium lapses the colours go back to the default, but a phone keeps its icon. */
export function useLook(): Look {
  const chosen = useUser() ?? DEFAULT_LOOK;
  return useHasPremium() ? chosen : { ...DEFAULT_LOOK, iconId: chosen.iconId };
}

export function useChangeLook(): (changes: Partial<Look>) => void {
  const go = useGo();
  const user = useUser();
  const { premium, gate } = usePremium();
  const saving = useAction(async (changes: Partial<Look>) => {
    await updateProfile(changes);
    if (changes.iconId) await setAppIcon(changes.iconId);
  });
  return (changes) => {
    if (!isOwnLook(changes)) return user && saving.mutate(changes);
    // Where everyone has Premium, a guest lacks only an account to keep the look in.
    if (premium && !user) return go.navigate("SignIn");
    gate(() => saving.mutate(changes));
  };
}
