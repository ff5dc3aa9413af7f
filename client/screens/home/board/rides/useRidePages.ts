import { type ComponentPropsWithRef, useLayoutEffect, useRef, useState } from "react";
import { type ScrollView, useWindowDimensions } from "react-native";

import type { BoardEntry } from "@/screens/home/board/model/entries";
import { getMinRowHeight } from "@/screens/home/board/rides/RideRow";

/** The header and the view selector are at least this high. */
const MIN_TOP_OFFSET = 160;
const SCROLL_INTERVAL_MS = 50;

interface RidePages {
  renderedEntries: BoardEntry[];
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
}

/**
 * Each `date` opens at the top with one page of `entries`, and stays two pages ahead once it is
 * scrolled. FlashList takes twice as long to open, because it measures its rows two at a time.
 */
export function useRidePages(date: string, entries: BoardEntry[]): RidePages {
  const pageHeight = useWindowDimensions().height - MIN_TOP_OFFSET;
  const [pages, setPages] = useState({ date, count: 1 });
  if (pages.date !== date) setPages({ date, count: 1 });

  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  useLayoutEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    isScrolledRef.current = false;
  }, [date]);

  function addPages(scrollOffset: number): void {
    if (scrollOffset <= 0) return;
    isScrolledRef.current = true;
    const count = Math.ceil(scrollOffset / pageHeight) + 2;
    if (count > pages.count) setPages({ date, count });
  }

  return {
    renderedEntries: takeEntriesToFill(entries, pages.count * pageHeight),
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => addPages(nativeEvent.contentOffset.y),
    },
  };
}

function takeEntriesToFill(entries: BoardEntry[], height: number): BoardEntry[] {
  const firstEntries = [];
  let filledHeight = 0;
  for (const entry of entries) {
    if (filledHeight >= height) break;
    filledHeight += getMinRowHeight(entry);
    firstEntries.push(entry);
  }
  return firstEntries;
}
