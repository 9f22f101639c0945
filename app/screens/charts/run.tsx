import { useState, type ReactElement } from "react";
import { RunCurve } from "@/components/charts/run-curve";
import { RunTable } from "@/components/charts/run-table";
import { ChooseTitleSheet } from "@/components/titles/title-search";
import { Button } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { Loaded, Notice, RetryRow } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import type { ScreenProps } from "@/lib/device/navigation";

export function RunScreen({ route: { params }, navigation }: ScreenProps<"Run">): ReactElement {
  const { t } = useLocale();
  const [choosing, setChoosing] = useState(false);
  const { id, beside = id } = params;
  const compares = beside !== id;
  const film = useRead("GET /titles/{id}/run", { params: { id } }, { saved: false });
  const other = useRead("GET /titles/{id}/run", { params: { id: beside } }, { saved: false });
  const runs = (compares ? [film, other] : [film]).flatMap(({ data }) => data ?? []);
  const charted = runs.filter(({ weeks }) => weeks.length);
  const uncharted = runs.find(({ weeks }) => !weeks.length);
  const compare = <Button label={t("run.compare")} onPress={() => setChoosing(true)} />;

  return (
    <Screen footer={charted.length > 0 && compare}>
      <Header back title={film.data?.title.name ?? t("run.title")} subtitle={t("run.curve")} />
      <Loaded query={film}>
        {() => (
          <>
            {compares && other.error && <RetryRow query={other} />}
            {uncharted && <Notice icon="chart" text={t("run.none", { film: uncharted.title.name })} />}
            {charted.length > 0 && <RunCurve runs={charted} />}
            {compares && (
              <Button kind="plain" label={t("run.alone")} onPress={() => navigation.setParams({ beside: undefined })} />
            )}
            {charted.length > 0 && <RunTable runs={charted} />}
          </>
        )}
      </Loaded>
      {choosing && (
        <ChooseTitleSheet
          title={t("run.compare")}
          kinds={["movie"]}
          onChoose={(picked) => navigation.setParams({ beside: picked.id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
