import { updateProfile } from "@/lib/api/account";
import { deviceRegion, useGuestPreferences, type Preferences } from "@/lib/device/preferences";
import { useUser } from "./use-api";

const NO_SERVICES: string[] = [];

export function usePreferences(): Preferences & { save(changes: Partial<Preferences>): Promise<void> } {
  const user = useUser();
  const guest = useGuestPreferences();
  const { region = deviceRegion(), services = NO_SERVICES } = user ?? guest;
  return {
    region,
    services,
    save: async (changes) => (user ? updateProfile(changes) : void useGuestPreferences.setState(changes)),
  };
}
