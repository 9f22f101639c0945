/** The code point of zero in each script's run of ten digits, as listed by Unicode for the basic plane. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0, 0xf20,
  0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0,
  0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0,
];

/** Right-to-left keyboards add these, and a phone wraps a copied number or address in them. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, "");
}

/** Digits of any script as 0 to 9, without direction marks. */
export function plainDigits(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return withoutDirectionMarks(text)
    .normalize("NFKC")
    .replace(/[\u0660-\uabf9]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    });
}

/** Thousands under one repeated separator, in threes or in the Indian way: 1,234,567 or 12,34,567. */
const GROUPED = /^[1-9]\d{0,2}([,.' ])(?:\d{2,3}\1)*\d{3}$/;

/** A number as people write it. Three digits after a lone mark are thousands; one or two are a fraction. */
export function readNumber(text: string): number | null {
  const [, whole = "", mark, fraction = "0"] = /^(.*?)(?:([.,])(\d{1,2}))?$/.exec(text) ?? [];
  if (!/^\d+$/.test(whole) && (!GROUPED.test(whole) || (mark && whole.includes(mark)))) return null;
  return Number(`${whole.replace(/\D/g, "")}.${fraction}`);
}
