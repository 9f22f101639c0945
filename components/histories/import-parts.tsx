import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useAnswer } from "@/hooks/use-histories";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { HistoryImport, HistoryQuestion } from "@/shared/contracts/histories";
import { unique } from "@/shared/lists";
import { TitleRow } from "../titles/title-row";
import { Button } from "../ui/button";
import { Card, CardList } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";

type Props = { view: HistoryImport };

const COUNTED = [
  ["diary", "diary"],
  ["episodes", "watched"],
  ["follows", "tv"],
  ["listed", "bookmark"],
  ["others", "list"],
] as const;
const FIRST_WAITING = 5;

export const addsAnything = ({ counts }: HistoryImport): boolean => COUNTED.some(([kind]) => counts[kind] > 0);

export function Counts({ view }: Props): ReactElement {
  const { t, format } = useLocale();
  const { counts } = view;
  return (
    <View testID="import-counts" className="gap-2">
      <CardList>
        {!addsAnything(view) && <Row title={t("imports.nothingNew")} />}
        {COUNTED.filter(([kind]) => counts[kind] > 0).map(([kind, icon]) => (
          <Row
            key={kind}
            title={t(`imports.count.${kind}`)}
            start={<Icon name={icon} tone="accent" />}
            end={
              <Text variant="heading" figures>
                {format.number(counts[kind])}
              </Text>
            }
          />
        ))}
      </CardList>
      <Text variant="caption" tone="quiet">
        {counts.known ? t("imports.known", { number: format.number(counts.known) }) : t("imports.promise")}
      </Text>
    </View>
  );
}

function Question({ id, question }: { id: number; question: HistoryQuestion }): ReactElement {
  const { t, format } = useLocale();
  const { key, name, year, candidates } = question;
  const answer = useAnswer(id, key);
  return (
    <Card highlighted testID="import-question" className="pb-1">
      <Text variant="strong">{dotted(name, year && format.plain(year))}</Text>
      {candidates.map((title) => (
        <TitleRow key={title.id} title={title} more={title.about} onPress={() => answer.mutate(title.id)} />
      ))}
      <Button
        kind="plain"
        label={t("imports.noneOfThese")}
        busy={answer.isPending}
        onPress={() => answer.mutate(null)}
      />
    </Card>
  );
}

export function Questions({ view: { id, questions, unsureCount } }: Props): ReactElement | null {
  const { t, format } = useLocale();
  if (!unsureCount) return null;
  return (
    <>
      <SectionHeader title={t("imports.which")} note={format.number(unsureCount)} />
      <Text variant="caption" tone="quiet">
        {t("imports.whichText")}
      </Text>
      {questions.map((question) => (
        <Question key={question.key} id={id} question={question} />
      ))}
    </>
  );
}

export function WaitingTitles({ view: { waiting, waitingCount } }: Props): ReactElement | null {
  const { t, format } = useLocale();
  const [isOpen, setOpen] = useState(false);
  if (!waitingCount) return null;
  const shown = isOpen ? waiting : waiting.slice(0, FIRST_WAITING);
  return (
    <>
      <SectionHeader title={t("imports.waiting")} note={format.number(waitingCount)} />
      <Text variant="caption" tone="quiet">
        {t("imports.waitingText")}
      </Text>
      <CardList>
        {shown.map(({ name, year, episodes }, at) => (
          <Row
            key={at}
            title={name}
            detail={dotted(
              year && format.plain(year),
              episodes > 0 && t("imports.lacking", { number: format.number(episodes) }),
            )}
          />
        ))}
        {waitingCount > shown.length && (
          <Row
            title={t("imports.more", { number: format.number(waitingCount - shown.length) })}
            onPress={shown.length < waiting.length ? () => setOpen(true) : undefined}
          />
        )}
      </CardList>
    </>
  );
}

export function Remarks({ view: { remarks } }: Props): ReactElement | null {
  const { t, format } = useLocale();
  if (!remarks.length) return null;
  return (
    <>
      <SectionHeader title={t("imports.leftOut")} />
      <CardList>
        {remarks.map(({ reason, count, examples }) => (
          <View key={reason} className="flex-row gap-3 py-3">
            <View className="flex-1">
              <Text>{t(`imports.reason.${reason}`)}</Text>
              <Text variant="caption" tone="quiet">
                {dotted(...unique(examples))}
              </Text>
            </View>
            <Text tone="quiet" figures>
              {format.number(count)}
            </Text>
          </View>
        ))}
      </CardList>
    </>
  );
}
