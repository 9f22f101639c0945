import { useState, type ReactElement } from "react";
import { useCountries } from "@/hooks/use-countries";
import { useGo } from "@/hooks/use-go";
import { useLocale } from "@/hooks/use-locale";
import { dotted } from "@/lib/i18n/phrases";
import type { Title } from "@/shared/contracts/catalog";
import { CardList } from "../ui/card";
import { Badge, Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Poster } from "../ui/picture";
import { Rail } from "../ui/rail";
import { Row } from "../ui/row";
import { Notice } from "../ui/states";
import { TitleRow } from "./title-row";

const TABS = ["credits", "videos", "awards", "releases", "related"] as const;

export function TitleTabs({ title }: { title: Title }): ReactElement {
  const { t, format } = useLocale();
  const go = useGo();
  const { nameOf } = useCountries();
  const [tab, setTab] = useState<(typeof TABS)[number]>("credits");
  const rowsOf = {
    credits: () => [
      ...title.credits.map(({ person, department, role }, at) => (
        <Row
          key={at}
          title={person.name}
          detail={dotted(t(`title.department.${department}`), role)}
          start={<Poster title={person} width={32} />}
          onPress={() => go.push("Title", { id: person.id })}
        />
      )),
      // Names from the titles feed have no page of their own.
      ...(title.credits.some(({ department }) => department === "cast")
        ? []
        : title.cast.map((name) => <Row key={name} title={name} />)),
    ],
    videos: () =>
      title.videos.map(({ name, type, path }, position) => (
        <Row
          key={path}
          title={name}
          detail={t(`title.video.${type}`)}
          start={<Icon name="play" tone="accent" />}
          onPress={() => go.navigate("Video", { id: title.id, position })}
        />
      )),
    awards: () =>
      title.awards.map(({ award, category, year, won }, at) => (
        <Row
          key={at}
          title={award}
          detail={dotted(category, year && format.plain(year))}
          end={<Badge label={t(won ? "title.won" : "title.nominated")} tone={won ? "accent" : "text"} />}
        />
      )),
    releases: () =>
      title.releases.map(({ country, date, type }, at) => (
        <Row
          key={at}
          title={nameOf(country)}
          detail={dotted(format.date(date, "medium"), t(`title.release.${type}`))}
        />
      )),
    related: () => title.related.map((one) => <TitleRow key={one.id} title={one} />),
  };
  const rows = rowsOf[tab]();
  return (
    <>
      <Rail items={[...TABS]} keyOf={(name) => name}>
        {(name) => <Chip label={t(`title.tab.${name}`)} selected={name === tab} onPress={() => setTab(name)} />}
      </Rail>
      {rows.length ? <CardList>{rows}</CardList> : <Notice icon="film" text={t("title.nothingListed")} />}
    </>
  );
}
