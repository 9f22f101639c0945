import { failureCode, failureReason } from "@/lib/api/http";
import { i18n } from "./translator";

/** Why a call failed, in the user's language: the server's particular reason where we have words for it. */
export function failureText(error: unknown): string {
  const general = i18n.t(`errors.${failureCode(error)}`);
  const reason = failureReason(error);
  return reason ? i18n.t(`errors.because.${reason}`, { defaultValue: general }) : general;
}
