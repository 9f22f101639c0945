import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { tellOutcome, UNSAVED, useChange } from "@/hooks/use-office";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { Week } from "@/shared/contracts/admin";
import type { PublishedRow } from "@/shared/contracts/chart-edits";
import type { NamedTitle } from "@/shared/contracts/settlement";
import { CardList } from "../../ui/card";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/sheet";
import { Loaded } from "../../ui/states";
import { ConcernList, type Concern } from "../concern-list";
import { SheetForm } from "../form";
import { Refused } from "../refused";

type SheetProps = { week: Week; film: NamedTitle; onClose(): void };

function LinkSheet({ week, film, onClose }: SheetProps): ReactElement {
  const params = { market: "US", weekend: week.weekendStart } as const;
  const query = useRead("GET /admin/charts/{market}/{weekend}", { params }, UNSAVED);
  const [stray, setStray] = useState<PublishedRow | null>(null);
  const isOpener = (row: PublishedRow): boolean => week.openers.some(({ id }) => id === row.titleId);
  const link = async ({ titleId }: PublishedRow): Promise<void> =>
    tellOutcome(
      t("hold.linked"),
      await api("POST /admin/link", { body: { stray: `#${titleId}`, into: `#${film.id}` } }),
    );
  return (
    <Sheet title={t("hold.whichRow", film)} onClose={onClose}>
      {stray ? (
        <SheetForm
          text={t("titles.mergeText", { stray: stray.name, kept: film.name })}
          confirm={t("hold.link")}
          onSubmit={() => link(stray)}
          onDone={onClose}
        />
      ) : (
        <Loaded query={query}>
          {({ chart }) => (
            <CardList>
              {chart?.rows
                .filter((row) => !isOpener(row))
                .sort((a, b) => Number(b.weekNo === 1) - Number(a.weekNo === 1))
                .map((row) => (
                  <Row
                    key={row.titleId}
                    title={row.name}
                    detail={t("hold.row", { rank: row.rank, gross: format.usd(row.weekendGross) })}
                    onPress={() => setStray(row)}
                  />
                ))}
            </CardList>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}

function VoidSheet({ week, film, onClose }: SheetProps): ReactElement {
  const body = { weekend: week.weekendStart, title: `#${film.id}` };
  return (
    <Sheet title={t("hold.voidFilm", film)} onClose={onClose}>
      <SheetForm
        danger
        text={t("hold.voidText")}
        confirm={t("hold.void")}
        onSubmit={async () => tellOutcome(t("hold.voided", film), await api("POST /admin/void", { body }))}
        onDone={onClose}
      />
    </Sheet>
  );
}

/** Each cause of a hold, with the ways to release it. */
export function Hold({ week }: { week: Week }): ReactElement {
  const go = useGo();
  const weekend = week.weekendStart;
  const [open, setOpen] = useState<{ Shown: typeof LinkSheet; film: NamedTitle } | null>(null);
  const confirming = useChange(async (id: number) =>
    tellOutcome(t("hold.confirmed"), await api("POST /admin/confirm", { body: { weekend, title: `#${id}` } })),
  );
  const editRow = (edit: number): void => go.navigate("OfficeChart", { market: "US", weekend, edit });
  const concerns: Concern[] = [
    ...(week.hold?.missing ?? []).map((film) => ({
      key: `missing ${film.id}`,
      title: t("hold.missing", film),
      text: t("hold.missingText"),
      answers: [
        { label: t("hold.link"), onPress: () => setOpen({ Shown: LinkSheet, film }) },
        { label: t("hold.addRow"), onPress: () => editRow(film.id) },
        { label: t("hold.void"), onPress: () => setOpen({ Shown: VoidSheet, film }) },
      ],
    })),
    ...(week.hold?.doubtful ?? []).map(({ id, name, grossUsd, reason }) => ({
      key: `doubtful ${id}`,
      title: t("concerns.doubt", { name, gross: format.usd(grossUsd) }),
      text: t("concerns.doubtText", { reason }),
      answers: [
        { label: t("concerns.edit"), onPress: () => editRow(id) },
        { label: t("concerns.isRight"), onPress: () => confirming.mutate(id) },
      ],
    })),
  ];
  return (
    <>
      <ConcernList concerns={concerns} />
      <Refused error={confirming.error} />
      {open && <open.Shown week={week} film={open.film} onClose={() => setOpen(null)} />}
    </>
  );
}
