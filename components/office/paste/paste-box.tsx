import { getStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { FeedSource } from "@/hooks/use-feed-check";
import { officeText as t } from "@/hooks/use-office-text";
import { pickFile } from "@/lib/device/pick-file";
import type { FeedKind } from "@/shared/contracts/imports";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { ErrorText, Input } from "../../ui/field";
import { Header, Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

/** More at once than a key or a word suggestion types. */
const PASTED_CHARACTERS = 20;

type Props = { kind: FeedKind; title: string; subtitle?: string; initial: string; onGiven(source: FeedSource): void };

export function PasteBox({ kind, initial, onGiven, ...header }: Props): ReactElement {
  const [text, setText] = useState(initial);
  const [clipboardFailed, setClipboardFailed] = useState(false);

  function type(next: string): void {
    setText(next);
    const isPastedTable = next.length - text.length > PASTED_CHARACTERS && next.trim().includes("\n");
    if (isPastedTable) onGiven(next);
  }
  async function readClipboard(): Promise<void> {
    const copied = await getStringAsync().catch(() => "");
    if (copied.trim()) onGiven(copied);
    else setClipboardFailed(true);
  }
  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file) onGiven([file]);
  }

  return (
    <Screen footer={<Button label={t("paste.check")} disabled={!text.trim()} onPress={() => onGiven(text)} />}>
      <Header back {...header} />
      <Text tone="quiet">{t("paste.how")}</Text>
      <Input
        autoFocus
        multiline
        textAlignVertical="top"
        className="min-h-48 py-3"
        label={t("paste.box")}
        placeholder={t(`paste.examples.${kind}`)}
        value={text}
        onChangeText={type}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip icon="copy" label={t("paste.clipboard")} onPress={() => void readClipboard()} />
        <Chip icon="upload" label={t("paste.file")} onPress={() => void chooseFile()} />
      </View>
      {clipboardFailed && <ErrorText>{t("paste.clipboardFailed")}</ErrorText>}
      <Text variant="caption" tone="quiet">
        {t("paste.formats")}
      </Text>
    </Screen>
  );
}
