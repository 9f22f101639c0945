import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { officeText as t } from "@/hooks/use-office-text";
import { usePosterUpload } from "@/hooks/use-poster-upload";
import type { Week } from "@/shared/contracts/admin";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { Icon } from "../../ui/icon";
import { Poster } from "../../ui/picture";
import { Press } from "../../ui/press";
import { Refused } from "../refused";
import { StepRow } from "./step-row";

const POSTER_WIDTH = 48;

function Openers({ week }: { week: Week }): ReactElement {
  const go = useGo();
  const poster = usePosterUpload();
  const addFilm = (): void => go.navigate("OfficeNewTitle", { kind: "movie", releaseDate: week.weekendStart });
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {week.openers.map((film) =>
          film.posterPath ? (
            <Press
              key={film.id}
              aria-label={t("week.editFilm", { name: film.name })}
              onPress={() => go.navigate("OfficeTitle", { id: film.id })}
            >
              <Poster title={film} width={POSTER_WIDTH} />
            </Press>
          ) : (
            <Press
              key={film.id}
              aria-label={t("week.addPoster", { name: film.name })}
              disabled={poster.busyId !== null}
              onPress={() => poster.choose(film.id)}
              className="h-[72px] w-12 items-center justify-center rounded-thumb border border-dashed border-quiet"
            >
              {poster.busyId === film.id ? <ActivityIndicator /> : <Icon name="addImage" tone="quiet" />}
            </Press>
          ),
        )}
        <View className="grow items-end">
          <Chip icon="add" label={t("titles.add.movie")} onPress={addFilm} />
        </View>
      </View>
      <Refused error={poster.error} />
    </>
  );
}

export function SlateStep({ week, locked }: { week: Week; locked: boolean }): ReactElement {
  const go = useGo();
  const state = week.steps.slate;
  const openers = t("week.openers", { count: week.openers.length });
  const summary = `${openers}, ${t("week.holdovers", { count: week.holdovers })}`;
  if (locked) return <StepRow state={state} title={t("week.slate")} detail={summary} />;
  if (state !== "done") {
    return (
      <StepRow state={state} title={t("week.noSlate")} detail={t("week.noSlateText")}>
        <Button
          kind={state === "overdue" ? "primary" : "secondary"}
          label={t("week.pasteCalendar")}
          onPress={() => go.navigate("OfficePaste", { kind: "titles" })}
        />
        <Openers week={week} />
      </StepRow>
    );
  }
  const bare = week.openers.filter(({ posterPath }) => !posterPath).map(({ name }) => name);
  return (
    <StepRow
      state={bare.length ? "due" : "done"}
      title={bare.length ? t("week.slateOf", { openers }) : t("week.slate")}
      detail={bare.length ? t("week.noPoster", { names: bare.join(", "), count: bare.length }) : summary}
    >
      <Openers week={week} />
    </StepRow>
  );
}
