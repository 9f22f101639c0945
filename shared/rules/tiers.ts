export const TIERS = ["S", "A", "B", "C", "D", "F", "unranked"] as const;
export const MAX_PER_TIER = 200;

export type Tier = (typeof TIERS)[number];
export type Tiers<T> = Record<Tier, T[]>;
export type Box = { x: number; y: number; width: number; height: number };

function mapTiers<T>(each: (tier: Tier) => T[]): Tiers<T> {
  return Object.fromEntries(TIERS.map((tier) => [tier, each(tier)])) as Tiers<T>;
}

export function emptyTiers<T>(): Tiers<T> {
  return mapTiers(() => []);
}

export function tierOf(tiers: Tiers<{ id: number }>, id: number): Tier | undefined {
  return TIERS.find((tier) => tiers[tier].some((item) => item.id === id));
}

/** Puts an item at a place among a tier's other items, or with no tier removes it. A full tier takes nothing. */
export function placeItem<T extends { id: number }>(
  tiers: Tiers<T>,
  item: T,
  target: Tier | null,
  index = Infinity,
): Tiers<T> {
  const placed = mapTiers((tier) => {
    const others = tiers[tier].filter(({ id }) => id !== item.id);
    return tier === target
      ? [...others.slice(0, Math.max(0, index)), item, ...others.slice(Math.max(0, index))]
      : others;
  });
  return target && placed[target].length > MAX_PER_TIER ? tiers : placed;
}

/** How many of a row's wrapped items come before a point, in reading order. */
export function dropIndex(items: Box[], point: { x: number; y: number }, mirrored: boolean): number {
  const lowest = Math.max(...items.map((box) => box.y));
  return items.filter(({ x, y, width, height }) => {
    if (point.y > y + height && y < lowest) return true;
    return point.y >= y - height / 4 && (mirrored ? point.x < x + width / 2 : point.x > x + width / 2);
  }).length;
}

const EDGE = 64;
const TOP_SPEED = 16;

/** How far to scroll in one frame of a drag: nothing in the middle of the window, and faster towards its top or bottom. */
export function edgeSpeed(pointerY: number, window: Box): number {
  const depthAt = (gap: number): number => Math.max(0, Math.min(1, 1 - gap / EDGE));
  return TOP_SPEED * (depthAt(window.y + window.height - pointerY) - depthAt(pointerY - window.y));
}
