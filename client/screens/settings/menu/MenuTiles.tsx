import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { TileGrid } from "@/components/forms/TileGrid";
import { IconTile } from "@/components/images/IconTile";
import { FONTS, SIZES } from "@/constants/theme";
import { useIsWindowTall } from "@/hooks/layout/useWindowSize";
import type { MenuGroup, MenuItem } from "@/screens/settings/menu/menu-items";

interface MenuTilesProps {
  group: MenuGroup;
  onOpen: (item: MenuItem) => void;
}

/** A group as a grid. A short window omits the heading and shrinks the icons. */
export function MenuTiles({ group, onOpen }: MenuTilesProps): ReactNode {
  const isTall = useIsWindowTall();
  return (
    <Box gap="xs">
      {isTall && (
        <Text role="heading" variant="label" color="secondaryText">
          {group.title}
        </Text>
      )}
      <Card paddingHorizontal="none" paddingVertical={isTall ? "s" : "xs"}>
        <TileGrid role="group" label={group.title} columnCount={3}>
          {group.items.map((item) => (
            <Touchable
              key={item.title}
              flexGrow={1}
              minHeight={SIZES.touchTarget}
              alignItems="center"
              gap={isTall ? "xs" : "none"}
              paddingTop="xs"
              onPress={() => onOpen(item)}
            >
              {isTall ? (
                <IconTile icon={item.icon} tone={item.tone} />
              ) : (
                <Icon name={item.icon} color={item.tone} size={22} />
              )}
              <Box>
                <Text variant={isTall ? "label" : "caption"} color="text" textAlign="center">
                  {item.title}
                </Text>
                {item.subtitle !== undefined && (
                  <Text variant="caption" fontFamily={FONTS.medium} textAlign="center">
                    {item.subtitle}
                  </Text>
                )}
              </Box>
            </Touchable>
          ))}
        </TileGrid>
      </Card>
    </Box>
  );
}
