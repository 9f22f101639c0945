import type { FormField } from "@/hooks/use-form";
import { officeText as t } from "@/hooks/use-office-text";
import type { TitleKind } from "@/shared/contracts/common";
import type { TitleChanges } from "@/shared/contracts/title-edits";
import { WIDE_THEATERS } from "@/shared/rules/slate";

type Fields = FormField<keyof TitleChanges>[];

export const ZONE_FIELD = { name: "timeZone", type: "zone", hint: t("titles.zoneHint") } as const;

const NAME = { name: "name", type: "text", required: true } as const;
const OVERVIEW = { name: "overview", type: "prose" } as const;
const ABOUT: Fields = [
  { name: "year", type: "whole" },
  { name: "genres", type: "list", hint: t("titles.genresHint") },
  { name: "runtime", type: "whole" },
];
const STATUSES = ["running", "planned", "ended", "cancelled"] as const;

export const TITLE_FIELDS: Record<TitleKind, Fields> = {
  movie: [
    NAME,
    { name: "releaseDate", type: "date" },
    { name: "wide", type: "switch", hint: t("titles.wideHint", { theaters: WIDE_THEATERS }) },
    { name: "theaters", type: "whole" },
    ...ABOUT,
    { name: "budget", type: "money" },
    { name: "certificate", type: "text" },
    { name: "series", type: "text" },
    OVERVIEW,
  ],
  tv: [
    NAME,
    {
      name: "status",
      type: "text",
      choices: Object.fromEntries(STATUSES.map((one) => [one, t(`titles.status.${one}`)])),
    },
    { name: "network", type: "text" },
    ZONE_FIELD,
    ...ABOUT,
    OVERVIEW,
  ],
  person: [NAME, OVERVIEW],
};
