import type { UseMutationResult } from "@tanstack/react-query";
import { useWindowDimensions } from "react-native";
import { deviceTimeZone } from "@/lib/api/clock";
import { refresh } from "@/lib/api/queries";
import { showToast } from "@/lib/device/toast";
import type { SettlementReport } from "@/shared/contracts/settlement";
import { localDate } from "@/shared/rules/calendar";
import { useAction } from "./use-api";
import { officeFormat as format, officeText as t } from "./use-office-text";

const ROOMY_WIDTH = 900;

/** Nothing of the back office stays on the device. */
export const UNSAVED = { saved: false };

export function useRoomy(): boolean {
  return useWindowDimensions().width >= ROOMY_WIDTH;
}

/** A change that may touch anything on screen. The caller shows its failure, in the server's words. */
export function useChange<Input = void>(
  change: (input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  return useAction(
    async (input: Input) => {
      await change(input);
      await refresh();
    },
    { showsOwnError: true },
  );
}

/** Says what was done, and what became of the points. */
export function tellOutcome(done: string, { settled, held, undone = [] }: SettlementReport): void {
  const sentences = [
    done,
    ...undone.map(({ weekendStart }) => t("outcome.undone", { weekend: weekendStart })),
    ...settled.map(({ weekendStart, stage, players }) =>
      t(`outcome.${stage}`, { weekend: weekendStart, count: players }),
    ),
    ...held.map(({ weekendStart }) => t("outcome.held", { weekend: weekendStart })),
  ];
  showToast({ text: sentences.join(" ") });
}

export function momentOf(instant: string): string {
  const zone = deviceTimeZone();
  return `${format.date(localDate(new Date(instant), zone), "day")}, ${format.time(instant, zone)}`;
}
