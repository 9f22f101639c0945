import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { guardedScreen } from "@/components/ui/error-boundary";

/** A link opens a screen over its tab's first one, which need not be drawn or fetched until the user goes back to it. */
function OnceSeen({ children }: { children: ReactElement }): ReactElement | null {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen ? children : null;
}

/** A navigator's `screenLayout`. */
export function screenFrame(screen: Parameters<typeof guardedScreen>[0]): ReactElement {
  return <OnceSeen>{guardedScreen(screen)}</OnceSeen>;
}
