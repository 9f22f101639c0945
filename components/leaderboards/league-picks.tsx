import type { ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useViewer } from "@/hooks/use-time";
import { dotted } from "@/lib/i18n/phrases";
import { localDate } from "@/shared/rules/calendar";
import { CardList } from "../ui/card";
import { Badge } from "../ui/chip";
import { Row } from "../ui/row";
import { Loaded, Notice } from "../ui/states";
import { Text } from "../ui/text";
import { Avatar } from "./entry-row";

export function LeaguePicks({ id, weekend }: { id: number; weekend: string }): ReactElement {
  const { t, format } = useLocale();
  const { timeZone } = useViewer();
  return (
    <Loaded
      query={useRead("GET /leagues/{id}/picks/{weekend}", { params: { id, weekend } }, { saved: false })}
      rows={1}
    >
      {({ players, titles, revealAt }) => {
        const nameOf = (titleId: number): string | undefined => titles.find((title) => title.id === titleId)?.name;
        if (!players) {
          return (
            <Notice
              icon="lock"
              text={t("leagues.picksHidden", {
                date: localDate(new Date(revealAt), timeZone),
                time: format.time(revealAt, timeZone),
              })}
            />
          );
        }
        if (players.length === 0) return <Notice icon="league" text={t("leagues.noPicks")} />;
        const scoreOf = ({ prediction }: (typeof players)[number]): number =>
          prediction.provisional?.points ?? prediction.points ?? 0;
        const bestFirst = [...players].sort((a, b) => scoreOf(b) - scoreOf(a));
        return (
          <CardList>
            {bestFirst.map(({ userId, displayName, prediction: { pickNo1, openings, points, provisional } }) => (
              <Row
                key={userId}
                title={displayName}
                start={<Avatar name={displayName} />}
                end={
                  (points !== null || provisional) && (
                    <View className="items-end">
                      <Text variant="heading" tone="accent" figures>
                        {format.number(provisional?.points ?? points ?? 0)}
                      </Text>
                      {provisional && <Badge label={t("result.provisional")} />}
                    </View>
                  )
                }
              >
                <Text variant="caption">{t("result.pick", { film: nameOf(pickNo1) })}</Text>
                {openings.map(({ titleId, grossUsd }) => (
                  <Text key={titleId} variant="caption" tone="quiet">
                    {dotted(nameOf(titleId), format.usdShort(grossUsd))}
                  </Text>
                ))}
              </Row>
            ))}
          </CardList>
        );
      }}
    </Loaded>
  );
}
