import type { ReactElement } from "react";
import { View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { steppedPosition } from "@/shared/rules/diary";
import { IconButton } from "../ui/button";

type Props = {
  name: string;
  among: { position: number }[];
  index: number;
  onMove(position: number): void;
  onRemove?(): void;
};

export function ReorderButtons({ name, among, index, onMove, onRemove }: Props): ReactElement {
  const { t } = useLocale();
  const move = (step: -1 | 1) => () =>
    onMove(
      steppedPosition(
        among.map(({ position }) => position),
        index,
        step,
      ),
    );
  return (
    <View className="flex-row gap-1">
      {index > 0 && <IconButton icon="moveUp" label={t("lists.moveUp", { name })} onPress={move(-1)} />}
      {index < among.length - 1 && (
        <IconButton icon="moveDown" label={t("lists.moveDown", { name })} onPress={move(1)} />
      )}
      {onRemove && <IconButton icon="close" label={t("leagues.removeMember", { name })} onPress={onRemove} />}
    </View>
  );
}
