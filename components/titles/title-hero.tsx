import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLargeText } from "@/hooks/use-large-text";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { genreName } from "@/lib/i18n/genres";
import { dotted } from "@/lib/i18n/phrases";
import type { Title } from "@/shared/contracts/catalog";
import type { TitleRef } from "@/shared/contracts/common";
import { Picture, placeholderColor, Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { BackButton } from "../ui/screen";
import { Text } from "../ui/text";
import { TitleActions } from "./title-actions";

/** Offline, the device may know no more of a followed show than its name and poster. */
export type KnownTitle = TitleRef & Partial<Title>;

export const TitleHero = memo(function TitleHero({ title }: { title: KnownTitle }): ReactElement {
  const { t, format } = useLocale();
  const { page } = usePalette();
  const go = useGo();
  // A show has few enough actions to fit beside its poster, which leaves more room for episodes.
  const actionsBeside = !useLargeText() && title.kind === "tv";
  return (
    <View className="-mx-4 gap-3 px-4 pt-3">
      <View className="absolute inset-x-0 top-0 h-44" style={{ backgroundColor: placeholderColor(title.id) }}>
        <Picture path={title.backdropPath ?? null} width={576} />
        <LinearGradient
          colors={[`${page}00`, `${page}D9`, page]}
          locations={[0.05, 0.48, 0.9]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="self-start">
        <BackButton />
      </View>
      <View className="flex-row items-end gap-3.5">
        <Press aria-label={t("title.viewPoster")} onPress={() => go.navigate("Poster", { id: title.id })}>
          <Poster title={title} width={84} />
        </Press>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title">
            {title.name}
          </Text>
          <Text variant="caption" tone="quiet">
            {dotted(
              title.year && format.plain(title.year),
              title.genres?.[0] && genreName(t, title.genres[0]),
              title.network,
              title.status && t(`tv.status.${title.status}`),
              title.kind === "movie" && title.runtime && t("time.runtime", { minutes: title.runtime }),
            )}
          </Text>
          {actionsBeside && (
            <View className="pt-2">
              <TitleActions title={title} />
            </View>
          )}
        </View>
      </View>
      {!actionsBeside && <TitleActions title={title} />}
    </View>
  );
});
