import type { ReactElement } from "react";
import { Switch, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";

/** Only the picture of a switch. Its whole row is the control. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const { accent, quiet } = usePalette();
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch value={on} trackColor={{ true: accent, false: quiet }} thumbColor="white" />
    </View>
  );
}
