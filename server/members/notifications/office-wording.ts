import { translatorFor } from "@/server/base/i18n";
import type { Account } from "../accounts/service";
import type { Wording } from "./wording-types";

type Step = { weekend: string; step: "slate" | "final" | "held" };

export type OfficeNotice = { kind: "overdue"; details: Step | { feed: string } };

export function officeWording({ details }: OfficeNotice, reader: Account): Wording {
  const t = translatorFor(reader.language);
  const body = "feed" in details ? t("notice.overdue.feed", details) : t(`notice.overdue.${details.step}`, details);
  return { title: t("notice.overdue.title"), body, link: "/profile/office" };
}
