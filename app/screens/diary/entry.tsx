import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { ShareCardSheet } from "@/components/diary/share-card";
import { RatingField } from "@/components/diary/stars";
import { ExpiredNotice } from "@/components/sync/expired-notice";
import { Button, IconButton } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { ErrorText, Field } from "@/components/ui/field";
import { SwitchRow } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { ConfirmSheet } from "@/components/ui/sheet";
import { SignInPrompt } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { MissingScreen, WaitingScreen } from "@/components/ui/waiting-screen";
import { useUser } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { useTitle } from "@/hooks/use-title";
import { deleteWithUndo, refOf } from "@/lib/sync/lists";
import type { ScreenProps } from "@/lib/device/navigation";
import { newId } from "@/lib/device/new-id";
import { setEntryDraft, useEntryDrafts, type EntryDraft } from "@/lib/device/entry-drafts";
import { GUEST, useOwner } from "@/lib/device/session";
import { savedTitles } from "@/lib/sync/saved-titles";
import { changeRecord, editRecords, useSynced } from "@/lib/sync/engine";
import type { TitleRef } from "@/shared/contracts/common";
import type { DiaryEntry } from "@/shared/contracts/sync";
import { isCalendarDate, localDate } from "@/shared/rules/calendar";
import { EARLIEST_WATCH_DATE, MAX_NOTE_LENGTH, storable } from "@/shared/rules/diary";

type FormProps = EntryDraft & { title: TitleRef; onDraft(draft: EntryDraft | null): void };

function EntryForm({ title, seen: entry, edits: firstEdits, onDraft }: FormProps): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const user = useUser();
  const { now, timeZone } = useViewer();
  const today = localDate(now, timeZone);
  const [id] = useState(newId);
  const [edits, setEdits] = useState(firstEdits);
  const [done, setDone] = useState(false);
  const [sheet, setSheet] = useState<"share" | NavigationAction | null>(null);
  const values = { watchedOn: today, rating: null, note: "", rewatch: false, ...entry, ...edits };
  const badYear = values.watchedOn !== "" && values.watchedOn < EARLIEST_WATCH_DATE;
  const badDate =
    badYear || !isCalendarDate(values.watchedOn) || (values.watchedOn > today && values.watchedOn !== entry?.watchedOn);
  usePreventRemove(!done && Object.keys(edits).length > 0, ({ data }) => setSheet(data.action));
  useEffect(() => void (done && go.goBack()), [done, go]);

  function change(changes: Partial<DiaryEntry>): void {
    setEdits({ ...edits, ...changes });
    onDraft({ seen: entry, edits: { ...edits, ...changes } });
  }

  function finish(): void {
    onDraft(null);
    setDone(true);
  }

  function save(): void {
    const touched = edits.note === undefined ? edits : { ...edits, note: storable(edits.note) };
    if (entry) changeRecord("diary", entry, touched);
    else editRecords("diary", [{ ...values, ...touched, id, title: refOf(title), deleted: false }]);
    finish();
  }

  async function leave(action: NavigationAction): Promise<void> {
    onDraft(null);
    go.dispatch(action);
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
      {badDate && <ErrorText>{t(badYear ? "diary.badYear" : "diary.badDate")}</ErrorText>}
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
      <ExpiredNotice />
      <Button
        label={t("common.save")}
        disabled={badDate}
        busy={done}
        onPress={user ? save : () => go.navigate("SignIn")}
      />
      {entry && user && (
        <Button
          kind="danger"
          label={t("common.delete")}
          onPress={() => {
            deleteWithUndo("diary", entry);
            finish();
          }}
        />
      )}
      {sheet === "share" && <ShareCardSheet title={title} entry={values} onClose={() => setSheet(null)} />}
      {sheet && sheet !== "share" && (
        <ConfirmSheet
          title={t("diary.unsaved")}
          text={t("diary.unsavedText")}
          confirm={t("diary.discard")}
          onConfirm={() => leave(sheet)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function DiaryEntryScreen({ route: { params } }: ScreenProps<"DiaryEntry">): ReactElement {
  const { titleId, entryId } = params;
  const { t } = useLocale();
  const user = useUser();
  const owner = useOwner();
  const draftKey = entryId ?? String(titleId);
  const draft = useEntryDrafts(({ drafts }) => drafts[owner]?.[draftKey]);
  const stored = useSynced(({ diary }) => diary.get(entryId ?? ""));
  // The form keeps the entry that it opened with, so that a sync never changes it under the user's hands.
  const [seen, setSeen] = useState(draft?.seen ?? stored);
  if (!seen && stored) setSeen(stored);
  const query = useTitle(titleId);
  const known = seen?.title ?? query.data;
  const title = useMemo(() => known ?? savedTitles().get(titleId), [known, titleId]);
  const isMissing = entryId !== undefined && !seen;
  if (owner === GUEST || (isMissing && !user))
    return (
      <Screen>
        <Header back title={t("diary.log")} />
        <SignInPrompt icon="diary" text={t("diary.about")} />
      </Screen>
    );
  if (isMissing) return <MissingScreen />;
  if (!title) return <WaitingScreen query={query} />;
  return (
    <EntryForm
      title={title}
      seen={seen}
      edits={draft?.edits ?? {}}
      onDraft={(next) => setEntryDraft(owner, draftKey, next)}
    />
  );
}
