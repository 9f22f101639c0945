import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { FormControl } from "@/components/office/form";
import { LeaveGuard } from "@/components/office/leave-guard";
import { Refused } from "@/components/office/refused";
import { TITLE_FIELDS } from "@/components/office/titles/title-fields";
import { Button } from "@/components/ui/button";
import { Header, Screen } from "@/components/ui/screen";
import { useForm } from "@/hooks/use-form";
import { useChange } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { ScreenProps } from "@/lib/device/navigation";
import { showToast } from "@/lib/device/toast";
import type { TitleChanges } from "@/shared/contracts/title-edits";

export function NewTitleScreen({ route, navigation }: ScreenProps<"OfficeNewTitle">): ReactElement {
  const { name = "", year, releaseDate, request } = route.params;
  const kind = route.params.kind === "tv" ? "tv" : "movie";
  // A film that is added from a weekend's slate is meant to be one of its openers.
  const initial = { name, year, ...(releaseDate && { releaseDate, wide: true }) };
  const form = useForm<TitleChanges>(TITLE_FIELDS[kind], initial);
  const [addedId, setAddedId] = useState<number | null>(null);
  const adding = useChange(async (changes: TitleChanges) => {
    const title = await api("POST /admin/titles", { body: { ...initial, ...changes, kind, request } });
    showToast({ text: t("titles.added", { name: title.name }) });
    setAddedId(title.id);
  });
  useEffect(() => void (addedId && navigation.replace("OfficeTitle", { id: addedId })), [addedId, navigation]);

  function add(): void {
    const changes = form.read();
    if (changes) adding.mutate(changes);
  }
  const footer = (
    <>
      <Refused error={adding.error} faulty={form.inputs} />
      <Button label={t("titles.addConfirm")} busy={adding.isPending} onPress={add} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header back title={t(`titles.add.${kind}`)} subtitle={t(`titles.next.${kind}`)} />
      <View className="max-w-2xl gap-3">
        {form.inputs.map((input) => (
          <FormControl key={input.name} input={input} />
        ))}
      </View>
      <LeaveGuard unsaved={form.dirty && !addedId} />
    </Screen>
  );
}
