import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { Logo } from "@/components/illustrations/Logo";
import { HeaderButton } from "@/components/layout/Header";

// In a shorter window, the scene would push the choices out of view.
const MIN_WINDOW_HEIGHT_FOR_SCENE = 760;

export function WelcomeHero(): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.key === key);
  const insets = useSafeAreaInsets();
  const hasScene = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_SCENE;
  return (
    <BrandGradient
      flexGrow={1}
      paddingBottom={hasScene ? "none" : "xxl"}
      style={{ paddingTop: insets.top }}
    >
      <Box
        flexGrow={1}
        alignItems="center"
        justifyContent="center"
        paddingTop="l"
        paddingHorizontal="l"
      >
        <Logo size={hasScene ? 72 : 56} />
        <Text role="heading" variant="display" color="onBrand">
          Tackboard
        </Text>
        <Text color="onBrandSecondary" textAlign="center">
          The barn whiteboard, in every pocket
        </Text>
        {!isFirstScreen && (
          <Box position="absolute" top={0} left={0} padding="l">
            <HeaderButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          </Box>
        )}
      </Box>
      {hasScene && (
        <Box aria-hidden width="100%" aspectRatio={390 / 220}>
          <BarnScene />
        </Box>
      )}
    </BrandGradient>
  );
}
