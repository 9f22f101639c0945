import { useState, type ReactElement } from "react";
import { useLocale } from "@/hooks/use-locale";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import type { LeagueDetail } from "@/shared/contracts/leaderboards";
import { Button, IconButton } from "../ui/button";
import { CardList } from "../ui/card";
import { Badge } from "../ui/chip";
import { Row } from "../ui/row";
import { ConfirmSheet, PromptSheet } from "../ui/sheet";
import { Avatar } from "./entry-row";

type Question = "rename" | "renew" | "leave" | LeagueDetail["members"][number];

export function LeagueMembers({
  league: { id, name, owned, members },
  myId,
  onLeft,
}: {
  league: LeagueDetail;
  myId: string;
  onLeft(): void;
}): ReactElement {
  const { t } = useLocale();
  const [asking, setAsking] = useState<Question | null>(null);
  const onClose = (): void => setAsking(null);
  const remove = (userId: string): Promise<void> =>
    api("DELETE /leagues/{id}/members/{userId}", { params: { id, userId } });
  const reread = (): Promise<void> => refresh("GET /leagues", "GET /leagues/{id}", "GET /leaderboard");
  return (
    <>
      <CardList>
        {members.map((member) => (
          <Row
            key={member.userId}
            title={member.displayName}
            start={<Avatar name={member.displayName} mine={member.userId === myId} />}
            end={
              member.owner ? (
                <Badge label={t("leagues.owner")} />
              ) : (
                owned && (
                  <IconButton
                    icon="close"
                    label={t("leagues.removeMember", { name: member.displayName })}
                    onPress={() => setAsking(member)}
                  />
                )
              )
            }
          />
        ))}
      </CardList>
      {owned && <Button kind="secondary" label={t("leagues.rename")} onPress={() => setAsking("rename")} />}
      {owned && <Button kind="secondary" label={t("leagues.renew")} onPress={() => setAsking("renew")} />}
      <Button kind="danger" label={t("leagues.leave")} onPress={() => setAsking("leave")} />
      {asking === "rename" && (
        <PromptSheet
          title={t("leagues.rename")}
          field={{ label: t("leagues.name"), maxLength: 40, autoCapitalize: "words" }}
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
