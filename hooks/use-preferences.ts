import { editedFields, editProfile, type ProfileEdits } from "@/lib/api/profile";
import { deviceRegion, useGuestPreferences, type Preferences } from "@/lib/device/preferences";
import { useUser } from "./use-api";

const NO_SERVICES: string[] = [];

export function usePreferences(): Preferences & { save(edits: Omit<ProfileEdits, "language">): Promise<void> } {
  const user = useUser();
  const guest = useGuestPreferences();
  const { region = deviceRegion(), services = NO_SERVICES } = user ?? guest;
  return {
    region,
    services,
    async save(edits) {
      if (user) editProfile(edits);
      else useGuestPreferences.setState((saved) => editedFields(edits, saved.services ?? []));
    },
  };
}
