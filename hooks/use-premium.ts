import { useClock } from "@/lib/api/clock";
import { isPremium } from "@/shared/rules/premium";
import { useUser } from "./use-api";
import { useGameSettings } from "./use-game-settings";
import { useGo } from "./use-go";

let lockedAction: (() => void) | undefined;

/** What the user was doing when a gate sent them to the Paywall, to be done once they have Premium. */
export function takeLockedAction(): (() => void) | undefined {
  const action = lockedAction;
  lockedAction = undefined;
  return action;
}

export function useHasPremium(): boolean {
  const until = useUser()?.premiumUntil;
  const hasOwn = useClock(({ now }) => isPremium(until, new Date(now)));
  return Boolean(useGameSettings()?.premiumForAll) || hasOwn;
}

/** The app's one Premium gate: `gate` runs the action for Premium, and opens the Paywall for everyone else. */
export function usePremium(): { premium: boolean; gate(action: () => void): void } {
  const go = useGo();
  const premium = useHasPremium();

  function gate(action: () => void): void {
    if (premium) return action();
    lockedAction = action;
    go.navigate("Paywall");
  }

  return { premium, gate };
}
