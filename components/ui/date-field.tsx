import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { utcDate } from "@/shared/rules/calendar";
import { Button } from "./button";

export type DateFieldProps = { label: string; value: string; latest: string; onChange(date: string): void };

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactElement {
  const { format, language } = useLocale();
  const picker = {
    mode: "date",
    timeZoneName: "UTC",
    value: new Date(`${value}T12:00:00Z`),
    maximumDate: new Date(`${latest}T12:00:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(utcDate(date)),
  } as const;
  // iOS draws its own button. Android's dialog, as a component, would jump back to the old date at every render.
  return (
    <View className="items-start">
      {Platform.OS === "android" ? (
        <Button
          kind="secondary"
          label={format.date(value, "medium")}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <DateTimePicker accessibilityLabel={label} locale={language} {...picker} />
      )}
    </View>
  );
}
