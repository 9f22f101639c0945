import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A phone has no downloads folder of ours to write to, so its share sheet asks where the file goes. */
export async function saveZip(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
}
