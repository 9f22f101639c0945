import type { ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { Answer } from "@/shared/contracts";
import { PlayerActions } from "../profile/reporting";
import { CardList } from "../ui/card";
import { Tile, Tiles } from "../ui/figures";
import { Sheet } from "../ui/sheet";
import { Loaded, Notice } from "../ui/states";
import { Text, type Align } from "../ui/text";

export type Player = { userId: string; displayName: string };
type Weeks = Answer<"GET /leagues/{id}/members/{userId}/weeks">;
type Side = Weeks["weeks"][number]["mine"];

const beats = (side: Side, other: Side): boolean => (side?.points ?? 0) > (other?.points ?? 0);

function SideOfWeek({
  side,
  won,
  align,
  titles,
}: { side: Side; won: boolean; align: Align } & Pick<Weeks, "titles">): ReactElement {
  const { t, format } = useLocale();
  const points = side?.points ?? null;
  return (
    <View className="flex-1">
      <Text variant="heading" tone={won ? "up" : "text"} align={align} figures>
        {points === null ? "–" : format.number(points)}
      </Text>
      <Text variant="caption" tone="quiet" align={align}>
        {side ? titles.find(({ id }) => id === side.pickNo1)?.name : t("leagues.satOut")}
      </Text>
    </View>
  );
}

function WeeksBeside({ name, weeks, titles }: Weeks & { name: string }): ReactElement {
  const { t, format } = useLocale();
  if (weeks.length === 0) return <Notice icon="lock" text={t("leagues.noWeeks")} />;
  const settled = weeks.filter(({ final }) => final);
  const won = settled.filter(({ mine, theirs }) => beats(mine, theirs));
  const lost = settled.filter(({ mine, theirs }) => beats(theirs, mine));
  return (
    <>
      <Tiles>
        <Tile tone="accent" figure={format.number(won.length)} caption={t("leagues.wonByYou")} />
        <Tile tone="note" figure={format.number(lost.length)} caption={t("leagues.wonBy", { name })} />
      </Tiles>
      <CardList>
        {weeks.map(({ weekendStart, final, mine, theirs }) => (
          <View key={weekendStart} accessible testID="week-beside" className="py-2">
            <Text variant="label" tone="quiet" align="center">
              {dotted(
                format.weekend(weekendStart, true),
                !final && (mine ?? theirs)?.points !== null && t("result.provisional"),
              )}
            </Text>
            <View className="flex-row gap-3">
              <SideOfWeek side={mine} won={beats(mine, theirs)} align="start" titles={titles} />
              <SideOfWeek side={theirs} won={beats(theirs, mine)} align="end" titles={titles} />
            </View>
          </View>
        ))}
      </CardList>
    </>
  );
}

function MemberWeeks({ id, player: { userId, displayName } }: { id: number; player: Player }): ReactElement {
  const query = useRead("GET /leagues/{id}/members/{userId}/weeks", { params: { id, userId } }, { saved: false });
  return (
    <Loaded query={query} rows={2}>
      {(answer) => <WeeksBeside name={displayName} {...answer} />}
    </Loaded>
  );
}

/** Another player: in a league their weeks beside mine, and anywhere the ways to report or hide them. */
export function PlayerSheet({
  player,
  league,
  onClose,
}: {
  player: Player;
  league: number | undefined;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={player.displayName} tall={Boolean(league)} onClose={onClose}>
      {league ? <MemberWeeks id={league} player={player} /> : null}
      <PlayerActions playerId={player.userId} onHidden={onClose} />
    </Sheet>
  );
}
