export const MAX_NESTING = 32;

const [QUOTE, ESCAPE, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/**
 * Walks JSON without building it, and returns whether it stays within the limit of nesting.
 * `onComma` is given the offsets that part the items of the outermost list.
 */
export function outlineJson(json: Uint8Array, onComma?: (offset: number) => void): boolean {
  for (let at = 0, depth = 0, inString = false; at < json.length; at += 1) {
    const byte = json[at];
    if (byte === QUOTE) inString = !inString;
    else if (inString) at += byte === ESCAPE ? 1 : 0;
    else if (byte === COMMA && depth === 1) onComma?.(at);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && (depth += 1) > MAX_NESTING) return false;
  }
  return true;
}
