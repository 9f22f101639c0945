import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View, type TextInputProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAction } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { failureCode, type FailureCode } from "@/lib/api/http";
import { failureText } from "@/lib/i18n/failure-text";
import { Button, IconButton } from "./button";
import { cn } from "./cn";
import { Failure, Field } from "./field";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

type SheetProps = { title: string; onClose(): void };

/** Shown for as long as it is mounted. A `tall` one keeps its height, so that nothing moves as its content changes. */
export function Sheet({
  title,
  onClose,
  tall,
  children,
}: SheetProps & { tall?: boolean; children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <ThemeScope className="flex-1 bg-black/60">
        <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end">
          <Pressable aria-hidden tabIndex={-1} className="min-h-16 flex-1" onPress={onClose} />
          <View
            className={cn(
              "w-full max-w-xl shrink self-center rounded-t-sheet border-t border-line bg-page",
              tall && "h-4/5",
            )}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center gap-3 p-4">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-6">
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

export function ConfirmSheet({
  text,
  confirm,
  onConfirm,
  ...sheet
}: SheetProps & { text: string; confirm: string; onConfirm(): Promise<unknown> }): ReactElement {
  const { t } = useLocale();
  const action = useAction(() => onConfirm().then(sheet.onClose), { showsOwnError: true });
  return (
    <Sheet {...sheet}>
      <Text tone="quiet">{text}</Text>
      <Failure error={action.error} />
      <Button kind="danger" label={confirm} busy={action.isPending} onPress={() => action.mutate()} />
      <Button kind="secondary" label={t("common.cancel")} onPress={sheet.onClose} />
    </Sheet>
  );
}

type PromptProps = SheetProps & {
  field: TextInputProps & { label: string };
  initial?: string;
  children?: ReactNode;
  confirm: string;
  /** Wording for failures that mean something particular here. */
  messages?: Partial<Record<FailureCode, string>>;
  onSubmit(text: string): Promise<unknown>;
};

/** Asks for one line of text, and keeps it in place if saving fails. */
export function PromptSheet({
  field,
  initial = "",
  confirm,
  messages,
  onSubmit,
  children,
  ...sheet
}: PromptProps): ReactElement {
  const [text, setText] = useState(initial);
  const action = useAction(() => onSubmit(text.trim()).then(sheet.onClose), { showsOwnError: true });
  const submit = (): void => void (text.trim() && action.mutate());
  return (
    <Sheet {...sheet}>
      <Field
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={action.error && (messages?.[failureCode(action.error)] ?? failureText(action.error))}
        {...field}
      />
      {children}
      <Button label={confirm} disabled={!text.trim()} busy={action.isPending} onPress={submit} />
    </Sheet>
  );
}
