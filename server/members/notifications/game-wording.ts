import type { VoidReason } from "@/shared/contracts/predictions";
import type { Account } from "../accounts/service";
import { translatorFor } from "@/server/base/i18n";
import type { Wording } from "./wording-types";

export type GameNotice =
  | { kind: "reminder"; details: { weekend: string } }
  | {
      kind: "result" | "correction";
      details: { weekend: string; points?: number; earlierPoints?: number; undone?: boolean };
    }
  | { kind: "void"; details: { weekend: string; film: string; titleId?: number; reason: VoidReason | "returned" } };

export function gameWording({ kind, details }: GameNotice, reader: Account, ownName?: string | null): Wording {
  const t = translatorFor(reader.language);
  switch (kind) {
    case "reminder":
      return {
        title: t("notice.reminderTitle"),
        body: t("notice.reminderBody", details),
        link: `/play?weekend=${details.weekend}`,
      };
    case "result":
    case "correction": {
      const { weekend, points = 0, earlierPoints: earlier = 0, undone } = details;
      const link = `/play/result/${weekend}`;
      if (undone) return { title: t("notice.undoneTitle"), body: t("notice.undoneBody", { weekend }), link };
      const body =
        kind === "result"
          ? t("notice.resultBody", { weekend, count: points })
          : t("notice.correctionBody", { weekend, points, earlier });
      return { title: t(`notice.${kind}Title`), body, link };
    }
    case "void": {
      const values = { ...details, film: ownName ?? details.film };
      return {
        title: t(details.reason === "returned" ? "notice.returnedTitle" : "notice.voidTitle", values),
        body: t(`notice.void.${details.reason}`, values),
        link: `/play?weekend=${details.weekend}`,
      };
    }
  }
}
