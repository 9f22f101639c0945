import { addDays, HOUR_MS } from "./rules/calendar";
import { knownZone } from "./rules/known-zone";
import { formatLocale } from "./rules/languages";

const DATE_STYLES = {
  short: { month: "short", day: "numeric" },
  day: { weekday: "short", month: "short", day: "numeric" },
  medium: { month: "short", day: "numeric", year: "numeric" },
  weekday: { weekday: "short" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A 12-hour or a 24-hour clock. */
export type HourCycle = "h12" | "h23";

export type Format = {
  number(value: number): string;
  /** Without thousands separators, for years and episode numbers. */
  plain(value: number): string;
  usd(value: number): string;
  usdShort(value: number): string;
  /** To two digits: $19M, $2.6M. */
  usdRough(value: number): string;
  price(value: number): string;
  /** 0.275 is 27.5%. */
  percent(share: number, decimals?: number): string;
  date(date: string, style: keyof typeof DATE_STYLES): string;
  weekend(friday: string, withYear?: boolean): string;
  time(instant: string, timeZone: string): string;
};

// Intl formatters are slow to build, and a list asks for the same few over and over.
function cached<T>(store: Map<string, T>, key: string, make: () => T): T {
  if (!store.has(key)) store.set(key, make());
  return store.get(key) as T;
}

const hourCycles = new Map<string, HourCycle>();

/** The usual clock of a locale, or of the device's. It reads the formatted text, since Hermes does not always say which it chose. */
export function hourCycleOf(locale?: string): HourCycle {
  return cached(hourCycles, locale ?? "", () => {
    const hours = new Intl.DateTimeFormat(locale, { hour: "numeric", numberingSystem: "latn", timeZone: "UTC" });
    return hours.format(13 * HOUR_MS).includes("13") ? "h23" : "h12";
  });
}

function createFormat(locale: string, hourCycle: HourCycle): Format {
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numbers = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    cached(numberFormats, JSON.stringify(options), () => new Intl.NumberFormat(locale, options));
  const dates = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    cached(dateFormats, JSON.stringify(options), () => new Intl.DateTimeFormat(locale, options));
  // Right-to-left text would turn "US$" into "$US".
  const money = (value: number, options: Intl.NumberFormatOptions): string =>
    numbers({ style: "currency", currency: "USD", ...options })
      .format(value)
      .replace("US$", "$");
  const digits = Array.from({ length: 10 }, (_, digit) => numbers({}).format(digit));
  // On iOS, Hermes ignores the locale's digits in dates.
  const ownDigits = (text: string): string => text.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);
  const tenths = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  const whole = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const clock = { hour: hourCycle === "h12" ? "numeric" : "2-digit", minute: "2-digit", hourCycle } as const;

  return {
    number: (value) => numbers({}).format(value),
    plain: (value) => numbers({ useGrouping: false }).format(value),
    usd: (value) => money(value, whole),
    price: (value) => money(value, {}),
    usdShort: (value) => money(value, { notation: "compact", ...(value < 1e6 ? whole : tenths) }),
    usdRough: (value) => money(value, { notation: "compact", maximumSignificantDigits: 2 }),
    percent: (share, decimals = 0) => numbers({ style: "percent", maximumFractionDigits: decimals }).format(share),
    date: (date, style) => ownDigits(dates({ ...DATE_STYLES[style], timeZone: "UTC" }).format(new Date(date))),
    weekend(friday, withYear) {
      const format = dates({ ...DATE_STYLES[withYear ? "medium" : "short"], timeZone: "UTC" });
      const [from, to] = [new Date(friday), new Date(addDays(friday, 2))];
      // Hermes has no formatRange.
      const range = format.formatRange?.(from, to) ?? `${format.format(from)} – ${format.format(to)}`;
      return ownDigits(range).replace(/(\d)\s–\s(\d)/, "$1–$2");
    },
    time: (instant, timeZone) =>
      ownDigits(dates({ ...clock, timeZone: knownZone(timeZone) }).format(new Date(instant))),
  };
}

const formats = new Map<string, Format>();

export function formatFor(language: string, hourCycle: HourCycle = "h23"): Format {
  return cached(formats, `${language} ${hourCycle}`, () => createFormat(formatLocale(language), hourCycle));
}
