import { type ComponentProps, useRef } from "react";
import type { ViewStyle } from "react-native";
import type Animated from "react-native-reanimated";
import {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import type { Timeline } from "@/screens/home/board/model/timeline";

interface TimelineScroll {
  scrollViewProps: ComponentProps<typeof Animated.ScrollView>;
  /** Moves the hour labels, which lie outside the scroll view, with it on the UI thread. */
  labelsStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Connects the scroll view along `timeline`, which opens `hourIndex` hours from its start. */
export function useTimelineScroll(
  { isHorizontal, minuteSize }: Timeline,
  hourIndex: number,
): TimelineScroll {
  const ref = useRef<Animated.ScrollView>(null);
  const hasFocusedRef = useRef(false);
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    offset.set(isHorizontal ? contentOffset.x : contentOffset.y),
  );
  const labelsStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [isHorizontal ? { translateX: -offset.get() } : { translateY: -offset.get() }],
  }));

  function scrollToFocus(): void {
    if (hasFocusedRef.current) return;
    hasFocusedRef.current = true;
    const focusOffset = hourIndex * 60 * minuteSize;
    const position = isHorizontal ? { x: focusOffset } : { y: focusOffset };
    ref.current?.scrollTo({ ...position, animated: false });
  }

  return { scrollViewProps: { ref, onScroll, onContentSizeChange: scrollToFocus }, labelsStyle };
}
