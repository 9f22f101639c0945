import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useLocale } from "@/hooks/use-locale";
import { cn } from "@/components/ui/cn";
import type { TitleRef } from "@/shared/contracts/common";
import { dropIndex, TIERS, type Box, type Tier, type Tiers } from "@/shared/rules/tiers";
import { Poster } from "../ui/picture";
import { Text } from "../ui/text";

/** On a phone a plain drag scrolls the page, so an item is held for a moment first. */
const HOLD_MS = Platform.OS === "web" ? 0 : 150;

type Point = { x: number; y: number };
type ItemProps = {
  item: TitleRef;
  editable: boolean;
  register(view: View | null): void;
  onLift(): void;
  onDrop(point: Point): void;
  onTap(): void;
};

function measure(view: View | null | undefined): Promise<Box> {
  return new Promise((resolve) => view?.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height })));
}

function Item({ item, editable, register, onLift, onDrop, onTap }: ItemProps): ReactElement {
  const offset = useSharedValue<Point | null>(null);
  const lifted = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get()?.x ?? 0 },
      { translateY: offset.get()?.y ?? 0 },
      { scale: offset.get() ? 1.1 : 1 },
    ],
  }));
  const drag = Gesture.Pan()
    .enabled(editable)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(onLift)
    .onUpdate(({ translationX: x, translationY: y }) => offset.set({ x, y }))
    .onEnd(({ absoluteX: x, absoluteY: y }, completed) => completed && onDrop({ x, y }))
    .onFinalize(() => offset.set(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd((_event, completed) => completed && onTap());
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        ref={register}
        collapsable={false}
        accessible
        role="button"
        aria-label={item.name}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onTap}
        {...{ onKeyUp: ({ key }: { key: string }) => key === "Enter" && onTap() }}
      >
        <Animated.View style={lifted}>
          <Poster title={item} width={44} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

type Props = {
  tiers: Tiers<TitleRef>;
  editable: boolean;
  onMove(item: TitleRef, tier: Tier, index: number): void;
  onTap(item: TitleRef): void;
};

export function TierBoard({ tiers, editable, onMove, onTap }: Props): ReactElement {
  const { t, mirrored } = useLocale();
  const [views] = useState(() => new Map<Tier | number, View>());
  const [raised, setRaised] = useState<Tier>();
  const register = (key: Tier | number) => (view: View | null) => void (view && views.set(key, view));

  async function drop(item: TitleRef, point: Point): Promise<void> {
    const rows = await Promise.all(TIERS.map((tier) => measure(views.get(tier))));
    const tier = TIERS[rows.findIndex(({ y, height }) => point.y >= y && point.y <= y + height)];
    if (!tier) return;
    const others = await Promise.all(
      tiers[tier].filter(({ id }) => id !== item.id).map(({ id }) => measure(views.get(id))),
    );
    onMove(item, tier, dropIndex(others, point, mirrored));
  }

  return (
    <GestureHandlerRootView style={{}}>
      {TIERS.map((tier) => (
        <View
          key={tier}
          ref={register(tier)}
          collapsable={false}
          testID={`tier-${tier}`}
          className={cn("py-0.5", tier === raised ? "z-10" : "z-0", tier !== "unranked" && "flex-row")}
        >
          {tier === "unranked" ? (
            <Text variant="label" tone="quiet" className="py-1">
              {t("tiers.unranked")}
            </Text>
          ) : (
            <View className="me-1 w-10 justify-center rounded-thumb bg-accent/15">
              <Text variant="heading" tone="accent" align="center">
                {tier}
              </Text>
            </View>
          )}
          <View className="min-h-[74px] shrink grow flex-row flex-wrap gap-1 rounded-thumb border border-line bg-card p-[3px]">
            {tiers[tier].map((item) => (
              <Item
                key={item.id}
                item={item}
                editable={editable}
                register={register(item.id)}
                onLift={() => setRaised(tier)}
                onDrop={(point) => void drop(item, point)}
                onTap={() => onTap(item)}
              />
            ))}
          </View>
        </View>
      ))}
    </GestureHandlerRootView>
  );
}
