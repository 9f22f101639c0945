import fc from "fast-check";
import { expect, test } from "vitest";
import { checkName, nameKey } from "@/server/members/accounts/name-rules";

function faultOf(name) {
  try {
    return checkName(name);
  } catch (refusal) {
    return refusal.reason;
  }
}

test.each([
  ["Zoë", "ZOE"],
  ["Row F", "row\u00a0 f"],
  ["Łukasz Søn", "lukaszson"],
  ["Straße", "STRASSE"],
  ["Işık", "ISIK"],
  ["Пётр", "ПЕТР"],
  ["Νίκος Α", "ΝΙΚΟΣΑ"],
  ["مُحَمَّد ٧", "محمد 7"],
  ["A\u200bnn\u3164", "Ａｎｎ"],
])("%s and %s are one name", (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

test.each([
  ["Ann", "Ann!"],
  ["李明", "黎明"],
  ["かき", "かぎ"],
  ["राम", "रमा"],
])("%s and %s are two names", (a, b) => expect(nameKey(a)).not.toBe(nameKey(b)));

test("no change of case, spacing or invisible marks makes a name new", () => {
  const letters = fc.array(fc.constantFrom(..."aZéÑøßıЖйΣς李7"), { minLength: 1 });
  const filler = fc.constantFrom(" ", "\u00a0", "\u3000", "\u200b", "\u200d", "\u00ad", "\u3164", "\u2800", "\ufe0f");
  fc.assert(
    fc.property(letters, filler, (name, between) => {
      expect(nameKey(name.join(between).toUpperCase())).toBe(nameKey(name.join("")));
    }),
  );
});

test.each(["\u200b", "\u3164", "\uffa0\u115f", "\u2800", "...", "🍿", "\u0301"])("%j shows nothing to read", (name) =>
  expect(faultOf(name)).toBe("nameBlank"),
);

test.each(["FuCkFace", "f u c k", "f.u.c.k", "sh1t", "s\u200bhit", "fück", "xXb1tchXx"])("%j is obscene", (name) =>
  expect(faultOf(name)).toBe("nameObscene"),
);

test.each([
  ...["Hitchcock", "Scunthorpe", "Cumberbatch", "Moby Dick", "Emily Dickinson", "Fukunaga", "Anushka", "Harshit"],
  ...["Analía", "Ana L", "Player 4551", "J. R. R.", "7", "かもめ"],
])("%s is a fine name", (name) => expect(faultOf(name)).toBeUndefined());
