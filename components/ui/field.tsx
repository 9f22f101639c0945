import type { ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";
import { cn } from "./cn";
import { failureText } from "@/lib/i18n/failure-text";
import { Text, textAlign, type Align } from "./text";

type InputProps = TextInputProps & { label: string; invalid?: boolean; align?: Align };

/** An input whose label is heard but not seen. */
export function Input({ label, invalid, align = "start", className, ...props }: InputProps): ReactElement {
  const { mirrored } = useLocale();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}

      placeholderTextColor={usePalette().quiet}
      autoCapitalize="none"
      autoCorrect={false}
      style={{ textAlign: textAlign(align, mirrored) }}
      className={cn(
        "min-h-11 rounded-control border bg-raised px-3.5 text-[1rem] text-text",
        invalid ? "border-down" : "border-raised",
        className,
      )}
      {...props}
    />
  );
}

export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <Text role="alert" variant="caption" tone="down">
      {children}
    </Text>
  );
}

/** Why an action failed, if it did. */
export function Failure({ error }: { error: Error | null }): ReactElement | null {
  return error && <ErrorText>{failureText(error)}</ErrorText>;
}

export function Field({ error, ...props }: InputProps & { error?: string | null }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        {props.label}
      </Text>
      <Input invalid={Boolean(error)} className="min-h-12" {...props} />
      {error && <ErrorText>{error}</ErrorText>}
    </View>
  );
}
