import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useOneTap } from "@/hooks/use-one-tap";
import { useWatchLater } from "@/hooks/use-synced";
import type { TitleRef } from "@/shared/contracts/common";
import { IconButton } from "../ui/button";
import { Icon, type IconName } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { useTitleSheet } from "./title-sheet";

function MainAction({ label, icon, onPress }: { label: string; icon?: IconName; onPress(): void }): ReactElement {
  return (
    <Press
      {...useOneTap(onPress)}
      className="flex-1 flex-row items-center justify-center gap-1.5 rounded-sheet bg-accent px-3 py-0.5"
    >
      {icon && <Icon name={icon} tone="on-accent" size={16} />}
      <Text variant="strong" tone="on-accent" align="center" className="shrink font-bold">
        {label}
      </Text>
    </Press>
  );
}

function ListAction({ title }: { title: TitleRef }): ReactElement {
  const { t } = useLocale();
  const { item, toggle, toggleStopped } = useWatchLater(title);
  if (item?.stopped) return <MainAction label={t("tv.resume")} onPress={toggleStopped} />;
  const label =
    title.kind === "tv"
      ? t(item ? "tv.following" : "tv.follow")
      : t(item ? "title.inWatchLater" : "title.addToWatchLater");
  return <MainAction label={label} icon={item && "check"} onPress={toggle} />;
}

/** One main action. The others are icons, or lie behind "more". */
export function TitleActions({ title }: { title: TitleRef }): ReactElement {
  const { t } = useLocale();
  const { sheet, open, log } = useTitleSheet(title);
  return (
    <View className="flex-row items-center gap-2">
      {title.kind === "person" ? (
        <MainAction label={t("tiers.addTo")} onPress={() => open("tiers")} />
      ) : (
        <>
          <ListAction title={title} />
          {title.kind === "movie" && <IconButton icon="diary" label={t("diary.log")} onPress={log} />}
          <IconButton icon="tv" label={t("title.whereToWatch")} onPress={() => open("offers")} />
          <IconButton icon="more" label={t("title.moreActions")} onPress={() => open("menu")} />
        </>
      )}
      {sheet}
    </View>
  );
}
