import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useLocale } from "@/hooks/use-locale";
import type { TitleRef } from "@/shared/contracts/common";
import { IconButton } from "../ui/button";
import { Poster } from "../ui/picture";

const [MOST_ZOOM, ZOOM_STEP, WIDEST] = [5, 1.5, 576];

export function ZoomablePoster({ title }: { title: TitleRef }): ReactElement {
  const { t } = useLocale();
  const window = useWindowDimensions();
  const width = Math.min(window.width, WIDEST, window.height / 1.5);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** The poster never leaves the screen: at its own size it stays in the middle. */
  function adjust(factor: number, dx: number, dy: number): void {
    "worklet";
    const { scale: before, x, y } = view.get();
    const scale = clamp(before * factor, 1, MOST_ZOOM);
    const slack = (width * (scale - 1)) / 2;
    view.set({ scale, x: clamp(x + dx, -slack, slack), y: clamp(y + dy, -1.5 * slack, 1.5 * slack) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      "worklet";
      adjust(scaleChange, 0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      "worklet";
      adjust(1, changeX, changeY);
    }),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: view.get().x }, { translateY: view.get().y }, { scale: view.get().scale }],
  }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          role="img"
          aria-label={title.name}
          collapsable={false}
          className="flex-1 items-center justify-center overflow-hidden"
        >
          <Animated.View testID="zoomed" style={placed}>
            <Poster title={title} width={width} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-12 flex-row gap-3 self-center">
        <IconButton icon="zoomOut" label={t("title.zoomOut")} onPress={() => adjust(1 / ZOOM_STEP, 0, 0)} />
        <IconButton icon="zoomIn" label={t("title.zoomIn")} onPress={() => adjust(ZOOM_STEP, 0, 0)} />
      </View>
    </GestureHandlerRootView>
  );
}
