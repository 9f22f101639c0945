import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { measure, type EdgeScroll } from "@/hooks/use-edge-scroll";
import { useLocale } from "@/hooks/use-locale";
import type { TitleRef } from "@/shared/contracts/common";
import { dropIndex, TIERS, type Tier, type Tiers } from "@/shared/rules/tiers";
import { cn } from "../ui/cn";
import { Text } from "../ui/text";
import { TierItem, type Lift, type Point } from "./tier-item";

type Props = {
  tiers: Tiers<TitleRef>;
  editable: boolean;
  scrolling: EdgeScroll;
  onMove(item: TitleRef, tier: Tier, index: number): void;
  onTap(item: TitleRef): void;
};

export function TierBoard({ tiers, editable, scrolling, onMove, onTap }: Props): ReactElement {
  const { t, mirrored } = useLocale();
  const [views] = useState(() => new Map<Tier | number, View>());
  const board = useRef<View>(null);
  const [raised, setRaised] = useState<Tier>();
  const register = (key: Tier | number) => (view: View | null) => void (view && views.set(key, view));

  function lift(tier: Tier, lifted: Lift): void {
    setRaised(tier);
    scrolling.start({ ...lifted, over: board.current });
  }

  async function drop(item: TitleRef, point: Point | null): Promise<void> {
    scrolling.stop();
    if (!point) return;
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
      <View ref={board} collapsable={false}>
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
                <TierItem
                  key={item.id}
                  item={item}
                  editable={editable}
                  register={register(item.id)}
                  onLift={(lifted) => lift(tier, lifted)}
                  onDrop={(point) => void drop(item, point)}
                  onTap={() => onTap(item)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </GestureHandlerRootView>
  );
}
