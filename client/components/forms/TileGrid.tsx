import { Children, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { LIGHT_THEME, SIZES } from "@/constants/theme";

interface TileGridProps {
  role: "radiogroup" | "group";
  label: string;
  /** Applies at the default text size. Larger text gets fewer columns. */
  columnCount: number;
  children: ReactNode;
}

/** Lays out `Tile`s in columns of equal width. */
export function TileGrid({ role, label, columnCount, children }: TileGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // Rounded down, so that a rounding error never wraps the last column.
  const widthPercent = Math.floor(10_000 / scaledColumnCount) / 100;
  return (
    <Box
      role={role}
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      style={{ margin: -LIGHT_THEME.spacing.xs }}
    >
      {Children.map(children, (tile) =>
        tile ? (
          <Box width={`${widthPercent}%`} padding="xs">
            {tile}
          </Box>
        ) : null,
      )}
    </Box>
  );
}

const TILE_COLORS = {
  selected: { background: "primary", border: "primary", label: "onPrimary", caption: "onPrimary" },
  unselected: { background: "card", border: "border", label: "text", caption: "secondaryText" },
  button: {
    background: "primaryTint",
    border: "primaryTint",
    label: "primary",
    caption: "primary",
  },
} as const;

interface TileProps {
  role: "button" | "radio" | "checkbox";
  label: string;
  /** Shown above `label`. */
  caption?: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Tile({
  role,
  label,
  caption,
  accessibilityLabel,
  isSelected,
  onPress,
}: TileProps): ReactNode {
  const isButton = role === "button";
  const unselectedColors = isButton ? TILE_COLORS.button : TILE_COLORS.unselected;
  const colors = isSelected ? TILE_COLORS.selected : unselectedColors;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      flexGrow={1}
      minHeight={SIZES.touchTarget}
      justifyContent="center"
      paddingHorizontal="xs"
      paddingVertical="s"
      borderWidth={1}
      borderRadius="card"
      borderColor={colors.border}
      backgroundColor={colors.background}
    >
      {caption !== undefined && (
        <Text variant="caption" color={colors.caption} textAlign="center">
          {caption}
        </Text>
      )}
      <Text variant={isButton ? "label" : "strong"} color={colors.label} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
