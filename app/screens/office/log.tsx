import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { fieldName, shownValue } from "@/components/office/field-names";
import { useRead } from "@/hooks/use-api";
import { momentOf, UNSAVED } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import type { Change } from "@/shared/contracts/change-log";

function Entry({ change }: { change: Change }): ReactElement {
  const { values = {}, ...details } = change.details;
  const who = change.byCommand ? t("log.command") : (change.organiser ?? t("log.deleted"));
  const wording = { ...details, player: change.player ?? t("log.deleted"), defaultValue: change.action };
  return (
    <Row title={t(`log.actions.${change.action as string}`, wording)} detail={`${who} · ${momentOf(change.madeAt)}`}>
      {Object.entries(values as object).map(([field, value]) => (
        <Text key={field} variant="caption" numberOfLines={2}>
          {`${fieldName(field)}: ${shownValue(field, value)}`}
        </Text>
      ))}
    </Row>
  );
}

function Page({ before }: { before?: number }): ReactElement {
  const [showsOlder, setShowsOlder] = useState(false);
  return (
    <Loaded query={useRead("GET /admin/log", { query: { before } }, UNSAVED)}>
      {({ changes, nextBefore }) =>
        changes.length ? (
          <>
            <CardList>
              {changes.map((change) => (
                <Entry key={change.id} change={change} />
              ))}
            </CardList>
            {nextBefore !== null && showsOlder && <Page before={nextBefore} />}
            {nextBefore !== null && !showsOlder && (
              <Button kind="secondary" label={t("shell.more")} onPress={() => setShowsOlder(true)} />
            )}
          </>
        ) : (
          <EmptyState icon="history" title={t("log.none")} text={t("log.noneText")} />
        )
      }
    </Loaded>
  );
}

export function LogScreen(): ReactElement {
  return (
    <Screen>
      <Header back title={t("log.title")} subtitle={t("log.about")} />
      <Page />
    </Screen>
  );
}
