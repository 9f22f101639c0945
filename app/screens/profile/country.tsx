import type { ReactElement } from "react";
import { PickerScreen } from "@/components/ui/picker-screen";
import { useAction } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { usePremium } from "@/hooks/use-premium";
import type { ScreenProps } from "@/lib/device/navigation";
import { useTrendingRegion } from "@/lib/device/preferences";

export function CountryScreen({ route, navigation }: ScreenProps<"Country">): ReactElement {
  const { t } = useLocale();
  const { query, names } = useCountries();
  const { region: home, save } = usePreferences();
  const { gate } = usePremium();
  const picked = useTrendingRegion().region;
  const isHome = route.params.choosing !== "trending";
  const saving = useAction((region: string) => save({ region }).then(() => navigation.goBack()));

  function showTrending(region: string): void {
    useTrendingRegion.setState({ region: region === home ? null : region });
    navigation.goBack();
  }

  return (
    <PickerScreen
      title={t(isHome ? "profile.region" : "home.trending")}
      about={t(isHome ? "profile.regionText" : "home.trendingText")}
      hint={t("profile.findCountry")}
      query={query}
      choices={[...(names ?? [])].map(([value, title]) => ({ value, title }))}
      chosen={(!isHome && picked) || home}
      onChoose={(region) => (isHome ? saving.mutate(region) : gate(() => showTrending(region)))}
    />
  );
}
