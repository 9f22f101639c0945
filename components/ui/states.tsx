import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useOnline } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { failureCode } from "@/lib/api/http";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";

type Action = { label: string; onPress(): void };
type Query = Pick<UseQueryResult, "error" | "isFetching"> & { refetch(): unknown };

function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={useLocale().t("common.loading")} className="gap-3">
      {Array.from({ length: rows }, (_, at) => (
        <View key={at} className="h-20 rounded-card bg-raised" />
      ))}
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  text,
  action,
}: {
  icon: IconName;
  title: string;
  text: string;
  action?: Action;
}): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-1 rounded-full bg-raised p-4">
        <Icon name={icon} tone="accent" size={28} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text tone="quiet" align="center">
        {text}
      </Text>
      {action && <Button className="mt-3 px-6" {...action} />}
    </View>
  );
}

export function SignInPrompt({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  return (
    <EmptyState
      icon={icon}
      title={t("signIn.needed")}
      text={text}
      action={{ label: t("signIn.title"), onPress: () => go.navigate("SignIn") }}
    />
  );
}

function PremiumPrompt(): ReactElement {
  const { t } = useLocale();
  const go = useGo();
  return (
    <EmptyState
      icon="premium"
      title={t("errors.premium_required")}
      text={t("premium.about")}
      action={{ label: t("premium.see"), onPress: () => go.navigate("Paywall") }}
    />
  );
}

export function Notice({
  icon,
  tone = "quiet",
  text,
  action,
}: {
  icon: IconName;
  tone?: Tone;
  text: string;
  action?: Action & { busy?: boolean };
}): ReactElement {
  return (
    <Card className="min-h-12 flex-row items-center gap-3 py-1.5">
      <Icon name={icon} tone={tone} />
      <Text variant="caption" className="flex-1 py-1">
        {text}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </Card>
  );
}

export function RetryRow({ query }: { query: Query }): ReactElement {
  const { t } = useLocale();
  const action = { label: t("common.retry"), busy: query.isFetching, onPress: () => void query.refetch() };
  return <Notice icon="alert" tone="down" text={t(`errors.${failureCode(query.error)}`)} action={action} />;
}

/** What stands in for content that has not arrived: a skeleton, a retry row, or `missing` if the server has none. */
export function Waiting({
  query,
  rows,
  missing,
}: {
  query: Query;
  rows?: number;
  missing?: ReactElement;
}): ReactElement {
  if (missing && failureCode(query.error) === "not_found") return missing;
  if (failureCode(query.error) === "premium_required") return <PremiumPrompt />;
  return query.error ? <RetryRow query={query} /> : <Skeleton rows={rows} />;
}

type LoadedProps<T> = { query: UseQueryResult<T>; rows?: number; missing?: ReactElement; children(data: T): ReactNode };

/** Saved content stays in view when a later read fails, under a retry row or the offline banner. */
export function Loaded<T>({ query, children, ...waiting }: LoadedProps<T>): ReactElement {
  const online = useOnline();
  if (query.data === undefined || failureCode(query.error) === "not_found")
    return <Waiting query={query} {...waiting} />;
  return (
    <>
      {query.error && online && <RetryRow query={query} />}
      {children(query.data)}
    </>
  );
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useLocale();
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-raised px-4 py-1.5">
      <Icon name="offline" tone="quiet" size={15} />
      <Text variant="label" className="shrink">
        {t("common.offline")}
      </Text>
    </View>
  );
}
