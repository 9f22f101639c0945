import fs from "node:fs";
import { expect, test } from "vitest";
import { PALETTES } from "@/constants/theme";
import { genreName } from "@/lib/i18n/genres";
import en from "@/locales/en.json";
import { translatorFor } from "@/server/base/i18n";
import { formatFor } from "@/shared/format";

import { LANGUAGES } from "@/shared/rules/languages";
import { ACCENTS, TEXT_COLORS } from "@/shared/rules/theming";

const flatten = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).filter((one) => !one.includes("count")).sort();

test.each(LANGUAGES)("%s has every string, plural form and placeholder", (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expected = flatten(en)
    .filter(([key]) => !key.endsWith("_one"))
    .flatMap(([key, text]) =>
      (key.endsWith("_other") ? forms.map((form) => key.replace(/other$/, form)) : [key]).map((one) => [
        one,
        placeholders(text),
      ]),
    );
  const strings = flatten(JSON.parse(fs.readFileSync(`locales/${language}.json`, "utf8")));
  expect(Object.fromEntries(strings.map(([key, text]) => [key, placeholders(text)]))).toEqual(
    Object.fromEntries(expected),
  );
  // Only Arabic spells out none, one and two.
  const counted = strings.filter(([key]) =>
    (language === "ar" ? /_(few|many|other)$/ : /_(one|few|many|other)$/).test(key),
  );
  expect(counted.filter(([, text]) => !text.includes("{{count, n}}"))).toEqual([]);
});

test("Arabic has its own digits and plurals, and the Gregorian calendar", () => {
  expect(translatorFor("ar")("tv.episodes", { count: 8 })).toBe("٨ حلقات");
  expect(formatFor("ar").date("2027-01-08", "medium")).toBe("٨ يناير ٢٠٢٧");
  expect(formatFor("ar").usd(40_000_000)).toContain("٤٠٬٠٠٠٬٠٠٠");
});

test("common genres are translated however a feed spells them, and others stay as they are", () => {
  const genres = ["COMEDY", "Science-Fiction", "Sci-Fi", "Noir: $t(genres.war)", "constructor"];
  expect(genres.map((genre) => genreName(translatorFor("es"), genre))).toEqual([
    "Comedia",
    "Ciencia ficción",
    "Ciencia ficción",
    "Noir: $t(genres.war)",
    "constructor",
  ]);
});

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const palettes = Object.entries(PALETTES).flatMap(([scheme, base]) =>
  Object.entries(ACCENTS).flatMap(([accent, accents]) =>
    Object.entries(TEXT_COLORS).map(([text, texts]) => [
      `${scheme} ${accent} ${text}`,
      { ...base, accent: accents[scheme], text: texts[scheme] },
    ]),
  ),
);

test.each(palettes)("every %s text colour has a contrast of 4.8", (_name, palette) => {
  const pairs = ["text", "quiet", "accent", "up", "down", "note"].flatMap((ink) =>
    ["page", "card", "raised"].map((ground) => [ink, ground]),
  );
  for (const pair of [...pairs, ["on-accent", "accent"]]) {
    const [a, b] = pair.map((token) => luminance(palette[token]));
    expect(Math.max(a / b, b / a), pair.join(" on ")).toBeGreaterThanOrEqual(4.8);
  }
});
