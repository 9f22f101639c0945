import type { TitleRef } from "@/shared/contracts/common";
import type { Holdover, Opener } from "@/shared/contracts/predictions";

type Facts<T> = Omit<T, Exclude<keyof TitleRef, "id">>;

/** A slate without names and posters, which may still change after it is frozen. */
export type SlateFacts = { openers: Facts<Opener>[]; holdovers: Facts<Holdover>[] };

/** Every title that was picked or guessed, by id. */
export type Crowd = {
  players: number;
  picks: Record<number, number>;
  guesses: Record<number, { players: number; medianUsd: number }>;
};

/** The films that keep a final chart from scoring. */
export type HeldFilms = { missing: number[]; doubtful: number[] };
