import { useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { usePremium } from "@/hooks/use-premium";
import { useSignedIn } from "@/hooks/use-signed-in";
import { useWatchLater } from "@/hooks/use-synced";
import { useTitle } from "@/hooks/use-title";
import type { TitleRef } from "@/shared/contracts/common";
import { AddToList } from "../diary/add-to-list";
import { ShareCard } from "../diary/share-card";
import { AddToTierList } from "../tiers/add-to-tier-list";
import { CardList } from "../ui/card";
import { Icon } from "../ui/icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Waiting } from "../ui/states";
import { WhereToWatch } from "./where-to-watch";

const HEADINGS = {
  offers: "title.whereToWatch",
  lists: "title.addToList",
  tiers: "tiers.addTo",
  share: "diary.shareCard",
} as const;

type Content = keyof typeof HEADINGS | "menu";
type TitleSheet = { sheet: ReactElement | null; open(content: Content): void; log(): void };

function Offers({ titleId }: { titleId: number }): ReactElement {
  const query = useTitle(titleId);
  return query.data ? <WhereToWatch offers={query.data.offers} /> : <Waiting query={query} rows={1} />;
}

function Menu({
  title,
  open,
  log,
  close,
}: { title: TitleRef; close(): void } & Omit<TitleSheet, "sheet">): ReactElement {
  const { t } = useLocale();
  const { item, toggle, toggleMuted, toggleStopped } = useWatchLater(title);
  const isShow = title.kind === "tv";
  const isWatching = isShow && item && !item.stopped;
  const andClose = (action: () => void) => (): void => {
    action();
    close();
  };
  return (
    <CardList>
      {isShow && <Row title={t("diary.log")} start={<Icon name="diary" />} onPress={log} />}
      <Row title={t(HEADINGS.lists)} start={<Icon name="list" />} onPress={() => open("lists")} />
      <Row title={t(HEADINGS.tiers)} start={<Icon name="table" />} onPress={() => open("tiers")} />
      <Row title={t(HEADINGS.share)} start={<Icon name="share" />} onPress={() => open("share")} />
      {isWatching && (
        <Row
          title={t(item.muted ? "tv.unmute" : "tv.mute")}
          start={<Icon name={item.muted ? "muted" : "bell"} />}
          onPress={toggleMuted}
        />
      )}
      {isWatching && (
        <Row
          title={t("tv.stop")}
          detail={t("tv.stopText")}
          start={<Icon name="hide" />}
          onPress={andClose(toggleStopped)}
        />
      )}
      {item?.stopped && <Row title={t("tv.unfollow")} start={<Icon name="remove" />} onPress={andClose(toggle)} />}
    </CardList>
  );
}

/** A title's lesser actions share one sheet, since iOS cannot open a sheet while another is closing. */
export function useTitleSheet(title: TitleRef): TitleSheet {
  const { t } = useLocale();
  const go = useGo();
  const whenSignedIn = useSignedIn();
  const { gate } = usePremium();
  const [content, setContent] = useState<Content | null>(null);
  const close = (): void => setContent(null);

  function open(next: Content): void {
    const show = (): void => setContent(next);
    // The sheet would cover Sign In or the Paywall. It stays if neither is needed.
    close();
    if (next === "tiers") gate(show);
    else if (next === "lists") whenSignedIn(show);
    else show();
  }

  function log(): void {
    close();
    whenSignedIn(() => go.push("DiaryEntry", { titleId: title.id }));
  }

  const sheet = content && (
    <Sheet title={content === "menu" ? title.name : t(HEADINGS[content])} onClose={close}>
      {content === "menu" && <Menu title={title} open={open} log={log} close={close} />}
      {content === "offers" && <Offers titleId={title.id} />}
      {content === "lists" && <AddToList title={title} onDone={close} />}
      {content === "tiers" && <AddToTierList title={title} onDone={close} />}
      {content === "share" && <ShareCard title={title} />}
    </Sheet>
  );
  return { sheet, open, log };
}
