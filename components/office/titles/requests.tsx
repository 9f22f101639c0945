import { useState, type ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useGo } from "@/hooks/use-go";
import { UNSAVED, useChange } from "@/hooks/use-office";
import { officeText as t } from "@/hooks/use-office-text";
import { api } from "@/lib/api/client";
import type { TitleRequest } from "@/shared/contracts/requests";
import { TitleSearch } from "../../titles/title-search";
import { Button } from "../../ui/button";
import { CardList } from "../../ui/card";
import { Row } from "../../ui/row";
import { SectionHeader } from "../../ui/section-header";
import { Sheet } from "../../ui/sheet";
import { Loaded, Notice } from "../../ui/states";
import { SheetForm } from "../form";
import { Refused } from "../refused";

const PAGE_SIZES = [10, 100, 1000];

const nameOf = ({ name, year }: TitleRequest): string => (year ? `${name} (${year})` : name);

function RequestSheet({ request, onClose }: { request: TitleRequest; onClose(): void }): ReactElement {
  const go = useGo();
  const { key, name, year } = request;
  const [step, setStep] = useState<"choose" | "find" | "dismiss">("choose");
  const close = (titleId?: number): Promise<unknown> => api("POST /admin/requests/close", { body: { key, titleId } });
  const answering = useChange((titleId: number) => close(titleId).then(onClose));
  function add(kind: "movie" | "tv"): void {
    onClose();
    go.navigate("OfficeNewTitle", { kind, name, request: key, ...(year && { year }) });
  }
  return (
    <Sheet title={nameOf(request)} onClose={onClose}>
      <Refused error={answering.error} />
      {step === "find" && <TitleSearch hint={t("titles.find")} onChoose={({ id }) => answering.mutate(id)} />}
      {step === "dismiss" && (
        <SheetForm
          danger
          text={t("requests.dismissText")}
          confirm={t("requests.dismiss")}
          onSubmit={() => close()}
          onDone={onClose}
        />
      )}
      {step === "choose" && (
        <CardList>
          {request.kind !== "tv" && <Row title={t("requests.addFilm")} onPress={() => add("movie")} />}
          {request.kind !== "movie" && <Row title={t("requests.addShow")} onPress={() => add("tv")} />}
          <Row title={t("requests.isHere")} onPress={() => setStep("find")} />
          <Row title={t("requests.dismiss")} onPress={() => setStep("dismiss")} />
        </CardList>
      )}
    </Sheet>
  );
}

export function Requests(): ReactElement {
  const [page, setPage] = useState(0);
  const [open, setOpen] = useState<TitleRequest | null>(null);
  const sent = { query: { limit: PAGE_SIZES[page] } };
  const query = useRead("GET /admin/requests", sent, { ...UNSAVED, keepPrevious: true });
  const hasMore = query.data && query.data.total > query.data.requests.length && page + 1 < PAGE_SIZES.length;
  return (
    <>
      <SectionHeader title={t("requests.title")} note={t("requests.order")} />
      <Loaded query={query} rows={1}>
        {({ requests }) =>
          requests.length ? (
            <CardList>
              {requests.map((request) => (
                <Row
                  key={request.key}
                  title={nameOf(request)}
                  detail={t("requests.askers", { count: request.askers })}
                  onPress={() => setOpen(request)}
                />
              ))}
            </CardList>
          ) : (
            <Notice icon="search" text={t("requests.none")} />
          )
        }
      </Loaded>
      {hasMore && <Button kind="secondary" label={t("shell.more")} onPress={() => setPage(page + 1)} />}
      {open && <RequestSheet request={open} onClose={() => setOpen(null)} />}
    </>
  );
}
