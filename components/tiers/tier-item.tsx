import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import type { TitleRef } from "@/shared/contracts/common";
import { Poster } from "../ui/picture";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

/** On a phone a plain drag scrolls the page, so an item is held for a moment first. */
const HOLD_MS = Platform.OS === "web" ? 0 : 150;
const WIDTH = 44;

export type Point = { x: number; y: number };
export type Lift = { pointerY(): number; onScrolled(distance: number): void };

type Props = {
  item: TitleRef;
  editable: boolean;
  register(view: View | null): void;
  onLift(lift: Lift): void;
  /** With no point, the drag was cancelled. */
  onDrop(point: Point | null): void;
  onTap(): void;
};

export function TierItem({ item, editable, register, onLift, onDrop, onTap }: Props): ReactElement {
  const offset = useSharedValue<Point | null>(null);
  const scrolled = useSharedValue(0);
  const pointerY = useSharedValue(0);
  // A browser follows a mouse's drag with a click.
  const wasDragged = useSharedValue(false);
  const lifted = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get()?.x ?? 0 },
      { translateY: (offset.get()?.y ?? 0) + scrolled.get() },
      { scale: offset.get() ? 1.1 : 1 },
    ],
  }));
  // A read-only item stays where it is, but its drag must not pass for a tap either.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ absoluteY }) => {
      wasDragged.set(true);
      pointerY.set(absoluteY);
      if (editable) onLift({ pointerY: () => pointerY.get(), onScrolled: (distance) => scrolled.set(distance) });
    })
    .onUpdate(({ translationX: x, translationY: y, absoluteY }) => {
      if (editable) offset.set({ x, y });
      pointerY.set(absoluteY);
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, completed) => onDrop(completed && editable ? { x, y } : null))
    .onFinalize(() => {
      offset.set(null);
      scrolled.set(0);
      setTimeout(() => wasDragged.set(false));
    });
  // A face, or a placeholder's initial, does not say who or what it is.
  const needsName = item.kind === "person" || !item.posterPath;
  const hasLongWord = /\S{10}/.test(item.name);
  return (
    <GestureDetector gesture={drag}>
      <View ref={register} collapsable={false}>
        {/* A press, since a tap gesture ends before a phone's browser clicks, and that click would land on the sheet. */}
        <Press aria-label={item.name} onPress={() => !wasDragged.get() && onTap()}>
          {/* The image takes no pointer, or a browser would start its own drag of it. */}
          <Animated.View style={lifted}>
            <View pointerEvents="none" className="items-center">
              <Poster title={item} width={WIDTH} />
              {needsName && (
                <Text
                  variant="label"
                  align="center"
                  numberOfLines={3}
                  className={`font-normal ${hasLongWord ? "max-w-[7rem]" : "w-[4.5rem]"}`}
                >
                  {item.name}
                </Text>
              )}
            </View>
          </Animated.View>
        </Press>
      </View>
    </GestureDetector>
  );
}
