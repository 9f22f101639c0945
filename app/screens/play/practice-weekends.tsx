import { useState, type ReactElement } from "react";
import { Input } from "@/components/ui/field";
import { Row } from "@/components/ui/row";
import { CardListScreen, Header } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import type { ScreenProps } from "@/lib/device/navigation";
import { foldName } from "@/shared/rules/names";

export function PracticeWeekendsScreen({ navigation }: ScreenProps<"PracticeWeekends">): ReactElement {
  const { t, format } = useLocale();
  const query = useRead("GET /practice/weekends", {}, { saved: false });
  const [typed, setTyped] = useState("");
  const words = typed.split(/\s+/).map(foldName).filter(Boolean);
  const weekends = (query.data?.weekends ?? []).filter((weekend) =>
    words.every((word) => foldName(format.weekend(weekend, true)).includes(word)),
  );
  return (
    <CardListScreen
      data={weekends}
      keyExtractor={(weekend) => weekend}
      renderItem={({ item: weekend }) => (
        <Row title={format.weekend(weekend, true)} onPress={() => navigation.popTo("Practice", { weekend })} />
      )}
      above={
        <>
          <Header back title={t("practice.choose")} />
          <Input
            label={t("practice.find")}
            placeholder={t("practice.find")}
            inputMode="search"
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
      below={
        <Loaded query={query}>
          {() =>
            weekends.length === 0 && <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />
          }
        </Loaded>
      }
    />
  );
}
