/** A name without case, accents, spacing or punctuation, in any script. */
export function foldName(name: string): string {
  const folded = name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/&/g, "and")
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0640|[^\p{L}\p{N}\p{M}]/gu, "");
  return folded || name.trim();
}
