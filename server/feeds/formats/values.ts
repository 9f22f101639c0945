import { stripVTControlCharacters } from "node:util";
import { compile } from "html-to-text";
import type { Market } from "@/shared/contracts/catalog";
import type { TitleKind } from "@/shared/contracts/common";
import { isTimeZone } from "@/shared/rules/calendar";
import { plainDigits, readNumber } from "@/shared/rules/digits";
import { foldWord } from "./words";

/** Why a cell cannot be read. The caller adds the place and the value. */
export class BadValue extends Error {
  readonly isUnclear: boolean = false;
}

/** The cell is of the right kind, but names no single value. That refuses a file even where a bad value would not. */
export class UnclearValue extends BadValue {
  override readonly isUnclear = true;
}

const MAX_USD = 1e12;
const MAX_COUNT = 99_999;
const MAX_TEXT = 500;
const TOO_LONG = `is longer than ${MAX_TEXT} characters`;
const NO_TEXT = /^(|tba|tbd|unaired|\\N|[-–—−]+)$/i;
const FOOTNOTES = /(?<=\w)( ?\[\w{1,3}\])+$/;
const NO_FIGURE = /^\(?(n\/?[ac]|nan|new|null|none|unknown|[-–—])\)?$|^\$\s*-$/i;

/** A cell as trimmed text, or null where it says that there is no value. */
function cellText(value: unknown): string | null {
  if (typeof value === "object" && value !== null)
    throw new BadValue("is a list or an object, where one value is needed");
  const content = String(value ?? "").trim();
  if (/[\0\ufffd\p{Cs}]/u.test(content))
    throw new BadValue("holds a broken character. Save the file in UTF-8, or name its --encoding");
  return NO_TEXT.test(content) ? null : content;
}

/** Like `cellText`, for cells that cannot be a name, so that "N/A" or "None" means no value too. */
export function figureText(value: unknown): string | null {
  const content = cellText(value);
  if (content === null || NO_FIGURE.test(content)) return null;
  if (content.length > MAX_TEXT) throw new BadValue(TOO_LONG);
  // 3.900E+03 has all its digits. 2.57E+07 may have lost some, so it stays unreadable.
  const [, decimals = "", exponent] = /^-?\d(?:\.(\d+))?e\+?(\d+)$/i.exec(content) ?? [];
  return decimals.length >= Number(exponent)
    ? String(Number(content))
    : plainDigits(content).replace(/\s+/g, " ").replace(FOOTNOTES, "");
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
  ],
});

