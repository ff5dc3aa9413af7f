import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Icon } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { Text } from "@/components/base/Text";
import { SHADOWS, SIZES } from "@/constants/theme";
import { useTabBarOffset } from "@/hooks/layout/useBottomInset";

const TABS = [
  { name: "Home", icon: "home" },
  { name: "Lesson", icon: "calendar" },
  { name: "Training", icon: "ribbon" },
  { name: "History", icon: "time" },
  { name: "Network", icon: "people" },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const bottom = useTabBarOffset();
  return (
    <>
      {/* Hides scrolled content that would otherwise show below the bar. */}
      <Box
        position="absolute"
        bottom={0}
        width="100%"
        height={bottom + SIZES.tabBar / 2}
        backgroundColor="page"
      />
      <Box
        position="absolute"
        bottom={bottom}
        width="100%"
        maxWidth={SIZES.maxContentWidth}
        alignSelf="center"
        paddingHorizontal="l"
      >
        <BrandGradient
          role="tablist"
          height={SIZES.tabBar}
          flexDirection="row"
          padding="xs"
          borderRadius="round"
          style={{ boxShadow: SHADOWS.floating }}
        >
          {TABS.map(({ name, icon }) => {
            const isSelected = name === state.routeNames[state.index];
            return (
              <PlainTouchable
                key={name}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name, undefined, { merge: true })}
                flex={1}
                alignItems="center"
                justifyContent="center"
                borderRadius="round"
                backgroundColor={isSelected ? "brandSurface" : "transparent"}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} color="onBrand" size={22} />
                <Text
                  variant="caption"
                  fontSize={11}
                  color={isSelected ? "onBrand" : "onBrandSecondary"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {name}
                </Text>
              </PlainTouchable>
            );
          })}
        </BrandGradient>
      </Box>
    </>
  );
}
