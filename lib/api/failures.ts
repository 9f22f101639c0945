import { showToast } from "@/lib/device/toast";
import { i18n } from "@/lib/i18n/translator";
import { ApiError, failureCode } from "./http";

/** The account that made a call left before its answer came. Whoever is here now sees neither answer nor error. */
export class AccountLeft extends ApiError {
  constructor() {
    super("unauthenticated");
  }
}

export function toastFailure(error: Error): void {
  if (!(error instanceof AccountLeft)) showToast({ text: i18n.t(`errors.${failureCode(error)}`) });
}
