import english from "i18n-iso-countries/langs/en.json";
import { expect, test } from "vitest";
import { matchingChoices } from "@/shared/rules/choices";

const countries = Object.entries(english.countries).map(([value, names]) => {
  const [title, ...aliases] = [names].flat();
  return { value, title, aliases };
});

test.each([
  ["USA", "US"],
  ["u.s.", "US"],
  ["UK", "GB"],
  ["britain", "GB"],
  ["ukr", "UA"],
  ["india", "IN"],
  ["guinea", "GN"],
  ["reunion", "RE"],
  ["zealand", "NZ"],
])("%s finds %s first", (typed, code) => expect(matchingChoices(countries, typed)[0].value).toBe(code));

test("every country is found first by its code", () => {
  for (const { value } of countries) expect(matchingChoices(countries, value)[0].value).toBe(value);
});
