import type { TFunction } from "i18next";
import { i18n } from "@/lib/i18n/translator";
import people from "@/locales/office/people.json";
import office from "@/locales/office/office.json";
import { formatFor, hourCycleOf } from "@/shared/format";

// Only the back office imports this module, so its strings are in no player's download.
i18n.addResourceBundle("en", "office", { ...office, ...people });

/** The back office is in English, and so are the dates and figures within its sentences. */
export const officeText: TFunction<"office"> = i18n.getFixedT("en", "office");
export const officeFormat = formatFor("en", hourCycleOf(undefined));
