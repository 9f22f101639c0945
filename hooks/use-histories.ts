import type { UseMutationResult } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { send } from "@/lib/api/http";
import { refresh, setAnswer } from "@/lib/api/queries";
import { SERVER_URL } from "@/lib/api/server-url";
import { upload } from "@/lib/api/upload";
import type { PickedFile } from "@/lib/device/pick-file";
import { saveZip } from "@/lib/device/save-file";
import { useSession } from "@/lib/device/session";
import { syncNow } from "@/lib/sync/engine";
import type { HistoryImport } from "@/shared/contracts/histories";
import { useAction } from "./use-api";

const EXPORT_MS = 300_000;

export type Chosen = { files: PickedFile[]; dateOrder?: "dmy" | "mdy" };

function show(view: HistoryImport): HistoryImport {
  setAnswer("GET /imports/{id}", { params: { id: view.id } }, view);
  return view;
}

export function usePreviewHistory(): UseMutationResult<HistoryImport, Error, Chosen> {
  async function preview({ files, dateOrder }: Chosen): Promise<HistoryImport> {
    // The server must know of every entry, to add none of them twice.
    await syncNow();
    return show(await upload("POST /imports", { query: { dateOrder } }, files));
  }
  return useAction(preview, { showsOwnError: true });
}

export function useAddHistory(id: number): UseMutationResult<void, Error, void> {
  return useAction(async () => {
    let view: HistoryImport;
    do view = show(await api("POST /imports/{id}/add", { params: { id } }));
    while (view.state === "adding");
    await syncNow();
  });
}

export function useAnswer(id: number, key: string): UseMutationResult<HistoryImport, Error, number | null> {
  return useAction(async (titleId) =>
    show(await api("POST /imports/{id}/answer", { params: { id }, body: { key, titleId } })),
  );
}

export async function undoImport(id: number): Promise<void> {
  let finished = false;
  while (!finished) ({ finished } = await api("POST /imports/{id}/undo", { params: { id } }));
  await refresh("GET /imports");
  await syncNow();
}

export function useExport(): UseMutationResult<void, Error, void> {
  return useAction(async () => {
    const { token } = useSession.getState();
    await syncNow();
    const zip = await send<ArrayBuffer>({
      url: `${SERVER_URL}/api/export`,
      headers: { Authorization: `Bearer ${token}` },
      responseType: "arraybuffer",
      timeout: EXPORT_MS,
    });
    if (token === useSession.getState().token) await saveZip("movie-box-office-tracker.zip", zip);
  });
}
