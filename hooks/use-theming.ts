import { updateProfile } from "@/lib/api/account";
import { setAppIcon } from "@/services/app-icon";
import type { Profile } from "@/shared/contracts/accounts";
import { useAction } from "./use-api";
import { usePremium } from "./use-premium";

export function useChangeLook(): (changes: Partial<Pick<Profile, "iconId" | "accent" | "textColor">>) => void {
  const { gate } = usePremium();
  const saving = useAction(async (changes: Partial<Profile>) => {
    await updateProfile(changes);
    if (changes.iconId) await setAppIcon(changes.iconId);
  });
  return (changes) => gate(() => saving.mutate(changes));
}
