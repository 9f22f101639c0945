import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { genreName } from "@/lib/i18n/genres";

import { dotted } from "@/lib/i18n/phrases";
import type { Title } from "@/shared/contracts/catalog";

import { Picture, placeholderColor, Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { BackButton } from "../ui/screen";
import { Text } from "../ui/text";
import { TitleActions } from "./title-actions";

export function TitleHero({ title }: { title: Title }): ReactElement {
  const { t, format } = useLocale();
  const { page } = usePalette();
  const go = useGo();
  return (
    <View className="-mx-4 gap-6 px-4 pt-3">
      <View className="absolute inset-x-0 top-0 h-44" style={{ backgroundColor: placeholderColor(title.id) }}>
        <Picture path={title.backdropPath} width={576} />
        <LinearGradient
          colors={[`${page}00`, `${page}D9`, page]}
          locations={[0.1, 0.62, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="self-start">
        <BackButton />
      </View>
      <View className="flex-row items-end gap-3.5">
        <Press aria-label={t("title.viewPoster")} onPress={() => go.navigate("Poster", { id: title.id })}>
          <Poster title={title} width={76} />
        </Press>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title">
            {title.name}
          </Text>
          <Text variant="caption" tone="quiet">
            {dotted(
              title.year && format.plain(title.year),
              title.genres[0] && genreName(t, title.genres[0]),
              title.network,
              title.status && t(`tv.status.${title.status}`),
              title.kind === "movie" && title.runtime && t("time.runtime", { minutes: title.runtime }),
            )}
          </Text>
        </View>
      </View>
      <TitleActions title={title} />
    </View>
  );
}
