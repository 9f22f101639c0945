import type { Message } from "@/shared/contracts/notifications";

export type Wording = Pick<Message, "title" | "body" | "link">;
