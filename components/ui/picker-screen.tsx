import type { UseQueryResult } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import { useAction } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { outlastingDoubleTap } from "@/lib/device/double-tap";
import type { Choice } from "@/shared/rules/choices";
import { Input } from "./field";
import { Icon } from "./icon";
import { Row } from "./row";
import { Header, CardListScreen } from "./screen";
import { EmptyState, Loaded } from "./states";
import { Text } from "./text";

type Props = {
  title: string;
  about: string;
  hint: string;
  typed: string;
  onType(text: string): void;
  query: UseQueryResult<unknown>;
  /** Those that match what was typed. */
  choices: Choice[];
  chosen: string | undefined;
  /** Stands before a choice that not everyone may make. */
  gate?(choose: () => void): void;
  onChoose(value: string): unknown;
};

/** One choice from a long list, with search. It goes back once the choice is saved. */
export function PickerScreen({
  title,
  about,
  hint,
  typed,
  onType,
  query,
  choices,
  chosen,
  gate = (action) => action(),
  onChoose,
}: Props): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  const hasChosen = useRef(false);
  const saving = useAction(async (value: string) => {
    await outlastingDoubleTap(onChoose(value));
    if (go.isFocused()) go.goBack();
  });
  const ticked = saving.isPending ? saving.variables : chosen;

  function choose(value: string): void {
    if (hasChosen.current) return;
    hasChosen.current = true;
    saving.mutate(value, { onSettled: () => void (hasChosen.current = false) });
  }

  return (
    <CardListScreen
      data={choices}
      keyExtractor={({ value }) => value}
      renderItem={({ item }) => (
        <Row
          title={item.title}
          detail={item.detail}
          end={item.value === ticked && <Icon name="check" tone="accent" />}
          onPress={() => gate(() => choose(item.value))}
        />
      )}
      above={
        <>
          <Header back title={title} />
          <Text variant="caption" tone="quiet">
            {about}
          </Text>
          <Input
            label={hint}
            placeholder={hint}
            inputMode="search"
            maxLength={60}
            value={typed}
            onChangeText={onType}
          />
        </>
      }
      below={
        <Loaded query={query}>
          {() =>
            choices.length === 0 && <EmptyState icon="search" title={t("search.none")} text={t("search.noneText")} />
          }
        </Loaded>
      }
    />
  );
}
