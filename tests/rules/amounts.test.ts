import fc from "fast-check";
import { expect, test } from "vitest";
import { amountAsTyped, isAmount, parseAmount } from "@/shared/rules/amounts";
import { plainDigits } from "@/shared/rules/digits";

test.each([
  "40000000",
  "40,000,000",
  "$40M",
  "40m",
  "40 000 000",
  "40\u00a0000\u202f000",
  "40.000.000",
  "٤٠٬٠٠٠٬٠٠٠",
  "４０００００００",
  "4,00,00,000",
  "40 million",
  "40,0 Mio. $",
  "40 млн",
  "4000万",
  "٤٠م",
  "40,000,000.00",
  "40,000k",
])("%s is 40 million", (typed) => expect(parseAmount(typed)).toEqual({ usd: 40_000_000 }));

test.each([
  ["42.5m", 42_500_000],
  ["42,5m", 42_500_000],
  ["42.125m", 42_125_000],
  ["850k", 850_000],
  ["10000", 10_000],
  ["500m", 500_000_000],
  [".5m", 500_000],
])("%s is %i", (typed, usd) => expect(parseAmount(typed)).toEqual({ usd }));

test.each([
  ["40", 40_000_000],
  ["40.5", 40_500_000],
  ["9999", null],
  ["500000001", null],
  ["-5m", null],
  ["abc", null],
  ["400 mil", null],
  ["40,00,0", null],
  ["4e7", null],
  ["40m5", null],
  ["€40m", null],
])("%s is refused, offering %s", (typed, didYouMean) => expect(parseAmount(typed)).toEqual({ usd: null, didYouMean }));

test("text that is no amount is told apart from an amount that is out of range", () => {
  expect(["40 mil", "abc", "40m5", "40", "9999", "2bn"].filter(isAmount)).toEqual(["40", "9999", "2bn"]);
});

test("any amount reads back from any language's spelling, and from our own", () => {
  const locales = fc.constantFrom(
    "en",
    "de",
    "fr",
    "ru",
    "es",
    "pt",
    "tr",
    "hi",
    "ja",
    "de-CH",
    "ar-u-nu-arab",
    "hi-u-nu-deva",
    "fa",
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({ min: 1e4, max: 5e8 }),
        fc.integer({ min: 1, max: 5e4 }).map((n) => n * 1e4),
      ),
      locales,
      (usd, locale) => {
        expect(parseAmount(usd.toLocaleString(locale))).toEqual({ usd });
        expect(parseAmount(amountAsTyped(usd))).toEqual({ usd });
      },
    ),
  );
});

test("any text gives an amount in range, or none", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: fc.constantFrom(..."0159.,km$ -") })),
      (typed) => {
        const { usd } = parseAmount(typed);
        expect(usd === null || (Number.isInteger(usd) && usd >= 1e4 && usd <= 5e8)).toBe(true);
      },
    ),
  );
});

test("every decimal digit of the basic plane is read", () => {
  const digits = Array.from({ length: 0xffff }, (_, code) => String.fromCharCode(code)).filter((one) =>
    /\p{Nd}/u.test(one),
  );
  expect(plainDigits(digits.join(""))).toBe("0123456789".repeat(digits.length / 10));
});

test("an accepted amount has exactly the digits that were typed, on the scale of its unit", () => {
  const figures = fc.string({ unit: fc.constantFrom(..."000123459.,' "), minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(figures, fc.constantFrom("", "k", "m"), (figure, unit) => {
      const { usd } = parseAmount(figure + unit);
      const [digits, scale] = [figure.replace(/\D/g, ""), { "": 1, k: 1e3, m: 1e6 }[unit]];
      const decimals = /[.,](\d+) *$/.exec(figure)?.[1].length ?? 0;
      // Only a last group of three can be thousands.
      const readings = [Number(digits) / 10 ** decimals, ...(decimals === 3 ? [Number(digits)] : [])];
      expect([null, ...readings.map((reading) => Math.round(reading * scale))]).toContain(usd);
    }),
    { numRuns: 20_000 },
  );
});
