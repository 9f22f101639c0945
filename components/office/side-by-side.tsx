import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useRoomy } from "@/hooks/use-office";
import { cn } from "../ui/cn";

/** Columns on a wide browser, and one above the other on a phone. */
export function SideBySide({ children, firstIsWider }: { children: ReactNode; firstIsWider?: boolean }): ReactElement {
  const roomy = useRoomy();
  return (
    <View className={cn(roomy ? "flex-row items-start gap-5" : "gap-3")}>
      {Children.toArray(children).map((child, at) => (
        <View
          key={(child as ReactElement).key}
          className="gap-3"
          style={roomy && { flex: firstIsWider && !at ? 2 : 1 }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
