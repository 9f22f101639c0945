import { useState, type ReactElement } from "react";
import { ServicePicker } from "@/components/profile/service-picker";
import { TitleRow } from "@/components/titles/title-row";
import { CardList } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { Header, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Segmented } from "@/components/ui/segmented";
import { Loaded, Notice } from "@/components/ui/states";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { usePreferences } from "@/hooks/use-preferences";
import { dotted } from "@/lib/i18n/phrases";
import { MOODS, TONIGHT_PICKS, type Mood } from "@/shared/rules/moods";

const TIME_LIMITS = ["90", "120", "any"] as const;

export function TonightScreen(): ReactElement {
  const { t } = useLocale();
  const { region, services } = usePreferences();
  const [mood, setMood] = useState<Mood>("funny");
  const [limit, setLimit] = useState<(typeof TIME_LIMITS)[number]>("any");
  const query = useRead("GET /tonight", { query: { mood, minutes: Number(limit) || undefined, region, services } });
  const nothingStreams = useRead("GET /services", { query: { region } }).data?.services.length === 0;
  const whyNone = t(nothingStreams ? "tonight.nothingStreams" : "tonight.none");
  const limits = TIME_LIMITS.map((value) => ({
    value,
    label: value === "any" ? t("tonight.anyLength") : t("tonight.upTo", { minutes: Number(value) }),
  }));
  return (
    <Screen>
      <Header back title={t("tonight.title")} subtitle={t("tonight.about")} />
      <ChipGroup
        values={MOODS}
        labelOf={(one) => t(`tonight.mood.${one}`)}
        isSelected={(one) => one === mood}
        onPress={setMood}
      />
      <Segmented value={limit} onChange={setLimit} options={limits} />
      <ServicePicker />
      <SectionHeader title={t("tonight.picks")} note={services.length ? undefined : t("tonight.anyService")} />
      <Loaded query={query}>
        {({ picks }) => (
          <>
            {picks.length < TONIGHT_PICKS && (
              <Notice
                icon="moon"
                text={picks.length ? t("tonight.fewer", { found: picks.length, wanted: TONIGHT_PICKS }) : whyNone}
              />
            )}
            {picks.length > 0 && (
              <CardList>
                {picks.map((pick) => (
                  <TitleRow
                    key={pick.id}
                    title={pick}
                    more={dotted(pick.runtime && t("time.runtime", { minutes: pick.runtime }), ...pick.services)}
                  />
                ))}
              </CardList>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
