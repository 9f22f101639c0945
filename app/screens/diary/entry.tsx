import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { ShareCardSheet } from "@/components/diary/share-card";
import { RatingField } from "@/components/diary/stars";
import { Button, IconButton } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { ErrorText, Field } from "@/components/ui/field";
import { SwitchRow } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { ConfirmSheet } from "@/components/ui/sheet";
import { SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { WaitingScreen } from "@/components/ui/waiting-screen";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { useTitle } from "@/hooks/use-title";
import { deleteWithUndo, refOf } from "@/lib/sync/lists";
import type { ScreenProps } from "@/lib/device/navigation";
import { newId } from "@/lib/device/new-id";
import { editRecords, useSynced } from "@/lib/sync/engine";
import type { TitleRef } from "@/shared/contracts/common";
import type { DiaryEntry } from "@/shared/contracts/sync";
import { isCalendarDate, localDate } from "@/shared/rules/calendar";
import { MAX_NOTE_LENGTH, storable } from "@/shared/rules/diary";

function EntryForm({ title, entry }: { title: TitleRef; entry: DiaryEntry | undefined }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const { now, timeZone } = useViewer();
  const today = localDate(now, timeZone);
  const [edits, setEdits] = useState<Partial<DiaryEntry>>({});
  const [done, setDone] = useState(false);
  const [sheet, setSheet] = useState<"share" | NavigationAction | null>(null);
  const values = { watchedOn: today, rating: null, note: "", rewatch: false, ...entry, ...edits };
  const change = (changes: Partial<DiaryEntry>): void => setEdits({ ...edits, ...changes });
  const badDate =
    !isCalendarDate(values.watchedOn) || (values.watchedOn > today && values.watchedOn !== entry?.watchedOn);
  usePreventRemove(!done && Object.keys(edits).length > 0, ({ data }) => setSheet(data.action));
  useEffect(() => void (done && go.goBack()), [done, go]);

  function save(): void {
    editRecords("diary", [
      { id: newId(), ...values, title: refOf(title), note: storable(values.note), deleted: false },
    ]);
    setDone(true);
  }

  return (
    <Screen>
      <Header
        back
        title={title.name}
        subtitle={t("diary.log")}
        actions={<IconButton icon="share" label={t("diary.shareCard")} onPress={() => setSheet("share")} />}
      />
      <Text variant="label" tone="quiet">
        {t("diary.watchedOn")}
      </Text>
      <DateField
        label={t("diary.watchedOn")}
        value={values.watchedOn}
        latest={today}
        onChange={(watchedOn) => change({ watchedOn })}
      />
      {badDate && <ErrorText>{t("diary.badDate")}</ErrorText>}
      <Text variant="label" tone="quiet">
        {t("diary.rating")}
      </Text>
      <RatingField value={values.rating} onChange={(rating) => change({ rating })} />
      <Field
        multiline
        autoCorrect
        autoCapitalize="sentences"
        textAlignVertical="top"
        className="min-h-28 py-3"
        label={t("diary.note")}
        maxLength={MAX_NOTE_LENGTH}
        value={values.note}
        onChangeText={(note) => change({ note })}
      />
      <Text variant="caption" tone="quiet" align="end" figures>
        {t("diary.noteLength", { used: values.note.length, most: MAX_NOTE_LENGTH })}
      </Text>
      <SwitchRow title={t("diary.rewatch")} value={values.rewatch} onChange={(rewatch) => change({ rewatch })} />
      <Button label={t("common.save")} disabled={badDate} busy={done} onPress={save} />
      {entry && (
        <Button
          kind="danger"
          label={t("common.delete")}
          onPress={() => {
            deleteWithUndo("diary", entry);
            setDone(true);
          }}
        />
      )}
      {sheet === "share" && <ShareCardSheet title={title} entry={values} onClose={() => setSheet(null)} />}
      {sheet && sheet !== "share" && (
        <ConfirmSheet
          title={t("diary.unsaved")}
          text={t("diary.unsavedText")}
          confirm={t("diary.discard")}
          onConfirm={async () => go.dispatch(sheet)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function DiaryEntryScreen({ route: { params } }: ScreenProps<"DiaryEntry">): ReactElement {
  const { t } = useLocale();
  const user = useUser();
  // The form keeps the entry that it opened with, so that a sync never changes it under the user's hands.
  const [entry] = useState(() => useSynced.getState().diary.get(params.entryId ?? ""));
  const query = useTitle(params.titleId);
  const title = entry?.title ?? query.data;
  if (!user)
    return (
      <Screen>
        <Header back title={t("diary.log")} />
        <SignInPrompt icon="diary" text={t("diary.about")} />
      </Screen>
    );
  return title ? <EntryForm title={title} entry={entry} /> : <WaitingScreen query={query} />;
}
