import { isRightToLeft } from "@/shared/rules/languages";

export const isMirrored = isRightToLeft;

export async function applyDirection(language: string): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? "rtl" : "ltr";
}
