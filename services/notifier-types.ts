import type { Message } from "@/shared/contracts/notifications";
import type { Push } from "./push";

/** How a platform shows a message. A tap on it opens the message's link. */
export type Notifier = Pick<Push, "permission" | "requestPermission"> & {
  show(message: Message): void;
  watchTaps(): () => void;
};
