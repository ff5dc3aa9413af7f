import { renderHook } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { useScrollToError } from "@/hooks/forms/useScrollToError";

function buildView(top: number, height: number) {
  return Object.create({ getBoundingClientRect: () => ({ top, height, bottom: top + height }) });
}

test.each([
  { subject: "a screen", isUnderKeyboard: true, expectedCalls: [[{ y: 228 }]] },
  { subject: "a sheet", isUnderKeyboard: false, expectedCalls: [] },
])(
  "$subject scrolls only as far as the keyboard hides its error",
  ({ isUnderKeyboard, expectedCalls }) => {
    const keyboardState = { ...KeyboardController.state(), height: 300 };
    jest.mocked(KeyboardController.state).mockReturnValue(keyboardState);
    const scrollTo = jest.fn();
    const { result } = renderHook(() => useScrollToError({ isUnderKeyboard }));
    const { scrollViewRef, contentRef, errorHandlers } = result.current;
    scrollViewRef.current = Object.create({
      scrollTo,
      getNativeScrollRef: () => buildView(100, 600),
    });
    contentRef.current = buildView(100, 900);
    errorHandlers.registerError(buildView(600, 20));

    errorHandlers.revealFirstError();

    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
