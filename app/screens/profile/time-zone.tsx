import { useState, type ReactElement } from "react";
import { PickerScreen } from "@/components/ui/picker-screen";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useZoneChoices } from "@/hooks/use-zone-choices";
import { updateProfile } from "@/lib/api/account";

export function TimeZoneScreen(): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const chosen = useUser()?.timeZone;
  return (
    <PickerScreen
      title={t("profile.timeZone")}
      about={t("profile.timeZoneText")}
      hint={t("profile.findZone")}
      typed={typed}
      onType={setTyped}
      {...useZoneChoices(typed, chosen)}
      chosen={chosen}
      onChoose={(timeZone) => updateProfile({ timeZone })}
    />
  );
}
