import type { ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useCountries } from "@/hooks/use-countries";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { usePremium } from "@/hooks/use-premium";
import { useTrendingRegion } from "@/lib/device/preferences";
import { CardList } from "../ui/card";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { Loaded, Notice } from "../ui/states";
import { TitleRail } from "./title-rail";

function Trending(): ReactElement | null {
  const { t } = useLocale();
  const go = useGo();
  const { premium, gate } = usePremium();
  const home = usePreferences().region;
  const picked = useTrendingRegion().region;
  const region = (premium && picked) || home;
  const query = useRead("GET /trending", { query: { region } });
  const { nameOf } = useCountries();
  // Premium keeps the chip, since another country may have something.
  if (query.data?.titles.length === 0 && !premium) return null;
  return (
    <>
      <View className="-my-1 flex-row items-center justify-between gap-3">
        <SectionHeader title={t("home.trending")} />
        <Chip
          icon="globe"
          label={nameOf(region)}
          onPress={() => gate(() => go.push("Country", { choosing: "trending" }))}
        />
      </View>
      <Loaded query={query} rows={2}>
        {({ titles }) =>
          titles.length ? <TitleRail titles={titles} /> : <Notice icon="globe" text={t("home.nothingTrending")} />
        }
      </Loaded>
    </>
  );
}

export function Discovery(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { premium } = usePremium();
  const recommended = useRead("GET /recommendations", {}, { enabled: premium });
  return (
    <>
      <CardList>
        <Row
          title={t("tonight.title")}
          detail={t("tonight.about")}
          start={<Icon name="moon" tone="accent" size={24} />}
          onPress={() => go.push("Tonight")}
        />
        <Row
          title={t("theaters.title")}
          start={<Icon name="pin" tone="accent" size={24} />}
          onPress={() => go.push("Theaters")}
        />
      </CardList>
      <TitleRail heading={t("home.forYou")} titles={(premium && recommended.data?.titles) || []} />
      <Trending />
      <Loaded query={useRead("GET /lists", {})} rows={2}>
        {(lists) =>
          (["nowPlaying", "popular", "topRated", "upcoming"] as const).map((list) => (
            <TitleRail key={list} heading={t(`home.${list}`)} titles={lists[list]} />
          ))
        }
      </Loaded>
    </>
  );
}
