type Given<T> = { [Field in keyof T]?: T[Field] | undefined };
type Editable = { feedValues: Record<string, unknown> | null };

/** A date equals its own text, which is how `feedValues` holds it. */
export function isSame(value: unknown, other: unknown): boolean {
  return value === other || (typeof value === "object" && JSON.stringify(value) === JSON.stringify(other));
}

/** The stored values with the given ones laid over them, or null if that changes nothing. */
export function overlay<T extends object>(stored: T, given: Given<T>): T | null {
  let changed: T | null = null;
  for (const field in given) {
    const value = given[field];
    if (value === undefined || isSame(value, stored[field])) continue;
    changed ??= { ...stored };
    changed[field] = value as T[typeof field];
  }
  return changed;
}

/** `overlay` for a feed's values. A hand edit stays until the feed's own value for that field changes. */
export function overlayFeed<T extends Editable>(stored: T, given: Given<T>): T | null {
  if (!stored.feedValues) return overlay(stored, given);
  const lasting = Object.entries(stored.feedValues).filter(([field, fed]) => {
    const value = given[field as keyof T];
    return value === undefined || isSame(value, fed);
  });
  const untouched = Object.fromEntries(lasting.map(([field]) => [field, undefined]));
  return overlay(stored, { ...given, ...untouched, feedValues: lasting.length ? Object.fromEntries(lasting) : null });
}

/** `overlay` for a hand edit, which remembers what each changed field had from its feed. */
export function overlayEdit<T extends Editable>(stored: T, given: Given<T>): T {
  const edited = overlay(stored, given);
  if (!edited) return stored;
  const replaced = Object.entries(stored).filter(([field, value]) => value !== edited[field as keyof T]);
  return { ...edited, feedValues: { ...Object.fromEntries(replaced), ...stored.feedValues } };
}
