import fc from "fast-check";
import { expect, test } from "vitest";
import { indexedWords, termOf } from "@/server/catalog/search/words";
import { mainWords, readName, titleKey } from "@/shared/rules/title-names";

test.each([
  ["The Night Ward", "Night Ward", "The Night Ward (2024)", "Night Ward, The", "NIGHT-WARD"],
  ["Glass Harbor II", "Glass Harbor 2", "Glass Harbor: Part Two", "Glass Harbor Ⅱ", "Glass Harbor, Vol. 2"],
  [
    "Jaws",
    "Jaws (Re-release)",
    "Jaws 2025 Re-release",
    "Jaws2025 Re-release",
    "Jaws50th Anniversary",
    "Jaws: 50th Anniversary",
    "Jaws (1975) (4K Restoration)",
  ],
  ["Fast & Furious", "Fast and Furious"],
  ["L.I.E.", "Lie"],
  ["12 Angry Men", "Twelve Angry Men"],
])("%s is one name with its other spellings", (...names) => {
  expect(new Set(names.map(titleKey)).size).toBe(1);
});

test.each([
  ["Nine", "9"],
  ["X", "10"],
  ["A.I.", "I"],
  ["Them", "M"],
  ["Glass Harbor", "Glass Harbor II"],
  ["Wonder Woman 1984", "Wonder Woman"],
  ["The 40th Anniversary", "The 50th Anniversary"],
])("%s is not %s", (one, other) => {
  expect(titleKey(one)).not.toBe(titleKey(other));
});

test("labels give the year and the anniversary", () => {
  expect(readName("Birdman (2014)")).toEqual({ name: "Birdman", year: 2014, rerelease: null });
  expect(readName("Rocky 2 (40th Anniversary)")).toEqual({
    name: "Rocky 2",
    year: null,
    rerelease: { anniversary: 40 },
  });
});

test("any name has a key that can be stored, and is found by typing it", () => {
  const name = fc.oneof(fc.string({ unit: "grapheme", maxLength: 12 }), fc.string({ maxLength: 40 }));
  fc.assert(
    fc.property(name, (written) => {
      expect(titleKey(written)).not.toMatch(/\p{Cs}/u);
      const indexed = indexedWords(written);
      for (const word of mainWords(written)) expect(indexed).toContain(termOf(word, false).words[0]);
    }),
  );
});
