type Shades = { dark: string; light: string };

/** The colours on offer, all readable on every surface. An account stores a colour's dark shade. The first is the default. */
export const ACCENTS = {
  amber: { dark: "#FFB648", light: "#955400" },
  rose: { dark: "#FF9EC4", light: "#A8215C" },
  mint: { dark: "#6FE0C8", light: "#08665A" },
  sky: { dark: "#7CC7FF", light: "#0A5C9C" },
} satisfies Record<string, Shades>;

export const TEXT_COLORS = {
  neutral: { dark: "#F1F0F7", light: "#191A2A" },
  warm: { dark: "#FBE8CC", light: "#43280C" },
  cool: { dark: "#D2E6FF", light: "#10305E" },
} satisfies Record<string, Shades>;

export const ICON_IDS = ["amber", "rose", "mint", "sky"] as const;
export type IconId = (typeof ICON_IDS)[number];

export function shadesOf(choices: Record<string, Shades>, stored: string | undefined): Shades | undefined {
  return Object.values(choices).find(({ dark }) => dark === stored);
}

export type Look = { iconId: IconId; accent: string; textColor: string };

export const DEFAULT_LOOK: Look = { iconId: "amber", accent: ACCENTS.amber.dark, textColor: TEXT_COLORS.neutral.dark };

/** Only a look of one's own needs Premium. Anyone may go back to the default. */
export function isOwnLook(changes: Partial<Look>): boolean {
  const parts = Object.keys(DEFAULT_LOOK) as (keyof Look)[];
  return parts.some((part) => changes[part] !== undefined && changes[part] !== DEFAULT_LOOK[part]);
}
