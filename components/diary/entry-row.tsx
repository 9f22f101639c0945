import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { deleteWithUndo } from "@/lib/sync/lists";
import { dotted } from "@/lib/i18n/phrases";
import type { DiaryEntry } from "@/shared/contracts/sync";
import { Poster } from "../ui/picture";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { useGestures } from "../use-gestures";
import { Stars } from "./stars";

export function DiaryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const SwipeRow = useGestures().data?.SwipeRow;
  const edit = (): void => go.push("DiaryEntry", { titleId: entry.title.id, entryId: entry.id });
  const row = (
    <View testID="diary-entry">
      <Row
        title={entry.title.name}
        detail={dotted(format.date(entry.watchedOn, "medium"), entry.rewatch && t("diary.rewatch"))}
        start={<Poster title={entry.title} width={38} />}
        onPress={edit}
      >
        {entry.rating !== null && <Stars rating={entry.rating} size={14} />}
        {entry.note !== "" && (
          <Text variant="caption" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
      </Row>
    </View>
  );
  return SwipeRow ? (
    <SwipeRow onEdit={edit} onDelete={() => deleteWithUndo("diary", entry)}>
      {row}
    </SwipeRow>
  ) : (
    row
  );
}
