import { useState } from "react";
import { TYPED_VALUES } from "@/shared/rules/typed-values";
import { officeText as t } from "./use-office-text";

export type FormField<Name extends string = string> = {
  name: Name;
  type: keyof typeof TYPED_VALUES;
  required?: boolean;
  label?: string;
  hint?: string;
  /** Offered in place of typing, by their labels. */
  choices?: Record<string, string>;
};
export type FormInput = FormField & { text: string; value: unknown; error: string | null; change(text: string): void };
export type Form<Values> = {
  inputs: FormInput[];
  dirty: boolean;
  change(name: keyof Values, text: string): void;
  /** The values that were changed, so that saving overwrites nothing else. Null if one is at fault, which then shows. */
  read(): Partial<Values> | null;
  reset(): void;
};

function asText(value: unknown): string {
  return Array.isArray(value) ? value.join(", ") : String(value ?? "");
}

function faultOf({ type, required }: FormField, value: unknown): string | null {
  if (value === undefined) return t(`form.bad.${type}` as "form.bad.whole");
  return required && value === null ? t("form.required") : null;
}

export function useForm<Values>(
  fields: FormField<keyof Values & string>[],
  initial: { [Name in keyof Values]?: unknown },
): Form<Values> {
  const [typed, setTyped] = useState<Partial<Record<keyof Values, string>>>({});
  const [tried, setTried] = useState(false);
  const change = (name: keyof Values, text: string): void => setTyped((before) => ({ ...before, [name]: text }));
  const inputs = fields.map((field) => {
    const text = typed[field.name] ?? asText(initial[field.name]);
    const value = text.trim() ? TYPED_VALUES[field.type](text.trim()) : null;
    // What a feed stored is not the organiser's to answer for.
    const fault = text && text === asText(initial[field.name]) ? null : faultOf(field, value);
    return {
      ...field,
      text,
      value,
      fault,
      error: tried ? fault : null,
      change: (next: string) => change(field.name, next),
    };
  });
  const changed = inputs.filter(({ name, text }) => text !== asText(initial[name]));
  return {
    inputs,
    dirty: changed.length > 0,
    change,
    read() {
      setTried(true);
      if (inputs.some(({ fault }) => fault)) return null;
      return Object.fromEntries(changed.map(({ name, value }) => [name, value])) as Partial<Values>;
    },
    reset() {
      setTyped({});
      setTried(false);
    },
  };
}
