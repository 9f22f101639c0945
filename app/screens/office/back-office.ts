import type { OfficeParams } from "@/lib/device/office-params";
import { OfficeScreen } from "./office";

export const SCREENS: Partial<Record<keyof OfficeParams, unknown>> = { Office: OfficeScreen };
