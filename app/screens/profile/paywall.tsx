import type { ReactElement } from "react";
import { CardList } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Header, Screen } from "@/components/ui/screen";
import { Notice } from "@/components/ui/states";
import { useUser } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";

const BENEFITS = [
  ["archive", "history"],
  ["analytics", "chart"],
  ["trending", "globe"],
  ["tiers", "table"],
  ["forYou", "premium"],
] as const;

export function PaywallScreen(): ReactElement {
  const { t, format } = useLocale();
  const until = useUser()?.premiumUntil;
  const { premium } = usePremium();
  return (
    <Screen>
      <Header back title={t("premium.title")} subtitle={t("premium.about")} />
      <CardList>
        {BENEFITS.map(([name, icon]) => (
          <Row key={name} title={t(`premium.benefit.${name}`)} start={<Icon name={icon} tone="accent" />} />
        ))}
      </CardList>
      <Notice
        icon="premium"
        tone="accent"
        text={premium && until ? t("premium.until", { date: format.date(until, "medium") }) : t("premium.notForSale")}
      />
    </Screen>
  );
}
