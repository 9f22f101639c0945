import { useState, type ReactElement } from "react";
import { PickerScreen } from "@/components/ui/picker-screen";
import { useCountryChoices } from "@/hooks/use-countries";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { usePremium } from "@/hooks/use-premium";
import type { ScreenProps } from "@/lib/device/navigation";
import { useTrendingRegion } from "@/lib/device/preferences";
import { matchingChoices } from "@/shared/rules/choices";

export function CountryScreen({ route }: ScreenProps<"Country">): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const countries = useCountryChoices();
  const { region: home, save } = usePreferences();
  const { gate } = usePremium();
  const picked = useTrendingRegion().region;
  const isHome = route.params.choosing !== "trending";
  const chosen = (!isHome && picked) || home;
  // As it was on arrival, so that no row moves when another is tapped.
  const [first] = useState(chosen);
  const all = countries.data ?? [];
  const ordered = [...all.filter(({ value }) => value === first), ...all.filter(({ value }) => value !== first)];

  function showTrending(region: string): void {
    useTrendingRegion.setState({ region: region === home ? null : region });
  }

  return (
    <PickerScreen
      title={t(isHome ? "profile.region" : "home.trending")}
      about={t(isHome ? "profile.regionText" : "home.trendingText")}
      hint={t("profile.findCountry")}
      typed={typed}
      onType={setTyped}
      query={countries}
      choices={matchingChoices(ordered, typed)}
      chosen={chosen}
      gate={isHome ? undefined : gate}
      onChoose={(region) => (isHome ? save({ region }) : showTrending(region))}
    />
  );
}
