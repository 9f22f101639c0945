import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { foldName } from "@/shared/rules/names";
import { Input } from "./field";
import { Icon } from "./icon";
import { Row } from "./row";
import { Header, CardListScreen } from "./screen";
import { EmptyState, Loaded } from "./states";
import { Text } from "./text";

type Choice = { value: string; title: string; detail?: string };
type Props = {
  title: string;
  about: string;
  hint: string;
  query: UseQueryResult<unknown>;
  choices: Choice[];
  chosen: string | undefined;
  onChoose(value: string): void;
};

/** One choice from a long list, with search. */
export function PickerScreen({ title, about, hint, query, choices, chosen, onChoose }: Props): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const wanted = foldName(typed);
  const shown = choices.filter((choice) =>
    foldName(`${choice.title} ${choice.detail ?? ""} ${choice.value}`).includes(wanted),
  );
  return (
    <CardListScreen
      data={shown}
      keyExtractor={({ value }) => value}
      renderItem={({ item: { value, ...row } }) => (
        <Row {...row} end={value === chosen && <Icon name="check" tone="accent" />} onPress={() => onChoose(value)} />
      )}
      above={
        <>
          <Header back title={title} />
          <Text variant="caption" tone="quiet">
            {about}
          </Text>
          <Input label={hint} placeholder={hint} inputMode="search" value={typed} onChangeText={setTyped} />
        </>
      }
      below={
        <Loaded query={query}>
          {() =>
            shown.length === 0 && <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />
          }
        </Loaded>
      }
    />
  );
}
