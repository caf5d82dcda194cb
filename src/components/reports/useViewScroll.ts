import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ViewScroll {
  scrollRef: RefObject<ScrollView | null>;
  onViewsLayout: (event: LayoutChangeEvent) => void;
  scrollToViews: () => void;
}

/** The first layout holds the skeleton, and may be too short to scroll; the next holds the rows. */
const FOLLOWED_LAYOUT_COUNT = 2;

/** Brings a report's chips to the top when a link asks for one of its views. */
export function useViewScroll(startsAtViews: boolean): ViewScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const pendingLayoutCountRef = useRef(startsAtViews ? FOLLOWED_LAYOUT_COUNT : 0);

  function scrollToViews(): void {
    scrollRef.current?.scrollTo({ y: offsetRef.current, animated: false });
  }

  function onViewsLayout(event: LayoutChangeEvent): void {
    offsetRef.current = event.nativeEvent.layout.y;
    if (pendingLayoutCountRef.current === 0) return;
    pendingLayoutCountRef.current -= 1;
    scrollToViews();
  }

  return { scrollRef, onViewsLayout, scrollToViews };
}
