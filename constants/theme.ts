export const PALETTES = {
  dark: {
    page: "#0E0F1A",
    card: "#191A2A",
    raised: "#242639",
    line: "#31334A",
    text: "#F1F0F7",
    quiet: "#A3A4BD",
    accent: "#FFB648",
    "on-accent": "#1C1300",
    up: "#5AD394",
    down: "#FF7D7D",
    note: "#8FB0FF",
  },
  light: {
    page: "#F6F5F1",
    card: "#FFFFFF",
    raised: "#EBE9E3",
    line: "#DDDAD2",
    text: "#191A2A",
    quiet: "#5C5E74",
    accent: "#955400",
    "on-accent": "#FFFFFF",
    up: "#11703F",
    down: "#B8262D",
    note: "#2B55C4",
  },
};

export type Palette = (typeof PALETTES)["light"];
export type Token = keyof Palette;

export const REM = 16;

/** Size and line height, in points at the reader's usual text size. */
export const TYPE_SCALE = {
  micro: [11, 15],
  caption: [13, 18],
  body: [15, 21],
  heading: [18, 24],
  title: [23, 29],
  display: [30, 38],
  hero: [56, 66],
} satisfies Record<string, [number, number]>;

export const RADII = { thumb: "8px", control: "14px", card: "16px", sheet: "24px" };

/** Poster placeholders, all dark enough for white lettering. */
export const PLACEHOLDER_COLORS = ["#14466B", "#52257F", "#1B4A38", "#6B1A26", "#2F2C55", "#5E3E10", "#17525A"];
