import { useDeferredValue, type ReactNode } from "react";

/** The end of a long screen, drawn just after its top has shown. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
