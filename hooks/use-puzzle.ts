import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "@/lib/api/client";
import { useGuestPlays, type Play } from "@/lib/sync/guest-plays";
import { setAnswer } from "@/lib/api/queries";
import { useSession } from "@/lib/device/session";
import { editRecords, useSynced } from "@/lib/sync/engine";
import type { Puzzle } from "@/shared/contracts/puzzle";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { streakOf, type Streak } from "@/shared/rules/puzzle";
import { useAction, useRead, useUser } from "./use-api";
import { useLiveSync } from "./use-synced";
import { useViewer } from "./use-time";

type Game = {
  query: UseQueryResult<Puzzle>;
  streak: Streak;
  guessing: boolean;
  guess(titleId: number): void;
  /** The other game on offer: today's, or yesterday's while it is unfinished. */
  other: { isToday: boolean; open(): void } | null;
};

export function usePuzzle(): Game {
  const user = useUser();
  const synced = useSynced((state) => state.streak);
  const guestPlays = useGuestPlays().plays;
  const plays: Play[] = user ? [...synced.values()] : Object.values(guestPlays);
  const today = utcDate(useViewer().now);
  const yesterday = addDays(today, -1);
  // A game in hand stays on screen past midnight.
  const [inHand, setInHand] = useState<string>();
  const date = inHand === yesterday ? yesterday : today;
  const playOn = (day: string): Play | undefined => plays.find(({ id }) => id === day);
  const guesses = playOn(date)?.guesses ?? [];
  useLiveSync("streak");

  const guessing = useAction(async (titleId: number) => {
    setInHand(date);
    const puzzle = await api("GET /puzzle/{date}", { params: { date }, query: { guesses: [...guesses, titleId] } });
    const play = { id: date, guesses: puzzle.guesses.map(({ id }) => id), result: puzzle.result };
    setAnswer("GET /puzzle/{date}", { params: { date }, query: { guesses: play.guesses } }, puzzle);
    if (useSession.getState().user) editRecords("streak", [{ ...play, deleted: false }]);
    else useGuestPlays.setState(({ plays: earlier }) => ({ plays: { ...earlier, [date]: play } }));
  });

  const otherDate = date === yesterday ? today : playOn(yesterday)?.result === "playing" && yesterday;
  return {
    query: useRead("GET /puzzle/{date}", { params: { date }, query: { guesses } }),
    streak: streakOf(plays, today),
    guessing: guessing.isPending,
    guess: guessing.mutate,
    other: otherDate ? { isToday: otherDate === today, open: () => setInHand(otherDate) } : null,
  };
}
