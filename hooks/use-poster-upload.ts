import { upload } from "@/lib/api/upload";
import { pickFile, type PickedFile } from "@/lib/device/pick-file";
import { useChange } from "./use-office";

/** Naming the types makes an iPhone's browser convert its own photos. */
const PICTURES = ["image/jpeg", "image/png", "image/webp", "image/avif", "image/gif"];

type PosterUpload = { choose(titleId: number): void; busyId: number | null; error: Error | null };

export function usePosterUpload(): PosterUpload {
  const sending = useChange(({ id, file }: { id: number; file: PickedFile }) =>
    upload("POST /admin/titles/{id}/poster", { params: { id } }, [file]),
  );
  return {
    choose: (id) => void pickFile(PICTURES).then((file) => file && sending.mutate({ id, file })),
    busyId: sending.isPending ? sending.variables.id : null,
    error: sending.error,
  };
}