/** Only what a page leaves around a name, since a name may hold "<" and "&" itself. */
const LEFTOVER_HTML = /<\/(a|b|i|em|strong|span)>|&(amp|nbsp|quot|apos|#\d+|#x[\da-f]+);/i;

export function text(value: unknown): string | null {
  const written = cellText(value);
  if (written === null) return null;
  if (written.length > 4 * MAX_TEXT) throw new BadValue(TOO_LONG);
  const content = stripVTControlCharacters(LEFTOVER_HTML.test(written) ? htmlToText(written) : written)
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
    .trim();
  if (content.length > MAX_TEXT) throw new BadValue(TOO_LONG);
  return content || null;
}

/** A spreadsheet may save the key 101 as 101.0. */
export function key(value: unknown): string | null {
  return text(value)?.replace(/^(\d+)\.0$/, "$1") ?? null;
}

/** An IMDb id, alone or in the address of its page. */
export function imdbId(value: unknown): string | null {
  const written = figureText(value);
  const id = written && /\b(tt|nm)\d{7,10}\b/.exec(written)?.[0];
  if (id === undefined) throw new BadValue("is not an id such as tt0111161");
  return id;
}

export function numericId(value: unknown): string | null {
  const id = key(figureText(value));
  if (id && !/^\d{1,12}$/.test(id)) throw new BadValue("is not a numeric id");
  return Number(id) ? String(Number(id)) : null;
}

export function prose(value: unknown): string | null {
  const content = cellText(value);
  if (content && content.length > 20_000) throw new BadValue("is longer than 20,000 characters");
  return (content && /<\/?[a-z][^>]*>|&#?\w+;/i.test(content) ? htmlToText(content).trim() : content) || null;
}

export function list(value: unknown): string[] | null {
  const items = Array.isArray(value)
    ? value
    : (cellText(value)?.split(/[;|]/.test(String(value)) ? /[;|]/ : ",") ?? []);
  const names = [...new Set(items.map(text))].filter((item) => item !== null);
  return names.length ? names : null;
}

export function money(value: unknown): number | null {
  const figure = figureText(value);
  if (figure === null) return null;
  const amount =
    typeof value === "number"
      ? value
      : readNumber(
          figure
            .replace(/us\$|usd|\$/gi, "")
            .replace(/’/g, "'")
            .trim(),
        );
  if (amount === null || amount < 0 || amount > MAX_USD) throw new BadValue("is not an amount in whole US dollars");
  if (amount < 1000 && !Number.isInteger(amount))
    throw new BadValue("looks like millions. Write the amount in whole dollars");
  return Math.round(amount);
}

function wholeNumber(value: unknown, most: number): number | null {
  const figure = figureText(value);
  if (figure === null) return null;
  const number = typeof value === "number" ? value : readNumber(figure.replace(/^#|\.$/, "").replace(/’/g, "'"));
  if (number === null || !Number.isInteger(number) || number < 0 || number > most)
    throw new BadValue(`is not a whole number from 0 to ${most.toLocaleString("en")}`);
  return number;
}

export const count = (value: unknown): number | null => wholeNumber(value, MAX_COUNT);
export const votes = (value: unknown): number | null => wholeNumber(value, 1e9);

/** For ranks, weeks and totals, where feeds write 0 for "unknown". */
export function nonZero(read: (value: unknown) => number | null): (value: unknown) => number | null {
  return (value) => read(value) || null;
}

export function minutes(value: unknown): number | null {
  const [, hours, rest] = /^(?:(\d+) ?h\w* ?)?(?:(\d+) ?m\w*\.?)?$/i.exec(figureText(value) ?? "") ?? [];
  return hours || rest ? count(Number(hours ?? 0) * 60 + Number(rest ?? 0)) : count(value) || null;
}

export function year(value: unknown): number | null {
  // A show's run, "2018–2022", starts in its year.
  const number = count(figureText(value)?.replace(/^(\d{4}) ?[-–] ?(\d{4}|present)?$/i, "$1")) || null;
  if (number !== null && (number < 1850 || number > 2200)) throw new BadValue("is not a year");
  return number;
}

/** "s01e02", "S1 E2" or "1x02". */
const EPISODE_CODE = /^(?:s(?:eason)? ?(\d{1,4})[ .,:_-]*e(?:p|pisode)?\.? ?|(\d{1,2}|20\d\d) ?[x×] ?)(\d{1,4})$/i;

export const isEpisodeCode = (value: unknown): boolean => typeof value === "string" && EPISODE_CODE.test(value);

export function seasonNumber(value: unknown): number | null {
  const figure = (figureText(value) ?? "").replace(EPISODE_CODE, "$1$2");
  return /^specials?$/i.test(figure) ? 0 : count(figure.replace(/^(season|series|s) ?/i, ""));
}

export function episodeNumber(value: unknown): number | null {
  const figure = (figureText(value) ?? "").replace(EPISODE_CODE, "$3");
  return /^special$/i.test(figure) ? null : count(figure.replace(/^(episode|ep\.?|e) ?/i, ""));
}

export function percent(value: unknown): number | null {
  const figure = figureText(value);
  if (figure === null) return null;
  const [, before = "", digits = "", after = ""] = /^([-−–(+▲▼ ]*)(.*?)([-%) ]*)$/.exec(figure) ?? [];
  const size = /^\d+\.\d+$|^0,\d+$/.test(digits) ? Number(digits.replace(",", ".")) : readNumber(digits);
  if (size === null || !Number.isFinite(size)) throw new BadValue("is not a percentage");
  const isFall = /[-−–(▼]/.test(before + after) && !before.includes("+");
  return isFall ? 0 - size : size;
}

export function change(value: unknown): number | null {
  const size = percent(value);
  if (size !== null && size < -100) throw new BadValue("is a fall of more than 100%");
  return size;
}

export function oneOf<T>(expected: string, spellings: [T, string][]): (value: unknown) => T | null {
  const meanings = new Map(
    spellings.flatMap(([meaning, words]) => words.split(" ").map((word) => [word, meaning] as const)),
  );
  return (value) => {
    const word = figureText(value);
    const meaning = word === null ? null : meanings.get(foldWord(word));
    if (meaning === undefined) throw new BadValue(`is not ${expected}`);
    return meaning;
  };
}

export function yesOrNo(yes = "", no = ""): (value: unknown) => boolean | null {
  return oneOf("yes or no", [
    [true, `true yes y t 1 x wahr vrai ja oui si ${yes}`.trim()],
    [false, `false no n f 0 falsch faux nein non ${no}`.trim()],
  ]);
}

export const isFinal = yesOrNo("final actual actuals", "estimate estimates estimated");
export const isEstimate = yesOrNo("estimate estimates estimated", "final actual actuals");
export const isWide = yesOrNo("wide expandswide nationwide", "limited");
export const market = oneOf<Market>("US or WW", [
  ["US", "us usa domestic unitedstates"],
  ["WW", "ww world worldwide global"],
]);
export const titleKind = oneOf<TitleKind>("movie, tv or person", [
  ["movie", "movie film short tvmovie"],
  ["tv", "tv show series tvshow tvseries miniseries tvminiseries"],
  ["person", "person"],
]);

export function timeZone(value: unknown): string | null {
  const name = figureText(value);
  if (name && !isTimeZone(name)) throw new BadValue("is not an IANA time zone, such as America/New_York");
  return name;
}

export function image(value: unknown): string | null {
  const source = cellText(value);
  if (source?.startsWith("/"))
    throw new BadValue("is only a path. Give the address that it is under, with --image-base");
  if (source && !/^(https?:\/\/|data:image\/)/i.test(source))
    throw new BadValue("is not an http, https or data: address");
  return source;
}

/** A reader for text that `convert` must recognise. */
export function recognised<T>(
  expected: string,
  convert: (text: string) => T | undefined | false,
): (value: unknown) => T | null {
  return (value) => {
    const written = cellText(value);
    const meaning = written === null ? null : convert(written);
    if (meaning === undefined || meaning === false) throw new BadValue(`is not ${expected}`);
    return meaning;
  };
}
