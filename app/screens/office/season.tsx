import { useState, type ReactElement } from "react";
import { EpisodeSheet, SeasonSheet } from "@/components/office/titles/episode-sheets";
import { seasonName } from "@/components/office/titles/seasons";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { CardListScreen, Header } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { WaitingScreen } from "@/components/ui/waiting-screen";
import { useRead } from "@/hooks/use-api";
import { UNSAVED } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { ScreenProps } from "@/lib/device/navigation";
import { zoneName } from "@/lib/i18n/phrases";
import type { EditableEpisode, EpisodeChanges } from "@/shared/contracts/title-edits";
import { addWeeks } from "@/shared/rules/weekends";

function airingOf({ airDate, airTime, timeZone }: EditableEpisode): string {
  if (!airDate) return t("form.noDate");
  const day = format.date(airDate, "medium");
  return airTime && timeZone ? `${day}, ${airTime} ${zoneName(timeZone)}` : day;
}

function nameOf({ number, name }: EditableEpisode): string {
  return (
    [number !== null && t("seasons.episode", { number }), name].filter(Boolean).join(" · ") || t("seasons.special")
  );
}

export function SeasonScreen({ route }: ScreenProps<"OfficeSeason">): ReactElement {
  const { id, season } = route.params;
  const query = useRead("GET /admin/titles/{id}/seasons/{season}", { params: { id, season } }, UNSAVED);
  const [open, setOpen] = useState<EpisodeChanges | "season" | null>(null);
  if (!query.data) return <WaitingScreen query={query} />;

  const { show, episodes } = query.data;
  const last = episodes.at(-1);
  const next = {
    season,
    number: (last?.number ?? 0) + 1,
    airDate: last?.airDate && addWeeks(last.airDate, 1),
    airTime: last?.airTime,
    timeZone: last?.timeZone ?? show.timeZone,
  };
  const sheet = { showId: id, onClose: () => setOpen(null) };
  const editSeason = last && <IconButton icon="edit" label={t("seasons.edit")} onPress={() => setOpen("season")} />;
  return (
    <>
      <CardListScreen
        above={<Header back title={seasonName(season)} subtitle={show.name} actions={editSeason} />}
        data={episodes}
        keyExtractor={(episode) => String(episode.id)}
        renderItem={({ item }) => <Row title={nameOf(item)} detail={airingOf(item)} onPress={() => setOpen(item)} />}
        below={!last && <EmptyState icon="tv" title={t("seasons.none")} text={t("seasons.noneText")} />}
        footer={<Button label={t("seasons.addEpisode")} onPress={() => setOpen(next)} />}
      />
      {open === "season" && <SeasonSheet season={season} episodes={episodes} {...sheet} />}
      {open && open !== "season" && <EpisodeSheet episode={open} {...sheet} />}
    </>
  );
}
