import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { officeText as t } from "@/hooks/use-office-text";
import { Chip } from "../ui/chip";
import { DateField } from "../ui/date-field";

const FAR_FUTURE = "2999-12-31";

type Props = { label: string; value: string; suggested: string; onChange(date: string): void };

/** A browser's date field can be empty, but a phone's picker always shows a date. */
export function OptionalDate({ label, value, suggested, onChange }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {value || Platform.OS === "web" ? (
        <DateField label={label} value={value} latest={FAR_FUTURE} onChange={onChange} />
      ) : (
        <Chip icon="calendar" label={t("form.setDate")} onPress={() => onChange(suggested)} />
      )}
      {value ? <Chip label={t("form.noDate")} onPress={() => onChange("")} /> : null}
    </View>
  );
}
