import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useLocale } from "@/hooks/use-locale";
import { utcDate } from "@/shared/rules/calendar";
import { Button } from "./button";

export type DateFieldProps = { label: string; value: string; latest: string; onChange(date: string): void };

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactElement {
  const { format, language } = useLocale();
  const [open, setOpen] = useState(false);
  // iOS draws its own button. Android's picker is a dialog, shown for as long as it is mounted.
  const isDialog = Platform.OS === "android";
  return (
    <View className="items-start">
      {isDialog && <Button kind="secondary" label={format.date(value, "medium")} onPress={() => setOpen(true)} />}
      {(open || !isDialog) && (
        <DateTimePicker
          accessibilityLabel={label}
          mode="date"
          locale={language}
          timeZoneName="UTC"
          value={new Date(`${value}T12:00:00Z`)}
          maximumDate={new Date(`${latest}T12:00:00Z`)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(utcDate(date));
          }}
        />
      )}
    </View>
  );
}
