import { compile } from "html-to-text";
import type { Market } from "@/shared/contracts/catalog";
import type { TitleKind } from "@/shared/contracts/common";
import { isTimeZone } from "@/shared/rules/calendar";
import { plainDigits, readNumber } from "@/shared/rules/digits";
import { foldName } from "@/shared/rules/names";

/** Why a cell cannot be read. The caller adds the place and the value. */
export class BadValue extends Error {}

const MAX_USD = 1e12;
const MAX_COUNT = 99_999;
const NO_TEXT = /^(|tba|tbd|unaired|[-–—−]+)$/i;
const NO_FIGURE = /^\(?(n\/?[ac]|nan|new|null|none|unknown|[-–—])\)?$|^\$\s*-$/i;

/** A cell as trimmed text, or null where it says that there is no value. */
export function cellText(value: unknown): string | null {
  if (typeof value === "object" && value !== null)
    throw new BadValue("is a list or an object, where one value is needed");
  const content = String(value ?? "").trim();
  if (/[\0\p{Cs}]/u.test(content)) throw new BadValue("holds a broken character");
  return NO_TEXT.test(content) ? null : content;
}

/** Like `cellText`, for cells that cannot be a name, so that "N/A" or "None" means no value too. */
export function figureText(value: unknown): string | null {
  const content = cellText(value);
  if (content === null || NO_FIGURE.test(content)) return null;
  // 3.900E+03 has all its digits. 2.57E+07 may have lost some, so it stays unreadable.
  const [, decimals = "", exponent] = /^-?\d(?:\.(\d+))?e\+?(\d+)$/i.exec(content) ?? [];
  return decimals.length >= Number(exponent) ? String(Number(content)) : plainDigits(content).replace(/\s+/g, " ");
}

export function text(value: unknown): string | null {
  const content = cellText(value)
    ?.normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "");
  if (content && content.length > 500) throw new BadValue("is longer than 500 characters");
  return content || null;
}

/** A spreadsheet may save the key 101 as 101.0. */
export function key(value: unknown): string | null {
  return text(value)?.replace(/^(\d+)\.0$/, "$1") ?? null;
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
  ],
});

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

export function count(value: unknown): number | null {
  const figure = figureText(value);
  if (figure === null) return null;
  const number = typeof value === "number" ? value : readNumber(figure.replace(/^#|\.$/, "").replace(/’/g, "'"));
  if (number === null || !Number.isInteger(number) || number < 0 || number > MAX_COUNT)
    throw new BadValue("is not a whole number from 0 to 99,999");
  return number;
}

/** For ranks, weeks and totals, where feeds write 0 for "unknown". */
export function nonZero(read: (value: unknown) => number | null): (value: unknown) => number | null {
  return (value) => read(value) || null;
}

export function minutes(value: unknown): number | null {
  const [, hours, rest] = /^(?:(\d+) ?h\w* ?)?(?:(\d+) ?m\w*\.?)?$/i.exec(figureText(value) ?? "") ?? [];
  return hours || rest ? count(Number(hours ?? 0) * 60 + Number(rest ?? 0)) : count(value) || null;
}

export function year(value: unknown): number | null {
  const number = count(value) || null;
  if (number !== null && (number < 1850 || number > 2200)) throw new BadValue("is not a year");
  return number;
}

export function seasonNumber(value: unknown): number | null {
  const figure = figureText(value) ?? "";
  return /^specials?$/i.test(figure) ? 0 : count(figure.replace(/^(season|series|s) ?/i, ""));
}

export function episodeNumber(value: unknown): number | null {
  const figure = figureText(value) ?? "";
  return /^special$/i.test(figure) ? null : count(figure.replace(/^(episode|ep\.?|e) ?/i, ""));
}

export function percent(value: unknown): number | null {
  const figure = figureText(value);
  if (figure === null) return null;
  const [, sign, digits = ""] = /^([-−–(]|\+)? ?(.*?) ?%?\)?$/.exec(figure) ?? [];
  const size = /^\d+\.\d+$|^0,\d+$/.test(digits) ? Number(digits.replace(",", ".")) : readNumber(digits);
  if (size === null || !Number.isFinite(size)) throw new BadValue("is not a percentage");
  return sign && sign !== "+" ? 0 - size : size;
}

export function oneOf<T>(expected: string, spellings: [T, string][]): (value: unknown) => T | null {
  const meanings = new Map(
    spellings.flatMap(([meaning, words]) => words.split(" ").map((word) => [word, meaning] as const)),
  );
  return (value) => {
    const word = figureText(value);
    const meaning = word === null ? null : meanings.get(foldName(word));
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
export const isWide = yesOrNo("wide", "limited");
export const market = oneOf<Market>("US or WW", [
  ["US", "us usa domestic unitedstates"],
  ["WW", "ww world worldwide global"],
]);
export const titleKind = oneOf<TitleKind>("movie, tv or person", [
  ["movie", "movie film"],
  ["tv", "tv show series tvshow tvseries"],
  ["person", "person"],
]);

export function timeZone(value: unknown): string | null {
  const name = figureText(value);
  if (name && !isTimeZone(name)) throw new BadValue("is not an IANA time zone, such as America/New_York");
  return name;
}

export function image(value: unknown): string | null {
  const source = cellText(value);
  if (source && !/^(https?:\/\/|data:image\/)/i.test(source))
    throw new BadValue("is not an http, https or data: address");
  return source;
}
