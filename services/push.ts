import type { Message } from "@/shared/contracts/notifications";

export type Permission = "granted" | "denied" | "undetermined";

export interface Push {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  getToken(): Promise<string>;
  /** Calls back once for each message that is new to this device. Returns the way to stop. */
  onMessage(callback: (message: Message) => void): () => void;
}
