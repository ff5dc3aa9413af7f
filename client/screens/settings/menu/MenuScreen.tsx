import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BrandGradient } from "@/components/base/BrandGradient";
import { Text } from "@/components/base/Text";
import { LegalLinks } from "@/components/buttons/LegalLinks";
import { Logo } from "@/components/illustrations/Logo";
import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import { joinDetails } from "@/lib/core/text";
import { AboutLinks } from "@/screens/settings/menu/AboutLinks";
import { listMenuGroups } from "@/screens/settings/menu/menu-items";
import type { ScreenProps } from "@/types/routes";

export function MenuScreen({ navigation }: ScreenProps<"Menu">): ReactNode {
  const profile = useProfile();
  return (
    <Screen title="Menu" subtitle={joinDetails(profile.displayName, ROLE_NAMES[profile.role])}>
      {listMenuGroups(profile).map((items, groupIndex) => (
        <RowGroup key={groupIndex}>
          {items.map(({ title, subtitle, icon, tone, routeName }) => (
            <ListRow
              key={routeName}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
      ))}
      <AboutLinks />
      <Box flexGrow={1} alignItems="center" justifyContent="flex-end" gap="s" paddingTop="l">
        <BrandGradient borderRadius="cell">
          <Box padding="s">
            <Logo size={32} />
          </Box>
        </BrandGradient>
        <Text variant="secondary" textAlign="center">
          The barn whiteboard, in every pocket
        </Text>
        <LegalLinks />
      </Box>
    </Screen>
  );
}
