import type { ReactNode } from "react";
import { PanResponder } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { Box } from "@/components/base/Box";

/** Longer than a scroll view's touch slop, so that content which scrolls sideways has priority. */
const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 40;
/** The part of the finger's movement that the content follows. */
const DRAG_RATIO = 0.3;
const RETURN_SPRING = { duration: 200, dampingRatio: 1 };

interface SwipeAreaProps {
  flex?: number;
  /** `step` is 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Unlike a pager, this renders no neighbouring page. */
export function SwipeArea({ flex, onSwipe, children }: SwipeAreaProps): ReactNode {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderMove: (_, { dx }) => offset.set(dx * DRAG_RATIO),
    onPanResponderRelease: (_, { dx }) => {
      if (Math.abs(dx) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(dx));
        // The new content enters from the opposite side.
        offset.set(-dx * DRAG_RATIO);
      }
      offset.set(withSpring(0, RETURN_SPRING));
    },
    onPanResponderTerminate: () => offset.set(withSpring(0, RETURN_SPRING)),
  });
  return (
    <Box flex={flex} overflow="hidden" {...panHandlers}>
      <Animated.View style={[{ flex }, dragStyle]}>{children}</Animated.View>
    </Box>
  );
}
