import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
// Not ReanimatedSwipeable, which reports mixed worklet and plain callbacks under the phone presets.
import { GestureHandlerRootView, Swipeable } from "react-native-gesture-handler";
import { useLocale } from "@/hooks/use-locale";
import { Button } from "../ui/button";

export function SwipeRow({
  onEdit,
  onDelete,
  children,
}: {
  onEdit(): void;
  onDelete(): void;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  // The entry's own page has the same two actions as buttons, which is where a screen reader finds them.
  const actions = (_progress: unknown, _offset: unknown, { close }: Swipeable): ReactElement => (
    <View aria-hidden className="flex-row items-center gap-2 px-1">
      <Button kind="secondary" label={t("common.edit")} onPress={() => (close(), onEdit())} />
      <Button kind="danger" label={t("common.delete")} onPress={() => (close(), onDelete())} />
    </View>
  );
  return (
    <GestureHandlerRootView style={{}}>
      <Swipeable renderLeftActions={actions} renderRightActions={actions} overshootLeft={false} overshootRight={false}>
        <View className="bg-card">{children}</View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}
