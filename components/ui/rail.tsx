import type { ReactElement } from "react";
import { FlatList } from "react-native";

type Props<T> = {
  items: T[];
  keyOf(item: T): string | number;
  children(item: T): ReactElement;
  role?: "radiogroup";
  label?: string;
  firstDrawn?: number;
  /** For when no item can take the focus, so that a keyboard can still scroll it. */
  focusable?: boolean;
};

/** A row that scrolls sideways to the screen's edges. Not a FlashList, which is blank when mirrored on web. */
export function Rail<T>({ items, keyOf, children, role, label, firstDrawn = 20, focusable }: Props<T>): ReactElement {
  return (
    <FlatList
      horizontal
      role={role}
      aria-label={label}
      focusable={focusable}
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item }) => children(item)}
      initialNumToRender={firstDrawn}
      // A screen reader counts a group's choices, so all of them are drawn in the end.
      windowSize={role ? undefined : 5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    />
  );
}
