import { useState, type ReactElement } from "react";
import type { TextInputProps } from "react-native";
import { useAction } from "@/hooks/use-api";
import { officeText as t } from "@/hooks/use-office-text";
import { failureCode } from "@/lib/api/http";
import { failureText } from "@/lib/i18n/failure-text";
import { Button } from "../ui/button";
import { Field } from "../ui/field";

type Props = TextInputProps & {
  label: string;
  initial: string;
  /** What to say if the server refuses the text's form. */
  whenInvalid?: string;
  onSave(text: string): Promise<unknown>;
};

/** One line and its Save button. Unlike `PromptSheet`, it fits in a sheet that is open, and can save an empty line. */
export function LineForm({ initial, whenInvalid, onSave, ...field }: Props): ReactElement {
  const [text, setText] = useState(initial);
  const { mutate, isPending, error } = useAction(() => onSave(text.trim()), { showsOwnError: true });
  return (
    <>
      <Field
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => mutate()}
        error={error && ((failureCode(error) === "invalid" && whenInvalid) || failureText(error))}
        {...field}
      />
      <Button label={t("settings.save")} busy={isPending} onPress={() => mutate()} />
    </>
  );
}
