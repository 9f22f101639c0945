import { delMany, getMany, keys, setMany } from "idb-keyval";

/** IndexedDB, because a large diary outgrows a browser's 5 MB of localStorage. */
export const syncStorage = {
  multiGet: async (wanted: string[]) =>
    (await getMany<string | undefined>(wanted)).map((value, at) => [wanted[at] as string, value ?? null] as const),
  multiSet: (pairs: [string, string][]) => setMany(pairs),
  multiRemove: (unwanted: string[]) => delMany(unwanted),
  getAllKeys: () => keys<string>(),
};
