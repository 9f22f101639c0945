import { parseAmount } from "./amounts";
import { isCalendarDate, isTimeZone } from "./calendar";
import { plainDigits, readNumber } from "./digits";

function whole(typed: string): number | undefined {
  const value = readNumber(plainDigits(typed));
  return value !== null && Number.isSafeInteger(value) ? value : undefined;
}

function percent(typed: string): number | undefined {
  const [, sign, figure = ""] = /^([-−+]?)\s*([\d.,]+)\s*%?$/.exec(plainDigits(typed)) ?? [];
  const size = /^\d+\.\d+$/.test(figure) ? Number(figure) : (readNumber(figure) ?? undefined);
  return size && sign && sign !== "+" ? -size : size;
}

/** "21:00", "9:00 PM" and "9pm" are all 21:00. A bare "9" could be either half of the day. */
function time(typed: string): string | undefined {
  const [, hour, minutes, half] = /^(\d\d?)(?:[:.]([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(plainDigits(typed)) ?? [];
  if (half ? Number(hour) < 1 || Number(hour) > 12 : !minutes || Number(hour) > 23) return undefined;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minutes ?? "00"}`;
}

/** How the back office's forms read what is typed. `undefined` is text that is not of that kind. */
export const TYPED_VALUES = {
  text: (typed) => typed,
  prose: (typed) => typed,
  list: (typed) => typed.split(/\s*,\s*/).filter(Boolean),
  whole,
  money: (typed) => whole(typed.replace(/^\$\s*/, "")) ?? parseAmount(typed).usd ?? undefined,
  percent,
  date: (typed) => (isCalendarDate(typed) ? typed : undefined),
  time,
  zone: (typed) => (isTimeZone(typed) ? typed : undefined),
  switch: (typed) => typed === "true",
} satisfies Record<string, (typed: string) => unknown>;
