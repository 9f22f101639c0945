import { addDays } from "./calendar";

export const PUZZLE_GUESSES = 6;
const FIRST_BLUR = 40;

type PuzzleResult = "playing" | "won" | "lost";
export type Streak = { current: number; best: number; lastPlayed: string | null };

/** Repeating a guess costs nothing, and guesses after the end are ignored. */
export function judge(guesses: number[], answer: number): { counted: number[]; result: PuzzleResult; blur: number } {
  const distinct = [...new Set(guesses)].slice(0, PUZZLE_GUESSES);
  if (distinct.includes(answer))
    return { counted: distinct.slice(0, distinct.indexOf(answer) + 1), result: "won", blur: 0 };
  const left = PUZZLE_GUESSES - distinct.length;
  return {
    counted: distinct,
    result: left ? "playing" : "lost",
    blur: Math.round((FIRST_BLUR * left) / PUZZLE_GUESSES),
  };
}

/** A play's id is its UTC date. A win adds to yesterday's run; a loss or a missed date ends it. */
export function streakOf(plays: { id: string; result: PuzzleResult }[], today: string): Streak {
  const streak: Streak = { current: 0, best: 0, lastPlayed: null };
  for (const { id: date, result } of plays
    .filter((play) => play.result !== "playing" && play.id <= today)
    .sort((a, b) => a.id.localeCompare(b.id))) {
    streak.current = result === "lost" ? 0 : streak.lastPlayed === addDays(date, -1) ? streak.current + 1 : 1;
    streak.best = Math.max(streak.best, streak.current);
    streak.lastPlayed = date;
  }
  return streak.lastPlayed && streak.lastPlayed >= addDays(today, -1) ? streak : { ...streak, current: 0 };
}
