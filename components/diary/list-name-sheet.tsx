import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useLocale } from "@/hooks/use-locale";
import { listNameOf, MAX_LIST_NAME_LENGTH } from "@/shared/rules/diary";
import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { Sheet } from "../ui/sheet";

type FormProps = { initial?: string; onName(name: string): void; children?: ReactNode };

export function ListNameForm({ initial = "", onName, children }: FormProps): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState(initial);
  const submitted = useRef(false);
  const name = listNameOf(typed);

  function submit(): void {
    if (!name || submitted.current) return;
    submitted.current = true;
    onName(name);
  }

  return (
    <>
      <Field
        autoFocus
        autoCapitalize="sentences"
        label={t("lists.name")}
        maxLength={MAX_LIST_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={typed.trim() && !name ? t("lists.blankName") : null}
      />
      {children}
      <Button label={t("common.save")} disabled={!name} onPress={submit} />
    </>
  );
}

export function ListNameSheet({
  title,
  onName,
  onClose,
  ...form
}: FormProps & { title: string; onClose(): void }): ReactElement {
  function finish(name: string): void {
    onClose();
    onName(name);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ListNameForm {...form} onName={finish} />
    </Sheet>
  );
}
