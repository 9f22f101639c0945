import type { ReactElement } from "react";
import { useRead } from "@/hooks/use-api";
import { useLocale } from "@/hooks/use-locale";
import { deleteAccount } from "@/lib/api/account";
import { ConfirmSheet } from "../ui/sheet";

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  // The server keeps no token of Apple's to revoke, so Apple asks that the user be told how.
  const usesApple = useRead("GET /me/providers", {}).data?.providers.includes("apple");
  return (
    <ConfirmSheet
      title={t("profile.delete")}
      text={usesApple ? `${t("profile.deleteText")}\n\n${t("profile.revokeApple")}` : t("profile.deleteText")}
      confirm={t("profile.deleteForGood")}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
