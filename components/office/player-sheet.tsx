import { useState, type ReactElement } from "react";
import { useAction, useUser } from "@/hooks/use-api";
import { officeFormat as format, officeText as t } from "@/hooks/use-office-text";
import { useViewer } from "@/hooks/use-time";
import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queries";
import { outlastingDoubleTap } from "@/lib/device/double-tap";
import { showToast } from "@/lib/device/toast";
import type { Sent } from "@/shared/contracts";
import type { Player } from "@/shared/contracts/players";
import { DAY_MS } from "@/shared/rules/calendar";
import { MAX_NAME_LENGTH } from "@/shared/rules/players";
import { isPremium } from "@/shared/rules/premium";
import { Button } from "../ui/button";
import { CardList } from "../ui/card";
import { Failure } from "../ui/field";
import { Icon, type IconName } from "../ui/icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { LineForm } from "./line-form";

type Change = Sent<"PATCH /admin/players/{id}">["body"];
type Step = "menu" | "rename" | "premium" | keyof typeof CONFIRMED;
type StepProps = { player: Player; apply(change: Change, done: string): Promise<void> };

const CONFIRMED = {
  ban: { banned: true },
  unban: { banned: false },
  promote: { organiser: true },
  demote: { organiser: false },
} satisfies Record<string, Change>;
const GRANTS = [
  ["month", 30],
  ["year", 365],
  ["decade", 3652],
] as const;

function Menu({ player, onStep }: { player: Player; onStep(step: Step): void }): ReactElement {
  const isMe = useUser()?.id === player.id;
  const { now } = useViewer();
  const { banned, organiser, premiumUntil } = player;
  const premium =
    premiumUntil && isPremium(premiumUntil, now)
      ? t("players.until", { date: format.date(premiumUntil, "medium") })
      : null;
  const row = (step: Exclude<Step, "menu">, icon: IconName, detail?: string | null): ReactElement => (
    <Row title={t(`players.${step}.title`)} detail={detail} start={<Icon name={icon} />} onPress={() => onStep(step)} />
  );
  return (
    <>
      <Text tone="quiet">
        {t("players.joined", {
          address: player.email ?? player.phone ?? t("players.noAddress"),
          date: format.date(player.createdAt, "medium"),
        })}
      </Text>
      <CardList>
        {row("rename", "edit")}
        {row("premium", "premium", premium)}
        {!banned && !isMe && row(organiser ? "demote" : "promote", "office")}
        {!organiser && row(banned ? "unban" : "ban", "lock")}
      </CardList>
    </>
  );
}

function Premium({ player: { displayName: name, premiumUntil }, apply }: StepProps): ReactElement {
  const { now } = useViewer();
  const from = Math.max(+now, +new Date(premiumUntil ?? 0));
  const saving = useAction(
    (until: string | null) =>
      apply(
        { premiumUntil: until },
        until
          ? t("players.premium.done", { name, date: format.date(until, "medium") })
          : t("players.premium.ended", { name }),
      ),
    { showsOwnError: true },
  );
  return (
    <>
      <Failure error={saving.error} />
      {GRANTS.map(([grant, days]) => (
        <Button
          key={grant}
          kind="secondary"
          label={t(`players.premium.${grant}`)}
          disabled={saving.isPending}
          onPress={() => saving.mutate(new Date(from + days * DAY_MS).toISOString())}
        />
      ))}
      {isPremium(premiumUntil, now) && (
        <Button
          kind="danger"
          label={t("players.premium.end")}
          disabled={saving.isPending}
          onPress={() => saving.mutate(null)}
        />
      )}
    </>
  );
}

function Confirm({ player, apply, step }: StepProps & { step: keyof typeof CONFIRMED }): ReactElement {
  const name = player.displayName;
  const saving = useAction(() => apply(CONFIRMED[step], t(`players.${step}.done`, { name })), { showsOwnError: true });
  return (
    <>
      <Text tone="quiet">{t(`players.${step}.text`)}</Text>
      <Failure error={saving.error} />
      <Button
        kind={step === "ban" ? "danger" : "primary"}
        label={t(`players.${step}.confirm`, { name })}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );
}

/** Its steps swap within one sheet, since an iPhone cannot close one modal while it opens another. */
export function PlayerSheet({ player, onClose }: { player: Player; onClose(): void }): ReactElement {
  const [step, setStep] = useState<Step>("menu");

  async function apply(body: Change, done: string): Promise<void> {
    await api("PATCH /admin/players/{id}", { params: { id: player.id }, body });
    await refresh();
    onClose();
    showToast({ text: done });
  }

  function content(): ReactElement {
    if (step === "menu")
      return <Menu player={player} onStep={(next) => void outlastingDoubleTap(next).then(setStep)} />;
    if (step === "premium") return <Premium player={player} apply={apply} />;
    if (step !== "rename") return <Confirm player={player} apply={apply} step={step} />;
    return (
      <LineForm
        label={t("players.rename.label")}
        maxLength={MAX_NAME_LENGTH}
        initial={player.displayName}
        onSave={(name) => apply({ displayName: name }, t("players.rename.done", { name }))}
      />
    );
  }

  return (
    <Sheet title={player.displayName} onClose={onClose}>
      {content()}
      {step !== "menu" && <Button kind="plain" label={t("players.cancel")} onPress={() => setStep("menu")} />}
    </Sheet>
  );
}
