import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { officeText as t } from "@/hooks/use-office-text";
import type { StepState } from "@/shared/rules/checklist";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/row";

const MARKS = {
  done: { name: "watched", tone: "up" },
  due: { name: "attention", tone: "accent" },
  overdue: { name: "alert", tone: "down" },
  waiting: { name: "unwatched", tone: "quiet" },
  skipped: { name: "unwatched", tone: "quiet" },
} as const;

type Props = { state: StepState; title: string; detail?: string; onPress?(): void; children?: ReactNode };

export function StepRow({ state, children, ...row }: Props): ReactElement {
  const mark = (
    <View role="img" aria-label={t(`week.state.${state}`)}>
      <Icon size={22} {...MARKS[state]} />
    </View>
  );
  return (
    <View testID="step">
      <Row start={mark} {...row} />
      {children ? <View className="gap-2 pb-3.5">{children}</View> : null}
    </View>
  );
}
