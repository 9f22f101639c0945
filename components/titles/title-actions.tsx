import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { useWatchLater } from "@/hooks/use-synced";
import type { Title } from "@/shared/contracts/catalog";
import { ShareCardSheet } from "../diary/share-card";
import { AddToTierListSheet } from "../tiers/add-to-tier-list";
import { IconButton } from "../ui/button";
import { Chip } from "../ui/chip";
import { WhereToWatchSheet } from "./where-to-watch";

export function TitleActions({ title }: { title: Title }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const { gate } = usePremium();
  const { item, toggle, toggleMuted } = useWatchLater(title);
  const [sheet, setSheet] = useState<"offers" | "tiers" | "share" | null>(null);
  const onClose = (): void => setSheet(null);
  const isShow = title.kind === "tv";
  const listLabel = isShow
    ? t(item ? "tv.following" : "tv.follow")
    : t(item ? "title.inWatchLater" : "title.addToWatchLater");
  return (
    <View className="-mt-4 flex-row flex-wrap items-center gap-x-2">
      {title.kind !== "person" && (
        <>
          <Chip label={listLabel} icon={item && "check"} selected={item !== undefined} onPress={toggle} />
          {item && isShow && (
            <IconButton
              icon={item.muted ? "muted" : "bell"}
              label={t(item.muted ? "tv.unmute" : "tv.mute")}
              onPress={toggleMuted}
            />
          )}
          <Chip label={t("title.whereToWatch")} onPress={() => setSheet("offers")} />
          <Chip
            label={t("diary.log")}
            onPress={() => (user ? go.push("DiaryEntry", { titleId: title.id }) : go.navigate("SignIn"))}
          />
        </>
      )}
      <Chip label={t("tiers.addTo")} onPress={() => gate(() => setSheet("tiers"))} />
      {title.kind !== "person" && <Chip label={t("diary.shareCard")} onPress={() => setSheet("share")} />}
      {sheet === "offers" && <WhereToWatchSheet offers={title.offers} onClose={onClose} />}
      {sheet === "tiers" && <AddToTierListSheet title={title} onClose={onClose} />}
      {sheet === "share" && <ShareCardSheet title={title} onClose={onClose} />}
    </View>
  );
}
