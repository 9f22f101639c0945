import { useState, type ReactElement, type ReactNode } from "react";
import type { FormField } from "@/hooks/use-form";
import { useGo } from "@/hooks/use-go";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { EditableEpisode, EpisodeChanges } from "@/shared/contracts/title-edits";
import { addDays, daysBetween } from "@/shared/rules/calendar";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { SheetForm } from "../form";
import { seasonName } from "./seasons";
import { ZONE_FIELD } from "./title-fields";

type SheetProps = { showId: number; onClose(): void };

const SEASON = { name: "season", type: "whole", required: true, hint: t("seasons.specialsHint") } as const;
const EPISODE_FIELDS: FormField<keyof EpisodeChanges>[] = [
  { name: "name", type: "text" },
  { name: "airDate", type: "date" },
  { name: "airTime", type: "time" },
  ZONE_FIELD,
  SEASON,
  { name: "number", type: "whole" },
  { name: "runtime", type: "whole" },
  { name: "overview", type: "prose" },
];

function save(id: number, episodes: EpisodeChanges[]): Promise<void> {
  return api("PUT /admin/titles/{id}/episodes", { params: { id }, body: { episodes } });
}

type RemovableProps = SheetProps & { title: string; ids: number[]; children: ReactNode };

function RemovableSheet({ showId, title, ids, onClose, children }: RemovableProps): ReactElement {
  const [removing, setRemoving] = useState(false);
  const label = t("seasons.remove", { count: ids.length });
  return (
    <Sheet title={title} onClose={onClose}>
      {removing ? (
        <SheetForm
          danger
          text={t("seasons.removeText")}
          confirm={label}
          onSubmit={() => api("POST /admin/titles/{id}/episodes/remove", { params: { id: showId }, body: { ids } })}
          onDone={onClose}
        />
      ) : (
        <>
          {children}
          {ids.length > 0 && <Button kind="danger" label={label} onPress={() => setRemoving(true)} />}
        </>
      )}
    </Sheet>
  );
}

/** An episode with no id is a new one. */
export function EpisodeSheet({ episode, ...sheet }: SheetProps & { episode: EpisodeChanges }): ReactElement {
  const { id } = episode;
  return (
    <RemovableSheet title={t(id ? "seasons.editEpisode" : "seasons.addEpisode")} ids={id ? [id] : []} {...sheet}>
      <SheetForm<EpisodeChanges>
        fields={EPISODE_FIELDS}
        initial={episode}
        onSubmit={(changes) => save(sheet.showId, [{ ...(id ? { id } : episode), ...changes }])}
        onDone={sheet.onClose}
      />
    </RemovableSheet>
  );
}

type SeasonProps = SheetProps & { season: number; episodes: EditableEpisode[] };

export function SeasonSheet({ season, episodes, ...sheet }: SeasonProps): ReactElement {
  const go = useGo();
  const firstDate = episodes.find(({ airDate }) => airDate)?.airDate;
  const fields: FormField<keyof EpisodeChanges>[] = [SEASON];
  if (firstDate)
    fields.push({ name: "airDate", type: "date", label: t("seasons.firstDate"), hint: t("seasons.shiftHint") });

  async function change(changes: EpisodeChanges): Promise<void> {
    const { airDate: newFirst } = changes;
    const moved = ({ airDate }: EditableEpisode): EpisodeChanges =>
      airDate && firstDate ? { airDate: newFirst && addDays(newFirst, daysBetween(firstDate, airDate)) } : {};
    await save(
      sheet.showId,
      episodes.map((episode) => ({ id: episode.id, season: changes.season, ...moved(episode) })),
    );
    go.setParams({ season: changes.season ?? season });
  }
  return (
    <RemovableSheet title={seasonName(season)} ids={episodes.map(({ id }) => id)} {...sheet}>
      <SheetForm<EpisodeChanges>
        fields={fields}
        initial={{ season, airDate: firstDate }}
        onSubmit={change}
        onDone={sheet.onClose}
      />
    </RemovableSheet>
  );
}
