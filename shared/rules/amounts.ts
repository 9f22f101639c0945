import { plainDigits, readNumber } from "./digits";

export const MIN_GUESS_USD = 10_000;
export const MAX_GUESS_USD = 500_000_000;

type TypedAmount = { usd: number } | { usd: null; didYouMean: number | null };

const UNITS: [RegExp, number][] = [
  [/^(k|thousand|ألف|الف)$/, 1e3],
  [/^(万|만)$/, 1e4],
  // Not "mil", which is a thousand in Spanish and Portuguese.
  [/^(m|mm|mn|mi|mio\.?|mln|million|млн|م|مليون)$/, 1e6],
  [/^(億|亿|억)$/, 1e8],
  [/^(b|bn|billion)$/, 1e9],
];

function withinRange(usd: number): number | null {
  const whole = Math.round(usd);
  return whole >= MIN_GUESS_USD && whole <= MAX_GUESS_USD ? whole : null;
}

/** Before a unit a lone mark is a decimal one, in any language, except in "1,500k". */
function readScaled(figure: string, scale: number): number | null {
  const isDecimal = /^\d*[.,]\d+$/.test(figure) && !(scale === 1e3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure));
  return isDecimal ? Number(figure.replace(",", ".")) : readNumber(figure);
}

function readAmount(typed: string): { usd: number; hasUnit: boolean } | null {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/us\$|usd|\$/g, "")
    .replace(/[٬،]/g, ",")
    .replace(/٫/g, ".")
    .replace(/’/g, "'")
    .replace(/\s+/g, " ")
    .trim();
  const [, figure = "", unit] = /^([\d.,' ]*\d) ?(\D*)$/.exec(text) ?? [];
  const scale = unit ? UNITS.find(([spelling]) => spelling.test(unit))?.[1] : 1;
  const value = !scale ? null : unit ? readScaled(figure, scale) : readNumber(figure);
  return value === null || !scale ? null : { usd: value * scale, hasUnit: Boolean(unit) };
}

/** Whether the text is written as an amount at all, whatever its size. */
export function isAmount(typed: string): boolean {
  return readAmount(typed) !== null;
}

/** Reads an opening gross as a player types it: 40m, $40M, 40,000,000, 40.000.000, 42,5m or ٤٠٬٠٠٠٬٠٠٠. */
export function parseAmount(typed: string): TypedAmount {
  const amount = readAmount(typed);
  if (!amount) return { usd: null, didYouMean: null };
  const usd = withinRange(amount.usd);
  return usd === null ? { usd, didYouMean: amount.hasUnit ? null : withinRange(amount.usd * 1e6) } : { usd };
}

/** The shortest text that `parseAmount` reads back exactly. */
export function amountAsTyped(usd: number): string {
  if (usd >= 1e6 && usd % 1e4 === 0) return `${usd / 1e6}m`;
  return usd < 1e6 && usd % 1e3 === 0 ? `${usd / 1e3}k` : String(usd);
}
