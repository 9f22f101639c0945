import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** For a control that means something else once pressed: it rests for a moment, so a double tap counts once. */
export function useOneTap(action: (() => void) | undefined): { disabled: boolean; onPress(): void } {
  const [resting, setResting] = useState(false);
  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  function onPress(): void {
    if (resting) return;
    setResting(true);
    action?.();
  }

  return { disabled: resting || !action, onPress };
}
