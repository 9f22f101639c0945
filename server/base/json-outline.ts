export const MAX_NESTING = 32;

const [QUOTE, ESCAPE, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Walks JSON without building it, a slice at a time. */
export class JsonOutline {
  private offset = 0;
  private state = { depth: 0, inString: false, escaped: false };

  /** `onComma` is given the offsets that part the members of the outermost list or object. */
  constructor(private readonly onComma?: (offset: number) => void) {}

  /** Takes the next slice, and returns whether it stays within the limit of nesting. */
  walk(slice: Uint8Array): boolean {
    let { depth, inString, escaped } = this.state;
    for (let at = 0; at < slice.length; at += 1) {
      const byte = slice[at];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inString = !inString;
      else if (inString) escaped = byte === ESCAPE;
      else if (byte === COMMA && depth === 1) this.onComma?.(this.offset + at);
      else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
      else if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth += 1;
      if (depth > MAX_NESTING) return false;
    }
    this.state = { depth, inString, escaped };
    this.offset += slice.length;
    return true;
  }
}

export function outlineJson(json: Uint8Array): boolean {
  return new JsonOutline().walk(json);
}
