import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { CardSlice } from "@/components/ui/card";
import { Input } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, ListScreen } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { updateProfile } from "@/lib/account";
import { deviceTimeZone } from "@/lib/clock";
import { zoneName } from "@/lib/phrases";
import { unique } from "@/shared/lists";
import { foldName } from "@/shared/rules/names";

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
  const chosen = useUser()?.timeZone;
  const [typed, setTyped] = useState("");
  const places = useQuery({
    queryKey: ["time zones"],
    queryFn: loadZones,
    staleTime: Infinity,
    meta: { saved: false },
  });
  const saving = useAction((timeZone: string) => updateProfile({ timeZone }).then(() => go.goBack()));
  const zones = unique([deviceTimeZone(), chosen ?? deviceTimeZone(), ...(places.data?.keys() ?? [])]).filter((zone) =>
    foldName(`${zone} ${places.data?.get(zone) ?? ""}`).includes(foldName(typed)),
  );
  return (
    <ListScreen
      data={zones}
      keyExtractor={(zone) => zone}
      renderItem={({ item: zone, index }) => (
        <CardSlice first={index === 0} last={index === zones.length - 1}>
          <Row
            title={zoneName(zone)}
            detail={zone === deviceTimeZone() ? t("profile.thisDevice") : places.data?.get(zone)}
            end={zone === chosen && <Icon name="check" tone="accent" />}
            onPress={() => saving.mutate(zone)}
          />
        </CardSlice>
      )}
      above={
        <>
          <Header back title={t("profile.timeZone")} />
          <Text variant="caption" tone="quiet">
            {t("profile.timeZoneText")}
          </Text>
          <Input
            label={t("profile.findZone")}
            placeholder={t("profile.findZone")}
            inputMode="search"
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      below={
        <Loaded query={places}>
          {() => zones.length === 0 && <EmptyState icon="search" title={t("search.none")} text={t("profile.noZone")} />}
        </Loaded>
      }
    />
  );
}
