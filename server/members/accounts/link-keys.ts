import { randomBytes } from "node:crypto";

/** A secret to end a link with. Letters and digits alone, since chat apps and terminals cut a closing dash off. */
export function newLinkKey(): string {
  return randomBytes(16).toString("hex");
}
