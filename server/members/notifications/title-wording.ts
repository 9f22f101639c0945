import type { Market } from "@/shared/contracts/catalog";
import { formatFor } from "@/shared/format";
import type { Account } from "../accounts/service";
import { translatorFor } from "@/server/base/i18n";
import type { Wording } from "./wording-types";

type TitleNews = { titleId: number; name: string };

export type TitleNotice =
  | { kind: "release" | "arrived"; details: TitleNews }
  | { kind: "streaming"; details: TitleNews & { service: string } }
  | { kind: "milestone"; details: TitleNews & { market: Market; usd: number } };

export function titleWording({ kind, details }: TitleNotice, reader: Account, ownName?: string | null): Wording {
  const aboutTitle = ({ titleId, name }: TitleNews, body: string): Wording => ({
    title: ownName ?? name,
    body,
    link: `/title/${titleId}`,
  });
  const t = translatorFor(reader.language);
  switch (kind) {
    case "release":
    case "arrived":
      return aboutTitle(details, t(`notice.${kind}`));
    case "streaming":
      return aboutTitle(details, t("notice.streaming", details));
    case "milestone":
      return aboutTitle(
        details,
        t(`notice.milestone.${details.market}`, { amount: formatFor(reader.language).usdShort(details.usd) }),
      );
  }
}
