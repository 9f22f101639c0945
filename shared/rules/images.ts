export const IMAGE_WIDTHS = [120, 360, 1080] as const;

/** The few widths that are stored, so that the app and every cache share them. */
export function imageWidthFor(pixels: number): number {
  return IMAGE_WIDTHS.find((width) => width >= pixels) ?? Math.max(...IMAGE_WIDTHS);
}
