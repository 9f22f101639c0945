import { useState, type ReactElement } from "react";
import { useAction, useRead } from "@/hooks/use-api";
import { officeText as t } from "@/hooks/use-office-text";
import { SERVER_URL } from "@/lib/api/server-url";
import { shareText } from "@/lib/device/share";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Failure } from "../ui/field";
import { Sheet } from "../ui/sheet";
import { Loaded, Notice } from "../ui/states";
import { Text } from "../ui/text";

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])\b/;

function InviteLink({ code }: { code: string | null }): ReactElement {
  const link = `${SERVER_URL}${code ? `/invite/${code}` : "/play"}`;
  const sharing = useAction(() => shareText(link), { showsOwnError: true });
  return (
    <>
      <Text tone="quiet">{t(code ? "invite.closed" : "invite.open")}</Text>
      <Card>
        <Text selectable testID="invite-link">
          {link}
        </Text>
      </Card>
      {THIS_COMPUTER.test(link) && <Notice icon="attention" text={t("invite.local")} />}
      <Failure error={sharing.error} />
      <Button
        label={t(sharing.data === "copied" ? "invite.copied" : "invite.share")}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title={t("invite.title")} onClose={onClose}>
      <Loaded query={useRead("GET /admin/settings", {}, { saved: false })} rows={1}>
        {({ inviteCode }) => <InviteLink code={inviteCode} />}
      </Loaded>
    </Sheet>
  );
}

export function InviteButton({ kind = "secondary" }: { kind?: "primary" | "secondary" }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind={kind} label={t("invite.title")} onPress={() => setOpen(true)} />
      {open && <InviteSheet onClose={() => setOpen(false)} />}
    </>
  );
}
