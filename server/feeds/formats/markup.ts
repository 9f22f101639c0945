import { StringDecoder } from "node:string_decoder";
import { Parser } from "htmlparser2";
import { limit } from "./limits";
import { slicesOf, visitEach } from "./pace";

export type Attributes = Record<string, string | undefined>;
export type TagListener = {
  open?(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
};

const withoutPrefix = (tag: string): string => tag.slice(tag.indexOf(":") + 1);

/** Tells of each tag in turn, and builds no document. Nothing in it is run, fetched or expanded. */
export async function walkMarkup(
  file: string | null,
  language: "html" | "xml",
  utf8: AsyncIterable<Buffer> | Buffer[],
  listener: TagListener,
): Promise<void> {
  let depth = 0;
  let bytesSinceTag = 0;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        depth += 1;
        bytesSinceTag = 0;
        limit("openTags", file, depth);
        listener.open?.(withoutPrefix(tag), attributes);
      },
      ontext: (text) => listener.text?.(text),
      onclosetag(tag) {
        depth -= 1;
        listener.close?.(withoutPrefix(tag));
      },
    },
    { xmlMode: language === "xml" },
  );
  const decoder = new StringDecoder();
  // The parser is never ended, since it would then close the tags that a cut-off file left open.
  for await (const chunk of utf8) {
    await visitEach(slicesOf(chunk), (slice) => {
      bytesSinceTag += slice.length;
      limit("rowBytes", file, bytesSinceTag);
      parser.write(decoder.write(slice));
    });
  }
}
