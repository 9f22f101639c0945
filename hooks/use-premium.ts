import { isPremium } from "@/shared/rules/premium";
import { useUser } from "./use-api";
import { useGo } from "./use-go";
import { useViewer } from "./use-time";

/** The app's one Premium gate: `gate` runs the action for Premium, and opens the Paywall for everyone else. */
export function usePremium(): { premium: boolean; gate(action: () => void): void } {
  const go = useGo();
  const premium = isPremium(useUser()?.premiumUntil, useViewer().now);
  return { premium, gate: (action) => (premium ? action() : go.navigate("Paywall")) };
}
