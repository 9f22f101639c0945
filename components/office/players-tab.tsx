import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useDebounced } from "@/hooks/use-debounced";
import { officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import type { Player } from "@/shared/contracts/players";
import { withoutDirectionMarks } from "@/shared/rules/digits";
import { isPremium } from "@/shared/rules/premium";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Badge, Chip } from "../ui/chip";
import { Input } from "../ui/field";
import { Row } from "../ui/row";
import { SectionHeader } from "../ui/section-header";
import { EmptyState, Loaded } from "../ui/states";
import { Text } from "../ui/text";
import { InviteButton } from "./invite-button";
import { PlayerSheet } from "./player-sheet";
import { ReportedNames } from "./reported-names";

const TYPING_MS = 300;
/** Other people's addresses are never written to the organiser's device. */
const UNSAVED = { saved: false };

type Search = { q: string; banned: boolean; before?: number };

function PlayerRow({ player }: { player: Player }): ReactElement {
  const [open, setOpen] = useState(false);
  const { now } = useViewer();

  function badge(): ReactElement | undefined {
    if (player.banned) return <Badge label={t("players.banned")} tone="down" />;
    if (player.organiser) return <Badge label={t("players.organiser")} tone="note" />;
    if (isPremium(player.premiumUntil, now)) return <Badge label={t("players.premium.title")} tone="accent" />;
  }

  return (
    <>
      <Row
        title={player.displayName}
        detail={player.email ?? player.phone ?? t("players.noAddress")}
        end={badge()}
        onPress={() => setOpen(true)}
      />
      {open && <PlayerSheet player={player} onClose={() => setOpen(false)} />}
    </>
  );
}

function PlayerList({ players }: { players: Player[] }): ReactElement {
  return (
    <CardList>
      {players.map((player) => (
        <PlayerRow key={player.id} player={player} />
      ))}
    </CardList>
  );
}

function SharedMailboxes(): ReactElement | null {
  const mailboxes = useRead("GET /admin/mailboxes", {}, UNSAVED).data?.mailboxes;
  const [open, setOpen] = useState(false);
  if (!mailboxes?.length) return null;
  return (
    <>
      <SectionHeader
        title={t("mailboxes.title", { count: mailboxes.length })}
        action={{ label: t(open ? "mailboxes.hide" : "mailboxes.show"), onPress: () => setOpen(!open) }}
      />
      <Text variant="caption" tone="quiet">
        {t("mailboxes.text", { count: mailboxes[0]?.players.length, mailbox: mailboxes[0]?.mailbox })}
      </Text>
      {open && mailboxes.map(({ mailbox, players }) => <PlayerList key={mailbox} players={players} />)}
    </>
  );
}

/** A page of players and, once asked for, the pages after it. */
function Found(search: Search): ReactElement {
  const page = useRead("GET /admin/players", { query: search }, UNSAVED);
  const [wantsMore, setWantsMore] = useState(false);
  return (
    <Loaded query={page}>
      {({ players, total, nextCursor }) =>
        players.length ? (
          <>
            {!search.before && (
              <Text variant="caption" tone="quiet">
                {t("players.count", { count: total })}
              </Text>
            )}
            <PlayerList players={players} />
            {nextCursor && wantsMore && <Found {...search} before={nextCursor} />}
            {nextCursor && !wantsMore && (
              <Button kind="plain" label={t("players.more")} onPress={() => setWantsMore(true)} />
            )}
          </>
        ) : (
          <EmptyState
            icon="search"
            title={t("players.none")}
            text={t(search.q ? "players.noneText" : "players.noneBanned")}
          />
        )
      }
    </Loaded>
  );
}

export function PlayersTab(): ReactElement {
  const [typed, setTyped] = useState("");
  const [banned, setBanned] = useState(false);
  const q = useDebounced(withoutDirectionMarks(typed).trim(), TYPING_MS);
  return (
    <Loaded query={useRead("GET /admin/reports", {}, UNSAVED)}>
      {({ reports }) => (
        <>
          <ReportedNames reports={reports} />
          <SharedMailboxes />
          <View className="flex-row items-center gap-2">
            <Input
              label={t("players.find")}
              placeholder={t("players.find")}
              inputMode="search"
              maxLength={254}
              className="min-w-0 flex-1"
              value={typed}
              onChangeText={setTyped}
            />
            <Chip label={t("players.banned")} selected={banned} onPress={() => setBanned(!banned)} />
          </View>
          <Found key={`${banned} ${q}`} q={q} banned={banned} />
          <InviteButton />
        </>
      )}
    </Loaded>
  );
}
