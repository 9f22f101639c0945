import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useGo } from "@/hooks/use-go";
import { officeText as t } from "@/hooks/use-office-text";
import { ConfirmSheet } from "../ui/sheet";

/** While there is unsaved work, asks before the screen is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const go = useGo();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={t("form.leave")}
        text={t("form.leaveText")}
        confirm={t("form.discard")}
        onConfirm={async () => go.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
