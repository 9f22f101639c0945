import type { ReactElement } from "react";
import { View } from "react-native";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { dotted } from "@/lib/i18n/phrases";
import type { Title } from "@/shared/contracts/catalog";
import { TitleRail } from "../home/title-rail";
import { Card } from "../ui/card";
import { Bar, Tile, Tiles } from "../ui/figures";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";
import { Scores } from "./scores";
import { TitleTabs } from "./title-tabs";

function Revenue({ title }: { title: Title }): ReactElement | null {
  const { t, format } = useLocale();
  const go = useGo();
  const { gate } = usePremium();
  const { id, openingUsd, openingTheaters, domesticUsd, internationalUsd, charted } = title;
  if (!charted && (domesticUsd ?? internationalUsd) === null) return null;
  const worldwide = domesticUsd && internationalUsd ? domesticUsd + internationalUsd : null;
  const homeShare = worldwide ? (domesticUsd ?? 0) / worldwide : 0;
  return (
    <>
      <SectionHeader
        title={t("charts.title")}
        note={worldwide ? t("title.worldwide", { amount: format.usdShort(worldwide) }) : undefined}
      />
      <Tiles>
        {openingUsd !== null && <Tile tone="up" figure={format.usdShort(openingUsd)} caption={t("title.opening")} />}
        {domesticUsd !== null && (
          <Tile tone="accent" figure={format.usdShort(domesticUsd)} caption={t("title.domestic")} />
        )}
        {internationalUsd !== null && (
          <Tile tone="note" figure={format.usdShort(internationalUsd)} caption={t("title.international")} />
        )}
      </Tiles>
      {worldwide && (
        <View className="gap-1">
          <Bar share={homeShare} />
          <Text variant="caption" tone="quiet">
            {t("title.split", { domestic: format.percent(homeShare), international: format.percent(1 - homeShare) })}
          </Text>
        </View>
      )}
      {openingUsd ? (
        <Tiles>
          {openingTheaters ? (
            <Tile
              tone="up"
              figure={format.usd(Math.round(openingUsd / openingTheaters))}
              caption={t("run.perTheater")}
            />
          ) : null}
          {domesticUsd !== null && (
            <Tile
              tone="accent"
              figure={t("run.times", { times: Math.round((10 * domesticUsd) / openingUsd) / 10 })}
              caption={t("run.multiple")}
            />
          )}
        </Tiles>
      ) : null}
      {charted && (
        <Card className="py-0">
          <Row
            title={t("run.title")}
            start={<Icon name="chart" tone="accent" />}
            onPress={() => gate(() => go.push("Run", { id }))}
          />
        </Card>
      )}
    </>
  );
}

export function TitleAbout({ title }: { title: Title }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const { kind, overview, releaseDate, theaters } = title;
  if (kind === "person")
    return (
      <>
        <Text tone={overview ? "text" : "quiet"}>{overview ?? t("title.noBiography")}</Text>
        <TitleRail heading={t("title.knownFor")} titles={title.related} />
      </>
    );
  return (
    <>
      <Scores ratings={title.ratings} />
      {title.inCinemas && (
        <Card highlighted className="py-0">
          <Row
            title={t("title.inCinemas")}
            detail={t("theaters.title")}
            start={<Icon name="pin" tone="accent" />}
            onPress={() => go.push("Theaters")}
          />
        </Card>
      )}
      {overview && <Text>{overview}</Text>}
      {kind === "movie" && releaseDate && (
        <Text variant="caption" tone="quiet">
          {dotted(
            t("title.usRelease", { date: format.date(releaseDate, "medium") }),
            theaters && t("play.theaters", { count: theaters }),
          )}
        </Text>
      )}
      <Revenue title={title} />
      <TitleTabs title={title} />
    </>
  );
}
