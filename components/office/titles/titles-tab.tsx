import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { UNSAVED } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import type { FeedKind } from "@/shared/contracts/imports";
import { TitleSearch } from "../../titles/title-search";
import { CardList } from "../../ui/card";
import { Chip } from "../../ui/chip";
import { Poster } from "../../ui/picture";
import { Row } from "../../ui/row";
import { SectionHeader } from "../../ui/section-header";
import { Sheet } from "../../ui/sheet";
import { Loaded, Notice } from "../../ui/states";
import { SideBySide } from "../side-by-side";
import { Requests } from "./requests";

function FeedSheet({ onClose }: { onClose(): void }): ReactElement {
  const go = useGo();
  const kinds: Record<FeedKind, string> = t("paste.kinds", { returnObjects: true });
  function paste(kind: FeedKind): void {
    onClose();
    go.navigate("OfficePaste", { kind });
  }
  return (
    <Sheet title={t("paste.which")} onClose={onClose}>
      <CardList>
        {Object.entries(kinds).map(([kind, name]) => (
          <Row key={kind} title={name} onPress={() => paste(kind as FeedKind)} />
        ))}
      </CardList>
    </Sheet>
  );
}

function ComingFilms(): ReactElement {
  const go = useGo();
  return (
    <>
      <SectionHeader title={t("titles.coming")} />
      <Loaded query={useRead("GET /admin/releases", {}, UNSAVED)}>
        {({ films }) =>
          films.length ? (
            <CardList>
              {films.map((film) => (
                <Row
                  key={film.id}
                  title={film.name}
                  detail={t(film.opener ? "titles.opens" : "titles.limited", {
                    date: format.date(film.releaseDate, "day"),
                  })}
                  start={<Poster title={film} width={38} />}
                  onPress={() => go.navigate("OfficeTitle", { id: film.id })}
                />
              ))}
            </CardList>
          ) : (
            <Notice icon="calendar" text={t("titles.noneComing")} />
          )
        }
      </Loaded>
    </>
  );
}

export function TitlesTab(): ReactElement {
  const go = useGo();
  const [choosingFeed, setChoosingFeed] = useState(false);
  const lists = (
    <SideBySide>
      <Requests />
      <ComingFilms />
    </SideBySide>
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {(["movie", "tv"] as const).map((kind) => (
          <Chip key={kind} label={t(`titles.add.${kind}`)} onPress={() => go.navigate("OfficeNewTitle", { kind })} />
        ))}
        <Chip label={t("titles.paste")} onPress={() => setChoosingFeed(true)} />
      </View>
      <TitleSearch
        autoFocus={false}
        hint={t("titles.find")}
        kinds={["movie", "tv"]}
        onChoose={({ id }) => go.navigate("OfficeTitle", { id })}
        idle={lists}
      />
      {choosingFeed && <FeedSheet onClose={() => setChoosingFeed(false)} />}
    </>
  );
}
