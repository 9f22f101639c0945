import type { GameSettings } from "@/shared/contracts/game-settings";
import { useRead } from "./use-api";
import { useLocale } from "./use-locale";

/** How the organiser has set up this game. Undefined until the server has first answered. */
export function useGameSettings(): GameSettings | undefined {
  return useRead("GET /settings", {}).data;
}

export function useGameName(): string {
  const { t } = useLocale();
  return useGameSettings()?.name ?? t("common.appName");
}
