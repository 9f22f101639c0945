import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./cn";

/** Drawn, because the web's Switch holds an input that would be a second control within the row. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  return (
    <View className={cn("w-11 flex-row rounded-full p-0.5", on ? "justify-end bg-accent" : "bg-quiet")}>
      <View className="size-5 rounded-full bg-card" />
    </View>
  );
}
