/** Where the episode lists lie, as one text for each show. */
export type GuideStorage = {
  readAll(): Promise<[showId: number, text: string][]>;
  write(texts: [showId: number, text: string][]): Promise<void>;
  remove(showIds: number[]): Promise<void>;
};
