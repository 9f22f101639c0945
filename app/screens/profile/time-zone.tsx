import type { ReactElement } from "react";
import { PickerScreen } from "@/components/ui/picker-screen";
import { useAction, useOnDemand, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { updateProfile } from "@/lib/api/account";
import { deviceTimeZone } from "@/lib/api/clock";
import { zoneName } from "@/lib/i18n/phrases";
import { unique } from "@/shared/lists";

/** Hermes cannot list its zones, so the list is a download of its own. Each comes with its country and main cities. */
async function loadZones(): Promise<Map<string, string>> {
  const { rawTimeZones } = await import("@vvo/tzdb");
  return new Map(
    rawTimeZones.map(({ name, countryName, mainCities }) => [
      name,
      [countryName, ...mainCities].filter(Boolean).join(", "),
    ]),
  );
}

export function TimeZoneScreen(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const own = deviceTimeZone();
  const chosen = useUser()?.timeZone;
  const places = useOnDemand("time zones", loadZones);
  const saving = useAction((timeZone: string) => updateProfile({ timeZone }).then(() => go.goBack()));
  const choices = unique([own, chosen ?? own, ...(places.data?.keys() ?? [])]).map((value) => ({
    value,
    title: zoneName(value),
    detail: value === own ? t("profile.thisDevice") : places.data?.get(value),
  }));
  return (
    <PickerScreen
      title={t("profile.timeZone")}
      about={t("profile.timeZoneText")}
      hint={t("profile.findZone")}
      query={places}
      choices={choices}
      chosen={chosen}
      onChoose={saving.mutate}
    />
  );
}
