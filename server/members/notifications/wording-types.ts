import type { Message } from "@/shared/contracts/notifications";
import type { Account } from "../accounts/service";

/** `hourCycle` is that of the device which asks, where it says. */
export type Reader = Account & { hourCycle?: "h12" | "h23" };
export type Wording = Pick<Message, "title" | "body" | "link">;
