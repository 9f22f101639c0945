import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { edgeSpeed, type Box } from "@/shared/rules/tiers";

/** `onScrolled` hears how far the screen has scrolled since the drag began. */
type Drag = { over: View | null; pointerY(): number; onScrolled(distance: number): void };

export type EdgeScroll = {
  screen: { scrollRef: RefObject<ScrollView | null>; onScroll: ScrollViewProps["onScroll"] };
  start(drag: Drag): void;
  stop(): void;
};

export function measure(view: Pick<View, "measure"> | null | undefined): Promise<Box> {
  return new Promise((resolve) => view?.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height })));
}

/** Scrolls a screen while something is dragged near its top or bottom, as far as the area dragged over reaches. */
export function useEdgeScroll(): EdgeScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offset = useRef(0);
  const dragging = useRef<Drag | null>(null);

  async function start(drag: Drag): Promise<void> {
    dragging.current = drag;
    const [window, area] = await Promise.all([measure(scrollRef.current?.getNativeScrollRef()), measure(drag.over)]);
    const from = offset.current;
    const furthestUp = Math.min(0, area.y - window.y);
    const furthestDown = Math.max(0, area.y + area.height - (window.y + window.height));
    let distance = 0;

    function step(): void {
      if (dragging.current !== drag) return;
      const next = Math.max(furthestUp, Math.min(furthestDown, distance + edgeSpeed(drag.pointerY(), window)));
      if (next !== distance) {
        distance = next;
        scrollRef.current?.scrollTo({ y: from + distance, animated: false });
        drag.onScrolled(distance);
      }
      requestAnimationFrame(step);
    }
    step();
  }

  function stop(): void {
    dragging.current = null;
  }

  useEffect(() => stop, []);
  return {
    screen: {
      scrollRef,
      onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.y;
      },
    },
    start: (drag) => void start(drag),
    stop,
  };
}
