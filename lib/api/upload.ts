import type { PickedFile } from "@/lib/device/pick-file";
import type { Answer, Call, Sent } from "@/shared/contracts";
import { api } from "./client";

function formOf(files: PickedFile[]): FormData {
  const form = new FormData();
  for (const { file, uri, name, mimeType = "application/octet-stream" } of files) {
    // A browser gives the file itself. A phone's networking reads it from its address.
    form.append("file", file ?? ({ uri, name, type: mimeType } as unknown as Blob));
  }
  return form;
}

/** Sends picked files, or text as one file, to a call that `accepts` them. */
export function upload<C extends Call>(call: C, sent: Sent<C>, content: PickedFile[] | string): Promise<Answer<C>> {
  return api(call, { ...sent, body: typeof content === "string" ? content : formOf(content) });
}
