import { type ReactElement, type ReactNode, useState } from "react";
import { type RefreshControlProps, StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { Box } from "@/components/base/Box";
import { SIZES } from "@/constants/theme";
import { FieldErrorContext } from "@/contexts/FieldErrorContext";
import { HasFooterContext } from "@/contexts/HasFooterContext";
import { useScrollToError } from "@/hooks/forms/useScrollToError";
import { useBottomInset } from "@/hooks/layout/useBottomInset";

export const CENTERED_COLUMN = {
  width: "100%",
  maxWidth: SIZES.maxContentWidth,
  alignSelf: "center",
} as const;

export interface ScreenBodyProps {
  children: ReactNode;
  /** The main action, which stays at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` scroll by themselves, as a `ScreenList` does. */
  hasOwnScrolling?: boolean;
}

interface RefreshableScreenBodyProps extends ScreenBodyProps {
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function ScreenBody({
  children,
  footer,
  hasOwnScrolling = false,
  refreshControl,
}: RefreshableScreenBodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, errorHandlers } = useScrollToError<KeyboardAwareScrollViewRef>(
    { isUnderKeyboard: true },
  );
  return (
    <FieldErrorContext value={errorHandlers}>
      {hasOwnScrolling ? (
        <HasFooterContext value={Boolean(footer)}>
          <Box flex={1}>{children}</Box>
        </HasFooterContext>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + SIZES.field}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
        >
          <Box {...CENTERED_COLUMN} ref={contentRef} flexGrow={1} padding="l" gap="m">
            {children}
          </Box>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Box
            borderTopWidth={StyleSheet.hairlineWidth}
            borderColor="border"
            backgroundColor="page"
            style={{ paddingBottom: bottomInset }}
          >
            <Box
              {...CENTERED_COLUMN}
              paddingHorizontal="l"
              paddingVertical="m"
              gap="s"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Box>
          </Box>
        </KeyboardStickyView>
      ) : null}
    </FieldErrorContext>
  );
}
