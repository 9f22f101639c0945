import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { addsAnything, Counts, Questions, Remarks, WaitingTitles } from "@/components/histories/import-parts";
import { sourceNames } from "@/components/histories/sources";
import { Button } from "@/components/ui/button";
import { Bar } from "@/components/ui/figures";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { ConfirmSheet } from "@/components/ui/sheet";
import { EmptyState, Loaded, Notice, SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useOnline, useRead, useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { undoImport, useAddHistory } from "@/hooks/use-histories";
import { useLocale } from "@/hooks/use-locale";
import type { ScreenProps } from "@/lib/device/navigation";
import { showToast } from "@/lib/device/toast";
import type { HistoryImport } from "@/shared/contracts/histories";

type Props = { view: HistoryImport };

function Progress({ share }: { share: number }): ReactElement {
  const { t, format } = useLocale();
  return (
    <View
      role="progressbar"
      aria-label={t("imports.state.adding")}
      aria-valuenow={Math.round(share * 100)}
      className="min-h-12 justify-center gap-2"
    >
      <Bar share={share} />
      <Text variant="caption" tone="quiet" figures>
        {t("imports.progress", { share: format.percent(share) })}
      </Text>
    </View>
  );
}

function MainAction({ view }: Props): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const online = useOnline();
  const { id, state, counts, progress, waitingCount, unsureCount } = view;
  const adding = useAddHistory(id);
  if (state === "adding") return <Progress share={progress} />;
  if (state === "done" && counts.follows + counts.episodes > 0)
    return <Button label={t("imports.openShows")} onPress={() => go.push("MyShows")} />;
  if (state === "done" && addsAnything(view))
    return <Button label={t("imports.openDiary")} onPress={() => go.navigate("DiaryTab", { screen: "Diary" })} />;
  if (state !== "full" && (state !== "preview" || !(addsAnything(view) || waitingCount + unsureCount > 0)))
    return <Button kind="secondary" label={t("common.close")} onPress={() => go.goBack()} />;
  return (
    <Button
      label={t(state === "full" ? "common.retry" : "imports.add")}
      busy={adding.isPending}
      disabled={!online}
      onPress={() => adding.mutate()}
    />
  );
}

function Details({ view, onUndo }: Props & { onUndo(): void }): ReactElement {
  const { t } = useLocale();
  const { state } = view;
  return (
    <>
      {state === "full" && <Notice icon="alert" tone="down" text={t("imports.fullText")} />}
      <SectionHeader
        title={t(state === "preview" ? "imports.willAdd" : `imports.state.${state}`)}
        action={state === "preview" ? undefined : { label: t("imports.undo"), onPress: onUndo }}
      />
      <Counts view={view} />
      <Questions view={view} />
      <WaitingTitles view={view} />
      <Remarks view={view} />
    </>
  );
}

export function ImportScreen({ route }: ScreenProps<"Import">): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const { id } = route.params;
  const query = useRead("GET /imports/{id}", { params: { id } }, { saved: false, enabled: Boolean(user) });
  const [isAsking, setAsking] = useState(false);
  const view = query.data;
  const undo = async (): Promise<void> => {
    await undoImport(id);
    showToast({ text: t("imports.undone") });
    go.goBack();
  };
  return (
    <Screen footer={view && <MainAction view={view} />}>
      <Header
        back
        title={view ? sourceNames(view.sources, t) : t("imports.title")}
        subtitle={view?.state === "preview" ? t("imports.state.preview") : undefined}
      />
      {user ? (
        <Loaded
          query={query}
          missing={<EmptyState icon="undo" title={t("imports.gone")} text={t("imports.goneText")} />}
        >
          {(loaded) => <Details view={loaded} onUndo={() => setAsking(true)} />}
        </Loaded>
      ) : (
        <SignInPrompt icon="upload" text={t("imports.about")} />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t("imports.undo")}
          text={t("imports.undoText")}
          confirm={t("imports.undo")}
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
