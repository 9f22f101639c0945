import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { cn } from "./cn";

/** The base of every control: a role, a 44-point target and press feedback. */
export function Press({ className, role = "button", ...props }: PressableProps): ReactElement {
  return <Pressable role={role} className={cn("min-h-11 min-w-11 active:opacity-60", className)} {...props} />;
}
