import type { Puzzle } from "@/shared/contracts/puzzle";
import { addDays, utcDate } from "@/shared/rules/calendar";
import { judge, PUZZLE_GUESSES } from "@/shared/rules/puzzle";
import { remembered, type Context } from "@/server/base/context";
import { found, Refusal } from "@/server/base/errors";
import { imageOf } from "@/server/catalog/images/service";
import { digest, newSecret } from "@/server/base/secrets";
import { refsOf } from "@/server/catalog/titles/service";
import * as queries from "./queries";

const POSTER = { width: 360, height: 540 };
const POSTERS_TRIED = 5;
/** Every blur that a game can show, from no wrong guess to the last. */
const BLURS = Array.from(
  { length: PUZZLE_GUESSES + 1 },
  (_, wrong) =>
    judge(
      Array.from({ length: wrong }, (_, at) => at + 1),
      0,
    ).blur,
);

async function choosePuzzle(ctx: Context, date: string): Promise<void> {
  for (const { id, poster } of await queries.candidates(ctx.db, date, POSTERS_TRIED)) {
    const loads = poster && (await imageOf(ctx, poster, POSTER.width).catch(() => null));
    if (loads) return queries.savePuzzle(ctx.db, { date, titleId: id, poster, secret: newSecret() });
  }
}

/** Chosen when it is first asked for. Yesterday's is still open to a game that began before midnight. */
function puzzleOf(ctx: Context, date: string): Promise<queries.StoredPuzzle> {
  const today = utcDate(ctx.now());
  found(date === today || date === addDays(today, -1) ? date : null, "puzzle");
  return remembered(ctx, `puzzle ${date}`, async () => {
    if (date === today && !(await queries.findPuzzle(ctx.db, date))) await choosePuzzle(ctx, date);
    return found(await queries.findPuzzle(ctx.db, date), "puzzle");
  });
}

const imageKey = (puzzle: queries.StoredPuzzle, blur: number): string => digest(`${puzzle.secret} ${blur}`);

export async function playPuzzle(ctx: Context, date: string, guessIds: number[]): Promise<Puzzle> {
  const puzzle = await puzzleOf(ctx, date);
  const { counted, result, blur } = judge(guessIds, puzzle.titleId);
  const guesses = await refsOf(ctx, counted);
  if (guesses.length < counted.length) throw new Refusal("invalid", "guesses: each must be a title from search.");
  const [answer = null] = result === "playing" ? [] : await refsOf(ctx, [puzzle.titleId]);
  return { date, result, guesses, blur, imagePath: `/api/puzzle/${date}/images/${imageKey(puzzle, blur)}`, answer };
}

export async function puzzleImage(ctx: Context, date: string, key: string): Promise<Uint8Array> {
  const puzzle = await puzzleOf(ctx, date);
  const blur = found(
    BLURS.find((one) => imageKey(puzzle, one) === key),
    "image",
  );
  return remembered(ctx, `puzzle image ${key}`, async () => {
    const { default: sharp } = await import("sharp");
    // One size for every poster, so that its shape tells nothing.
    return sharp(await imageOf(ctx, puzzle.poster, POSTER.width))
      .resize(POSTER)
      .blur(blur || false)
      .webp()
      .toBuffer();
  });
}
