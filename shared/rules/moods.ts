/** The genres that suit each mood, in lower case. */
export const MOOD_GENRES = {
  funny: ["comedy", "satire"],
  thrilling: ["thriller", "action", "crime", "spy", "mystery"],
  scary: ["horror", "supernatural", "slasher"],
  romantic: ["romance"],
  moving: ["drama", "biography"],
  thoughtful: ["documentary", "science fiction", "science-fiction", "sci-fi", "history", "historical", "political"],
  epic: ["adventure", "fantasy", "war", "western", "superhero"],
  cosy: ["family", "animation", "animated", "musical"],
};

export type Mood = keyof typeof MOOD_GENRES;
export const MOODS = Object.keys(MOOD_GENRES) as [Mood, ...Mood[]];
export const TONIGHT_PICKS = 10;
