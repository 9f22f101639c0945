import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { useSynced } from "@/lib/sync/engine";
import type { TitleRef } from "@/shared/contracts/common";
import type { DiaryEntry } from "@/shared/contracts/sync";
import { Poster } from "../ui/picture";
import { Shareable } from "../ui/share-sheet";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { Stars } from "./stars";

const EXCERPT_LENGTH = 160;

type Props = { title: TitleRef; entry?: Pick<DiaryEntry, "rating" | "note"> };

/** Without an entry, the card shows the title's latest one, if there is any. */
export function ShareCard({ title, entry }: Props): ReactElement {
  const diary = useSynced((synced) => synced.diary);
  const { rating, note = "" } =
    entry ??
    [...diary.values()]
      .filter((one) => one.title.id === title.id)
      .sort((a, b) => b.watchedOn.localeCompare(a.watchedOn))[0] ??
    {};
  const letters = [...note];
  return (
    <Shareable>
      <View className="flex-row items-center gap-4">
        <Poster title={title} width={120} />
        <View className="flex-1 gap-2">
          <Text variant="heading">{title.name}</Text>
          {rating ? <Stars rating={rating} size={22} /> : null}
          {note ? (
            <Text variant="caption">
              {letters.length > EXCERPT_LENGTH ? `${letters.slice(0, EXCERPT_LENGTH).join("")}…` : note}
            </Text>
          ) : null}
        </View>
      </View>
    </Shareable>
  );
}

export function ShareCardSheet({ onClose, ...card }: Props & { onClose(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={t("diary.shareCard")} onClose={onClose}>
      <ShareCard {...card} />
    </Sheet>
  );
}
