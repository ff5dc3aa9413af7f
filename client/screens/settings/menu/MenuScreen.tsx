import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useIsWindowTall } from "@/hooks/layout/useWindowSize";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { ROLE_NAMES } from "@/lib/core/labels";
import { isMember } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isStaff } from "@/lib/permissions";
import { listMenuGroups, type MenuItem } from "@/screens/settings/menu/menu-items";
import { MenuTiles } from "@/screens/settings/menu/MenuTiles";
import type { ScreenProps } from "@/types/routes";

const TOOLS_ITEM: MenuItem = {
  title: "More tools",
  subtitle: "For when you need them",
  icon: "add-circle-outline",
  tone: "primary",
  routeName: "Tools",
};

export function MenuScreen({ navigation }: ScreenProps<"Menu">): ReactNode {
  const profile = useProfile();
  const groups = listMenuGroups(profile, useRecords());
  const openWebPage = useOpenWebPage();
  const hasPanels = isMember(profile) && isStaff(profile);
  const hasRoomForRows = useIsWindowTall() && !hasPanels;

  function openItem(item: MenuItem): void {
    if ("url" in item) openWebPage.run(item.url);
    else navigation.navigate(item.routeName);
  }

  function renderRow(item: MenuItem): ReactNode {
    return (
      <ListRow
        key={item.title}
        title={item.title}
        subtitle={item.subtitle}
        leading={<IconTile icon={item.icon} tone={item.tone} />}
        onPress={() => openItem(item)}
      />
    );
  }

  return (
    <Screen title="Menu" subtitle={joinDetails(profile.displayName, ROLE_NAMES[profile.role])}>
      <ErrorBanner message={openWebPage.errorMessage} />
      {groups.map((group) =>
        hasRoomForRows ? (
          <RowGroup key={group.title}>{group.items.map(renderRow)}</RowGroup>
        ) : (
          <MenuTiles key={group.title} group={group} onOpen={openItem} />
        ),
      )}
      {isMember(profile) && <RowGroup>{renderRow(TOOLS_ITEM)}</RowGroup>}
    </Screen>
  );
}
