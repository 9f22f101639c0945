import { Directory, File, Paths } from "expo-file-system";
import type { GuideStorage } from "./guide-storage-types";

// Files, because Android's AsyncStorage holds 6 MB in all, which is for the user's own data.
const folder = (): Directory => new Directory(Paths.document, "guides");
const fileOf = (showId: number): File => new File(folder(), String(showId));

export const guideStorage: GuideStorage = {
  async readAll() {
    const files = folder().exists ? folder().list() : [];
    const showIds = files.map(({ name }) => Number(name));
    return Promise.all(showIds.map(async (id): Promise<[number, string]> => [id, await fileOf(id).text()]));
  },
  async write(texts) {
    folder().create({ idempotent: true });
    for (const [showId, text] of texts) fileOf(showId).write(text);
  },
  async remove(showIds) {
    for (const file of showIds.map(fileOf)) if (file.exists) file.delete();
  },
};
