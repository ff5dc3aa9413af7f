import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import { Overlay } from "@/components/layout/Overlay";
import { LIGHT_THEME, SIZES } from "@/constants/theme";
import { FieldErrorContext } from "@/contexts/FieldErrorContext";
import { useScrollToError } from "@/hooks/forms/useScrollToError";

const CONTENT_LAYOUT = {
  paddingHorizontal: "l",
  paddingTop: "s",
  paddingBottom: "m",
  gap: "m",
} as const;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` hold a virtualized list, which needs the sheet at its full height. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasOwnScrolling = false,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, errorHandlers } = useScrollToError();
  return (
    <Overlay onClose={onClose}>
      <Box
        flex={1}
        backgroundColor="backdrop"
        style={{ paddingTop: insets.top + SIZES.touchTarget }}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardAvoidingView}>
          <Box
            flexGrow={hasOwnScrolling ? 1 : 0}
            flexShrink={1}
            width="100%"
            maxWidth={SIZES.maxContentWidth}
            alignSelf="center"
            borderTopLeftRadius="sheet"
            borderTopRightRadius="sheet"
            // In the dark theme, the backdrop alone does not show the sheet's edge.
            borderTopWidth={1}
            borderColor="border"
            backgroundColor="page"
            style={{ paddingBottom: insets.bottom + LIGHT_THEME.spacing.s }}
          >
            <Box
              flexDirection="row"
              alignItems="center"
              paddingLeft="l"
              paddingRight="s"
              paddingTop="m"
            >
              <Text role="heading" variant="title" flex={1}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
            </Box>
            <FieldErrorContext value={errorHandlers}>
              {hasOwnScrolling ? (
                <Box {...CONTENT_LAYOUT} flex={1}>
                  {children}
                </Box>
              ) : (
                <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                  <Box {...CONTENT_LAYOUT} ref={contentRef}>
                    {children}
                  </Box>
                </ScrollView>
              )}
              {footer ? (
                <Box
                  paddingHorizontal="l"
                  paddingTop="m"
                  paddingBottom="s"
                  gap="s"
                  borderTopWidth={StyleSheet.hairlineWidth}
                  borderColor="border"
                >
                  {footer}
                </Box>
              ) : null}
            </FieldErrorContext>
          </Box>
        </KeyboardAvoidingView>
      </Box>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  keyboardAvoidingView: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
