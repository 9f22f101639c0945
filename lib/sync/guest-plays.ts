import type { PuzzlePlay } from "@/shared/contracts/sync";
import { storedState } from "@/lib/device/stored";
import { adoptRecords } from "./engine";

export type Play = Pick<PuzzlePlay, "id" | "guesses" | "result">;

export const useGuestPlays = storedState<{ plays: Record<string, Play> }>("guest-plays", { plays: {} });

/** Stamped as older than anything, so that they fill the account's gaps. Only a finished one replaces a game, and only one still in play. */
export async function adoptGuestPlays(): Promise<void> {
  const records = Object.values(useGuestPlays.getState().plays).map((play) => ({
    ...play,
    deleted: false,
    updatedAt: new Date(0).toISOString(),
  }));
  if (records.length && (await adoptRecords("streak", records))) useGuestPlays.setState({ plays: {} });
}
