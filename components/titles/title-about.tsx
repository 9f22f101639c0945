import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/phrases";
import type { Title } from "@/shared/contracts/catalog";
import { Tile } from "../ui/figures";
import { SectionHeader } from "../ui/section-header";
import { Notice } from "../ui/states";
import { Text } from "../ui/text";

export function TitleAbout({
  title: { kind, overview, cast, openingUsd, domesticUsd, releaseDate, theaters },
}: {
  title: Title;
}): ReactElement {
  const { t, format } = useLocale();
  return (
    <>
      {(openingUsd ?? domesticUsd) !== null && (
        <View className="flex-row gap-2.5">
          {openingUsd !== null && (
            <Tile tone="accent" figure={format.usdShort(openingUsd)} caption={t("title.opening")} />
          )}
          {domesticUsd !== null && (
            <Tile tone="note" figure={format.usdShort(domesticUsd)} caption={t("title.domestic")} />
          )}
        </View>
      )}
      {kind === "movie" && releaseDate && (
        <Notice
          icon="calendar"
          text={dotted(
            t("title.usRelease", { date: format.date(releaseDate, "medium") }),
            theaters && t("play.theaters", { count: theaters }),
          )}
        />
      )}
      {overview && (
        <>
          <SectionHeader title={t("title.about")} />
          <Text>{overview}</Text>
        </>
      )}
      {cast.length > 0 && (
        <>
          <SectionHeader title={t("title.cast")} />
          <Text tone="quiet">{dotted(...cast)}</Text>
        </>
      )}
    </>
  );
}
