import type { ReactElement } from "react";
import type { FormInput } from "@/hooks/use-form";
import { officeText as t } from "@/hooks/use-office-text";
import { ApiError } from "@/lib/api/http";
import { ErrorText, Failure } from "../ui/field";
import { fieldName } from "./field-names";

const EXPLAINED = ["invalid", "not_found", "too_large"];

/** The server's own words for a refusal. They name its cause, and are in the back office's language. */
export function causeOf(error: Error | null): string | undefined {
  return error instanceof ApiError && EXPLAINED.includes(error.code) ? error.detail?.message : undefined;
}

/** Why a change failed, if it did. */
export function Refused({ error, faulty = [] }: { error: Error | null; faulty?: FormInput[] }): ReactElement {
  // In a long form, the field at fault may be out of view.
  const input = faulty.find((one) => one.error);
  if (input) return <ErrorText>{t("form.lookAt", { field: fieldName(input.name) })}</ErrorText>;
  const message = causeOf(error);
  return message ? <ErrorText>{message}</ErrorText> : <Failure error={error} />;
}
