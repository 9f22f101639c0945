import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useLayoutEffect, useRef, useState, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

const RowCount = createContext({ current: 0 });

/** A row's size is reported a moment after it is drawn, by when the list may no longer reach that far. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const rowCount = use(RowCount);
  return <View {...view} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}

/** A FlashList that may shrink at any moment. FlashList itself then throws "not enough layouts" in two places. */
export function LongList<T>({ data, ...list }: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  // Until it has laid out its first rows, it does not notice that some are gone. So they stay until then.
  const [laidOut, setLaidOut] = useState(false);
  const [longest, setLongest] = useState(data ?? []);
  const count = data?.length ?? 0;
  if (!laidOut && data && count > longest.length) setLongest(data);
  const rows = laidOut || count >= longest.length ? data : longest;

  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = rows?.length ?? 0;
  });

  return (
    <RowCount value={rowCount}>
      <FlashList {...list} data={rows} CellRendererComponent={Cell} onLoad={() => setLaidOut(true)} />
    </RowCount>
  );
}
