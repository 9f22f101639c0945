import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "../ui/cn";

const SHAPES = {
  you: "-ms-2 size-4 rounded-full bg-accent",
  crowd: "-ms-2 size-4 rounded-full bg-quiet",
  house: "-ms-2 size-4 rotate-45 rounded bg-note",
};

/** A guess on a track, `share` of the way along it. One beyond the track waits at its end. */
export function Marker({ share, whose }: { share: number; whose: keyof typeof SHAPES }): ReactElement {
  return (
    <View className="absolute inset-x-0 flex-row">
      <View style={{ width: `${100 * Math.min(1, Math.max(0, share))}%` }} />
      <View testID={`marker-${whose}`} className={cn("border-2 border-card", SHAPES[whose])} />
    </View>
  );
}
