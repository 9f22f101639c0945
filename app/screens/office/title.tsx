import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { FormControl } from "@/components/office/form";
import { LeaveGuard } from "@/components/office/leave-guard";
import { Refused } from "@/components/office/refused";
import { SideBySide } from "@/components/office/side-by-side";
import { MergeSheet } from "@/components/office/titles/merge-sheet";
import { Seasons } from "@/components/office/titles/seasons";
import { TITLE_FIELDS } from "@/components/office/titles/title-fields";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Poster } from "@/components/ui/picture";
import { Header, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { WaitingScreen } from "@/components/ui/waiting-screen";
import { useRead } from "@/hooks/use-api";
import { useForm, type Form } from "@/hooks/use-form";
import { UNSAVED, useChange } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { usePosterUpload } from "@/hooks/use-poster-upload";
import { api } from "@/lib/api/client";
import { setAnswer } from "@/lib/api/queries";
import type { ScreenProps } from "@/lib/device/navigation";
import { showToast } from "@/lib/device/toast";
import type { EditableTitle, TitleChanges } from "@/shared/contracts/title-edits";
import { openingWeekend } from "@/shared/rules/slate";
import { addWeeks } from "@/shared/rules/weekends";

type Props = { title: EditableTitle; form: Form<TitleChanges> };

function asTyped({ title, form }: Props): EditableTitle {
  return { ...title, ...Object.fromEntries(form.inputs.map(({ name, value }) => [name, value ?? null])) };
}

function PosterAndActions({ title, form }: Props): ReactElement {
  const poster = usePosterUpload();
  const [merging, setMerging] = useState(false);
  const { releaseDate } = asTyped({ title, form });
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Poster title={title} width={96} />
        <View className="flex-1 items-start gap-1">
          <Button
            kind="secondary"
            className="max-w-full"
            label={t(title.posterPath ? "titles.replacePoster" : "titles.uploadPoster")}
            busy={poster.busyId !== null}
            onPress={() => poster.choose(title.id)}
          />
          {title.kind === "movie" && releaseDate && (
            <Chip label={t("titles.postpone")} onPress={() => form.change("releaseDate", addWeeks(releaseDate, 1))} />
          )}
          {title.kind !== "person" && <Chip label={t("titles.merge")} onPress={() => setMerging(true)} />}
        </View>
      </View>
      <Refused error={poster.error} />
      {title.kind === "tv" && <Seasons show={title} />}
      {merging && <MergeSheet kept={title} onClose={() => setMerging(false)} />}
    </>
  );
}

/** What saving would do to the slates, since players' picks hang on them. */
function SlateNote(props: Props): ReactElement | null {
  const [from, to] = [openingWeekend(props.title), openingWeekend(asTyped(props))];
  if (props.title.kind !== "movie" || from === to) return null;
  const sentences = [from && t("titles.leaves", { weekend: from }), to && t("titles.joins", { weekend: to })];
  return <Text variant="caption">{sentences.filter(Boolean).join(" ")}</Text>;
}

function TitleForm({ id, title }: { id: number; title: EditableTitle }): ReactElement {
  const form = useForm<TitleChanges>(TITLE_FIELDS[title.kind], title);
  const saving = useChange(async (body: TitleChanges) => {
    const params = { id };
    setAnswer("GET /admin/titles/{id}", { params }, await api("PATCH /admin/titles/{id}", { params, body }));
    form.reset();
    showToast({ text: t("outcome.saved") });
  });
  function save(): void {
    const changes = form.read();
    if (changes) saving.mutate(changes);
  }
  const footer = (
    <>
      <SlateNote title={title} form={form} />
      <Refused error={saving.error} faulty={form.inputs} />
      <Button label={t("form.save")} disabled={!form.dirty} busy={saving.isPending} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header back title={title.name} subtitle={t("titles.survives")} />
      <SideBySide>
        <PosterAndActions title={title} form={form} />
        <View className="gap-3">
          {form.inputs.map((input) => (
            <FormControl key={input.name} input={input} />
          ))}
        </View>
      </SideBySide>
      <LeaveGuard unsaved={form.dirty} />
    </Screen>
  );
}

export function TitleScreen({ route: { params } }: ScreenProps<"OfficeTitle">): ReactElement {
  const { id } = params;
  const query = useRead("GET /admin/titles/{id}", { params: { id } }, UNSAVED);
  return query.data ? <TitleForm key={id} id={id} title={query.data} /> : <WaitingScreen query={query} />;
}
