import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFeedCheck, type FeedSource } from "@/hooks/use-feed-check";
import { useGo } from "@/hooks/use-go";
import { tellOutcome, useChange } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { FeedKind } from "@/shared/contracts/imports";
import type { Check, Choices } from "@/shared/contracts/publishing";
import { unique } from "@/shared/lists";
import { isWeekend } from "@/shared/rules/weekends";
import { Button, IconButton } from "../../ui/button";
import { Header, Screen } from "../../ui/screen";
import { SectionHeader } from "../../ui/section-header";
import { Segmented } from "../../ui/segmented";
import { Waiting } from "../../ui/states";
import { Text } from "../../ui/text";
import { ConcernList } from "../concern-list";
import { LeaveGuard } from "../leave-guard";
import { causeOf, Refused } from "../refused";
import { SideBySide } from "../side-by-side";
import { CheckSheet } from "./check-sheet";
import { concernsOf, openDoubts } from "./concerns";
import { outcomeOf, Summary } from "./outcome";
import { PreviewTable } from "./preview-table";
import type { OpenSheet, Review } from "./review";

const MOST_CONCERNS = 20;
const STAGES = (["estimates", "final"] as const).map((value) => ({ value, label: t(`paste.stage.${value}`) }));

function subtitleOf(check: Check | undefined): string {
  const rows = check?.preview.rows ?? [];
  const weekends = unique(rows.map(({ values }) => String(values.weekendStart))).filter(isWeekend);
  const [weekend, another] = weekends;
  const chart = weekend
    ? [another ? t("preview.weekends") : format.weekend(weekend), rows[0]?.values.market ?? "US"]
    : [];
  return [...chart, t("preview.unpublished")].join(" · ");
}

function Stage({ check, draft }: Review): ReactElement {
  const isFinal =
    check.report?.charts[0]?.final ??
    check.preview.rows.every(({ values }) => values.final ?? values.estimate === false);
  return (
    <Segmented
      options={STAGES}
      value={isFinal ? "final" : "estimates"}
      onChange={(stage) => draft.assign("set", { final: String(stage === "final") })}
    />
  );
}

function Findings(review: Review): ReactElement {
  const concerns = concernsOf(review);
  const doubtfulLines = openDoubts(review).map(({ line }) => line);
  return (
    <SideBySide firstIsWider>
      <>
        {review.draft.kind === "charts" && <Stage {...review} />}
        <PreviewTable
          preview={review.check.preview}
          doubtfulLines={doubtfulLines}
          matches={review.draft.matches}
          open={review.open}
        />
      </>
      <>
        <SectionHeader title={concerns.length ? t("concerns.title", { count: concerns.length }) : t("concerns.none")} />
        <ConcernList concerns={concerns.slice(0, MOST_CONCERNS)} />
        {!concerns.some(({ blocks }) => blocks) && <Summary {...review} />}
      </>
    </SideBySide>
  );
}

type Props = { kind: FeedKind; source: FeedSource; choices: Partial<Choices>; onRestart(): void };

export function CheckScreen({ kind, source, choices, onRestart }: Props): ReactElement {
  const go = useGo();
  const draft = useFeedCheck(kind, source, choices);
  const [shown, open] = useState<OpenSheet | null>(null);
  const publishing = useChange(async () => tellOutcome(t("outcome.published"), await draft.publish()));
  const published = publishing.isSuccess;
  useEffect(() => void (published && go.goBack()), [published, go]);

  const { data: check, error, isFetching } = draft.query;
  const review = check && { check, draft, open };
  const isReady = review?.check.report && !isFetching && !concernsOf(review).some(({ blocks }) => blocks);
  const unreadable = causeOf(error);
  const options = { label: t("options.title"), onPress: () => open({ sheet: "options" }) };
  const restart = { label: t("options.restart"), onPress: onRestart };
  const footer = (
    <>
      <Refused error={publishing.error} />
      <View className="flex-row items-center justify-end gap-3">
        <Text role="status" variant="caption" tone="quiet" className="max-w-[45%]">
          {isFetching ? t("preview.checking") : review ? outcomeOf(review) : t("preview.notReady")}
        </Text>
        <Button
          className="max-w-sm flex-1"
          label={t("preview.publish")}
          disabled={!isReady}
          busy={publishing.isPending}
          onPress={() => publishing.mutate()}
        />
      </View>
    </>
  );
  return (
    <Screen footer={footer}>
      <Header
        back
        title={t(kind === "charts" ? "preview.chart" : "preview.table")}
        subtitle={subtitleOf(check)}
        actions={<IconButton icon="more" {...options} />}
      />
      {review ? (
        <Findings {...review} />
      ) : unreadable ? (
        <ConcernList
          concerns={[{ key: "file", title: t("concerns.unreadable"), text: unreadable, answers: [restart, options] }]}
        />
      ) : (
        <Waiting query={draft.query} />
      )}
      {shown && <CheckSheet {...{ shown, check, draft, open, onRestart }} onClose={() => open(null)} />}
      <LeaveGuard unsaved={!published} />
    </Screen>
  );
}
