import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/Box";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SIZES } from "@/constants/theme";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Box
        flex={1}
        backgroundColor="backdrop"
        onAccessibilityEscape={() => onClose()}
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
            flexShrink={1}
            width="100%"
            maxWidth={SIZES.maxContentWidth}
            alignSelf="center"
            borderTopLeftRadius="sheet"
            borderTopRightRadius="sheet"
            backgroundColor="page"
            style={{ paddingBottom: insets.bottom }}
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
            <ScrollView keyboardShouldPersistTaps="handled">
              <Box padding="l" paddingTop="s" gap="m">
                {children}
              </Box>
            </ScrollView>
            {footer ? (
              <Box padding="l" paddingTop="xs" gap="s">
                {footer}
              </Box>
            ) : null}
          </Box>
        </KeyboardAvoidingView>
      </Box>
    </Modal>
  );
}

const styles = StyleSheet.create({
  keyboardAvoidingView: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
