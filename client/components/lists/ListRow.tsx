import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import type { ColorName } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/layout/useWindowSize";

export const ROW_LAYOUT = {
  minHeight: 62,
  flexDirection: "row",
  alignItems: "center",
  gap: "m",
  paddingHorizontal: "l",
  paddingVertical: "m",
} as const;
const WRAPPING_ROW_LAYOUT = { ...ROW_LAYOUT, flexWrap: "wrap", alignContent: "center" } as const;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor = "text",
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  // Beside large text, a chip or a stepper would leave no room for the title.
  const isTextLarge = useIsTextLarge();
  const layout = isTextLarge && trailing ? WRAPPING_ROW_LAYOUT : ROW_LAYOUT;
  const content = (
    <>
      {leading}
      <Box flex={1} minWidth={isTextLarge ? "50%" : undefined}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Box>
      {trailing || (onPress && <Icon name="chevron-forward" color="secondaryText" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable {...layout} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <Box {...layout}>{content}</Box>
  );
}
