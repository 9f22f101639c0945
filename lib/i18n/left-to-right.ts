import { Platform, type TextInputProps } from "react-native";
import { isRightToLeft } from "@/shared/rules/languages";
import { i18n } from "./translator";

/** A phone number or an address within other text. In Arabic its groups would otherwise run backwards. */
export function leftToRight(text: string): string {
  return isRightToLeft(i18n.language) ? `\u2066${text.replaceAll(" ", "\u00a0")}\u2069` : text;
}

/** The same for the field that it is typed into. */
export const LEFT_TO_RIGHT_FIELD = Platform.select<TextInputProps & { dir?: "ltr" }>({
  web: { dir: "ltr" },
  default: { style: { direction: "ltr", writingDirection: "ltr" } },
});
