/** A heading or keyword without case, accents, spacing or punctuation. One that is all signs, such as "#", is kept. */
export function foldWord(word: string): string {
  const letters = word
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
  return letters || word.replace(/\s/g, "");
}

/** Whether a cell holds more than spaces, a dash or a ruled line. */
export function isFilled(cell: string): boolean {
  return /[^\s:=_–—-]/.test(cell);
}

export function isFigure(cell: string): boolean {
  return /^[\s$(+−-]*\d[\d\s.,:/%)$-]*$/.test(cell);
}
