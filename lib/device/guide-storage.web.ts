import { createStore, delMany, entries, setMany } from "idb-keyval";
import type { GuideStorage } from "./guide-storage-types";

const store = createStore("guides", "guides");

export const guideStorage: GuideStorage = {
  readAll: () => entries<number, string>(store),
  write: (texts) => setMany(texts, store),
  remove: (showIds) => delMany(showIds, store),
};
