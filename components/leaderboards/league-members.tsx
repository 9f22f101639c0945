import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { useCurrentWeekend } from "@/hooks/use-rounds";
import { useHasPassed } from "@/hooks/use-time";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import type { LeagueDetail } from "@/shared/contracts/leaderboards";
import { addWeeks, lastLock } from "@/shared/rules/weekends";
import { MAX_LEAGUE_NAME_LENGTH } from "@/shared/rules/players";
import { ReportRow } from "../profile/reporting";
import { Button, IconButton } from "../ui/button";
import { CardList } from "../ui/card";
import { Badge } from "../ui/chip";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";
import { ConfirmSheet, PromptSheet } from "../ui/sheet";
import { Avatar } from "./entry-row";
import { SeasonSheet } from "./league-season";
import { PlayerSheet, type Player } from "./player-sheet";

type Question = "rename" | "season" | "renew" | "leave" | Player;
type ListProps = { league: LeagueDetail; myId: string; onRemove(member: Player): void };

/** The members, and which of them have entered the round that locks next. */
function MemberList({ league: { id, owned, members }, myId, onRemove }: ListProps): ReactElement {
  const { t, format } = useLocale();
  const current = useCurrentWeekend();
  const weekend = useHasPassed(lastLock(current).toISOString()) ? addWeeks(current, 1) : current;
  const entered = useRead("GET /leagues/{id}/entries/{weekend}", { params: { id, weekend } }, { saved: false }).data
    ?.entered;
  const [opened, setOpened] = useState<Player | null>(null);
  return (
    <>
      <SectionHeader
        title={format.weekend(weekend)}
        note={entered && t("leagues.enteredOf", { entered: entered.length, total: members.length })}
      />
      <CardList>
        {members.map((member) => (
          <View key={member.userId} testID="member" className="flex-row items-center gap-2">
            <View className="flex-1">
              <Row
                title={member.displayName}
                start={<Avatar name={member.displayName} mine={member.userId === myId} />}
                end={member.owner ? <Badge label={t("leagues.owner")} /> : undefined}
                onPress={member.userId === myId ? undefined : () => setOpened(member)}
              >
                <Text
                  variant="caption"
                  tone={entered?.includes(member.userId) ? "up" : "quiet"}
                  className="min-h-[18px]"
                >
                  {entered && t(entered.includes(member.userId) ? "leagues.entered" : "leagues.notEntered")}
                </Text>
              </Row>
            </View>
            {owned && !member.owner && (
              <IconButton
                icon="close"
                label={t("leagues.removeMember", { name: member.displayName })}
                onPress={() => onRemove(member)}
              />
            )}
          </View>
        ))}
      </CardList>
      {opened && <PlayerSheet player={opened} league={id} onClose={() => setOpened(null)} />}
    </>
  );
}

export function LeagueMembers({
  league,
  myId,
  onLeft,
}: {
  league: LeagueDetail;
  myId: string;
  onLeft(): void;
}): ReactElement {
  const { t } = useLocale();
  const { id, name, owned } = league;
  const [asking, setAsking] = useState<Question | null>(null);
  const onClose = (): void => setAsking(null);
  const remove = (userId: string): Promise<void> =>
    api("DELETE /leagues/{id}/members/{userId}", { params: { id, userId } });
  const reread = (): Promise<void> => refresh("GET /leagues", "GET /leagues/{id}", "GET /leaderboard");
  return (
    <>
      <MemberList league={league} myId={myId} onRemove={setAsking} />
      {!owned && (
        <CardList>
          <ReportRow named={{ leagueId: id }} />
        </CardList>
      )}
      {owned && (
        <Button
          kind="secondary"
          label={t(league.season ? "leagues.changeSeason" : "leagues.setSeason")}
          onPress={() => setAsking("season")}
        />
      )}
      {owned && <Button kind="secondary" label={t("leagues.rename")} onPress={() => setAsking("rename")} />}
      {owned && <Button kind="secondary" label={t("leagues.renew")} onPress={() => setAsking("renew")} />}
      <Button kind="danger" label={t("leagues.leave")} onPress={() => setAsking("leave")} />
      {asking === "season" && <SeasonSheet league={league} onClose={onClose} />}
      {asking === "rename" && (
        <PromptSheet
          title={t("leagues.rename")}
          field={{ label: t("leagues.name"), maxLength: MAX_LEAGUE_NAME_LENGTH, autoCapitalize: "words" }}
          initial={name}
          confirm={t("common.save")}
          onSubmit={(typed) => api("PATCH /leagues/{id}", { params: { id }, body: { name: typed } }).then(reread)}
          onClose={onClose}
        />
      )}
      {asking === "renew" && (
        <ConfirmSheet
          title={t("leagues.renew")}
          text={t("leagues.renewText")}
          confirm={t("leagues.renew")}
          onConfirm={() => api("POST /leagues/{id}/code", { params: { id } }).then(reread)}
          onClose={onClose}
        />
      )}
      {asking === "leave" && (
        <ConfirmSheet
          title={t("leagues.leave")}
          text={t(owned ? "leagues.leaveOwnText" : "leagues.leaveText")}
          confirm={t("leagues.leave")}
          onConfirm={() => remove(myId).then(onLeft).then(reread)}
          onClose={onClose}
        />
      )}
      {asking && typeof asking === "object" && (
        <ConfirmSheet
          title={t("leagues.removeMember", { name: asking.displayName })}
          text={t("leagues.removeText")}
          confirm={t("leagues.remove")}
          onConfirm={() => remove(asking.userId).then(reread)}
          onClose={onClose}
        />
      )}
    </>
  );
}
