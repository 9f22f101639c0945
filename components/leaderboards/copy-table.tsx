import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useAction } from "@/hooks/use-api";
import { useLocale, type Locale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { showToast } from "@/lib/device/toast";
import type { Leaderboard, League } from "@/shared/contracts/leaderboards";
import { joinFacts } from "@/shared/rules/languages";
import { withHouse } from "@/shared/rules/tables";
import { Button } from "../ui/button";
import { periodName } from "./period-name";

const LARGEST_PAGE = 200;

/** A table that fits its first page needs no request, which matters to a browser that copies only during the tap. */
async function wholeTable(league: League, shown: Leaderboard): Promise<Leaderboard> {
  const read = (cursor?: string): Promise<Leaderboard> =>
    api("GET /leaderboard", { query: { league: league.id, period: shown.period, limit: LARGEST_PAGE, cursor } });
  let table = shown.previousCursor ? await read() : shown;
  while (table.nextCursor) {
    const page = await read(table.nextCursor);
    table = { ...page, entries: [...table.entries, ...page.entries] };
  }
  return table;
}

function tableAsText(league: League, table: Leaderboard, locale: Locale): string {
  const { t, format, language } = locale;
  const heading = [
    league.name,
    periodName(table.period, league.season, locale),
    table.provisional && t("result.provisional"),
  ];
  const lines = withHouse(table.entries, table.house).map((line) => {
    const who = "rank" in line ? `${format.number(line.rank)}. ${line.displayName}` : `(${t("leaderboard.theHouse")})`;
    return `${who} – ${format.number(line.points)}`;
  });
  return [joinFacts(heading, language), ...lines].join("\n");
}

/** Copies a league's table as plain lines, for a forum or a chat. */
export function CopyTable({ league, shown }: { league: League; shown: Leaderboard }): ReactElement {
  const locale = useLocale();
  const copying = useAction(async () => {
    const copied = await setStringAsync(tableAsText(league, await wholeTable(league, shown), locale));
    showToast({ text: locale.t(copied ? "leaderboard.copied" : "errors.internal") });
  });
  return (
    <Button kind="plain" className="-my-3" label={locale.t("leaderboard.copy")} onPress={() => copying.mutate()} />
  );
}
