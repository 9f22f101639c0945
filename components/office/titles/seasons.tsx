import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import type { FormField } from "@/hooks/use-form";
import { useGo } from "@/hooks/use-go";
import { UNSAVED } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { EditableTitle, EpisodeChanges } from "@/shared/contracts/title-edits";
import { addDays } from "@/shared/rules/calendar";
import { CardList } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/sheet";
import { Loaded } from "../../ui/states";
import { SheetForm } from "../form";
import { ZONE_FIELD } from "./title-fields";

type NewSeason = Pick<EpisodeChanges, "airDate" | "airTime" | "timeZone"> & {
  season: number;
  count: number;
  daysApart: number;
};

/** One more than the server takes, so that a slip of the finger gets its refusal and does not freeze the app. */
const TOO_MANY_EPISODES = 1001;
const FIELDS: FormField<keyof NewSeason>[] = [
  { name: "season", type: "whole", required: true },
  { name: "count", type: "whole", required: true, label: t("seasons.count") },
  { name: "airDate", type: "date", label: t("seasons.firstDate") },
  {
    name: "daysApart",
    type: "whole",
    label: t("seasons.pace"),
    choices: { 0: t("seasons.atOnce"), 1: t("seasons.daily"), 7: t("seasons.weekly") },
  },
  { name: "airTime", type: "time" },
  ZONE_FIELD,
];

export function seasonName(season: number): string {
  return season ? t("seasons.numbered", { season }) : t("seasons.specials");
}

function episodesOf({ count, daysApart, airDate, ...shared }: NewSeason): EpisodeChanges[] {
  return Array.from({ length: Math.min(count, TOO_MANY_EPISODES) }, (_, at) => ({
    ...shared,
    number: at + 1,
    airDate: airDate && addDays(airDate, at * daysApart),
  }));
}

export function Seasons({ show }: { show: EditableTitle }): ReactElement {
  const go = useGo();
  const params = { id: show.id };
  const query = useRead("GET /tv/{id}/seasons", { params }, UNSAVED);
  const [adding, setAdding] = useState(false);
  const latest = Math.max(0, ...(query.data?.seasons.map(({ number }) => number) ?? []));
  const initial = { season: latest + 1, count: 8, daysApart: 7, timeZone: show.timeZone };
  const add = (changes: Partial<NewSeason>): Promise<void> =>
    api("PUT /admin/titles/{id}/episodes", { params, body: { episodes: episodesOf({ ...initial, ...changes }) } });
  return (
    <>
      <Loaded query={query} rows={1}>
        {({ seasons }) => (
          <CardList>
            {seasons.map(({ number, episodeCount }) => (
              <Row
                key={number}
                title={seasonName(number)}
                detail={t("seasons.episodes", { count: episodeCount })}
                onPress={() => go.navigate("OfficeSeason", { id: show.id, season: number })}
              />
            ))}
            <Row start={<Icon name="add" />} title={t("seasons.add")} onPress={() => setAdding(true)} />
            <Row
              start={<Icon name="upload" />}
              title={t("seasons.paste")}
              onPress={() => go.navigate("OfficePaste", { kind: "episodes", show: show.name, showId: show.id })}
            />
          </CardList>
        )}
      </Loaded>
      {adding && (
        <Sheet title={t("seasons.add")} onClose={() => setAdding(false)}>
          <SheetForm<NewSeason> fields={FIELDS} initial={initial} onSubmit={add} onDone={() => setAdding(false)} />
        </Sheet>
      )}
    </>
  );
}
