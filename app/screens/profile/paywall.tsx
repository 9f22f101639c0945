import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { ErrorText } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { ConfirmSheet } from "@/components/ui/sheet";
import { Loaded, Notice } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAction, useOnline, useUser } from "@/hooks/use-api";
import { useGameSettings } from "@/hooks/use-game-settings";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { takeLockedAction, useHasPremium } from "@/hooks/use-premium";
import { rereadProfile } from "@/lib/api/account";
import { outlastingDoubleTap } from "@/lib/device/double-tap";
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

async function catchUp(): Promise<void> {
  await rereadProfile();
  await refresh();
}

/** Once a visitor who came without Premium has it, takes them back to what was locked, and on through the lock. */
function useReturnWhenUnlocked(busy: boolean): void {
  const { t } = useLocale();
  const go = useGo();
  const premium = useHasPremium();
  const inView = useIsFocused();
  const isLocked = useRef(!premium);
  const [lockedAction] = useState(takeLockedAction);
  useEffect(() => {
    if (!isLocked.current || !premium || !inView || busy) return;
    isLocked.current = false;
    showToast({ text: t("premium.unlocked") });
    go.goBack();
    lockedAction?.();
  }, [premium, inView, busy, go, lockedAction, t]);
}

export function PaywallScreen(): ReactElement {
  const go = useGo();
  const isFree = useGameSettings()?.premiumForAll;
  const [cancelling, setCancelling] = useState(false);
  const { t, format } = useLocale();
  const user = useUser();
  const online = useOnline();
  const premium = useHasPremium();
  const { outcome } = useForcedOutcome();
  const [setback, setSetback] = useState<Setback>(null);
  const plans = useQuery({ queryKey: ["plans"], queryFn: billing.getPlans });
  const subscription = useQuery({
    queryKey: [accountKey(user), "subscription"],
    queryFn: billing.status,
    enabled: user !== null,
  }).data;

  const action = useAction(async (step: () => Promise<Setback>) => {
    setSetback(await outlastingDoubleTap(step()));
    await catchUp();
  });
  useReturnWhenUnlocked(action.isPending);
  const standing = ({ status, periodEnd }: Subscription): string =>
    t(`premium.status.${status}`, { date: format.date(periodEnd, "medium") });
  const run = (step: () => Promise<Setback>) => () => (user ? action.mutate(step) : go.navigate("SignIn"));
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
      {isFree && <Notice icon="premium" tone="accent" text={t("premium.forAll")} />}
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
                onPress={() => setCancelling(true)}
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
            {!isFree && <Button kind="plain" label={t("premium.restore")} disabled={disabled} onPress={restore} />}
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
      {cancelling && subscription && (
        <ConfirmSheet
          title={t("premium.cancel")}
          text={t("premium.cancelText", { date: format.date(subscription.periodEnd, "medium") })}
          confirm={t("premium.cancel")}
          onConfirm={() => billing.cancel().then(catchUp)}
          onClose={() => setCancelling(false)}
        />
      )}
    </Screen>
  );
}
