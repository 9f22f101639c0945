import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useForm, type FormField, type FormInput } from "@/hooks/use-form";
import { useChange } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import { localDate } from "@/shared/rules/calendar";
import { Button } from "../ui/button";
import { ChipGroup } from "../ui/chip-group";
import { ErrorText, Field } from "../ui/field";
import { SwitchRow } from "../ui/row";
import { Text } from "../ui/text";
import { fieldName } from "./field-names";
import { OptionalDate } from "./optional-date";
import { Refused } from "./refused";

type InputProps = { input: FormInput; focused?: boolean; onSubmit?(): void };

function Control({ input, focused, onSubmit }: InputProps): ReactElement {
  const { type, text, error, choices, change, label = fieldName(input.name) } = input;
  const { now, timeZone } = useViewer();
  if (type === "switch") return <SwitchRow title={label} value={text === "true"} onChange={(on) => change(`${on}`)} />;
  if (choices || type === "date") {
    return (
      <View className="gap-1.5">
        <Text variant="label" tone="quiet">
          {label}
        </Text>
        {choices ? (
          <ChipGroup
            values={Object.keys(choices)}
            labelOf={(choice) => choices[choice] ?? choice}
            isSelected={(choice) => choice.toLowerCase() === text.toLowerCase()}
            onPress={change}
          />
        ) : (
          <OptionalDate label={label} value={text} suggested={localDate(now, timeZone)} onChange={change} />
        )}
        {error && <ErrorText>{error}</ErrorText>}
      </View>
    );
  }
  return (
    <Field
      label={label}
      value={text}
      error={error}
      onChangeText={change}
      autoFocus={focused}
      inputMode={type === "whole" ? "numeric" : "text"}
      {...(type === "prose"
        ? { multiline: true, textAlignVertical: "top", className: "min-h-24 py-3" }
        : { onSubmitEditing: onSubmit })}
    />
  );
}

export function FormControl(props: InputProps): ReactElement {
  const { type, value, hint } = props.input;
  // A figure is read back in full, where a lost digit shows.
  const note = type === "money" && typeof value === "number" ? format.usd(value) : hint;
  return (
    <View className="gap-1">
      <Control {...props} />
      {note && (
        <Text variant="caption" tone="quiet" figures>
          {note}
        </Text>
      )}
    </View>
  );
}

type Props<Values> = {
  fields?: FormField<keyof Values & string>[];
  initial?: { [Name in keyof Values]?: unknown };
  focus?: keyof Values;
  text?: string;
  confirm?: string;
  danger?: boolean;
  onSubmit(changes: Partial<Values>): unknown;
  onDone(): void;
  children?: ReactNode;
};

/** A sheet's form, or with no fields its question. What was typed stays in place if saving fails. */
export function SheetForm<Values>({ fields = [], initial = {}, ...props }: Props<Values>): ReactElement {
  const form = useForm<Values>(fields, initial);
  const saving = useChange(async (changes: Partial<Values>) => {
    await props.onSubmit(changes);
    props.onDone();
  });
  function submit(): void {
    const changes = form.read();
    if (changes && !saving.isPending) saving.mutate(changes);
  }
  return (
    <>
      {props.text && <Text tone="quiet">{props.text}</Text>}
      {form.inputs.map((input) => (
        <FormControl key={input.name} input={input} focused={input.name === props.focus} onSubmit={submit} />
      ))}
      <Refused error={saving.error} />
      <Button
        kind={props.danger ? "danger" : "primary"}
        label={props.confirm ?? t("form.save")}
        busy={saving.isPending}
        onPress={submit}
      />
      {props.children}
    </>
  );
}
