import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { RADII, TYPE_SCALE } from "@/constants/theme";

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] },
  },
});

/** Joins class names, with later ones overriding earlier ones. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
