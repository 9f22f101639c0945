import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { ErrorText } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Loaded, Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction, useOnline, useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { rereadProfile } from "@/lib/api/account";
import type { ScreenProps } from "@/lib/device/navigation";
import { refresh } from "@/lib/api/queries";
import { showToast } from "@/lib/device/toast";
import { accountKey } from "@/lib/device/session";
import { localBilling as billing, useForcedOutcome } from "@/services/local-billing";
import type { PlanId, Subscription } from "@/shared/contracts/billing";

const BENEFITS = [
  ["noAds", "close"],
  ["archive", "history"],
  ["analytics", "chart"],
  ["tiers", "table"],
  ["trending", "globe"],
  ["forYou", "premium"],
  ["theming", "moon"],
] as const;
const SETBACKS = { purchased: null, failed: "failed", cancelled: "abandoned" } as const;

type Setback = "failed" | "abandoned" | "nothingToRestore" | null;

export function PaywallScreen({ navigation }: ScreenProps<"Paywall">): ReactElement {
  const { t, format } = useLocale();
  const user = useUser();
  const online = useOnline();
  const { premium } = usePremium();
  const { outcome } = useForcedOutcome();
  const [setback, setSetback] = useState<Setback>(null);
  const plans = useQuery({ queryKey: ["plans"], queryFn: billing.getPlans });
  const subscription = useQuery({
    queryKey: [accountKey(user), "subscription"],
    queryFn: billing.status,
    enabled: user !== null,
  }).data;

  const action = useAction(async (step: () => Promise<Setback>) => {
    setSetback(await step());
    await rereadProfile();
    await refresh();
  });
  const standing = ({ status, periodEnd }: Subscription): string =>
    t(`premium.status.${status}`, { date: format.date(periodEnd, "medium") });
  const run = (step: () => Promise<Setback>) => () => (user ? action.mutate(step) : navigation.navigate("SignIn"));
  const buy = (plan: PlanId): (() => void) => run(async () => SETBACKS[await billing.purchase(plan)]);
  const restore = run(async () => {
    const restored = await billing.restore();
    if (!restored || restored.status === "expired") return "nothingToRestore";
    showToast({ text: standing(restored) });
    return null;
  });
  const disabled = !online || action.isPending;

  return (
    <Screen>
      <Header back title={t("premium.title")} subtitle={t("premium.about")} />
      {premium && user?.premiumUntil && (!subscription || subscription.status === "expired") ? (
        <Notice
          icon="premium"
          tone="accent"
          text={t("premium.until", { date: format.date(user.premiumUntil, "medium") })}
        />
      ) : (
        subscription && <Notice icon="premium" tone="accent" text={standing(subscription)} />
      )}
      <CardList>
        {BENEFITS.map(([name, icon]) => (
          <Row key={name} title={t(`premium.benefit.${name}`)} start={<Icon name={icon} tone="accent" />} />
        ))}
      </CardList>
      {!online && <ErrorText>{t("premium.offline")}</ErrorText>}
      {setback && <ErrorText>{t(`premium.${setback}`)}</ErrorText>}
      <Loaded query={plans} rows={1}>
        {(onSale) => (
          <>
            {onSale.length === 0 && !premium && <Notice icon="lock" text={t("premium.notForSale")} />}
            {subscription?.status === "active" ? (
              <Button
                kind="danger"
                label={t("premium.cancel")}
                disabled={disabled}
                onPress={run(() => billing.cancel().then(() => null))}
              />
            ) : (
              onSale.map(({ id, priceUsd }) => (
                <Button
                  key={id}
                  label={t(`premium.plan.${id}`, { price: format.price(priceUsd) })}
                  disabled={disabled}
                  onPress={buy(id)}
                />
              ))
            )}
            <Button kind="plain" label={t("premium.restore")} disabled={disabled} onPress={restore} />
            {onSale.length > 0 && (
              <>
                <Text variant="caption" tone="quiet">
                  {t("premium.testMode")}
                </Text>
                <ChipGroup
                  values={["succeed", "fail", "cancel"] as const}
                  labelOf={(one) => t(`premium.outcome.${one}`)}
                  isSelected={(one) => one === outcome}
                  onPress={(one) => useForcedOutcome.setState({ outcome: one })}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
