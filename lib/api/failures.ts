import { showToast } from "@/lib/device/toast";
import { failureText } from "@/lib/i18n/failure-text";
import { ApiError } from "./http";

/** The account that made a call left before its answer came. Whoever is here now sees neither answer nor error. */
export class AccountLeft extends ApiError {
  constructor() {
    super("unauthenticated");
  }
}

export function toastFailure(error: Error): void {
  if (!(error instanceof AccountLeft)) showToast({ text: failureText(error) });
}
