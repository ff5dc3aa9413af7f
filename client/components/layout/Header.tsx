import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { IconButton } from "@/components/buttons/IconButton";
import type { LabelledAction } from "@/components/buttons/TextButton";

const MAX_FONT_SCALE = 1.4;

interface HeaderProps {
  children: ReactNode;
  /** A second row on the gradient. */
  footer?: ReactNode;
}

export function Header({ children, footer }: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <Box
        flexDirection="row"
        alignItems="center"
        gap="s"
        padding="l"
        paddingBottom={footer ? "s" : "l"}
      >
        {children}
      </Box>
      {footer}
    </BrandGradient>
  );
}

interface HeaderTextProps {
  title: string;
  titleIcon?: IconName;
  subtitle: string | undefined;
  /** Follows the subtitle. */
  children?: ReactNode;
}

export function HeaderText({ title, titleIcon, subtitle, children }: HeaderTextProps): ReactNode {
  return (
    <Box flex={1}>
      <Box flexDirection="row" alignItems="center" gap="xs">
        <Text
          role="heading"
          flexShrink={1}
          variant="title"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {titleIcon && <Icon name={titleIcon} color="onBrand" size={16} />}
      </Box>
      {subtitle ? (
        <Box flexDirection="row" alignItems="center" gap="xs">
          <Text
            variant="secondary"
            color="onBrandSecondary"
            numberOfLines={children ? 1 : 2}
            flexShrink={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
          {children}
        </Box>
      ) : null}
    </Box>
  );
}

export interface HeaderAction extends LabelledAction {
  icon: IconName;
}

export function HeaderButton(action: HeaderAction): ReactNode {
  return <IconButton {...action} color="onBrand" backgroundColor="brandSurface" />;
}
