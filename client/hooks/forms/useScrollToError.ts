import { minBy } from "es-toolkit/array/minBy";
import { type RefObject, useRef } from "react";
import type { ScrollView, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { LIGHT_THEME, SIZES } from "@/constants/theme";
import type { FieldErrorHandlers } from "@/contexts/FieldErrorContext";

/** Above an error, this leaves room for a multiline field and its label. */
const TOP_MARGIN = 3 * SIZES.field;
const BOTTOM_MARGIN = LIGHT_THEME.spacing.s;

interface ScrollToError<Instance> {
  scrollViewRef: RefObject<Instance | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  errorHandlers: FieldErrorHandlers;
}

/**
 * Scrolls a form's first error into view. `isUnderKeyboard` is for a scroll view that keeps its
 * height while the keyboard covers the end of it.
 */
export function useScrollToError<Instance extends ScrollView>({
  isUnderKeyboard = false,
} = {}): ScrollToError<Instance> {
  const scrollViewRef = useRef<Instance>(null);
  const contentRef = useRef<View>(null);
  const errorViewsRef = useRef(new Set<View>());

  function registerError(view: View): () => void {
    errorViewsRef.current.add(view);
    return () => errorViewsRef.current.delete(view);
  }

  function revealFirstError(view?: View): void {
    const scrollView = scrollViewRef.current;
    const viewport = scrollView?.getNativeScrollRef()?.getBoundingClientRect();
    if (!scrollView || !viewport || !contentRef.current) return;
    const firstView = minBy(
      [...errorViewsRef.current],
      (other) => other.getBoundingClientRect().top,
    );
    if (!firstView || (view && view !== firstView)) return;
    const content = contentRef.current.getBoundingClientRect();
    const { top, bottom } = firstView.getBoundingClientRect();
    const coveredHeight = isUnderKeyboard ? KeyboardController.state().height : 0;
    const visibleHeight = viewport.height - coveredHeight;
    if (top < viewport.top) scrollView.scrollTo({ y: top - content.top - TOP_MARGIN });
    else if (bottom > viewport.top + visibleHeight)
      scrollView.scrollTo({ y: bottom - content.top + BOTTOM_MARGIN - visibleHeight });
  }

  return { scrollViewRef, contentRef, errorHandlers: { registerError, revealFirstError } };
}
